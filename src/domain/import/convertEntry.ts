import { NAME_MAX_LENGTH } from '../../constants/limits';
import { findCountry } from '../country';
import { lookUpCountryCode } from '../countryLookup';
import { formatCoordinates } from '../formatting/format';
import { hasCoordinates, type Coordinates } from '../geo';
import { validateCoordinates } from '../links/coordinateText';
import { parseMapLink } from '../links/mapLink';
import { DEFAULT_PLACE_FIELDS, normalizePlaceFields, PLACEHOLDER_NAME } from '../place';
import { sanitizeLine, truncateText } from '../text';
import { inferCategory } from './categoryHints';
import { getTextIdentity, parseGooglePlaceId } from './externalIds';
import { joinLines, truncateNote } from './noteText';
import type { ImportedPlace, SkippedEntry, SourceEntry } from './types';

/** Accepts ISO 8601 only: "01/02/2024" is ambiguous. */
function parseTimestamp(text: string): string | null {
  const timeMs = /^(19|20)\d\d-\d\d-\d\d/.test(text) ? Date.parse(text) : NaN;
  return timeMs > 0 ? new Date(timeMs).toISOString() : null;
}

function getFallbackName(entry: SourceEntry, coordinates: Coordinates | null): string {
  const address = sanitizeLine(entry.address);
  if (address) return truncateText(address, NAME_MAX_LENGTH);
  if (coordinates) return `Pin at ${formatCoordinates(coordinates)}`;
  return entry.url ? PLACEHOLDER_NAME : '';
}

/** Returns the place that `entry` describes, with its text at full length, or why it has none. */
export function convertEntry(entry: SourceEntry): ImportedPlace | SkippedEntry {
  const { position, url, listName } = entry;
  const statedCoordinates = position && validateCoordinates(position.lat, position.lng);
  const isPlaceholder = position?.lat === 0 && position.lng === 0;
  if (position && !statedCoordinates && !isPlaceholder) {
    return { name: entry.name, reason: 'invalidCoordinates' };
  }

  const link = url ? parseMapLink(url) : null;
  const coordinates = statedCoordinates ?? link?.coordinates ?? null;
  // Takeout repeats the URL as the title of some unnamed places.
  const statedName = entry.name === url ? '' : sanitizeLine(entry.name.replaceAll('\u00A0', ' '));
  const name = statedName || link?.name || getFallbackName(entry, coordinates);
  if (!name) return { name: entry.note, reason: 'missingNameAndLocation' };

  const isUrlRedundant = link !== null && coordinates !== null && !listName;
  const fields = normalizePlaceFields({
    ...DEFAULT_PLACE_FIELDS,
    ...coordinates,
    name,
    note: joinLines([entry.note, listName ? `List: ${listName}` : '', isUrlRedundant ? '' : url]),
    address: entry.address,
    countryCode:
      findCountry(entry.country)?.code ?? (coordinates && lookUpCountryCode(coordinates)),
    externalId: url ? parseGooglePlaceId(url) : null,
  });
  return {
    ...fields,
    category: inferCategory(entry.categoryHints),
    visited: entry.visited,
    visitedAt: null,
    createdAt: parseTimestamp(entry.createdAt),
    truncatedFields: [],
  };
}

/** Applies the length limits and the fallback `externalId`. It runs after repeats are merged. */
export function finalizePlace(place: ImportedPlace): ImportedPlace {
  const text = {
    name: truncateText(place.name, NAME_MAX_LENGTH),
    note: truncateNote(place.note),
  };
  return {
    ...place,
    ...text,
    truncatedFields: (['name', 'note'] as const).filter((field) => text[field] !== place[field]),
    // With this id, a second import recognizes the place after the user has located or renamed it.
    externalId:
      place.externalId ?? (hasCoordinates(place) ? null : getTextIdentity({ ...place, ...text })),
  };
}
