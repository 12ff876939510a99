import { createDatabase, type Database } from '../database/database';
import { createPlaceRepository, type PlaceRepository } from '../database/placeRepository';
import { createSettingsRepository, type SettingsRepository } from '../database/settingsRepository';
import type { OpenConnection } from '../types/database';
import type { FileStorage } from '../types/fileStorage';
import type { Clock, GenerateId } from '../types/system';
import { createPhotoFiles, type PhotoFiles } from './photoFiles';
import { createPlaceService, type PlaceService } from './placeService';

interface CoreDependencies {
  openConnection: OpenConnection;
  fileStorage: FileStorage;
  clock: Clock;
  generateId: GenerateId;
}

/** The storage services on which every feature is built. */
export interface CoreServices {
  database: Database;
  placeRepository: PlaceRepository;
  settingsRepository: SettingsRepository;
  placeService: PlaceService;
  photoFiles: PhotoFiles;
}

export function createCoreServices(dependencies: CoreDependencies): CoreServices {
  const database = createDatabase(dependencies.openConnection);
  const placeRepository = createPlaceRepository(database);
  return {
    database,
    placeRepository,
    settingsRepository: createSettingsRepository(database),
    placeService: createPlaceService({ ...dependencies, placeRepository }),
    photoFiles: createPhotoFiles(dependencies.fileStorage),
  };
}
