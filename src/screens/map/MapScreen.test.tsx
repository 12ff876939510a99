import { screen } from '@testing-library/react-native';

import { createPlace, LISBON, offsetNorth } from '../../../test/support/factories';
import {
  fireMapEvent,
  getMap,
  getMapCamera,
  getPinLabels,
  openMap,
  pressPin,
} from '../../../test/support/map';
import { createTestDevice, renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  openPlace,
  performAction,
  pressButton,
  pressControl,
  queryPlaceRow,
  selectTab,
  submitSearch,
} from '../../../test/support/userActions';
import { getDistanceM } from '../../domain/geo';

const TOKYO = { lat: 35.6812, lng: 139.7671 };
const cafe = createPlace({ name: 'Corner Coffee', category: 'cafe', ...LISBON });
const bar = createPlace({ name: 'Night Owl', category: 'bar', ...offsetNorth(LISBON, 900) });

function expectCameraNear(coordinates) {
  expect(getDistanceM(getMapCamera().center, coordinates)).toBeLessThan(1000);
}

function createManyPlaces(count) {
  return Array.from({ length: count }, (_, index) =>
    createPlace({ category: index % 2 ? 'bar' : 'cafe', ...offsetNorth(LISBON, index * 20) }),
  );
}

describe('camera', () => {
  test('the first view shows the pins', async () => {
    await openMap([cafe, bar]);

    expectCameraNear(LISBON);
  });

  test('an empty map moves to its first pin', async () => {
    const { services } = await openMap([]);

    await performAction(() => services.placeService.addPlace(cafe));

    expectCameraNear(LISBON);
  });

  test('pressing a cluster zooms in', async () => {
    await openMap(createManyPlaces(30));
    const initialZoom = getMapCamera().zoom;

    await pressButton('Cluster of 30');

    expect(getMapCamera().zoom).toBeGreaterThan(initialZoom);
  });

  test('"Fit all pins" returns to the pins', async () => {
    await openMap([cafe, bar]);
    await fireMapEvent('cameraChange', { center: TOKYO, zoom: 10 });

    await pressButton('Fit all pins');

    expect(getMap().props.cameraTarget).toEqual(getMap().props.initialCamera);
  });

  test('a search moves to matches that are out of view', async () => {
    await openMap([cafe, { ...bar, ...TOKYO }]);
    await fireMapEvent('cameraChange', { center: LISBON, zoom: 10 });

    await enterText('Search your places', 'owl');

    expectCameraNear(TOKYO);
  });

  test('a search does not move when a match is in view', async () => {
    await openMap([cafe, bar]);

    await enterText('Search your places', 'owl');

    expect(getMap().props.cameraTarget).toBeNull();
  });

  test('a theme change keeps the view', async () => {
    const { services } = await openMap([cafe]);
    await pressButton('Fit all pins');
    await fireMapEvent('cameraChange', { center: TOKYO, zoom: 10 });

    await performAction(() => services.settingsRepository.updateSettings({ theme: 'dark' }));

    expect(getMapCamera()).toEqual({ center: TOKYO, zoom: 10 });
  });
});

describe('"My location"', () => {
  test('is absent without permission', async () => {
    await openMap([cafe]);

    expect(screen.queryByRole('button', { name: 'My location' })).toBeNull();
  });

  test('moves to the position', async () => {
    const device = createTestDevice();
    device.location.state.setState({ position: TOKYO });
    await device.location.requestForegroundPermission();
    await openMap([cafe], device);

    await pressButton('My location');

    expectCameraNear(TOKYO);
  });
});

describe('adding a place', () => {
  test('a long press fills in the coordinates', async () => {
    await openMap([]);

    await fireMapEvent('longPress', TOKYO);

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('35.68120, 139.76710');
  });

  test.each(['Map', 'Places'])('a search from the %s tab is biased to the map', async (tabName) => {
    const { device } = await openMap([cafe]);
    const searchPlaces = jest.spyOn(device.geocoder, 'searchPlaces');
    await fireMapEvent('cameraChange', { center: TOKYO, zoom: 10 });
    await selectTab(tabName);

    await pressButton('Add a place');
    await submitSearch('museum');

    expect(searchPlaces).toHaveBeenCalledWith(expect.objectContaining({ bias: TOKYO }));
  });
});

describe('"Show on map"', () => {
  test('moves to the place', async () => {
    await renderApp({ places: [cafe, { ...bar, ...TOKYO }] });
    await openPlace(bar.name);

    await pressButton('Show on map');

    expectCameraNear(TOKYO);
  });

  test('selects a place that the filter had hidden', async () => {
    await openMap([cafe, bar]);
    await pressControl('switch', 'Show visited');
    await selectTab('Places');
    await openPlace(bar.name);
    await pressButton('Mark visited');

    await pressButton('Show on map');

    expect(queryPlaceRow(bar.name)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('"Clear filters" restores the pins after a search without matches', async () => {
    await openMap([cafe]);
    await enterText('Search your places', 'zzz');

    await pressButton('Clear filters');

    expect(getPinLabels()).toEqual(['Corner Coffee (cafe)']);
  });

  test('the count of places without coordinates opens their list', async () => {
    await openMap([cafe, createPlace({ name: 'Noodle Stall' })]);

    await pressButton('1 place without a pin');

    expect(screen.getByText('Noodle Stall')).toBeOnTheScreen();
  });
});

describe('without tiles', () => {
  let device;

  beforeEach(async () => {
    device = createTestDevice();
    device.mapRenderer.state.setState({ areTilesAvailable: false });
    await openMap([cafe], device);
  });

  test('pins still draw', () => {
    expect(getPinLabels()).toEqual(['Corner Coffee (cafe)']);
  });

  test('"Try again" loads the basemap', async () => {
    device.mapRenderer.state.setState({ areTilesAvailable: true });

    await pressButton('Try again');

    expect(getMap().props.mapStyle.sources).toHaveProperty('basemap');
  });
});

describe('rendering', () => {
  async function openObservedMap(places) {
    const device = createTestDevice();
    const renderMapView = jest.spyOn(device.mapRenderer, 'MapView');
    const app = await openMap(places, device);
    renderMapView.mockClear();
    return { ...app, renderMapView };
  }

  test.each([50, 5000])(
    'filtering %d pins takes one urgent and one deferred render',
    async (pinCount) => {
      const { renderMapView } = await openObservedMap(createManyPlaces(pinCount));

      await pressControl('checkbox', 'Bar');

      const renderedCounts = renderMapView.mock.calls.map(
        ([{ data }]) => data.pins.features.length,
      );
      expect(renderedCounts).toEqual([pinCount, pinCount / 2]);
    },
  );

  test('panning does not render the map', async () => {
    const { renderMapView } = await openObservedMap([cafe]);

    await fireMapEvent('cameraChange', { center: TOKYO, zoom: 10 });

    expect(renderMapView).not.toHaveBeenCalled();
  });

  test('selecting a pin keeps the pin data', async () => {
    await openMap([cafe]);
    const { pins } = getMap().props.data;

    await pressPin(cafe);

    expect(getMap().props.data.pins).toBe(pins);
  });

  test('searching and editing on another tab do not render the map', async () => {
    const { services, renderMapView } = await openObservedMap([cafe, bar]);
    await selectTab('Places');
    renderMapView.mockClear();

    await enterText('Search your places', 'owl');
    await performAction(() => services.placeService.setVisited(bar.id, true));

    expect(renderMapView).not.toHaveBeenCalled();
  });
});
