import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncStatus } from '../domain/sync/syncStatus';
import type { SyncService } from '../services/sync/syncService';

export type SyncState = SyncStatus;

/** The account, `lastSyncAt` and `lastSyncError` are in the settings store. */
export function createSyncStore({
  syncService,
}: {
  syncService: SyncService;
}): StoreApi<SyncState> {
  const store = createStore<SyncState>(() => ({ progress: null, errorCode: null }));
  syncService.subscribe((changes) => store.setState(changes));
  return store;
}
