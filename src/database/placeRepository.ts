import { createEmitter, type Emitter } from '../domain/emitter';
import { isPlace, type Place, type PlaceRecord } from '../domain/place';
import { indexById } from '../domain/sync/mergeRecords';
import type { DatabaseConnection } from '../types/database';
import type { Database, DatabaseTask } from './database';
import {
  deleteUnreferencedPhotos,
  insertRemovedPhotos,
  selectPhotoIdsOfPlaces,
} from './photoQueries';
import {
  selectAllPlaces,
  selectPlacesWithReminder,
  selectRecordsByIds,
  selectTombstones,
  upsertRecords,
} from './placeQueries';

/** `local` is any change made on this device, import and restore included. */
export type ChangeOrigin = 'local' | 'sync';

export interface PlaceChange<Written = PlaceRecord> {
  origin: ChangeOrigin;
  records: Written[];
  /** Photos that lost their last reference. Their rows are deleted; their files remain. */
  releasedPhotoIds: string[];
}

export interface PlaceRepository {
  /** Reads every place from SQLite, and replaces the cache of `getCachedRecords`. */
  getPlaces(): Promise<Place[]>;
  /** Returns null for an unknown or deleted `id`. */
  getPlace(id: string): Promise<Place | null>;
  /** Returns the places with `remind` set, visited ones included. */
  getPlacesWithReminder(): Promise<Place[]>;
  /** Returns every committed place and tombstone. Call it inside a database task. */
  getCachedRecords: DatabaseTask<PlaceRecord[]>;
  /**
   * Writes the records that `prepareRecords` returns and emits them after the commit.
   * `prepareRecords` runs in the same transaction, so the rows that it reads cannot change.
   */
  writeRecords<Written extends PlaceRecord>(
    origin: ChangeOrigin,
    prepareRecords: DatabaseTask<Written[]>,
  ): Promise<Written[]>;
  subscribe: Emitter<PlaceChange>['subscribe'];
}

async function writeChange<Written extends PlaceRecord>(
  connection: DatabaseConnection,
  origin: ChangeOrigin,
  records: Written[],
): Promise<PlaceChange<Written>> {
  if (records.length === 0) return { origin, records, releasedPhotoIds: [] };
  const placeIds = records.map((record) => record.id);
  const previousPhotoIds = await selectPhotoIdsOfPlaces(connection, placeIds);
  await upsertRecords(connection, records);
  const releasedPhotoIds = await deleteUnreferencedPhotos(connection, previousPhotoIds);
  if (origin === 'local') await insertRemovedPhotos(connection, releasedPhotoIds);
  return { origin, records, releasedPhotoIds };
}

export function createPlaceRepository(database: Database): PlaceRepository {
  const changes = createEmitter<PlaceChange>();
  // Shares its objects with the places store. Without it, each sync would read every row again.
  let cachedPlacesById: Map<string, Place> | null = null;

  async function loadPlaces(connection: DatabaseConnection): Promise<Place[]> {
    const places = await selectAllPlaces(connection);
    cachedPlacesById = indexById(places);
    return places;
  }

  function updateCache({ records }: PlaceChange): void {
    for (const record of records) {
      if (isPlace(record)) cachedPlacesById?.set(record.id, record);
      else cachedPlacesById?.delete(record.id);
    }
  }

  return {
    subscribe: changes.subscribe,
    getPlaces: () => database.read(loadPlaces),
    getPlacesWithReminder: () => database.read(selectPlacesWithReminder),

    async getPlace(id) {
      const records = await database.read((connection) => selectRecordsByIds(connection, [id]));
      return records.find(isPlace) ?? null;
    },

    async getCachedRecords(connection) {
      const places = cachedPlacesById?.values() ?? (await loadPlaces(connection));
      return [...places, ...(await selectTombstones(connection))];
    },

    async writeRecords(origin, prepareRecords) {
      const change = await database.write(
        async (connection) => writeChange(connection, origin, await prepareRecords(connection)),
        updateCache,
      );
      if (change.records.length > 0) changes.emit(change);
      return change.records;
    },
  };
}
