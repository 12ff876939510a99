import { reportFailure } from './toast';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Each action reports its own failure and resolves to whether the choice was stored. */
interface ReminderActions {
  enableReminders: () => Promise<boolean>;
  disableReminders: () => Promise<boolean>;
}

export function useReminderActions(): ReminderActions {
  const { reminderService } = useServices();
  const refreshPosition = useAppStore('position', (state) => state.refreshPosition);

  async function enableReminders(): Promise<void> {
    await reminderService.enableReminders();
    // The setup may have granted the location permission, which distances also need.
    void refreshPosition();
  }

  return {
    enableReminders: () => reportFailure('Couldn’t turn on reminders', enableReminders()),
    disableReminders: () =>
      reportFailure('Couldn’t turn off reminders', reminderService.disableReminders()),
  };
}
