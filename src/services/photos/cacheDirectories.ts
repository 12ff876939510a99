import type { FileStorage } from '../../types/fileStorage';

/** expo-image-picker's copies are originals, with their GPS data. */
export const PICKER_CACHE_DIRECTORY = 'ImagePicker';
export const MANIPULATOR_CACHE_DIRECTORY = 'ImageManipulator';

export async function clearCacheDirectory(
  fileStorage: FileStorage,
  directory: string,
): Promise<void> {
  for (const uri of await fileStorage.listCacheFiles(directory)) {
    await fileStorage.deleteCacheFile(uri);
  }
}
