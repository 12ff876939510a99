import { BYTES_PER_MB } from '../formatting/fileSize';
import { compareStrings } from '../text';
import { getEntryFields, getEntryId } from './fileEntries';

export const PLACES_FILE_NAME = 'places.json';
export const PLACES_FILE_MAX_MB = 64;
export const PLACES_FILE_MAX_BYTES = PLACES_FILE_MAX_MB * BYTES_PER_MB;

const FORMAT = 'someplace';
const VERSION = 1;
const FORMAT_PREFIX = `{"format":"${FORMAT}","version":`;

/**
 * The content of places.json. Unknown top-level fields stay on the object. The entries are not
 * validated: pass each one to `parsePlaceEntry` or `parsePhotoEntry`.
 */
export interface PlacesFile {
  places: unknown[];
  photos: unknown[];
}

/** `corruptFile` is an empty, truncated or malformed file of this format and version. */
export type PlacesFileErrorCode = 'corruptFile' | 'newerVersion' | 'htmlResponse' | 'foreignFile';

type PlacesFileResult =
  | { file: PlacesFile; errorCode?: undefined }
  | { file?: undefined; errorCode: PlacesFileErrorCode };

function classifyInvalidJson(text: string): PlacesFileErrorCode {
  if (FORMAT_PREFIX.startsWith(text)) return 'corruptFile';
  if (text.startsWith(FORMAT_PREFIX)) {
    const version = Number.parseInt(text.slice(FORMAT_PREFIX.length), 10);
    return version > VERSION ? 'newerVersion' : 'corruptFile';
  }
  return text.startsWith('<') ? 'htmlResponse' : 'foreignFile';
}

function classifyJson(json: unknown): PlacesFileResult {
  const { format, version, places, photos, ...unknownFields } = getEntryFields(json);
  if (format !== FORMAT || typeof version !== 'number') return { errorCode: 'foreignFile' };
  if (version !== VERSION) return { errorCode: version > VERSION ? 'newerVersion' : 'foreignFile' };
  if (!Array.isArray(places) || !Array.isArray(photos)) return { errorCode: 'corruptFile' };
  return { file: { ...unknownFields, places, photos } };
}

/** Never throws. */
export function parsePlacesFile(text: string): PlacesFileResult {
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const trimmedText = text.trim();
  try {
    return classifyJson(JSON.parse(trimmedText));
  } catch {
    return { errorCode: classifyInvalidJson(trimmedText) };
  }
}

function sortEntriesById(entries: unknown[]): unknown[] {
  return [...entries].sort((left, right) => compareStrings(getEntryId(left), getEntryId(right)));
}

/** `format` and `version` come first, so that a truncated file is still recognized. */
export function serializePlacesFile(file: PlacesFile): string {
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    ...file,
    places: sortEntriesById(file.places),
    photos: sortEntriesById(file.photos),
  });
}
