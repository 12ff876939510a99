import { Mutex } from 'async-mutex';

import { CATEGORY_LABELS } from '../../constants/categories';
import type { PlaceRepository } from '../../database/placeRepository';
import type { ReminderLog } from '../../database/reminderLog';
import type { SettingsRepository } from '../../database/settingsRepository';
import { createEmitter, type Emitter } from '../../domain/emitter';
import { formatDistance } from '../../domain/formatting/format';
import { getDistanceM } from '../../domain/geo';
import { isReminderCandidate } from '../../domain/geofence';
import type { Place, PlaceRecord } from '../../domain/place';
import type { Position } from '../../types/location';
import type { LocalNotification, Notifications } from '../../types/reminders';
import type { Clock, Locale } from '../../types/system';

export interface ReminderNotifier {
  /** Notifies, unless the reminder is inactive, in its cooldown, or was already entered. */
  handleEntry(placeId: string): Promise<void>;
  handleExit(placeId: string): Promise<void>;
  /** Records an exit from each radius that excludes `position`, in case its event was lost. */
  handlePosition(position: Position): Promise<void>;
  /** Dismisses the notifications of inactive reminders and deletes the log of deleted places. */
  handleChangedRecords(records: PlaceRecord[]): Promise<void>;
  /** Emits after each notification. */
  subscribe: Emitter<void>['subscribe'];
}

export interface ReminderNotifierOptions {
  placeRepository: PlaceRepository;
  settingsRepository: SettingsRepository;
  notifications: Notifications;
  clock: Clock;
  locale: Locale;
}

function buildNotification(place: Place, { unitSystem }: Locale): LocalNotification {
  const radius = formatDistance(place.remindRadiusM, unitSystem);
  return {
    id: place.id,
    title: `${place.name} is nearby`,
    body: `${CATEGORY_LABELS[place.category]} · Within ${radius}`,
  };
}

export function createReminderNotifier(
  options: ReminderNotifierOptions,
  reminderLog: ReminderLog,
): ReminderNotifier {
  const { placeRepository, settingsRepository, notifications, clock, locale } = options;
  const posts = createEmitter();
  // Keeps the order of arrival: an exit or a dismissal must not overtake the entry before it.
  const mutex = new Mutex();

  async function notifyEntry(placeId: string): Promise<void> {
    const { remindersEnabled } = await settingsRepository.getSettings();
    if (!remindersEnabled || !(await notifications.hasPermission())) return;
    const place = await placeRepository.getPlace(placeId);
    if (place === null || !isReminderCandidate(place)) return;
    const hasClaimedCooldown = await reminderLog.recordEntry(placeId, clock.now());
    if (!hasClaimedCooldown) return;

    try {
      await notifications.postNotification(buildNotification(place, locale));
    } catch (error) {
      // Releases the cooldown, so that the next entry event notifies.
      await reminderLog.deleteRows([placeId]);
      throw error;
    }
    posts.emit();
  }

  async function recordImpliedExits(position: Position): Promise<void> {
    const exitedPlaces = (await reminderLog.getEnteredPlaces()).filter(
      (place) => getDistanceM(position, place) - position.accuracyM > place.remindRadiusM,
    );
    await reminderLog.recordExits(exitedPlaces.map((place) => place.id));
  }

  async function clearInactiveReminders(records: PlaceRecord[]): Promise<void> {
    const presentedIds = new Set(await notifications.getPresentedIds());
    for (const record of records) {
      if (presentedIds.has(record.id) && !isReminderCandidate(record)) {
        await notifications.dismissNotification(record.id);
      }
    }
    const tombstones = records.filter((record) => record.deleted);
    await reminderLog.deleteRows(tombstones.map((tombstone) => tombstone.id));
  }

  return {
    subscribe: posts.subscribe,
    handleEntry: (placeId) => mutex.runExclusive(() => notifyEntry(placeId)),
    handleExit: (placeId) => mutex.runExclusive(() => reminderLog.recordExits([placeId])),
    handlePosition: (position) => mutex.runExclusive(() => recordImpliedExits(position)),
    handleChangedRecords: (records) => mutex.runExclusive(() => clearInactiveReminders(records)),
  };
}
