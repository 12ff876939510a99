import { getDistanceM, hasCoordinates, type Coordinates } from './geo';
import { clampNumber } from './numbers';
import { hasActiveReminder, isPlace, type Place, type PlaceRecord } from './place';

/** The iOS limit per app. Android allows 100. */
export const MAX_REGION_COUNT = 20;
export const BOUNDARY_IDENTIFIER = 'boundary';

// Region monitoring is unreliable below this radius.
const BOUNDARY_MIN_RADIUS_M = 150;
// iOS rejects a radius above maximumRegionMonitoringDistance, which expo-location does not expose.
const BOUNDARY_MAX_RADIUS_M = 50_000;
// The distance that the user covers before the system reports an exit.
const BOUNDARY_EXIT_LAG_M = 100;
const REGION_TOLERANCE_M = 0.5;

/** expo-location's `LocationRegion`. */
export interface GeofenceRegion {
  /** A place id or `BOUNDARY_IDENTIFIER`. */
  identifier: string;
  latitude: number;
  longitude: number;
  radius: number;
  notifyOnEnter?: boolean;
  notifyOnExit?: boolean;
}

export type ReminderCandidate = Place & Coordinates;

export function isReminderCandidate(record: PlaceRecord): record is ReminderCandidate {
  return isPlace(record) && hasCoordinates(record) && hasActiveReminder(record);
}

function buildPlaceRegion(place: ReminderCandidate): GeofenceRegion {
  return {
    identifier: place.id,
    latitude: place.lat,
    longitude: place.lng,
    radius: place.remindRadiusM,
    notifyOnEnter: true,
    notifyOnExit: true,
  };
}

function buildBoundaryRegion(center: Coordinates, clearanceM: number): GeofenceRegion {
  const radiusM = Math.floor(clearanceM - BOUNDARY_EXIT_LAG_M);
  return {
    identifier: BOUNDARY_IDENTIFIER,
    latitude: center.lat,
    longitude: center.lng,
    radius: clampNumber(radiusM, BOUNDARY_MIN_RADIUS_M, BOUNDARY_MAX_RADIUS_M),
    notifyOnEnter: false,
    notifyOnExit: true,
  };
}

/**
 * Returns a region for each active reminder, if they all fit. Otherwise it returns the nearest ones
 * and a boundary around `position`, which the user exits before reaching the radius of any other
 * place. Only that case needs `position`; if it is null there, the result is empty.
 */
export function selectGeofenceRegions(
  places: PlaceRecord[],
  position: Coordinates | null,
): GeofenceRegion[] {
  const candidates = places.filter(isReminderCandidate);
  if (candidates.length <= MAX_REGION_COUNT) return candidates.map(buildPlaceRegion);
  if (position === null) return [];

  const rankedCandidates = candidates
    .map((place) => ({ place, distanceM: getDistanceM(position, place) }))
    .sort((left, right) => left.distanceM - right.distanceM);
  const placeRegionCount = MAX_REGION_COUNT - 1;
  const clearanceM = rankedCandidates
    .slice(placeRegionCount)
    .map(({ place, distanceM }) => distanceM - place.remindRadiusM)
    .reduce((minimumM, edgeDistanceM) => Math.min(minimumM, edgeDistanceM));

  return [
    ...rankedCandidates.slice(0, placeRegionCount).map(({ place }) => buildPlaceRegion(place)),
    buildBoundaryRegion(position, clearanceM),
  ];
}

export function getRegionCenter({ latitude, longitude }: GeofenceRegion): Coordinates {
  return { lat: latitude, lng: longitude };
}

/** Compares with a tolerance, because the system may round the values that it returns. */
export function containsRegion(regions: GeofenceRegion[], expected: GeofenceRegion): boolean {
  return regions.some(
    (region) =>
      region.identifier === expected.identifier &&
      Math.abs(region.radius - expected.radius) < REGION_TOLERANCE_M &&
      getDistanceM(getRegionCenter(region), getRegionCenter(expected)) < REGION_TOLERANCE_M,
  );
}

export function areRegionSetsEqual(left: GeofenceRegion[], right: GeofenceRegion[]): boolean {
  return left.length === right.length && left.every((region) => containsRegion(right, region));
}

/** Measurement error can put `position` just inside an exited boundary, but not near its centre. */
export function isConsistentWithExit(position: Coordinates, boundary: GeofenceRegion): boolean {
  return getDistanceM(position, getRegionCenter(boundary)) > boundary.radius / 2;
}
