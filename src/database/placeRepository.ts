import { createEmitter, type Emitter } from '../domain/emitter';
import { isPlace, type Place, type PlaceRecord } from '../domain/place';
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
  upsertRecords,
} from './placeQueries';

/** `local` is any change made on this device, import and restore included. */
export type ChangeOrigin = 'local' | 'sync';

export interface PlaceChange {
  origin: ChangeOrigin;
  records: PlaceRecord[];
  /** Photos that lost their last reference. Their rows are deleted; their files remain. */
  releasedPhotoIds: string[];
}

export interface PlaceRepository {
  getPlaces(): Promise<Place[]>;
  /** Returns null for an unknown or deleted `id`. */
  getPlace(id: string): Promise<Place | null>;
  /** Returns the places with `remind` set, visited ones included. */
  getPlacesWithReminder(): Promise<Place[]>;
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

export function createPlaceRepository(database: Database): PlaceRepository {
  const changes = createEmitter<PlaceChange>();

  return {
    subscribe: changes.subscribe,
    getPlaces: () => database.read(selectAllPlaces),
    getPlacesWithReminder: () => database.read(selectPlacesWithReminder),

    async getPlace(id) {
      const records = await database.read((connection) => selectRecordsByIds(connection, [id]));
      return records.find(isPlace) ?? null;
    },

    async writeRecords(origin, prepareRecords) {
      const change = await database.write(async (connection) => {
        const records = await prepareRecords(connection);
        if (records.length === 0) return null;
        const placeIds = records.map((record) => record.id);
        const previousPhotoIds = await selectPhotoIdsOfPlaces(connection, placeIds);
        await upsertRecords(connection, records);
        const releasedPhotoIds = await deleteUnreferencedPhotos(connection, previousPhotoIds);
        if (origin === 'local') await insertRemovedPhotos(connection, releasedPhotoIds);
        return { origin, records, releasedPhotoIds };
      });
      if (change === null) return [];
      changes.emit(change);
      return change.records;
    },
  };
}
