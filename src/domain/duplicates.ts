import { DUPLICATE_DISTANCE_M } from '../constants/limits';
import { getDistanceM, hasCoordinates } from './geo';
import type { PlaceFields } from './place';
import { normalizeSearchText } from './search';
import { sanitizeLine } from './text';

export type PlaceIdentity = Pick<PlaceFields, 'name' | 'lat' | 'lng' | 'externalId'>;

/** Returns the key under which two names count as the same. */
export function getNameKey(name: string): string {
  return normalizeSearchText(sanitizeLine(name));
}

/** Two places are duplicates if they share an `externalId`, or a name within 50 m. */
export function isDuplicate(left: PlaceIdentity, right: PlaceIdentity): boolean {
  if (left.externalId !== null && left.externalId === right.externalId) return true;
  return (
    hasCoordinates(left) &&
    hasCoordinates(right) &&
    getDistanceM(left, right) <= DUPLICATE_DISTANCE_M &&
    getNameKey(left.name) === getNameKey(right.name)
  );
}
