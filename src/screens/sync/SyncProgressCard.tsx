import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { formatSyncProgress, type SyncProgress } from '../../domain/sync/syncStatus';

export function SyncProgressCard({ progress }: { progress: SyncProgress }): ReactNode {
  const label = formatSyncProgress(progress);
  if (progress.phase === 'places') {
    const message = 'Comparing this phone with your server. You can keep using the app.';
    return <Notice tone="info" icon="sync" title={label} message={message} />;
  }
  return (
    <Card>
      <AppText variant="label">{label}</AppText>
      <ProgressBar label="Photos" fraction={progress.completedCount / progress.totalCount} />
    </Card>
  );
}
