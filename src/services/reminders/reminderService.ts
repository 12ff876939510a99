import { Mutex } from 'async-mutex';

import type { Database } from '../../database/database';
import { createReminderLog, type ReminderLog } from '../../database/reminderLog';
import { createEmitter, type Emitter } from '../../domain/emitter';
import { ignoreError } from '../../domain/errors';
import { BOUNDARY_IDENTIFIER } from '../../domain/geofence';
import type { ReminderRequirement, ReminderStatus } from '../../domain/reminder';
import type { GeofenceEvent, RetryTask } from '../../types/reminders';
import type { AppState } from '../../types/system';
import { createReminderNotifier, type ReminderNotifierOptions } from './reminderNotifier';
import { findMissingRequirements, requestPermissions } from './requirements';
import { updateRegions, type RegionUpdateOptions, type RegionUpdateRequest } from './updateRegions';

export interface ReminderService {
  /** Defines the geofence and retry tasks. Call it at module scope of the entry point. */
  defineTasks(): void;
  start(): void;
  /** Shows the system prompts. After a refusal, a later grant completes the setup. */
  enableReminders(): Promise<void>;
  disableReminders(): Promise<void>;
  /** Checks the requirements and registers the regions again. Never rejects. */
  refreshReminders(): Promise<void>;
  findMissingRequirements(): Promise<ReminderRequirement[]>;
  getLastFiredTimes: ReminderLog['getLastFiredTimes'];
  subscribeToStatus: Emitter<ReminderStatus>['subscribe'];
  subscribeToNotifications: Emitter<void>['subscribe'];
}

interface ReminderServiceOptions extends RegionUpdateOptions, ReminderNotifierOptions {
  database: Database;
  retryTask: RetryTask;
  appState: AppState;
}

/** True if the cause of `status` can end while the app is closed, without any region event. */
function needsRetry(status: ReminderStatus): boolean {
  if (status.state === 'blocked') {
    return status.missingRequirements.every((requirement) => requirement === 'locationServices');
  }
  return status.state === 'awaitingPosition' || status.state === 'failed';
}

export function createReminderService(options: ReminderServiceOptions): ReminderService {
  const { placeRepository, settingsRepository, positionService, geofencing, retryTask, appState } =
    options;
  const reminderLog = createReminderLog(options.database);
  const notifier = createReminderNotifier(options, reminderLog);
  const statuses = createEmitter<ReminderStatus>();
  const updateMutex = new Mutex();
  let pendingRequest: RegionUpdateRequest | null = null;

  async function runPendingUpdate(): Promise<void> {
    const request = pendingRequest;
    if (request === null) return;
    pendingRequest = null;
    const status = await updateRegions(options, notifier, request).catch((): ReminderStatus => ({
      state: 'failed',
    }));
    statuses.emit(status);
    if (status.state === 'awaitingPosition') void retryWithGps();
    const retryUpdate = needsRetry(status) ? retryTask.registerTask() : retryTask.unregisterTask();
    // If the system refuses the task, the next foreground retries instead.
    await retryUpdate.catch(ignoreError);
  }

  /** An update can wait seconds for a position; requests that arrive meanwhile merge into one. */
  function requestUpdate(request: RegionUpdateRequest = {}): Promise<void> {
    pendingRequest = { ...pendingRequest, ...request };
    return updateMutex.runExclusive(runPendingUpdate);
  }

  /** Without a network only GPS gives a position, and it is too slow for a background task. */
  async function retryWithGps(): Promise<void> {
    if (appState.getStatus() !== 'active') return;
    // A cached position can date from before the boundary exit.
    const knownPosition = await positionService.getGpsPosition({ maxAgeMs: 0 });
    if (knownPosition) await requestUpdate({ knownPosition });
  }

  function refreshReminders(): Promise<void> {
    return requestUpdate({ isForced: true });
  }

  async function handleGeofenceEvent(event: GeofenceEvent): Promise<void> {
    if (event.type === 'error') return retryTask.registerTask();
    const { identifier } = event.region;
    if (identifier !== BOUNDARY_IDENTIFIER) {
      const isEntry = event.type === 'enter';
      return isEntry ? notifier.handleEntry(identifier) : notifier.handleExit(identifier);
    }
    if (event.type === 'exit') {
      // Registered first, in case the system ends this task while it waits for a position.
      await retryTask.registerTask().catch(ignoreError);
      await requestUpdate({ exitedBoundary: event.region });
    }
  }

  appState.subscribe((status) => {
    if (status === 'active') void refreshReminders();
  });
  // After a failure, the next position or registration records the same exits.
  positionService.subscribe((position) => notifier.handlePosition(position).catch(ignoreError));
  placeRepository.subscribe(({ records }) => {
    // A failure leaves a notification that the user can dismiss.
    notifier.handleChangedRecords(records).catch(ignoreError);
    void requestUpdate();
  });

  return {
    refreshReminders,
    findMissingRequirements: () => findMissingRequirements(options),
    getLastFiredTimes: reminderLog.getLastFiredTimes,
    subscribeToStatus: statuses.subscribe,
    subscribeToNotifications: notifier.subscribe,

    defineTasks() {
      geofencing.defineTask(handleGeofenceEvent);
      retryTask.defineTask(refreshReminders);
    },

    start() {
      // iOS also mounts the app when it launches it in the background for a region event.
      if (appState.getStatus() === 'active') void refreshReminders();
    },

    async enableReminders() {
      await requestPermissions(options);
      await settingsRepository.updateSettings({ remindersEnabled: true });
      await refreshReminders();
    },

    async disableReminders() {
      await settingsRepository.updateSettings({ remindersEnabled: false });
      await requestUpdate();
    },
  };
}
