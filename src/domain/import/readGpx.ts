import { parseDegrees } from '../coordinateText';
import { readFeature } from './readFeature';
import type { FileEntry } from './types';
import { findChild, findDescendants, getChildText, parseXml, type XmlElement } from './xmlElements';

const WAYPOINT_TAG_NAMES = ['name', 'cmt', 'desc', 'sym', 'type', 'time'];

function readWaypoint(waypoint: XmlElement): FileEntry {
  const properties: Record<string, string | undefined> = {
    url: findChild(waypoint, 'link')?.attributes.href,
  };
  // <someplace:note> becomes "note", and <osmand:icon> becomes "osmand_icon".
  for (const { tagName, text } of findChild(waypoint, 'extensions')?.children ?? []) {
    properties[tagName.replace('someplace:', '').replace(':', '_')] = text;
  }
  for (const tagName of WAYPOINT_TAG_NAMES) properties[tagName] = getChildText(waypoint, tagName);

  const { lat = '', lon = '' } = waypoint.attributes;
  const coordinates = [parseDegrees(lon, 'lng'), parseDegrees(lat, 'lat')];
  return readFeature({ geometry: { type: 'Point', coordinates }, properties });
}

export function readGpx(xml: string): FileEntry[] {
  const { items: waypointEntries, root } = parseXml(xml, 'wpt', readWaypoint);
  const skippedEntries = findDescendants(root, ['trk', 'rte']).map((element): FileEntry => ({
    name: getChildText(element, 'name'),
    reason: 'notPoint',
  }));
  return [...waypointEntries, ...skippedEntries];
}
