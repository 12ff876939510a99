import { strToU8, zipSync } from 'fflate';

import { buildPhotoEntry, buildPlaceEntry } from '../../src/domain/sync/fileEntries';
import { serializePlacesFile } from '../../src/domain/sync/placesFile';
import { createPhoto } from './factories';

export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Returns a backup's files by path, with `PHOTO_BYTES` for each `photoId` in `records`. */
export function buildBackupFiles(records) {
  const photos = records.flatMap(({ photoId }) => (photoId ? createPhoto({ id: photoId }) : []));
  const file = { places: records.map(buildPlaceEntry), photos: photos.map(buildPhotoEntry) };
  return {
    'places.json': strToU8(serializePlacesFile(file)),
    ...Object.fromEntries(photos.map((photo) => [photo.localPath, PHOTO_BYTES])),
  };
}

/** `fileOverrides` adds or replaces files by path. */
export function buildBackupArchive(records, fileOverrides = {}) {
  return zipSync({ ...buildBackupFiles(records), ...fileOverrides }, { level: 0 });
}
