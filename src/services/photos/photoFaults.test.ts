import { createJpeg, readImageMetadata } from '../../../test/support/images';
import { interceptMethods } from '../../../test/support/interceptMethods';
import { createPhotoContext } from '../../../test/support/photoContext';
import { describeError } from '../../domain/errors';
import { getPhotoPath, getThumbnailPath } from '../../domain/photo';

const FILE_OPERATIONS = ['writeFile', 'deleteFile', 'readCacheFile', 'deleteCacheFile'];
const OLD_WIDTH = 400;
const NEW_WIDTH = 200;

/** Calls `beforeStep` ahead of each SQL statement and file operation, until it is undone. */
function interceptStorageSteps({ sqlite, fileStorage }, beforeStep) {
  const originalStorage = { ...fileStorage };
  sqlite.beforeStatement = beforeStep;
  interceptMethods(fileStorage, FILE_OPERATIONS, beforeStep);
  return () => {
    sqlite.beforeStatement = () => undefined;
    Object.assign(fileStorage, originalStorage);
  };
}

/**
 * Replaces a place's photo as the form does. Storage step `faultIndex` fails, or the process ends
 * there. Returns 'saved', 'failed' or 'crashed', and the app after a restart.
 */
async function replacePhoto(fault: 'failure' | 'crash', faultIndex: number) {
  const context = createPhotoContext();
  const place = await context.savePlaceWithPhoto();
  await context.loadUri(place.photoId);
  const newImage = await createJpeg(NEW_WIDTH);
  let stepCount = 0;
  let reportCrash;
  const crash = new Promise((resolve) => (reportCrash = resolve));
  const restoreStorage = interceptStorageSteps(context, () => {
    if (stepCount++ !== faultIndex) return;
    if (fault === 'failure') throw new Error('ENOSPC');
    return new Promise(() => reportCrash('crashed'));
  });

  const save = context
    .pickPhoto(newImage)
    .then((photoId) => context.placeService.updatePlace(place.id, { photoId }))
    .then(() => 'saved')
    .catch(() => 'failed');
  const outcome = await Promise.race([save, crash]);
  await context.listPaths();
  restoreStorage();
  // SQLite rolls back the open transaction of a process that ended.
  await context.sqlite.selectRows('ROLLBACK').catch(() => undefined);
  return { outcome, stepCount, restartedContext: context.restartApp() };
}

async function replacePhotoAtEachStep(fault) {
  const { stepCount } = await replacePhoto(fault, Infinity);
  const results = [];
  for (let index = 0; index < stepCount; index++) results.push(await replacePhoto(fault, index));
  return results;
}

async function readPhotoWidth({ placeRepository, photoFiles }) {
  const [{ photoId }] = await placeRepository.getPlaces();
  return (await readImageMetadata(await photoFiles.readPhoto(photoId))).width;
}

test('after a failure at any step, the stored photo matches the reported outcome', async () => {
  const combinations = new Set();

  for (const { outcome, restartedContext } of await replacePhotoAtEachStep('failure')) {
    combinations.add(`${outcome} ${await readPhotoWidth(restartedContext)}`);
  }

  expect(combinations).toEqual(new Set([`failed ${OLD_WIDTH}`, `saved ${NEW_WIDTH}`]));
});

test('after a crash at any step, the place has its old or its new photo', async () => {
  const widths = new Set();

  for (const { restartedContext } of await replacePhotoAtEachStep('crash')) {
    widths.add(await readPhotoWidth(restartedContext));
  }

  expect(widths).toEqual(new Set([OLD_WIDTH, NEW_WIDTH]));
});

test.each(['failure', 'crash'])(
  'a later start deletes what a %s left at any step',
  async (fault) => {
    for (const { restartedContext } of await replacePhotoAtEachStep(fault)) {
      await restartedContext.runCleanup(restartedContext.photoService.recoverDraft);
      const context = restartedContext.restartApp();
      const [{ photoId }] = await context.placeRepository.getPlaces();
      await context.loadUri(photoId);

      await context.runCleanup();

      expect(await context.listPaths()).toEqual([getPhotoPath(photoId), getThumbnailPath(photoId)]);
      expect(await context.sqlite.selectRows('SELECT id FROM photos')).toEqual([{ id: photoId }]);
      expect(context.fileStorage.cacheFiles.size).toBe(0);
    }
  },
);

test('a JPEG that Android truncated is reported as full storage', async () => {
  const { pickPhoto, fileStorage, listPaths } = createPhotoContext();
  const truncatedJpeg = (await createJpeg()).subarray(0, 500);
  jest.spyOn(fileStorage, 'readCacheFile').mockResolvedValue(truncatedJpeg);

  expect(await pickPhoto().catch(describeError)).toMatch('storage is full');
  expect(await listPaths()).toEqual([]);
});

test.each([
  ['photoPicker', 'pickImage'],
  ['imageManipulator', 'convertToJpeg'],
])('a full disk in %s is not reported as an unreadable image', async (dependency, method) => {
  const context = createPhotoContext();
  jest.spyOn(context[dependency], method).mockRejectedValue(new Error('No space left on device'));

  expect(await context.pickPhoto().catch(describeError)).toMatch('storage is full');
});
