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
  /** The parts that are inside the window at the current scroll offsets. */
  visibleBoxes: Box[];
  scrollContainer: Element | undefined;
}

function createItem(element: Element, boxes: Box[], isControl: boolean): Item {
  const clipBoxes = [getViewportBox(), ...getAncestry(element).filter(clipsContent).map(getBox)];
  return {
    element,
    isControl,
    visibleBoxes: boxes.flatMap((box) => intersectBoxes([box, ...clipBoxes]) ?? []),
    scrollContainer: getScrollContainers(element, VERTICAL_AXIS)[0],
  };
}

/** A pressable photo or map is a backdrop: text, buttons and system bars lie on it on purpose. */
function isBackdrop(control: Element): boolean {
  return (
    control.querySelector('img, canvas') !== null && removeIconGlyphs(control.textContent) === ''
  );
}

function listVisibleItems({ textRuns, controls }: Scene): Item[] {
  return [
    ...textRuns.map((textRun) => createItem(textRun.element, getTextBoxes(textRun), false)),
    ...controls
      .filter((control) => !isBackdrop(control))
      .map((control) => createItem(control, [getBox(control)], true)),
  ].filter((item) => item.visibleBoxes.length > 0);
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

function hasUnintendedOverlap(first: Item, second: Item): boolean {
  if (isNested(first, second) || isNested(second, first)) return false;
  if (isInToast(first.element) !== isInToast(second.element)) return false;

  return first.visibleBoxes.some((firstBox) =>
    second.visibleBoxes.some((secondBox) => {
      const overlap = intersectBoxes([firstBox, secondBox]);
      if (overlap === null) return false;
      if (first.scrollContainer === second.scrollContainer) return true;
      // Floating buttons and sticky headers may cover content that can be scrolled clear.
      return (
        !canScrollClear(first, overlap, secondBox) && !canScrollClear(second, overlap, firstBox)
      );
    }),
  );
}

export function findOverlaps(scene: Scene): string[] {
  const items = listVisibleItems(scene);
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

  return listVisibleItems(scene)
    .filter(isBeneathSystemBar)
    .map(({ element }) => `${describeElement(element)} is beneath a system bar`);
}
