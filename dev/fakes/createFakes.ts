import { navigationRef } from '../../src/navigation/navigationRef';
import type { AppDependencies } from '../../src/types/appDependencies';
import type { Clock } from '../../src/types/system';
import { createFakeAppState, type FakeAppState } from './fakeAppState';
import { createFakeBackButton, type FakeBackButton } from './fakeBackButton';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeDisplay, type FakeDisplay } from './fakeDisplay';
import { createFakeGeocoder, type FakeGeocoder } from './fakeGeocoder';
import { createFakeGeofencing, type FakeGeofencing } from './fakeGeofencing';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeMapRenderer, type FakeMapRenderer } from './fakeMapRenderer';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeRetryTask, type FakeRetryTask } from './fakeRetryTask';
import { createFakeScreenCapture, type FakeScreenCapture } from './fakeScreenCapture';

export interface Fakes extends Pick<
  AppDependencies,
  'haptics' | 'locale' | 'SafeAreaProvider' | 'systemFontScale' | 'systemUi'
> {
  appState: FakeAppState;
  backButton: FakeBackButton;
  biometrics: FakeBiometrics;
  clock: FakeClock;
  display: FakeDisplay;
  geocoder: FakeGeocoder;
  geofencing: FakeGeofencing;
  location: FakeLocation;
  mapRenderer: FakeMapRenderer;
  network: FakeNetwork;
  notifications: FakeNotifications;
  retryTask: FakeRetryTask;
  screenCapture: FakeScreenCapture;
}

function navigateBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
}

/** The fakes that the preview and the tests share. */
export function createFakes(baseClock?: Clock): Fakes {
  const clock = createFakeClock(baseClock);
  const display = createFakeDisplay();
  const location = createFakeLocation(clock);
  const network = createFakeNetwork();

  return {
    appState: createFakeAppState(),
    backButton: createFakeBackButton(navigateBack),
    biometrics: createFakeBiometrics(),
    clock,
    display,
    geocoder: createFakeGeocoder(),
    geofencing: createFakeGeofencing(location),
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    locale: { languageTag: 'en-GB', unitSystem: 'metric' },
    location,
    mapRenderer: createFakeMapRenderer(),
    network,
    notifications: createFakeNotifications(),
    retryTask: createFakeRetryTask(clock, network),
    SafeAreaProvider: display.SafeAreaProvider,
    screenCapture: createFakeScreenCapture(),
    systemFontScale: display.systemFontScale,
    systemUi: { hideSplashScreen: () => undefined, applyTheme: () => undefined },
  };
}
