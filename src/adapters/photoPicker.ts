import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker } from '../types/photos';

// Quality 1 makes the picker copy the original, so the photo is compressed only once.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getImageUri(result: ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return getImageUri(await launchPicker(PICKER_OPTIONS));
  },

  async consumePendingImage() {
    const result = await getPendingResultAsync();
    if (!result) return null;
    if ('code' in result) throw new Error(`${result.code}: ${result.message}`);
    return getImageUri(result);
  },
};
