import type { AppDependencies } from '../types/appDependencies';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createPositionService, type PositionService } from './positionService';

export interface Services extends AppDependencies, CoreServices {
  positionService: PositionService;
}

/** Connects the services to their dependencies. It performs no I/O. */
export function createServices(dependencies: AppDependencies): Services {
  return {
    ...dependencies,
    ...createCoreServices(dependencies),
    positionService: createPositionService(dependencies),
  };
}
