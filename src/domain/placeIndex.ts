import { getCountry, type Country } from './country';
import { isPlace, type Place, type PlaceRecord } from './place';
import { normalizeSearchText } from './search';
import { compareStrings } from './text';

/** A place with the values that searching and sorting need, each computed once. */
export interface PlaceEntry {
  place: Place;
  country: Country | null;
  /** Orders by country A–Z with the unknown country last, then by name. */
  sortKey: string;
  searchText: string;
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

function createEntry(place: Place): PlaceEntry {
  const country = getCountry(place.countryCode);
  const countryKey = country?.normalizedName ?? UNKNOWN_COUNTRY_SORT_KEY;
  return {
    place,
    country,
    sortKey: [countryKey, normalizeSearchText(place.name), place.id].join('\n'),
    searchText: normalizeSearchText(`${getHeadlineText(place)}\n${place.note}`),
  };
}

/** Returns a new index. The entries of unchanged places keep their identity. */
export function updatePlaceIndex(index: PlaceIndex, records: PlaceRecord[]): PlaceIndex {
  const changedIds = new Set(records.map((record) => record.id));
  const entries = index.entries
    .filter((entry) => !changedIds.has(entry.place.id))
    .concat(records.filter(isPlace).map(createEntry))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey));
  return { entries, entriesById: new Map(entries.map((entry) => [entry.place.id, entry])) };
}
