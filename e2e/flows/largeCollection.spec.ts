import { jumpToCountry } from '../support/listActions';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getButton, getHeading, openPlace } from '../support/userActions';
import { waitForStableLayout } from '../support/waitForStableLayout';

function countVisitedPlaces(page) {
  return page.evaluate(async () => {
    const places = await window.someplace.services.placeRepository.getPlaces();
    return places.filter((place) => place.visited).length;
  });
}

test('a list beneath another screen keeps only its visible rows mounted', async ({ page }) => {
  await openApp(page, { seed: 1000 });

  await openPlace(page, '');
  await getButton(page, 'Delete place').waitFor();
  await waitForStableLayout(page);

  expect(await page.getByRole('button', { includeHidden: true }).count()).toBeLessThan(60);
});

test('the country sheet jumps across thousands of unmeasured rows', async ({ page }) => {
  await openApp(page, { seed: 5000 });

  await jumpToCountry(page, 'New Zealand');

  await expect(getHeading(page, /^New Zealand,/)).toBeInViewport();
});

test('a swipe changes no other place when the list reorders during it', async ({ page }) => {
  await openApp(page, { seed: 1000 });
  await waitForStableLayout(page);
  const initialCount = await countVisitedPlaces(page);
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 12 });

  await page.evaluate(() => window.someplace.stores.filter.getState().setSortOrder('newest'));
  await waitForStableLayout(page);
  await page.mouse.up();
  await waitForStableLayout(page);

  expect(await countVisitedPlaces(page)).toBe(initialCount);
});

test('the visible rows stay in position when places above them are deleted', async ({ page }) => {
  await openApp(page, { seed: 1000 });
  await jumpToCountry(page, 'Portugal');
  const header = getHeading(page, /^Portugal,/);
  await waitForStableLayout(page);
  const initialBox = await header.boundingBox();

  await page.evaluate(async () => {
    const { placeRepository, placeService } = window.someplace.services;
    const places = await placeRepository.getPlaces();
    const ids = places.filter((place) => place.countryCode === 'FR').map((place) => place.id);
    await placeService.deletePlaces(ids);
  });
  await waitForStableLayout(page);

  expect(Math.abs((await header.boundingBox()).y - initialBox.y)).toBeLessThan(2);
});
