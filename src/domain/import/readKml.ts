import type { Category } from '../../constants/categories';
import { readFeature } from './readFeature';
import type { FileEntry } from './types';
import { findChild, findDescendants, getChildText, parseXml, type XmlElement } from './xmlElements';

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

const GEOMETRY_TAG_NAMES = [
  'Point',
  'LineString',
  'LinearRing',
  'Polygon',
  'Track',
  'gx:Track',
  'MultiTrack',
  'gx:MultiTrack',
];
const ICON_PATH = ['IconStyle', 'Icon', 'href'];

/** A placemark in the form that `readFeature` reads. */
interface KmlFeature {
  geometry: { geometries: { type: string; coordinates: number[] }[] } | null;
  properties: Record<string, string | undefined>;
}

function readCoordinates(point: XmlElement): number[] {
  const parts = getChildText(point, 'coordinates').replace(/,$/, '').split(',');
  // With decimal commas, "2,29,48,85" would be read as longitude 2 and latitude 29.
  if (parts.length > 3) return [NaN, NaN];
  return parts.join('') === '' ? [] : parts.map(Number.parseFloat);
}

function findGeometries(parent: XmlElement): XmlElement[] {
  return parent.children.flatMap((child) => {
    if (child.tagName === 'MultiGeometry') return findGeometries(child);
    return GEOMETRY_TAG_NAMES.includes(child.tagName) ? child : [];
  });
}

function readGeometry(placemark: XmlElement): KmlFeature['geometry'] {
  const geometries = findGeometries(placemark).map((geometry) => ({
    type: geometry.tagName,
    coordinates: geometry.tagName === 'Point' ? readCoordinates(geometry) : [],
  }));
  return geometries.length > 0 ? { geometries } : null;
}

function readExtendedData(extendedData: XmlElement): KmlFeature['properties'] {
  const properties: KmlFeature['properties'] = {};
  for (const field of findDescendants(extendedData, ['Data', 'SimpleData', 'mwm:featureTypes'])) {
    // Organic Maps and MAPS.ME store the OpenStreetMap types in this element.
    if (field.tagName === 'mwm:featureTypes') {
      properties.featureType = field.children.map((value) => value.text).join(' ');
    } else {
      properties[field.attributes.name ?? ''] =
        field.tagName === 'Data' ? getChildText(field, 'value') : field.text;
    }
  }
  return properties;
}

function readPlacemark(placemark: XmlElement, parent: XmlElement): KmlFeature {
  const styleUrl = getChildText(placemark, 'styleUrl');
  const extendedData = findChild(placemark, 'ExtendedData');
  return {
    geometry: readGeometry(placemark),
    properties: {
      name: getChildText(placemark, 'name'),
      address: getChildText(placemark, 'address'),
      description: getChildText(placemark, 'description'),
      timestamp: getChildText(placemark, 'TimeStamp', 'when'),
      icon: getChildText(placemark, 'Style', ...ICON_PATH),
      featureType: MY_MAPS_ICON_CATEGORIES[/^#icon-(\d+)/.exec(styleUrl)?.[1] ?? ''],
      folder: parent.tagName === 'Folder' ? getChildText(parent, 'name') : '',
      styleUrl,
      ...(extendedData && readExtendedData(extendedData)),
    },
  };
}

/** Returns the icon URL of each shared style, by `styleUrl`. Its file name can name a category. */
function readSharedIcons(root: XmlElement): Map<string | undefined, string | undefined> {
  const icons = new Map<string | undefined, string | undefined>();
  for (const style of findDescendants(root, ['Style'])) {
    icons.set(`#${style.attributes.id}`, getChildText(style, ...ICON_PATH));
  }
  for (const styleMap of findDescendants(root, ['StyleMap'])) {
    icons.set(`#${styleMap.attributes.id}`, icons.get(getChildText(styleMap, 'Pair', 'styleUrl')));
  }
  return icons;
}

export function readKml(xml: string): FileEntry[] {
  const { items: features, root } = parseXml(xml, 'Placemark', readPlacemark);
  const sharedIcons = readSharedIcons(root);
  for (const { properties } of features) properties.icon ||= sharedIcons.get(properties.styleUrl);
  const skippedEntries = findDescendants(root, ['GroundOverlay', 'NetworkLink']).map(
    (element): FileEntry => ({
      name: getChildText(element, 'name'),
      reason: element.tagName === 'NetworkLink' ? 'networkLink' : 'notPoint',
    }),
  );
  return [...features.map(readFeature), ...skippedEntries];
}
