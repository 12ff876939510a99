import {
  Map as GlMap,
  type GeoJSONSource,
  type MapMouseEvent,
  type MapTouchEvent,
  type StyleSpecification,
} from 'maplibre-gl';

import { SIZES } from '../../../src/constants/layout';
import { MAP_ZOOM } from '../../../src/constants/map';
import { convertFromLngLat, convertToLngLat } from '../../../src/domain/map/features';
import type { MapViewProps } from '../../../src/types/map';
import { addImage } from './images';

const LONG_PRESS_MS = 500;
const HIT_RADIUS = SIZES.touchTarget / 2;

function buildFullStyle({ mapStyle, overlays, data }: MapViewProps): StyleSpecification {
  const sources = overlays.map(({ sourceId, sourceOptions, dataKey }) => [
    sourceId,
    { ...sourceOptions, type: 'geojson', data: data[dataKey] },
  ]);
  // The two MapLibre packages declare their types with different versions of the style package.
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(sources) },
    layers: [...mapStyle.layers, ...overlays.flatMap((overlay) => overlay.layers)],
  } as StyleSpecification;
}

function handleClick(map: GlMap, props: MapViewProps, { point, lngLat }: MapMouseEvent): void {
  const coordinates = convertFromLngLat(lngLat.toArray());
  const layers = props.overlays
    .filter((overlay) => overlay.isPressable)
    .flatMap((overlay) => overlay.layers);
  const features = map.queryRenderedFeatures(
    [
      [point.x - HIT_RADIUS, point.y - HIT_RADIUS],
      [point.x + HIT_RADIUS, point.y + HIT_RADIUS],
    ],
    { layers: layers.map((layer) => layer.id) },
  );
  const source = features[0] && map.getSource<GeoJSONSource>(features[0].source);
  if (!source) return props.onPress?.(coordinates);
  props.onFeaturePress?.({
    coordinates,
    features,
    getClusterLeaves: (clusterId, limit) => source.getClusterLeaves(clusterId, limit, 0),
  });
}

function addPressListeners(map: GlMap, getProps: () => MapViewProps): void {
  let timerId: ReturnType<typeof setTimeout>;
  let isLongPress = false;

  function startLongPressTimer({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    clearTimeout(timerId);
    isLongPress = false;
    timerId = setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(convertFromLngLat(lngLat.toArray()));
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', startLongPressTimer);
  map.on('touchstart', startLongPressTimer);
  for (const eventName of ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove']) {
    map.on(eventName, () => clearTimeout(timerId));
  }
  map.on('click', (event) => {
    if (!isLongPress) handleClick(map, getProps(), event);
  });
}

export function createGlMap(container: HTMLElement, getProps: () => MapViewProps): GlMap {
  const { initialCamera } = getProps();
  const map = new GlMap({
    container,
    style: buildFullStyle(getProps()),
    center: convertToLngLat(initialCamera.center),
    zoom: initialCamera.zoom,
    minZoom: 0,
    maxZoom: MAP_ZOOM.max,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  Object.assign(map.getCanvas(), { tabIndex: -1, ariaHidden: 'true' });
  Object.assign(map.getCanvas().style, {
    position: 'absolute',
    inset: 0,
    outline: 'none',
    touchAction: 'none',
  });

  addPressListeners(map, getProps);
  map.on('styleimagemissing', ({ id }) => addImage(map, id));
  map.on('move', () =>
    getProps().onCameraChange({
      center: convertFromLngLat(map.getCenter().toArray()),
      zoom: map.getZoom(),
    }),
  );
  return map;
}
