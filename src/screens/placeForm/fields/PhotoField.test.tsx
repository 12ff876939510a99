import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createPhoto, createPlace } from '../../../../test/support/factories';
import { createJpeg } from '../../../../test/support/images';
import {
  findImageUri,
  pickImage,
  saveAndFindThumbnailUri,
  waitForEncoding,
} from '../../../../test/support/photoActions';
import { createTestDevice, renderApp } from '../../../../test/support/renderApp';
import {
  enterText,
  navigateTo,
  openPlace,
  performAction,
  pressButton,
} from '../../../../test/support/userActions';
import { upsertPhotos } from '../../../database/photoQueries';
import { getPhotoPath, getThumbnailPath } from '../../../domain/photo';

const OLD_PHOTO_ID = randomUUID();

async function editPlaceWithPhoto() {
  const device = createTestDevice();
  await device.fileStorage.writeFile(getPhotoPath(OLD_PHOTO_ID), await createJpeg());
  await device.fileStorage.writeFile(getThumbnailPath(OLD_PHOTO_ID), await createJpeg());
  const place = createPlace({ name: 'Night Owl', photoId: OLD_PHOTO_ID });
  const app = await renderApp({ device, places: [place] });
  const { database, placeRepository, photoFiles } = app.services;
  await database.write((connection) =>
    upsertPhotos(connection, [createPhoto({ id: OLD_PHOTO_ID })]),
  );
  await openPlace('Night Owl');
  await pressButton('Edit');
  return {
    ...app,
    listPhotoIds: photoFiles.listPhotoIds,
    getSavedPlace: () => placeRepository.getPlace(place.id),
  };
}

async function replacePhoto(device, bytes?) {
  await pressButton('Replace photo');
  await pickImage(device, bytes);
}

async function openCamera() {
  await pressButton('Replace photo');
  await pressButton('Take a photo');
}

async function discardForm() {
  await pressButton('Cancel');
  await pressButton('Discard');
}

/** Keeps the camera open until the returned function is called with the photo's bytes. */
async function openSlowCamera({ photoPicker, fileStorage }) {
  let resolvePick;
  const pick = new Promise((resolve) => (resolvePick = resolve));
  jest.spyOn(photoPicker, 'pickImage').mockReturnValue(pick);
  await openCamera();
  return (bytes) =>
    performAction(() => resolvePick(fileStorage.addCacheFile('ImagePicker', bytes)));
}

test('saving a replacement keeps only the new photo', async () => {
  const { device, listPhotoIds, getSavedPlace } = await editPlaceWithPhoto();
  await replacePhoto(device, await createJpeg());
  await replacePhoto(device, await createJpeg());
  const previewUri = await findImageUri('Attached photo');

  await saveAndFindThumbnailUri('Night Owl');

  const { photoId } = await getSavedPlace();
  expect(previewUri).toContain(photoId);
  expect(await listPhotoIds()).toEqual([photoId]);
});

test('discarding a replacement keeps only the old photo', async () => {
  const { device, listPhotoIds } = await editPlaceWithPhoto();
  await replacePhoto(device, await createJpeg());

  await discardForm();

  expect(await listPhotoIds()).toEqual([OLD_PHOTO_ID]);
});

test('saving a removal deletes the photo', async () => {
  const { listPhotoIds, getSavedPlace } = await editPlaceWithPhoto();
  await pressButton('Remove photo');

  await pressButton('Save');

  expect(await getSavedPlace()).toMatchObject({ photoId: null });
  expect(await listPhotoIds()).toEqual([]);
});

test('discarding a removal keeps the photo', async () => {
  const { listPhotoIds } = await editPlaceWithPhoto();
  await pressButton('Remove photo');

  await discardForm();

  expect(await listPhotoIds()).toEqual([OLD_PHOTO_ID]);
});

test('after a cancelled picker the form closes without a question', async () => {
  const { device } = await editPlaceWithPhoto();
  await replacePhoto(device);

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
});

test('Save is disabled while a photo is being added', async () => {
  const { device } = await editPlaceWithPhoto();

  await openSlowCamera(device);

  expect(screen.getByText('Adding photo…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a photo that is stored after the form closed is deleted', async () => {
  const { device, listPhotoIds } = await editPlaceWithPhoto();
  const deleteFile = jest.spyOn(device.fileStorage, 'deleteFile');
  const takePhoto = await openSlowCamera(device);
  await pressButton('Cancel');

  await takePhoto(await createJpeg());

  await waitForEncoding(() => expect(deleteFile).toHaveBeenCalled());
  expect(await listPhotoIds()).toEqual([OLD_PHOTO_ID]);
});

test('a double tap opens one picker', async () => {
  const { device } = await editPlaceWithPhoto();
  const pickImageSpy = jest.spyOn(device.photoPicker, 'pickImage');
  await pressButton('Remove photo');
  const button = screen.getByRole('button', { name: 'Take a photo' });

  await performAction(() => [fireEvent.press(button), fireEvent.press(button)]);

  expect(pickImageSpy).toHaveBeenCalledTimes(1);
});

describe('with the camera permission denied', () => {
  async function denyCamera() {
    const { device } = await editPlaceWithPhoto();
    device.photoPicker.state.setState({ isCameraAllowed: false });
    await openCamera();
    return device;
  }

  test('the message opens the system settings', async () => {
    const device = await denyCamera();

    await pressButton('Open settings');

    expect(screen.getByRole('alert', { name: 'Camera access is off' })).toBeOnTheScreen();
    expect(device.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the library still works', async () => {
    const device = await denyCamera();

    await replacePhoto(device, await createJpeg());

    expect(await findImageUri('Attached photo')).not.toContain(OLD_PHOTO_ID);
    expect(screen.queryByText('Camera access is off')).toBeNull();
  });
});

test('a missing camera is explained', async () => {
  const { device } = await editPlaceWithPhoto();
  device.photoPicker.state.setState({ hasCamera: false });

  await openCamera();

  expect(screen.getByText(/No camera is available/)).toBeOnTheScreen();
});

test.each([
  ['an unreadable image', () => Buffer.from('not an image'), /can’t be opened/],
  ['a full disk', createJpeg, /storage is full/],
])('%s gives an error and keeps the form and the old photo', async (_, createBytes, message) => {
  const { device } = await editPlaceWithPhoto();
  jest.spyOn(device.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  await enterText('Note', 'Go late');

  await replacePhoto(device, await createBytes());

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Go late');
  expect(await findImageUri('Attached photo')).toContain(OLD_PHOTO_ID);
});

describe('after Android destroyed the app behind the camera', () => {
  async function takePhotoAndRestart({ device, restartApp }) {
    device.photoPicker.queueImage(await createJpeg());
    device.photoPicker.state.setState({ shouldDestroyApp: true });
    await pressButton('Take a photo');
    await restartApp();
    return findImageUri('Attached photo');
  }

  test('a new place comes back with its text and the photo', async () => {
    const app = await renderApp();
    await navigateTo('PlaceForm', { initialFields: {} });
    await enterText('Name', 'Night Owl');

    const previewUri = await takePhotoAndRestart(app);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night Owl');
    expect(app.device.fileStorage.readUri(previewUri)).not.toHaveLength(0);
  });

  test('a recovered edit saves its text and the photo', async () => {
    const app = await editPlaceWithPhoto();
    await enterText('Note', 'Go late');
    await pressButton('Replace photo');
    const previewUri = await takePhotoAndRestart(app);

    await saveAndFindThumbnailUri('Night Owl');

    const { note, photoId } = await app.getSavedPlace();
    expect(note).toBe('Go late');
    expect(photoId).not.toBe(OLD_PHOTO_ID);
    expect(previewUri).toContain(photoId);
  });

  test('discarding a recovered edit keeps only the old photo', async () => {
    const app = await editPlaceWithPhoto();
    await pressButton('Replace photo');
    await takePhotoAndRestart(app);

    await discardForm();

    expect(await app.listPhotoIds()).toEqual([OLD_PHOTO_ID]);
  });

  test('an unsaved photo comes back when the camera was cancelled', async () => {
    const { device, restartApp } = await editPlaceWithPhoto();
    await replacePhoto(device, await createJpeg());
    const unsavedUri = await findImageUri('Attached photo');
    device.photoPicker.state.setState({ shouldDestroyApp: true });
    await openCamera();

    await restartApp();

    expect(await findImageUri('Attached photo')).toBe(unsavedUri);
  });
});
