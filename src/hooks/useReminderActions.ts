import { reportFailure } from './toast';
import { useServices } from './useServices';

/** Each action reports its own failure and resolves to whether the choice was stored. */
interface ReminderActions {
  enableReminders: () => Promise<boolean>;
  disableReminders: () => Promise<boolean>;
}

export function useReminderActions(): ReminderActions {
  const { reminderService } = useServices();
  return {
    enableReminders: () =>
      reportFailure('Couldn’t turn on reminders', reminderService.enableReminders()),
    disableReminders: () =>
      reportFailure('Couldn’t turn off reminders', reminderService.disableReminders()),
  };
}
