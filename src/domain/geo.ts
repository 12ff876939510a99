import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface OptionalCoordinates {
  lat: number | null;
  lng: number | null;
}

export function hasCoordinates<Value extends OptionalCoordinates>(
  value: Value,
): value is Value & Coordinates {
  return value.lat !== null && value.lng !== null;
}

export function getCoordinates({ lat, lng }: OptionalCoordinates): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns the haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the distance in metres, or null when either position is unknown. */
export function getOptionalDistanceM(
  from: Coordinates | null,
  to: OptionalCoordinates,
): number | null {
  return from && hasCoordinates(to) ? getDistanceM(from, to) : null;
}
