import { appInfo } from '../src/adapters/appInfo';
import { clock } from '../src/adapters/clock';
import { openConnection } from '../src/adapters/database';
import { generateId } from '../src/adapters/generateId';
import { imageManipulator } from '../src/adapters/imageManipulator';
import { navigationRef } from '../src/navigation/navigationRef';
import { getAppInstance, type AppInstance } from '../src/stores/appInstance';
import type { AppDependencies } from '../src/types/appDependencies';
import { browserDocumentPicker } from './browser/browserDocumentPicker';
import { createBrowserFileStorage } from './browser/browserFileStorage';
import { createBrowserPhotoPicker } from './browser/browserPhotoPicker';
import { browserSecretStorage } from './browser/browserSecretStorage';
import { createBrowserSharing } from './browser/browserSharing';
import { browserLinking, browserTextSharing } from './browser/browserSystem';
import { createBrowserMapRenderer } from './browser/map/browserMapRenderer';
import { createFakes, type Fakes } from './fakes/createFakes';

interface PreviewFakes extends Fakes {
  fileStorage: Awaited<ReturnType<typeof createBrowserFileStorage>>;
  photoPicker: ReturnType<typeof createBrowserPhotoPicker>;
}

/** The running app and its stand-ins, for the dev panel and the browser tests. */
export interface Preview extends AppInstance {
  dependencies: AppDependencies;
  fakes: PreviewFakes;
  navigationRef: typeof navigationRef;
}

declare global {
  interface Window {
    someplace: Preview;
  }
}

export async function createPreview(): Promise<Preview> {
  const fakes: PreviewFakes = {
    ...createFakes(clock),
    fileStorage: await createBrowserFileStorage(),
    mapRenderer: createBrowserMapRenderer(),
    photoPicker: createBrowserPhotoPicker(),
  };
  const dependencies: AppDependencies = {
    ...fakes,
    appInfo,
    documentPicker: browserDocumentPicker,
    generateId,
    imageManipulator,
    linking: browserLinking,
    openConnection,
    secretStorage: browserSecretStorage,
    sharing: createBrowserSharing(fakes.clock),
    textSharing: browserTextSharing,
  };
  return { ...getAppInstance(dependencies), dependencies, fakes, navigationRef };
}
