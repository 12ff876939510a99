import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const URI = 'file:///cache/ImagePicker/picked.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: URI }] };

test.each([
  ['camera', ImagePicker.launchCameraAsync],
  ['library', ImagePicker.launchImageLibraryAsync],
])('the %s is asked for one uncompressed image', async (source, launchPicker) => {
  launchPicker.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker.pickImage(source)).toBe(URI);
  expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
});

test('a cancelled picker returns null', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickImage('camera')).toBeNull();
});

test.each([true, false])('requestCameraPermission returns granted=%s', async (granted) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoPicker.requestCameraPermission()).toBe(granted);
});

test('consumePendingImage returns the URI of a pending result', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker.consumePendingImage()).toBe(URI);
});

test('consumePendingImage returns null without a pending result', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.consumePendingImage()).toBeNull();
});

test('consumePendingImage rejects for a pending error', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_IO', message: 'ENOSPC' });

  await expect(photoPicker.consumePendingImage()).rejects.toThrow('ERR_IO: ENOSPC');
});
