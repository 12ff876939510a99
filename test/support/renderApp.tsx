import { act, render } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createFakes } from '../../dev/fakes/createFakes';
import { createFakeDocumentPicker } from '../../dev/fakes/fakeDocumentPicker';
import { createFakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import { createFakeSecretStorage } from '../../dev/fakes/fakeSecretStorage';
import { createFakeSharing } from '../../dev/fakes/fakeSharing';
import { App } from '../../src/App';
import { createCoreServices } from '../../src/services/createCoreServices';
import { getAppInstance } from '../../src/stores/appInstance';
import { createPhotoDependencies } from './photoDependencies';
import { createTestSqlite } from './testSqlite';
import { waitForTabTransition } from './userActions';

/** The fakes of one device. They outlive the app, so rendering on them again is a restart. */
export function createTestDevice(overrides = {}) {
  const fakes = createFakes();
  const sqlite = createTestSqlite();
  const fileStorage = createFakeFileStorage();
  return {
    ...fakes,
    ...createPhotoDependencies(fileStorage),
    appInfo: { version: '1.0.0', sourceUrl: 'https://code.example.org/someplace' },
    documentPicker: createFakeDocumentPicker(),
    fileStorage,
    generateId: () => randomUUID(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    linking: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    openConnection: sqlite.openConnection,
    secretStorage: createFakeSecretStorage(),
    sharing: createFakeSharing(fakes.clock),
    sqlite,
    textSharing: { copyText: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    ...overrides,
  };
}

/** Stores `places` and `settings` on `device`, then launches the whole app on it. */
export async function renderApp({
  device = createTestDevice(),
  places = [],
  settings = null,
} = {}) {
  await device.sqlite.waitUntilLoaded();
  const { placeRepository, settingsRepository } = createCoreServices(device);
  if (places.length > 0) await placeRepository.writeRecords('local', async () => places);
  if (settings) await settingsRepository.updateSettings(settings);

  // A new object gives this launch its own services and stores.
  const dependencies = { ...device };
  const { services, stores } = getAppInstance(dependencies);
  services.reminderService.defineTasks();
  const { unmount } = render(<App dependencies={dependencies} />);
  await waitForTabTransition();

  async function restartApp() {
    await act(async () => unmount());
    return renderApp({ device });
  }

  return { device, services, stores, restartApp };
}
