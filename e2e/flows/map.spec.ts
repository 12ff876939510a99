import type { Page } from '@playwright/test';

import { DEFAULT_PLACE_FIELDS } from '../../src/domain/place';
import { LISBON, offsetNorth } from '../../test/support/factories';
import { getDrawnFeatures, getMap, moveMap, pressFirstFeature, waitForMap } from '../support/map';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getHeading, pressButton, selectTab } from '../support/userActions';

async function openMap(page: Page, places) {
  await openApp(page);
  for (const place of places) {
    await page.evaluate((fields) => window.someplace.services.placeService.addPlace(fields), {
      ...DEFAULT_PLACE_FIELDS,
      name: 'Night Owl',
      ...place,
    });
  }
  await selectTab(page, 'Map');
  await waitForMap(page);
}

async function getDrawnNames(page: Page, layerId: string) {
  return (await getDrawnFeatures(page, layerId)).map((feature) => feature.name);
}

async function countDrawnPlaces(page: Page) {
  const pins = await getDrawnFeatures(page, 'pins');
  const clusters = await getDrawnFeatures(page, 'clusters');
  return clusters.reduce((count, cluster) => count + cluster.point_count, pins.length);
}

async function expectLisbonCoordinates(page: Page) {
  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue(
    /^38\.716\d+, .9\.131/,
  );
}

test('the basemap draws a country and its capital without a request to another host', async ({
  page,
  pageProblems,
}) => {
  await openMap(page, []);

  await moveMap(page, { center: LISBON, zoom: 5 });

  expect(await getDrawnNames(page, 'country-labels')).toContain('Portugal');
  expect(await getDrawnNames(page, 'capital-labels')).toContain('Lisbon');
  expect(pageProblems).toEqual([]);
});

test('a close view labels the districts', async ({ page }) => {
  await openMap(page, [LISBON]);

  expect(await getDrawnNames(page, 'district-labels')).toContain('Alfama');
});

test('a pin leads to its place through the callout', async ({ page }) => {
  await openMap(page, [LISBON]);

  await pressFirstFeature(page, 'pins');
  await pressButton(page, /^Night Owl,/);

  await expect(getHeading(page, 'Night Owl')).toBeVisible();
});

test('pressing a cluster separates its pins', async ({ page }) => {
  await openMap(page, [LISBON, offsetNorth(LISBON, 20)]);

  await pressFirstFeature(page, 'clusters');

  await expect.poll(() => getDrawnFeatures(page, 'pins')).toHaveLength(2);
});

test('places at the same coordinates open in a paged callout', async ({ page }) => {
  await openMap(page, [LISBON, LISBON, LISBON]);

  await pressFirstFeature(page, 'clusters');

  await expect(page.getByText('1 of 3 here')).toBeVisible();
});

test('the first view shows pins on both sides of the antimeridian', async ({ page }) => {
  await openMap(page, [
    { lat: -16.8, lng: 179.9 },
    { lat: -16.8, lng: -179.9 },
  ]);

  expect(await getDrawnFeatures(page, 'pins')).toHaveLength(2);
});

test('a pin draws whatever the script of its name', async ({ page }) => {
  const names = ['浅草寺', '경복궁', 'خان الخليلي', 'ताज महल', 'ላሊበላ', '🍹'];

  await openMap(
    page,
    names.map((name, index) => ({ name, ...offsetNorth(LISBON, index * 500) })),
  );

  expect(await getDrawnFeatures(page, 'pins')).toHaveLength(names.length);
});

test('pins draw when the tiles are unavailable', async ({ page }) => {
  await openMap(page, [LISBON]);

  await page.evaluate(() =>
    window.someplace.fakes.mapRenderer.state.setState({ areTilesAvailable: false }),
  );

  await expect(getHeading(page, 'The map couldn’t load')).toBeVisible();
  expect(await getDrawnFeatures(page, 'pins')).toHaveLength(1);
});

test('a long press opens the form with the pressed coordinates', async ({ page }) => {
  await openMap(page, []);
  await moveMap(page, { center: LISBON, zoom: 14 });

  await getMap(page).hover();
  await page.mouse.down();

  await expectLisbonCoordinates(page);
});

test('the pin picker returns the pressed coordinates to the form', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    window.someplace.navigationRef.navigate('PlaceForm', { initialFields: {} }),
  );
  await pressButton(page, 'Drop a pin');
  await moveMap(page, { center: LISBON, zoom: 14 });

  await getMap(page).click();
  await pressButton(page, 'Use this spot');

  await expectLisbonCoordinates(page);
});

test('a chip filters 5,000 clustered pins', async ({ page }) => {
  await openApp(page, { seed: 5000 });
  await selectTab(page, 'Map');
  const unfilteredCount = await countDrawnPlaces(page);

  await page.getByRole('checkbox', { name: 'Café' }).click();

  await expect.poll(() => countDrawnPlaces(page)).toBeLessThan(unfilteredCount / 2);
});
