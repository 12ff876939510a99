import {
  createSyncedFixture,
  createSyncFixture,
  getRemotePhotoPath,
  isPhotoUpload,
  PLACES_PATH,
} from '../../../test/support/webdav/syncFixture';
import { MINUTE_MS } from '../../constants/time';

function isPhotoDownload({ method, path }) {
  return method === 'GET' && path.endsWith('.jpg');
}

async function addPlacesWithPhotos(device, placeCount, byteCount?) {
  for (let index = 0; index < placeCount; index++) await device.addPlaceWithPhoto('Bar', byteCount);
}

test('a photo is uploaded before its record', async () => {
  const { server, place } = await createSyncedFixture();

  const uploads = server.requests.filter(({ method }) => method === 'PUT');

  expect(uploads.map(({ path }) => path)).toEqual([getRemotePhotoPath(place.photoId), PLACES_PATH]);
});

test('a new device receives the same photo bytes', async () => {
  const { phone, tablet, place } = await createSyncedFixture();

  expect(await tablet.photoFiles.readPhoto(place.photoId)).toEqual(
    await phone.photoFiles.readPhoto(place.photoId),
  );
});

test('a new device has its places before the first photo download', async () => {
  const { server, phone, tablet } = await createSyncFixture();
  await phone.addPlaceWithPhoto('Bar');
  await phone.syncNow();
  let placeNames = [];
  server.interceptOnce(
    isPhotoDownload,
    async () => void (placeNames = await tablet.getPlaceNames()),
  );

  await tablet.syncNow();

  expect(placeNames).toEqual(['Bar']);
});

test('a photo that is deleted while it is queued for upload causes no error', async () => {
  const { server, phone } = await createSyncFixture();
  await addPlacesWithPhotos(phone, 40);
  const placeIds = (await phone.placeRepository.getPlaces()).map(({ id }) => id);
  server.interceptOnce(
    isPhotoUpload,
    async () => void (await phone.placeService.deletePlaces(placeIds)),
  );

  await phone.syncNow();

  expect(await phone.getLastError()).toBeNull();
});

test('photo downloads report progress', async () => {
  const { phone, tablet } = await createSyncFixture();
  await addPlacesWithPhotos(phone, 8);
  await phone.syncNow();
  const listener = jest.fn();
  tablet.syncService.subscribe(listener);

  await tablet.syncNow();

  expect(listener).toHaveBeenCalledWith({
    progress: { phase: 'downloadingPhotos', completedCount: 4, totalCount: 8 },
  });
});

test('a write during the photo upload survives on a server that ignores If-Match', async () => {
  const { server, phone, tablet } = await createSyncedFixture();
  const { handleRequest } = server;
  server.handleRequest = (request) => handleRequest({ ...request, headers: { depth: '1' } });
  await phone.addPlaceWithPhoto('Bar');
  await tablet.addPlace('Café');
  server.interceptOnce(isPhotoUpload, tablet.syncNow);

  await phone.syncNow();

  expect(server.getPlaceNames()).toEqual(['Bar', 'Café', 'Harbor Noodle Bar']);
});

test.each([
  [{ status: 413 }, 'Upload too large for the server'],
  [{ status: 403 }, 'Some photos didn’t sync'],
  ['reset', 'Can’t reach the server'],
])(
  'a photo rejected with %j is reported and does not block records',
  async (fault, expectedError) => {
    const { server, phone } = await createSyncFixture();
    await phone.addPlaceWithPhoto('Bar');
    server.interceptRequest = (request) => (isPhotoUpload(request) ? fault : undefined);

    await phone.syncNow();

    expect(server.getPlaceNames()).toEqual(['Bar']);
    expect(await phone.getLastError()).toBe(expectedError);
  },
);

test('oversized photos do not block a smaller one', async () => {
  const { server, phone } = await createSyncFixture();
  await addPlacesWithPhotos(phone, 8, 100);
  const { photoId } = await phone.addPlaceWithPhoto('Café', 10);
  await addPlacesWithPhotos(phone, 8, 100);
  server.interceptRequest = ({ body }) => (body.length === 100 ? { status: 413 } : undefined);

  await phone.syncNow();

  expect(server.files.has(getRemotePhotoPath(photoId))).toBe(true);
});

test('repeated failures end the photo uploads early', async () => {
  const { server, phone } = await createSyncFixture();
  await addPlacesWithPhotos(phone, 20);
  server.interceptRequest = (request) => (isPhotoUpload(request) ? { status: 507 } : undefined);

  await phone.syncNow();

  expect(server.requests.filter(isPhotoUpload).length).toBeLessThanOrEqual(5);
});

test('a replaced photo is deleted on the server and on the other device', async () => {
  const { server, phone, tablet, place } = await createSyncedFixture();
  const photoId = await phone.addPhoto();
  await phone.placeService.updatePlace(place.id, { photoId });

  await phone.syncNow();
  await tablet.syncNow();

  expect([...server.files.keys()]).toEqual([PLACES_PATH, getRemotePhotoPath(photoId)]);
  expect(await tablet.photoFiles.listPhotoIds()).toEqual([photoId]);
});

test('an unreferenced photo of another device is not deleted', async () => {
  const { server, phone, tablet } = await createSyncedFixture();
  const photoPath = getRemotePhotoPath(await tablet.addPhoto());
  server.files.set(photoPath, Buffer.alloc(64));

  await phone.syncNow();

  expect(server.files.has(photoPath)).toBe(true);
});

test.each([
  ['before', ['tablet', 'phone']],
  ['after', ['phone', 'tablet', 'phone']],
])('a later edit that syncs %s a photo removal restores the photo', async (_order, deviceNames) => {
  const fixture = await createSyncedFixture();
  const { phone, tablet, place } = fixture;
  const expectedBytes = await phone.photoFiles.readPhoto(place.photoId);
  await phone.placeService.updatePlace(place.id, { photoId: null });
  tablet.clock.advanceTime(MINUTE_MS);
  await tablet.placeService.updatePlace(place.id, { note: 'Try the laksa' });

  for (const deviceName of deviceNames) await fixture[deviceName].syncNow();

  expect(await phone.photoFiles.readPhoto(place.photoId)).toEqual(expectedBytes);
});

test('a truncated photo on the server is uploaded again', async () => {
  const { server, tablet, place } = await createSyncedFixture();
  const photoPath = getRemotePhotoPath(place.photoId);
  const expectedContent = server.files.get(photoPath);
  server.files.set(photoPath, expectedContent.subarray(0, 10));

  await tablet.syncNow();

  expect(server.files.get(photoPath)).toEqual(expectedContent);
});

describe.each([{ status: 404 }, { status: 200, body: 'short' }])(
  'the photo response %j',
  (fault) => {
    async function createTabletAfterFault() {
      const { server, phone, tablet } = await createSyncFixture();
      await phone.addPlaceWithPhoto('Bar');
      await phone.syncNow();
      server.interceptOnce(isPhotoDownload, () => fault);
      await tablet.syncNow();
      return tablet;
    }

    test('stores no file and no error', async () => {
      const tablet = await createTabletAfterFault();

      expect(await tablet.photoFiles.listPhotoIds()).toEqual([]);
      expect(await tablet.getLastError()).toBeNull();
    });

    test('is retried by the next automatic sync', async () => {
      const tablet = await createTabletAfterFault();

      await tablet.launchApp();

      expect(await tablet.photoFiles.listPhotoIds()).toHaveLength(1);
    });
  },
);
