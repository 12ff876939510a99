import { area } from '@turf/area';
import type { Position } from 'geojson';

export function getRingAreaKm2(ring: Position[]): number {
  return area({ type: 'Polygon', coordinates: [ring] }) / 1e6;
}

function getCutPoint(
  [fromX = 0, fromY = 0]: Position,
  [toX = 0, toY = 0]: Position,
  maxCutDegrees: number,
): Position {
  const fraction = Math.min(0.25, maxCutDegrees / Math.hypot(toX - fromX, toY - fromY));
  return [fromX + (toX - fromX) * fraction, fromY + (toY - fromY) * fraction];
}

/**
 * Applies one pass of Chaikin's smoothing to the vertices that `shouldCut` accepts.
 * `maxCutDegrees` keeps long straight edges in position.
 */
export function cutCorners(
  line: Position[],
  maxCutDegrees: number,
  shouldCut: (vertex: Position) => boolean = () => true,
): Position[] {
  return line.flatMap((vertex, index) => {
    const previous = line[index - 1];
    const next = line[index + 1];
    if (!previous || !next || !shouldCut(vertex)) return [vertex];
    return [getCutPoint(vertex, previous, maxCutDegrees), getCutPoint(vertex, next, maxCutDegrees)];
  });
}
