import { getNameKey, isDuplicate } from '../duplicates';
import { hasCoordinates, RADIANS_PER_DEGREE, type Coordinates } from '../geo';
import type { Place, PlaceFields } from '../place';
import { getTextIdentity } from './externalIds';

// About 110 m. It must exceed DUPLICATE_DISTANCE_M, so that a duplicate is in an adjacent cell.
const CELL_SIZE_DEGREES = 0.001;
const ADJACENT_OFFSETS = [0, -1, 1];

type Candidate = Omit<PlaceFields, 'category'>;

interface SavedPlaceIndex {
  hasDuplicate(place: Candidate): boolean;
}

/** Returns the key of the grid cell that holds the position, or of a cell adjacent to it. */
function getCellKey({ lat, lng }: Coordinates, rowOffset = 0, columnOffset = 0): string {
  const row = Math.round(lat / CELL_SIZE_DEGREES) + rowOffset;
  // A degree of longitude shrinks towards the poles.
  const cellWidthDegrees =
    CELL_SIZE_DEGREES / Math.cos(row * CELL_SIZE_DEGREES * RADIANS_PER_DEGREE);
  return `${row},${Math.round(lng / cellWidthDegrees) + columnOffset}`;
}

/** Indexes `savedPlaces`, so that the time of a lookup does not depend on their number. */
export function createSavedPlaceIndex(savedPlaces: Place[]): SavedPlaceIndex {
  const identities = new Set<string>();
  const placesByCellAndName = new Map<string, Place[]>();

  for (const place of savedPlaces) {
    if (place.externalId) identities.add(place.externalId);
    if (place.address || !hasCoordinates(place)) identities.add(getTextIdentity(place));
    if (!hasCoordinates(place)) continue;
    const key = `${getCellKey(place)} ${getNameKey(place.name)}`;
    const cellPlaces = placesByCellAndName.get(key) ?? [];
    cellPlaces.push(place);
    placesByCellAndName.set(key, cellPlaces);
  }

  function hasNearbyDuplicate(place: Candidate & Coordinates): boolean {
    const nameKey = getNameKey(place.name);
    return ADJACENT_OFFSETS.some((rowOffset) =>
      ADJACENT_OFFSETS.some((columnOffset) =>
        placesByCellAndName
          .get(`${getCellKey(place, rowOffset, columnOffset)} ${nameKey}`)
          ?.some((savedPlace) => isDuplicate(savedPlace, place)),
      ),
    );
  }

  return {
    hasDuplicate(place) {
      if (!hasCoordinates(place)) return identities.has(place.externalId ?? getTextIdentity(place));
      return (
        (place.externalId !== null && identities.has(place.externalId)) || hasNearbyDuplicate(place)
      );
    },
  };
}
