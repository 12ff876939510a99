import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '../../src/domain/geo';
import type { LocationPermission, LocationProvider, Position } from '../../src/types/location';
import type { Clock } from '../../src/types/system';
import { answerPrompt, INITIAL_PERMISSION_STATE, type FakePermissionState } from './fakePermission';

const INITIAL_POSITION: Coordinates = { lat: 38.7139, lng: -9.1334 };

interface FakeLocationState extends FakePermissionState {
  isPrecise: boolean;
  areServicesEnabled: boolean;
  /** While false, there is no position and geofence registration fails silently. */
  hasPlayServices: boolean;
  /** While false, `getCurrentPosition` never settles. */
  hasSignal: boolean;
  /** While true, as on Android without a network, only a `high` accuracy request settles. */
  isGpsOnly: boolean;
  /** The true position of the device. */
  position: Coordinates;
  accuracyM: number;
  /** The system's cache. Changing `position` leaves it stale; set it to null to clear it. */
  lastFix: { position: Position; timeMs: number } | null;
}

export interface FakeLocation extends LocationProvider {
  /** Tests and the dev panel control the fake through this store. */
  state: StoreApi<FakeLocationState>;
}

export function createFakeLocation(clock: Clock): FakeLocation {
  const state = createStore<FakeLocationState>(() => ({
    ...INITIAL_PERMISSION_STATE,
    isPrecise: true,
    areServicesEnabled: true,
    hasPlayServices: true,
    hasSignal: true,
    isGpsOnly: false,
    position: INITIAL_POSITION,
    accuracyM: 0,
    lastFix: null,
  }));

  async function getForegroundPermission(): Promise<LocationPermission> {
    const { permission, isPrecise } = state.getState();
    return { isGranted: permission === 'granted', isPrecise };
  }

  function assertPermission(): void {
    const { permission } = state.getState();
    if (permission !== 'granted') throw new Error(`Not authorized: permission=${permission}`);
  }

  return {
    state,
    getForegroundPermission,
    hasServicesEnabled: async () => state.getState().areServicesEnabled,

    requestForegroundPermission() {
      state.setState(answerPrompt);
      return getForegroundPermission();
    },

    async getLastKnownPosition(maxAgeMs) {
      assertPermission();
      const { lastFix } = state.getState();
      const isFresh = lastFix !== null && clock.now().getTime() - lastFix.timeMs < maxAgeMs;
      return isFresh ? lastFix.position : null;
    },

    async getCurrentPosition(accuracy) {
      assertPermission();
      const { areServicesEnabled, hasPlayServices, hasSignal, isGpsOnly, position, accuracyM } =
        state.getState();
      if (!areServicesEnabled) throw new Error('Location services are disabled');
      if (!hasPlayServices) throw new Error('LocationServices.API is not available on this device');
      if (!hasSignal || (isGpsOnly && accuracy !== 'high'))
        return new Promise<never>(() => undefined);
      const lastFix = { position: { ...position, accuracyM }, timeMs: clock.now().getTime() };
      state.setState({ lastFix });
      return lastFix.position;
    },
  };
}
