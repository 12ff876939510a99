import type { Page } from '@playwright/test';

import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getButton, openPlace, pressButton } from '../support/userActions';
import { waitForStableLayout } from '../support/waitForStableLayout';

const FITTED_WIDTH = 390;
const STEP_COUNT = 10;

type Point = [x: number, y: number];

test.use({ hasTouch: true });

/** Moves one finger along each path, all at the same time. */
async function dragFingers(page: Page, ...paths: { from: Point; to: Point }[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: from[0] + ((to[0] - from[0]) * step) / STEP_COUNT,
      y: from[1] + ((to[1] - from[1]) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function expectPhotoBox(page: Page, property: 'x' | 'width') {
  const photo = page.getByAltText('Photo of Miradouro da Graça');
  return expect.poll(async () => Math.round((await photo.boundingBox())[property]));
}

async function zoomByDoubleTap(page: Page) {
  await page.mouse.dblclick(195, 422);
  await expectPhotoBox(page, 'width').toBe(FITTED_WIDTH * 2.5);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await openPlace(page, 'Miradouro da Graça');
  await pressButton(page, 'View photo');
  await expectPhotoBox(page, 'width').toBe(FITTED_WIDTH);
  // Gesture handlers are enabled one frame after they mount.
  await waitForStableLayout(page);
});

test('a second double tap undoes the zoom of the first', async ({ page }) => {
  await zoomByDoubleTap(page);

  await page.mouse.dblclick(195, 422);

  await expectPhotoBox(page, 'width').toBe(FITTED_WIDTH);
});

test('spreading two fingers zooms in', async ({ page }) => {
  await dragFingers(
    page,
    { from: [165, 422], to: [45, 422] },
    { from: [225, 422], to: [345, 422] },
  );

  await expectPhotoBox(page, 'width').toBeGreaterThan(FITTED_WIDTH * 1.5);
});

test('swiping down closes the viewer', async ({ page }) => {
  await dragFingers(page, { from: [195, 300], to: [195, 600] });

  await expect(getButton(page, 'View photo')).toBeVisible();
});

test('swiping a zoomed photo pans it as far as its edge', async ({ page }) => {
  await zoomByDoubleTap(page);

  await dragFingers(page, { from: [385, 300], to: [5, 600] });

  await expectPhotoBox(page, 'x').toBe(-FITTED_WIDTH * 1.5);
});
