import { randomUUID } from 'node:crypto';

import { createJpeg, readImageMetadata } from '../../../test/support/images';
import { createPhotoContext } from '../../../test/support/photoContext';
import { getPhotoPath, getThumbnailPath } from '../../domain/photo';

test('a thumbnail is a 256 px square', async () => {
  const { pickPhoto, loadUri, fileStorage } = createPhotoContext();

  const uri = await loadUri(await pickPhoto(await createJpeg(1600, 400)));

  const metadata = await readImageMetadata(fileStorage.readUri(uri));
  expect(metadata).toMatchObject({ width: 256, height: 256 });
});

test('a missing thumbnail is rebuilt', async () => {
  const { pickPhoto, loadUri, fileStorage, listPaths } = createPhotoContext();
  const photoId = await pickPhoto();
  await loadUri(photoId);
  await fileStorage.deleteFile(getThumbnailPath(photoId));

  await loadUri(photoId);

  expect(await listPaths()).toContain(getThumbnailPath(photoId));
});

test('concurrent requests build a thumbnail once', async () => {
  const { pickPhoto, loadUri, imageManipulator } = createPhotoContext();
  const photoId = await pickPhoto();
  const convertToJpeg = jest.spyOn(imageManipulator, 'convertToJpeg');

  await Promise.all([loadUri(photoId), loadUri(photoId)]);

  expect(convertToJpeg).toHaveBeenCalledTimes(1);
});

test('no thumbnail is built for a row that scrolled away', async () => {
  const { pickPhoto, loadUri, photoService, listPaths } = createPhotoContext();
  const [hiddenPhotoId, visiblePhotoId] = [await pickPhoto(), await pickPhoto()];

  const unsubscribe = photoService.watchUri(hiddenPhotoId, 'thumbnail', jest.fn());
  unsubscribe();
  await loadUri(visiblePhotoId);

  expect(await listPaths()).not.toContain(getThumbnailPath(hiddenPhotoId));
});

test.each(['full', 'thumbnail'])('a missing photo has no %s URI', async (variant) => {
  expect(await createPhotoContext().loadUri(randomUUID(), variant)).toBeNull();
});

test('a damaged photo has no thumbnail', async () => {
  const { photoFiles, loadUri } = createPhotoContext();
  const photoId = randomUUID();
  await photoFiles.writePhoto(photoId, Buffer.from('not an image'));

  expect(await loadUri(photoId)).toBeNull();
});

test('a watched photo gets its URI when sync writes the file', async () => {
  const { photoService, photoFiles, fileStorage, listPaths } = createPhotoContext();
  const photoId = randomUUID();
  const uris = [];
  photoService.watchUri(photoId, 'full', () => uris.push(photoService.getUri(photoId, 'full')));

  await photoFiles.writePhoto(photoId, await createJpeg());
  await listPaths();

  expect(uris).toEqual([null, await fileStorage.findUri(getPhotoPath(photoId))]);
});

test('a place that is deleted during a thumbnail build leaves no thumbnail', async () => {
  const context = createPhotoContext();
  const place = await context.savePlaceWithPhoto();
  const { readCacheFile } = context.fileStorage;
  jest.spyOn(context.fileStorage, 'readCacheFile').mockImplementationOnce(async (uri) => {
    await context.placeService.deletePlaces([place.id]);
    return readCacheFile(uri);
  });

  await context.loadUri(place.photoId);

  expect(await context.listPaths()).toEqual([]);
});
