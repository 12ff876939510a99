import { filterEntries } from '../domain/list/placeFilter';
import { useStores } from './useAppStore';

/** Returns a function that clears the shared filter if it excludes the place with `placeId`. */
export function useRevealPlace(): (placeId: string) => void {
  const stores = useStores();

  return (placeId) => {
    const entry = stores.places.getState().entriesById.get(placeId);
    const { filter, clearFilter } = stores.filter.getState();
    if (entry && filterEntries([entry], filter).length === 0) clearFilter();
  };
}
