import { screen } from '@testing-library/react-native';

import { SYNC_LOGIN } from '../../dev/syncLogin';
import { enterText, pressButton, selectTab } from './userActions';

// These waits include real HTTP requests, which a busy machine delays.
const HTTP_WAIT_OPTIONS = { timeout: 20_000 };

export async function openSyncScreen() {
  await selectTab('Settings');
  await pressButton(/^Sync, /);
}

export async function enterAccount(url: string, { username, password } = SYNC_LOGIN) {
  await enterText('Server URL', url);
  await enterText('Username', username);
  await enterText('App password', password);
}

export function findSyncText(text: string) {
  return screen.findByText(text, {}, HTTP_WAIT_OPTIONS);
}

/** Presses the button and waits until its requests have ended. */
export async function pressAndWaitForRequests(buttonName: 'Sync now' | 'Test connection') {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: buttonName, busy: false }, HTTP_WAIT_OPTIONS);
}

/** Starts on a tab and ends on the Sync screen, after the first sync. */
export async function connectToServer(url: string) {
  await openSyncScreen();
  await enterAccount(url);
  await pressAndWaitForRequests('Sync now');
}
