import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useIsMapCompact } from '../../hooks/useMapViewport';
import { useTheme } from '../../hooks/useTheme';
import type { CameraStore } from '../../stores/cameraStore';
import { MapCredit } from './MapCredit';
import { ScaleBar } from './ScaleBar';

interface MapControlsProps {
  cameraStore: CameraStore;
  /** Floating buttons. */
  children: ReactNode;
}

/** Fills the uncovered part of a map, with the scale and credit on the left and buttons on the right. */
export function MapControls({ cameraStore, children }: MapControlsProps): ReactNode {
  const isCompact = useIsMapCompact();
  const { isLargeText } = useTheme();

  return (
    <View style={styles.area}>
      <View style={styles.legend}>
        {!(isCompact && isLargeText) && <ScaleBar cameraStore={cameraStore} />}
        <MapCredit />
      </View>
      {children && (
        <View style={[styles.buttons, isCompact && styles.compactButtons]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexDirection: 'row',
    // A row of buttons that does not fit beside the credit moves above it.
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  legend: { flexGrow: 1, alignItems: 'flex-start', gap: SPACING.sm, pointerEvents: 'none' },
  buttons: { gap: SPACING.sm, pointerEvents: 'box-none' },
  compactButtons: { flexDirection: 'row' },
});
