import { readFileSync } from 'node:fs';

import { generatePlaces } from '../../../dev/data/generatePlaces';
import { buildBackupArchive, PHOTO_BYTES } from '../../../test/support/backupArchives';
import { createBackupContext } from '../../../test/support/backupContext';
import { createPhoto, createPlace, createTombstone } from '../../../test/support/factories';
import { EXPORT_FORMATS } from '../../domain/export/exportFormats';
import { parseImportFile } from '../../domain/import/parseImportFile';
import { createImportService } from '../importService';

const [photo, secondPhoto] = [createPhoto(), createPhoto()];
const place = createPlace({ photoId: photo.id });
const secondPlace = createPlace({ photoId: secondPhoto.id });
const archive = buildBackupArchive([place]);
const archiveWithDamagedPhoto = buildBackupArchive([place, secondPlace], {
  [secondPhoto.localPath]: Uint8Array.of(0),
});
const NO_DATA = { placeRows: [], photoRows: [], files: {} };

async function createRestoredContext() {
  const context = createBackupContext();
  await context.restoreArchive(archive);
  return context;
}

async function listNamesAndPhotos({ placeRepository }) {
  const places = await placeRepository.getPlaces();
  return places.map(({ name, photoId }) => `${name} ${photoId}`).sort();
}

test('backup, wipe and restore gives identical rows and photo bytes', async () => {
  const original = createBackupContext();
  await original.savePlacesWithPhotos([...generatePlaces(200, 1), createTombstone()]);
  const wiped = createBackupContext();

  await wiped.restoreArchive(await original.createArchive());

  expect(await wiped.readStoredData()).toEqual(await original.readStoredData());
});

test.each(EXPORT_FORMATS)(
  'a restore after importing a $extension export leaves each place once',
  async (format) => {
    const original = createBackupContext();
    await original.savePlacesWithPhotos(generatePlaces(100, 1));
    const { file } = await original.exportService.exportPlaces(format);
    const parsed = await parseImportFile(file.name, await original.readPreparedFile(file));
    const wiped = createBackupContext();
    await createImportService(wiped).importPlaces(parsed.places, 'other', jest.fn());

    await wiped.restoreArchive(await original.createArchive());

    expect(await listNamesAndPhotos(wiped)).toEqual(await listNamesAndPhotos(original));
  },
);

test('the version 1 fixture is restored', async () => {
  const { restoreArchive, placeRepository, photoFiles } = createBackupContext();

  const result = await restoreArchive(readFileSync('test/fixtures/backup/backup-v1.zip'));

  expect(result).toEqual({ placeCount: 2, photoCount: 1, damagedPhotoCount: 0 });
  const viewpoint = await placeRepository.getPlace('11111111-1111-4111-8111-111111111111');
  expect(viewpoint).toMatchObject({
    name: 'Miradouro da Graça',
    lat: 38.7163,
    visitedAt: '2027-01-02T17:30:00.000Z',
    remindRadiusM: 300,
  });
  expect([...(await photoFiles.readPhoto(viewpoint.photoId)).slice(-2)]).toEqual([0xff, 0xd9]);
});

test('restoring twice changes nothing the second time', async () => {
  const { restoreArchive } = await createRestoredContext();

  expect(await restoreArchive(archive)).toMatchObject({ placeCount: 0, photoCount: 0 });
});

test('restored places are emitted once, as unsent local changes', async () => {
  const { restoreArchive, placeRepository } = createBackupContext();
  const listener = jest.fn();
  placeRepository.subscribe(listener);

  await restoreArchive(archive);

  expect(listener.mock.calls).toMatchObject([
    [{ origin: 'local', records: [{ id: place.id, syncedEtagRev: null }] }],
  ]);
});

test('a recovered place gets its photo back', async () => {
  const { restoreArchive, placeService, fileStorage, photoFiles } = await createRestoredContext();
  await placeService.deletePlaces([place.id]);
  fileStorage.files.clear();

  await restoreArchive(archive);

  expect(await photoFiles.readPhoto(photo.id)).toEqual(PHOTO_BYTES);
});

test('the missing photo file of an unchanged place is restored', async () => {
  const { restoreArchive, fileStorage } = await createRestoredContext();
  fileStorage.files.clear();

  expect(await restoreArchive(archive)).toMatchObject({ placeCount: 0, photoCount: 1 });
});

test('a photo removed since the backup is not restored', async () => {
  const { restoreArchive, placeService, fileStorage, readStoredData } =
    await createRestoredContext();
  await placeService.updatePlace(place.id, { photoId: null });
  fileStorage.files.clear();

  await restoreArchive(archive);

  expect(await readStoredData()).toEqual(expect.objectContaining({ photoRows: [], files: {} }));
});

test('an uploaded photo stays marked as uploaded', async () => {
  const { restoreArchive, sqlite, readStoredData } = await createRestoredContext();
  await sqlite.selectRows('UPDATE photos SET uploaded = 1');

  await restoreArchive(archive);

  expect((await readStoredData()).photoRows).toMatchObject([{ uploaded: 1 }]);
});

test('a photo whose file is not in the backup keeps its row, so that sync downloads it', async () => {
  const original = await createRestoredContext();
  original.fileStorage.files.clear();
  const { restoreArchive, readStoredData } = createBackupContext();

  await restoreArchive(await original.createArchive());

  expect((await readStoredData()).photoRows).toMatchObject([{ id: photo.id }]);
});

test('a deletion that syncs while photos are copied is kept', async () => {
  const { restoreArchive, saveRecords, readStoredData } = createBackupContext();
  const tombstone = createTombstone({ id: place.id, updatedAt: '2027-01-05T10:00:00.000Z' });

  await restoreArchive(archive, {}, { onProgress: () => saveRecords([tombstone]) });

  expect(await readStoredData()).toEqual({
    ...NO_DATA,
    placeRows: [expect.objectContaining({ deleted: 1 })],
  });
});

test('a cancelled restore changes nothing', async () => {
  const { restoreArchive, readStoredData } = createBackupContext();
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(restoreArchive(archive, {}, control)).rejects.toThrow('aborted');

  expect(await readStoredData()).toEqual(NO_DATA);
});

test('a damaged photo fails the restore and changes nothing', async () => {
  const { restoreArchive, readStoredData } = createBackupContext();

  await expect(restoreArchive(archiveWithDamagedPhoto)).rejects.toThrow('photo in this backup');

  expect(await readStoredData()).toEqual(NO_DATA);
});

test('skipping damaged photos restores everything else', async () => {
  const { restoreArchive } = createBackupContext();

  const result = await restoreArchive(archiveWithDamagedPhoto, { skipsDamagedPhotos: true });

  expect(result).toEqual({ placeCount: 2, photoCount: 1, damagedPhotoCount: 1 });
});

test('skipping damaged photos does not hide a full disk', async () => {
  const { restoreArchive, fileStorage } = createBackupContext();
  fileStorage.writeFile = () => Promise.reject(new Error('ENOSPC'));

  await expect(restoreArchive(archive, { skipsDamagedPhotos: true })).rejects.toThrow('ENOSPC');
});
