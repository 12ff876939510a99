import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';
import { DEVICES } from './e2e/support/display';
import { PREVIEW_URL } from './e2e/support/previewAddress';

// The step after a page load also waits for the app to launch and seed its database.
const STEP_TIMEOUT_MS = 60_000;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 4 * STEP_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: DEVICES['large-phone'].viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'layout',
      testDir: 'e2e/layout',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' }, deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'npx tsx e2e/support/servePreview.ts',
    url: PREVIEW_URL,
    timeout: 600_000,
  },
});
