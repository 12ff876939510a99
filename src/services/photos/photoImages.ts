import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '../../domain/emitter';
import { getThumbnailTransform } from '../../domain/imageTransform';
import { getPhotoPath, getThumbnailPath } from '../../domain/photo';
import type { FileStorage } from '../../types/fileStorage';
import type { PhotoFiles } from '../photoFiles';
import type { JpegEncoder } from './jpegEncoder';

export type PhotoVariant = 'full' | 'thumbnail';

/** Finds the image to display for a photo id, and builds thumbnails on demand. */
export interface PhotoImages {
  /** Returns the last result of `watchUri`: null for a missing photo, undefined before a result. */
  getUri(photoId: string, variant: PhotoVariant): string | null | undefined;
  /** Looks the URI up now and whenever the photo's file is written, then calls `listener`. */
  watchUri(photoId: string, variant: PhotoVariant, listener: () => void): Unsubscribe;
  /** Deletes the photo's file and its thumbnail. */
  deleteImages(photoId: string): Promise<void>;
}

interface PhotoImagesOptions {
  fileStorage: FileStorage;
  photoFiles: PhotoFiles;
  jpegEncoder: JpegEncoder;
}

export function createPhotoImages(options: PhotoImagesOptions): PhotoImages {
  const { fileStorage, photoFiles, jpegEncoder } = options;
  const thumbnailMutex = new Mutex();
  const uris: Record<PhotoVariant, Map<string, string | null>> = {
    full: new Map(),
    thumbnail: new Map(),
  };

  async function buildThumbnail(photoId: string): Promise<string | null> {
    const photoUri = await fileStorage.findUri(getPhotoPath(photoId));
    if (photoUri === null) return null;
    const { bytes } = await jpegEncoder.encodeImage(photoUri, getThumbnailTransform);
    await fileStorage.writeFile(getThumbnailPath(photoId), bytes);
    return fileStorage.findUri(getThumbnailPath(photoId));
  }

  async function loadThumbnailUri(photoId: string, signal: AbortSignal): Promise<string | null> {
    const path = getThumbnailPath(photoId);
    const existingUri = await fileStorage.findUri(path);
    if (existingUri !== null) return existingUri;
    return thumbnailMutex.runExclusive(async () => {
      // While this task was queued, its row may have scrolled away or another task built the file.
      if (signal.aborted) return null;
      return (await fileStorage.findUri(path)) ?? buildThumbnail(photoId);
    });
  }

  return {
    getUri: (photoId, variant) => uris[variant].get(photoId),

    watchUri(photoId, variant, listener) {
      const controller = new AbortController();

      async function refreshUri(): Promise<void> {
        const lookup =
          variant === 'full'
            ? fileStorage.findUri(getPhotoPath(photoId))
            : loadThumbnailUri(photoId, controller.signal);
        // A photo that cannot be read is displayed like a missing one.
        const uri = await lookup.catch(() => null);
        if (controller.signal.aborted) return;
        uris[variant].set(photoId, uri);
        listener();
      }

      void refreshUri();
      const unsubscribe = photoFiles.subscribe((writtenPhotoId) => {
        if (writtenPhotoId === photoId) void refreshUri();
      });
      return () => {
        controller.abort();
        unsubscribe();
      };
    },

    async deleteImages(photoId) {
      uris.full.delete(photoId);
      uris.thumbnail.delete(photoId);
      await fileStorage.deleteFile(getPhotoPath(photoId));
      // A build that is in progress would write the thumbnail again.
      await thumbnailMutex.runExclusive(() => fileStorage.deleteFile(getThumbnailPath(photoId)));
    },
  };
}
