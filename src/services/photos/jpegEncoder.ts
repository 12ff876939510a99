import { Mutex } from 'async-mutex';

import { ignoreError } from '../../domain/errors';
import type { EncodedImage } from '../../domain/photo';
import type { FileStorage } from '../../types/fileStorage';
import type { ImageManipulator, JpegOptions } from '../../types/photos';
import { clearCacheDirectory, MANIPULATOR_CACHE_DIRECTORY } from './cacheDirectories';
import { convertImageError } from './photoErrors';

const JPEG_QUALITY = 0.8;
const END_OF_IMAGE_MARKER = [0xff, 0xd9];

export interface JpegEncoder {
  /** Calls run one at a time, so that only one decoded image is in memory. */
  encodeImage(uri: string, getTransform: JpegOptions['getTransform']): Promise<EncodedImage>;
  /** Deletes the manipulator's output that a crash left in the cache. */
  clearCache(): Promise<void>;
}

interface JpegEncoderOptions {
  imageManipulator: ImageManipulator;
  fileStorage: FileStorage;
}

function hasEndOfImageMarker(bytes: Uint8Array): boolean {
  const lastBytes = bytes.subarray(-END_OF_IMAGE_MARKER.length);
  return END_OF_IMAGE_MARKER.every((byte, index) => lastBytes[index] === byte);
}

export function createJpegEncoder({
  imageManipulator,
  fileStorage,
}: JpegEncoderOptions): JpegEncoder {
  const mutex = new Mutex();

  async function consumeOutputFile(uri: string): Promise<Uint8Array> {
    try {
      const bytes = await fileStorage.readCacheFile(uri);
      if (!hasEndOfImageMarker(bytes)) throw new Error(`Truncated JPEG (ENOSPC): uri=${uri}`);
      return bytes;
    } finally {
      // After a failure, `clearCache` deletes the file at a later start.
      await fileStorage.deleteCacheFile(uri).catch(ignoreError);
    }
  }

  return {
    encodeImage: (uri, getTransform) =>
      mutex.runExclusive(async () => {
        const output = await imageManipulator
          .convertToJpeg(uri, { quality: JPEG_QUALITY, getTransform })
          .catch((error) => Promise.reject(convertImageError(error)));
        const bytes = await consumeOutputFile(output.uri);
        return { width: output.width, height: output.height, bytes };
      }),

    clearCache: () =>
      mutex.runExclusive(() => clearCacheDirectory(fileStorage, MANIPULATOR_CACHE_DIRECTORY)),
  };
}
