import type { DirectoryListing } from '../../api/webdavListing';
import { getPhotoPath, PHOTO_DIRECTORY, type Photo } from '../../domain/photo';
import { getSyncErrorCode, type SyncErrorCode } from '../../domain/sync/syncError';
import type { PhotoPhase } from '../../domain/sync/syncStatus';
import type { SyncContext } from './syncContext';

const WORKER_COUNT = 3;
/** Ends a phase early, so that a lost connection does not cost one timeout per photo. */
const MAX_FAILURE_COUNT = 3;

/** The photo files on the server, by path. */
export type RemotePhotos = DirectoryListing;

export async function listRemotePhotos(
  { client }: SyncContext,
  expectedCount: number,
): Promise<RemotePhotos> {
  const directory = `${PHOTO_DIRECTORY}/`;
  const listing = await client.openDirectory(directory, expectedCount);
  return new Map([...listing].map(([fileName, size]) => [directory + fileName, size]));
}

/** A photo never changes under its id, so a file of another size is an interrupted upload. */
function isIntactOnServer(photo: Photo, remotePhotos: RemotePhotos): boolean {
  const size = remotePhotos.get(getPhotoPath(photo.id));
  return size === null || size === photo.bytes;
}

/** The same credentials and URL have just worked, so a refusal concerns the photo alone. */
function getPhotoErrorCode(error: unknown): SyncErrorCode {
  const code = getSyncErrorCode(error);
  return code === 'authentication' || code === 'notWebDav' ? 'photoRefused' : code;
}

/** Continues after a failed item, and returns the first error. */
async function transferPhotos<Item>(
  context: SyncContext,
  phase: PhotoPhase,
  items: Item[],
  transferItem: (item: Item) => Promise<void>,
): Promise<SyncErrorCode | null> {
  const queue = [...items];
  const errorCodes: SyncErrorCode[] = [];
  let failureCount = 0;
  let completedCount = 0;

  async function runWorker(): Promise<void> {
    while (failureCount < MAX_FAILURE_COUNT) {
      const item = queue.pop();
      if (item === undefined) return;
      context.reportProgress({ phase, completedCount, totalCount: items.length });
      try {
        await transferItem(item);
      } catch (error) {
        const errorCode = getPhotoErrorCode(error);
        errorCodes.push(errorCode);
        // Oversized photos fail on every sync and must not block the smaller ones.
        if (errorCode !== 'uploadTooLarge') failureCount += 1;
      }
      completedCount += 1;
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return errorCodes[0] ?? null;
}

/** Returns null if the user has deleted the photo since it was queued. */
async function readQueuedPhoto(
  { photoFiles }: SyncContext,
  id: string,
): Promise<Uint8Array | null> {
  try {
    return await photoFiles.readPhoto(id);
  } catch (error) {
    if ((await photoFiles.listPhotoIds()).includes(id)) throw error;
    return null;
  }
}

/** Uploads each of `photos` that this device has and the server lacks. */
export async function uploadPhotos(
  context: SyncContext,
  photos: Photo[],
  remotePhotos: RemotePhotos,
): Promise<{ hasTransferred: boolean; errorCode: SyncErrorCode | null }> {
  const { client, photoFiles, syncRepository } = context;
  const unsentPhotos = photos.filter(
    (photo) => !photo.uploaded || !isIntactOnServer(photo, remotePhotos),
  );
  if (unsentPhotos.length === 0) return { hasTransferred: false, errorCode: null };

  const localPhotoIds = new Set(await photoFiles.listPhotoIds());
  const uploadedIds: string[] = [];
  const pendingIds: string[] = [];
  for (const photo of unsentPhotos) {
    // After a reconnection or a restore, the server can have a photo that is marked as unsent.
    if (remotePhotos.get(getPhotoPath(photo.id)) === photo.bytes) uploadedIds.push(photo.id);
    else if (localPhotoIds.has(photo.id)) pendingIds.push(photo.id);
  }

  const errorCode = await transferPhotos(context, 'uploadingPhotos', pendingIds, async (id) => {
    const bytes = await readQueuedPhoto(context, id);
    if (bytes === null) return;
    await client.uploadBytes(getPhotoPath(id), bytes, 'image/jpeg');
    uploadedIds.push(id);
  });
  await syncRepository.markPhotosUploaded(uploadedIds);
  return { hasTransferred: pendingIds.length > 0, errorCode };
}

/** A photo that is missing or incomplete on the server is left to a later sync. */
export async function downloadPhotos(
  context: SyncContext,
  photos: Photo[],
  remotePhotos: RemotePhotos,
): Promise<SyncErrorCode | null> {
  const { client, photoFiles, syncRepository } = context;
  const localPhotoIds = new Set(await photoFiles.listPhotoIds());
  if (photos.every((photo) => localPhotoIds.has(photo.id))) return null;
  // The rows are read again, because the user can have removed a photo since the merge.
  const pendingPhotos = (await syncRepository.getReferencedPhotos()).filter(
    (photo) => !localPhotoIds.has(photo.id) && isIntactOnServer(photo, remotePhotos),
  );

  return transferPhotos(context, 'downloadingPhotos', pendingPhotos, async (photo) => {
    const bytes = await client.downloadBytes(getPhotoPath(photo.id), photo.bytes);
    if (bytes?.byteLength === photo.bytes) await photoFiles.writePhoto(photo.id, bytes);
  });
}

/**
 * Deletes only `removedPhotoIds`. Any other unreferenced photo can belong to a device that has not
 * uploaded its records yet.
 */
export async function deleteRemotePhotos(
  context: SyncContext,
  remotePhotos: RemotePhotos,
  removedPhotoIds: string[],
): Promise<SyncErrorCode | null> {
  const pendingIds = removedPhotoIds.filter((id) => remotePhotos.has(getPhotoPath(id)));
  const deletedIds = removedPhotoIds.filter((id) => !remotePhotos.has(getPhotoPath(id)));

  const errorCode = await transferPhotos(context, 'deletingPhotos', pendingIds, async (id) => {
    await context.client.deleteFile(getPhotoPath(id));
    deletedIds.push(id);
  });
  await context.syncRepository.dequeueRemovedPhotos(deletedIds);
  return errorCode;
}
