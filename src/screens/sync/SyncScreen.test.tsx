import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SYNC_LOGIN } from '../../../dev/syncLogin';
import { renderApp } from '../../../test/support/renderApp';
import {
  connectToServer,
  enterAccount,
  findSyncText,
  openSyncScreen,
  pressAndWaitForRequests,
} from '../../../test/support/syncActions';
import { enterText, performAction, pressButton } from '../../../test/support/userActions';
import { createSyncedFixture, startTestServer } from '../../../test/support/webdav/syncFixture';
import { MINUTE_MS } from '../../constants/time';

const PRIVATE_URL = 'http://nas.local/places/';

async function renderSyncScreen(options = {}) {
  const app = await renderApp(options);
  await openSyncScreen();
  return app;
}

/** The mock keeps the typed URL from receiving a request. */
async function testUrlWithMock(url) {
  const { services } = await renderSyncScreen();
  const testConnection = jest.spyOn(services.syncService, 'testConnection').mockResolvedValue();
  await enterAccount(url);
  await pressButton('Test connection');
  return testConnection;
}

async function renderConnectedScreen() {
  const server = await startTestServer();
  const app = await renderApp();
  await connectToServer(server.url);
  return { ...app, server };
}

test('an empty form shows an error beside each field', async () => {
  await renderSyncScreen();

  await pressButton('Sync now');

  expect(screen.getByText('Enter your server’s WebDAV address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your username.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the app password for this server.')).toBeOnTheScreen();
});

test('Test connection reports success and saves nothing', async () => {
  const { device } = await renderSyncScreen();
  await enterAccount((await startTestServer()).url);

  await pressAndWaitForRequests('Test connection');

  expect(screen.getByText('The connection works')).toBeOnTheScreen();
  expect(device.secretStorage.secrets.size).toBe(0);
});

test('the screen scrolls to the result only after the keyboard has closed', async () => {
  let closeKeyboard;
  KeyboardController.dismiss.mockReturnValueOnce(
    new Promise((resolve) => (closeKeyboard = resolve)),
  );
  await testUrlWithMock('https://cloud.example.org/places/');
  ScrollView.prototype.scrollTo.mockClear();

  await performAction(closeKeyboard);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 });
});

test('editing a field removes the test result', async () => {
  await testUrlWithMock('cloud.example.org');
  expect(screen.getByText('The connection works')).toBeOnTheScreen();

  await enterText('Username', 'other');

  expect(screen.queryByText('The connection works')).toBeNull();
});

test('a failed first connection keeps the typed values', async () => {
  await renderSyncScreen();
  await enterAccount((await startTestServer()).url, { ...SYNC_LOGIN, password: 'wrong' });

  await pressAndWaitForRequests('Sync now');

  expect(screen.getByText('Authentication failed')).toBeOnTheScreen();
  expect(screen.getByLabelText('App password')).toHaveDisplayValue('wrong');
});

test('the saved password cannot be read from the form', async () => {
  await renderConnectedScreen();

  expect(screen.getByText('Sync is on')).toBeOnTheScreen();
  expect(screen.getByLabelText('App password')).toHaveDisplayValue('');
});

test('the form shows an account that is saved after the screen opened', async () => {
  const { url } = await startTestServer();
  const { services } = await renderSyncScreen();

  await performAction(() => services.syncService.connect({ url, ...SYNC_LOGIN }));

  expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(url);
});

test('a Nextcloud page address can be replaced by its WebDAV address', async () => {
  await renderSyncScreen();
  await enterAccount('cloud.example.org/apps/files/?dir=/Trips');

  await pressButton('Use the WebDAV address');

  expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(
    `https://cloud.example.org/remote.php/dav/files/${SYNC_LOGIN.username}/Trips/`,
  );
});

test('a public http:// address is refused', async () => {
  const testConnection = await testUrlWithMock('http://cloud.example.org/dav');

  expect(screen.getByText(/^Use https/)).toBeOnTheScreen();
  expect(testConnection).not.toHaveBeenCalled();
});

test.each([
  ['Cancel', 0],
  ['Connect', 1],
])(
  '%s in the dialog for a private http:// address runs %i tests',
  async (buttonName, callCount) => {
    const testConnection = await testUrlWithMock(PRIVATE_URL);

    await pressButton(buttonName);

    expect(testConnection).toHaveBeenCalledTimes(callCount);
  },
);

test('a saved private http:// address is described as manual', async () => {
  await renderSyncScreen({ settings: { syncUrl: PRIVATE_URL, syncUser: SYNC_LOGIN.username } });

  expect(screen.getByText('Syncs only when you tap Sync now')).toBeOnTheScreen();
});

test('a photo download shows its progress', async () => {
  const { server } = await createSyncedFixture();
  server.interceptRequest = ({ path }) => (path.endsWith('.jpg') ? 'timeout' : undefined);
  const { services } = await renderSyncScreen();
  await enterAccount(server.url);

  await pressButton('Sync now');

  expect(await findSyncText('Downloading photo 1 of 1')).toBeOnTheScreen();
  await performAction(services.syncService.disconnect);
});

test('going offline is shown without an error', async () => {
  const { device } = await renderConnectedScreen();

  await performAction(() => device.network.state.setState({ isConnected: false }));
  await pressAndWaitForRequests('Sync now');

  expect(screen.getByText(/^Your changes are saved on this phone/)).toBeOnTheScreen();
});

test('the Settings row shows the time since the last sync', async () => {
  const { device } = await renderConnectedScreen();
  await pressButton('Back');

  await performAction(() => device.clock.advanceTime(2 * MINUTE_MS));

  expect(screen.getByRole('button', { name: 'Sync, Synced 2 min ago' })).toBeOnTheScreen();
});

test('an authentication error is still shown after a restart', async () => {
  const { restartApp } = await renderConnectedScreen();
  await enterText('App password', 'wrong');
  await pressAndWaitForRequests('Sync now');

  await restartApp();
  await openSyncScreen();

  expect(screen.getByText('Authentication failed')).toBeOnTheScreen();
});

test.each([
  ['Cancel', SYNC_LOGIN.username],
  ['Disconnect', ''],
])('%s in the Disconnect dialog leaves the username %j', async (buttonName, expectedUsername) => {
  await renderConnectedScreen();
  await pressButton('Disconnect');

  await pressButton(buttonName);

  expect(screen.getByLabelText('Username')).toHaveDisplayValue(expectedUsername);
});

test('leaving with unsaved server details asks first', async () => {
  await renderSyncScreen();
  await enterText('Server URL', 'cloud.example.org');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving while a new account is being checked saves nothing', async () => {
  const server = await startTestServer();
  const { device, services } = await renderSyncScreen();
  const connect = jest.spyOn(services.syncService, 'connect');
  let resumeServer;
  const pause = new Promise((resolve) => (resumeServer = resolve));
  server.interceptRequest = () => pause;
  await enterAccount(server.url);
  await pressButton('Sync now');

  await pressButton('Back');
  await pressButton('Discard');
  resumeServer();
  await performAction(() => connect.mock.results[0].value);

  expect(device.secretStorage.secrets.size).toBe(0);
});

test('a later sync replaces a passed test of the saved account', async () => {
  const { services } = await renderConnectedScreen();
  await pressAndWaitForRequests('Test connection');

  await performAction(() => services.syncService.syncNow());

  expect(screen.queryByText('The connection works')).toBeNull();
});
