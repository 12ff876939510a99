import type { Category } from '../../constants/categories';
import { hasCoordinates } from '../geo';
import { placeSchema, type Place } from '../place';
import { createSavedPlaceIndex } from './savedPlaceIndex';
import type { ImportedPlace, ParsedImport, SkippedEntry } from './types';

/** What an import would change. The user confirms it before anything is written. */
export interface ImportReview {
  newPlaces: ImportedPlace[];
  /** The entries that match a saved place. */
  duplicatePlaces: ImportedPlace[];
  skippedEntries: SkippedEntry[];
  /** Subsets of `newPlaces`. */
  unlocatedPlaces: ImportedPlace[];
  truncatedPlaces: ImportedPlace[];
  uncategorizedPlaces: ImportedPlace[];
}

export function buildImportReview(parsedImport: ParsedImport, savedPlaces: Place[]): ImportReview {
  const index = createSavedPlaceIndex(savedPlaces);
  const newPlaces: ImportedPlace[] = [];
  const duplicatePlaces: ImportedPlace[] = [];
  for (const place of parsedImport.places) {
    (index.hasDuplicate(place) ? duplicatePlaces : newPlaces).push(place);
  }
  return {
    newPlaces,
    duplicatePlaces,
    skippedEntries: parsedImport.skippedEntries,
    unlocatedPlaces: newPlaces.filter((place) => !hasCoordinates(place)),
    truncatedPlaces: newPlaces.filter((place) => place.truncatedFields.length > 0),
    uncategorizedPlaces: newPlaces.filter((place) => place.category === null),
  };
}

export function buildImportedRecord(
  place: ImportedPlace,
  id: string,
  fallbackCategory: Category,
  timestamp: string,
): Place {
  return placeSchema.parse({
    ...place,
    id,
    category: place.category ?? fallbackCategory,
    createdAt: place.createdAt ?? timestamp,
    updatedAt: timestamp,
    deleted: false,
    syncedEtagRev: null,
  });
}
