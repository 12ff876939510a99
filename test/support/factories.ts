import { randomUUID } from 'node:crypto';

import { METERS_PER_LATITUDE_DEGREE } from '../../src/domain/geo';
import { getPhotoPath, type Photo } from '../../src/domain/photo';
import { DEFAULT_PLACE_FIELDS, type Place, type Tombstone } from '../../src/domain/place';

const TIMESTAMP = '2027-01-01T10:00:00.000Z';

export const LISBON = { lat: 38.7163, lng: -9.1316 };

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...DEFAULT_PLACE_FIELDS,
    id: randomUUID(),
    name: 'Harbor Noodle Bar',
    visited: false,
    visitedAt: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
    syncedEtagRev: null,
    ...overrides,
  };
}

export function createTombstone(overrides: Partial<Tombstone> = {}): Tombstone {
  return {
    id: randomUUID(),
    deleted: true,
    updatedAt: TIMESTAMP,
    syncedEtagRev: null,
    ...overrides,
  };
}

export function createPhoto({ id = randomUUID(), ...overrides }: Partial<Photo> = {}): Photo {
  return {
    id,
    localPath: getPhotoPath(id),
    width: 1600,
    height: 1200,
    bytes: 4,
    updatedAt: TIMESTAMP,
    uploaded: false,
    ...overrides,
  };
}

export function offsetNorth({ lat, lng }, distanceM: number) {
  return { lat: lat + distanceM / METERS_PER_LATITUDE_DEGREE, lng };
}
