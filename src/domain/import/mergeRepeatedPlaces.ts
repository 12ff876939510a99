import { NOTE_MAX_LENGTH } from '../../constants/limits';
import { formatCoordinates } from '../formatting/format';
import { hasCoordinates } from '../geo';
import { getTextIdentity } from './externalIds';
import type { ImportedPlace, ParsedImport, SkippedEntry } from './types';

function getIdentityKey(place: ImportedPlace): string {
  if (place.externalId) return place.externalId;
  if (hasCoordinates(place)) return `${place.name}\0${formatCoordinates(place)}`;
  return [place.name, place.address, place.countryCode, place.note].join('\0');
}

function mergeNotes(firstNote: string, secondNote: string): string {
  const firstLines = new Set(firstNote.split('\n'));
  const addedLines = secondNote.split('\n').filter((line) => !firstLines.has(line));
  return [firstNote, ...addedLines].join('\n').trim();
}

function mergePlaces(first: ImportedPlace, second: ImportedPlace): ImportedPlace {
  return {
    ...first,
    // Text past the limit is cut later. Appending to it would take quadratic time.
    note: first.note.length > NOTE_MAX_LENGTH ? first.note : mergeNotes(first.note, second.note),
    lat: first.lat ?? second.lat,
    lng: first.lng ?? second.lng,
    address: first.address ?? second.address,
    countryCode: first.countryCode ?? second.countryCode,
    category: first.category ?? second.category,
    createdAt: first.createdAt ?? second.createdAt,
    visited: first.visited || second.visited,
  };
}

/**
 * Combines the entries that describe one place. Takeout repeats a place in each of its lists, and
 * Mapstr repeats every place in a CSV that has its address but not its coordinates.
 */
export function mergeRepeatedPlaces(places: ImportedPlace[]): ParsedImport {
  const locatedPlacesByAddress = new Map(
    places
      .filter((place) => place.address && hasCoordinates(place))
      .map((place) => [getTextIdentity(place), place]),
  );
  const placesByKey = new Map<string, ImportedPlace>();
  const skippedEntries: SkippedEntry[] = [];

  for (const place of places) {
    const isIdentified = place.externalId !== null || hasCoordinates(place);
    const locatedPlace = isIdentified
      ? undefined
      : locatedPlacesByAddress.get(getTextIdentity(place));
    const key = getIdentityKey(locatedPlace ?? place);
    const earlierPlace = placesByKey.get(key);
    placesByKey.set(key, earlierPlace ? mergePlaces(earlierPlace, place) : place);
    if (earlierPlace) skippedEntries.push({ name: place.name, reason: 'repeated' });
  }
  return { places: [...placesByKey.values()], skippedEntries };
}
