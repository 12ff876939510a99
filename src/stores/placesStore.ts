import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlaceRepository } from '../database/placeRepository';
import {
  EMPTY_PLACE_INDEX,
  getSearchText,
  updatePlaceIndex,
  type PlaceEntry,
  type PlaceIndex,
} from '../domain/list/placeIndex';
import type { PlaceRecord } from '../domain/place';
import type { Clock } from '../types/system';

export const SEARCH_TEXT_BATCH_SIZE = 250;

export interface PlacesState extends PlaceIndex {
  loadPlaces(): Promise<void>;
}

interface PlacesStoreOptions {
  placeRepository: PlaceRepository;
  clock: Clock;
}

/** Mirrors the committed places. Changes go through `placeService`. */
export function createPlacesStore(options: PlacesStoreOptions): StoreApi<PlacesState> {
  const { placeRepository, clock } = options;

  /** Computes one batch per timer, so that neither a frame nor the first keystroke waits for all. */
  function precomputeSearchText(entries: PlaceEntry[], startIndex: number): void {
    const endIndex = startIndex + SEARCH_TEXT_BATCH_SIZE;
    entries.slice(startIndex, endIndex).forEach(getSearchText);
    if (endIndex < entries.length) {
      clock.startTimer(() => precomputeSearchText(entries, endIndex), 0);
    }
  }

  return createStore((set, get) => {
    function applyRecords(index: PlaceIndex, records: PlaceRecord[]): void {
      set(updatePlaceIndex(index, records));
      precomputeSearchText(
        get().entries.filter((entry) => entry.searchText === null),
        0,
      );
    }

    placeRepository.subscribe(({ records }) => applyRecords(get(), records));
    return {
      ...EMPTY_PLACE_INDEX,
      loadPlaces: async () => applyRecords(EMPTY_PLACE_INDEX, await placeRepository.getPlaces()),
    };
  });
}
