import Papa from 'papaparse';

import { normalizeSearchText } from '../search';
import { ImportError } from './importError';

// The first wins a tie, so a single-column file is not split at the commas in its names.
const DELIMITERS = ['\t', ';', ',', '|'];
const TITLE_HEADING_PATTERN = /^(title|titel|titre|titulo)$/;
const HEADER_SEARCH_LINE_COUNT = 50;
const HEADER_SEARCH_LENGTH = 64 * 1024;

/** Headings after `normalizeHeading`. If a file has several for one field, the first here wins. */
const FIELD_HEADINGS = {
  name: 'name placename locationname businessname title nom nombre nome naam titel titre titulo place',
  note: 'note notes usercomment description comment comments notiz notizen beschreibung nota notas',
  address: 'address fulladdress streetaddress adresse direccion indirizzo endereco adres',
  city: 'city town stadt ville ciudad',
  country: 'countrycode country land pays pais paese',
  lat: 'latitude lat breitengrad breite latitud latitudine',
  lng: 'longitude lng lon long langengrad lange longitud longitudine',
  coordinates: 'coordinates coords latlng latlon latlong latitudelongitude gps wkt location',
  url: 'googlemapsurl googlemapslink googlemaps maplink url link website',
  category: 'category type kind icon kategorie categorie categoria',
  tags: 'tags tag',
  visited: 'visited',
};

export type CsvField = keyof typeof FIELD_HEADINGS;

export interface CsvHeader {
  delimiter: string;
  lineIndex: number;
  headings: string[];
  columnIndices: Map<CsvField, number>;
  isTakeoutList: boolean;
}

/** Removes case, accents, punctuation and a remark in parentheses. */
function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading).replace(/\([^()]*\)|[\s_.,:*/"°-]/g, '');
}

function findColumnIndices(headings: string[]): Map<CsvField, number> {
  const columnIndices = new Map<CsvField, number>();
  for (const [field, synonyms] of Object.entries(FIELD_HEADINGS)) {
    const heading = synonyms.split(' ').find((synonym) => headings.includes(synonym));
    if (heading) columnIndices.set(field as CsvField, headings.indexOf(heading));
  }
  return columnIndices;
}

function readHeaderRow(
  cells: string[],
): Pick<CsvHeader, 'headings' | 'columnIndices' | 'isTakeoutList'> {
  const headings = cells.map(normalizeHeading);
  const columnIndices = findColumnIndices(headings);
  // Takeout translates "Title,Note,URL,Tags,Comment", except for "URL".
  const hasTakeoutOrder = headings[2] === 'url' && (columnIndices.get('name') ?? 0) === 0;
  const hasTitleColumn = columnIndices.has('name')
    ? headings.some((heading) => TITLE_HEADING_PATTERN.test(heading))
    : hasTakeoutOrder;
  const isTakeoutList =
    hasTitleColumn &&
    columnIndices.has('url') &&
    [...columnIndices.keys()].every((field) => ['name', 'note', 'url', 'tags'].includes(field));
  if (isTakeoutList && hasTakeoutOrder) columnIndices.set('name', 0).set('note', 1);
  return { headings: cells.map((cell) => cell.trim()), columnIndices, isTakeoutList };
}

/** Finds the delimiter and line that give the most known headings, a name heading among them. */
export function findCsvHeader(text: string): CsvHeader {
  // Line by line, so that a quotation mark in a title cannot extend over the header.
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n', HEADER_SEARCH_LINE_COUNT);
  const [header] = DELIMITERS.flatMap((delimiter) =>
    lines.map((line, lineIndex) => {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      return { delimiter, lineIndex, ...readHeaderRow(cells) };
    }),
  )
    .filter(({ columnIndices }) => columnIndices.has('name'))
    .sort(
      (left, right) =>
        right.columnIndices.size - left.columnIndices.size ||
        right.headings.length - left.headings.length,
    );
  if (!header) throw new ImportError('missingNameColumn');
  return header;
}
