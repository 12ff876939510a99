import { clipsContent, describeElement, getAncestry, isScrollContainer } from './elements';
import {
  AXES,
  exceedsBox,
  getBox,
  getViewportBox,
  HORIZONTAL_AXIS,
  TOLERANCE_PX,
  type Axis,
  type Box,
} from './geometry';
import { CONTROL_SELECTOR, getTextBoxes, type Scene } from './scene';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';

/** Content that leaves a control or a painted box looks broken even where it is not cut off. */
function boundsContent(element: Element): boolean {
  const { backgroundColor, borderLeftWidth } = getComputedStyle(element);
  return (
    clipsContent(element) ||
    backgroundColor !== TRANSPARENT ||
    borderLeftWidth !== '0px' ||
    element.matches(CONTROL_SELECTOR)
  );
}

/** Returns whether part of `boxes` is outside one of `ancestors` at every scroll offset. */
function isClipped(boxes: Box[], ancestors: Element[], axis: Axis): boolean {
  const [ancestor, ...outerAncestors] = ancestors;
  if (ancestor === undefined) return boxes.some((box) => exceedsBox(box, getViewportBox(), axis));

  const ancestorBox = getBox(ancestor);
  const isOutside = boxes.some((box) => exceedsBox(box, ancestorBox, axis));
  if (!isOutside) return isClipped(boxes, outerAncestors, axis);
  if (!isScrollContainer(ancestor, axis)) return true;

  // Scrolling reveals the content, unless it lies before the scroll origin or the container is
  // itself clipped.
  const scrollOrigin = ancestorBox[axis.start] - ancestor[axis.scrollOffset];
  return (
    boxes.some((box) => box[axis.start] < scrollOrigin - TOLERANCE_PX) ||
    isClipped([ancestorBox], outerAncestors, axis)
  );
}

function isClippedOnAnyAxis(boxes: Box[], parent: Element | null): boolean {
  const ancestors = getAncestry(parent).filter(boundsContent);
  return AXES.some((axis) => isClipped(boxes, ancestors, axis));
}

export function findClippedContent({ textRuns, controls }: Scene): string[] {
  return [
    ...textRuns
      .filter((textRun) => isClippedOnAnyAxis(getTextBoxes(textRun), textRun.element))
      .map(({ element }) => element),
    ...controls
      .filter((control) => getComputedStyle(control).backgroundColor !== TRANSPARENT)
      .filter((control) => isClippedOnAnyAxis([getBox(control)], control.parentElement)),
  ].map((element) => `${describeElement(element)} does not fit its container`);
}

function isBeyondWindow(element: Element, boxes: Box[]): boolean {
  return (
    boxes.some((box) => exceedsBox(box, getViewportBox(), HORIZONTAL_AXIS)) &&
    !getAncestry(element).some((ancestor) => isScrollContainer(ancestor, HORIZONTAL_AXIS))
  );
}

export function findHorizontalOverflow({ textRuns, controls }: Scene): string[] {
  return [
    ...textRuns
      .filter((textRun) => isBeyondWindow(textRun.element, getTextBoxes(textRun)))
      .map(({ element }) => element),
    ...controls.filter((control) => isBeyondWindow(control, [getBox(control)])),
  ].map((element) => `${describeElement(element)} extends past the side of the window`);
}
