import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { createBackupContext } from '../../../test/support/backupContext';
import { createPlace, createTombstone, LISBON } from '../../../test/support/factories';
import { EXPORT_FORMATS } from '../../domain/export/exportFormats';
import { getPhotoPath } from '../../domain/photo';
import { SHARED_FILE_RETENTION_MS } from './temporaryFiles';

const GPX = EXPORT_FORMATS.find((format) => format.extension === 'gpx');

async function createContextWithPhotos(photoCount) {
  const context = createBackupContext();
  const places = Array.from({ length: photoCount }, () => createPlace({ photoId: randomUUID() }));
  await context.savePlacesWithPhotos(places);
  return { ...context, photoPaths: places.map((place) => getPhotoPath(place.photoId)) };
}

describe('exportPlaces', () => {
  test('the result counts the exported and the omitted places', async () => {
    const { exportService, saveRecords } = createBackupContext();
    await saveRecords([createPlace(LISBON), createPlace(), createPlace(), createTombstone()]);

    expect(await exportService.exportPlaces(GPX)).toMatchObject({
      placeCount: 1,
      omittedPlaceCount: 2,
    });
  });

  test('the shared file has a dated name and the type of its format', async () => {
    const { exportService, sharing } = createBackupContext();

    await (await exportService.exportPlaces(GPX)).file.share();

    expect(sharing.state.getState().deliveredFile).toMatchObject({
      name: expect.stringMatching(/^someplace-2027-01-\d\d-\d{6}\.gpx$/),
      mimeType: 'application/gpx+xml',
    });
  });
});

describe('createBackup', () => {
  test('the archive has the layout of the sync directory', async () => {
    const { createArchive, photoPaths } = await createContextWithPhotos(1);

    const files = unzipSync(await createArchive());

    expect(Object.keys(files)).toEqual(['places.json', ...photoPaths]);
    expect(strFromU8(files['places.json'])).toMatch(/^{"format":"someplace","version":1,/);
  });

  test('the archive holds no server address or username', async () => {
    const { createArchive, settingsRepository } = await createContextWithPhotos(1);
    await settingsRepository.updateSettings({
      syncUrl: 'https://example.org',
      syncUser: 'traveller',
    });

    expect(strFromU8(await createArchive(), true)).not.toMatch(/example\.org|traveller/);
  });

  test('each photo is written before the next one is read', async () => {
    const { exportService, photoFiles, fileStorage, sharing } = await createContextWithPhotos(3);
    const { readPhoto } = photoFiles;
    const writtenPhotoCounts = [];
    photoFiles.readPhoto = (photoId) => {
      const [{ chunks }] = sharing.files.values();
      const photos = [...fileStorage.files.values()];
      writtenPhotoCounts.push(photos.filter((bytes) => chunks.includes(bytes)).length);
      return readPhoto(photoId);
    };

    await exportService.createBackup();

    expect(writtenPhotoCounts).toEqual([0, 1, 2]);
  });

  test('a photo without a file is reported as omitted', async () => {
    const { exportService, fileStorage, photoPaths } = await createContextWithPhotos(3);
    fileStorage.files.delete(photoPaths[0]);

    expect(await exportService.createBackup()).toMatchObject({
      photoCount: 2,
      omittedPhotoCount: 1,
    });
  });

  test('progress is reported after each photo', async () => {
    const { exportService } = await createContextWithPhotos(2);
    const onProgress = jest.fn();

    await exportService.createBackup({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 1, totalCount: 2 },
      { completedCount: 2, totalCount: 2 },
    ]);
  });

  test('photos of more than 4 GiB in total are refused', async () => {
    const { exportService, database } = await createContextWithPhotos(2);
    await database.write((connection) =>
      connection.runAsync('UPDATE photos SET bytes = ?', [2 ** 31]),
    );

    await expect(exportService.createBackup()).rejects.toMatchObject({ code: 'tooManyPhotos' });
  });

  test('a cancelled backup leaves no file', async () => {
    const { exportService, sharing } = await createContextWithPhotos(2);
    const controller = new AbortController();
    const control = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(exportService.createBackup(control)).rejects.toThrow('aborted');

    expect(sharing.files.size).toBe(0);
  });
});

describe('temporary files', () => {
  test('a released file that was never shared is deleted at once', async () => {
    const { exportService, sharing } = createBackupContext();
    const { file } = await exportService.createBackup();

    file.release();

    expect(sharing.files.size).toBe(0);
  });

  const RETENTION_CASES = [
    ['stays readable during', SHARED_FILE_RETENTION_MS - 1, 1],
    ['is deleted after', SHARED_FILE_RETENTION_MS, 0],
  ];

  test.each(RETENTION_CASES)('a shared file %s its retention', async (_, elapsedMs, fileCount) => {
    const { exportService, sharing, clock } = createBackupContext();
    const { file } = await exportService.createBackup();
    await file.share();

    file.release();
    clock.advanceTime(elapsedMs);

    expect(sharing.files.size).toBe(fileCount);
  });

  test.each(RETENTION_CASES)('a stale file %s its retention', async (_, elapsedMs, fileCount) => {
    const { exportService, sharing, clock } = createBackupContext();
    await sharing.createFile('backup.zip', 'application/zip');
    clock.advanceTime(elapsedMs - 1);

    await exportService.start();
    clock.advanceTime(1);

    expect(sharing.files.size).toBe(fileCount);
  });

  test('a stale copy of a picked file is deleted at start', async () => {
    const { exportService, documentPicker } = createBackupContext();
    documentPicker.state.setState({ nextFile: { name: 'backup.zip', bytes: Uint8Array.of(1) } });
    await documentPicker.pickDocument();

    await exportService.start();

    expect(documentPicker.copies.size).toBe(0);
  });
});
