import type { Page } from '@playwright/test';

import { openManualTab } from '../support/formActions';
import { openApp } from '../support/openApp';
import { connectToServer, HTTP_ERROR_PATTERN, startServerForPage } from '../support/syncActions';
import { expect, test as baseTest } from '../support/test';
import { enterText, getButton, pressButton } from '../support/userActions';

const test = baseTest.extend<{ secondPage: Page }>({
  // A browser context has its own storage, like a second device.
  async secondPage({ browser }, runTest) {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

test.use({ expectedConsolePattern: HTTP_ERROR_PATTERN });

function readPlacesWithPhotoHashes(page: Page) {
  return page.evaluate(async () => {
    const { placeRepository, photoFiles } = window.someplace.services;
    const placesById = {};
    for (const { syncedEtagRev, ...place } of await placeRepository.getPlaces()) {
      const bytes = place.photoId && (await photoFiles.readPhoto(place.photoId));
      const photoHash = bytes && new Uint8Array(await crypto.subtle.digest('SHA-1', bytes)).join();
      placesById[place.id] = { ...place, photoHash };
    }
    return placesById;
  });
}

test('a second profile receives every place and photo', async ({ page, secondPage }) => {
  const server = await startServerForPage(page);
  await openApp(page, { seed: 'sample' });
  await openApp(secondPage);

  await connectToServer(page, server.url);
  await connectToServer(secondPage, server.url);

  const places = await readPlacesWithPhotoHashes(secondPage);
  expect(places).toEqual(await readPlacesWithPhotoHashes(page));
  expect(Object.values(places).some(({ photoHash }) => photoHash)).toBe(true);
});

test('a new place reaches the second profile without Sync now', async ({ page, secondPage }) => {
  const server = await startServerForPage(page);
  for (const profilePage of [page, secondPage]) {
    await openApp(profilePage);
    await connectToServer(profilePage, server.url);
  }

  await page.reload();
  await openManualTab(page);
  await enterText(page, 'Name', 'Night Owl');
  await pressButton(page, 'Save');
  await expect.poll(() => server.files.size).toBe(1);
  await secondPage.reload();

  await expect(getButton(secondPage, /^Night Owl/)).toBeVisible();
});
