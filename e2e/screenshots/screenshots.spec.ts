import { test, type Page } from '@playwright/test';
import path from 'node:path';

import { combineDisplays, formatDisplayName } from '../support/display';
import { waitForMap } from '../support/map';
import { loadScreenStates, openScreenState, showStateOnDisplay } from '../support/screenStates';
import { forEachScrollPage } from '../support/scrolling';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_PAGE_COUNT = 4;

const DISPLAYS = combineDisplays(
  ['large-phone', 'small-phone', 'tablet-portrait', 'tablet-landscape'],
  [1, 1.5],
  ['light', 'dark'],
).concat(combineDisplays(['small-phone'], [2], ['light']));

for (const state of loadScreenStates()) {
  test.describe(state.name, () => {
    // The displays of one state share a page, so they run in order in one worker.
    test.describe.configure({ mode: 'serial' });
    let page: Page;

    test.beforeAll(async ({ browser }) => {
      page = await browser.newPage();
      await openScreenState(page, state);
    });

    test.afterAll(() => page.close());

    for (const display of DISPLAYS) {
      const displayName = formatDisplayName(display);

      test(displayName, async () => {
        await showStateOnDisplay(page, state, display);
        await waitForMap(page);

        await forEachScrollPage(page, MAX_PAGE_COUNT, async (pageNumber) => {
          const fileName = `${state.name}.${pageNumber}.png`;
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, displayName, fileName) });
        });
      });
    }
  });
}
