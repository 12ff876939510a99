import { DUPLICATE_DISTANCE_M } from '../constants/limits';
import { getDistanceM, hasCoordinates, METERS_PER_LATITUDE_DEGREE } from './geo';
import type { PlaceFields } from './place';
import { normalizeSearchText } from './search';
import { sanitizeLine } from './text';

const MAX_LATITUDE_DIFFERENCE = DUPLICATE_DISTANCE_M / METERS_PER_LATITUDE_DEGREE;

type PlaceIdentity = Pick<PlaceFields, 'name' | 'lat' | 'lng' | 'externalId'>;

/** Returns the key under which two names count as the same. */
export function getNameKey(name: string): string {
  return normalizeSearchText(sanitizeLine(name));
}

/** Two places are duplicates if they share an `externalId`, or a name within 50 m. */
export function isDuplicate(left: PlaceIdentity, right: PlaceIdentity): boolean {
  if (left.externalId !== null && left.externalId === right.externalId) return true;
  if (left.lat === null || right.lat === null) return false;
  // This runs for every saved place, and the latitudes rule out nearly all without trigonometry.
  if (Math.abs(left.lat - right.lat) > MAX_LATITUDE_DIFFERENCE) return false;
  return (
    hasCoordinates(left) &&
    hasCoordinates(right) &&
    getDistanceM(left, right) <= DUPLICATE_DISTANCE_M &&
    getNameKey(left.name) === getNameKey(right.name)
  );
}
