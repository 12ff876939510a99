import { sentRequests } from '../support/xmlHttpRequest';

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { NON_ASCII_SYNC_LOGIN, SYNC_LOGIN } from '../../dev/syncLogin';
import { createWebDavClient } from '../../src/api/webdav';
import { isPlace } from '../../src/domain/place';
import { buildPlaceEntry } from '../../src/domain/sync/fileEntries';
import { mergeRecords } from '../../src/domain/sync/mergeRecords';
import { normalizeServerUrl } from '../../src/domain/sync/serverUrl';
import { connectDevice, raceDevices } from './racingDevices';
import { startRealServer } from './realServer';
import { SERVER_DEFINITIONS } from './serverDefinitions';

const RACE_COUNT = Number(process.env.RACE_COUNT ?? 4);
const RACE_SEEDS = Array.from({ length: RACE_COUNT }, (_, index) => index + 1);
const RACE_TIMEOUT_MS = 180_000;
/** A sync stores an ETag only once the file is 2 s old. */
const ETAG_SETTLING_MS = 2200;

async function recordMethods(action) {
  const startIndex = sentRequests.length;
  await action();
  return sentRequests.slice(startIndex).map(({ method }) => method);
}

async function expectConvergence({ devices, writtenRecords }) {
  const snapshots = await Promise.all(devices.map((device) => device.getSnapshot()));
  const [snapshot] = snapshots;
  const expectedPlaces = mergeRecords([], writtenRecords).filter(isPlace);
  expect(snapshot).toMatchObject(expectedPlaces.map(buildPlaceEntry));
  expect(snapshot.map(({ photoHash }) => photoHash)).not.toContain('missing');
  expect(snapshots).toEqual([snapshot, snapshot, snapshot]);
}

describe.each(SERVER_DEFINITIONS)('$name', (definition) => {
  let server;
  beforeAll(async () => void (server = await startRealServer(definition)));
  afterAll(() => server?.stop());

  function createDirectoryUrl() {
    return `${server.url}${randomUUID()}/`;
  }

  async function createSyncedDevice(url = createDirectoryUrl(), options = {}) {
    const phone = await connectDevice(url, options);
    const place = await phone.addPlaceWithPhoto('Café 旅 🚋');
    await phone.syncNow();
    return { url, phone, place };
  }

  test('a new device gets places and photos from a nested, non-ASCII directory', async () => {
    const url = normalizeServerUrl(`${createDirectoryUrl()}My places/Café 100% [旅]`);
    const { phone } = await createSyncedDevice(url);
    const tablet = await connectDevice(url);

    await tablet.syncNow();

    expect(await tablet.getSnapshot()).toEqual(await phone.getSnapshot());
  });

  test('non-ASCII credentials are accepted', async () => {
    const { phone } = await createSyncedDevice(undefined, { login: NON_ASCII_SYNC_LOGIN });

    expect(await phone.getLastError()).toBeNull();
  });

  test('a wrong password gives an authentication error', async () => {
    const login = { ...SYNC_LOGIN, password: 'wrong' };

    await expect(connectDevice(server.url, { login })).rejects.toThrow('authentication');
  });

  test('an edit right after an upload needs one PUT', async () => {
    const { phone } = await createSyncedDevice();
    await phone.addPlace('Bar');

    expect(await recordMethods(phone.syncNow)).toEqual(['PROPFIND', 'GET', 'PROPFIND', 'PUT']);
    expect(await phone.getLastError()).toBeNull();
  });

  test('an edit that keeps the file size is noticed within the same second', async () => {
    const { url, phone, place } = await createSyncedDevice();
    const tablet = await connectDevice(url);

    for (const name of ['Bar 1', 'Bar 2', 'Bar 3']) {
      await phone.placeService.updatePlace(place.id, { name });
      await phone.syncNow();
      await tablet.syncAutomatically();
      expect(await tablet.getPlaceNames()).toEqual([name]);
    }
  });

  test('an idle sync is one request', async () => {
    const { phone } = await createSyncedDevice();
    await setTimeout(ETAG_SETTLING_MS);
    await phone.syncAutomatically();

    expect(await recordMethods(phone.syncAutomatically)).toEqual(['HEAD']);
  });

  test('the photo of a deleted place is deleted', async () => {
    const { url, phone, place } = await createSyncedDevice();
    await phone.placeService.deletePlaces([place.id]);

    await phone.syncNow();

    const listing = await createWebDavClient({ url, ...SYNC_LOGIN }).openDirectory('photos/');
    expect(listing.has(`${place.photoId}.jpg`)).toBe(false);
  });

  test('an empty places.json is rebuilt', async () => {
    const { url, phone } = await createSyncedDevice();
    const client = createWebDavClient({ url, ...SYNC_LOGIN });
    await client.uploadBytes('places.json', new Uint8Array(), 'application/json');

    await phone.syncNow();

    expect((await client.downloadText('places.json', 0)).text).toContain('Café 旅 🚋');
  });

  test(
    'three racing devices end with the newest version of every place and photo',
    async () => {
      // The races run concurrently, because on Apache each upload waits for a strong ETag.
      const races = await Promise.all(
        RACE_SEEDS.map((seed) => raceDevices(createDirectoryUrl(), seed)),
      );

      for (const race of races) await expectConvergence(race);
    },
    RACE_TIMEOUT_MS,
  );
});
