// This directory is bundled and runs inside the audited page.
import { findClippedContent, findHorizontalOverflow } from './clippingRules';
import {
  findSmallTouchTargets,
  findUnlabelledControls,
  findUnreachableControls,
} from './controlRules';
import { findOverlaps, findSafeAreaIntrusions } from './overlapRules';
import { captureScene, type AuditOptions, type Rule } from './scene';
import { findBrokenWords, findTruncatedText, findUnscaledText } from './textRules';

declare global {
  interface Window {
    /** Returns one `<rule name>: <message>` line for each violation. */
    findLayoutViolations(options: AuditOptions): string[];
  }
}

const RULES: Record<string, Rule> = {
  truncated: findTruncatedText,
  clipped: findClippedContent,
  'broken-word': findBrokenWords,
  unscaled: findUnscaledText,
  overlap: findOverlaps,
  'horizontal-overflow': findHorizontalOverflow,
  'safe-area': findSafeAreaIntrusions,
  unreachable: findUnreachableControls,
  'touch-target': findSmallTouchTargets,
  unlabelled: findUnlabelledControls,
};

window.findLayoutViolations = (options) => {
  const scene = captureScene(options);
  return Object.entries(RULES).flatMap(([ruleName, findViolations]) =>
    findViolations(scene).map((message) => `${ruleName}: ${message}`),
  );
};
