import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { buildBasemapStyle, type BasemapUrls } from '../../domain/map/basemapStyle';
import {
  buildCircleFeatures,
  buildPinFeatures,
  buildPositionFeatures,
  buildSelectedPinFeatures,
  type LocatedPlace,
  type SelectedPin,
} from '../../domain/map/features';
import { buildOverlays } from '../../domain/map/overlays';
import type { Theme } from '../../domain/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { CameraStore } from '../../stores/cameraStore';
import type { MapViewProps } from '../../types/map';
import { Spinner } from '../Spinner';

const CAMERA_DURATION_MS = 600;

interface MapCanvasProps extends Pick<
  MapViewProps,
  'label' | 'onFeaturePress' | 'onPress' | 'onLongPress'
> {
  cameraStore: CameraStore;
  places?: LocatedPlace[];
  selectedPin: SelectedPin | null;
  /** Draws a circle around `selectedPin`. */
  reminderRadiusM?: number;
}

interface StyledMapProps extends MapCanvasProps {
  theme: Theme;
  basemapUrls: BasemapUrls | null;
}

function StyledMap({
  theme,
  basemapUrls,
  cameraStore,
  places,
  selectedPin,
  reminderRadiusM,
  ...viewProps
}: StyledMapProps): ReactNode {
  const { MapView } = useServices().mapRenderer;
  const loadBasemap = useAppStore('basemap', (state) => state.loadBasemap);
  const position = useFocusedStore('position', (state) => state.position);
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const [mapStyle] = useState(() => buildBasemapStyle(theme, basemapUrls));
  const [overlays] = useState(() => buildOverlays(theme, basemapUrls !== null));
  const [initialState] = useState(cameraStore.getState);
  const target = useStore(cameraStore, (state) => state.target);
  // A new object makes MapLibre parse and cluster every pin again.
  const pins = useMemo(() => buildPinFeatures(places ?? []), [places]);

  return (
    <MapView
      {...viewProps}
      mapStyle={mapStyle}
      overlays={overlays}
      data={{
        pins,
        position: buildPositionFeatures(position),
        selectedPin: buildSelectedPinFeatures(selectedPin),
        reminderArea: buildCircleFeatures(selectedPin, reminderRadiusM),
      }}
      initialCamera={initialState.camera}
      cameraTarget={target === initialState.target ? null : target}
      cameraDurationMs={durationMs}
      onCameraChange={initialState.reportCamera}
      onLoadError={loadBasemap}
    />
  );
}

/** The basemap with pins and the user's position. It fills its parent. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const theme = useFocusedValue(useTheme());
  const status = useAppStore('basemap', (state) => state.status);
  const basemapUrls = useAppStore('basemap', (state) => state.urls);
  const loadBasemap = useAppStore('basemap', (state) => state.loadBasemap);
  useEffect(() => void loadBasemap(), [loadBasemap]);

  // A new style needs a new view: after a style change, Android restores overlays in hash order.
  const styleKey = [theme.scheme, theme.textScale, status].join();

  return (
    <View style={[styles.canvas, { backgroundColor: theme.colors.mapLand }]}>
      {status === 'loading' ? (
        <Spinner />
      ) : (
        <StyledMap key={styleKey} {...props} theme={theme} basemapUrls={basemapUrls} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
