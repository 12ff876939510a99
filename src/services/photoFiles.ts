import { createEmitter, type Emitter } from '../domain/emitter';
import { getPhotoPath, parsePhotoId, PHOTO_DIRECTORY } from '../domain/photo';
import type { FileStorage } from '../types/fileStorage';

/** The full-size photo files, by photo id. Sync and backups transfer photos through it. */
export interface PhotoFiles {
  listPhotoIds(): Promise<string[]>;
  /** Rejects if the file is missing. */
  readPhoto(photoId: string): Promise<Uint8Array>;
  /** Emits `photoId` afterwards, so that screens replace the category tile with the photo. */
  writePhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  /** True once `writePhoto` was called for `photoId`. Its place may not be committed yet. */
  wasWrittenSinceLaunch(photoId: string): boolean;
  subscribe: Emitter<string>['subscribe'];
}

export function createPhotoFiles(fileStorage: FileStorage): PhotoFiles {
  const writes = createEmitter<string>();
  const writtenPhotoIds = new Set<string>();

  return {
    subscribe: writes.subscribe,
    wasWrittenSinceLaunch: (photoId) => writtenPhotoIds.has(photoId),
    readPhoto: (photoId) => fileStorage.readFile(getPhotoPath(photoId)),

    async listPhotoIds() {
      const fileNames = await fileStorage.listFiles(PHOTO_DIRECTORY);
      return fileNames.flatMap((fileName) => parsePhotoId(fileName) ?? []);
    },

    async writePhoto(photoId, bytes) {
      writtenPhotoIds.add(photoId);
      await fileStorage.writeFile(getPhotoPath(photoId), bytes);
      writes.emit(photoId);
    },
  };
}
