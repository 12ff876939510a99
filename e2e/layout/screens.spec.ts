import { SIZES } from '../../src/constants/layout';
import {
  EFFECTIVE_TEXT_SCALE_MAX,
  TEXT_SCALE_MAX,
  TEXT_SCALE_MIN,
} from '../../src/constants/limits';
import { TEXT_VARIANTS } from '../../src/constants/typography';
import { combineDisplays, DEVICES, formatDisplayName, SAFE_AREA_INSETS } from '../support/display';
import { loadScreenStates, openScreenState, showStateOnDisplay } from '../support/screenStates';
import { expect, test } from '../support/test';
import { auditLayout } from './auditLayout';

// The theme changes colours only, so one theme covers the layout of both.
const DISPLAYS = combineDisplays(
  ['large-phone', 'small-phone'],
  [TEXT_SCALE_MIN, 1, TEXT_SCALE_MAX, EFFECTIVE_TEXT_SCALE_MAX],
  ['light'],
);

for (const state of loadScreenStates()) {
  test.describe(() => {
    test.use({ expectedConsolePattern: state.expectedConsolePattern });

    test(`${state.name} holds at every size`, async ({ page }) => {
      await openScreenState(page, state);

      const displayNamesByViolation: Record<string, string[]> = {};
      for (const display of DISPLAYS) {
        const displayName = formatDisplayName(display);
        await showStateOnDisplay(page, state, display);

        const options = {
          minFontSize: TEXT_VARIANTS.tab.fontSize * display.effectiveTextScale,
          minTouchTargetSize: SIZES.touchTarget,
          safeAreaInsets: SAFE_AREA_INSETS[DEVICES[display.deviceName].insets],
        };
        const violations = await auditLayout(page, options, displayName, state.maxPageCount);
        for (const violation of violations) {
          (displayNamesByViolation[violation] ??= []).push(displayName);
        }
      }

      const report = Object.entries(displayNamesByViolation).map(
        ([violation, displayNames]) => `${violation} (${displayNames.join(', ')})`,
      );
      expect(report).toEqual([]);
    });
  });
}
