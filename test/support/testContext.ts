import { randomUUID } from 'node:crypto';

import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createCoreServices } from '../../src/services/createCoreServices';
import { createTestSqlite } from './testSqlite';

/**
 * The core services over fakes, for tests without a UI. Pass an earlier context's `sqlite` and
 * `fileStorage` to simulate a restart.
 */
export function createTestContext({ sqlite = createTestSqlite(), ...overrides } = {}) {
  const dependencies = {
    openConnection: sqlite.openConnection,
    fileStorage: createFakeFileStorage(),
    clock: createFakeClock(),
    appState: createFakeAppState(),
    network: createFakeNetwork(),
    generateId: () => randomUUID(),
    ...overrides,
  };
  const services = createCoreServices(dependencies);
  return {
    ...dependencies,
    ...services,
    sqlite,
    saveRecords: (records) => services.placeRepository.writeRecords('local', async () => records),
  };
}
