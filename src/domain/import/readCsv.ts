import Papa from 'papaparse';

import { findCountry } from '../country';
import { hasCoordinates, type Coordinates } from '../geo';
import { parseDegrees } from '../links/coordinateText';
import { parseMapLink } from '../links/mapLink';
import { parseLocationText } from '../locationText';
import { inferCategory } from './categoryHints';
import { findCsvHeader, type CsvField, type CsvHeader } from './csvHeader';
import { parseGooglePlaceId } from './externalIds';
import { parseBoolean } from './featureProperties';
import { getBaseName } from './fileNames';
import { checkPlaceCount, ImportError } from './importError';
import { formatTags, joinLines } from './noteText';
import type { FileEntry } from './types';

const WKT_POINT_PATTERN = /^POINT ?Z? ?\( ?(\S+) ([^\s)]+)/i;
// A table that was copied from a chat keeps its Markdown fence.
const CODE_FENCE_PATTERN = /^```\w*$/gm;
// The street ends at the first comma or postcode.
const STREET_PATTERN = /^[^,]*?(,| \d{4}|$)/;
const INTEGER_PATTERN = /^-?\d+$/;
const DATE_PATTERN = /^\d{1,4}[-./]\d{1,2}[-./]\d{1,4}$/;
const FALSE_PATTERN = /^(false|falsch|faux|falso|no|nein|non|n|0|-)$/i;

type RowFields = Partial<Record<CsvField, string>>;

function getTableText(text: string, headerLineIndex: number, delimiter: string): string {
  const lines = text.split('\n').slice(headerLineIndex);
  const table = lines.join('\n');
  // In a file typed with a space after each delimiter, Papa Parse would not see the opening quotes.
  const isSpaced = lines[0]?.includes(`${delimiter} `);
  return isSpaced ? table.replaceAll(`${delimiter} "`, `${delimiter}"`) : table;
}

/** Returns the trimmed cells of the rows below the header, without blank rows or repeated headers. */
function parseDataRows(text: string, { delimiter, lineIndex, headings }: CsvHeader): string[][] {
  const rows: string[][] = [];
  const table = getTableText(text, lineIndex, delimiter);
  Papa.parse<string[]>(table, {
    delimiter,
    step({ data, errors: [error] }) {
      if (error) {
        const lineNumber = lineIndex + table.slice(0, error.index).split('\n').length;
        throw new ImportError('unmatchedQuote', lineNumber);
      }
      const cells = data.map((cell) => cell.trim());
      const isHeader = cells.every((cell, index) => cell === headings[index]);
      if (!isHeader && cells.some(Boolean)) rows.push(cells);
      checkPlaceCount(rows.length);
    },
  });
  return rows;
}

function parseCoordinatesCell(cell = ''): Coordinates | null {
  // Google My Maps writes "POINT (longitude latitude)".
  const [, lng, lat] = WKT_POINT_PATTERN.exec(cell) ?? [];
  if (lat && lng) return { lat: Number(lat), lng: Number(lng) };
  const location = cell ? parseLocationText(cell) : null;
  return location && hasCoordinates(location) ? location : null;
}

function parseAngleCells({ lat = '', lng = '' }: RowFields): Coordinates | null {
  // Text without a digit, such as "n/a", stands for an empty cell.
  if (!/\d/.test(lat + lng)) return null;
  return { lat: parseDegrees(lat, 'lat'), lng: parseDegrees(lng, 'lng') };
}

function formatAddress({ address = '', city = '' }: RowFields): string {
  // "12 London Road" does not state the city.
  const [firstPart = ''] = address.split(',');
  const hasCity =
    firstPart.replace(/\d/g, '').trim() === city ||
    address.replace(STREET_PATTERN, '').includes(city);
  return hasCity ? address : [address, city].filter(Boolean).join(', ');
}

/** Returns "Heading: value" for each cell in an unknown column, or whose field is not stored. */
function formatOtherCells(
  cells: string[],
  { headings, columnIndices }: CsvHeader,
  isStored: Partial<Record<CsvField, boolean>>,
): string[] {
  const storedIndices = [...columnIndices]
    .filter(([field]) => isStored[field] ?? true)
    .map(([, columnIndex]) => columnIndex);
  return cells.flatMap((cell, index) => {
    if (cell === '' || storedIndices.includes(index)) return [];
    return headings[index] ? `${headings[index]}: ${cell}` : cell;
  });
}

/** Detects unquoted decimal commas, which turn a latitude and a longitude into four integers. */
function hasSplitCoordinates(cells: string[], { delimiter, columnIndices }: CsvHeader): boolean {
  const latIndex = columnIndices.get('lat');
  const lngIndex = columnIndices.get('lng');
  if (delimiter !== ',' || latIndex === undefined || lngIndex === undefined) return false;
  const startIndex = Math.min(latIndex, lngIndex);
  return [0, 1, 2, 3].every((offset) => INTEGER_PATTERN.test(cells[startIndex + offset] ?? ''));
}

function readRow(cells: string[], header: CsvHeader, listName: string): FileEntry {
  const { headings, columnIndices, isTakeoutList } = header;
  const fields: RowFields = {};
  columnIndices.forEach((columnIndex, field) => (fields[field] = cells[columnIndex]));
  const { name = '', note = '', url = '', category = '', tags = '', country = '' } = fields;

  // An unquoted delimiter has shifted the cells, so no cell after it can be trusted.
  if (cells.slice(headings.length).some(Boolean) || hasSplitCoordinates(cells, header)) {
    return { name, reason: 'extraCells' };
  }
  // Takeout exports saved images and web pages under the same header.
  if (isTakeoutList && url && !parseGooglePlaceId(url) && !parseMapLink(url)) {
    return { name, reason: 'notPlace' };
  }

  const coordinates = parseCoordinatesCell(fields.coordinates);
  const { visited = '' } = fields;
  const otherCells = formatOtherCells(cells, header, {
    coordinates: coordinates !== null,
    category: inferCategory([category]) !== null,
    country: findCountry(country) !== null,
    visited: parseBoolean(visited) || FALSE_PATTERN.test(visited),
  });

  return {
    name,
    url,
    country,
    note: joinLines([note, ...otherCells, formatTags(tags)]),
    address: formatAddress(fields),
    position: parseAngleCells(fields) ?? coordinates,
    categoryHints: [category, tags, isTakeoutList ? listName : ''],
    visited: parseBoolean(visited) || DATE_PATTERN.test(visited),
    createdAt: '',
    listName: isTakeoutList ? listName : undefined,
  };
}

/** Reads a spreadsheet or a Google Takeout list, which is named by its file. */
export function readCsv(text: string, fileName: string): FileEntry[] {
  // Papa Parse assumes one kind of line ending per file.
  const normalizedText = text.replace(/\r\n?/g, '\n').replace(CODE_FENCE_PATTERN, '');
  const header = findCsvHeader(normalizedText);
  const listName = getBaseName(fileName).replace(/\.csv$/i, '');
  return parseDataRows(normalizedText, header).map((cells) => readRow(cells, header, listName));
}
