import { UserFacingError } from '../errors';
import { BYTES_PER_MB } from '../formatting/fileSize';
import { formatInteger } from '../formatting/format';

const MAX_PLACE_COUNT = 50_000;
/** Applies to the place files after unpacking. */
const MAX_DATA_BYTES = 50 * BYTES_PER_MB;

const MESSAGES = {
  empty: 'This file is empty. Export it again and import the new copy.',
  damaged: 'This file is damaged or incomplete. Export it again and import the new copy.',
  notUtf8: `This file’s text isn’t saved as UTF-8, so names would come out garbled. Save it again with UTF-8 encoding (“CSV UTF-8” in a spreadsheet app).`,
  unsupported:
    'This kind of file isn’t supported. Choose a GeoJSON, KML, KMZ, GPX or CSV file, or a zip of them.',
  workbook:
    'Spreadsheet workbooks aren’t supported. In your spreadsheet app, save it as “CSV UTF-8” and import that file.',
  missingNameColumn:
    'This spreadsheet has no name column. Put the heading “Name” above the names of the places.',
  unmatchedQuote:
    'This spreadsheet is damaged: a quotation mark (") is unmatched. Correct it and try again.',
  noPlaceFiles: 'This zip holds no supported file: no GeoJSON, KML, KMZ, GPX or CSV with places.',
  tooLarge: `This file holds more than ${MAX_DATA_BYTES / BYTES_PER_MB} MB of place data. Export only your saved places, or split it into smaller files.`,
  unsupportedZip:
    'This zip has a password or an unsupported compression. Unzip it and choose a file inside.',
  tooManyPlaces: `This file holds more than ${formatInteger(MAX_PLACE_COUNT)} places. Split it into smaller files.`,
};

type ImportErrorCode = keyof typeof MESSAGES;

export class ImportError extends UserFacingError {
  constructor(
    readonly code: ImportErrorCode,
    lineNumber?: number,
  ) {
    super(lineNumber ? `${MESSAGES[code]} See line ${lineNumber}.` : MESSAGES[code]);
  }
}

export function checkPlaceCount(placeCount: number): void {
  if (placeCount > MAX_PLACE_COUNT) throw new ImportError('tooManyPlaces');
}

export function checkDataSize(sizeBytes: number): void {
  if (sizeBytes > MAX_DATA_BYTES) throw new ImportError('tooLarge');
}
