import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { StoreStates } from '../stores/createStores';
import { useStores } from './useAppStore';
import { useFocusedValue } from './useFocusedValue';

function skipSubscription(): () => void {
  return () => undefined;
}

/** Like `useAppStore`, but a change causes no render until the screen is focused again. */
export function useFocusedStore<Name extends keyof StoreStates, Slice>(
  name: Name,
  selector: (state: StoreStates[Name]) => Slice,
): Slice {
  const store: StoreApi<StoreStates[Name]> = useStores()[name];
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useFocusedValue(useSyncExternalStore(subscribe, () => selector(store.getState())));
}
