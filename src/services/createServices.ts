import type { AppDependencies } from '../types/appDependencies';
import { createExportService, type ExportService } from './backup/exportService';
import { createRestoreService, type RestoreService } from './backup/restoreService';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createImportService, type ImportService } from './importService';
import { createLockService, type LockService } from './lockService';
import { createPhotoService, type PhotoService } from './photos/photoService';
import { createPositionService, type PositionService } from './positionService';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { createSyncService, type SyncService } from './sync/syncService';

export interface Services extends AppDependencies, CoreServices {
  exportService: ExportService;
  restoreService: RestoreService;
  importService: ImportService;
  syncService: SyncService;
  lockService: LockService;
  photoService: PhotoService;
  positionService: PositionService;
  reminderService: ReminderService;
}

/** Connects the services to their dependencies. It performs no I/O. */
export function createServices(dependencies: AppDependencies): Services {
  const baseServices = {
    ...dependencies,
    ...createCoreServices(dependencies),
    positionService: createPositionService(dependencies),
  };
  return {
    ...baseServices,
    exportService: createExportService(baseServices),
    restoreService: createRestoreService(baseServices),
    importService: createImportService(baseServices),
    syncService: createSyncService(baseServices),
    lockService: createLockService(baseServices),
    photoService: createPhotoService(baseServices),
    reminderService: createReminderService(baseServices),
  };
}

/** Starts the services' background work. Call it once, after the stores have loaded. */
export function startServices(services: Services): void {
  void services.exportService.start();
  void services.syncService.start();
  void services.photoService.start();
  void services.reminderService.start();
}
