import type { SyncErrorCode } from './syncError';

export type PhotoPhase = 'uploadingPhotos' | 'downloadingPhotos' | 'deletingPhotos';

export type SyncProgress =
  { phase: 'places' } | { phase: PhotoPhase; completedCount: number; totalCount: number };

export interface SyncStatus {
  /** Null when no sync is running. */
  progress: SyncProgress | null;
  /** The error of the last sync. It is set even if storing `lastSyncError` failed. */
  errorCode: SyncErrorCode | null;
}
