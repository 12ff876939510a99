import type { WebDavClient } from '../../api/webdav';
import type { SyncRepository } from '../../database/syncRepository';
import type { SyncProgress } from '../../domain/sync/syncStatus';
import type { Clock, GenerateId } from '../../types/system';
import type { PhotoFiles } from '../photoFiles';

/** The dependencies that the steps of one sync share. */
export interface SyncContext {
  client: WebDavClient;
  syncRepository: SyncRepository;
  photoFiles: PhotoFiles;
  clock: Clock;
  generateId: GenerateId;
  reportProgress(progress: SyncProgress): void;
}
