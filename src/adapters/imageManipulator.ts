import {
  ImageManipulator as NativeManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { ImageManipulator } from '../types/photos';

// A decoded 12-megapixel image holds 48 MB of native memory until it is released.
async function renderImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
  }
}

export const imageManipulator: ImageManipulator = {
  async convertToJpeg(uri, { quality, getTransform }) {
    const context = NativeManipulator.manipulate(uri);
    try {
      const { crop, resize } = await renderImage(context, getTransform);
      if (crop) context.crop(crop);
      if (resize) context.resize(resize);
      return await renderImage(context, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
      );
    } finally {
      context.release();
    }
  },
};
