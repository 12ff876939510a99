import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { BORDER_WIDTH, SPACING } from '../../constants/layout';
import { getScaleBar } from '../../domain/map/scaleBar';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import type { CameraStore } from '../../stores/cameraStore';
import { AppText } from '../AppText';

/** Replaces MapLibre's scale bar, which ignores the theme and the text size. */
export function ScaleBar({ cameraStore }: { cameraStore: CameraStore }): ReactNode {
  const styles = useStyles();
  const { unitSystem } = useServices().locale;
  const { label, width } = useStore(
    cameraStore,
    useShallow(({ camera }) => getScaleBar(camera, unitSystem)),
  );

  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`}>
      <AppText variant="tab">{label}</AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    height: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
}));
