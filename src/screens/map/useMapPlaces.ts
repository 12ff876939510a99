import { useDeferredValue, useMemo } from 'react';

import { filterEntries, type PlaceFilter } from '../../domain/list/placeFilter';
import { getLocatedPlaces, type LocatedPlace } from '../../domain/map/features';
import { useFocusedStore } from '../../hooks/useFocusedStore';

export interface MapPlaces {
  /** The filter that produced `places`. It can trail the search field. */
  filter: PlaceFilter;
  places: LocatedPlace[];
  /** The number of all places without coordinates, or 0 if the filter matches none of them. */
  unlocatedCount: number;
  hasSavedPlaces: boolean;
}

export function useMapPlaces(): MapPlaces {
  const entries = useFocusedStore('places', (state) => state.entries);
  const filter = useDeferredValue(useFocusedStore('filter', (state) => state.filter));

  // The identity of `places` decides whether MapLibre receives the pins again.
  return useMemo(() => {
    const matches = filterEntries(entries, filter);
    const places = getLocatedPlaces(matches);
    return {
      filter,
      places,
      unlocatedCount:
        matches.length > places.length ? entries.length - getLocatedPlaces(entries).length : 0,
      hasSavedPlaces: entries.length > 0,
    };
  }, [entries, filter]);
}
