import { enableLock, lockApp } from '../support/lockActions';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { getButton, openPlace, pressButton } from '../support/userActions';
import { waitForStableLayout } from '../support/waitForStableLayout';

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await enableLock(page);
});

async function openDeleteDialog(page) {
  await openPlace(page, 'Miradouro da Graça');
  await pressButton(page, 'Delete place');
  await expect(getButton(page, 'Delete')).toBeVisible();
}

async function captureLockScreen(page) {
  await lockApp(page);
  await waitForStableLayout(page);
  const screenshot = await page.screenshot();
  await page.evaluate(() => {
    window.someplace.fakes.biometrics.state.setState({ nextResult: 'success' });
  });
  await pressButton(page, 'Retry');
  return screenshot;
}

test('no pixel of the Lock screen depends on what is beneath it', async ({ page }) => {
  const screenshotAboveList = await captureLockScreen(page);

  await openDeleteDialog(page);
  const screenshotAboveDialog = await captureLockScreen(page);

  expect(screenshotAboveDialog.equals(screenshotAboveList)).toBe(true);
});

test('a keyboard cannot focus a button beneath the lock', async ({ page }) => {
  await openDeleteDialog(page);
  await lockApp(page);
  const deleteButton = page.getByRole('button', {
    name: 'Delete',
    exact: true,
    includeHidden: true,
  });

  await deleteButton.last().focus();

  await expect(deleteButton.last()).not.toBeFocused();
});
