import { selectRecordsByIds } from '../database/placeQueries';
import type { PlaceRepository } from '../database/placeRepository';
import { UserFacingError } from '../domain/errors';
import {
  applyPlaceChanges,
  buildPlace,
  buildTombstone,
  isPlace,
  type Place,
  type PlaceChanges,
  type PlaceFields,
} from '../domain/place';
import { getChangedFields } from '../domain/placeForm';
import type { Clock, GenerateId } from '../types/system';

export class PlaceNotFoundError extends UserFacingError {
  constructor() {
    super('This place has been deleted.');
  }
}

/** Each method resolves after its commit. */
export interface PlaceService {
  addPlace(fields: PlaceFields): Promise<Place>;
  /** Overwrites only the fields in `changes`. Rejects with `PlaceNotFoundError`. */
  updatePlace(id: string, changes: PlaceChanges): Promise<void>;
  /**
   * Saves the fields that differ from `original`, which keeps changes synced since the form opened.
   * If the place has been deleted since, it is restored from `original` with the edit.
   */
  saveEdit(original: Place, fields: PlaceFields): Promise<void>;
  setVisited(id: string, visited: boolean): Promise<void>;
  /** Replaces each place with a tombstone. Unknown and deleted ids are ignored. */
  deletePlaces(ids: string[]): Promise<void>;
}

interface PlaceServiceOptions {
  placeRepository: PlaceRepository;
  clock: Clock;
  generateId: GenerateId;
}

export function createPlaceService(options: PlaceServiceOptions): PlaceService {
  const { placeRepository, clock, generateId } = options;

  async function addPlace(fields: PlaceFields): Promise<Place> {
    const place = buildPlace(generateId(), fields, clock.now());
    await placeRepository.writeRecords('local', async () => [place]);
    return place;
  }

  async function updateIfPresent(id: string, changes: PlaceChanges): Promise<Place | undefined> {
    const [updatedPlace] = await placeRepository.writeRecords('local', async (connection) => {
      const places = (await selectRecordsByIds(connection, [id])).filter(isPlace);
      return places.map((place) => applyPlaceChanges(place, changes, clock.now()));
    });
    return updatedPlace;
  }

  async function updatePlace(id: string, changes: PlaceChanges): Promise<void> {
    if (!(await updateIfPresent(id, changes))) throw new PlaceNotFoundError();
  }

  async function restorePlace(original: Place, changes: PlaceChanges): Promise<void> {
    await placeRepository.writeRecords('local', async (connection) => {
      const [tombstone] = await selectRecordsByIds(connection, [original.id]);
      // The result must be newer than the tombstone. The photo was deleted with its place.
      const place = { ...original, updatedAt: (tombstone ?? original).updatedAt, photoId: null };
      return [applyPlaceChanges(place, changes, clock.now())];
    });
  }

  return {
    addPlace,
    updatePlace,

    async saveEdit(original, fields) {
      const changes = getChangedFields(original, fields);
      // Without changes, a new updatedAt would only overwrite another device's unsynced edit.
      const place =
        Object.keys(changes).length === 0
          ? await placeRepository.getPlace(original.id)
          : await updateIfPresent(original.id, changes);
      if (!place) await restorePlace(original, changes);
    },

    setVisited: (id, visited) =>
      updatePlace(id, { visited, visitedAt: visited ? clock.now().toISOString() : null }),

    async deletePlaces(ids) {
      await placeRepository.writeRecords('local', async (connection) => {
        const places = (await selectRecordsByIds(connection, ids)).filter(isPlace);
        return places.map((place) => buildTombstone(place, clock.now()));
      });
    },
  };
}
