import { useEffect, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MasterReminderSwitch } from '../../components/reminders/MasterReminderSwitch';
import { StatusView } from '../../components/StatusView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useAppStore';
import { useReminderEntries } from '../../hooks/useReminderEntries';
import { ReminderList } from './ReminderList';

function NoReminders(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenContent>
      <RowGroup>
        <MasterReminderSwitch />
      </RowGroup>
      <StatusView
        icon="notifications"
        title="No reminders yet"
        message="Open a saved place and turn on “Remind me nearby” to get a nudge when you pass it."
      >
        <Button
          label="Browse places"
          onPress={() => navigation.popTo('Tabs', { screen: 'Places' })}
        />
      </StatusView>
    </ScreenContent>
  );
}

export function RemindersScreen(): ReactNode {
  const stores = useStores();
  const entries = useReminderEntries();

  useEffect(() => {
    void stores.reminders.getState().loadLastFiredTimes();
    void stores.position.getState().refreshPosition();
  }, [stores]);

  return (
    <Screen>
      <ScreenHeader title="Reminders" />
      {entries.length > 0 ? <ReminderList entries={entries} /> : <NoReminders />}
    </Screen>
  );
}
