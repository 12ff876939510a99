import { screen } from '@testing-library/react-native';

import { createPlace, LISBON, offsetNorth } from '../../../test/support/factories';
import { fireMapEvent, getMap, getPinLabels, openMap, pressPin } from '../../../test/support/map';
import { createTestDevice } from '../../../test/support/renderApp';
import {
  enterText,
  performAction,
  pressButton,
  pressControl,
  selectTab,
  submitSearch,
} from '../../../test/support/userActions';

const TOKYO = { lat: 35.6812, lng: 139.7671 };
const cafe = createPlace({ name: 'Corner Coffee', category: 'cafe', ...LISBON });
const bar = createPlace({ name: 'Night Owl', category: 'bar', ...offsetNorth(LISBON, 900) });

function createManyPlaces(count) {
  return Array.from({ length: count }, (_, index) =>
    createPlace({ category: index % 2 ? 'bar' : 'cafe', ...offsetNorth(LISBON, index * 20) }),
  );
}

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
