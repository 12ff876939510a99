import { screen } from '@testing-library/react-native';

import { createPlace } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { connectToServer, openSyncScreen, pressAndWaitForRequests } from '../support/syncActions';
import { openPlace, pressButton, queryPlaceRow, selectTab } from '../support/userActions';
import { startTestServer } from '../support/webdav/syncFixture';

async function returnToPlaces() {
  await pressButton('Back');
  await selectTab('Places');
}

test('a place deleted on device A is gone on device B after both have synced', async () => {
  const server = await startTestServer();
  const places = [createPlace({ name: 'Night Owl' }), createPlace({ name: 'City Museum' })];
  const { device: deviceB } = await renderApp({ places });
  await connectToServer(server.url);
  screen.unmount();

  await renderApp();
  await connectToServer(server.url);
  await returnToPlaces();
  await openPlace('Night Owl');
  await pressButton('Delete place');
  await pressButton('Delete');
  await openSyncScreen();
  await pressAndWaitForRequests('Sync now');
  screen.unmount();

  await renderApp({ device: deviceB });
  await openSyncScreen();
  await pressAndWaitForRequests('Sync now');
  await returnToPlaces();

  expect(queryPlaceRow('Night Owl')).toBeNull();
  expect(queryPlaceRow('City Museum')).toBeOnTheScreen();
});
