import type { ReminderStatus } from '../domain/reminder';
import { useAppStore } from './useAppStore';

/** Follows the setting at once, because the region update behind it can wait for a position. */
export function useReminderStatus(): ReminderStatus {
  const isEnabled = useAppStore('settings', (settings) => settings.remindersEnabled);
  const status = useAppStore('reminders', (state) => state.status);
  if (!isEnabled) return { state: 'off' };
  return status.state === 'off' ? { state: 'starting' } : status;
}
