import { filterEntries } from '../../domain/list/placeFilter';
import type { PlaceEntry } from '../../domain/list/placeIndex';
import {
  buildPlaceList,
  createEntrySorter,
  type PlaceList,
  type SortEntries,
} from '../../domain/list/placeList';
import { useAppStore } from '../../hooks/useAppStore';

// Each step is a hook of its own, so that the React Compiler memoizes it on its own inputs.

function useEntrySorter(): SortEntries {
  const sortOrder = useAppStore('filter', (state) => state.sortOrder);
  const position = useAppStore('position', (state) =>
    sortOrder === 'nearest' ? state.position : null,
  );
  return createEntrySorter(sortOrder, position);
}

function useSortedEntries(): PlaceEntry[] {
  const sortEntries = useEntrySorter();
  return sortEntries(useAppStore('places', (state) => state.entries));
}

export function usePlaceList(): PlaceList {
  const sortedEntries = useSortedEntries();
  const filter = useAppStore('filter', (state) => state.filter);
  const sortOrder = useAppStore('filter', (state) => state.sortOrder);
  return buildPlaceList(filterEntries(sortedEntries, filter), sortOrder);
}
