import type { Page } from '@playwright/test';

import { waitForStableLayout } from './waitForStableLayout';

// Consecutive pages overlap, so that no line is seen only beneath a sticky header.
const PAGE_STEP_RATIO = 0.85;
const SCROLL_FRAME_COUNT = 2;

/** Runs in the page. Returns the tallest vertical scroll container that a finger can reach. */
function findMainScrollContainer(): Element {
  const containers = Array.from(document.querySelectorAll('div')).filter((element) => {
    if (element.scrollHeight <= element.clientHeight + 1) return false;
    if (!['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) return false;
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  containers.sort((left, right) => right.clientHeight - left.clientHeight);
  return containers[0] ?? document.body;
}

/**
 * Scrolls the screen from its start to its end, calls `visitPage` at each position, then restores
 * the scroll offset. Content longer than `maxPageCount` pages is skipped up to its last page.
 */
export async function forEachScrollPage(
  page: Page,
  maxPageCount: number,
  visitPage: (pageNumber: number) => Promise<void>,
): Promise<void> {
  const container = await page.evaluateHandle(findMainScrollContainer);
  const { initialOffset, pageHeight } = await container.evaluate((element) => ({
    initialOffset: element.scrollTop,
    pageHeight: element.clientHeight,
  }));

  /** Returns whether the container moved. */
  async function scrollToOffset(offset: number): Promise<boolean> {
    const hasMoved = await container.evaluate((element, targetOffset) => {
      const previousOffset = element.scrollTop;
      element.scrollTop = Math.min(targetOffset, element.scrollHeight);
      return element.scrollTop !== previousOffset;
    }, offset);
    if (hasMoved) await waitForStableLayout(page, SCROLL_FRAME_COUNT);
    return hasMoved;
  }

  async function scrollToEnd(): Promise<boolean> {
    const hasMoved = await scrollToOffset(Infinity);
    // A virtualized list grows as it measures its last rows.
    if (hasMoved) await scrollToEnd();
    return hasMoved;
  }

  await scrollToOffset(0);
  await visitPage(1);
  for (let pageNumber = 2; pageNumber <= maxPageCount; pageNumber += 1) {
    const offset = Math.round((pageNumber - 1) * pageHeight * PAGE_STEP_RATIO);
    const hasMoved = await (pageNumber === maxPageCount ? scrollToEnd() : scrollToOffset(offset));
    if (!hasMoved) break;
    await visitPage(pageNumber);
  }
  await scrollToOffset(initialOffset);
}
