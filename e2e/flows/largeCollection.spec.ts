import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getButton, openPlace } from '../support/userActions';

test('a list beneath another screen keeps only its visible rows mounted', async ({ page }) => {
  await openApp(page, { seed: 1000 });

  await openPlace(page, '');
  await getButton(page, 'Delete place').hover();

  expect(await page.getByRole('button', { includeHidden: true }).count()).toBeLessThan(60);
});
