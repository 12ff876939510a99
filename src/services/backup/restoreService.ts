import type { Database } from '../../database/database';
import {
  selectReferencedPhotoIds,
  selectReferencedPhotos,
  upsertPhotos,
} from '../../database/photoQueries';
import type { PlaceRepository } from '../../database/placeRepository';
import { isDamagedPhotoError } from '../../domain/backup/backupError';
import { readBackup, type Backup } from '../../domain/backup/readBackup';
import {
  getRecordsToWrite,
  planRestore,
  type RestoreSelection,
} from '../../domain/backup/restorePlan';
import {
  findReferencedPhotos,
  findRequiredPhotos,
  type RestoreReview,
} from '../../domain/backup/restoreReview';
import type { ByteSource } from '../../domain/byteSource';
import { ignoreError } from '../../domain/errors';
import type { Photo } from '../../domain/photo';
import { isPlace, type PlaceRecord } from '../../domain/place';
import type { FileStorage } from '../../types/fileStorage';
import type { Clock } from '../../types/system';
import type { PhotoFiles } from '../photoFiles';
import { processSequentially, type TaskControl } from './progress';

export interface RestoreRequest extends RestoreSelection {
  /** Restores a place without its damaged photo. By default, such a photo fails the restore. */
  skipsDamagedPhotos?: boolean;
}

interface RestoreControl extends TaskControl {
  /** After this call, `signal` has no effect. */
  onCommitStart?: () => void;
}

export interface RestoreResult {
  placeCount: number;
  photoCount: number;
  damagedPhotoCount: number;
}

export interface RestoreService {
  /** Changes nothing. `source` must stay readable until the restore has finished. */
  reviewBackup(source: ByteSource): Promise<RestoreReview>;
  /** Restores all the places or none, and reports progress in photos. */
  restoreBackup(
    backup: Backup,
    request: RestoreRequest,
    control?: RestoreControl,
  ): Promise<RestoreResult>;
}

interface RestoreServiceOptions {
  database: Database;
  placeRepository: PlaceRepository;
  photoFiles: PhotoFiles;
  fileStorage: FileStorage;
  clock: Clock;
}

export function createRestoreService(options: RestoreServiceOptions): RestoreService {
  const { database, placeRepository, photoFiles, fileStorage, clock } = options;

  async function compareWithDevice(backup: Backup): Promise<RestoreReview> {
    const localRecords = await database.read(placeRepository.getCachedRecords);
    const plan = planRestore(localRecords, backup.records, clock.now());
    return { backup, plan, localRecords, storedPhotoIds: new Set(await photoFiles.listPhotoIds()) };
  }

  /** Merges again inside the transaction, because sync can write while the photos are copied. */
  function commitRecords(backup: Backup, selection: RestoreSelection): Promise<PlaceRecord[]> {
    return placeRepository.writeRecords('local', async (connection) => {
      const localRecords = await placeRepository.getCachedRecords(connection);
      const plan = planRestore(localRecords, backup.records, clock.now());
      const records = getRecordsToWrite(plan, selection);
      // An existing row is kept, because it records whether the photo was uploaded.
      const knownIds = new Set((await selectReferencedPhotos(connection)).map(({ id }) => id));
      const photos = findReferencedPhotos(backup, localRecords, records);
      const newPhotos = photos.filter((photo) => !knownIds.has(photo.id));
      await upsertPhotos(connection, newPhotos);
      return records;
    });
  }

  /** The database task keeps sync from adding a reference between the query and the deletion. */
  function deleteUnreferencedFiles(photos: Photo[]): Promise<void> {
    return database.read(async (connection) => {
      const referencedIds = new Set(await selectReferencedPhotoIds(connection));
      for (const photo of photos) {
        if (!referencedIds.has(photo.id)) await fileStorage.deleteFile(photo.localPath);
      }
    });
  }

  return {
    reviewBackup: async (source) => compareWithDevice(await readBackup(source)),

    async restoreBackup(backup, request, control = {}) {
      const { availablePhotos } = findRequiredPhotos(await compareWithDevice(backup), request);
      const copiedPhotos: Photo[] = [];

      async function copyPhoto(photo: Photo): Promise<void> {
        try {
          await photoFiles.writePhoto(photo.id, await backup.readPhotoFile(photo));
          copiedPhotos.push(photo);
        } catch (error) {
          if (!(request.skipsDamagedPhotos && isDamagedPhotoError(error))) throw error;
        }
      }

      try {
        // Files come first, so a crash cannot leave a restored place without its photo.
        await processSequentially(availablePhotos, { ...control, clock }, copyPhoto);
        control.onCommitStart?.();
        const records = await commitRecords(backup, request);
        return {
          placeCount: records.filter(isPlace).length,
          photoCount: copiedPhotos.length,
          damagedPhotoCount: availablePhotos.length - copiedPhotos.length,
        };
      } finally {
        // After a failure here, the photo cleanup at the next start deletes the files.
        await deleteUnreferencedFiles(copiedPhotos).catch(ignoreError);
      }
    },
  };
}
