import { UserFacingError } from '../errors';
import { formatInteger } from '../format';

const BYTES_PER_MB = 1024 * 1024;

export const MAX_PLACE_COUNT = 50_000;
/** Applies to the place files after unpacking. */
export const MAX_DATA_BYTES = 50 * BYTES_PER_MB;
/** A zip can also hold photos, which are not unpacked but are read into memory with it. */
export const MAX_ARCHIVE_BYTES = 200 * BYTES_PER_MB;

const SAVE_AS_CSV = 'In your spreadsheet app, save it as “CSV UTF-8” and import that file.';

const MESSAGES = {
  empty: 'This file is empty. Export it again and import the new copy.',
  damaged: 'This file is damaged or incomplete. Export it again and import the new copy.',
  notUtf8: `This file’s text isn’t saved as UTF-8, so names would come out garbled. Save it again with UTF-8 encoding (“CSV UTF-8” in a spreadsheet app).`,
  unsupported:
    'This kind of file isn’t supported. Choose a GeoJSON, KML, KMZ, GPX or CSV file, or a zip of them.',
  workbook: `Spreadsheet workbooks aren’t supported. ${SAVE_AS_CSV}`,
  missingNameColumn:
    'This spreadsheet has no name column. Put the heading “Name” above the names of the places.',
  unmatchedQuote:
    'This spreadsheet is damaged: a quotation mark (") is unmatched. Correct it and try again.',
  noPlaceFiles: 'This zip holds no supported file: no GeoJSON, KML, KMZ, GPX or CSV with places.',
  tooLarge: `This file holds more than ${MAX_DATA_BYTES / BYTES_PER_MB} MB of place data. Export only your saved places, or split it into smaller files.`,
  archiveTooLarge: `This zip is larger than ${MAX_ARCHIVE_BYTES / BYTES_PER_MB} MB. Export only your saved places, or unzip it and choose a file inside.`,
  tooManyPlaces: `This file holds more than ${formatInteger(MAX_PLACE_COUNT)} places. Split it into smaller files.`,
};

export type ImportErrorCode = keyof typeof MESSAGES;

export class ImportError extends UserFacingError {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, lineNumber?: number) {
    super(lineNumber ? `${MESSAGES[code]} See line ${lineNumber}.` : MESSAGES[code]);
    this.code = code;
  }
}

export function checkPlaceCount(placeCount: number): void {
  if (placeCount > MAX_PLACE_COUNT) throw new ImportError('tooManyPlaces');
}

export function checkFileSize(sizeBytes: number, isArchive: boolean): void {
  if (isArchive && sizeBytes > MAX_ARCHIVE_BYTES) throw new ImportError('archiveTooLarge');
  if (!isArchive && sizeBytes > MAX_DATA_BYTES) throw new ImportError('tooLarge');
}
