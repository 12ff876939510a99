import { screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPhotonGeocoder } from '../../src/api/photon';
import { buildBackupArchive } from '../support/backupArchives';
import { createPlace } from '../support/factories';
import { createJpeg } from '../support/images';
import { buildFeature, readImportFixture } from '../support/importFiles';
import { lockApp, unlockApp } from '../support/lockActions';
import { getMap } from '../support/map';
import { pickImage } from '../support/photoActions';
import {
  createReminderPlace,
  grantReminderPermissions,
  INSIDE_POSITION,
  OUTSIDE_POSITION,
} from '../support/reminderContext';
import { createTestDevice, renderApp } from '../support/renderApp';
import { connectToServer } from '../support/syncActions';
import {
  enterText,
  openPlace,
  performAction,
  pressButton,
  pressControl,
  selectTab,
  submitSearch,
} from '../support/userActions';
import { startTestServer } from '../support/webdav/syncFixture';
import { sentRequests } from '../support/xmlHttpRequest';

const PLACE = createReminderPlace({ name: 'Night Owl', note: 'Menu: https://example.org/menu' });
const HTTP_TIMEOUT_MS = 20_000;

const geocoderServer = createServer((_, response) =>
  response.end(JSON.stringify({ features: [buildFeature({ name: 'City Museum' })] })),
);
const recordConnection = jest.fn();
let geocoderOrigin;
let device;

beforeAll(async () => {
  Object.assign(globalThis, { fetch: recordConnection, WebSocket: recordConnection });
  await once(geocoderServer.listen(0, '127.0.0.1'), 'listening');
  geocoderOrigin = `http://127.0.0.1:${geocoderServer.address().port}`;
});

afterAll(() => void geocoderServer.close());

beforeEach(async () => {
  sentRequests.length = 0;
  recordConnection.mockClear();
  const geocoder = createPhotonGeocoder({ url: geocoderOrigin, languageTag: 'en-GB' });
  device = createTestDevice({ geocoder });
  grantReminderPermissions(device);
  device.location.state.setState({ position: OUTSIDE_POSITION });
  await renderApp({ device, places: [PLACE], settings: { remindersEnabled: true } });
});

/** Covers XMLHttpRequest, fetch and WebSocket. */
function getRequestedOrigins() {
  const urls = [
    ...sentRequests.map(({ url }) => url),
    ...recordConnection.mock.calls.map(([url]) => url),
  ];
  return new Set(urls.map((url) => new URL(url).origin));
}

async function addPlaceBySearch() {
  await selectTab('Places');
  await pressButton('Add a place');
  await submitSearch('museum');
  await screen.findByText('City Museum', {}, { timeout: HTTP_TIMEOUT_MS });
  await pressButton(/^City Museum,/);
  await pressButton('Save');
  await pressButton('Back');
}

async function addPlaceFromLinkWithPhoto() {
  await selectTab('Places');
  await pressButton('Add a place');
  await enterText('Search for a place', 'https://maps.apple.com/?ll=48.8584,2.2945&q=Eiffel');
  await pickImage(device, await createJpeg());
  await pressButton('Save');
  await pressButton('Back');
}

async function triggerReminder() {
  await performAction(() => device.location.state.setState({ position: INSIDE_POSITION }));
  await waitFor(() => expect(device.notifications.state.getState().history).toHaveLength(1));
}

async function shareVisitAndDeletePlace() {
  await selectTab('Places');
  await openPlace(PLACE.name);
  for (const name of ['Open in maps', 'Share', 'Mark visited', 'Delete place', 'Delete']) {
    await pressButton(name);
  }
}

async function transferFile(nextFile, buttonNames) {
  device.documentPicker.state.setState({ nextFile });
  await selectTab('Settings');
  for (const name of ['Import and export', ...buttonNames]) await pressButton(name);
}

async function lockAndUnlockApp() {
  await selectTab('Settings');
  await pressControl('switch', 'App lock');
  await lockApp(device);
  await unlockApp(device);
}

async function runOfflineFeatures() {
  const importFile = { name: 'bookmarks.kml', bytes: readImportFixture('bookmarks.kml') };
  const backupFile = { name: 'backup.zip', bytes: buildBackupArchive([createPlace()]) };

  await addPlaceFromLinkWithPhoto();
  await selectTab('Map');
  await triggerReminder();
  await shareVisitAndDeletePlace();
  await transferFile(importFile, [/^Import from another app/, 'Import 1 place', 'Show my places']);
  await transferFile(backupFile, [/^Restore a backup/, 'Restore', 'Show my places']);
  await transferFile(null, [/^Back up/, 'Save to folder', /^KML/, 'Share', 'Close', 'Back']);
  await lockAndUnlockApp();
}

test('no feature other than search and sync sends a request', async () => {
  await runOfflineFeatures();

  expect(getRequestedOrigins()).toEqual(new Set());
});

test('with every feature in use, requests go only to the geocoder and the sync server', async () => {
  const syncServer = await startTestServer();

  await addPlaceBySearch();
  await runOfflineFeatures();
  await connectToServer(syncServer.url);

  expect(getRequestedOrigins()).toEqual(new Set([geocoderOrigin, new URL(syncServer.url).origin]));
});

test('the geocoder receives no sync credentials', async () => {
  await connectToServer((await startTestServer()).url);
  await pressButton('Back');

  await addPlaceBySearch();

  const geocoderRequest = sentRequests.find(({ url }) => url.startsWith(geocoderOrigin));
  expect(geocoderRequest.headers).not.toHaveProperty('authorization');
});

// MapLibre loads these URLs natively, where the tests above cannot see them.
test('the map style names no network URL', async () => {
  await selectTab('Map');

  expect(JSON.stringify(getMap().props.mapStyle)).not.toMatch(/https?:/);
});

test('About leads to the Privacy screen', async () => {
  await selectTab('Settings');
  await pressButton('About');

  await pressButton(/^Privacy/);

  expect(screen.getByRole('heading', { name: 'What leaves this phone' })).toBeVisible();
});
