import type { Coordinates } from '../geo';
import { parseDegrees } from '../links/coordinateText';
import { readExportedPlace } from './exportedPlace';
import {
  convertToText,
  getText,
  indexProperties,
  isRecord,
  parseBoolean,
  type Properties,
} from './featureProperties';
import { convertDescription } from './htmlText';
import { formatTags, joinLines } from './noteText';
import type { FileEntry } from './types';

/** Most reliable first. `featuretype` and `folder` come from `readKml`. */
const CATEGORY_KEYS = [
  'category',
  'featuretype',
  'osmandamenitysubtype',
  'amenity',
  'tourism',
  'leisure',
  'osmandicon',
  'icon',
  'markersymbol',
  'sym',
  'type',
  'folder',
];

/** Returns `geometry` if it is a point, or the only point among its parts. */
function findPoint(geometry: Record<string, unknown>): Record<string, unknown> | undefined {
  const { type, coordinates, geometries } = geometry;
  if (type === 'MultiPoint' && Array.isArray(coordinates) && coordinates.length === 1) {
    return { coordinates: coordinates[0] };
  }
  const parts = Array.isArray(geometries) ? geometries.filter(isRecord) : [geometry];
  const points = parts.filter((part) => part.type === 'Point');
  return points.length === 1 ? points[0] : undefined;
}

function readDegrees(value: unknown, axis: keyof Coordinates): number {
  return typeof value === 'number' ? value : parseDegrees(convertToText(value), axis);
}

function readPosition(coordinates: unknown): Coordinates | null {
  if (!Array.isArray(coordinates) || !coordinates.some(convertToText)) return null;
  return { lat: readDegrees(coordinates[1], 'lat'), lng: readDegrees(coordinates[0], 'lng') };
}

/** Mapstr writes each tag as `{ name, color }`; other apps write strings. */
function readTags(properties: Properties): string[] {
  return [properties.get('tags')]
    .flat()
    .map((tag) => convertToText(isRecord(tag) ? tag.name : tag))
    .filter(Boolean);
}

function readNote(properties: Properties, tags: string[]): string {
  // In Google Takeout, `Comment` is a notice from Google.
  const comment = properties.has('googlemapsurl') ? '' : getText(properties, 'comment', 'cmt');
  return joinLines([
    getText(properties, 'note', 'notes', 'usercomment', 'reviewtextpublished'),
    convertDescription(getText(properties, 'description', 'desc')),
    convertDescription(comment),
    formatTags(tags.join(', ')),
  ]);
}

/** Reads a GeoJSON feature from any app, or one that was converted from KML or GPX. */
export function readFeature(feature: unknown): FileEntry {
  if (!isRecord(feature)) return { name: '', reason: 'missingNameAndLocation' };
  const properties = indexProperties(feature.properties);
  // Both Google Takeout schemas nest these fields.
  const location = indexProperties(properties.get('location'));
  const name = getText(properties, 'name', 'title') || getText(location, 'name', 'businessname');

  const point = isRecord(feature.geometry) ? findPoint(feature.geometry) : {};
  if (!point) return { name, reason: 'notPoint' };
  const position = readPosition(point.coordinates);
  const exportedPlace = readExportedPlace(properties, position);
  if (exportedPlace) return { exportedPlace };

  const tags = readTags(properties);
  return {
    name,
    position,
    note: readNote(properties, tags),
    address: getText(properties, 'address', 'osmandaddress') || getText(location, 'address'),
    country: getText(properties, 'countrycode', 'country') || getText(location, 'countrycode'),
    url: getText(properties, 'googlemapsurl', 'url', 'website', 'link'),
    categoryHints: [...CATEGORY_KEYS.map((key) => getText(properties, key)), ...tags],
    // Takeout's Reviews.json lists places where the user has been.
    visited: parseBoolean(properties.get('visited')) || properties.has('fivestarratingpublished'),
    createdAt: getText(properties, 'createdat', 'published', 'date', 'time', 'timestamp'),
  };
}
