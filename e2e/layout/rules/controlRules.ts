import { describeElement, getAccessibleName, getScrollContainers } from './elements';
import { AXES, getBox, getCenter, HORIZONTAL_AXIS, VERTICAL_AXIS } from './geometry';
import { CONTROL_SELECTOR, isInToast, type Scene } from './scene';

/**
 * Unlike `scrollIntoView`, this leaves `overflow: hidden` ancestors alone, as a finger does.
 * Returns a function that restores the scroll offsets.
 */
function scrollToCenter(element: Element): () => void {
  const restoreCallbacks = AXES.flatMap((axis) =>
    getScrollContainers(element, axis).map((container) => {
      const previousOffset = container[axis.scrollOffset];
      container[axis.scrollOffset] +=
        getCenter(getBox(element), axis) - getCenter(getBox(container), axis);
      return () => (container[axis.scrollOffset] = previousOffset);
    }),
  );
  return () => restoreCallbacks.forEach((restoreOffset) => restoreOffset());
}

function isReachable(control: Element): boolean {
  const restoreScrollOffsets = scrollToCenter(control);
  const box = getBox(control);
  const touchedElement = document
    .elementsFromPoint(getCenter(box, HORIZONTAL_AXIS), getCenter(box, VERTICAL_AXIS))
    .find((element) => isInToast(element) === isInToast(control));
  restoreScrollOffsets();
  return control.contains(touchedElement ?? null);
}

/** A sticky header follows the scroll offset a frame later, so it would cover these controls. */
function isScrolledPast(control: Element): boolean {
  return getScrollContainers(control, VERTICAL_AXIS).some(
    (container) =>
      container.scrollTop > 0 && getBox(control).top < getCenter(getBox(container), VERTICAL_AXIS),
  );
}

export function findUnreachableControls({ controls }: Scene): string[] {
  return controls
    .filter((control) => control.ariaDisabled !== 'true' && !isScrolledPast(control))
    .filter((control) => !isInlineLink(control) && !isReachable(control))
    .map((control) => `${describeElement(control)} is covered or cannot be scrolled into view`);
}

/** WCAG exempts a link inside a sentence from the minimum target size. */
function isInlineLink(control: Element): boolean {
  return getComputedStyle(control).display === 'inline';
}

export function findSmallTouchTargets({ controls, minTouchTargetSize }: Scene): string[] {
  return controls
    .filter((control) => !isInlineLink(control))
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) >= minTouchTargetSize) return [];
      return `${describeElement(control)} measures ${Math.round(width)}×${Math.round(height)}`;
    });
}

export function findUnlabelledControls({ controls, textRuns }: Scene): string[] {
  // react-native-web makes every Pressable focusable, with or without a role.
  const pressables = textRuns
    .filter(({ element }) => element.closest(`${CONTROL_SELECTOR}, [aria-hidden=true]`) === null)
    .flatMap(({ element }) => element.closest('[tabindex="0"]:not([role])') ?? []);
  return [
    ...controls
      .filter((control) => getAccessibleName(control) === '')
      .map((control) => `${describeElement(control)} has no label`),
    ...pressables.map((pressable) => `${describeElement(pressable)} has no role`),
  ];
}
