import type { ComponentType, PropsWithChildren } from 'react';

import type { OpenConnection } from './database';
import type { FileStorage } from './fileStorage';
import type { Geocoder } from './geocoder';
import type { LocationProvider } from './location';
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
  geocoder: Geocoder;
  location: LocationProvider;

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
