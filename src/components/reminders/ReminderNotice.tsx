import type { ReactNode } from 'react';

import { describeMissingRequirements } from '../../domain/formatting/reminderText';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { RowNotice } from './RowNotice';

/** Explains why reminders that the user turned on cannot fire. Otherwise it renders nothing. */
export function ReminderNotice(): ReactNode {
  const openSystemSettings = useOpenSystemSettings();
  const { disableReminders } = useReminderActions();
  const status = useReminderStatus();
  const retryRegistration = useAppStore('reminders', (state) => state.retryRegistration);
  const retryAction = { label: 'Try again', onPress: retryRegistration };
  const cancelAction = { label: 'Keep off', onPress: disableReminders };

  switch (status.state) {
    case 'blocked':
      return (
        <RowNotice
          tone="warning"
          title="Reminders need background location"
          message={describeMissingRequirements(status.missingRequirements)}
          action={{ label: 'Open settings', onPress: openSystemSettings }}
          secondaryAction={cancelAction}
        />
      );
    case 'unsupported':
      return (
        <RowNotice
          tone="warning"
          title="Reminders need Google Play services"
          message="They’re missing or turned off on this phone. Your places are unchanged."
          action={retryAction}
          secondaryAction={cancelAction}
        />
      );
    case 'failed':
      return (
        <RowNotice
          tone="danger"
          title="Reminders couldn’t start"
          message="Your phone reported an error. Your places are unchanged."
          action={retryAction}
          secondaryAction={cancelAction}
        />
      );
    case 'awaitingPosition':
      return (
        <RowNotice
          tone="warning"
          icon="locate"
          title="Waiting for your location"
          message="Reminders continue by themselves once your phone knows where you are."
          action={retryAction}
        />
      );
    default:
      return null;
  }
}
