import type { ReactNode } from 'react';

import { Card, RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { Section } from '../../components/layout/Section';
import { MasterReminderSwitch } from '../../components/reminders/MasterReminderSwitch';
import { ListRow } from '../../components/rows/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LockRow } from './LockRow';
import { RemindersRow } from './RemindersRow';
import { SyncRow } from './SyncRow';
import { TextSizeControl } from './TextSizeControl';
import { ThemeControl } from './ThemeControl';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenContent>
        <ScreenTitle title="Settings" />
        <Section title="Appearance">
          <Card>
            <ThemeControl />
            <TextSizeControl />
          </Card>
        </Section>
        <Section title="Reminders and privacy">
          <RowGroup>
            <MasterReminderSwitch />
            <RemindersRow />
            <LockRow />
          </RowGroup>
        </Section>
        <Section title="Your places">
          <RowGroup>
            <SyncRow />
            <ListRow
              icon="download-outline"
              title="Import and export"
              onPress={() => navigation.navigate('ImportExport')}
            />
            <ListRow
              icon="information-circle-outline"
              title="About"
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
