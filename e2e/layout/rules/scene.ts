import { getAncestry } from './elements';
import type { Box } from './geometry';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];

export const CONTROL_SELECTOR = [
  'a[href], button, input, textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

export interface AuditOptions {
  minFontSize: number;
  minTouchTargetSize: number;
  safeAreaInsets: { top: number; bottom: number };
}

export interface Word {
  text: string;
  /** One box for each line or text direction that the word spans. */
  boxes: Box[];
}

export interface TextRun {
  element: Element;
  words: Word[];
}

/** What the user can currently see or scroll to. */
export interface Scene extends AuditOptions {
  textRuns: TextRun[];
  controls: Element[];
}

/** Returns one message for each violation. */
export type Rule = (scene: Scene) => string[];

/**
 * A screen beneath the top one, a dismissed toast or the sticky copy of a section header. Icons are
 * aria-hidden too, but do not span the window.
 */
function isInactiveLayer(element: Element): boolean {
  return element.ariaHidden === 'true' && element.clientWidth === window.innerWidth;
}

function isDisplayed(element: Element): boolean {
  return (
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !getAncestry(element).some(isInactiveLayer)
  );
}

// Words are measured separately because the space at a line break hangs outside its container.
function measureWords(node: Node, fontSize: number): Word[] {
  const range = document.createRange();
  return Array.from((node.textContent ?? '').matchAll(/\S+/g), ({ 0: text, index }) => {
    range.setStart(node, index);
    range.setEnd(node, index + text.length);
    // A client rect includes the font's leading, so it is reduced to the em box.
    const boxes = Array.from(range.getClientRects(), ({ left, right, top, height }) => ({
      left,
      right,
      top: top + (height - fontSize) / 2,
      bottom: top + (height + fontSize) / 2,
    }));
    return { text, boxes };
  });
}

function measureTextRun(element: Element): TextRun {
  const fontSize = parseFloat(getComputedStyle(element).fontSize);
  const textNodes = Array.from(element.childNodes).filter((node) => node instanceof Text);
  return { element, words: textNodes.flatMap((node) => measureWords(node, fontSize)) };
}

/** A toast covers the screen on purpose. The test id is set by react-native-toast-message. */
export function isInToast(element: Element): boolean {
  return element.closest('[data-testid=toastAnimatedContainer]') !== null;
}

export function getTextBoxes({ words }: TextRun): Box[] {
  return words.flatMap((word) => word.boxes);
}

export function captureScene(options: AuditOptions): Scene {
  const modals = Array.from(document.querySelectorAll('[aria-modal=true]'));
  const root = modals.findLast(isDisplayed) ?? document.body;
  return {
    ...options,
    textRuns: Array.from(root.querySelectorAll(':not(textarea)'), measureTextRun).filter(
      ({ element, words }) => words.length > 0 && isDisplayed(element),
    ),
    controls: Array.from(root.querySelectorAll(CONTROL_SELECTOR)).filter(
      (element) => isDisplayed(element) && element.closest('[aria-hidden=true]') === null,
    ),
  };
}
