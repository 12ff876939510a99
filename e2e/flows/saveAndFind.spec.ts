import { openManualTab, searchForPlace } from '../support/formActions';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';
import { enterText, getButton, pressButton } from '../support/userActions';

async function addPlaceBySearch(page) {
  await searchForPlace(page, 'fado');
  await pressButton(page, /^Museu do Fado,/);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

async function addPlaceManually(page) {
  await openManualTab(page);
  await enterText(page, 'Name', 'Harbor Noodle Bar');
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await pressButton(page, 'Country: not set');
  await enterText(page, 'Search countries', 'singa');
  await page.getByRole('radio', { name: 'Singapore' }).click();
  await enterText(page, 'Note', 'try the laksa');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

test('places added by search and by hand are found after a reload', async ({ page }) => {
  const rows = getButton(page, /^(Museu do Fado|Harbor Noodle Bar),/);
  await openApp(page);
  await addPlaceBySearch(page);
  await addPlaceManually(page);

  await page.reload();

  await test.step('by country', async () => {
    await enterText(page, 'Search your places', 'portugal');
    await expect(rows).toHaveText([/Museu do Fado/]);
  });
  await test.step('by text', async () => {
    await enterText(page, 'Search your places', 'LAKSA');
    await expect(rows).toHaveText([/Harbor Noodle Bar/]);
  });
  await test.step('by category', async () => {
    await pressButton(page, 'Clear search');
    await page.getByRole('checkbox', { name: 'Museum' }).click();
    await expect(rows).toHaveText([/Museu do Fado/]);
  });
});
