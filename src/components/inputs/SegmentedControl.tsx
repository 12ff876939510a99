import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { TabList } from '../TabList';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** `tab` switches between views; `radio` sets a value. */
  segmentRole: 'tab' | 'radio';
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segmentRole,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  const Container = isTabList ? TabList : View;
  return (
    <Container role={isTabList ? undefined : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={segmentRole}
            aria-label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? 'text' : 'textMuted'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Container>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fieldFill,
  },
  target: { flexGrow: 1, minWidth: '30%', padding: RADIUS.control - RADIUS.inner },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.inner,
  },
  selected: { backgroundColor: colors.surface, boxShadow: SHADOWS.raised },
}));
