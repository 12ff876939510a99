import '../xmlHttpRequest';

import { createHash, randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeSecretStorage } from '../../../dev/fakes/fakeSecretStorage';
import { SYNC_LOGIN } from '../../../dev/syncLogin';
import { upsertPhotos } from '../../../src/database/photoQueries';
import { DEFAULT_PLACE_FIELDS } from '../../../src/domain/place';
import { buildPlaceEntry } from '../../../src/domain/sync/fileEntries';
import { compareStrings } from '../../../src/domain/text';
import { createSyncService } from '../../../src/services/sync/syncService';
import { createSyncStore } from '../../../src/stores/syncStore';
import { createPhoto } from '../factories';
import { createPhotoContext } from '../photoContext';

// Longer than any delay inside a sync, and shorter than any delay between two syncs.
const MAX_SKIPPED_DELAY_MS = 3000;

/** A fake clock on which the delays inside a sync pass at once. */
function createSyncClock() {
  const clock = createFakeClock();
  return {
    ...clock,
    startTimer: jest.fn((callback, delayMs) => {
      if (delayMs > MAX_SKIPPED_DELAY_MS) return clock.startTimer(callback, delayMs);
      void Promise.resolve().then(callback);
      return () => undefined;
    }),
  };
}

/** One installation of the app without a UI. Automatic syncs begin at `launchApp`. */
export function createSyncDevice(overrides = {}) {
  const context = createPhotoContext({
    clock: createSyncClock(),
    secretStorage: createFakeSecretStorage(),
    ...overrides,
  });
  const { database, placeRepository, placeService, photoFiles } = context;
  const syncService = createSyncService(context);

  async function addPhoto(byteCount = 64) {
    const photo = createPhoto({ bytes: byteCount });
    await photoFiles.writePhoto(photo.id, new Uint8Array(randomBytes(byteCount)));
    await database.write((connection) => upsertPhotos(connection, [photo]));
    return photo.id;
  }

  function addPlace(name: string, photoId: string | null = null) {
    return placeService.addPlace({ ...DEFAULT_PLACE_FIELDS, name, photoId });
  }

  /** Runs `trigger`, and resolves when the next sync has ended or was skipped. */
  async function waitForSync(trigger: () => unknown) {
    const syncEnd = new Promise<void>((resolve) => {
      const unsubscribe = syncService.subscribe(({ progress }) => {
        if (progress !== null) return;
        unsubscribe();
        resolve();
      });
    });
    await trigger();
    await syncEnd;
    // Lets the scheduler start its follow-up timer.
    await setImmediate();
  }

  function readPhotoHash(photoId: string) {
    return photoFiles.readPhoto(photoId).then(
      (bytes) => createHash('sha1').update(bytes).digest('hex'),
      () => 'missing',
    );
  }

  return {
    ...context,
    syncService,
    syncStore: createSyncStore({ syncService }),
    syncNow: syncService.syncNow,
    waitForSync,
    launchApp: () => waitForSync(syncService.start),
    addPhoto,
    addPlace,
    addPlaceWithPhoto: async (name: string, byteCount?: number) =>
      addPlace(name, await addPhoto(byteCount)),
    connect: (url: string, login = SYNC_LOGIN) => syncService.connect({ url, ...login }),
    getSettings: context.settingsRepository.getSettings,
    getLastError: async () => (await context.settingsRepository.getSettings()).lastSyncError,
    getPlaceNames: async () => (await placeRepository.getPlaces()).map(({ name }) => name).sort(),

    /** Returns the synced fields of every place, with a hash of its photo file. */
    async getSnapshot() {
      const places = await placeRepository.getPlaces();
      places.sort((left, right) => compareStrings(left.id, right.id));
      return Promise.all(
        places.map(async (place) => ({
          ...buildPlaceEntry(place),
          photoHash: place.photoId && (await readPhotoHash(place.photoId)),
        })),
      );
    },

    restartApp(restartOverrides = {}) {
      const { sqlite, fileStorage, secretStorage } = context;
      return createSyncDevice({ sqlite, fileStorage, secretStorage, ...restartOverrides });
    },
  };
}
