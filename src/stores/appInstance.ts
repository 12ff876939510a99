import { createServices, type Services } from '../services/createServices';
import type { AppDependencies } from '../types/appDependencies';
import { createStores, type Stores } from './createStores';

export interface AppInstance {
  services: Services;
  stores: Stores;
}

const instances = new WeakMap<AppDependencies, AppInstance>();

/**
 * Builds the services and stores once per `dependencies` object, so that the React tree and the
 * background tasks share one database connection.
 */
export function getAppInstance(dependencies: AppDependencies): AppInstance {
  let instance = instances.get(dependencies);
  if (!instance) {
    const services = createServices(dependencies);
    instance = { services, stores: createStores(services) };
    instances.set(dependencies, instance);
  }
  return instance;
}
