import { jumpToCountry } from '../support/listActions';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { enterText, getButton, getHeading, pressButton } from '../support/userActions';

const FIRST_ROW_NAME = /^Arashiyama Bamboo Grove,/;

async function swipeFirstRow(page, distance) {
  const { x, y, width, height } = await getButton(page, FIRST_ROW_NAME).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => openApp(page, { seed: 'sample' }));

test('a swipe to the right marks a place visited', async ({ page }) => {
  await swipeFirstRow(page, 160);

  await expect(getButton(page, FIRST_ROW_NAME)).toHaveAccessibleName(/, visited$/);
});

test('a swipe to the left asks before deleting', async ({ page }) => {
  await swipeFirstRow(page, -160);

  await expect(getHeading(page, 'Delete this place?')).toBeVisible();
});

test('the country sheet jumps to a section', async ({ page }) => {
  await jumpToCountry(page, 'United Kingdom');

  await expect(getHeading(page, /^United Kingdom,/)).toBeInViewport();
});

test('a new query scrolls back to the first match', async ({ page }) => {
  await jumpToCountry(page, 'United Kingdom');
  await expect(getButton(page, FIRST_ROW_NAME)).not.toBeInViewport();

  await enterText(page, 'Search your places', 'a');

  await expect(getButton(page, FIRST_ROW_NAME)).toBeInViewport();
});

test('the search field keeps its focus while a query scrolls the list', async ({ page }) => {
  await jumpToCountry(page, 'United Kingdom');

  await enterText(page, 'Search your places', 'a');
  await expect(getButton(page, FIRST_ROW_NAME)).toBeInViewport();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('no country header remains after sorting by Newest', async ({ page }) => {
  await pressButton(page, 'Sort: By country');

  await page.getByRole('radio', { name: /^Newest/ }).click();

  await expect(page.getByText('Japan', { exact: true })).toBeHidden();
});
