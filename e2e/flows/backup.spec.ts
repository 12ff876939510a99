import type { Page } from '@playwright/test';

import { chooseFile, downloadFile, openImportExport } from '../support/fileActions';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getHeading, pressButton } from '../support/userActions';

function readStoredData(page: Page) {
  return page.evaluate(async () => {
    const { database, photoFiles } = window.someplace.services;
    const photoHashes = {};
    for (const photoId of await photoFiles.listPhotoIds()) {
      const hash = await crypto.subtle.digest('SHA-256', await photoFiles.readPhoto(photoId));
      photoHashes[photoId] = new Uint8Array(hash).join();
    }
    return database.read(async (connection) => ({
      placeRows: await connection.getAllAsync('SELECT * FROM places ORDER BY id', []),
      photoRows: await connection.getAllAsync('SELECT * FROM photos ORDER BY id', []),
      photoHashes,
    }));
  });
}

async function wipeApp(page: Page) {
  await page.goto('/?panel=off&reset');
  await expect(getHeading(page, 'No places yet')).toBeVisible();
  expect(await readStoredData(page)).toEqual({ placeRows: [], photoRows: [], photoHashes: {} });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await openImportExport(page);
});

test('backup, wipe and restore gives identical places and photo bytes', async ({ page }) => {
  const originalData = await readStoredData(page);
  expect(originalData.photoHashes).not.toEqual({});
  await pressButton(page, /^Back up/);
  const backupFile = await downloadFile(page, 'Save to folder');

  await wipeApp(page);
  await openImportExport(page);
  await chooseFile(page, /^Restore a backup/, backupFile);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Show my places');

  await expect(page.getByText('24 saved')).toBeVisible();
  expect(await readStoredData(page)).toEqual(originalData);
});

test('a shared GeoJSON export holds every place', async ({ page }) => {
  await pressButton(page, /^GeoJSON/);

  const { bytes } = await downloadFile(page, 'Share');

  expect(JSON.parse(bytes.toString()).features).toHaveLength(24);
});
