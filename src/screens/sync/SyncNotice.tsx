import type { ComponentProps, ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { SYNC_ERRORS } from '../../domain/sync/syncError';
import type { SyncSummary } from '../../hooks/useSyncSummary';
import { SyncProgressCard } from './SyncProgressCard';
import type { ConnectionTest } from './useSyncForm';

const WAITING_NOTICE = {
  tone: 'info',
  icon: 'pulse',
  message: 'Checking the address, username and app password with your server.',
} as const;

const NOTICES = {
  notConnected: {
    tone: 'info',
    icon: 'cloud',
    title: 'Same places on all your devices',
    message: 'Sync is optional and uses your own WebDAV server, such as Nextcloud.',
  },
  testing: { ...WAITING_NOTICE, title: 'Testing the connection' },
  connecting: { ...WAITING_NOTICE, title: 'Connecting' },
  passed: {
    tone: 'success',
    title: 'The connection works',
    message: 'Tap Sync now to merge the places on this phone with those on the server.',
  },
  connected: {
    tone: 'success',
    icon: 'cloud-done',
    title: 'Sync is on',
    message: 'Places and photos sync when you open the app and shortly after each change.',
  },
  manualOnly: {
    tone: 'warning',
    icon: 'lock-open',
    title: 'Syncs only when you tap Sync now',
    message: 'This address isn’t encrypted, so sync only on your own network.',
  },
  offline: {
    tone: 'info',
    icon: 'cloud-offline',
    title: 'You’re offline',
    message: 'Your changes are saved on this phone and can sync once you’re back online.',
  },
} satisfies Record<string, ComponentProps<typeof Notice>>;

export function SyncNotice({ status }: { status: SyncSummary | ConnectionTest }): ReactNode {
  if (status.state === 'syncing') return <SyncProgressCard progress={status.progress} />;
  if (status.state !== 'failed') return <Notice {...NOTICES[status.state]} />;
  const { title, advice } = SYNC_ERRORS[status.errorCode];
  return <Notice tone="danger" title={title} message={advice} />;
}
