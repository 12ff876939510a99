import * as Location from 'expo-location';

import { SECOND_MS } from '../constants/time';

// Google's client library reports status 17 (API_NOT_CONNECTED) with this text.
const API_UNAVAILABLE_PATTERN = /API is not available on this device/;
// Without Play services, a request fails at once. With them, it can wait a long time for a signal.
const PROBE_TIMEOUT_MS = SECOND_MS;

async function requestAnyPosition(): Promise<void> {
  // Without Play services, this resolves to null instead of rejecting.
  if (await Location.getLastKnownPositionAsync()) return;
  await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Lowest,
    mayShowUserSettingsDialog: false,
  });
}

/**
 * Android only; requires the foreground location permission. expo-location has no such check, and
 * discards the result of a geofence registration, so only a position request reveals the answer.
 */
export function hasPlayServices(): Promise<boolean> {
  return new Promise((resolve) => {
    const timerId = setTimeout(() => resolve(true), PROBE_TIMEOUT_MS);
    requestAnyPosition()
      .then(() => resolve(true))
      .catch((error) => resolve(!API_UNAVAILABLE_PATTERN.test(String(error))))
      .finally(() => clearTimeout(timerId));
  });
}
