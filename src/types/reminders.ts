import type { Unsubscribe } from '../domain/emitter';
import type { GeofenceRegion } from '../domain/geofence';

/** Events carry no position. Android sends `error` when it drops the regions. */
export type GeofenceEvent = { type: 'enter' | 'exit'; region: GeofenceRegion } | { type: 'error' };

export interface Geofencing {
  /** Call it at module scope of the entry point: an event for an undefined task unregisters it. */
  defineTask(handleEvent: (event: GeofenceEvent) => Promise<void>): void;
  /** False on Android without Google Play services. Requires the foreground permission. */
  isSupported(): Promise<boolean>;
  hasBackgroundPermission(): Promise<boolean>;
  /** Requires the foreground permission. */
  requestBackgroundPermission(): Promise<void>;
  /** Returns the last registered regions, even if the system has dropped them since. */
  getRegions(): Promise<GeofenceRegion[]>;
  /**
   * Replaces all regions and replays their state: `enter` for those that contain the user, `exit`
   * for the others. Rejects if `regions` is empty or the background permission is missing.
   */
  registerRegions(regions: GeofenceRegion[]): Promise<void>;
  /** Needs no permission. Has no effect if nothing is registered. */
  unregisterRegions(): Promise<void>;
}

/** A task that the system repeats at its discretion, and only with a network connection. */
export interface RetryTask {
  /** Call it at module scope of the entry point. */
  defineTask(runTask: () => Promise<void>): void;
  /** Idempotent. Rejects if the task is undefined. */
  registerTask(): Promise<void>;
  /** Idempotent. */
  unregisterTask(): Promise<void>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** Without permission it resolves and shows nothing. */
  postNotification(notification: LocalNotification): Promise<void>;
  getPresentedIds(): Promise<string[]>;
  dismissNotification(id: string): Promise<void>;
  /** Returns and clears the id of the last tapped notification, including a cold-start tap. */
  consumeTappedId(): string | null;
  subscribeToTaps(listener: () => void): Unsubscribe;
}
