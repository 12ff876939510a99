import { randomUUID } from 'node:crypto';

import { createPlace } from '../../../test/support/factories';
import { createJpeg } from '../../../test/support/images';
import { createPhotoContext, EMPTY_DRAFT } from '../../../test/support/photoContext';
import { getPhotoPath, getThumbnailPath } from '../../domain/photo';

const BYTES = Uint8Array.of(1, 2, 3);

async function restartWithUnsavedPhoto() {
  const context = createPhotoContext();
  const photoId = await context.pickPhoto();
  return { ...context.restartApp(), photoId };
}

test('an unsaved photo of an earlier run is deleted with its thumbnail and row', async () => {
  const { photoId, loadUri, runCleanup, listPaths, sqlite } = await restartWithUnsavedPhoto();
  await loadUri(photoId);

  await runCleanup();

  expect(await listPaths()).toEqual([]);
  expect(await sqlite.selectRows('SELECT * FROM photos')).toEqual([]);
});

test('the files of a saved place are kept', async () => {
  const context = createPhotoContext();
  const { photoId } = await context.savePlaceWithPhoto();
  await context.loadUri(photoId);

  await context.restartApp().runCleanup();

  expect(await context.listPaths()).toEqual([getPhotoPath(photoId), getThumbnailPath(photoId)]);
});

test('a referenced file is kept even without a photo row', async () => {
  const { saveRecords, fileStorage, runCleanup, listPaths } = createPhotoContext();
  const [{ photoId }] = await saveRecords([createPlace({ photoId: randomUUID() })]);
  await fileStorage.writeFile(getPhotoPath(photoId), BYTES);

  await runCleanup();

  expect(await listPaths()).toEqual([getPhotoPath(photoId)]);
});

test('the temporary file of an interrupted write is deleted', async () => {
  const { savePlaceWithPhoto, fileStorage, runCleanup, listPaths } = createPhotoContext();
  const { photoId } = await savePlaceWithPhoto();
  await fileStorage.writeFile(`${getPhotoPath(photoId)}.tmp`, BYTES);

  await runCleanup();

  expect(await listPaths()).toEqual([getPhotoPath(photoId)]);
});

test('a file that was written in this run is kept before its place is committed', async () => {
  const { photoFiles, runCleanup, listPaths } = createPhotoContext();
  const photoId = randomUUID();
  await photoFiles.writePhoto(photoId, BYTES);

  await runCleanup();

  expect(await listPaths()).toEqual([getPhotoPath(photoId)]);
});

test('the photo of a recovered draft is kept', async () => {
  const context = createPhotoContext();
  const photoId = await context.pickPhoto();
  await context.interruptCamera({ placeId: null, changes: { photoId } });
  const { runCleanup, photoService, listPaths } = context.restartApp();

  await runCleanup(photoService.recoverDraft);

  expect(await listPaths()).toEqual([getPhotoPath(photoId)]);
});

test.each([
  ['the database cannot be opened', /PRAGMA/],
  ['the places cannot be read', /FROM places/],
])('nothing is deleted when %s', async (_, pattern) => {
  const { photoId, sqlite, runCleanup, listPaths } = await restartWithUnsavedPhoto();
  sqlite.failStatements(pattern, 'database disk image is malformed');

  await runCleanup();

  expect(await listPaths()).toEqual([getPhotoPath(photoId)]);
});

test.each(['ImagePicker', 'ImageManipulator'])('the %s cache is cleared', async (directory) => {
  const { fileStorage, runCleanup } = createPhotoContext();
  fileStorage.addCacheFile(directory, BYTES);

  await runCleanup();

  expect(fileStorage.cacheFiles.size).toBe(0);
});

test('the cache file of an open camera is kept', async () => {
  const { fileStorage, runCleanup, interruptCamera } = createPhotoContext();

  await runCleanup(async () => interruptCamera(EMPTY_DRAFT, await createJpeg()));

  expect(fileStorage.cacheFiles.size).toBe(1);
});
