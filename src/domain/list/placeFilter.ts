import type { Category } from '../../constants/categories';
import { matchesAllTerms, parseSearchTerms } from '../search';
import { getSearchText, type PlaceEntry } from './placeIndex';

export interface PlaceFilter {
  query: string;
  /** None selected means all. */
  categories: Category[];
  showVisited: boolean;
}

export const DEFAULT_PLACE_FILTER: PlaceFilter = { query: '', categories: [], showVisited: true };

/** Keeps the order of `entries`. */
export function filterEntries(entries: PlaceEntry[], filter: PlaceFilter): PlaceEntry[] {
  const { categories, showVisited } = filter;
  const terms = parseSearchTerms(filter.query);
  let matches = entries;
  if (categories.length > 0) {
    matches = matches.filter((entry) => categories.includes(entry.category));
  }
  if (!showVisited) matches = matches.filter((entry) => !entry.place.visited);
  if (terms.length > 0) {
    matches = matches.filter((entry) => matchesAllTerms(getSearchText(entry), terms));
  }
  return matches;
}
