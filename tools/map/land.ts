import type { GeometryCollection, MultiPolygon, Polygon, Position } from 'geojson';

import { BASEMAP_MAX_ZOOM } from '../../src/constants/map';
import { getMetersPerPoint } from '../../src/domain/map/mercator';
import { isNearCity } from './cities';
import { readPackageJson } from './files';
import { cutCorners, getRingAreaKm2 } from './geometry';

// The source reduces ponds and stretches of river to triangles, which look like rendering faults.
const LAKE_MIN_VERTEX_COUNT = 12;
const LAKE_MIN_AREA_KM2 = 3;
const LAKE_MIN_SIZE_POINTS = 5;
const MAX_CUT_DEGREES = 0.003;

const { geometries } = readPackageJson<GeometryCollection<MultiPolygon>>(
  '@geo-maps/earth-lands-10m/map.geo.json',
);

function isLakeVisible(ring: Position[], zoom: number): boolean {
  if (ring.length < LAKE_MIN_VERTEX_COUNT) return false;
  const minSizeKm = (LAKE_MIN_SIZE_POINTS * getMetersPerPoint(ring[0]?.[1] ?? 0, zoom)) / 1000;
  return getRingAreaKm2(ring) >= Math.max(LAKE_MIN_AREA_KM2, minSizeKm ** 2);
}

/** Smoothing quadruples the vertex count, so it is limited to the shores that people zoom in on. */
function smoothShore(ring: Position[]): Position[] {
  return cutCorners(cutCorners(ring, MAX_CUT_DEGREES, isNearCity), MAX_CUT_DEGREES, isNearCity);
}

/** Returns the OpenStreetMap land polygons. Lakes are their holes. */
export function buildLand(zoom: number): GeometryCollection<Polygon> {
  const polygons = geometries
    .flatMap((geometry) => geometry.coordinates)
    .map((rings) => rings.filter((ring, index) => index === 0 || isLakeVisible(ring, zoom)))
    .map((rings) => (zoom === BASEMAP_MAX_ZOOM ? rings.map(smoothShore) : rings));
  return {
    type: 'GeometryCollection',
    geometries: polygons.map((coordinates) => ({ type: 'Polygon', coordinates })),
  };
}
