import { getExtension } from './fileNames';
import { ImportError } from './importError';
import { readCsv } from './readCsv';
import { readGeoJson } from './readGeoJson';
import { readXml } from './readXml';
import type { FileEntry } from './types';

type TextReader = (text: string, fileName: string) => FileEntry[];

const READERS_BY_EXTENSION = new Map<string, TextReader>([
  ['json', readGeoJson],
  ['geojson', readGeoJson],
  ['kml', readXml],
  ['gpx', readXml],
  ['csv', readCsv],
  ['tsv', readCsv],
]);

export function hasPlaceFileExtension(fileName: string): boolean {
  return READERS_BY_EXTENSION.has(getExtension(fileName));
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Mail and chat apps rename attachments, for example to "favorites.gpx.xml" or "places.bin". */
function selectReaderByContent(text: string, fileName: string): TextReader {
  if (/^\s*[{[]/.test(text)) return readGeoJson;
  if (/^\s*</.test(text)) return readXml;
  if (['', 'txt'].includes(getExtension(fileName))) return readCsv;
  throw new ImportError('unsupported');
}

export function readTextFile(fileName: string, bytes: Uint8Array): FileEntry[] {
  const reader = READERS_BY_EXTENSION.get(getExtension(fileName));
  const text = decodeUtf8(bytes);
  // UTF-16 without a byte-order mark can be valid UTF-8, with a NUL beside each letter.
  if (text === null || text.slice(0, 2).includes('\0')) {
    const isTextFile = reader !== undefined || getExtension(fileName) === 'txt';
    throw new ImportError(isTextFile ? 'notUtf8' : 'unsupported');
  }
  if (text.trim() === '') throw new ImportError('empty');
  return (reader ?? selectReaderByContent(text, fileName))(text, fileName);
}
