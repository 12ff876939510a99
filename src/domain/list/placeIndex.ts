import { getCountry, type Country } from '../country';
import { isPlace, type Place, type PlaceRecord } from '../place';
import { normalizeSearchText } from '../search';
import { compareStrings } from '../text';
import { mergeSorted } from './mergeSorted';

/** A place with the values that searching and sorting need, each computed once. */
export interface PlaceEntry {
  place: Place;
  /** A copy of `place.category`, so that the category filter reads no place. */
  category: Place['category'];
  country: Country | null;
  /** Orders by country A–Z with the unknown country last, then by name. */
  sortKey: string;
  /** The cache of `getSearchText`. */
  searchText: string | null;
}

export interface PlaceIndex {
  /** Ordered by `sortKey`. */
  entries: PlaceEntry[];
  entriesById: ReadonlyMap<string, PlaceEntry>;
}

const UNKNOWN_COUNTRY_SORT_KEY = '\uFFFF';

export const EMPTY_PLACE_INDEX: PlaceIndex = { entries: [], entriesById: new Map() };

/** Returns the searchable text apart from the note. */
export function getHeadlineText(place: Place): string {
  return [place.name, place.address, getCountry(place.countryCode)?.name].join('\n');
}

/** Computed on first use, because normalizing every note would delay the first rows. */
export function getSearchText(entry: PlaceEntry): string {
  entry.searchText ??= normalizeSearchText(`${getHeadlineText(entry.place)}\n${entry.place.note}`);
  return entry.searchText;
}

export function compareEntries(left: { sortKey: string }, right: { sortKey: string }): number {
  return compareStrings(left.sortKey, right.sortKey);
}

function getSortKey(place: Place): string {
  const countryKey = getCountry(place.countryCode)?.normalizedName ?? UNKNOWN_COUNTRY_SORT_KEY;
  return [countryKey, normalizeSearchText(place.name), place.id].join('\n');
}

/** Sorts before it creates the entries, so that a filter reads them in memory order. */
function createSortedEntries(places: Place[]): PlaceEntry[] {
  return places
    .map((place) => ({ place, sortKey: getSortKey(place) }))
    .sort(compareEntries)
    .map(({ place, sortKey }) => {
      const { category, countryCode } = place;
      return { place, category, country: getCountry(countryCode), sortKey, searchText: null };
    });
}

/** Returns a new index. The entries of unchanged places keep their identity. */
export function updatePlaceIndex(index: PlaceIndex, records: PlaceRecord[]): PlaceIndex {
  const replacedEntries = new Set(records.map((record) => index.entriesById.get(record.id)));
  const keptEntries = index.entries.filter((entry) => !replacedEntries.has(entry));
  const newEntries = createSortedEntries(records.filter(isPlace));

  const entriesById = new Map(index.entriesById);
  for (const record of records) entriesById.delete(record.id);
  for (const entry of newEntries) entriesById.set(entry.place.id, entry);
  return { entries: mergeSorted(keptEntries, newEntries, compareEntries), entriesById };
}
