import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Category } from '../constants/categories';
import { DEFAULT_PLACE_FILTER, type PlaceFilter } from '../domain/list/placeFilter';
import type { SortOrder } from '../domain/list/placeList';

export interface FilterState {
  /** Shared by the list and the map. */
  filter: PlaceFilter;
  sortOrder: SortOrder;
  updateFilter(changes: Partial<PlaceFilter>): void;
  toggleCategory(category: Category): void;
  clearFilter(): void;
  setSortOrder(sortOrder: SortOrder): void;
}

export function createFilterStore(): StoreApi<FilterState> {
  return createStore((set, get) => ({
    filter: DEFAULT_PLACE_FILTER,
    sortOrder: 'country',
    updateFilter: (changes) => set({ filter: { ...get().filter, ...changes } }),
    clearFilter: () => set({ filter: DEFAULT_PLACE_FILTER }),
    setSortOrder: (sortOrder) => set({ sortOrder }),

    toggleCategory(category) {
      const { filter, updateFilter } = get();
      const categories = filter.categories.includes(category)
        ? filter.categories.filter((selected) => selected !== category)
        : [...filter.categories, category];
      updateFilter({ categories });
    },
  }));
}
