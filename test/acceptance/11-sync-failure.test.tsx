import { screen } from '@testing-library/react-native';

import { createPlace } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { connectToServer, pressAndWaitForRequests } from '../support/syncActions';
import { enterText, pressButton, queryPlaceRow, selectTab } from '../support/userActions';
import { startTestServer } from '../support/webdav/syncFixture';

async function renderConnectedApp() {
  const app = await renderApp({ places: [createPlace({ name: 'Night Owl' })] });
  await connectToServer((await startTestServer()).url);
  return app;
}

async function syncWithWrongPassword() {
  await enterText('App password', 'wrong password');
  await pressAndWaitForRequests('Sync now');
  await pressButton('Back');
}

test('a wrong password shows "Authentication failed" in Settings', async () => {
  await renderConnectedApp();

  await syncWithWrongPassword();

  expect(screen.getByRole('button', { name: 'Sync, Authentication failed' })).toBeOnTheScreen();
});

test('a wrong password leaves the local list unchanged', async () => {
  const { placeRepository } = (await renderConnectedApp()).services;
  const expectedPlaces = await placeRepository.getPlaces();

  await syncWithWrongPassword();
  await selectTab('Places');

  expect(queryPlaceRow('Night Owl')).toBeOnTheScreen();
  expect(await placeRepository.getPlaces()).toEqual(expectedPlaces);
});
