import * as Location from 'expo-location';

import type { LocationPermission, LocationProvider, Position } from '../types/location';

function parsePermission(response: Location.LocationPermissionResponse): LocationPermission {
  return {
    isGranted: response.granted,
    isPrecise: response.android?.accuracy === 'fine' || response.ios?.accuracy === 'full',
  };
}

function parsePosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0 };
}

export const location: LocationProvider = {
  hasServicesEnabled: Location.hasServicesEnabledAsync,
  getForegroundPermission: () => Location.getForegroundPermissionsAsync().then(parsePermission),
  requestForegroundPermission: () =>
    Location.requestForegroundPermissionsAsync().then(parsePermission),

  async getLastKnownPosition(maxAgeMs) {
    const lastKnownLocation = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return lastKnownLocation && parsePosition(lastKnownLocation);
  },

  async getCurrentPosition(accuracy) {
    const currentLocation = await Location.getCurrentPositionAsync({
      accuracy: accuracy === 'high' ? Location.Accuracy.High : Location.Accuracy.Balanced,
      // Android's dialog needs an activity, and a background task has none.
      mayShowUserSettingsDialog: false,
    });
    return parsePosition(currentLocation);
  },
};
