import type { Page } from '@playwright/test';

import { SYNC_LOGIN } from '../../dev/syncLogin';
import { startMemoryServer, type MemoryServer } from '../../test/support/webdav/memoryServer';
import { enterText, getAlert, pressButton, selectTab } from './userActions';

/** Chromium logs each 4xx response, such as the 404 for a places.json that does not exist yet. */
export const HTTP_ERROR_PATTERN = /Failed to load resource: .* status of 40[14]/;

/** Starts an in-memory server that closes with `page`. */
export async function startServerForPage(page: Page): Promise<MemoryServer> {
  const server = await startMemoryServer();
  page.once('close', server.close);
  return server;
}

export async function openSyncScreen(page: Page): Promise<void> {
  await selectTab(page, 'Settings');
  await pressButton(page, /^Sync, /);
}

export async function enterAccount(page: Page, url: string): Promise<void> {
  await openSyncScreen(page);
  await enterText(page, 'Server URL', url);
  await enterText(page, 'Username', SYNC_LOGIN.username);
  await enterText(page, 'App password', SYNC_LOGIN.password);
}

export async function connectToServer(page: Page, url: string): Promise<void> {
  await enterAccount(page, url);
  await pressButton(page, 'Sync now');
  await getAlert(page, 'Sync is on').waitFor();
}
