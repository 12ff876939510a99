import { screen } from '@testing-library/react-native';

import { createPlace } from '../test/support/factories';
import { createTestDevice, renderApp } from '../test/support/renderApp';
import {
  navigateTo,
  performAction,
  pressButton,
  pressControl,
  queryPlaceRow,
  selectTab,
} from '../test/support/userActions';
import { navigationRef } from './navigation/navigationRef';

const places = [createPlace({ name: 'Night Owl' })];

describe('when the database cannot be opened', () => {
  let sqlite;
  let stopFailing;

  beforeEach(async () => {
    const { device, restartApp } = await renderApp({ places });
    sqlite = device.sqlite;
    stopFailing = sqlite.failStatements(/user_version/, 'disk I/O error');
    sqlite.statements.length = 0;
    await restartApp();
  });

  test('an error screen is shown', () => {
    expect(screen.getByRole('heading', { name: 'Couldn’t open your places' })).toBeOnTheScreen();
  });

  test('nothing is written', () => {
    expect(sqlite.statements.filter((sql) => !sql.startsWith('PRAGMA'))).toEqual([]);
  });

  test('Retry opens the existing places', async () => {
    stopFailing();

    await pressButton('Retry');

    expect(queryPlaceRow('Night Owl')).toBeOnTheScreen();
  });
});

test('the recovery screen leads back to Places after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ device: createTestDevice({ appInfo: undefined }), places });
  await navigateTo('About');

  await pressButton('Back to Places');

  expect(queryPlaceRow('Night Owl')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('the theme survives a restart', async () => {
  const { restartApp } = await renderApp();
  await selectTab('Settings');
  await pressControl('radio', 'Dark');

  await restartApp();
  await selectTab('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('About links to the source code', async () => {
  const { device } = await renderApp();
  await selectTab('Settings');
  await pressButton('About');

  await pressControl('link', /^Source code/);

  expect(device.linking.openUrl).toHaveBeenCalledWith(device.appInfo.sourceUrl);
});

test.each([
  ['PlaceForm', undefined],
  ['PinPicker', { initialPin: null, category: 'cafe' }],
])('the back swipe of %s starts only at the edge', async (routeName, params) => {
  await renderApp();

  await navigateTo(routeName, params);

  expect(navigationRef.getCurrentOptions()).toMatchObject({ fullScreenGestureEnabled: false });
});

test('after a background launch, the theme is applied when the app becomes active', async () => {
  const device = createTestDevice();
  device.appState.setStatus('background');
  await renderApp({ device, settings: { theme: 'dark' } });
  const applyTheme = jest.spyOn(device.systemUi, 'applyTheme');

  await performAction(() => device.appState.setStatus('active'));

  expect(applyTheme).toHaveBeenCalledWith('dark', expect.any(String));
});
