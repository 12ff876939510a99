import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../hooks/useTheme';

const TOP_SHADE = { inset: true, offsetX: 0, offsetY: 80, blurRadius: 60, spreadDistance: -60 };

interface PhotoHeaderProps {
  imageProps: ImageProps;
  minHeight: number;
  onPress: () => void;
}

export function PhotoHeader({ imageProps, minHeight, onPress }: PhotoHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="View photo" style={[styles.header, { minHeight }]} onPress={onPress}>
      <Image {...imageProps} aria-hidden style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { backgroundColor: colors.fieldFill },
  // Keeps the light status bar readable over a bright sky.
  shade: { boxShadow: [{ ...TOP_SHADE, color: colors.scrim }] },
}));
