import { gpx, kml } from '@tmcw/togeojson';

import type { Category } from '../../constants/categories';
import { parseDegrees } from '../links/coordinateText';
import { checkPlaceCount, ImportError } from './importError';
import { readFeature } from './readFeature';
import type { FileEntry } from './types';
import { detachChild, findElements, getChildElements, getChildText, parseXml } from './xmlElements';

/** Google My Maps identifies an icon only by the number in its style id: "#icon-1577-FFD600". */
const MY_MAPS_ICON_CATEGORIES: Record<string, Category> = {
  1517: 'bar',
  1521: 'park',
  1534: 'cafe',
  1535: 'attraction',
  1577: 'restaurant',
  1582: 'park',
  1598: 'attraction',
  1602: 'hotel',
  1607: 'cafe',
  1636: 'museum',
  1684: 'shop',
  1697: 'activity',
};

type TextProperties = Record<string, string | undefined>;

/** togeojson would read "2,29,48,85" as longitude 2 and latitude 29. */
function hasDecimalCommas(placemark: Element): boolean {
  const [point] = findElements(placemark, 'Point');
  return /(,\s*[-\d][^,]*){3}/.test((point && getChildText(point, 'coordinates')) ?? '');
}

function extractExtendedData(placemark: Element): TextProperties {
  const extendedData = detachChild(placemark, 'ExtendedData');
  const properties: TextProperties = {};
  for (const field of findElements(extendedData, 'Data', 'SimpleData', 'mwm:featureTypes')) {
    const key = field.getAttribute('name') || field.tagName;
    properties[key] = field.tagName === 'Data' ? getChildText(field, 'value') : field.textContent;
  }
  return properties;
}

function readKml(xmlDocument: Document): FileEntry[] {
  const placemarks = findElements(xmlDocument, 'Placemark');
  const extendedData = placemarks.map(extractExtendedData);
  const folderNames = new Map<Node | null, string | undefined>(
    Array.from(xmlDocument.getElementsByTagName('Folder'), (folder) => [
      folder,
      getChildText(folder, 'name'),
    ]),
  );

  // togeojson returns one feature per placemark, in order, then the overlays and network links.
  return kml(xmlDocument).features.map(({ geometry, properties }, index): FileEntry => {
    const { description, ...otherProperties } = properties ?? {};
    const { name = '', styleUrl, '@geometry-type': kind } = otherProperties;
    const placemark = placemarks[index];
    if (!placemark) return { name, reason: kind === 'networklink' ? 'networkLink' : 'notPoint' };
    if (geometry?.type === 'Point' && hasDecimalCommas(placemark))
      return { name, reason: 'invalidCoordinates' };

    const iconNumber = /^#icon-(\d+)/.exec(styleUrl)?.[1] ?? '';
    // togeojson wraps a CDATA description in an object.
    const descriptionText: string | undefined = description?.value ?? description;
    return readFeature({
      geometry,
      properties: {
        ...otherProperties,
        ...extendedData[index],
        // My Maps lists every column in <description>, and only one in <Data name="description">.
        ...(descriptionText && { description: descriptionText.replace(/^description: /, '') }),
        // Organic Maps and MAPS.ME store the OpenStreetMap type in mwm:featureTypes.
        featureType:
          MY_MAPS_ICON_CATEGORIES[iconNumber] ?? extendedData[index]?.['mwm:featureTypes'],
        folder: folderNames.get(placemark.parentNode),
      },
    });
  });
}

/**
 * togeojson reads "48,85" as 48 and drops a waypoint whose position is not a number. Infinity keeps
 * that waypoint, so that it is reported as invalid.
 */
function normalizeAngleAttribute(waypoint: Element, name: 'lat' | 'lon'): void {
  const degrees = parseDegrees(waypoint.getAttribute(name) ?? '', name === 'lat' ? 'lat' : 'lng');
  waypoint.setAttribute(name, String(Number.isNaN(degrees) ? Infinity : degrees));
}

/** <someplace:note> becomes "note", and <osmand:icon> becomes "osmand_icon". */
function extractExtensions(waypoint: Element): TextProperties {
  const properties: TextProperties = {};
  for (const { tagName, textContent } of getChildElements(detachChild(waypoint, 'extensions'))) {
    properties[tagName.replace('someplace:', '').replace(':', '_')] = textContent;
  }
  return properties;
}

function readGpx(xmlDocument: Document): FileEntry[] {
  const waypoints = findElements(xmlDocument, 'wpt');
  const extensions = waypoints.map(extractExtensions);
  for (const waypoint of waypoints) {
    normalizeAngleAttribute(waypoint, 'lat');
    normalizeAngleAttribute(waypoint, 'lon');
  }

  // togeojson returns the tracks and routes, then one feature per waypoint, in order.
  const { features } = gpx(xmlDocument);
  const lineCount = features.length - waypoints.length;
  return features.map(({ geometry, properties }, index) => {
    const url = properties?.links?.[0]?.href;
    return readFeature({
      geometry,
      properties: { url, ...extensions[index - lineCount], ...properties },
    });
  });
}

/** Reads KML or GPX, whichever the root element names. */
export function readXml(text: string): FileEntry[] {
  const rootName = /<(kml|gpx)[\s>]/.exec(text)?.[1];
  if (!rootName) throw new ImportError('unsupported');
  checkPlaceCount(text.match(/<(Placemark|wpt)[\s>]/g)?.length ?? 0);
  const xmlDocument = parseXml(text);
  return rootName === 'kml' ? readKml(xmlDocument) : readGpx(xmlDocument);
}
