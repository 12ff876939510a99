import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores, StoreStates } from '../stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns the stores without subscribing, for event handlers and effects. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext');
  return stores;
}

/** Subscribes to a slice of one store. `selector` must return a stable reference. */
export function useAppStore<Name extends keyof Stores, Slice>(
  name: Name,
  selector: (state: StoreStates[Name]) => Slice,
): Slice {
  const store: StoreApi<StoreStates[Name]> = useStores()[name];
  return useStore(store, selector);
}
