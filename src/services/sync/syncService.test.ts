import { sentRequests } from '../../../test/support/xmlHttpRequest';

import { createFakeAppState } from '../../../dev/fakes/fakeAppState';
import { NON_ASCII_SYNC_LOGIN, SYNC_LOGIN } from '../../../dev/syncLogin';
import { createTombstone } from '../../../test/support/factories';
import { createSyncDevice } from '../../../test/support/webdav/syncDevice';
import {
  createSyncedFixture,
  createSyncFixture,
  isPhotoUpload,
  isRecordUpload,
  startTestServer,
} from '../../../test/support/webdav/syncFixture';
import { DAY_MS } from '../../constants/time';

test('the password is in the secret storage and not in the database', async () => {
  const { phone } = await createSyncedFixture();

  expect([...phone.secretStorage.secrets.values()]).toEqual([SYNC_LOGIN.password]);
  expect(Buffer.from(await phone.sqlite.exportFile()).includes(SYNC_LOGIN.password)).toBe(false);
});

test('two syncs that are requested together run one after the other', async () => {
  const { server, phone } = await createSyncFixture();
  await phone.addPlace('Bar');

  await Promise.all([phone.syncNow(), phone.syncNow()]);

  expect(server.requests.filter(isRecordUpload)).toHaveLength(1);
});

test('an offline sync sends no request and stores no error', async () => {
  const { server, phone } = await createSyncFixture();
  phone.network.state.setState({ isConnected: false });

  expect(await server.recordRequests(phone.syncNow)).toEqual([]);
  expect(await phone.getLastError()).toBeNull();
});

test('an unsent change survives a restart', async () => {
  const { server, phone } = await createSyncedFixture();
  await phone.addPlace('Bar');

  await phone.restartApp().launchApp();

  expect(server.getPlaceNames()).toContain('Bar');
});

test('the background sync uses the password in memory while the phone is locked', async () => {
  const { server, phone } = await createSyncFixture();
  await phone.launchApp();
  await phone.addPlace('Bar');
  phone.secretStorage.state.setState({ isDeviceLocked: true });

  await phone.waitForSync(() => phone.appState.setStatus('background'));

  expect(server.getPlaceNames()).toEqual(['Bar']);
});

test('a launch in the background never reads the password', async () => {
  const { phone } = await createSyncFixture();
  const app = phone.restartApp({ appState: createFakeAppState('background') });
  const getSecret = jest.spyOn(app.secretStorage, 'getSecret');
  await app.syncService.start();
  await app.addPlace('Bar');

  await app.waitForSync(() => app.clock.advanceTime(DAY_MS));

  expect(getSecret).not.toHaveBeenCalled();
});

test('an authentication failure stops automatic syncs, also after a restart', async () => {
  const { server, phone } = await createSyncFixture();
  server.login = NON_ASCII_SYNC_LOGIN;
  await phone.syncNow();

  expect(await server.recordRequests(phone.restartApp().launchApp)).toEqual([]);
});

test('a successful sync clears the last error', async () => {
  const { server, phone } = await createSyncFixture();
  server.login = NON_ASCII_SYNC_LOGIN;
  await phone.syncNow();
  server.login = SYNC_LOGIN;

  await phone.syncNow();

  expect(await phone.getLastError()).toBeNull();
  expect(phone.syncStore.getState().errorCode).toBeNull();
});

test('a private http:// server gets no automatic sync', async () => {
  const { phone } = await createSyncFixture();
  await phone.settingsRepository.updateSettings({ syncUrl: 'http://nas.local/places/' });
  const requestCount = sentRequests.length;

  await phone.launchApp();

  expect(sentRequests).toHaveLength(requestCount);
});

test('a database restored without its keychain entry asks for the password', async () => {
  const { phone } = await createSyncFixture();
  phone.secretStorage.secrets.clear();

  await phone.restartApp().launchApp();

  expect(await phone.getLastError()).toBe('App password needed');
});

describe('changing the server', () => {
  test('resets the ETag and the upload state', async () => {
    const { phone } = await createSyncedFixture();

    await phone.connect((await startTestServer()).url);

    const sql = 'SELECT lastRemoteEtag, syncedEtagRev, uploaded FROM settings, places, photos';
    expect(await phone.sqlite.selectRows(sql)).toEqual([
      { lastRemoteEtag: null, syncedEtagRev: null, uploaded: 0 },
    ]);
  });

  test('uploads every place and photo', async () => {
    const { server, phone } = await createSyncedFixture();
    const newServer = await startTestServer();

    await phone.connect(newServer.url);
    await phone.syncNow();

    expect(newServer.files).toEqual(server.files);
  });

  test('keeps the saved server if the new one fails', async () => {
    const { server, phone } = await createSyncFixture();
    const newServer = await startTestServer();
    newServer.interceptRequest = () => ({ status: 405 });

    await expect(phone.connect(newServer.url)).rejects.toThrow('notWebDav');

    expect(await phone.getSettings()).toMatchObject({ syncUrl: server.url });
  });

  test('never sends the saved password to another origin', async () => {
    const { phone } = await createSyncFixture();
    const newServer = await startTestServer();

    await expect(phone.connect(newServer.url, { ...SYNC_LOGIN, password: '' })).rejects.toThrow();

    expect(newServer.requests).toEqual([]);
  });
});

describe('disconnect', () => {
  test('clears the credentials', async () => {
    const { phone } = await createSyncedFixture();

    await phone.syncService.disconnect();

    expect(phone.secretStorage.secrets.size).toBe(0);
    expect(await phone.getSettings()).toMatchObject({ syncUrl: null, syncUser: null });
  });

  test('keeps places and photos', async () => {
    const { phone, tablet } = await createSyncedFixture();

    await phone.syncService.disconnect();

    expect(await phone.getSnapshot()).toEqual(await tablet.getSnapshot());
  });

  test('cancels a running sync without reporting an error', async () => {
    const { server, phone } = await createSyncFixture();
    const errorCodes = new Set();
    phone.syncStore.subscribe(({ errorCode }) => errorCodes.add(errorCode));
    const sync = phone.syncNow();
    await server.interceptOnce(Boolean, () => 'timeout');

    await Promise.all([sync, phone.syncService.disconnect()]);

    expect([...errorCodes]).toEqual([null]);
    expect(sentRequests.at(-1).isAborted).toBe(true);
  });

  test('followed by the same server uploads no photo again', async () => {
    const { server, phone } = await createSyncedFixture();
    await phone.syncService.disconnect();
    await phone.connect(server.url);

    expect((await server.recordRequests(phone.syncNow)).filter(isPhotoUpload)).toEqual([]);
  });
});

describe('a launch without a server', () => {
  test('deletes the password of an earlier installation', async () => {
    const { secretStorage } = (await createSyncFixture()).phone;

    await createSyncDevice({ secretStorage }).launchApp();

    expect(secretStorage.secrets.size).toBe(0);
  });

  test('purges tombstones after 90 days', async () => {
    const phone = createSyncDevice();
    await phone.saveRecords([createTombstone()]);
    phone.clock.advanceTime(91 * DAY_MS);

    await phone.launchApp();

    expect(await phone.sqlite.selectRows('SELECT id FROM places')).toEqual([]);
  });
});
