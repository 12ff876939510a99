import { MAP_ZOOM } from '../../constants/map';
import { getDistanceM, type Coordinates } from '../geo';
import { clampNumber } from '../numbers';
import {
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
  wrapLongitude,
  type MercatorPoint,
} from './mercator';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** The size of a map, and the margins that its controls cover, in points. */
export interface MapViewport {
  width: number;
  height: number;
  padding: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

export const WORLD_CAMERA: MapCamera = { center: { lat: 25, lng: 10 }, zoom: 1 };

// Pins this close still overlap at the highest zoom level.
const COLOCATED_MAX_DISTANCE_M = 15;

/**
 * Returns the largest group of points that is at most `maxWidth` wide, and the narrowest of those,
 * from west to east. The `x` of a point is above 1 if the group crosses the antimeridian.
 */
function findDensestGroup(points: MercatorPoint[], maxWidth: number): MercatorPoint[] {
  const sorted = [...points].sort((left, right) => left.x - right.x);
  const repeated = sorted.concat(sorted.map(({ x, y }) => ({ x: x + 1, y })));
  const getX = (index: number): number => repeated[index]?.x ?? Infinity;

  let best = { start: 0, count: 0, width: 0 };
  let end = 0;
  for (let start = 0; start < sorted.length; start += 1) {
    while (end < start + sorted.length && getX(end) - getX(start) <= maxWidth) end += 1;
    const count = end - start;
    const width = getX(end - 1) - getX(start);
    if (count > best.count || (count === best.count && width < best.width))
      best = { start, count, width };
  }
  return repeated.slice(best.start, best.start + best.count);
}

function getRange(values: number[]): { middle: number; size: number } {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { middle: (min + max) / 2, size: max - min };
}

/**
 * Returns the camera that shows all `targets`. MapLibre never shrinks the world below the height
 * of the map, so a phone shows about half of it; then the part with the most targets is chosen.
 */
export function getFittingCamera(
  targets: Coordinates[],
  viewport: MapViewport,
  maxZoom: number = MAP_ZOOM.neighborhood,
  minZoom = 0,
): MapCamera {
  if (targets.length === 0) return WORLD_CAMERA;
  const { top, right, bottom, left } = viewport.padding;
  const innerWidth = Math.max(1, viewport.width - left - right);
  const innerHeight = Math.max(1, viewport.height - top - bottom);
  const minWorldSize = Math.max(viewport.height, getWorldSize(minZoom));

  const points = findDensestGroup(
    targets.map(projectCoordinates),
    (viewport.width - 2 * left) / minWorldSize,
  );
  const xRange = getRange(points.map(({ x }) => x));
  const yRange = getRange(points.map(({ y }) => y));
  const fittingSize = Math.min(innerWidth / xRange.size, innerHeight / yRange.size);
  const worldSize =
    points.length < targets.length
      ? minWorldSize
      : clampNumber(fittingSize, minWorldSize, getWorldSize(maxZoom));

  // If the pins are wider than `innerWidth`, they extend into the right padding only.
  const pinsWidth = Math.max(innerWidth, xRange.size * worldSize);
  const { lat, lng } = unprojectPoint({
    x: xRange.middle + ((viewport.width - pinsWidth) / 2 - left) / worldSize,
    y: yRange.middle + (bottom - top) / 2 / worldSize,
  });
  return { center: { lat, lng: wrapLongitude(lng) }, zoom: Math.log2(worldSize / getWorldSize(0)) };
}

/** Returns whether `target` is between the left and right edges of the map. */
function isWithinWidth(target: Coordinates, camera: MapCamera, { width }: MapViewport): boolean {
  const worldFraction = Math.abs(wrapLongitude(target.lng - camera.center.lng)) / 360;
  return worldFraction * getWorldSize(camera.zoom) <= width / 2;
}

/** When the targets do not all fit, repeated calls alternate between most of them and the rest. */
export function getFitAllCamera(
  targets: Coordinates[],
  currentCamera: MapCamera,
  viewport: MapViewport,
): MapCamera {
  const camera = getFittingCamera(targets, viewport);
  const isShown = (target: Coordinates): boolean => isWithinWidth(target, camera, viewport);
  const remainingTargets = targets.filter((target) => !isShown(target));
  const areShownAlready = targets
    .filter(isShown)
    .every((target) => isWithinWidth(target, currentCamera, viewport));
  return areShownAlready && remainingTargets.length > 0
    ? getFittingCamera(remainingTargets, viewport, MAP_ZOOM.country)
    : camera;
}

/** Returns whether `target` is on the map and clear of the controls above and below it. */
export function isInView(target: Coordinates, camera: MapCamera, viewport: MapViewport): boolean {
  const { height, padding } = viewport;
  const worldSize = getWorldSize(camera.zoom);
  const yOffset = (projectCoordinates(target).y - projectCoordinates(camera.center).y) * worldSize;
  const y = Math.round(height / 2 + yOffset);
  return (
    isWithinWidth(target, camera, viewport) && y >= padding.top && y <= height - padding.bottom
  );
}

/** Returns whether no zoom level can separate the pins of `targets`. */
export function areColocated(targets: Coordinates[]): boolean {
  const [first] = targets;
  return (
    !first || targets.every((target) => getDistanceM(first, target) <= COLOCATED_MAX_DISTANCE_M)
  );
}

/** Below `MAP_ZOOM.country`, `center` does not indicate an area of interest. */
export function getSearchBias({ center, zoom }: MapCamera): Coordinates | undefined {
  return zoom >= MAP_ZOOM.country ? center : undefined;
}
