import { formatInteger } from '../formatting/format';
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

const PHOTO_PHASE_LABELS: Record<PhotoPhase, string> = {
  uploadingPhotos: 'Uploading photo',
  downloadingPhotos: 'Downloading photo',
  deletingPhotos: 'Removing old photo',
};

/** Returns, for example, "Downloading photo 3 of 12". */
export function formatSyncProgress(progress: SyncProgress): string {
  if (progress.phase === 'places') return 'Syncing places';
  const { phase, completedCount, totalCount } = progress;
  return `${PHOTO_PHASE_LABELS[phase]} ${formatInteger(completedCount + 1)} of ${formatInteger(totalCount)}`;
}
