import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType } from 'react';

import type { Coordinates } from '../domain/geo';
import type { BasemapUrls } from '../domain/map/basemapStyle';
import type { MapCamera } from '../domain/map/camera';
import type { MapOverlay, OverlayData } from '../domain/map/overlays';
import type { FeaturePress } from '../domain/map/pressedPlaces';

export interface MapViewProps {
  /** Spoken by screen readers. */
  label: string;
  /** `mapStyle`, `overlays` and `initialCamera` must not change while the view is mounted. */
  mapStyle: StyleSpecification;
  overlays: MapOverlay[];
  initialCamera: MapCamera;
  data: OverlayData;
  /** The view moves whenever this is a new object. */
  cameraTarget: MapCamera | null;
  cameraDurationMs: number;
  /** Called for every frame of a movement. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a press on a feature of a pressable overlay, instead of `onPress`. */
  onFeaturePress?: (press: FeaturePress) => void;
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  onLoadError: () => void;
}

export interface MapRenderer {
  MapView: ComponentType<MapViewProps>;
  /** Installs whichever of the bundled tiles and glyphs are missing. Rejects if storage is full. */
  installBasemap(): Promise<BasemapUrls>;
}
