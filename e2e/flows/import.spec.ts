import type { Page } from '@playwright/test';

import { buildCsv, readImportFixture } from '../../test/support/importFiles';
import { chooseFile, openImportExport } from '../support/fileActions';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getAlert, getButton, getHeading, pressButton } from '../support/userActions';

const START_BUTTON = /^Import from another app/;

async function importFile(page: Page, name: string, bytes: Uint8Array = readImportFixture(name)) {
  await openApp(page);
  await chooseFile(page, START_BUTTON, { name, bytes });
  await pressButton(page, /^Import [\d,]+ places?$/);
}

for (const [fileName, placeName] of [
  ['takeout-new.json', 'Rijksmuseum'],
  ['bookmarks.kml', '伏見稲荷大社'],
  ['spreadsheet.csv', 'Café Sperl'],
]) {
  test(`a place from ${fileName} is listed after a reload`, async ({ page }) => {
    await importFile(page, fileName);
    await pressButton(page, 'Show my places');

    await page.reload();

    await expect(getButton(page, new RegExp(`^${placeName},`))).toBeVisible();
  });
}

test('importing a file twice adds nothing', async ({ page }) => {
  const name = 'takeout-list.csv';
  await importFile(page, name);
  await pressButton(page, 'Show my places');
  await openImportExport(page);

  await chooseFile(page, START_BUTTON, { name, bytes: readImportFixture(name) });

  await expect(getAlert(page, 'Nothing new')).toBeVisible();
});

test('the review lists every entry of a long group', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, START_BUTTON, { name: 'bars.csv', bytes: buildCsv(300) });
  await pressButton(page, /^New places/);
  await page.getByText('Bar 3', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await page.getByText('Bar 299').isVisible()).toBe(true);
  }).toPass();
});

test('Undo removes an import of 5,000 places', async ({ page }) => {
  await importFile(page, 'bars.csv', buildCsv(5000));

  await pressButton(page, 'Undo import');
  await pressButton(page, 'Remove');

  await expect(getHeading(page, 'No places yet')).toBeVisible();
});

test('a Takeout list row gets its coordinates from a search', async ({ page }) => {
  await importFile(
    page,
    'Want to go.csv',
    Buffer.from('Title,Note,URL\nCity Museum,,https://maps.google.com/?cid=7'),
  );

  await pressButton(page, 'Find locations');
  await pressButton(page, /^City Museum, Attraction/);
  await pressButton(page, /^City Museum, Museum/);
  await pressButton(page, 'Save');

  await expect(page.getByText('1.29000, 103.85000')).toBeVisible();
});
