import { createStore, type StoreApi } from 'zustand/vanilla';

import { ignoreError } from '../domain/errors';
import type { ReminderStatus } from '../domain/reminder';
import type { ReminderService } from '../services/reminders/reminderService';

export interface ReminderState {
  /** The result of the last region update. Screens read it through `useReminderStatus`. */
  status: ReminderStatus;
  /** The timestamp of the last notification, by place id. Null until loaded. */
  lastFiredTimes: Map<string, string> | null;
  loadLastFiredTimes(): Promise<void>;
  retryRegistration(): Promise<void>;
}

export function createReminderStore({
  reminderService,
}: {
  reminderService: ReminderService;
}): StoreApi<ReminderState> {
  const store = createStore<ReminderState>((set) => ({
    status: { state: 'off' },
    lastFiredTimes: null,

    retryRegistration() {
      set({ status: { state: 'starting' } });
      return reminderService.refreshReminders();
    },

    // After a failure, the list of reminders omits the times.
    loadLastFiredTimes: () =>
      reminderService
        .getLastFiredTimes()
        .then((lastFiredTimes) => set({ lastFiredTimes }), ignoreError),
  }));

  reminderService.subscribeToStatus((status) => store.setState({ status }));
  reminderService.subscribeToNotifications(store.getState().loadLastFiredTimes);
  return store;
}
