import { screen } from '@testing-library/react-native';

import { deferPosition } from '../../../test/support/deferPosition';
import { createPlace, LISBON, offsetNorth } from '../../../test/support/factories';
import { fireMapEvent, getMap, getMapCamera, openMap, pressPin } from '../../../test/support/map';
import { createTestDevice, renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  openPlace,
  performAction,
  pressButton,
  pressControl,
  queryPlaceRow,
  selectTab,
} from '../../../test/support/userActions';
import { getDistanceM } from '../../domain/geo';

const TOKYO = { lat: 35.6812, lng: 139.7671 };
const cafe = createPlace({ name: 'Corner Coffee', category: 'cafe', ...LISBON });
const bar = createPlace({ name: 'Night Owl', category: 'bar', ...offsetNorth(LISBON, 900) });

function expectCameraNear(coordinates) {
  expect(getDistanceM(getMapCamera().center, coordinates)).toBeLessThan(1000);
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

  test('pressing a cluster zooms in, even if its pins already fill the view', async () => {
    await openMap(
      Array.from({ length: 30 }, (_, index) => createPlace(offsetNorth(LISBON, index * 200))),
    );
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

  test('a search from the world view moves to its matches', async () => {
    await openMap([cafe, { ...bar, ...TOKYO }]);
    await fireMapEvent('cameraChange', { center: TOKYO, zoom: 1 });

    await enterText('Search your places', 'owl');

    expectCameraNear(TOKYO);
  });

  test('the view follows a selected place whose pin moves', async () => {
    const { services } = await openMap([cafe]);
    await pressPin(cafe);

    await performAction(() => services.placeService.updatePlace(cafe.id, TOKYO));

    expectCameraNear(TOKYO);
  });

  test('a filter change does not return to a selected place that is out of view', async () => {
    await openMap([cafe, { ...bar, ...TOKYO }]);
    await pressPin(cafe);
    await fireMapEvent('cameraChange', { center: TOKYO, zoom: 10 });
    const { cameraTarget } = getMap().props;

    await pressControl('switch', 'Show visited');

    expect(getMap().props.cameraTarget).toBe(cameraTarget);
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

  test('does not undo a move that was made while the position was pending', async () => {
    const device = createTestDevice();
    await device.location.requestForegroundPermission();
    const resolvePosition = deferPosition(device.location);
    await openMap([cafe], device);
    await pressButton('My location');
    await pressButton('Fit all pins');

    await resolvePosition(TOKYO);

    expectCameraNear(LISBON);
  });
});

describe('"Show on map"', () => {
  test('moves to the place', async () => {
    await renderApp({ places: [cafe, { ...bar, ...TOKYO }] });
    await openPlace(bar.name);

    await pressButton('Show on map');

    expectCameraNear(TOKYO);
  });

  test('keeps the selection through a tab switch', async () => {
    await renderApp({ places: [cafe, bar] });
    await openPlace(bar.name);
    await pressButton('Show on map');

    await selectTab('Places');
    await selectTab('Map');

    expect(queryPlaceRow(bar.name)).toBeOnTheScreen();
  });

  test('does not move again after a tab switch', async () => {
    await renderApp({ places: [cafe, bar] });
    await openPlace(bar.name);
    await pressButton('Show on map');
    const { cameraTarget } = getMap().props;

    await selectTab('Places');
    await selectTab('Map');

    expect(getMap().props.cameraTarget).toBe(cameraTarget);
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
