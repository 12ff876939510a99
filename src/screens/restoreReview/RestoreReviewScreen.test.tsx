import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { buildBackupArchive } from '../../../test/support/backupArchives';
import { createPhoto, createPlace, createTombstone, LISBON } from '../../../test/support/factories';
import { pauseDatabase } from '../../../test/support/pauseDatabase';
import { renderApp } from '../../../test/support/renderApp';
import {
  navigateTo,
  performAction,
  pressButton,
  pressControl,
  queryPlaceRow,
} from '../../../test/support/userActions';

const photo = createPhoto();
const bar = createPlace({ name: 'Night Owl', photoId: photo.id });
const cafe = createPlace({ name: 'Kissa Madoka' });
const archive = buildBackupArchive([bar, cafe]);

function createLaterTombstone({ id }) {
  return createTombstone({ id, updatedAt: '2027-01-05T10:00:00.000Z' });
}

async function openBackup(bytes, localRecords = []) {
  const { device, services } = await renderApp({ places: localRecords });
  device.documentPicker.state.setState({ nextFile: { name: 'backup.zip', bytes } });
  await navigateTo('ImportExport');
  await pressButton(/^Restore a backup/);

  async function getSavedNames() {
    return (await services.placeRepository.getPlaces()).map((place) => place.name).sort();
  }
  return { ...device, services, getSavedNames };
}

test('the review says what the backup holds', async () => {
  await openBackup(archive);

  expect(screen.getByText('2 places and 1 photo')).toBeOnTheScreen();
});

test('nothing is written before Restore is pressed', async () => {
  const { getSavedNames } = await openBackup(archive);

  expect(await getSavedNames()).toEqual([]);
});

test('restored places appear in the list', async () => {
  await openBackup(archive);

  await pressButton('Restore');
  await pressButton('Show my places');

  expect(queryPlaceRow('Night Owl')).toBeOnTheScreen();
});

test('leaving the review deletes the picked copy', async () => {
  const { documentPicker } = await openBackup(archive);

  await pressButton('Back');

  expect(documentPicker.copies.size).toBe(0);
});

test('a backup that changes nothing says so', async () => {
  await openBackup(buildBackupArchive([cafe]), [cafe]);

  expect(screen.getByRole('alert', { name: 'Nothing to restore' })).toBeOnTheScreen();
});

test('only the selected deleted places come back', async () => {
  const { getSavedNames } = await openBackup(archive, [bar, cafe].map(createLaterTombstone));

  await pressControl('checkbox', 'Night Owl');
  await pressButton('Restore');

  expect(await getSavedNames()).toEqual(['Kissa Madoka']);
});

test('a long list of deleted places is shown in pages', async () => {
  const places = Array.from({ length: 8 }, () => createPlace({ name: 'Aida' }));
  await openBackup(buildBackupArchive(places), places.map(createLaterTombstone));

  await pressButton('Show 3 more');

  expect(screen.getAllByRole('checkbox', { name: 'Aida' })).toHaveLength(8);
});

test('a place deleted in the backup is deleted on request', async () => {
  const { getSavedNames } = await openBackup(buildBackupArchive([createLaterTombstone(cafe)]), [
    cafe,
  ]);

  await pressControl('checkbox', /^Delete from this phone too/);
  await pressButton('Restore and delete 1 place');

  expect(await getSavedNames()).toEqual([]);
});

test.each(['Cancel', 'Back'])('%s during the restore changes nothing', async (buttonName) => {
  const { fileStorage, getSavedNames } = await openBackup(archive);
  let finishWrite;
  fileStorage.writeFile = () => new Promise((resolve) => (finishWrite = resolve));
  await pressButton('Restore');

  await pressButton(buttonName);
  await performAction(() => finishWrite());

  expect(await getSavedNames()).toEqual([]);
});

test('after a damaged photo, everything else can be restored', async () => {
  await openBackup(buildBackupArchive([bar, cafe], { [photo.localPath]: Uint8Array.of(0) }));

  await pressButton('Restore');
  await pressButton('Restore everything else');

  expect(screen.getByText('Brought back 2 places. Left out 1 damaged photo.')).toBeOnTheScreen();
});

describe('when the commit fails', () => {
  async function failRestore() {
    const device = await openBackup(archive);
    const stopFailing = device.sqlite.failStatements(/COMMIT/);
    await pressButton('Restore');
    stopFailing();
    return device;
  }

  test('the review names the cause', async () => {
    await failRestore();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('the restore can be repeated', async () => {
    const { getSavedNames } = await failRestore();

    await pressButton('Restore');

    expect(await getSavedNames()).toEqual(['Kissa Madoka', 'Night Owl']);
  });
});

describe('with a file that is not a backup', () => {
  const spreadsheet = strToU8('name\nAida');

  test('the screen names the cause', async () => {
    await openBackup(spreadsheet);

    expect(screen.getByText(/isn’t a Someplace backup/)).toBeOnTheScreen();
  });

  test('another file can be chosen', async () => {
    const { documentPicker } = await openBackup(spreadsheet);
    documentPicker.state.setState({ nextFile: { name: 'backup.zip', bytes: archive } });

    await pressButton('Choose another file');

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });
});

test('Cancel is not offered while the places are being committed', async () => {
  const { services } = await openBackup(archive);
  jest.spyOn(services.placeRepository, 'writeRecords').mockReturnValue(new Promise(() => {}));

  await pressButton('Restore');

  expect(screen.getByRole('heading', { name: 'Saving your places…' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('navigation from a screen above a running restore does not cancel it', async () => {
  const viewpoint = createPlace({ name: 'Viewpoint', ...LISBON });
  const { services, getSavedNames } = await openBackup(archive, [viewpoint]);
  const resumeDatabase = pauseDatabase(services.database);
  await pressButton('Restore');
  await navigateTo('PlaceDetail', { placeId: viewpoint.id });

  await pressButton('Show on map');
  await resumeDatabase();

  expect(await getSavedNames()).toEqual(['Kissa Madoka', 'Night Owl', 'Viewpoint']);
});

test('Back during the commit does not hide its failure', async () => {
  const { services } = await openBackup(archive);
  let rejectCommit;
  const commit = new Promise((_resolve, reject) => (rejectCommit = reject));
  jest.spyOn(services.placeRepository, 'writeRecords').mockReturnValue(commit);
  await pressButton('Restore');

  await pressButton('Back');
  await performAction(() => rejectCommit(new Error('database or disk is full')));

  expect(screen.getByText('Couldn’t restore')).toBeOnTheScreen();
});
