import { enableReminders } from '../support/reminderActions';
import { expect, test } from '../support/test';
import { getHeading, pressButton } from '../support/userActions';

// The preview shows its dev panel only in a wide window.
test.use({ viewport: { width: 1200, height: 900 } });

test('moving the user in the dev panel shows a banner that opens the place', async ({ page }) => {
  await page.goto('/?seed=sample');
  await enableReminders(page);
  await page.getByLabel('Place with a reminder').selectOption({ label: 'Livraria Lello' });
  await pressButton(page, 'Move to 100 m from it');

  await pressButton(page, /Livraria Lello is nearby/);

  await expect(getHeading(page, 'Livraria Lello')).toBeVisible();
});
