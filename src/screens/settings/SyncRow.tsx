import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '../../components/rows/ListRow';
import { formatElapsedTime } from '../../domain/formatting/timeFormat';
import { SYNC_ERRORS } from '../../domain/sync/syncError';
import { formatSyncProgress } from '../../domain/sync/syncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSyncSummary, type SyncSummary } from '../../hooks/useSyncSummary';

const APPEARANCES: Record<SyncSummary['state'], Partial<ListRowProps>> = {
  notConnected: { icon: 'cloud-outline' },
  connected: { icon: 'cloud-done-outline', iconColor: 'success' },
  manualOnly: { icon: 'cloud-outline' },
  offline: { icon: 'cloud-offline-outline' },
  syncing: { icon: 'sync-outline', iconColor: 'accent' },
  failed: { icon: 'alert-circle-outline', iconColor: 'danger', subtitleColor: 'danger' },
};

function getSubtitle(summary: SyncSummary, lastSyncAt: string | null, now: Date): string {
  const lastSync = lastSyncAt ? `Synced ${formatElapsedTime(lastSyncAt, now)}` : 'Not synced yet';
  switch (summary.state) {
    case 'notConnected':
      return 'Not connected';
    case 'connected':
      return lastSync;
    case 'manualOnly':
      return `Manual · ${lastSync}`;
    case 'offline':
      return `Offline · ${lastSync}`;
    case 'syncing':
      return formatSyncProgress(summary.progress);
    case 'failed':
      return SYNC_ERRORS[summary.errorCode].title;
  }
}

export function SyncRow(): ReactNode {
  const navigation = useAppNavigation();
  const summary = useSyncSummary();
  const lastSyncAt = useAppStore('settings', (state) => state.lastSyncAt);
  const now = useCurrentTime();
  return (
    <ListRow
      {...APPEARANCES[summary.state]}
      title="Sync"
      subtitle={getSubtitle(summary, lastSyncAt, now)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
