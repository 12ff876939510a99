import { parsePlacesFile } from '../../../src/domain/sync/placesFile';
import { startMemoryServer, SYNC_DIRECTORY } from './memoryServer';
import { createSyncDevice } from './syncDevice';

export const PLACES_PATH = `${SYNC_DIRECTORY}places.json`;

export function getRemotePhotoPath(photoId: string) {
  return `${SYNC_DIRECTORY}photos/${photoId}.jpg`;
}

export function isRecordUpload({ method, path }) {
  return method === 'PUT' && path === PLACES_PATH;
}

export function isPhotoUpload({ method, path }) {
  return method === 'PUT' && path.endsWith('.jpg');
}

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** Starts an in-memory server that closes after the current test. */
export async function startTestServer() {
  const server = await startMemoryServer();
  openServers.push(server);
  const getPlacesFile = () => parsePlacesFile(server.files.get(PLACES_PATH).toString()).file;

  return Object.assign(server, {
    getPlacesFile,
    getPlaceNames: () =>
      getPlacesFile()
        .places.flatMap(({ name }) => name ?? [])
        .sort(),

    /** Returns the requests that arrive during `action`. */
    async recordRequests(action: () => Promise<unknown>) {
      const startIndex = server.requests.length;
      await action();
      return server.requests.slice(startIndex);
    },

    /** Runs `intercept` for the next request that matches, and resolves when that has run. */
    interceptOnce(isMatch, intercept) {
      return new Promise<void>((resolve) => {
        server.interceptRequest = async (request) => {
          if (!isMatch(request)) return undefined;
          server.interceptRequest = () => undefined;
          const fault = await intercept(request);
          resolve();
          return fault;
        };
      });
    },
  });
}

/** Two devices that are connected to one server and have not synced yet. */
export async function createSyncFixture() {
  const server = await startTestServer();
  const [phone, tablet] = [createSyncDevice(), createSyncDevice()];
  await phone.connect(server.url);
  await tablet.connect(server.url);
  return { server, phone, tablet };
}

/** Like `createSyncFixture`, with one place and its photo on both devices and the server. */
export async function createSyncedFixture() {
  const { server, phone, tablet } = await createSyncFixture();
  const place = await phone.addPlaceWithPhoto('Harbor Noodle Bar');
  for (const device of [phone, tablet, phone]) await device.syncNow();
  return { server, phone, tablet, place };
}
