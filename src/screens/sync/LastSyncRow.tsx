import type { ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/rows/ListRow';
import { formatDayAndTime } from '../../domain/formatting/timeFormat';
import { useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';

export function LastSyncRow(): ReactNode {
  const { locale } = useServices();
  const lastSyncAt = useAppStore('settings', (state) => state.lastSyncAt);
  const now = useCurrentTime();
  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        title="Last synced"
        subtitle={lastSyncAt ? formatDayAndTime(lastSyncAt, now, locale.languageTag) : 'Never'}
      />
    </RowGroup>
  );
}
