import type { Photo } from '../domain/photo';
import type { PlaceRecord } from '../domain/place';
import { getTombstoneCutoff, mergePlacesFile } from '../domain/sync/mergePlacesFile';
import type { PlacesFile } from '../domain/sync/placesFile';
import type { DatabaseConnection } from '../types/database';
import type { Database } from './database';
import { selectReferencedPhotos, upsertPhotos } from './photoQueries';
import { selectRecordsByIds } from './placeQueries';
import type { PlaceRepository } from './placeRepository';
import { JSON_VALUES } from './sql';

/** The local state at the commit of a merge. Later edits are left to the next sync. */
export interface MergeResult {
  /** Null when the server already has the merged content. */
  fileToUpload: PlacesFile | null;
  unsentRecords: PlaceRecord[];
  /** The photos that the merged file references. */
  photos: Photo[];
  /** Photos that this device removed and that the merged file does not reference. */
  removedPhotoIds: string[];
}

export interface SyncRepository {
  /** True if a record or a photo deletion is unsent, or a tombstone has expired. */
  hasPendingRows(now: Date): Promise<boolean>;
  /** Merges `remoteFile` into the current rows in one transaction. */
  mergeRemoteFile(remoteFile: PlacesFile, revision: string, now: Date): Promise<MergeResult>;
  /** Sets `syncedEtagRev` on each of `records` that has not been edited since. */
  markRecordsSent(records: PlaceRecord[], revision: string): Promise<void>;
  purgeTombstones(now: Date): Promise<void>;
  getReferencedPhotos(): Promise<Photo[]>;
  markPhotosUploaded(photoIds: string[]): Promise<void>;
  dequeueRemovedPhotos(photoIds: string[]): Promise<void>;
  /** Marks every record and photo as unsent. */
  resetUploadState(): Promise<void>;
}

const SELECT_PENDING_ROW = `
  SELECT id FROM places WHERE syncedEtagRev IS NULL OR (deleted = 1 AND updatedAt < ?)
  UNION ALL SELECT id FROM removed_photos
  LIMIT 1`;
const DELETE_EXPIRED_TOMBSTONES = 'DELETE FROM places WHERE deleted = 1 AND updatedAt < ?';
const MARK_PHOTOS_UPLOADED = `UPDATE photos SET uploaded = 1 WHERE id IN ${JSON_VALUES}`;
const DELETE_REMOVED_PHOTOS = `DELETE FROM removed_photos WHERE id IN ${JSON_VALUES}`;

/** Dequeues the removed photos that a merged record references again, and returns the others. */
async function reconcileRemovedPhotos(
  connection: DatabaseConnection,
  referencedPhotoIds: Set<unknown>,
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>('SELECT id FROM removed_photos', []);
  const photoIds = rows.map((row) => row.id);
  const restoredPhotoIds = photoIds.filter((id) => referencedPhotoIds.has(id));
  await connection.runAsync(DELETE_REMOVED_PHOTOS, [JSON.stringify(restoredPhotoIds)]);
  return photoIds.filter((id) => !referencedPhotoIds.has(id));
}

export function createSyncRepository(
  database: Database,
  placeRepository: PlaceRepository,
): SyncRepository {
  async function runForIds(sql: string, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await database.write((connection) => connection.runAsync(sql, [JSON.stringify(ids)]));
  }

  return {
    getReferencedPhotos: () => database.read(selectReferencedPhotos),
    markPhotosUploaded: (photoIds) => runForIds(MARK_PHOTOS_UPLOADED, photoIds),
    dequeueRemovedPhotos: (photoIds) => runForIds(DELETE_REMOVED_PHOTOS, photoIds),

    async hasPendingRows(now) {
      const rows = await database.read((connection) =>
        connection.getAllAsync(SELECT_PENDING_ROW, [getTombstoneCutoff(now)]),
      );
      return rows.length > 0;
    },

    async mergeRemoteFile(remoteFile, revision, now) {
      const result: MergeResult = {
        fileToUpload: null,
        unsentRecords: [],
        photos: [],
        removedPhotoIds: [],
      };
      await placeRepository.writeRecords('sync', async (connection) => {
        const records = await placeRepository.getCachedRecords(connection);
        const photos = await selectReferencedPhotos(connection);
        const merge = mergePlacesFile(remoteFile, { records, photos }, now);
        result.fileToUpload = merge.fileToUpload;
        result.unsentRecords = records.filter((record) => record.syncedEtagRev === null);
        result.removedPhotoIds = await reconcileRemovedPhotos(connection, merge.referencedPhotoIds);
        const incomingPhotos = merge.incomingPhotos.map((photo) => ({ ...photo, uploaded: true }));
        await upsertPhotos(connection, incomingPhotos);
        const keptPhotos = photos.filter(({ id }) => merge.referencedPhotoIds.has(id));
        result.photos = [...keptPhotos, ...incomingPhotos];
        return merge.incomingRecords.map((record) => ({ ...record, syncedEtagRev: revision }));
      });
      return result;
    },

    async markRecordsSent(records, revision) {
      if (records.length === 0) return;
      const sentVersions = new Map(records.map((record) => [record.id, record.updatedAt]));
      await placeRepository.writeRecords('sync', async (connection) => {
        const currentRecords = await selectRecordsByIds(connection, [...sentVersions.keys()]);
        return currentRecords
          .filter((record) => record.updatedAt === sentVersions.get(record.id))
          .map((record) => ({ ...record, syncedEtagRev: revision }));
      });
    },

    async purgeTombstones(now) {
      await database.write((connection) =>
        connection.runAsync(DELETE_EXPIRED_TOMBSTONES, [getTombstoneCutoff(now)]),
      );
    },

    async resetUploadState() {
      await placeRepository.writeRecords('sync', async (connection) => {
        await connection.runAsync('UPDATE photos SET uploaded = 0', []);
        return (await placeRepository.getCachedRecords(connection))
          .filter((record) => record.syncedEtagRev !== null)
          .map((record) => ({ ...record, syncedEtagRev: null }));
      });
    },
  };
}
