import { expect, type Page } from '@playwright/test';

import { LOCK_TIMEOUT_MS } from '../../src/domain/lock';
import { getButton, selectTab } from './userActions';

export async function enableLock(page: Page): Promise<void> {
  await selectTab(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await selectTab(page, 'Places');
}

/** Backgrounds the app until the timeout, reopens it and fails the automatic prompt. */
export async function lockApp(page: Page): Promise<void> {
  await page.evaluate((durationMs) => {
    const { appState, biometrics, clock } = window.someplace.fakes;
    biometrics.state.setState({ nextResult: 'failed' });
    appState.setStatus('background');
    clock.advanceTime(durationMs);
    appState.setStatus('active');
  }, LOCK_TIMEOUT_MS);
  await expect(getButton(page, 'Retry')).toBeEnabled();
}
