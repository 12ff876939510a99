import type { Photo } from '../photo';
import { isPlace, type PlaceRecord } from '../place';
import type { Backup } from './readBackup';
import { getRecordsToWrite, type RestorePlan, type RestoreSelection } from './restorePlan';

/** A backup compared with this device at one moment. */
export interface RestoreReview {
  backup: Backup;
  plan: RestorePlan;
  localRecords: PlaceRecord[];
  /** The photos whose file is on this device. */
  storedPhotoIds: ReadonlySet<string>;
}

export interface RequiredPhotos {
  availablePhotos: Photo[];
  /** The number of required photos whose file is not in the backup. */
  unavailableCount: number;
}

interface BackupSummary {
  placeCount: number;
  photoCount: number;
  /** Undefined for a backup without records. */
  lastUpdatedAt: string | undefined;
}

export function summarizeBackup({ records, photos, hasPhotoFile }: Backup): BackupSummary {
  const timestamps = records.map((record) => record.updatedAt);
  return {
    placeCount: records.filter(isPlace).length,
    photoCount: photos.filter(hasPhotoFile).length,
    lastUpdatedAt: timestamps.sort().at(-1),
  };
}

/** Returns the backup's photos that a place references once `records` replace `localRecords`. */
export function findReferencedPhotos(
  backup: Backup,
  localRecords: PlaceRecord[],
  records: PlaceRecord[],
): Photo[] {
  const recordsById = new Map([...localRecords, ...records].map((record) => [record.id, record]));
  const photoIds = new Set([...recordsById.values()].filter(isPlace).map(({ photoId }) => photoId));
  return backup.photos.filter((photo) => photoIds.has(photo.id));
}

/** Finds the photos that this device will need and lacks, those of unchanged places included. */
export function findRequiredPhotos(
  { backup, plan, localRecords, storedPhotoIds }: RestoreReview,
  selection: RestoreSelection,
): RequiredPhotos {
  const records = getRecordsToWrite(plan, selection);
  const requiredPhotos = findReferencedPhotos(backup, localRecords, records).filter(
    (photo) => !storedPhotoIds.has(photo.id),
  );
  const availablePhotos = requiredPhotos.filter(backup.hasPhotoFile);
  return { availablePhotos, unavailableCount: requiredPhotos.length - availablePhotos.length };
}
