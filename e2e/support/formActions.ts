import type { Page } from '@playwright/test';

import { enterText, openPlace, pressButton, selectTab } from './userActions';

export async function searchForPlace(page: Page, query: string) {
  await pressButton(page, 'Add a place');
  await enterText(page, 'Search for a place', query);
  await page.keyboard.press('Enter');
}

export async function openManualTab(page: Page) {
  await pressButton(page, 'Add a place');
  await selectTab(page, 'Manual');
}

export async function editPlace(page: Page, name: string) {
  await openPlace(page, name);
  await pressButton(page, 'Edit');
}
