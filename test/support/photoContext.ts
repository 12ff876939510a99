import { setImmediate } from 'node:timers/promises';

import { CLEANUP_DELAY_MS, createPhotoService } from '../../src/services/photos/photoService';
import { createPlace } from './factories';
import { createJpeg } from './images';
import { createPhotoDependencies } from './photoDependencies';
import { createTestContext } from './testContext';

export const EMPTY_DRAFT = { placeId: null, changes: {} };

/** The photo service over fakes. `restartApp` returns a new context on the same stored data. */
export function createPhotoContext(storage = {}) {
  const core = createTestContext(storage);
  const context = { ...createPhotoDependencies(core.fileStorage), ...core };
  const { sqlite, fileStorage, photoPicker, clock } = context;
  const photoService = createPhotoService(context);

  async function pickPhoto(bytes?: Uint8Array) {
    photoPicker.queueImage(bytes ?? (await createJpeg()));
    return photoService.pickPhoto('library', EMPTY_DRAFT);
  }

  function loadUri(photoId: string, variant = 'thumbnail') {
    return new Promise((resolve) => {
      const unsubscribe = photoService.watchUri(photoId, variant, () => {
        unsubscribe();
        resolve(photoService.getUri(photoId, variant));
      });
    });
  }

  return {
    ...context,
    photoService,
    pickPhoto,
    loadUri,
    restartApp: () => createPhotoContext({ sqlite, fileStorage, photoPicker }),

    /** Waits for deletions in progress, then returns the path of every stored file. */
    async listPaths() {
      await setImmediate();
      return [...fileStorage.files.keys()];
    },

    async savePlaceWithPhoto() {
      const [place] = await core.saveRecords([createPlace({ photoId: await pickPhoto() })]);
      return place;
    },

    /** Android destroys the app while the camera is open. Without `bytes` the user cancels. */
    async interruptCamera(draft, bytes?: Uint8Array) {
      if (bytes) photoPicker.queueImage(bytes);
      photoPicker.state.setState({ shouldDestroyApp: true });
      void photoService.pickPhoto('camera', draft);
      while (photoPicker.state.getState().shouldDestroyApp) await setImmediate();
    },

    /** Starts the service, runs `beforeCleanup`, then lets the scheduled cleanup finish. */
    async runCleanup(beforeCleanup = () => undefined) {
      await photoService.start();
      await beforeCleanup();
      clock.advanceTime(CLEANUP_DELAY_MS);
      await setImmediate();
    },
  };
}
