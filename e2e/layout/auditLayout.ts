import { test, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import path from 'node:path';

import { forEachScrollPage } from '../support/scrolling';
import type { AuditOptions } from './rules/scene';

// The rules also measure content that is scrolled out of view, so only a virtualized list needs
// more than its start and its end.
const DEFAULT_MAX_PAGE_COUNT = 2;

const rulesScript = buildSync({
  entryPoints: [path.join(__dirname, 'rules/index.ts')],
  bundle: true,
  write: false,
})
  .outputFiles.map((file) => file.text)
  .join('');

/**
 * Scrolls through the current screen and returns its violations. Each scroll position with a new
 * violation is saved as `<screenshotName>.<page number>.png` in the test's output directory.
 */
export async function auditLayout(
  page: Page,
  options: AuditOptions,
  screenshotName: string,
  maxPageCount = DEFAULT_MAX_PAGE_COUNT,
): Promise<string[]> {
  await page.evaluate(rulesScript);
  const violations = new Set<string>();
  await forEachScrollPage(page, maxPageCount, async (pageNumber) => {
    const previousCount = violations.size;
    const found = await page.evaluate((options) => window.findLayoutViolations(options), options);
    found.forEach((violation) => violations.add(violation));
    if (violations.size > previousCount) {
      await page.screenshot({
        path: test.info().outputPath(`${screenshotName}.${pageNumber}.png`),
      });
    }
  });
  return [...violations];
}
