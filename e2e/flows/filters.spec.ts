import type { Page } from '@playwright/test';

import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { selectTab } from '../support/userActions';

function getLastChip(page: Page) {
  return page.getByRole('checkbox', { name: 'Activity' });
}

test.beforeEach(({ page }) => openApp(page, { seed: 'sample' }));

test('a chip selected in the list is in view when the map opens', async ({ page }) => {
  await getLastChip(page).click();

  await selectTab(page, 'Map');

  await expect(getLastChip(page)).toBeInViewport({ ratio: 1 });
});

test('a chip selected on the map is in view in the list', async ({ page }) => {
  await selectTab(page, 'Map');
  await getLastChip(page).click();

  await selectTab(page, 'Places');

  await expect(getLastChip(page)).toBeInViewport({ ratio: 1 });
});
