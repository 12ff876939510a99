import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Slider } from '../../../components/inputs/Slider';
import { SPACING } from '../../../constants/layout';
import { REMINDER_RADIUS_MAX_M, REMINDER_RADIUS_MIN_M } from '../../../constants/limits';
import { formatDistance } from '../../../domain/formatting/format';
import { describeWalkingTime } from '../../../domain/formatting/reminderText';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';

const RADIUS_STEP_M = 50;

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps): ReactNode {
  const { unitSystem } = useServices().locale;
  // Wrapping by width would depend on the value, and move the track during a drag.
  const isStacked = useTheme().isLargeText;
  const radius = formatDistance(radiusM, unitSystem);
  const walkingTime = describeWalkingTime(radiusM);

  return (
    <View style={styles.container}>
      <View aria-hidden style={!isStacked && styles.labelRow}>
        <AppText variant="label" weight="medium">
          Within {radius}
        </AppText>
        <AppText variant="label" weight="regular" color="textMuted">
          {walkingTime}
        </AppText>
      </View>
      <Slider
        label="Reminder radius"
        min={REMINDER_RADIUS_MIN_M}
        max={REMINDER_RADIUS_MAX_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        valueText={`${radius}. ${walkingTime}`}
        onChange={onChange}
      />
      <View aria-hidden style={styles.labelRow}>
        {[REMINDER_RADIUS_MIN_M, REMINDER_RADIUS_MAX_M].map((limitM) => (
          <AppText key={limitM} variant="caption" color="textMuted">
            {formatDistance(limitM, unitSystem)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
