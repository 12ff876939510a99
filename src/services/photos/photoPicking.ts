import type { Database } from '../../database/database';
import type { DeviceState } from '../../database/deviceState';
import { upsertPhotos } from '../../database/photoQueries';
import { ignoreError } from '../../domain/errors';
import { getPhotoTransform } from '../../domain/imageTransform';
import { buildPhoto } from '../../domain/photo';
import type { PlaceDraft } from '../../domain/placeDraft';
import type { FileStorage } from '../../types/fileStorage';
import type { PhotoPicker, PhotoSource } from '../../types/photos';
import type { Clock, GenerateId } from '../../types/system';
import type { PhotoFiles } from '../photoFiles';
import { clearCacheDirectory, PICKER_CACHE_DIRECTORY } from './cacheDirectories';
import type { JpegEncoder } from './jpegEncoder';
import { convertPickerError, PhotoPermissionError } from './photoErrors';

export interface RecoveredDraft {
  draft: PlaceDraft;
  /** The reason why the new photo is not in `draft`, if storing it failed. */
  photoError?: unknown;
}

export interface PhotoPicking {
  /**
   * Stores an image from `source` as a photo that no place references yet, and returns its id, or
   * null when the user cancels. `draft` is persisted until then, for `recoverDraft`.
   */
  pickPhoto(source: PhotoSource, draft: PlaceDraft): Promise<string | null>;
  /** Returns, once, the draft of a `pickPhoto` call that never finished, with its new photo. */
  recoverDraft(): Promise<RecoveredDraft | null>;
}

interface PhotoPickingOptions {
  database: Database;
  draftState: DeviceState<PlaceDraft>;
  fileStorage: FileStorage;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  jpegEncoder: JpegEncoder;
  clock: Clock;
  generateId: GenerateId;
}

export function createPhotoPicking(options: PhotoPickingOptions): PhotoPicking {
  const { database, draftState, fileStorage, photoFiles, photoPicker, jpegEncoder } = options;

  function clearPickerCache(): Promise<void> {
    return clearCacheDirectory(fileStorage, PICKER_CACHE_DIRECTORY);
  }

  // Failed deletions are ignored here because the cleanup at a later start repeats them.
  async function storeImage(pickedUri: string): Promise<string> {
    const image = await jpegEncoder
      .encodeImage(pickedUri, getPhotoTransform)
      .finally(() => clearPickerCache().catch(ignoreError));
    const photo = buildPhoto(options.generateId(), image, options.clock.now());
    await photoFiles.writePhoto(photo.id, image.bytes);
    try {
      await database.write((connection) => upsertPhotos(connection, [photo]));
    } catch (error) {
      await fileStorage.deleteFile(photo.localPath).catch(ignoreError);
      throw error;
    }
    return photo.id;
  }

  // Expo saves a picker request only in onDestroy, which a killed process never runs, so the pending
  // result can be lost. The camera app has still written its file, or left it empty on Cancel.
  async function findCapturedImage(): Promise<string | null> {
    const [uri] = await fileStorage.listCacheFiles(PICKER_CACHE_DIRECTORY);
    if (uri === undefined) return null;
    return (await fileStorage.readCacheFile(uri)).byteLength > 0 ? uri : null;
  }

  function clearDraft(): Promise<void> {
    // A draft that remains only reopens the form at the next start.
    return draftState.setValue(null).catch(ignoreError);
  }

  return {
    async pickPhoto(source, draft) {
      if (source === 'camera' && !(await photoPicker.requestCameraPermission())) {
        throw new PhotoPermissionError(source);
      }
      // `findCapturedImage` must not find the file of an earlier call.
      await clearPickerCache();
      await draftState.setValue(draft);
      try {
        const pickedUri = await photoPicker
          .pickImage(source)
          .catch((error) => Promise.reject(convertPickerError(error, source)));
        return pickedUri === null ? null : await storeImage(pickedUri);
      } finally {
        await clearDraft();
      }
    },

    async recoverDraft() {
      const draft = await draftState.getValue();
      if (draft === null) return null;
      // Cleared first, so that an image that exhausts the memory cannot end every later start.
      await clearDraft();
      try {
        const pickedUri = (await photoPicker.consumePendingImage()) ?? (await findCapturedImage());
        if (pickedUri === null) return { draft };
        const photoId = await storeImage(pickedUri);
        return { draft: { ...draft, changes: { ...draft.changes, photoId } } };
      } catch (photoError) {
        return { draft, photoError };
      }
    },
  };
}
