import { openApp } from '../support/openApp';
import { enableReminders } from '../support/reminderActions';
import { expect, test } from '../support/test';
import { getButton, getHeading, pressButton } from '../support/userActions';

// The preview shows its dev panel only in a wide window.
test.use({ viewport: { width: 1200, height: 900 } });

test('reminders still fire after a reload', async ({ page }) => {
  await page.goto('/?seed=sample');
  await enableReminders(page);
  await page.getByText(/^On for \d+ places/).waitFor();

  await page.reload();

  await page.getByText(/with [1-9]\d* regions registered/).waitFor();
  await page.getByLabel('Place with a reminder').selectOption({ label: 'Livraria Lello' });
  await pressButton(page, 'Move to 100 m from it');
  await expect(getButton(page, /Livraria Lello is nearby/)).toBeVisible();
});

test('a reset restores the defaults of the dev panel', async ({ page }) => {
  await page.goto('/?seed=sample');
  await page.getByLabel('Online').uncheck();

  await pressButton(page, 'Reset to a fresh install');

  await expect(getHeading(page, 'No places yet')).toBeVisible();
  await expect(page.getByLabel('Online')).toBeChecked();
});

test('a second tab waits until the first one closes', async ({ page, context }) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Someplace is open in another tab')).toBeVisible();

  await page.close();

  await expect(getHeading(secondPage, 'No places yet')).toBeVisible();
});
