import { createJpeg, drawImage, readImageMetadata } from '../../../test/support/images';
import { createPhotoContext, EMPTY_DRAFT } from '../../../test/support/photoContext';
import { describeError } from '../../domain/errors';
import { PhotoPermissionError } from './photoErrors';

const DRAFT = { placeId: null, changes: { name: '', note: 'Go at sunset. ' } };

describe('pickPhoto', () => {
  test.each([
    ['portrait JPEG', drawImage(3000, 4000).jpeg(), 1200, 1600],
    ['panorama', drawImage(8000, 1000).jpeg(), 1600, 200],
    ['tiny JPEG', drawImage(16, 12).jpeg(), 16, 12],
    ['PNG', drawImage(1170, 2532).png(), 739, 1600],
  ])('a %s is stored as a JPEG of at most 1600 px', async (_, image, width, height) => {
    const { pickPhoto, photoFiles } = createPhotoContext();

    const photoId = await pickPhoto(await image.toBuffer());

    const metadata = await readImageMetadata(await photoFiles.readPhoto(photoId));
    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
  });

  test('the photo is encoded at quality 0.8', async () => {
    const { pickPhoto, imageManipulator } = createPhotoContext();
    const convertToJpeg = jest.spyOn(imageManipulator, 'convertToJpeg');

    await pickPhoto();

    expect(convertToJpeg.mock.calls).toMatchObject([[expect.any(String), { quality: 0.8 }]]);
  });

  test('the photo row describes the stored file', async () => {
    const { pickPhoto, photoFiles, sqlite } = createPhotoContext();

    const id = await pickPhoto(await createJpeg(400, 300));

    const bytes = (await photoFiles.readPhoto(id)).byteLength;
    expect(await sqlite.selectRows('SELECT * FROM photos')).toMatchObject([
      { id, localPath: `photos/${id}.jpg`, width: 400, height: 300, bytes, uploaded: 0 },
    ]);
  });

  test('no copy stays in the cache', async () => {
    const { pickPhoto, fileStorage } = createPhotoContext();

    await pickPhoto();

    expect(fileStorage.cacheFiles.size).toBe(0);
  });

  test('a cancelled picker stores nothing', async () => {
    const { photoService, listPaths } = createPhotoContext();

    expect(await photoService.pickPhoto('camera', EMPTY_DRAFT)).toBeNull();
    expect(await listPaths()).toEqual([]);
  });

  test.each([
    ['camera', { isCameraAllowed: false }],
    ['library', { isLibraryAllowed: false }],
  ])('a denied %s permission is reported as such', async (source, state) => {
    const { photoService, photoPicker } = createPhotoContext();
    photoPicker.state.setState(state);

    await expect(photoService.pickPhoto(source, EMPTY_DRAFT)).rejects.toThrow(PhotoPermissionError);
  });

  test('the library does not ask for the camera permission', async () => {
    const { pickPhoto, photoPicker } = createPhotoContext();
    const requestCameraPermission = jest.spyOn(photoPicker, 'requestCameraPermission');

    await pickPhoto();

    expect(requestCameraPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['an empty file', new Uint8Array()],
    ['a text file', Buffer.from('not an image')],
  ])('%s is refused and removed from the cache', async (_, bytes) => {
    const { pickPhoto, fileStorage } = createPhotoContext();

    await expect(pickPhoto(bytes)).rejects.toThrow('That picture can’t be opened.');
    expect(fileStorage.cacheFiles.size).toBe(0);
  });
});

describe('recoverDraft', () => {
  test('returns the unvalidated text with the photo taken meanwhile', async () => {
    const context = createPhotoContext();
    await context.interruptCamera(DRAFT, await createJpeg());

    const { draft } = await context.restartApp().photoService.recoverDraft();

    const [photoId] = await context.photoFiles.listPhotoIds();
    expect(draft).toStrictEqual({ placeId: null, changes: { ...DRAFT.changes, photoId } });
  });

  test('finds the camera’s file when the pending result was lost', async () => {
    const context = createPhotoContext();
    await context.interruptCamera(DRAFT, await createJpeg());
    context.photoPicker.state.setState({ pendingUri: null });

    const { draft } = await context.restartApp().photoService.recoverDraft();

    expect(await context.photoFiles.listPhotoIds()).toEqual([draft.changes.photoId]);
  });

  test('ignores the empty file of a cancelled camera', async () => {
    const context = createPhotoContext();
    await context.interruptCamera(DRAFT);
    context.fileStorage.addCacheFile('ImagePicker', new Uint8Array());

    expect(await context.restartApp().photoService.recoverDraft()).toEqual({ draft: DRAFT });
  });

  test('ignores a file that an earlier picker left', async () => {
    const context = createPhotoContext();
    context.fileStorage.addCacheFile('ImagePicker', await createJpeg());
    await context.interruptCamera(DRAFT);

    expect(await context.restartApp().photoService.recoverDraft()).toEqual({ draft: DRAFT });
  });

  test('does not retry an image whose decoding ended the process', async () => {
    const context = createPhotoContext();
    await context.interruptCamera(DRAFT, await createJpeg());
    const { imageManipulator, photoService } = context.restartApp();
    await new Promise((reportCrash) => {
      imageManipulator.convertToJpeg = () => new Promise(() => reportCrash());
      void photoService.recoverDraft();
    });

    expect(await context.restartApp().photoService.recoverDraft()).toBeNull();
  });

  test('returns the text when the camera was cancelled', async () => {
    const context = createPhotoContext();
    await context.interruptCamera(DRAFT);

    expect(await context.restartApp().photoService.recoverDraft()).toEqual({ draft: DRAFT });
  });

  test('returns the text and the reason when the photo is unreadable', async () => {
    const context = createPhotoContext();
    await context.interruptCamera(DRAFT, Buffer.from('not an image'));

    const { draft, photoError } = await context.restartApp().photoService.recoverDraft();

    expect(draft).toEqual(DRAFT);
    expect(describeError(photoError)).toMatch('That picture can’t be opened.');
  });

  test('returns a draft only once', async () => {
    const context = createPhotoContext();
    await context.interruptCamera(DRAFT);
    await context.restartApp().photoService.recoverDraft();

    expect(await context.restartApp().photoService.recoverDraft()).toBeNull();
  });

  test('returns nothing after a picker that finished', async () => {
    const context = createPhotoContext();
    await context.pickPhoto();

    expect(await context.restartApp().photoService.recoverDraft()).toBeNull();
  });
});
