import { screen } from '@testing-library/react-native';

import { deferPosition } from '../../../test/support/deferPosition';
import { createPlace, LISBON, offsetNorth } from '../../../test/support/factories';
import { fireMapEvent, getMapCamera, getPinLabels } from '../../../test/support/map';
import { renderApp } from '../../../test/support/renderApp';
import {
  navigateTo,
  performAction,
  pressButton,
  submitSearch,
} from '../../../test/support/userActions';

const PORTO = { lat: 41.15, lng: -8.61 };
const cafe = createPlace({ name: 'Corner Coffee', category: 'cafe', ...LISBON });
const bar = createPlace({ name: 'Night Owl', category: 'bar', ...offsetNorth(LISBON, 900) });

function expectCoordinates(text) {
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(text);
}

describe('for a new place', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await navigateTo('PlaceForm', { initialFields: { name: 'River Walk' } });
    await pressButton('Drop a pin');
  });

  test('a manual pin is saved without a country', async () => {
    await fireMapEvent('press', PORTO);
    await pressButton('Use this spot');
    await pressButton('Save');

    expect(await app.services.placeRepository.getPlaces()).toMatchObject([
      { name: 'River Walk', ...PORTO, countryCode: null },
    ]);
  });

  test('a search result places the pin', async () => {
    await submitSearch('museum');
    await pressButton(/^City Museum,/);
    await pressButton('Use this spot');

    expectCoordinates('1.29000, 103.85000');
  });

  test('a late position does not replace a pin that was set meanwhile', async () => {
    const resolvePosition = deferPosition(app.device.location);
    await pressButton('Use my location');
    await fireMapEvent('press', PORTO);

    await resolvePosition(LISBON);
    await pressButton('Use this spot');

    expectCoordinates('41.15000, -8.61000');
  });

  test('"Use my location" places the pin', async () => {
    await performAction(() => app.device.location.state.setState({ position: PORTO }));

    await pressButton('Use my location');
    await pressButton('Use this spot');

    expectCoordinates('41.15000, -8.61000');
  });

  test('typed coordinates move the map without a request to the geocoder', async () => {
    const searchPlaces = jest.spyOn(app.device.geocoder, 'searchPlaces');

    await submitSearch('41.15, -8.61');

    expect(getMapCamera().center).toEqual(PORTO);
    expect(searchPlaces).not.toHaveBeenCalled();
  });

  test('an offline search says that it needs a connection', async () => {
    await performAction(() => app.device.network.state.setState({ isConnected: false }));

    await submitSearch('museum');

    expect(await screen.findByText('Search needs a connection')).toBeOnTheScreen();
  });
});

describe('for a saved place', () => {
  beforeEach(async () => {
    await renderApp({ places: [cafe, bar] });
    await navigateTo('PlaceForm', { placeId: cafe.id });
    await pressButton('Change pin');
  });

  test('the map starts on its pin', () => {
    expect(getMapCamera().center).toEqual(LISBON);
  });

  test('the other places are shown for reference', () => {
    expect(getPinLabels()).toEqual(['Night Owl (bar)']);
  });

  test('the pin can be moved', async () => {
    await fireMapEvent('press', PORTO);
    await pressButton('Use this spot');

    expectCoordinates('41.15000, -8.61000');
  });

  test('the pin can be removed', async () => {
    await pressButton('Remove pin');

    expectCoordinates('');
  });

  test('going back keeps the earlier pin', async () => {
    await fireMapEvent('press', PORTO);
    await pressButton('Back');

    expectCoordinates('38.71630, -9.13160');
  });
});
