import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Locates the title of a notice or toast, or a field's error. */
export function getAlert(page: Page, text: string): Locator {
  return page.getByRole('alert').filter({ hasText: text });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  const options = { name: label, exact: true };
  await page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).fill(text);
}

/** Opens a place's detail screen directly, because its row may not be mounted in the list. */
export async function openPlace(page: Page, namePrefix: string): Promise<void> {
  await page.evaluate((prefix) => {
    const { stores, navigationRef } = window.someplace;
    const entry = stores.places
      .getState()
      .entries.find(({ place }) => place.name.startsWith(prefix));
    if (!entry) throw new Error(`No place name starts with "${prefix}"`);
    navigationRef.navigate('PlaceDetail', { placeId: entry.place.id });
  }, namePrefix);
}

export async function disconnectNetwork(page: Page): Promise<void> {
  await page.evaluate(() => window.someplace.fakes.network.state.setState({ isConnected: false }));
}
