import { filterEntries } from '../../domain/placeFilter';
import { buildPlaceList, sortEntries, type PlaceList } from '../../domain/placeList';
import { useAppStore } from '../../hooks/useAppStore';
import type { PlaceEntry } from '../../domain/placeIndex';

/** A hook of its own, so that a change of the filter does not sort again. */
function useSortedEntries(): PlaceEntry[] {
  const entries = useAppStore('places', (state) => state.entries);
  const sortOrder = useAppStore('filter', (state) => state.sortOrder);
  const position = useAppStore('position', (state) =>
    sortOrder === 'nearest' ? state.position : null,
  );
  return sortEntries(entries, sortOrder, position);
}

export function usePlaceList(): PlaceList {
  const sortedEntries = useSortedEntries();
  const filter = useAppStore('filter', (state) => state.filter);
  const sortOrder = useAppStore('filter', (state) => state.sortOrder);
  return buildPlaceList(filterEntries(sortedEntries, filter), sortOrder);
}
