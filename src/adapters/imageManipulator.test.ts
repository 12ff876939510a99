import { ImageManipulator } from 'expo-image-manipulator';

import { imageManipulator } from './imageManipulator';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_FILE = { uri: 'file:///cache/ImageManipulator/output.jpg', width: 256, height: 256 };

function mockContext() {
  const decodedImage = { width: 4000, height: 3000, release: jest.fn() };
  const finalImage = { saveAsync: jest.fn().mockResolvedValue(SAVED_FILE), release: jest.fn() };
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(decodedImage).mockResolvedValueOnce(finalImage),
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, decodedImage, finalImage };
}

function convertImage(getTransform = () => ({})) {
  return imageManipulator.convertToJpeg('file:///input.heic', { quality: 0.8, getTransform });
}

test('the image is saved as a JPEG of the given quality', async () => {
  const { finalImage } = mockContext();

  expect(await convertImage()).toEqual(SAVED_FILE);
  expect(finalImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('the transform is derived from the decoded size', async () => {
  const { context } = mockContext();

  await convertImage(({ width, height }) => ({
    crop: { originX: 0, originY: 0, width, height },
    resize: { width: width / 10, height: height / 10 },
  }));

  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 0, width: 4000, height: 3000 });
  expect(context.resize).toHaveBeenCalledWith({ width: 400, height: 300 });
});

test('an empty transform neither crops nor resizes', async () => {
  const { context } = mockContext();

  await convertImage();

  expect(context.crop).not.toHaveBeenCalled();
  expect(context.resize).not.toHaveBeenCalled();
});

test('native memory is released when saving fails', async () => {
  const { context, decodedImage, finalImage } = mockContext();
  finalImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(convertImage()).rejects.toThrow('ENOSPC');

  expect(decodedImage.release).toHaveBeenCalledTimes(1);
  expect(finalImage.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
