import { createPlace } from '../../../test/support/factories';
import { buildMultistatus } from '../../../test/support/webdav/memoryStorage';
import {
  createSyncedFixture,
  createSyncFixture,
  isRecordUpload,
  PLACES_PATH,
} from '../../../test/support/webdav/syncFixture';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { PLACES_FILE_MAX_BYTES, serializePlacesFile } from '../../domain/sync/placesFile';

test('the first sync merges both sides', async () => {
  const { phone, tablet } = await createSyncFixture();
  await phone.addPlace('Bar');
  await tablet.addPlace('Café');

  for (const device of [phone, tablet, phone]) await device.syncNow();

  expect(await phone.getPlaceNames()).toEqual(['Bar', 'Café']);
  expect(await tablet.getSnapshot()).toEqual(await phone.getSnapshot());
});

test('an edit on a slow clock wins over the version that it replaces', async () => {
  const { phone, tablet, place } = await createSyncedFixture();
  tablet.clock.advanceTime(-HOUR_MS);
  await tablet.placeService.updatePlace(place.id, { name: 'Renamed' });

  await tablet.syncNow();
  await phone.syncNow();

  expect(await phone.getPlaceNames()).toEqual(['Renamed']);
});

test('an idle sync is one HEAD request', async () => {
  const { server, phone } = await createSyncedFixture();

  const requests = await server.recordRequests(phone.launchApp);

  expect(requests).toMatchObject([{ method: 'HEAD', path: PLACES_PATH }]);
});

test('Sync now downloads the file although its ETag is unchanged', async () => {
  const { server, phone } = await createSyncedFixture();

  const requests = await server.recordRequests(phone.syncNow);

  expect(requests.map(({ method }) => method)).toEqual(['PROPFIND', 'GET', 'PROPFIND']);
});

test('the ETag of a file modified in the current second is not stored', async () => {
  const { server, phone } = await createSyncedFixture();
  const date = 'Fri, 08 Jan 2027 12:00:00 GMT';
  server.interceptRequest = (request) => ({
    ...server.handleRequest(request),
    headers: { ETag: '"1"', Date: date, 'Last-Modified': date },
  });

  await phone.syncNow();

  expect(await phone.getSettings()).toMatchObject({ lastRemoteEtag: null, lastSyncError: null });
});

test('one remote edit writes one place row', async () => {
  const { phone, tablet, place } = await createSyncedFixture();
  await phone.saveRecords(Array.from({ length: 50 }, () => createPlace()));
  await phone.syncNow();
  await tablet.placeService.updatePlace(place.id, { name: 'Renamed' });
  await tablet.syncNow();
  const listener = jest.fn();
  phone.placeRepository.subscribe(listener);

  await phone.syncNow();

  expect(listener.mock.calls).toMatchObject([[{ origin: 'sync', records: [{ name: 'Renamed' }] }]]);
});

test('a remote record that SQLite cannot store exactly causes no upload', async () => {
  const { server, phone } = await createSyncFixture();
  const place = createPlace({ name: ' A\u0000\ud800', lat: 0.1 + 0.2, lng: 5e-324, address: '' });
  server.files.set(PLACES_PATH, Buffer.from(serializePlacesFile({ places: [place], photos: [] })));

  await phone.syncNow();
  await phone.syncNow();

  expect(await phone.getPlaceNames()).toEqual(['A']);
  expect(server.requests.filter(isRecordUpload)).toEqual([]);
});

test('an edit made during the upload stays unsent', async () => {
  const { server, phone, place } = await createSyncedFixture();
  await phone.placeService.updatePlace(place.id, { name: 'First' });
  server.interceptOnce(isRecordUpload, () =>
    phone.placeService.updatePlace(place.id, { name: 'Second' }),
  );

  await phone.syncNow();

  expect(await phone.placeRepository.getPlace(place.id)).toMatchObject({
    name: 'Second',
    syncedEtagRev: null,
  });
});

test('a 412 is resolved by downloading and merging again', async () => {
  const { server, phone, tablet } = await createSyncedFixture();
  await phone.addPlace('Bar');
  await tablet.addPlace('Café');
  server.interceptOnce(isRecordUpload, tablet.syncNow);

  await phone.syncNow();

  expect(server.getPlaceNames()).toEqual(['Bar', 'Café', 'Harbor Noodle Bar']);
});

test.each([412, 423])('a persistent %i ends the sync after 3 retries', async (status) => {
  const { server, phone } = await createSyncFixture();
  await phone.addPlace('Bar');
  server.interceptRequest = (request) => (isRecordUpload(request) ? { status } : undefined);

  await phone.syncNow();

  expect(server.requests.filter(isRecordUpload)).toHaveLength(4);
  expect(await phone.getLastError()).toBe('Another device is syncing');
});

test('an automatic sync purges a tombstone on both sides after 90 days', async () => {
  const { server, phone, place } = await createSyncedFixture();
  await phone.placeService.deletePlaces([place.id]);
  await phone.syncNow();
  await phone.syncNow();

  phone.clock.advanceTime(91 * DAY_MS);
  await phone.launchApp();

  expect(server.getPlacesFile().places).toEqual([]);
  expect(await phone.sqlite.selectRows('SELECT id FROM places')).toEqual([]);
});

describe.each([
  ['an empty file', Buffer.alloc(0)],
  ['a truncated file', Buffer.from('{"format":"someplace","version":1,"é').subarray(0, -1)],
])('%s', (_title, content) => {
  test('is kept as a copy and rebuilt from local data', async () => {
    const { server, phone } = await createSyncedFixture();
    server.files.set(PLACES_PATH, content);

    await phone.syncNow();

    const copyPath = [...server.files.keys()].find((path) => path.includes('places.corrupt-'));
    expect(server.files.get(copyPath)).toEqual(content);
    expect(server.getPlaceNames()).toEqual(['Harbor Noodle Bar']);
  });

  test('causes no write if the second download is intact', async () => {
    const { server, phone } = await createSyncedFixture();
    server.interceptOnce(
      ({ method }) => method === 'GET',
      () => ({ status: 200, body: content }),
    );

    const requests = await server.recordRequests(phone.syncNow);

    expect(requests.map(({ method }) => method)).not.toContain('PUT');
  });
});

test.each([
  ['<!DOCTYPE html>', 'The server sent a web page'],
  ['{"places":[]}', 'This folder is already in use'],
  ['{"format":"someplace","version":2}', 'Update Someplace to sync'],
])('the file %s stays unchanged and gives %j', async (text, expectedError) => {
  const { server, phone } = await createSyncFixture();
  await phone.addPlaceWithPhoto('Bar');
  server.files.set(PLACES_PATH, Buffer.from(text));

  await phone.syncNow();

  expect([...server.files]).toEqual([[PLACES_PATH, Buffer.from(text)]]);
  expect(await phone.getLastError()).toBe(expectedError);
});

test('a remote file over 64 MB is refused without a download', async () => {
  const { server, phone } = await createSyncFixture();
  server.interceptRequest = () => buildMultistatus([[PLACES_PATH, PLACES_FILE_MAX_BYTES + 1]]);

  expect(await server.recordRequests(phone.syncNow)).toMatchObject([{ method: 'PROPFIND' }]);
  expect(await phone.getLastError()).toBe('Too much to sync');
});

test('a merged file over 64 MB of UTF-8 is not uploaded', async () => {
  const { server, phone } = await createSyncFixture();
  await phone.saveRecords(
    Array.from({ length: 5600 }, () => createPlace({ note: '旅'.repeat(4000) })),
  );

  await phone.syncNow();

  expect(server.files.size).toBe(0);
  expect(await phone.getLastError()).toBe('Too much to sync');
});
