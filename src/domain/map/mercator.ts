import { RADIANS_PER_DEGREE, type Coordinates } from '../geo';
import { clampNumber } from '../numbers';

const MAX_LATITUDE = 85.051129;
const EQUATOR_LENGTH_M = 40_075_017;
const TILE_SIZE = 512;

/** A Web Mercator position. Both axes run from 0 to 1, starting in the north-west corner. */
export interface MercatorPoint {
  x: number;
  y: number;
}

function getLatitudeRadians(lat: number): number {
  return clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
}

/** MapLibre reports longitudes beyond ±180 on the repeated copies of the world. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function projectCoordinates({ lat, lng }: Coordinates): MercatorPoint {
  const latRadians = getLatitudeRadians(lat);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: MercatorPoint): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - clampNumber(y, 0, 1)) * 2 * Math.PI));
  return { lat: latRadians / RADIANS_PER_DEGREE, lng: (x - 0.5) * 360 };
}

/** Returns the width and height of the world at `zoom`, in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  const latRadians = getLatitudeRadians(lat);
  return (EQUATOR_LENGTH_M * Math.cos(latRadians)) / getWorldSize(zoom);
}
