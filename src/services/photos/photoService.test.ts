import { createPlace } from '../../../test/support/factories';
import { createPhotoContext } from '../../../test/support/photoContext';
import { getPhotoPath } from '../../domain/photo';

test('the old file is kept until its replacement is committed', async () => {
  const { savePlaceWithPhoto, pickPhoto, listPaths } = createPhotoContext();
  const place = await savePlaceWithPhoto();

  const newPhotoId = await pickPhoto();

  expect(await listPaths()).toEqual([place.photoId, newPhotoId].map(getPhotoPath));
});

test('replacing a photo deletes the old file and its thumbnail', async () => {
  const { savePlaceWithPhoto, pickPhoto, loadUri, placeService, listPaths } = createPhotoContext();
  const place = await savePlaceWithPhoto();
  await loadUri(place.photoId);
  const photoId = await pickPhoto();

  await placeService.updatePlace(place.id, { photoId });

  expect(await listPaths()).toEqual([getPhotoPath(photoId)]);
});

test('deleting a place deletes its files', async () => {
  const { savePlaceWithPhoto, loadUri, placeService, listPaths } = createPhotoContext();
  const place = await savePlaceWithPhoto();
  await loadUri(place.photoId);

  await placeService.deletePlaces([place.id]);

  expect(await listPaths()).toEqual([]);
});

test('deleting a place keeps a photo that another place uses', async () => {
  const { savePlaceWithPhoto, saveRecords, placeService, listPaths } = createPhotoContext();
  const place = await savePlaceWithPhoto();
  await saveRecords([createPlace({ photoId: place.photoId })]);

  await placeService.deletePlaces([place.id]);

  expect(await listPaths()).toEqual([getPhotoPath(place.photoId)]);
});

test('discardPhotos deletes only the photos that were not saved', async () => {
  const { savePlaceWithPhoto, pickPhoto, photoService, listPaths } = createPhotoContext();
  const place = await savePlaceWithPhoto();

  await photoService.discardPhotos([place.photoId, await pickPhoto()]);

  expect(await listPaths()).toEqual([getPhotoPath(place.photoId)]);
});
