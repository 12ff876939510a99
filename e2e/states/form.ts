import { editPlace, openManualTab, searchForPlace } from '../support/formActions';
import type { ScreenState } from '../support/screenStates';
import {
  disconnectNetwork,
  enterText,
  getAlert,
  getButton,
  getHeading,
  pressButton,
} from '../support/userActions';

export const states: ScreenState[] = [
  {
    name: 'search',
    setUp: (page) => pressButton(page, 'Add a place'),
    getSubject: (page) => page.getByRole('searchbox', { name: 'Search for a place' }),
  },
  {
    name: 'search-pending',
    isTransient: true,
    async setUp(page) {
      await page.evaluate(() =>
        window.someplace.fakes.geocoder.state.setState({ outcome: 'pending' }),
      );
      await searchForPlace(page, 'museu');
    },
    getSubject: (page) => page.getByText('Searching…'),
  },
  {
    name: 'search-results',
    appOptions: { seed: 'sample' },
    setUp: (page) => searchForPlace(page, 'museu lisbon'),
    getSubject: (page) => getButton(page, /^Museu Nacional do Azulejo.*already saved/),
  },
  {
    name: 'search-no-results',
    setUp: (page) => searchForPlace(page, 'Donaudampfschifffahrtsgesellschaft'),
    getSubject: (page) => getHeading(page, 'No results'),
  },
  {
    name: 'duplicate-result',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await searchForPlace(page, 'azulejo');
      await pressButton(page, /^Museu Nacional do Azulejo/);
    },
    getSubject: (page) => getAlert(page, 'You may have saved this already'),
  },
  {
    name: 'offline',
    async setUp(page) {
      await disconnectNetwork(page);
      await pressButton(page, 'Add a place');
    },
    getSubject: (page) => getAlert(page, 'Search needs a connection'),
  },
  {
    name: 'invalid',
    async setUp(page) {
      await openManualTab(page);
      await enterText(page, 'Coordinates', 'north');
      await pressButton(page, 'Save');
    },
    getSubject: (page) => getAlert(page, 'Give this place a name.'),
  },
  {
    name: 'edit-long-name',
    appOptions: { seed: 'long-names' },
    setUp: (page) => editPlace(page, 'Old Whaling Station'),
    getSubject: (page) => getHeading(page, 'Edit place'),
  },
  {
    name: 'edit-deleted',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await editPlace(page, 'Livraria Lello');
      // Deleting a photo that is still loading logs a failed request.
      const photo = page.getByAltText('Attached photo');
      await photo.scrollIntoViewIfNeeded();
      await photo.evaluate((image: HTMLImageElement) => image.decode());
      await page.evaluate(() => {
        const { services, stores } = window.someplace;
        return services.placeService.deletePlaces([...stores.places.getState().entriesById.keys()]);
      });
    },
    getSubject: (page) => getAlert(page, 'This place has been deleted'),
  },
  {
    name: 'edit-visited',
    appOptions: { seed: 'sample' },
    setUp: (page) => editPlace(page, 'Kissa Madoka'),
    getSubject: (page) => page.getByRole('switch', { name: 'Remind me nearby' }),
  },
  {
    name: 'approximate-location',
    isTransient: true,
    async setUp(page) {
      await page.evaluate(() =>
        window.someplace.fakes.location.state.setState({ accuracyM: 2000 }),
      );
      await openManualTab(page);
      await pressButton(page, 'Use my location');
    },
    getSubject: (page) => getAlert(page, 'Your location is approximate'),
  },
  {
    name: 'pending-location-dialog',
    async setUp(page) {
      await page.evaluate(() => {
        window.someplace.services.positionService.getGpsPosition = () => new Promise(() => {});
      });
      await openManualTab(page);
      await pressButton(page, 'Use my location');
      await pressButton(page, 'Save');
    },
    getSubject: (page) => getHeading(page, 'Still finding your location'),
  },
  {
    name: 'country-picker',
    async setUp(page) {
      await openManualTab(page);
      await pressButton(page, /^Country/);
      await enterText(page, 'Search countries', 'south');
    },
    getSubject: (page) => page.getByRole('radio', { name: 'South Africa' }),
  },
  {
    name: 'discard-dialog',
    async setUp(page) {
      await openManualTab(page);
      await enterText(page, 'Name', 'Corner bakery');
      await pressButton(page, 'Cancel');
    },
    getSubject: (page) => getButton(page, 'Discard'),
  },
];
