import type { Category } from '../constants/categories';
import type { Database } from '../database/database';
import type { PlaceRepository } from '../database/placeRepository';
import { ignoreError } from '../domain/errors';
import {
  buildImportedRecord,
  buildImportReview,
  type ImportReview,
} from '../domain/import/importReview';
import { parseImportFile } from '../domain/import/parseImportFile';
import { createSavedPlaceIndex } from '../domain/import/savedPlaceIndex';
import type { ImportedPlace } from '../domain/import/types';
import { isPlace, type Place } from '../domain/place';
import type { PickedDocument } from '../types/documents';
import type { Clock, GenerateId } from '../types/system';
import { yieldToEventLoop } from './waitForDelay';

const PROGRESS_BATCH_SIZE = 500;

export interface ImportService {
  /** Reads `document`, then deletes it. Writes nothing. */
  reviewDocument(document: PickedDocument): Promise<ImportReview>;
  /**
   * Adds `places` in one transaction and returns the added records. `onProgress` reaches 1 before
   * the write, which is a single statement.
   */
  importPlaces(
    places: ImportedPlace[],
    fallbackCategory: Category,
    onProgress: (fraction: number) => void,
  ): Promise<Place[]>;
}

interface ImportServiceOptions {
  database: Database;
  placeRepository: PlaceRepository;
  clock: Clock;
  generateId: GenerateId;
}

export function createImportService(options: ImportServiceOptions): ImportService {
  const { database, placeRepository, clock, generateId } = options;

  return {
    async reviewDocument(document) {
      try {
        const parsedImport = await parseImportFile(document.name, document);
        const savedRecords = await database.read(placeRepository.getCachedRecords);
        return buildImportReview(parsedImport, savedRecords.filter(isPlace));
      } finally {
        // A copy that remains is deleted at the next launch.
        await document.delete().catch(ignoreError);
      }
    },

    async importPlaces(places, fallbackCategory, onProgress) {
      const timestamp = clock.now().toISOString();
      const records: Place[] = [];
      for (const place of places) {
        records.push(buildImportedRecord(place, generateId(), fallbackCategory, timestamp));
        if (records.length % PROGRESS_BATCH_SIZE === 0) {
          onProgress(records.length / places.length);
          await yieldToEventLoop(clock);
        }
      }

      onProgress(1);
      return placeRepository.writeRecords('local', async (connection) => {
        // A sync can add the same places while the review is open.
        const savedRecords = await placeRepository.getCachedRecords(connection);
        const index = createSavedPlaceIndex(savedRecords.filter(isPlace));
        return records.filter((record) => !index.hasDuplicate(record));
      });
    },
  };
}
