import type { Page } from '@playwright/test';

import { pressButton, selectTab } from './userActions';

export async function openReminderSetup(page: Page): Promise<void> {
  await selectTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Nearby reminders' }).click();
}

export async function enableReminders(page: Page): Promise<void> {
  await openReminderSetup(page);
  await pressButton(page, 'Continue');
}
