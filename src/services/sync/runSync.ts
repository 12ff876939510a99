import type { MergeResult } from '../../database/syncRepository';
import { PLACES_FILE_NAME } from '../../domain/sync/placesFile';
import { getSyncErrorCode, type SyncErrorCode } from '../../domain/sync/syncError';
import { waitForDelay } from '../waitForDelay';
import {
  deleteRemotePhotos,
  downloadPhotos,
  listRemotePhotos,
  uploadPhotos,
  type RemotePhotos,
} from './photoTransfers';
import { downloadPlacesFile, uploadPlacesFile, type RemotePlacesFile } from './remotePlacesFile';
import type { SyncContext } from './syncContext';

const MAX_RETRY_COUNT = 3;
const CONFLICT_BASE_DELAY_MS = 250;
/** The `syncedEtagRev` of records that were merged with a missing file or one without an ETag. */
const UNKNOWN_REVISION = 'unknown';

export interface SyncResult {
  hasUploadedRecords: boolean;
  /** Identifies a remote file that equals the local records. Null forces the next download. */
  remoteEtag: string | null;
  /** A failed photo transfer does not stop the sync. */
  photoErrorCode: SyncErrorCode | null;
}

interface MergedState extends MergeResult {
  remote: RemotePlacesFile;
  remotePhotos: RemotePhotos;
  revision: string;
  mergedAt: Date;
}

async function hasPendingWork(context: SyncContext): Promise<boolean> {
  const { syncRepository, photoFiles, clock } = context;
  if (await syncRepository.hasPendingRows(clock.now())) return true;
  const localPhotoIds = new Set(await photoFiles.listPhotoIds());
  const photos = await syncRepository.getReferencedPhotos();
  return photos.some((photo) => !photo.uploaded || !localPhotoIds.has(photo.id));
}

async function isUpToDate(context: SyncContext, lastRemoteEtag: string | null): Promise<boolean> {
  if (lastRemoteEtag === null || (await hasPendingWork(context))) return false;
  return (await context.client.getEtag(PLACES_FILE_NAME)) === lastRemoteEtag;
}

async function downloadAndMerge(context: SyncContext): Promise<MergedState> {
  context.reportProgress({ phase: 'places' });
  const remote = await downloadPlacesFile(context);
  const revision = remote.download?.etag ?? UNKNOWN_REVISION;
  const mergedAt = context.clock.now();
  const merge = await context.syncRepository.mergeRemoteFile(remote.file, revision, mergedAt);
  const remotePhotos = await listRemotePhotos(context, remote.file.photos.length);
  return { ...merge, remote, remotePhotos, revision, mergedAt };
}

/** Returns whether the remote file had to be replaced. */
async function uploadRecords(context: SyncContext, state: MergedState): Promise<boolean> {
  const { remote } = state;
  const file = state.fileToUpload ?? (remote.isCorrupt ? remote.file : null);
  if (file) await uploadPlacesFile(context, file, remote);
  await context.syncRepository.markRecordsSent(state.unsentRecords, state.revision);
  await context.syncRepository.purgeTombstones(state.mergedAt);
  return file !== null;
}

async function attemptSync(context: SyncContext): Promise<SyncResult> {
  let state = await downloadAndMerge(context);
  // Photos go first, so that other devices find the photo of each record that they receive.
  const photoUpload = await uploadPhotos(context, state.photos, state.remotePhotos);
  // That can take minutes, and a server that ignores If-Match would accept the outdated merge.
  if (photoUpload.hasTransferred) state = await downloadAndMerge(context);
  const hasUploadedRecords = await uploadRecords(context, state);

  const { photos, remote, remotePhotos, removedPhotoIds } = state;
  const deleteErrorCode = await deleteRemotePhotos(context, remotePhotos, removedPhotoIds);
  const downloadErrorCode = await downloadPhotos(context, photos, remotePhotos);

  const isEtagReliable = !hasUploadedRecords && !remote.download?.isEtagAmbiguous;
  return {
    hasUploadedRecords,
    remoteEtag: isEtagReliable ? (remote.download?.etag ?? null) : null,
    photoErrorCode: photoUpload.errorCode ?? downloadErrorCode ?? deleteErrorCode,
  };
}

/** Runs one sync. With nothing pending and an unchanged `lastRemoteEtag`, it sends one request. */
export async function runSync(
  context: SyncContext,
  lastRemoteEtag: string | null,
): Promise<SyncResult> {
  if (await isUpToDate(context, lastRemoteEtag)) {
    return { hasUploadedRecords: false, remoteEtag: lastRemoteEtag, photoErrorCode: null };
  }
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount++) {
    try {
      return await attemptSync(context);
    } catch (error) {
      if (getSyncErrorCode(error) !== 'conflict') throw error;
    }
    // The jitter keeps the conflicting devices from retrying at the same time.
    const delayMs = CONFLICT_BASE_DELAY_MS * 2 ** retryCount * (1 + Math.random());
    await waitForDelay(context.clock, delayMs);
  }
  return attemptSync(context);
}
