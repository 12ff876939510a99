import type { Page } from '@playwright/test';

import { getHeading } from './userActions';

/** Chooses a country in the sheet that a section header opens, and waits for the sheet to close. */
export async function jumpToCountry(page: Page, countryName: string): Promise<void> {
  // The sticky copy of the header covers the original and receives the click.
  await getHeading(page, /, [\d,]+ places?$/)
    .first()
    .click({ force: true });
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: countryName }).click();
  await sheet.waitFor({ state: 'hidden' });
}
