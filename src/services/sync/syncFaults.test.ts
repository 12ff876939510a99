import { interceptMethods } from '../../../test/support/interceptMethods';
import { createSyncFixture, getRemotePhotoPath } from '../../../test/support/webdav/syncFixture';

const EXPECTED_NAMES = ['Added on phone', 'Added on tablet', 'Edited on phone'];

/** The phone's next sync has to upload, download and delete both records and photos. */
async function createPendingSync() {
  const { server, phone, tablet } = await createSyncFixture();
  const editedPlace = await phone.addPlaceWithPhoto('Original');
  const deletedOnPhone = await phone.addPlaceWithPhoto('Deleted on phone');
  const deletedOnTablet = await phone.addPlaceWithPhoto('Deleted on tablet');
  await phone.syncNow();
  await tablet.syncNow();
  await tablet.addPlaceWithPhoto('Added on tablet');
  await tablet.placeService.deletePlaces([deletedOnTablet.id]);
  await tablet.syncNow();

  await phone.addPlaceWithPhoto('Added on phone');
  await phone.placeService.deletePlaces([deletedOnPhone.id]);
  await phone.placeService.updatePlace(editedPlace.id, {
    name: 'Edited on phone',
    photoId: await phone.addPhoto(),
  });
  return { server, phone, tablet };
}

async function getPhoneChanges(device) {
  return (await device.getSnapshot()).filter(({ name }) => name.endsWith('on phone'));
}

async function expectConvergence({ server, phone, tablet }) {
  await phone.launchApp();
  await tablet.launchApp();

  const snapshot = await phone.getSnapshot();
  expect(await phone.getLastError()).toBeNull();
  expect(await phone.getPlaceNames()).toEqual(EXPECTED_NAMES);
  expect(await tablet.getSnapshot()).toEqual(snapshot);
  expect(snapshot.map(({ photoHash }) => photoHash)).not.toContain('missing');
  expect([...server.files.keys()].filter((path) => path.endsWith('.jpg')).sort()).toEqual(
    snapshot.map(({ photoId }) => getRemotePhotoPath(photoId)).sort(),
  );
}

function failRequests(getFault) {
  return ({ server }, shouldFail) => {
    server.interceptRequest = (request) => (shouldFail() ? getFault(server, request) : undefined);
  };
}

function failStatements({ phone }, shouldFail) {
  phone.sqlite.beforeStatement = () => {
    if (shouldFail()) throw new Error('database or disk is full');
  };
}

function failFileOperations({ phone }, shouldFail) {
  interceptMethods(phone.fileStorage, ['listFiles', 'readFile', 'writeFile'], () => {
    if (shouldFail()) throw new Error('EIO');
  });
}

function loseResponse(server, request) {
  server.handleRequest(request);
  return 'reset';
}

function truncateUpload(server, request) {
  return loseResponse(server, { ...request, body: request.body.subarray(0, 40) });
}

test.each([
  ['a 500 at each request', failRequests(() => ({ status: 500 }))],
  ['a connection reset at each request', failRequests(() => 'reset')],
  ['a lost response at each request', failRequests(loseResponse)],
  ['a truncated body at each request', failRequests(truncateUpload)],
  ['a failure of each SQL statement', failStatements],
  ['a failure of each file operation', failFileOperations],
])('%s is reported, loses nothing, and the next sync completes', async (_title, injectFault) => {
  for (let failingStep = 1; ; failingStep++) {
    const fixture = await createPendingSync();
    const { phone } = fixture;
    const expectedChanges = await getPhoneChanges(phone);
    let stepCount = 0;
    injectFault(fixture, () => ++stepCount === failingStep);

    await phone.syncNow();

    if (stepCount < failingStep) {
      expect(stepCount).toBeGreaterThan(4);
      return;
    }
    expect(phone.syncStore.getState().errorCode).not.toBeNull();
    expect(await getPhoneChanges(phone)).toEqual(expectedChanges);
    await expectConvergence({ ...fixture, phone: phone.restartApp() });
  }
});

test('a full disk is reported although lastSyncError cannot be stored', async () => {
  const { phone } = await createPendingSync();
  phone.sqlite.failStatements(/COMMIT/);

  await phone.syncNow();

  expect(phone.syncStore.getState()).toEqual({ progress: null, errorCode: 'deviceStorageFull' });
});
