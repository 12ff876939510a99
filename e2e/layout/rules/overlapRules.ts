import {
  clipsContent,
  describeElement,
  getAncestry,
  getScrollContainers,
  removeIconGlyphs,
} from './elements';
import {
  containsBox,
  getBox,
  getViewportBox,
  intersectBoxes,
  TOLERANCE_PX,
  VERTICAL_AXIS,
  type Box,
} from './geometry';
import { getTextBoxes, isInToast, type Scene } from './scene';

interface Item {
  element: Element;
  isControl: boolean;
  isInToast: boolean;
  scrollContainer: Element | undefined;
  /** Includes the parts that are scrolled out of view. */
  contentBoxes: Box[];
  visibleBoxes: Box[];
}

function clipBoxes(boxes: Box[], clippingElements: Element[]): Box[] {
  const bounds = clippingElements.map(getBox);
  return boxes.flatMap((box) => intersectBoxes([box, ...bounds]) ?? []);
}

function createItem(element: Element, boxes: Box[], isControl: boolean): Item {
  const [scrollContainer] = getScrollContainers(element, VERTICAL_AXIS);
  const clippingAncestors = getAncestry(element).filter(clipsContent);
  const innerAncestors = clippingAncestors.filter(
    (ancestor) => !ancestor.contains(scrollContainer ?? null),
  );
  return {
    element,
    isControl,
    isInToast: isInToast(element),
    scrollContainer,
    contentBoxes: clipBoxes(boxes, innerAncestors),
    visibleBoxes: clipBoxes(boxes, clippingAncestors),
  };
}

/** A pressable photo or map is a backdrop: text, buttons and system bars lie on it on purpose. */
function isBackdrop(control: Element): boolean {
  return (
    control.querySelector('img, canvas') !== null && removeIconGlyphs(control.textContent) === ''
  );
}

function listItems({ textRuns, controls }: Scene): Item[] {
  return [
    ...textRuns.map((textRun) => createItem(textRun.element, getTextBoxes(textRun), false)),
    ...controls
      .filter((control) => !isBackdrop(control))
      .map((control) => createItem(control, [getBox(control)], true)),
  ];
}

/** Returns whether scrolling can move the `covered` part of `item` out from beneath `cover`. */
function canScrollClear({ scrollContainer }: Item, covered: Box, cover: Box): boolean {
  if (scrollContainer === undefined) return false;
  const { scrollTop, scrollHeight, clientHeight } = scrollContainer;
  const remainingDistance = scrollHeight - clientHeight - scrollTop;
  const containerBox = getBox(scrollContainer);
  const canClearAbove =
    cover.top > containerBox.top && remainingDistance + TOLERANCE_PX >= covered.bottom - cover.top;
  const canClearBelow =
    cover.bottom < containerBox.bottom && scrollTop + TOLERANCE_PX >= cover.bottom - covered.top;
  return canClearAbove || canClearBelow;
}

/** A label inside its button, or a button that lies wholly on a larger one. */
function isNested(outer: Item, inner: Item): boolean {
  return (
    outer.element.contains(inner.element) ||
    (outer.isControl &&
      inner.isControl &&
      containsBox(getBox(outer.element), getBox(inner.element)))
  );
}

function hasLastingOverlap(first: Item, second: Item): boolean {
  if (first.scrollContainer === second.scrollContainer) {
    return first.contentBoxes.some((firstBox) =>
      second.contentBoxes.some((secondBox) => intersectBoxes([firstBox, secondBox]) !== null),
    );
  }
  // Floating buttons and toolbars may cover content that can be scrolled clear.
  return first.visibleBoxes.some((firstBox) =>
    second.visibleBoxes.some((secondBox) => {
      const overlap = intersectBoxes([firstBox, secondBox]);
      return (
        overlap !== null &&
        !canScrollClear(first, overlap, secondBox) &&
        !canScrollClear(second, overlap, firstBox)
      );
    }),
  );
}

function hasUnintendedOverlap(first: Item, second: Item): boolean {
  return (
    first.isInToast === second.isInToast &&
    hasLastingOverlap(first, second) &&
    !isNested(first, second) &&
    !isNested(second, first)
  );
}

export function findOverlaps(scene: Scene): string[] {
  const items = listItems(scene);
  return items.flatMap((first, index) =>
    items
      .slice(index + 1)
      .filter((second) => hasUnintendedOverlap(first, second))
      .map((second) => `${describeElement(first.element)} and ${describeElement(second.element)}`),
  );
}

export function findSafeAreaIntrusions(scene: Scene): string[] {
  const viewport = getViewportBox();
  const systemBars = [
    { ...viewport, bottom: scene.safeAreaInsets.top },
    { ...viewport, top: viewport.bottom - scene.safeAreaInsets.bottom },
  ];

  function isBeneathSystemBar(item: Item): boolean {
    return systemBars.some((systemBar) =>
      item.visibleBoxes.some((box) => {
        const overlap = intersectBoxes([box, systemBar]);
        if (overlap === null || canScrollClear(item, overlap, systemBar)) return false;
        // A large control may extend to the edge of the screen.
        const freeHeight = box.bottom - box.top - (overlap.bottom - overlap.top);
        return !item.isControl || freeHeight < scene.minTouchTargetSize;
      }),
    );
  }

  return listItems(scene)
    .filter(isBeneathSystemBar)
    .map(({ element }) => `${describeElement(element)} is beneath a system bar`);
}
