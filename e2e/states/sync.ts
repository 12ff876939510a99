import type { Page } from '@playwright/test';

import type { ScreenState } from '../support/screenStates';
import {
  connectToServer,
  enterAccount,
  HTTP_ERROR_PATTERN,
  openSyncScreen,
  startServerForPage,
} from '../support/syncActions';
import {
  disconnectNetwork,
  enterText,
  getAlert,
  getButton,
  getHeading,
  pressButton,
} from '../support/userActions';

async function connectToNewServer(page: Page) {
  await connectToServer(page, (await startServerForPage(page)).url);
}

async function syncWithWrongPassword(page: Page) {
  await connectToNewServer(page);
  await enterText(page, 'App password', 'wrong password');
  await pressButton(page, 'Sync now');
  await getAlert(page, 'Authentication failed').waitFor();
}

/** The mock sends no request to the typed URL and never settles. */
async function startMockedConnectionTest(page: Page) {
  await page.evaluate(() => {
    window.someplace.services.syncService.testConnection = () => new Promise(() => {});
  });
  await pressButton(page, 'Test connection');
}

const syncStates: ScreenState[] = [
  {
    name: 'not-connected',
    setUp: openSyncScreen,
    getSubject: (page) => getAlert(page, 'Same places on all your devices'),
  },
  {
    name: 'invalid-nextcloud-page',
    async setUp(page) {
      await openSyncScreen(page);
      await enterText(page, 'Server URL', 'http://cloud.example.org/apps/files/?dir=/Trips');
      await startMockedConnectionTest(page);
    },
    getSubject: (page) => getAlert(page, 'Enter your username.'),
  },
  {
    name: 'cleartext-confirmation',
    async setUp(page) {
      await enterAccount(page, 'http://nas.local/places');
      await startMockedConnectionTest(page);
    },
    getSubject: (page) => getHeading(page, 'Connect without encryption?'),
  },
  {
    name: 'testing',
    async setUp(page) {
      await enterAccount(page, 'https://cloud.example.org/dav/places');
      await startMockedConnectionTest(page);
    },
    getSubject: (page) => getAlert(page, 'Testing the connection'),
  },
  {
    name: 'connected',
    setUp: connectToNewServer,
    getSubject: (page) => getAlert(page, 'Sync is on'),
  },
  {
    name: 'syncing',
    async setUp(page) {
      await connectToNewServer(page);
      await page.evaluate(() =>
        window.someplace.stores.sync.setState({
          progress: { phase: 'downloadingPhotos', completedCount: 412, totalCount: 1250 },
        }),
      );
    },
    getSubject: (page) => page.getByRole('progressbar', { name: 'Photos' }),
  },
  {
    name: 'offline',
    async setUp(page) {
      await connectToNewServer(page);
      await disconnectNetwork(page);
    },
    getSubject: (page) => getAlert(page, 'You’re offline'),
  },
  {
    name: 'failed',
    setUp: syncWithWrongPassword,
    getSubject: (page) => getAlert(page, 'Authentication failed'),
  },
  {
    name: 'failed-settings-row',
    async setUp(page) {
      await syncWithWrongPassword(page);
      await pressButton(page, 'Back');
    },
    getSubject: (page) => getButton(page, 'Sync, Authentication failed'),
  },
];

export const states = syncStates.map((state) => ({
  ...state,
  expectedConsolePattern: HTTP_ERROR_PATTERN,
}));
