import { render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { createTestSqlite } from '../support/testSqlite';
import { enterText, flushPromises, pressButton, selectTab } from '../support/userActions';

// The preset's stubs of the native modules resolve to undefined. These mocks supply the results that
// the launch reads. Every adapter is the real one.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }),
}));

// The preset has no stub for these native modules.
jest.mock('@maplibre/maplibre-react-native', () => ({
  NetworkManager: { setConnected: jest.fn() },
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Images: 'Images',
  Layer: 'Layer',
  Map: 'Map',
}));
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
});

const sqlite = createTestSqlite();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(async () => {
  await sqlite.waitUntilLoaded();
  jest.mocked(openDatabaseAsync).mockImplementation(sqlite.openConnection);
  await import('../../index');
});

async function renderRootComponent() {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await flushPromises();
}

test('the geofence task is defined before React mounts', () => {
  expect(TaskManager.isTaskDefined('reminder-geofence')).toBe(true);
});

test('the registered component starts on Places', async () => {
  await renderRootComponent();

  expect(await screen.findByRole('heading', { name: 'Places' })).toBeVisible();
});

test('the Map tab opens', async () => {
  await renderRootComponent();

  await selectTab('Map');

  expect(await screen.findByLabelText(/^Map with/)).toBeOnTheScreen();
});

test('the Settings tab opens', async () => {
  await renderRootComponent();

  await selectTab('Settings');

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeOnTheScreen();
});

test('a place is saved through the adapters', async () => {
  await renderRootComponent();

  await pressButton('Add a place');
  await selectTab('Manual');
  await enterText('Name', 'Harbor Noodle Bar');
  await pressButton('Save');

  expect(await sqlite.selectRows('SELECT name FROM places')).toEqual([
    { name: 'Harbor Noodle Bar' },
  ]);
});
