import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_PLACE_INDEX, updatePlaceIndex, type PlaceIndex } from '../domain/placeIndex';
import type { CoreServices } from '../services/createCoreServices';

export interface PlacesState extends PlaceIndex {
  loadPlaces(): Promise<void>;
}

/** Mirrors the committed places. Changes go through `placeService`. */
export function createPlacesStore({ placeRepository }: CoreServices): StoreApi<PlacesState> {
  return createStore((set) => {
    placeRepository.subscribe(({ records }) => set((index) => updatePlaceIndex(index, records)));
    return {
      ...EMPTY_PLACE_INDEX,
      loadPlaces: async () =>
        set(updatePlaceIndex(EMPTY_PLACE_INDEX, await placeRepository.getPlaces())),
    };
  });
}
