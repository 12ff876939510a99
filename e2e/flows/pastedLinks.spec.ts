import type { Locator } from '@playwright/test';

import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getHeading, pressButton, selectTab } from '../support/userActions';

const PIN_LINK =
  'https://www.google.com/maps/place/Eiffel+Tower/@48.86,2.33,13z/data=!8m2!3d48.8584!4d2.2945';
const SHORT_LINK = 'https://maps.app.goo.gl/ExampleToken12345';

async function pasteText(field: Locator, text: string) {
  await field.page().evaluate((value) => navigator.clipboard.writeText(value), text);
  await field.press('ControlOrMeta+V');
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add a place');
});

test('a link pasted into the search field becomes a place with a country', async ({ page }) => {
  await pasteText(page.getByRole('searchbox', { name: 'Search for a place' }), PIN_LINK);
  await pressButton(page, 'Use France as the country');
  await pressButton(page, 'Save');

  await expect(getHeading(page, 'Eiffel Tower')).toBeVisible();
  await expect(page.getByText('48.85840, 2.29450')).toBeVisible();
  await expect(page.getByText('🇫🇷 France').filter({ visible: true })).toBeVisible();
});

test('a link pasted into the coordinates field becomes its coordinates', async ({ page }) => {
  await selectTab(page, 'Manual');
  const field = page.getByRole('textbox', { name: 'Coordinates' });

  await pasteText(field, PIN_LINK);

  await expect(field).toHaveValue('48.85840, 2.29450');
});

test('a short link is kept in the note and never requested', async ({ page }) => {
  await pasteText(page.getByRole('searchbox', { name: 'Search for a place' }), SHORT_LINK);

  await selectTab(page, 'Manual');

  await expect(page.getByRole('textbox', { name: /^Note/ })).toHaveValue(SHORT_LINK);
});
