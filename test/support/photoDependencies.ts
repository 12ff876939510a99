import sharp from 'sharp';

import type { FakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import { createFakePhotoPicker } from '../../dev/fakes/fakePhotoPicker';
import {
  MANIPULATOR_CACHE_DIRECTORY,
  PICKER_CACHE_DIRECTORY,
} from '../../src/services/photos/cacheDirectories';
import type { ImageManipulator } from '../../src/types/photos';

function createSharpManipulator(fileStorage: FakeFileStorage): ImageManipulator {
  return {
    async convertToJpeg(uri, { quality, getTransform }) {
      const image = sharp(fileStorage.readUri(uri)).autoOrient();
      const { crop, resize } = getTransform((await image.metadata()).autoOrient);
      if (crop) image.extract({ ...crop, left: crop.originX, top: crop.originY });
      if (resize) image.resize({ ...resize, fit: 'fill' });
      const { data, info } = await image
        .jpeg({ quality: quality * 100 })
        .toBuffer({ resolveWithObject: true });
      const outputUri = fileStorage.addCacheFile(MANIPULATOR_CACHE_DIRECTORY, data);
      return { uri: outputUri, width: info.width, height: info.height };
    },
  };
}

/**
 * A picker and a manipulator that work on real image bytes in `fileStorage`. Each use of the picker
 * returns the next image from `photoPicker.queueImage`, and is cancelled when there is none.
 */
export function createPhotoDependencies(fileStorage: FakeFileStorage) {
  const queuedImages: Uint8Array[] = [];
  const photoPicker = createFakePhotoPicker(async () => {
    const bytes = queuedImages.shift();
    return bytes ? fileStorage.addCacheFile(PICKER_CACHE_DIRECTORY, bytes) : null;
  });

  return {
    imageManipulator: createSharpManipulator(fileStorage),
    photoPicker: { ...photoPicker, queueImage: (bytes: Uint8Array) => queuedImages.push(bytes) },
  };
}
