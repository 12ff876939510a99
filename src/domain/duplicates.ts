import { DUPLICATE_DISTANCE_M } from '../constants/limits';
import { getDistanceM, hasCoordinates, METERS_PER_LATITUDE_DEGREE, type Coordinates } from './geo';
import type { PlaceFields } from './place';
import { normalizeSearchText } from './search';
import { sanitizeLine } from './text';

const MAX_LATITUDE_DIFFERENCE = DUPLICATE_DISTANCE_M / METERS_PER_LATITUDE_DEGREE;

type PlaceIdentity = Pick<PlaceFields, 'name' | 'lat' | 'lng' | 'externalId'>;

/** Returns the key under which two names count as the same. */
export function getNameKey(name: string): string {
  return normalizeSearchText(sanitizeLine(name));
}

/** The latitudes rule out nearly every pair without trigonometry. */
function isNearby(left: Coordinates, right: Coordinates): boolean {
  return (
    Math.abs(left.lat - right.lat) <= MAX_LATITUDE_DIFFERENCE &&
    getDistanceM(left, right) <= DUPLICATE_DISTANCE_M
  );
}

/** Two places are duplicates if they share an `externalId`, or a name within 50 m. */
export function isDuplicate(left: PlaceIdentity, right: PlaceIdentity): boolean {
  if (left.externalId !== null && left.externalId === right.externalId) return true;
  return (
    hasCoordinates(left) &&
    hasCoordinates(right) &&
    isNearby(left, right) &&
    getNameKey(left.name) === getNameKey(right.name)
  );
}
