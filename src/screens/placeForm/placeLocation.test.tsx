import { fireEvent, screen } from '@testing-library/react-native';

import { createPlace } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  navigateTo,
  openPlace,
  pressButton,
  queryPlaceRow,
  selectTab,
  submitSearch,
} from '../../../test/support/userActions';
import { navigationRef } from '../../navigation/navigationRef';

const SEARCH_FIELD = 'Search for a place';
const PIN_LINK = 'https://maps.apple.com/?ll=48.8584,2.2945&q=Eiffel%20Tower';
const SHORT_LINK = 'https://maps.app.goo.gl/ExampleToken12345';

let app;
let searchPlaces;

async function launchApp(places = []) {
  app = await renderApp({ places });
  searchPlaces = jest.spyOn(app.device.geocoder, 'searchPlaces');
}

async function savePlace() {
  await pressButton('Save');
  const [place] = await app.services.placeRepository.getPlaces();
  return place;
}

describe('in a new place', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Add a place');
  });

  test('a pasted link fills the name and coordinates without a search', async () => {
    await enterText(SEARCH_FIELD, PIN_LINK);

    expect(await savePlace()).toMatchObject({ name: 'Eiffel Tower', lat: 48.8584, lng: 2.2945 });
    expect(searchPlaces).not.toHaveBeenCalled();
  });

  test('typed coordinates are read on submit, not while they are incomplete', async () => {
    const text = '48.8584, 2.2945';
    for (let length = 1; length <= text.length; length += 1) {
      fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD), text.slice(0, length));
    }

    await pressButton('Search');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('48.85840, 2.29450');
  });

  test('invalid coordinates are reported instead of searched for', async () => {
    await submitSearch('139.7454, 35.6586');

    expect(screen.getByRole('alert', { name: 'These coordinates aren’t valid' })).toBeOnTheScreen();
    expect(searchPlaces).not.toHaveBeenCalled();
  });

  test('a short link stays in the note of the result chosen afterwards', async () => {
    await enterText(SEARCH_FIELD, `City Museum ${SHORT_LINK}`);
    await pressButton('Search');
    await pressButton(/^City Museum,/);

    expect(await savePlace()).toMatchObject({ name: 'City Museum', note: SHORT_LINK });
  });

  test('a viewport biases the search for the link’s name', async () => {
    await submitSearch('https://www.google.com/maps/place/Zoo/@52.5,13.25,11z');

    expect(searchPlaces).toHaveBeenCalledWith(
      expect.objectContaining({ query: 'Zoo', bias: { lat: 52.5, lng: 13.25 } }),
    );
  });

  test('a link with only a viewport opens the pin picker there', async () => {
    await enterText(SEARCH_FIELD, 'https://www.openstreetmap.org/#map=17/48.8584/2.2945');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'PinPicker',
      params: { initialPin: null, initialCenter: { lat: 48.8584, lng: 2.2945 } },
    });
  });

  test('a pasted link replaces a chosen result completely', async () => {
    await submitSearch('City Museum');
    await pressButton(/^City Museum,/);
    await pressButton('Choose another result');

    await enterText(SEARCH_FIELD, PIN_LINK);

    expect(await savePlace()).toMatchObject({
      name: 'Eiffel Tower',
      address: null,
      countryCode: null,
      externalId: null,
    });
  });

  test('a link in the search field keeps a typed name', async () => {
    await selectTab('Manual');
    await enterText('Name', 'Picnic spot');
    await selectTab('Search');

    await enterText(SEARCH_FIELD, PIN_LINK);

    expect(await savePlace()).toMatchObject({ name: 'Picnic spot', lat: 48.8584 });
  });

  test('a link in the coordinates field keeps a typed name', async () => {
    await selectTab('Manual');
    await enterText('Name', 'Picnic spot');

    await enterText('Coordinates', PIN_LINK);

    expect(await savePlace()).toMatchObject({ name: 'Picnic spot', lat: 48.8584 });
  });

  test('a short link in the coordinates field goes to the note', async () => {
    await selectTab('Manual');

    await enterText('Coordinates', `Picnic spot ${SHORT_LINK}`);

    expect(await savePlace()).toMatchObject({ name: 'Picnic spot', note: SHORT_LINK, lat: null });
  });

  test('the country of a pin is not set unless the suggestion is accepted', async () => {
    await enterText(SEARCH_FIELD, PIN_LINK);

    expect((await savePlace()).countryCode).toBeNull();
  });

  test('accepting the suggestion sets the country of a pin', async () => {
    await enterText(SEARCH_FIELD, PIN_LINK);

    await pressButton('Use France as the country');

    expect((await savePlace()).countryCode).toBe('FR');
  });
});

describe('for an imported place without coordinates', () => {
  const place = createPlace({
    name: 'City Museum',
    note: 'Free on Sundays\nhttps://maps.google.com/?cid=7',
    externalId: 'google:7',
  });

  beforeEach(() => launchApp([place]));

  test('Find location adds coordinates and keeps the note and externalId', async () => {
    await openPlace('City Museum');
    await pressButton(/^Find location/);
    await pressButton(/^City Museum, Museum/);

    expect(await savePlace()).toMatchObject({
      id: place.id,
      lat: 1.29,
      note: place.note,
      externalId: 'google:7',
    });
  });

  test('the search offers its saved map link', async () => {
    await openPlace('City Museum');
    await pressButton(/^Find location/);

    await pressButton('Open the link');

    expect(app.device.linking.openUrl).toHaveBeenCalledWith('https://maps.google.com/?cid=7');
  });

  test('pasted coordinates remove it from the list of unlocated places', async () => {
    await navigateTo('UnlocatedPlaces');
    await openPlace('City Museum');
    await enterText(SEARCH_FIELD, '1.29, 103.85');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Every place is on the map' })).toBeOnTheScreen();
    expect(queryPlaceRow('City Museum')).toBeNull();
  });
});

test('Find location keeps the name and category that the user chose', async () => {
  await launchApp([createPlace({ name: 'Rooftop drinks', category: 'bar' })]);
  await openPlace('Rooftop drinks');
  await pressButton(/^Find location/);
  await submitSearch('city museum');
  await pressButton(/^City Museum, Museum/);

  expect(await savePlace()).toMatchObject({ name: 'Rooftop drinks', category: 'bar', lat: 1.29 });
});

test('Find location names a place that was imported without a name', async () => {
  await launchApp([createPlace({ name: 'Unnamed place' })]);
  await openPlace('Unnamed place');
  await pressButton(/^Find location/);
  await submitSearch('city museum');
  await pressButton(/^City Museum, Museum/);

  expect((await savePlace()).name).toBe('City Museum');
});
