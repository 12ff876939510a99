import { screen, within } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { createPlace } from '../../../test/support/factories';
import { buildCsv, readImportFixture } from '../../../test/support/importFiles';
import { pauseDatabase } from '../../../test/support/pauseDatabase';
import { renderApp } from '../../../test/support/renderApp';
import {
  navigateTo,
  performAction,
  pressButton,
  pressControl,
  queryPlaceRow,
} from '../../../test/support/userActions';

async function openReview(name, { bytes = readImportFixture(name), places = [] } = {}) {
  const app = await renderApp({ places });
  app.device.documentPicker.state.setState({ nextFile: { name, bytes } });
  await navigateTo('ImportExport');
  await pressButton(/^Import from another app,/);
  return app;
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

test('the empty list offers an import', async () => {
  const { device } = await renderApp();
  const nextFile = { name: 'favorites.gpx', bytes: readImportFixture('favorites.gpx') };
  device.documentPicker.state.setState({ nextFile });

  await pressButton('Import from another app');

  expect(screen.getByText('2 places found')).toBeOnTheScreen();
});

test('cancelling the picker stays on the list', async () => {
  await renderApp();

  await pressButton('Import from another app');

  expect(getHeading('No places yet')).toBeOnTheScreen();
});

test('the review counts new, unlocated and saved places', async () => {
  await openReview('takeout-list.csv', { places: [createPlace({ externalId: 'google:3001' })] });

  for (const name of [/^New places: 2/, /^Without coordinates: 1/, /^Already saved: 1/]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a row of skipped entries lists their names', async () => {
  await openReview('bookmarks.kml');

  await pressButton(/^Routes and areas: 1/);

  expect(within(screen.getByLabelText('Routes and areas')).getByText('Walk')).toBeOnTheScreen();
});

test('the review reports text that will be shortened', async () => {
  await openReview('places.csv', { bytes: strToU8(`Name\n${'a'.repeat(121)}`) });

  expect(screen.getByRole('button', { name: /^With shortened text: 1/ })).toBeOnTheScreen();
});

test('a place without a category is listed under the chosen one', async () => {
  await openReview('bookmarks.kml');

  await pressControl('radio', 'Park');
  await pressButton('Import 1 place');
  await pressButton('Show my places');

  expect(queryPlaceRow('伏見稲荷大社')).toHaveAccessibleName(/Park/);
});

test('a file whose places are all saved offers no import', async () => {
  await openReview('takeout-list-german.csv', {
    places: [createPlace({ externalId: 'google:4001' })],
  });

  expect(screen.getByRole('alert', { name: 'Nothing new' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('Undo replaces only the imported places with tombstones', async () => {
  const { device } = await openReview('mapstr.geojson', {
    places: [createPlace({ name: 'Aida' })],
  });
  await pressButton('Import 1 place');

  await pressButton('Undo import');
  await pressButton('Remove');

  expect(
    await device.sqlite.selectRows('SELECT name, deleted FROM places ORDER BY deleted'),
  ).toEqual([
    { name: 'Aida', deleted: 0 },
    { name: null, deleted: 1 },
  ]);
});

describe('while Undo is running', () => {
  let resumeDatabase;

  beforeEach(async () => {
    const { services } = await openReview('mapstr.geojson');
    await pressButton('Import 1 place');
    resumeDatabase = pauseDatabase(services.database);
    await pressButton('Undo import');
    await pressButton('Remove');
  });

  test('the screen says so', () => {
    expect(getHeading('Removing 1 place…')).toBeOnTheScreen();
  });

  test('a screen that is opened meanwhile stays open', async () => {
    await pressButton('Back');
    await navigateTo('PlaceForm');

    await resumeDatabase();

    expect(getHeading('Add place')).toBeOnTheScreen();
  });
});

test('a large import shows its progress and cannot be left', async () => {
  await openReview('places.csv', { bytes: buildCsv(1000) });

  await pressButton('Import 1,000 places');
  await pressButton('Back');

  expect(screen.getByRole('progressbar', { name: 'Import progress' })).toHaveAccessibilityValue({
    now: 50,
  });
});

describe('when the storage is full', () => {
  let restoreStorage;

  beforeEach(async () => {
    const { device } = await openReview('mapstr.geojson');
    restoreStorage = device.sqlite.failStatements(/INSERT/);
    await pressButton('Import 1 place');
  });

  test('the review names the cause', () => {
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('the import can be repeated', async () => {
    await performAction(restoreStorage);

    await pressButton('Import 1 place');

    expect(getHeading('1 place imported')).toBeOnTheScreen();
  });
});

test('an unreadable file names the cause', async () => {
  await openReview('places.json', { bytes: strToU8('{"features":[') });

  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
});

test('another file can be chosen after an unreadable one', async () => {
  const { device } = await openReview('places.json', { bytes: strToU8('{') });
  device.documentPicker.state.setState({
    nextFile: { name: 'a.csv', bytes: strToU8('Name\nAida') },
  });

  await pressButton('Choose another file');

  expect(screen.getByText('1 place found')).toBeOnTheScreen();
});

test('a backup opens as a restore', async () => {
  await openReview('../backup/backup-v1.zip');

  expect(getHeading(/^Restore/)).toBeOnTheScreen();
});
