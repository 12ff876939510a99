import { hasCoordinates, type Coordinates } from '../geo';
import type { Place } from '../place';
import { EXPORT_TITLE, getExportProperties } from './exportProperties';
import { buildTextElement, escapeMarkup, formatDegrees, XML_DECLARATION } from './xml';

/** Viewers render a description as HTML, so a note is escaped for HTML and then again for XML. */
function buildDescription(note: string): string {
  return buildTextElement('description', escapeMarkup(note).replaceAll('\n', '<br>'));
}

function buildExtendedData(place: Place): string {
  const elements = getExportProperties(place).map(
    ([key, value]) => `<Data name="${key}"><value>${escapeMarkup(String(value))}</value></Data>`,
  );
  return `<ExtendedData>${elements.join('')}</ExtendedData>`;
}

function buildPoint({ lat, lng }: Coordinates): string {
  return `<Point><coordinates>${formatDegrees(lng)},${formatDegrees(lat)}</coordinates></Point>`;
}

// The KML schema fixes the order of the elements.
function buildPlacemark(place: Place): string {
  return [
    '<Placemark>',
    buildTextElement('name', place.name),
    buildTextElement('address', place.address),
    buildDescription(place.note),
    `<TimeStamp><when>${place.createdAt}</when></TimeStamp>`,
    buildExtendedData(place),
    hasCoordinates(place) ? buildPoint(place) : '',
    '</Placemark>',
  ].join('');
}

export function serializeKml(places: Place[]): string {
  return [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    buildTextElement('name', EXPORT_TITLE),
    ...places.map(buildPlacemark),
    '</Document></kml>',
  ].join('\n');
}
