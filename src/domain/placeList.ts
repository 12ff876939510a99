import type { Country } from './country';
import { getOptionalDistanceM, type Coordinates } from './geo';
import type { Place } from './place';
import type { PlaceEntry } from './placeIndex';
import { compareStrings } from './text';

export type SortOrder = 'country' | 'nearest' | 'newest';

export interface SectionItem {
  type: 'section';
  country: Country | null;
  placeCount: number;
  /** The item's own index in `PlaceList.items`. */
  index: number;
}

export interface RowItem {
  type: 'row';
  place: Place;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type PlaceListItem = SectionItem | RowItem;

export interface PlaceList {
  items: PlaceListItem[];
  sections: SectionItem[];
}

export interface PlaceCounts {
  placeCount: number;
  countryCount: number;
  visitedCount: number;
}

function sortByDistance(entries: PlaceEntry[], position: Coordinates | null): PlaceEntry[] {
  return entries
    .map((entry) => ({
      entry,
      distanceM: getOptionalDistanceM(position, entry.place) ?? Number.MAX_VALUE,
    }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ entry }) => entry);
}

/** `entries` must be in index order, which is the country order. */
export function sortEntries(
  entries: PlaceEntry[],
  sortOrder: SortOrder,
  position: Coordinates | null,
): PlaceEntry[] {
  switch (sortOrder) {
    case 'country':
      return entries;
    case 'nearest':
      return sortByDistance(entries, position);
    case 'newest':
      return [...entries].sort((left, right) =>
        compareStrings(right.place.createdAt, left.place.createdAt),
      );
  }
}

/** The country order gets a section per country. Other orders form one group without a header. */
export function buildPlaceList(entries: PlaceEntry[], sortOrder: SortOrder): PlaceList {
  const hasSections = sortOrder === 'country';
  const items: PlaceListItem[] = [];
  const sections: SectionItem[] = [];
  let section: SectionItem | null = null;
  let previousRow: RowItem | null = null;

  for (const { place, country } of entries) {
    if (hasSections && (section === null || section.country !== country)) {
      section = { type: 'section', country, placeCount: 0, index: items.length };
      sections.push(section);
      items.push(section);
      previousRow = null;
    }
    if (section) section.placeCount += 1;
    if (previousRow) previousRow.isLastInGroup = false;
    previousRow = { type: 'row', place, isFirstInGroup: previousRow === null, isLastInGroup: true };
    items.push(previousRow);
  }
  return { items, sections };
}

/** `entries` must be in index order, so that the places of a country are adjacent. */
export function countPlaces(entries: PlaceEntry[]): PlaceCounts {
  const counts = { placeCount: entries.length, countryCount: 0, visitedCount: 0 };
  let previousCountry: Country | null = null;
  for (const { place, country } of entries) {
    if (country && country !== previousCountry) counts.countryCount += 1;
    if (place.visited) counts.visitedCount += 1;
    previousCountry = country;
  }
  return counts;
}
