import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../../constants/layout';
import { MAP_ZOOM } from '../../constants/map';
import { WORLD_CAMERA } from '../../domain/map/camera';
import type { SelectedPin } from '../../domain/map/features';
import { createStylesHook } from '../../hooks/useTheme';
import { createCameraStore } from '../../stores/cameraStore';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';

/** The height that stays free for the pin between the label and the credit. */
const PIN_AREA_HEIGHT = 96;

interface MiniMapProps {
  /** Names what a press does. */
  label: string;
  pin: SelectedPin | null;
  onPress: () => void;
}

/** A button that shows the surroundings of `pin`, or the world. */
export function MiniMap({ label, pin, onPress }: MiniMapProps): ReactNode {
  const styles = useStyles();
  const { lat, lng } = pin ?? WORLD_CAMERA.center;
  const zoom = pin ? MAP_ZOOM.region : 0;
  const [cameraStore] = useState(() => createCameraStore({ center: { lat, lng }, zoom }));
  // Creating a map is slow, so the rest of the screen paints first.
  const isMapMounted = useDeferredValue(true, false);

  useEffect(
    () => cameraStore.getState().moveCamera({ center: { lat, lng }, zoom }),
    [cameraStore, lat, lng, zoom],
  );

  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <View aria-hidden style={styles.map}>
        {isMapMounted && <MapCanvas label="Mini-map" cameraStore={cameraStore} selectedPin={pin} />}
      </View>
      <View style={styles.label}>
        <AppText variant="label" color="accent">
          {label}
        </AppText>
      </View>
      <MapCredit isShort />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    alignItems: 'flex-end',
    gap: PIN_AREA_HEIGHT,
    padding: SPACING.sm,
    backgroundColor: colors.mapLand,
  },
  map: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
}));
