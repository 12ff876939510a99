import { SECOND_MS } from '../../constants/time';
import type { Database } from '../../database/database';
import { createDeviceState } from '../../database/deviceState';
import { deleteUnreferencedPhotos } from '../../database/photoQueries';
import type { PlaceRepository } from '../../database/placeRepository';
import { ignoreError } from '../../domain/errors';
import { placeDraftSchema } from '../../domain/placeDraft';
import type { FileStorage } from '../../types/fileStorage';
import type { ImageManipulator, PhotoPicker } from '../../types/photos';
import type { Clock, GenerateId } from '../../types/system';
import type { PhotoFiles } from '../photoFiles';
import { createJpegEncoder } from './jpegEncoder';
import { deleteOrphanedFiles } from './photoCleanup';
import { createPhotoImages, type PhotoImages } from './photoImages';
import { createPhotoPicking, type PhotoPicking } from './photoPicking';

/** Listing the photo directories blocks the JavaScript thread, so it waits for the first screen. */
export const CLEANUP_DELAY_MS = 5 * SECOND_MS;

export interface PhotoService extends PhotoPicking, Omit<PhotoImages, 'deleteImages'> {
  /** Deletes those of `photoIds` that no saved place references. Never rejects. */
  discardPhotos(photoIds: string[]): Promise<void>;
  /** Schedules the deletion of files that a crash left. Call it before `recoverDraft`. */
  start(): Promise<void>;
}

interface PhotoServiceOptions {
  database: Database;
  placeRepository: PlaceRepository;
  photoFiles: PhotoFiles;
  fileStorage: FileStorage;
  photoPicker: PhotoPicker;
  imageManipulator: ImageManipulator;
  clock: Clock;
  generateId: GenerateId;
}

/** Every failed deletion is ignored, because the cleanup at a later start repeats it. */
export function createPhotoService(options: PhotoServiceOptions): PhotoService {
  const { database, placeRepository, clock } = options;
  const draftState = createDeviceState(database, 'placeDraft', placeDraftSchema);
  const sharedOptions = { ...options, draftState, jpegEncoder: createJpegEncoder(options) };
  const { getUri, watchUri, deleteImages } = createPhotoImages(sharedOptions);

  async function deletePhotoFiles(photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) await deleteImages(photoId).catch(ignoreError);
  }

  placeRepository.subscribe((change) => void deletePhotoFiles(change.releasedPhotoIds));

  return {
    ...createPhotoPicking(sharedOptions),
    getUri,
    watchUri,

    async discardPhotos(photoIds) {
      if (photoIds.length === 0) return;
      await database
        .write((connection) => deleteUnreferencedPhotos(connection, photoIds))
        .then(deletePhotoFiles, ignoreError);
    },

    async start() {
      const draft = await draftState.getValue().catch(ignoreError);
      // The reopened form can hold an unsaved photo of the previous run, so cleanup skips this run.
      if (draft !== null) return;
      clock.startTimer(
        () => void deleteOrphanedFiles(sharedOptions).catch(ignoreError),
        CLEANUP_DELAY_MS,
      );
    },
  };
}
