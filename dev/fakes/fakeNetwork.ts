import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkState } from '../../src/types/system';

export interface FakeNetwork extends NetworkState {
  /** Tests and the dev panel control the fake through this store. */
  state: StoreApi<{ isConnected: boolean }>;
}

export function createFakeNetwork(): FakeNetwork {
  const state = createStore(() => ({ isConnected: true }));
  return {
    state,
    isConnected: async () => state.getState().isConnected,
    subscribe: (listener) => state.subscribe(({ isConnected }) => listener(isConnected)),
  };
}
