import { CATEGORY_LABELS } from '../../constants/categories';
import { hasCoordinates, type Coordinates } from '../geo';
import type { Place } from '../place';
import { EXPORT_TITLE, getExportProperties } from './exportProperties';
import { buildTextElement, formatDegrees, XML_DECLARATION } from './xml';

const NAMESPACES =
  'xmlns="http://www.topografix.com/GPX/1/1" xmlns:someplace="urn:someplace:gpx:1"';

function buildExtensions(place: Place): string {
  const elements = getExportProperties(place).map(([key, value]) =>
    buildTextElement(`someplace:${key}`, String(value)),
  );
  return `<extensions>${elements.join('')}</extensions>`;
}

// The GPX schema fixes the order of the elements.
function buildWaypoint(place: Place & Coordinates): string {
  return [
    `<wpt lat="${formatDegrees(place.lat)}" lon="${formatDegrees(place.lng)}">`,
    buildTextElement('time', place.createdAt),
    buildTextElement('name', place.name),
    buildTextElement('desc', place.note),
    buildTextElement('type', CATEGORY_LABELS[place.category]),
    buildExtensions(place),
    '</wpt>',
  ].join('');
}

/** A waypoint requires coordinates, so places without them are omitted. */
export function serializeGpx(places: Place[]): string {
  return [
    XML_DECLARATION,
    `<gpx version="1.1" creator="${EXPORT_TITLE}" ${NAMESPACES}>`,
    `<metadata>${buildTextElement('name', EXPORT_TITLE)}</metadata>`,
    ...places.filter(hasCoordinates).map(buildWaypoint),
    '</gpx>',
  ].join('\n');
}
