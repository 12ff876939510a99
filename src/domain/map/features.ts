import type { Feature, FeatureCollection, GeoJsonProperties, Position } from 'geojson';

import type { MapImageName } from '../../constants/mapAssets';
import { hasCoordinates, type Coordinates } from '../geo';
import type { PlaceEntry } from '../list/placeIndex';
import type { Place } from '../place';
import {
  getMetersPerPoint,
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
  wrapLongitude,
} from './mercator';

export type LocatedPlace = Place & Coordinates;

export interface SelectedPin extends Coordinates, Pick<Place, 'category'> {
  visited?: boolean;
}

const CIRCLE_SEGMENT_COUNT = 72;

// Emoji have no glyphs, and MapLibre cannot shape the scripts from Devanagari to Sinhala, Lao to
// Myanmar, and Khmer. The callout shows the full name.
const UNDRAWABLE_CHARACTERS = /[\u0900-\u0DFF\u0E80-\u109F\u1780-\u17FF\uD800-\uDFFF\u200D\uFE0F]/g;

export function getLocatedPlaces(entries: PlaceEntry[]): LocatedPlace[] {
  return entries.map((entry) => entry.place).filter(hasCoordinates);
}

export function convertToLngLat({ lat, lng }: Coordinates): [lng: number, lat: number] {
  return [lng, lat];
}

export function convertFromLngLat([lng = 0, lat = 0]: Position): Coordinates {
  return { lat, lng: wrapLongitude(lng) };
}

function buildCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function buildPoint(coordinates: Coordinates, properties: GeoJsonProperties): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: convertToLngLat(coordinates) },
  };
}

function getPinImage({ category, visited }: SelectedPin): MapImageName {
  return visited ? `${category}-visited` : category;
}

export function buildPinFeatures(places: LocatedPlace[]): FeatureCollection {
  return buildCollection(
    places.map((place) =>
      buildPoint(place, {
        placeId: place.id,
        label: place.name.replace(UNDRAWABLE_CHARACTERS, ''),
        image: getPinImage(place),
      }),
    ),
  );
}

export function buildSelectedPinFeatures(pin: SelectedPin | null): FeatureCollection {
  return buildCollection(pin ? [buildPoint(pin, { image: getPinImage(pin) })] : []);
}

export function buildPositionFeatures(position: Coordinates | null): FeatureCollection {
  return buildCollection(position ? [buildPoint(position, {})] : []);
}

export function buildCircleFeatures(
  center: Coordinates | null,
  radiusM?: number,
): FeatureCollection {
  if (!center || radiusM === undefined) return buildCollection([]);
  const { x, y } = projectCoordinates(center);
  const radius = radiusM / getMetersPerPoint(center.lat, 0) / getWorldSize(0);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return convertToLngLat(
      unprojectPoint({ x: x + radius * Math.cos(angle), y: y - radius * Math.sin(angle) }),
    );
  });
  return buildCollection([
    { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } },
  ]);
}
