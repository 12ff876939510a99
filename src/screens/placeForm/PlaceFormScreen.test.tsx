import { fireEvent, screen } from '@testing-library/react-native';

import { createPlace, LISBON } from '../../../test/support/factories';
import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  flushPromises,
  performAction,
  pressButton,
  queryPlaceRow,
  selectTab,
  waitForTabTransition,
} from '../../../test/support/userActions';
import { DEFAULT_PLACE_FIELDS } from '../../domain/place';

const existingPlace = createPlace({ name: 'Viewpoint', ...LISBON });
let app;

beforeEach(async () => {
  app = await renderApp({ places: [existingPlace] });
  await pressButton('Add a place');
  await selectTab('Manual');
});

async function getAddedPlaces() {
  const places = await app.services.placeRepository.getPlaces();
  return places.filter((place) => place.id !== existingPlace.id);
}

test('a name alone saves an Attraction', async () => {
  await enterText('Name', '  Night Owl ');
  await pressButton('Save');

  expect(await getAddedPlaces()).toMatchObject([
    { name: 'Night Owl', category: 'attraction', source: 'manual' },
  ]);
});

test('Save opens the place’s detail', async () => {
  await enterText('Name', 'Night Owl');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
});

describe('with a search active in the list', () => {
  beforeEach(() =>
    performAction(() => app.stores.filter.getState().updateFilter({ query: 'owl' })),
  );

  async function addPlaceAndReturn(name) {
    await enterText('Name', name);
    await pressButton('Save');
    await pressButton('Back');
  }

  test('a new place that the search excludes is listed', async () => {
    await addPlaceAndReturn('Early Bird');

    expect(queryPlaceRow('Early Bird')).toBeOnTheScreen();
  });

  test('a new place that matches keeps the search', async () => {
    await addPlaceAndReturn('Night Owl');

    expect(screen.getByLabelText('Search your places')).toHaveDisplayValue('owl');
  });
});

test.each([
  ['Name', 'Give this place a name.', '   '],
  ['Name', 'Keep the name to 120 characters.', 'x'.repeat(121)],
  ['Note', 'Keep the note to 4000 characters.', 'x'.repeat(4001)],
  ['Coordinates', /^Enter latitude, then longitude/, '139.7, 35.6'],
])('an invalid %s shows "%s"', async (label, expectedMessage, text) => {
  await enterText('Name', 'Night Owl');
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the note shows a counter near its limit', async () => {
  await enterText('Note', 'x'.repeat(3900));

  expect(screen.getByText('3,900 of 4,000 characters')).toBeOnTheScreen();
});

test('typed coordinates leave the country unset', async () => {
  await enterText('Name', 'Tower');
  await enterText('Coordinates', '48.8584, 2.2945');
  await pressButton('Save');

  expect(await getAddedPlaces()).toMatchObject([{ lat: 48.8584, lng: 2.2945, countryCode: null }]);
});

describe('with the name and position of a saved place', () => {
  beforeEach(async () => {
    await enterText('Name', 'viewpoint');
    await enterText('Coordinates', '38.7165, -9.1316');
  });

  test('the form warns of a duplicate', () => {
    expect(screen.getByText('Viewpoint is 20 m away.')).toBeOnTheScreen();
  });

  describe('leaving through the saved place’s Show on map', () => {
    beforeEach(async () => {
      await pressButton('View it');
      await pressButton('Show on map');
    });

    test('Keep editing returns to the form', async () => {
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('viewpoint');
    });

    test('Discard continues to the map', async () => {
      await pressButton('Discard');
      await waitForTabTransition();

      expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    });
  });

  test('the place can still be saved', async () => {
    await pressButton('Save');

    expect(await getAddedPlaces()).toHaveLength(1);
  });
});

describe('with several queries in one form', () => {
  beforeEach(() => selectTab('Search'));

  async function submitQuery(query) {
    await enterText('Search for a place', query);
    await pressButton('Search');
  }

  test.each([
    ['Add it by hand', () => pressButton('Add it by hand')],
    ['the Manual tab', () => selectTab('Manual')],
  ])('%s drops the fields of an earlier result', async (_, switchToManual) => {
    await submitQuery('city museum');
    await pressButton(/^City Museum/);
    await pressButton('Choose another result');
    await submitQuery('Night Owl');

    await switchToManual();
    await pressButton('Save');

    expect(await getAddedPlaces()).toMatchObject([{ ...DEFAULT_PLACE_FIELDS, name: 'Night Owl' }]);
  });

  test('the latest query becomes the name', async () => {
    await submitQuery('Nihgt Owl');
    await pressButton('Add it by hand');
    await selectTab('Search');
    await submitQuery('Night Owl');

    await pressButton('Add it by hand');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night Owl');
  });

  test('a query does not replace a typed name', async () => {
    await selectTab('Manual');
    await enterText('Name', 'Early Bird');
    await selectTab('Search');
    await submitQuery('Night Owl');

    await pressButton('Add it by hand');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Early Bird');
  });

  test('the Search key keeps the notice about a pasted short link', async () => {
    await enterText('Search for a place', 'https://maps.app.goo.gl/ExampleToken12345');

    fireEvent(screen.getByLabelText('Search for a place'), 'submitEditing');

    expect(screen.getByText('Link kept in the note')).toBeOnTheScreen();
  });
});

test('a double tap on Save saves once', async () => {
  await enterText('Name', 'Night Owl');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushPromises();

  expect(await getAddedPlaces()).toHaveLength(1);
});

describe('after a failed write', () => {
  let stopFailing;

  beforeEach(async () => {
    await enterText('Name', 'Night Owl');
    stopFailing = app.device.sqlite.failStatements(/COMMIT/);
    await pressButton('Save');
  });

  test('the form says why', () => {
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('Save works again with the same input', async () => {
    stopFailing();

    await pressButton('Save');

    expect(await getAddedPlaces()).toMatchObject([{ name: 'Night Owl' }]);
  });
});

test('Cancel closes an unchanged form without a question', async () => {
  await pressButton('Cancel');

  expect(queryPlaceRow('Viewpoint')).toBeOnTheScreen();
});

test('Android’s back button asks before discarding input', async () => {
  await enterText('Name', 'Night Owl');

  await performAction(app.device.backButton.pressBack);
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night Owl');
});

test('Discard closes the form', async () => {
  await enterText('Name', 'Night Owl');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Name')).toBeNull();
});
