import { useState, type ReactNode } from 'react';

import { describeReminderStatus } from '../../domain/formatting/reminderText';
import type { ReminderStatus } from '../../domain/reminder';
import { reportFailure } from '../../hooks/toast';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useReminderEntries } from '../../hooks/useReminderEntries';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useServices } from '../../hooks/useServices';
import { SwitchRow } from '../rows/SwitchRow';
import { ReminderNotice } from './ReminderNotice';
import { ReminderSetupSheet } from './ReminderSetupSheet';

const CHECKED_STATES: ReminderStatus['state'][] = ['starting', 'on', 'awaitingPosition'];

/** The `RowGroup` row that turns all reminders on or off. */
export function MasterReminderSwitch(): ReactNode {
  const { reminderService } = useServices();
  const { enableReminders, disableReminders } = useReminderActions();
  const status = useReminderStatus();
  const reminderCount = useReminderEntries().length;
  const [isSetupOpen, setIsSetupOpen] = useState(false);

  async function startSetup(): Promise<void> {
    const missingRequirements = await reminderService.findMissingRequirements();
    if (missingRequirements.length > 0) setIsSetupOpen(true);
    else await enableReminders();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title="Nearby reminders"
        subtitle={describeReminderStatus(status, reminderCount)}
        isOn={CHECKED_STATES.includes(status.state)}
        onChange={(isOn) =>
          isOn ? reportFailure('Couldn’t check permissions', startSetup()) : disableReminders()
        }
      />
      <ReminderNotice />
      {isSetupOpen && <ReminderSetupSheet onClose={() => setIsSetupOpen(false)} />}
    </>
  );
}
