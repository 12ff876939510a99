import type { Coordinates } from '../domain/geo';

export interface LocationPermission {
  isGranted: boolean;
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
}

export interface Position extends Coordinates {
  /** Radius of uncertainty in metres. */
  accuracyM: number;
}

/** On Android, `balanced` relies on Wi-Fi and cell data, and only `high` turns on GPS. */
export type LocationAccuracy = 'balanced' | 'high';

/** Foreground location. */
export interface LocationProvider {
  getForegroundPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Returns null when there is no position or it is older than `maxAgeMs`. */
  getLastKnownPosition(maxAgeMs: number): Promise<Position | null>;
  /** Rejects without permission or location services. Without a signal it may never settle. */
  getCurrentPosition(accuracy: LocationAccuracy): Promise<Position>;
}
