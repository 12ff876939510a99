import { getTransportSecurity } from '../domain/sync/serverUrl';
import { findSyncErrorCode, SYNC_ERRORS, type SyncErrorCode } from '../domain/sync/syncError';
import type { SyncProgress } from '../domain/sync/syncStatus';
import { useAppStore } from './useAppStore';
import { useIsConnected } from './useIsConnected';

export type SyncSummary =
  | { state: 'notConnected' | 'connected' | 'manualOnly' | 'offline' }
  | { state: 'syncing'; progress: SyncProgress }
  | { state: 'failed'; errorCode: SyncErrorCode };

export function useSyncSummary(): SyncSummary {
  const syncUrl = useAppStore('settings', (state) => state.syncUrl);
  const lastSyncError = useAppStore('settings', (state) => state.lastSyncError);
  const status = useAppStore('sync', (state) => state);
  const isOnline = useIsConnected();
  const errorCode = status.errorCode ?? findSyncErrorCode(lastSyncError);

  if (syncUrl === null) return { state: 'notConnected' };
  if (status.progress) return { state: 'syncing', progress: status.progress };
  // An error that needs the user's action stays visible while offline.
  if (errorCode && (isOnline || !SYNC_ERRORS[errorCode].isTransient)) {
    return { state: 'failed', errorCode };
  }
  if (!isOnline) return { state: 'offline' };
  return { state: getTransportSecurity(syncUrl) === 'secure' ? 'connected' : 'manualOnly' };
}
