import type { Page } from '@playwright/test';

import { getMap, moveMap } from '../support/map';
import type { ScreenState } from '../support/screenStates';
import {
  enterText,
  getButton,
  getHeading,
  openPlace,
  pressButton,
  selectTab,
} from '../support/userActions';

const LISBON = { lat: 38.7163, lng: -9.1416 };
const ZOOM_LEVELS = { country: 5, city: 11.5 };

async function showPlaceOnMap(page: Page, namePrefix: string): Promise<void> {
  await openPlace(page, namePrefix);
  await pressButton(page, 'Show on map');
}

async function openPinPicker(page: Page): Promise<void> {
  await page.evaluate(
    (initialFields) => window.someplace.navigationRef.navigate('PlaceForm', { initialFields }),
    LISBON,
  );
  await pressButton(page, 'Change pin');
}

export const states: ScreenState[] = [
  {
    name: 'world',
    appOptions: { seed: 'sample' },
    setUp: (page) => selectTab(page, 'Map'),
    getSubject: getMap,
  },
  ...Object.entries(ZOOM_LEVELS).map(([name, zoom]): ScreenState => ({
    name,
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await page.evaluate(() => window.someplace.stores.position.getState().requestPosition());
      await selectTab(page, 'Map');
      await moveMap(page, { center: LISBON, zoom });
    },
    getSubject: (page) => getButton(page, 'My location'),
  })),
  {
    name: 'street',
    appOptions: { seed: 'sample' },
    setUp: (page) => showPlaceOnMap(page, 'Miradouro da Graça'),
    getSubject: (page) => getButton(page, /^Miradouro da Graça/),
  },
  {
    name: 'colocated-places',
    appOptions: { seed: 'long-names' },
    async setUp(page) {
      await page.evaluate(async (coordinates) => {
        const { stores, services } = window.someplace;
        for (const { place } of stores.places.getState().entries) {
          await services.placeService.updatePlace(place.id, coordinates);
        }
      }, LISBON);
      await showPlaceOnMap(page, 'Gemütliches Wirtshaus');
    },
    getSubject: (page) => getButton(page, 'Next place here'),
  },
  {
    name: 'empty',
    setUp: (page) => selectTab(page, 'Map'),
    getSubject: (page) => page.getByText('Touch and hold'),
  },
  {
    name: 'no-matches',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await selectTab(page, 'Map');
      await enterText(page, 'Search your places', 'zzz');
    },
    getSubject: (page) => getHeading(page, 'No matches'),
  },
  {
    name: 'tiles-unavailable',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await page.evaluate(() =>
        window.someplace.fakes.mapRenderer.state.setState({ areTilesAvailable: false }),
      );
      await selectTab(page, 'Map');
    },
    getSubject: (page) => getHeading(page, 'The map couldn’t load'),
  },
  {
    name: 'pin-picker',
    appOptions: { seed: 'sample' },
    setUp: openPinPicker,
    getSubject: (page) => getButton(page, 'Use this spot'),
  },
  {
    name: 'pin-picker-results',
    async setUp(page) {
      await openPinPicker(page);
      await enterText(page, 'Search for a place', 'museum');
      await pressButton(page, 'Search');
    },
    getSubject: (page) => getButton(page, /^City Museum/),
  },
];
