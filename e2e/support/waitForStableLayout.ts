import type { Page } from '@playwright/test';

// A size change takes several frames to propagate: ResizeObserver, onLayout, then another render.
const DEFAULT_FRAME_COUNT = 4;

/** Resolves once fonts and images have loaded and no element has moved for `frameCount` frames. */
export async function waitForStableLayout(
  page: Page,
  frameCount = DEFAULT_FRAME_COUNT,
): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    function serializeLayout(): string {
      // Activity indicators never stop moving.
      const elements = document.querySelectorAll('body *:not([role=progressbar] *)');
      return Array.from(elements, (element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [x, y, width, height];
      }).join();
    }

    function isLoading(): boolean {
      return (
        document.fonts.status === 'loading' ||
        Array.from(document.images).some((image) => !image.complete && image.loading !== 'lazy')
      );
    }

    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      // onLayout is delivered from a timer, which a busy page can postpone for many frames.
      await new Promise((resolve) => setTimeout(resolve));
      const layout = serializeLayout();
      stableFrameCount = layout === previousLayout && !isLoading() ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, frameCount);
}
