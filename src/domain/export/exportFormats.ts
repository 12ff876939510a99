import { hasCoordinates } from '../geo';
import type { Place } from '../place';
import { serializeGeoJson } from './serializeGeoJson';
import { serializeGpx } from './serializeGpx';
import { serializeKml } from './serializeKml';

export interface ExportFormat {
  label: string;
  extension: 'geojson' | 'kml' | 'gpx';
  mimeType: string;
  requiresCoordinates: boolean;
  serializePlaces(places: Place[]): string;
}

export const EXPORT_FORMATS: ExportFormat[] = [
  {
    label: 'KML',
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    requiresCoordinates: false,
    serializePlaces: serializeKml,
  },
  {
    label: 'GPX',
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    requiresCoordinates: true,
    serializePlaces: serializeGpx,
  },
  {
    label: 'GeoJSON',
    extension: 'geojson',
    mimeType: 'application/geo+json',
    requiresCoordinates: false,
    serializePlaces: serializeGeoJson,
  },
];

/** Returns how many of `places` the format cannot hold. */
export function countOmittedPlaces(format: ExportFormat, places: Place[]): number {
  return format.requiresCoordinates ? places.filter((place) => !hasCoordinates(place)).length : 0;
}
