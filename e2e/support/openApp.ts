import type { Page } from '@playwright/test';

import type { ColorScheme } from '../../src/constants/colors';

/** URL parameters of the preview. */
export interface OpenAppOptions {
  /** A named data set or a number of generated places. Without it, the app starts empty. */
  seed?: 'sample' | 'long-names' | number;
  theme?: ColorScheme;
  textScale?: number;
  systemFontScale?: number;
  insets?: 'notch';
}

/** Loads the preview without its dev panel and waits for the first screen. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const parameters = new URLSearchParams({ panel: 'off' });
  for (const [name, value] of Object.entries(options)) parameters.set(name, String(value));
  await page.goto(`/?${parameters}`);
  await page.getByRole('heading').first().waitFor();
}
