import { describeElement, getAncestry, removeIconGlyphs } from './elements';
import { TOLERANCE_PX } from './geometry';
import type { Scene, Word } from './scene';

const ORDINARY_WORD_PATTERN = /^\p{P}?[\p{Script=Latin}\d]{2,12}\p{P}?$/u;
/** A word wider than this share of the window may be impossible to keep on one line. */
const UNBREAKABLE_WORD_MAX_WIDTH_RATIO = 0.6;

function hasOverflow(element: Element): boolean {
  return (
    element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
    element.scrollHeight > element.clientHeight + TOLERANCE_PX
  );
}

function showsEllipsis(element: Element): boolean {
  const { textOverflow, webkitLineClamp } = getComputedStyle(element);
  return (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') && hasOverflow(element);
}

function hasTruncatedPlaceholder(control: Element): boolean {
  const isField = control instanceof HTMLInputElement || control instanceof HTMLTextAreaElement;
  if (!isField || control.value !== '') return false;
  // A placeholder cannot be measured, but the same text as a value can.
  control.value = control.placeholder;
  const isTruncated = hasOverflow(control);
  control.value = '';
  return isTruncated;
}

export function findTruncatedText({ textRuns, controls }: Scene): string[] {
  return [
    ...textRuns
      .filter(({ element }) => getAncestry(element).some(showsEllipsis))
      .map(({ element }) => `${describeElement(element)} ends in an ellipsis`),
    ...controls
      .filter((control) => control instanceof HTMLTextAreaElement && hasOverflow(control))
      .map((control) => `${describeElement(control)} does not grow with its text`),
    ...controls
      .filter(hasTruncatedPlaceholder)
      .map((control) => `the placeholder of ${describeElement(control)} does not fit`),
  ];
}

function isNeedlesslyBroken({ text, boxes }: Word): boolean {
  const lineCount = new Set(boxes.map((box) => box.top)).size;
  const width = boxes.reduce((sum, box) => sum + box.right - box.left, 0);
  return (
    lineCount > 1 &&
    ORDINARY_WORD_PATTERN.test(text) &&
    width <= window.innerWidth * UNBREAKABLE_WORD_MAX_WIDTH_RATIO
  );
}

/** Finds ordinary words that wrap in the middle because their column should have reflowed. */
export function findBrokenWords({ textRuns }: Scene): string[] {
  return textRuns.flatMap(({ element, words }) =>
    words
      .filter(isNeedlesslyBroken)
      .map((word) => `"${word.text}" is split across lines in ${describeElement(element)}`),
  );
}

export function findUnscaledText({ textRuns, minFontSize }: Scene): string[] {
  return textRuns
    .map(({ element }) => element)
    .filter((element) => element.closest('[aria-hidden=true]') === null)
    .filter((element) => removeIconGlyphs(element.textContent) !== '')
    .filter((element) => parseFloat(getComputedStyle(element).fontSize) < Math.floor(minFontSize))
    .map((element) => `${describeElement(element)} is smaller than ${minFontSize} px`);
}
