import { strToU8 } from 'fflate';

import type { Database } from '../../database/database';
import { selectReferencedPhotos } from '../../database/photoQueries';
import { selectAllPlaces, selectAllRecords } from '../../database/placeQueries';
import { BackupError } from '../../domain/backup/backupError';
import { ignoreError } from '../../domain/errors';
import { countOmittedPlaces, type ExportFormat } from '../../domain/export/exportFormats';
import type { Photo } from '../../domain/photo';
import { isPlace, type PlaceRecord } from '../../domain/place';
import { buildPhotoEntry, buildPlaceEntry } from '../../domain/sync/fileEntries';
import {
  PLACES_FILE_MAX_BYTES,
  PLACES_FILE_NAME,
  serializePlacesFile,
} from '../../domain/sync/placesFile';
import { compareStrings } from '../../domain/text';
import { createZipWriter, fitsInArchive } from '../../domain/zip/zipWriter';
import type { PhotoFiles } from '../photoFiles';
import { processSequentially, type TaskControl } from './progress';
import {
  deleteStaleFiles,
  prepareFile,
  type PreparedFile,
  type TemporaryFileOptions,
} from './temporaryFiles';

const BACKUP_FILE_TYPE = { extension: 'zip', mimeType: 'application/zip' };

export interface ExportResult {
  /** The caller releases it. */
  file: PreparedFile;
  placeCount: number;
  photoCount: number;
  /** Places that the format cannot hold. */
  omittedPlaceCount: number;
  /** Photos that a backup lacks because their file is not on this device. */
  omittedPhotoCount: number;
}

export interface ExportService {
  exportPlaces(format: ExportFormat): Promise<ExportResult>;
  /** Holds one photo in memory at a time, and reports progress in photos. */
  createBackup(control?: TaskControl): Promise<ExportResult>;
  /** Deletes the picked and shared files that an earlier process left. */
  start(): Promise<void>;
}

interface ExportServiceOptions extends TemporaryFileOptions {
  database: Database;
  photoFiles: PhotoFiles;
}

function encodePlacesFile(records: PlaceRecord[], photos: Photo[]): Uint8Array {
  const file = { places: records.map(buildPlaceEntry), photos: photos.map(buildPhotoEntry) };
  const bytes = strToU8(serializePlacesFile(file));
  // A restore would refuse this file.
  if (bytes.length > PLACES_FILE_MAX_BYTES) throw new BackupError('tooLarge');
  return bytes;
}

export function createExportService(options: ExportServiceOptions): ExportService {
  const { database, photoFiles, clock } = options;

  return {
    // After a failure, the next start deletes the files.
    start: () => deleteStaleFiles(options).catch(ignoreError),

    async exportPlaces(format) {
      const places = await database.read(selectAllPlaces);
      places.sort((left, right) => compareStrings(left.createdAt, right.createdAt));
      const file = await prepareFile(options, format, (appendBytes) =>
        appendBytes(strToU8(format.serializePlaces(places))),
      );
      const omittedPlaceCount = countOmittedPlaces(format, places);
      const placeCount = places.length - omittedPlaceCount;
      return { file, placeCount, omittedPlaceCount, photoCount: 0, omittedPhotoCount: 0 };
    },

    async createBackup(control = {}) {
      const { records, photos } = await database.read(async (connection) => ({
        records: await selectAllRecords(connection),
        photos: await selectReferencedPhotos(connection),
      }));
      const storedPhotoIds = new Set(await photoFiles.listPhotoIds());
      const storedPhotos = photos.filter((photo) => storedPhotoIds.has(photo.id));
      const placesBytes = encodePlacesFile(records, photos);
      const entrySizes = [placesBytes.length, ...storedPhotos.map((photo) => photo.bytes)];
      if (!fitsInArchive(entrySizes)) throw new BackupError('tooManyPhotos');

      const file = await prepareFile(options, BACKUP_FILE_TYPE, async (appendBytes) => {
        const zipWriter = createZipWriter(appendBytes, clock.now());
        await zipWriter.addEntry(PLACES_FILE_NAME, placesBytes);
        await processSequentially(storedPhotos, { ...control, clock }, async (photo) =>
          zipWriter.addEntry(photo.localPath, await photoFiles.readPhoto(photo.id)),
        );
        await zipWriter.finishArchive();
      });
      return {
        file,
        placeCount: records.filter(isPlace).length,
        omittedPlaceCount: 0,
        photoCount: storedPhotos.length,
        omittedPhotoCount: photos.length - storedPhotos.length,
      };
    },
  };
}
