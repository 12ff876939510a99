import type { Feature, Point } from 'geojson';

import { hasCoordinates } from '../geo';
import type { Place } from '../place';
import { getExportProperties } from './exportProperties';

function buildFeature(place: Place): Feature<Point | null> {
  return {
    type: 'Feature',
    geometry: hasCoordinates(place) ? { type: 'Point', coordinates: [place.lng, place.lat] } : null,
    properties: { name: place.name, ...Object.fromEntries(getExportProperties(place)) },
  };
}

export function serializeGeoJson(places: Place[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features: places.map(buildFeature) });
}
