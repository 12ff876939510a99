import { jumpToCountry } from '../support/listActions';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getButton, getHeading, openPlace } from '../support/userActions';
import { waitForStableLayout } from '../support/waitForStableLayout';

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
