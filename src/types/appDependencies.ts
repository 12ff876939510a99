import type { ComponentType, PropsWithChildren } from 'react';

import type { Biometrics } from './biometrics';
import type { OpenConnection } from './database';
import type { DocumentPicker, Sharing } from './documents';
import type { FileStorage } from './fileStorage';
import type { Geocoder } from './geocoder';
import type { LocationProvider } from './location';
import type { MapRenderer } from './map';
import type { ImageManipulator, PhotoPicker } from './photos';
import type { Geofencing, Notifications, RetryTask } from './reminders';
import type { ScreenCapture } from './screenCapture';
import type { SecretStorage } from './secretStorage';
import type {
  AppInfo,
  AppState,
  BackButton,
  Clock,
  GenerateId,
  Haptics,
  Linking,
  Locale,
  NetworkState,
  SystemFontScale,
  SystemUi,
  TextSharing,
} from './system';

/** Everything that the app needs from its environment. An entry point hands it in. */
export interface AppDependencies {
  openConnection: OpenConnection;
  fileStorage: FileStorage;
  secretStorage: SecretStorage;
  documentPicker: DocumentPicker;
  sharing: Sharing;

  geocoder: Geocoder;
  location: LocationProvider;
  mapRenderer: MapRenderer;
  geofencing: Geofencing;
  notifications: Notifications;
  retryTask: RetryTask;

  photoPicker: PhotoPicker;
  imageManipulator: ImageManipulator;

  biometrics: Biometrics;
  screenCapture: ScreenCapture;

  appInfo: AppInfo;
  appState: AppState;
  backButton: BackButton;
  clock: Clock;
  generateId: GenerateId;
  haptics: Haptics;
  linking: Linking;
  locale: Locale;
  network: NetworkState;
  systemFontScale: SystemFontScale;
  systemUi: SystemUi;
  textSharing: TextSharing;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
