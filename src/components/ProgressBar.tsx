import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.track },
  fill: { height: SPACING.sm, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
