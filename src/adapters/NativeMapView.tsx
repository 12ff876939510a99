import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as MapLibreMap,
  type CameraRef,
  type GeoJSONSourceRef,
  type PressEventWithFeatures,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import { MAP_ZOOM } from '../constants/map';
import { MAP_IMAGES } from '../constants/mapAssets';
import { convertFromLngLat, convertToLngLat } from '../domain/map/features';
import type { MapOverlay } from '../domain/map/overlays';
import type { MapViewProps } from '../types/map';

interface OverlaySourceProps extends Pick<MapViewProps, 'onFeaturePress'> {
  overlay: MapOverlay;
  data: FeatureCollection;
}

function OverlaySource({ overlay, data, onFeaturePress }: OverlaySourceProps): ReactNode {
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  // GeoJSONSource would otherwise serialize every pin on each render.
  const json = useMemo(() => JSON.stringify(data), [data]);

  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    event.stopPropagation();
    onFeaturePress?.({
      coordinates: convertFromLngLat(event.nativeEvent.lngLat),
      features: event.nativeEvent.features,
      getClusterLeaves: async (clusterId, limit) =>
        sourceRef.current?.getClusterLeaves(clusterId, limit, 0) ?? [],
    });
  }

  return (
    <GeoJSONSource
      {...overlay.sourceOptions}
      ref={sourceRef}
      id={overlay.sourceId}
      data={json}
      onPress={overlay.isPressable ? handlePress : undefined}
    >
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

export function NativeMapView(props: MapViewProps): ReactNode {
  const { label, mapStyle, overlays, data, initialCamera, cameraTarget, cameraDurationMs } = props;
  const { onCameraChange, onFeaturePress, onPress, onLongPress, onLoadError } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => {
    // Android discards a movement that precedes the style.
    if (!cameraTarget || !isStyleLoaded) return;
    const { center, zoom } = cameraTarget;
    cameraRef.current?.flyTo({ center: convertToLngLat(center), zoom, duration: cameraDurationMs });
  }, [cameraTarget, cameraDurationMs, isStyleLoaded]);

  function handleRegionChange({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    onCameraChange({ center: convertFromLngLat(nativeEvent.center), zoom: nativeEvent.zoom });
  }

  return (
    <MapLibreMap
      accessibilityLabel={label}
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFailLoadingMap={onLoadError}
      onRegionIsChanging={handleRegionChange}
      onRegionDidChange={handleRegionChange}
      onPress={({ nativeEvent }) => onPress?.(convertFromLngLat(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLngLat(nativeEvent.lngLat))}
    >
      <Camera
        ref={cameraRef}
        maxZoom={MAP_ZOOM.max}
        initialViewState={{
          center: convertToLngLat(initialCamera.center),
          zoom: initialCamera.zoom,
        }}
      />
      <Images images={MAP_IMAGES} />
      {overlays.map((overlay) => (
        <OverlaySource
          key={overlay.sourceId}
          overlay={overlay}
          data={data[overlay.dataKey]}
          onFeaturePress={onFeaturePress}
        />
      ))}
    </MapLibreMap>
  );
}
