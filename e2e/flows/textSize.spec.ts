import type { Page } from '@playwright/test';

import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getButton, getHeading, selectTab } from '../support/userActions';
import { waitForStableLayout } from '../support/waitForStableLayout';

function getSlider(page: Page) {
  return page.getByRole('slider', { name: 'Text size' });
}

/** Also waits until the slider has measured its track. */
async function openSettings(page: Page) {
  await selectTab(page, 'Settings');
  await getSlider(page).waitFor();
  await waitForStableLayout(page);
}

async function dragSliderToEnd(page: Page) {
  await getSlider(page).hover();
  const { x, y, width, height } = (await getSlider(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 8 });
}

test('the slider stays in position while the preview grows', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  const initialBox = await getSlider(page).boundingBox();

  await dragSliderToEnd(page);

  await expect(page.getByText('Corner Noodle Bar')).toHaveCSS('font-size', '24px');
  expect(await getSlider(page).boundingBox()).toEqual(initialBox);
});

test('a tap on the track sets the size', async ({ page }) => {
  await openApp(page);
  await openSettings(page);

  await getSlider(page).click({ position: { x: 4, y: 22 } });

  await expect(getSlider(page)).toHaveAttribute('aria-valuetext', '85%');
});

test('rows are remeasured after the size changes on another tab', async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await openSettings(page);

  await dragSliderToEnd(page);
  await page.mouse.up();
  await selectTab(page, 'Places');

  await expect(page.getByText('Kissa Madoka')).toHaveCSS('font-size', '24px');
  await expect(async () => {
    const firstRow = (await getButton(page, /^Arashiyama/).boundingBox())!;
    const secondRow = (await getButton(page, /^Kissa Madoka/).boundingBox())!;
    expect(Math.abs(secondRow.y - firstRow.y - firstRow.height)).toBeLessThan(2);
  }).toPass();
});

test('at 150% on a small phone the heading and filters scroll away', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { seed: 'sample', textScale: 1.5 });

  await getHeading(page, 'Places').hover();
  await page.mouse.wheel(0, 400);

  await expect(page.getByRole('switch', { name: 'Show visited' })).not.toBeInViewport();
  await expect(page.getByText('Kissa Madoka')).toBeInViewport();
});
