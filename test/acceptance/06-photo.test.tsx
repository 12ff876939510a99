import { screen } from '@testing-library/react-native';

import { createPlace } from '../support/factories';
import { createRotatedJpegWithGps, readImageMetadata, readPixelColor } from '../support/images';
import { pickImage, saveAndFindThumbnailUri } from '../support/photoActions';
import { renderApp } from '../support/renderApp';
import { openPlace, pressButton, queryPlaceRow } from '../support/userActions';

async function attachLargePhoto() {
  const { device, services } = await renderApp({ places: [createPlace({ name: 'Night Owl' })] });
  await openPlace('Night Owl');
  await pressButton('Edit');
  await pickImage(device, await createRotatedJpegWithGps());
  const thumbnailUri = await saveAndFindThumbnailUri('Night Owl');

  const [place] = await services.placeRepository.getPlaces();
  return {
    photoBytes: await services.photoFiles.readPhoto(place.photoId),
    thumbnailBytes: device.fileStorage.readUri(thumbnailUri),
  };
}

test('a 4000 px photo is stored upright with a longest side of 1600 px', async () => {
  const { photoBytes } = await attachLargePhoto();

  expect(await readImageMetadata(photoBytes)).toMatchObject({ width: 1200, height: 1600 });
  expect(await readPixelColor(photoBytes, 1100, 100)).toBe('red');
});

test('the row shows a small thumbnail of the photo', async () => {
  const { thumbnailBytes } = await attachLargePhoto();

  expect(queryPlaceRow('Night Owl')).toContainElement(
    screen.getByLabelText('Thumbnail of Night Owl'),
  );
  expect(await readImageMetadata(thumbnailBytes)).toMatchObject({ width: 256, height: 256 });
});
