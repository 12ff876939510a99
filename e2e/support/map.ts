import type { Locator, Page } from '@playwright/test';

import type { MapCamera } from '../../src/domain/map/camera';

export function getMap(page: Page): Locator {
  return page.locator('.maplibregl-map:visible');
}

/** Resolves once the screen's map, if it has one, has stopped moving and drawn everything. */
export async function waitForMap(page: Page): Promise<void> {
  const credit = page.getByText(/^© OpenStreetMap(, GeoNames)?$/).filter({ visible: true });
  if ((await credit.count()) === 0) return;
  await getMap(page).evaluate(async ({ glMap }) => {
    glMap.triggerRepaint();
    await glMap.once('idle');
  });
}

export async function moveMap(page: Page, camera: MapCamera): Promise<void> {
  await waitForMap(page);
  await getMap(page).evaluate(({ glMap }, options) => void glMap.jumpTo(options), camera);
}

/** Returns the properties and screen position of each feature that a layer has drawn. */
export async function getDrawnFeatures(page: Page, layerId: string) {
  await waitForMap(page);
  return getMap(page).evaluate(
    ({ glMap }, layers) =>
      glMap.queryRenderedFeatures({ layers }).map(({ properties, geometry }) => ({
        ...properties,
        position: glMap.project(geometry.coordinates),
      })),
    [layerId],
  );
}

export async function pressFirstFeature(page: Page, layerId: string): Promise<void> {
  const [{ position }] = await getDrawnFeatures(page, layerId);
  await getMap(page).click({ position });
}
