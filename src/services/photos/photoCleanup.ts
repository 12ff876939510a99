import type { Database } from '../../database/database';
import type { DeviceState } from '../../database/deviceState';
import { deleteUnreferencedPhotos, selectReferencedPhotoIds } from '../../database/photoQueries';
import { parsePhotoId, PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from '../../domain/photo';
import type { PlaceDraft } from '../../domain/placeDraft';
import type { FileStorage } from '../../types/fileStorage';
import type { PhotoFiles } from '../photoFiles';
import { clearCacheDirectory, PICKER_CACHE_DIRECTORY } from './cacheDirectories';
import type { JpegEncoder } from './jpegEncoder';

interface PhotoCleanupOptions {
  database: Database;
  draftState: DeviceState<PlaceDraft>;
  fileStorage: FileStorage;
  photoFiles: PhotoFiles;
  jpegEncoder: JpegEncoder;
}

function deleteOrphanedPhotos(options: PhotoCleanupOptions): Promise<void> {
  const { database, fileStorage, photoFiles } = options;
  // The transaction keeps a sync or a restore from adding a reference before the files are deleted.
  return database.write(async (connection) => {
    const referencedIds = new Set(await selectReferencedPhotoIds(connection));
    const orphanedIds: string[] = [];
    for (const directory of [PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY]) {
      for (const fileName of await fileStorage.listFiles(directory)) {
        const id = parsePhotoId(fileName);
        if (id && (referencedIds.has(id) || photoFiles.wasWrittenSinceLaunch(id))) continue;
        await fileStorage.deleteFile(`${directory}/${fileName}`);
        if (id) orphanedIds.push(id);
      }
    }
    await deleteUnreferencedPhotos(connection, orphanedIds);
  });
}

/** Deletes the files that a crash left. Rejects before any deletion if the database cannot load. */
export async function deleteOrphanedFiles(options: PhotoCleanupOptions): Promise<void> {
  await deleteOrphanedPhotos(options);
  await options.jpegEncoder.clearCache();
  const isPickerOpen = (await options.draftState.getValue()) !== null;
  if (!isPickerOpen) await clearCacheDirectory(options.fileStorage, PICKER_CACHE_DIRECTORY);
}
