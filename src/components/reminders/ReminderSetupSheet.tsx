import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useReminderActions } from '../../hooks/useReminderActions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../layout/ButtonRow';
import { RowGroup } from '../layout/Card';
import { Sheet } from '../overlays/Sheet';
import { ListRow } from '../rows/ListRow';

const BACKGROUND_OPTION_LABEL = Platform.OS === 'android' ? 'Allow all the time' : 'Always Allow';

/** The explanation that precedes the system prompts. */
export function ReminderSetupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { enableReminders } = useReminderActions();
  const [isRequesting, setIsRequesting] = useState(false);

  async function continueSetup(): Promise<void> {
    setIsRequesting(true);
    await enableReminders();
    onClose();
  }

  return (
    <Sheet title="Turn on nearby reminders?" onClose={onClose}>
      <AppText color="textMuted">
        Someplace uses your location to nudge you near a saved place, even when the app is closed.
        Your phone may ask you to allow:
      </AppText>
      <RowGroup>
        <ListRow
          icon="notifications"
          iconColor="accent"
          title="Notifications"
          subtitle="At most one a day for each place"
        />
        <ListRow
          icon="locate"
          iconColor="accent"
          title="Precise location"
          subtitle="To tell when a place is a short walk away"
        />
        <ListRow
          icon="navigate"
          iconColor="accent"
          title="Always-on location"
          subtitle={`Choose “${BACKGROUND_OPTION_LABEL}” in the last step`}
        />
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        Reminders never send your location anywhere.
      </AppText>
      <ButtonRow>
        <Button label="Not now" variant="outlined" disabled={isRequesting} onPress={onClose} />
        <Button label="Continue" isBusy={isRequesting} onPress={continueSetup} />
      </ButtonRow>
    </Sheet>
  );
}
