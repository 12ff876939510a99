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

  async function updatePlace(id: string, changes: PlaceChanges): Promise<void> {
    await placeRepository.writeRecords('local', async (connection) => {
      const place = (await selectRecordsByIds(connection, [id])).find(isPlace);
      if (!place) throw new PlaceNotFoundError();
      return [applyPlaceChanges(place, changes, clock.now())];
    });
  }

  return {
    updatePlace,

    async addPlace(fields) {
      const place = buildPlace(generateId(), fields, clock.now());
      await placeRepository.writeRecords('local', async () => [place]);
      return place;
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
