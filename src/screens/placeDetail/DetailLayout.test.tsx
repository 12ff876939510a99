import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createPlace } from '../../../test/support/factories';
import { createJpeg } from '../../../test/support/images';
import { findImageUri, pickImage } from '../../../test/support/photoActions';
import { createTestDevice, renderApp } from '../../../test/support/renderApp';
import { openPlace, performAction, pressButton } from '../../../test/support/userActions';
import { getPhotoPath, getThumbnailPath } from '../../domain/photo';

const PHOTO_ID = randomUUID();

async function openDetail(photoId, device = createTestDevice()) {
  const app = await renderApp({ device, places: [createPlace({ name: 'Night Owl', photoId })] });
  await openPlace('Night Owl');
  return app;
}

async function openViewer() {
  const device = createTestDevice();
  await device.fileStorage.writeFile(getPhotoPath(PHOTO_ID), await createJpeg());
  await device.fileStorage.writeFile(getThumbnailPath(PHOTO_ID), await createJpeg());
  await openDetail(PHOTO_ID, device);
  await pressButton('View photo');
}

test('Add a photo saves the photo without the form', async () => {
  const { device, services } = await openDetail(null);

  await pressButton('Add a photo');
  await pickImage(device, await createJpeg());
  await pressButton('Back');

  const thumbnailUri = await findImageUri('Thumbnail of Night Owl');
  const [{ photoId }] = await services.placeRepository.getPlaces();
  expect(thumbnailUri).toContain(getThumbnailPath(photoId));
});

test('a failed save shows the cause and leaves no file', async () => {
  const { device } = await openDetail(null);
  device.sqlite.failStatements(/INTO places/);

  await pressButton('Add a photo');
  await pickImage(device, await createJpeg());

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(device.fileStorage.files.size).toBe(0);
});

test('a denied library offers the settings and the camera', async () => {
  const { device } = await openDetail(null);
  device.photoPicker.state.setState({ isLibraryAllowed: false });

  await pressButton('Add a photo');
  await pickImage(device);

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeEnabled();
});

test('a failure after leaving the place is still shown', async () => {
  const { services } = await openDetail(null);
  let rejectPick;
  const pick = new Promise((_resolve, reject) => (rejectPick = reject));
  jest.spyOn(services.photoService, 'pickPhoto').mockReturnValue(pick);
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await pressButton('Back');

  await performAction(() => rejectPick(new Error('ENOSPC')));

  expect(screen.getByText('Couldn’t add the photo')).toBeOnTheScreen();
});

test('a photo that sync has not delivered cannot be overwritten by Add a photo', async () => {
  await openDetail(PHOTO_ID);

  expect(screen.getByText('This photo isn’t available on this phone.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
});

test('the photo appears when sync delivers its file', async () => {
  const { services, device } = await openDetail(PHOTO_ID);
  await device.fileStorage.writeFile(getThumbnailPath(PHOTO_ID), await createJpeg());

  await performAction(async () => services.photoFiles.writePhoto(PHOTO_ID, await createJpeg()));

  expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
});

test('the header opens the full-size file in the viewer', async () => {
  await openViewer();

  expect(await findImageUri('Photo of Night Owl')).toContain(getPhotoPath(PHOTO_ID));
});

test('closing the viewer returns to the place', async () => {
  await openViewer();

  await pressButton('Close photo');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('the viewer explains a file that cannot be decoded', async () => {
  await openViewer();

  fireEvent(screen.getByLabelText('Photo of Night Owl'), 'error', { nativeEvent: {} });

  expect(screen.getByText('This photo isn’t available on this phone.')).toBeOnTheScreen();
});
