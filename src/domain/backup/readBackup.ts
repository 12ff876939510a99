import { strFromU8 } from 'fflate';

import type { ByteSource } from '../byteSource';
import { BYTES_PER_MB } from '../formatting/fileSize';
import type { Photo } from '../photo';
import type { PlaceRecord } from '../place';
import { parsePhotoEntry, parsePlaceEntry } from '../sync/fileEntries';
import { mergeRecords } from '../sync/mergeRecords';
import {
  parsePlacesFile,
  PLACES_FILE_MAX_BYTES,
  PLACES_FILE_NAME,
  type PlacesFile,
  type PlacesFileErrorCode,
} from '../sync/placesFile';
import { readZipEntries, ZipError, type ZipEntry, type ZipErrorCode } from '../zip/zipReader';
import { BackupError, type BackupErrorCode } from './backupError';

// The app's own photos, at most 1600 px on each side, stay below 3 MB.
const PHOTO_MAX_BYTES = 20 * BYTES_PER_MB;

const ERROR_CODES: Record<ZipErrorCode | PlacesFileErrorCode, BackupErrorCode> = {
  notZip: 'notBackup',
  foreignFile: 'notBackup',
  htmlResponse: 'notBackup',
  damaged: 'damaged',
  corruptFile: 'damaged',
  unsupported: 'unsupportedZip',
  newerVersion: 'newerVersion',
};

export interface Backup {
  /** One record per id, tombstones included. */
  records: PlaceRecord[];
  invalidRecordCount: number;
  photos: Photo[];
  /** False for a photo that sync had not downloaded when the backup was made. */
  hasPhotoFile(photo: Photo): boolean;
  /** Rejects with the code `damagedPhoto` unless the file matches its checksum and `photo.bytes`. */
  readPhotoFile(photo: Photo): Promise<Uint8Array>;
}

/** A backup that was unpacked and zipped again has its files inside a directory. */
function findPlacesEntry(entries: ZipEntry[]): ZipEntry | undefined {
  return entries.find(({ path }) => path.split('/').at(-1) === PLACES_FILE_NAME);
}

function rethrowAsBackupError(error: unknown): never {
  throw error instanceof ZipError ? new BackupError(ERROR_CODES[error.code]) : error;
}

async function readPlacesFile(entry: ZipEntry): Promise<PlacesFile> {
  if (entry.size > PLACES_FILE_MAX_BYTES) throw new BackupError('tooLarge');
  const bytes = await entry.readBytes().catch(rethrowAsBackupError);
  const { file, errorCode } = parsePlacesFile(strFromU8(bytes));
  if (!file) throw new BackupError(ERROR_CODES[errorCode]);
  return file;
}

async function readPhotoEntry(entry: ZipEntry | undefined, photo: Photo): Promise<Uint8Array> {
  if (entry?.size !== photo.bytes || entry.size > PHOTO_MAX_BYTES) {
    throw new BackupError('damagedPhoto');
  }
  try {
    return await entry.readBytes();
  } catch (error) {
    throw error instanceof ZipError ? new BackupError('damagedPhoto') : error;
  }
}

/** True for a zip with a places.json, unless that file is recognizably another app's. */
export async function isBackupArchive(source: ByteSource): Promise<boolean> {
  const placesEntry = findPlacesEntry(await readZipEntries(source).catch(() => []));
  if (!placesEntry) return false;
  return readPlacesFile(placesEntry).then(
    () => true,
    (error) => error instanceof BackupError && error.code !== 'notBackup',
  );
}

/** Reads places.json and leaves the photos in `source`. Rejects with `BackupError`. */
export async function readBackup(source: ByteSource): Promise<Backup> {
  const entries = await readZipEntries(source).catch(rethrowAsBackupError);
  const placesEntry = findPlacesEntry(entries);
  if (!placesEntry) throw new BackupError('notBackup');
  const file = await readPlacesFile(placesEntry);

  const rootPath = placesEntry.path.slice(0, -PLACES_FILE_NAME.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const validRecords = file.places.flatMap((entry) => parsePlaceEntry(entry) ?? []);
  return {
    records: mergeRecords([], validRecords),
    invalidRecordCount: file.places.length - validRecords.length,
    photos: file.photos.flatMap((entry) => parsePhotoEntry(entry) ?? []),
    hasPhotoFile: (photo) => entriesByPath.has(rootPath + photo.localPath),
    readPhotoFile: (photo) => readPhotoEntry(entriesByPath.get(rootPath + photo.localPath), photo),
  };
}
