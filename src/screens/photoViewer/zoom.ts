import type { Size } from '../../domain/imageTransform';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's centre from the viewport's centre. */
export interface Zoom extends Point {
  /** At 1 the whole photo fits the viewport. */
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  photo: Size;
}

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  if (contentLength <= viewportLength) return 0;
  const maxOffset = (contentLength - viewportLength) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Returns the nearest zoom that shows no avoidable space beside the photo. */
export function clampZoom(zoom: Zoom, { viewport, photo }: ZoomLayout): Zoom {
  'worklet';
  const scale = Math.max(1, zoom.scale);
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return {
    scale,
    x: clampOffset(zoom.x, photo.width * fitScale * scale, viewport.width),
    y: clampOffset(zoom.y, photo.height * fitScale * scale, viewport.height),
  };
}

/** Scales by `factor`, keeping the part of the photo at `focus` (viewport coordinates) fixed. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, zoom.scale * factor);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + ((zoom.x - focusX) * scale) / zoom.scale,
    y: focusY + ((zoom.y - focusY) * scale) / zoom.scale,
  };
}

export function toggleZoom(zoom: Zoom, focus: Point, layout: ZoomLayout): Zoom {
  'worklet';
  if (zoom.scale > 1) return INITIAL_ZOOM;
  return clampZoom(scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, focus, layout.viewport), layout);
}
