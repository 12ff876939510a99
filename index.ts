import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { appInfo } from './src/adapters/appInfo';
import { appState } from './src/adapters/appState';
import { backButton } from './src/adapters/backButton';
import { biometrics } from './src/adapters/biometrics';
import { clock } from './src/adapters/clock';
import { openConnection } from './src/adapters/database';
import { documentPicker } from './src/adapters/documentPicker';
import { fileStorage } from './src/adapters/fileStorage';
import { generateId } from './src/adapters/generateId';
import { geofencing } from './src/adapters/geofencing';
import { haptics } from './src/adapters/haptics';
import { imageManipulator } from './src/adapters/imageManipulator';
import { linking } from './src/adapters/linking';
import { getLocale } from './src/adapters/locale';
import { location } from './src/adapters/location';
import { mapRenderer } from './src/adapters/mapRenderer';
import { network } from './src/adapters/network';
import { notifications } from './src/adapters/notifications';
import { photoPicker } from './src/adapters/photoPicker';
import { retryTask } from './src/adapters/retryTask';
import { SafeAreaProvider } from './src/adapters/safeArea';
import { screenCapture } from './src/adapters/screenCapture';
import { secretStorage } from './src/adapters/secretStorage';
import { sharing } from './src/adapters/sharing';
import { systemFontScale } from './src/adapters/systemFontScale';
import { createSystemUi } from './src/adapters/systemUi';
import { textSharing } from './src/adapters/textSharing';
import { createPhotonGeocoder } from './src/api/photon';
import { App } from './src/App';
import { getAppInstance } from './src/stores/appInstance';
import type { AppDependencies } from './src/types/appDependencies';

const locale = getLocale();

const dependencies: AppDependencies = {
  appInfo,
  appState,
  backButton,
  biometrics,
  clock,
  documentPicker,
  fileStorage,
  generateId,
  geocoder: createPhotonGeocoder({
    url: process.env.EXPO_PUBLIC_GEOCODER_URL,
    userAgent: `Someplace/${appInfo.version}`,
    languageTag: locale.languageTag,
  }),
  geofencing,
  haptics,
  imageManipulator,
  linking,
  locale,
  location,
  mapRenderer,
  network,
  notifications,
  openConnection,
  photoPicker,
  retryTask,
  SafeAreaProvider,
  screenCapture,
  secretStorage,
  sharing,
  systemFontScale,
  systemUi: createSystemUi(),
  textSharing,
};

// At module scope: the system can start the app for a region event without mounting React, and an
// event for an undefined task unregisters that task.
getAppInstance(dependencies).services.reminderService.defineTasks();

registerRootComponent(() => createElement(App, { dependencies }));
