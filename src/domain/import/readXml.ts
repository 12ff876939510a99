import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import type { Category } from '../../constants/categories';
import { parseDegrees } from '../coordinateText';
import { checkPlaceCount, ImportError } from './importError';
import { readFeature } from './readFeature';
import type { FileEntry } from './types';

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

function parseXml(text: string): Document {
  const locator: { lineNumber?: number } = {};
  // xmldom recovers from broken markup by dropping it, which would lose places without notice.
  function handleError(message: string): void {
    // An HTML entity such as &nbsp; stays in the text.
    if (!message.includes('entity not found')) throw new Error(message);
  }
  try {
    // xmldom ignores a mismatched end tag. The appended comment then stays inside the root element.
    const parser = new DOMParser({ locator, errorHandler: handleError });
    const xmlDocument = parser.parseFromString(`${text}<!-- -->`, 'text/xml');
    if (!xmlDocument.documentElement.nextSibling) handleError('The root element is not closed');
    return xmlDocument;
  } catch {
    throw new ImportError('damaged', locator.lineNumber);
  }
}

function findElements(parent: Document | Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

function getElementText(parent: Element, tagName: string): string | undefined {
  return findElements(parent, tagName)[0]?.textContent ?? undefined;
}

function getFolderName(folder: Element): string | undefined {
  return (
    Array.from(folder.childNodes).find((node) => node.nodeName === 'name')?.textContent ?? undefined
  );
}

/** togeojson would read "2,29,48,85" as longitude 2 and latitude 29. */
function hasDecimalCommas(placemark: Element): boolean {
  const [point] = findElements(placemark, 'Point');
  return /(,\s*[-\d][^,]*){3}/.test((point && getElementText(point, 'coordinates')) ?? '');
}

function readKml(xmlDocument: Document): FileEntry[] {
  const placemarks = findElements(xmlDocument, 'Placemark');
  const folderNames = new Map<Node | null, string | undefined>(
    findElements(xmlDocument, 'Folder').map((folder) => [folder, getFolderName(folder)]),
  );

  // togeojson returns one feature per placemark, in order, then the overlays and network links.
  return kml(xmlDocument).features.map(({ geometry, properties }, index): FileEntry => {
    const { name = '', description, styleUrl, '@geometry-type': kind } = properties ?? {};
    const placemark = placemarks[index];
    if (!placemark) return { name, reason: kind === 'networklink' ? 'networkLink' : 'notPoint' };
    if (geometry?.type === 'Point' && hasDecimalCommas(placemark))
      return { name, reason: 'invalidCoordinates' };

    const iconNumber = /^#icon-(\d+)/.exec(styleUrl)?.[1] ?? '';
    return readFeature({
      geometry,
      properties: {
        ...properties,
        // togeojson wraps a CDATA description in an object.
        description: description?.value ?? description,
        // Organic Maps and MAPS.ME store the OpenStreetMap type in mwm:featureTypes.
        featureType:
          MY_MAPS_ICON_CATEGORIES[iconNumber] ?? getElementText(placemark, 'mwm:featureTypes'),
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

function readGpx(xmlDocument: Document): FileEntry[] {
  for (const waypoint of findElements(xmlDocument, 'wpt')) {
    normalizeAngleAttribute(waypoint, 'lat');
    normalizeAngleAttribute(waypoint, 'lon');
  }

  return gpx(xmlDocument).features.map(({ geometry, properties }) => {
    // togeojson names the extension <someplace:note> "someplace_note".
    const entries = Object.entries(properties ?? {}).map(([key, value]) => [
      key.replace(/^someplace_/, ''),
      value,
    ]);
    const url = properties?.links?.[0]?.href;
    return readFeature({ geometry, properties: { url, ...Object.fromEntries(entries) } });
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
