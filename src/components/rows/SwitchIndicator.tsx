import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, OPACITY, RADIUS, SHADOWS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;

interface SwitchIndicatorProps {
  isOn: boolean;
  isDisabled?: boolean;
}

/** Draws a switch. The parent is the pressable and carries the `switch` role. */
export function SwitchIndicator({ isOn, isDisabled }: SwitchIndicatorProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.accent },
  disabled: { opacity: OPACITY.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.white,
    boxShadow: SHADOWS.raised,
  },
}));
