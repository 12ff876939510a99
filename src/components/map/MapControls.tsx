import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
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
  return (
    <View style={styles.area}>
      <View style={styles.legend}>
        <ScaleBar cameraStore={cameraStore} />
        <MapCredit />
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  legend: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm, pointerEvents: 'none' },
  buttons: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
