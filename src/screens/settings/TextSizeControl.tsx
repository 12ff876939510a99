import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Slider } from '../../components/inputs/Slider';
import { SPACING } from '../../constants/layout';
import {
  TEXT_SCALE_DEFAULT,
  TEXT_SCALE_MAX,
  TEXT_SCALE_MIN,
  TEXT_SCALE_STEP,
} from '../../constants/limits';
import { getFontStyle } from '../../domain/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { TextSizePreview } from './TextSizePreview';

function formatPercentage(scale: number): string {
  return `${Math.round(scale * 100)}%`;
}

/** The letter at one end of the slider. It keeps its size, so that the track keeps its length. */
function RangeMark({ textScale }: { textScale: number }): ReactNode {
  const theme = useTheme();
  return (
    <AppText aria-hidden style={getFontStyle({ ...theme, textScale }, 'body')}>
      A
    </AppText>
  );
}

/** During a drag only the preview changes, so the slider stays under the finger. */
export function TextSizeControl(): ReactNode {
  const storedScale = useAppStore('settings', (settings) => settings.textScale);
  const updateSettings = useUpdateSettings();
  const [draftScale, setDraftScale] = useState<number | null>(null);
  const scale = draftScale ?? storedScale;

  async function saveScale(textScale: number): Promise<void> {
    await updateSettings({ textScale });
    // Another drag may have started during the write.
    setDraftScale((currentDraft) => (currentDraft === textScale ? null : currentDraft));
  }

  return (
    <View style={styles.control}>
      <View aria-hidden style={styles.header}>
        <AppText>Text size</AppText>
        <AppText variant="label" color="accent" style={styles.percentage}>
          {formatPercentage(scale)}
        </AppText>
      </View>
      <View style={styles.sliderRow}>
        <RangeMark textScale={TEXT_SCALE_MIN} />
        <Slider
          label="Text size"
          min={TEXT_SCALE_MIN}
          max={TEXT_SCALE_MAX}
          step={TEXT_SCALE_STEP}
          value={scale}
          valueText={formatPercentage(scale)}
          onChange={setDraftScale}
          onChangeEnd={saveScale}
        />
        <RangeMark textScale={TEXT_SCALE_MAX} />
      </View>
      <TextSizePreview textScale={scale} />
      {storedScale !== TEXT_SCALE_DEFAULT && (
        <Button
          label={`Reset to ${formatPercentage(TEXT_SCALE_DEFAULT)}`}
          variant="text"
          isCompact
          style={styles.resetButton}
          onPress={() => saveScale(TEXT_SCALE_DEFAULT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  percentage: { fontVariant: ['tabular-nums'] },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  resetButton: { marginBottom: -SPACING.md },
});
