import type { Country } from '../country';
import { getOptionalDistanceM, type Coordinates } from '../geo';
import type { Place } from '../place';
import { diffSorted } from './diffSorted';
import { mergeSorted } from './mergeSorted';
import { compareEntries, type PlaceEntry } from './placeIndex';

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

/** `entries` must be in index order, which is the country order. */
export type SortEntries = (entries: PlaceEntry[]) => PlaceEntry[];

type GetRank = (place: Place) => number;

interface RankedEntry {
  entry: PlaceEntry;
  rank: number;
}

function compareRankedEntries(left: RankedEntry, right: RankedEntry): number {
  return left.rank - right.rank || compareEntries(left.entry, right.entry);
}

/** Sorts indices, so that a comparison reads one compact array instead of two scattered objects. */
function rankEntries(entries: PlaceEntry[], getRank: GetRank): RankedEntry[] {
  const ranks = entries.map(({ place }) => getRank(place));
  return [...ranks.keys()]
    .sort((left, right) => (ranks[left] ?? 0) - (ranks[right] ?? 0) || left - right)
    .map((index) => ({ entry: entries[index], rank: ranks[index] }) as RankedEntry);
}

/** The sorter keeps its last result, so that it ranks only the entries that changed since. */
function createRankSorter(getRank: GetRank): SortEntries {
  let previousEntries: PlaceEntry[] = [];
  let rankedEntries: RankedEntry[] = [];
  return (entries) => {
    const { removedItems, addedItems } = diffSorted(previousEntries, entries, compareEntries);
    const removedEntries = new Set(removedItems);
    const keptEntries = rankedEntries.filter(({ entry }) => !removedEntries.has(entry));
    const newEntries = rankEntries(addedItems, getRank);
    previousEntries = entries;
    rankedEntries = mergeSorted(keptEntries, newEntries, compareRankedEntries);
    return rankedEntries.map(({ entry }) => entry);
  };
}

export function createEntrySorter(sortOrder: SortOrder, position: Coordinates | null): SortEntries {
  switch (sortOrder) {
    case 'country':
      return (entries) => entries;
    case 'nearest':
      return createRankSorter((place) => getOptionalDistanceM(position, place) ?? Number.MAX_VALUE);
    case 'newest':
      return createRankSorter((place) => -Date.parse(place.createdAt));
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
