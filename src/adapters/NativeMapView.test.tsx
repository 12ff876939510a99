import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, TurboModuleRegistry } from 'react-native';

import { createPlace, LISBON } from '../../test/support/factories';
import { buildBasemapStyle } from '../domain/map/basemapStyle';
import { buildPinFeatures } from '../domain/map/features';
import { buildOverlays } from '../domain/map/overlays';
import { createTheme } from '../domain/theme';
import { NativeMapView } from './NativeMapView';

// The library's JavaScript runs unchanged, down to its native modules.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapLibreModule = {
    onLog: () => ({ remove: jest.fn() }),
    setStop: jest.fn(),
    getClusterLeaves: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: (name) =>
      name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({ findNodeHandle: () => 1 }));

const THEME = createTheme('light', 1, 1);
const LISBON_LNG_LAT = [LISBON.lng, LISBON.lat];
const nativeModule = TurboModuleRegistry.getEnforcing('MLRN');

function renderMap(overrides = {}) {
  const noFeatures = buildPinFeatures([]);
  const props = {
    label: 'Map',
    mapStyle: buildBasemapStyle(THEME, null),
    overlays: buildOverlays(THEME, true),
    data: {
      pins: buildPinFeatures([createPlace(LISBON)]),
      selectedPin: noFeatures,
      position: noFeatures,
      reminderArea: noFeatures,
    },
    initialCamera: { center: LISBON, zoom: 5 },
    cameraTarget: null,
    cameraDurationMs: 600,
    onCameraChange: jest.fn(),
    onFeaturePress: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  fireEvent(screen.root, 'layout');
  return props;
}

function getNativeViews(type) {
  return screen.UNSAFE_getAllByType(type);
}

function getPinSource() {
  return getNativeViews('MLRNGeoJSONSource').find((source) => source.props.hasOnPress);
}

function pressPinSource() {
  const event = {
    nativeEvent: { lngLat: LISBON_LNG_LAT, features: [] },
    stopPropagation: jest.fn(),
  };
  fireEvent(getPinSource(), 'press', event);
  return event;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'image.png', scale: 3 });
});

test('the camera starts at initialCamera', () => {
  renderMap();

  expect(getNativeViews('MLRNCamera')[0].props.initialViewState).toEqual({
    center: LISBON_LNG_LAT,
    zoom: 5,
  });
});

test('the pins reach a clustered source as JSON', () => {
  const { data } = renderMap();

  expect(getPinSource().props).toMatchObject({ cluster: true, data: JSON.stringify(data.pins) });
});

test('the library accepts every overlay layer, in order', () => {
  const { overlays } = renderMap();

  expect(getNativeViews('MLRNLayer').map((layer) => layer.props.id)).toEqual(
    overlays.flatMap((overlay) => overlay.layers.map((layer) => layer.id)),
  );
});

test('a camera movement waits for the style', () => {
  renderMap({ cameraTarget: { center: LISBON, zoom: 14 } });
  expect(nativeModule.setStop).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('Map'), 'didFinishLoadingStyle');

  expect(nativeModule.setStop).toHaveBeenCalledWith(1, {
    center: LISBON_LNG_LAT,
    zoom: 14,
    duration: 600,
    easing: 'fly',
  });
});

test('a region change reports the camera', () => {
  const { onCameraChange } = renderMap();

  fireEvent(screen.getByLabelText('Map'), 'regionDidChange', {
    nativeEvent: { center: LISBON_LNG_LAT, zoom: 9 },
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: LISBON, zoom: 9 });
});

test('a long press reports its coordinates', () => {
  const { onLongPress } = renderMap();

  fireEvent(screen.getByLabelText('Map'), 'longPress', { nativeEvent: { lngLat: LISBON_LNG_LAT } });

  expect(onLongPress).toHaveBeenCalledWith(LISBON);
});

test('a press on a pin does not bubble to the map', () => {
  renderMap();

  expect(pressPinSource().stopPropagation).toHaveBeenCalled();
});

test('getClusterLeaves queries the pressed source from offset 0', async () => {
  const { onFeaturePress } = renderMap();
  pressPinSource();

  await onFeaturePress.mock.lastCall[0].getClusterLeaves(7, 12);

  expect(nativeModule.getClusterLeaves).toHaveBeenCalledWith(1, 7, 12, 0);
});
