/** Allows for subpixel rounding. */
export const TOLERANCE_PX = 1;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const HORIZONTAL_AXIS = {
  start: 'left',
  end: 'right',
  overflow: 'overflowX',
  scrollOffset: 'scrollLeft',
} as const;

export const VERTICAL_AXIS = {
  start: 'top',
  end: 'bottom',
  overflow: 'overflowY',
  scrollOffset: 'scrollTop',
} as const;

export const AXES = [HORIZONTAL_AXIS, VERTICAL_AXIS];

export type Axis = (typeof AXES)[number];

export function getBox(element: Element): Box {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  return { left, top, right, bottom };
}

export function getViewportBox(): Box {
  return { left: 0, top: 0, right: window.innerWidth, bottom: window.innerHeight };
}

export function getCenter(box: Box, axis: Axis): number {
  return (box[axis.start] + box[axis.end]) / 2;
}

export function intersectBoxes(boxes: Box[]): Box | null {
  let [left, top, right, bottom] = [-Infinity, -Infinity, Infinity, Infinity];
  for (const box of boxes) {
    left = Math.max(left, box.left);
    top = Math.max(top, box.top);
    right = Math.min(right, box.right);
    bottom = Math.min(bottom, box.bottom);
  }
  const hasArea = right - left > TOLERANCE_PX && bottom - top > TOLERANCE_PX;
  return hasArea ? { left, top, right, bottom } : null;
}

export function exceedsBox(inner: Box, outer: Box, axis: Axis): boolean {
  return (
    inner[axis.start] < outer[axis.start] - TOLERANCE_PX ||
    inner[axis.end] > outer[axis.end] + TOLERANCE_PX
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return AXES.every((axis) => !exceedsBox(inner, outer, axis));
}
