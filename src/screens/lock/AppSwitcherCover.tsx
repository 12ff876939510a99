import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

const MAX_BLUR_INTENSITY = 100;

/** Covers the app-switcher snapshot, and the first frame after the app returns. */
export function AppSwitcherCover(): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <BlurView
      accessible
      role="img"
      aria-label="Someplace is hidden"
      intensity={MAX_BLUR_INTENSITY}
      tint={scheme}
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <AppLogo />
    </BlurView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    justifyContent: 'center',
    // On Android, BlurView draws only a translucent tint, through which text stays readable.
    backgroundColor: Platform.OS === 'android' ? colors.background : undefined,
  },
}));
