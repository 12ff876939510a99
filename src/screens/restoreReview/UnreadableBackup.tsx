import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StatusView } from '../../components/StatusView';
import { describeError } from '../../domain/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { usePickDocument } from '../../hooks/usePickDocument';

const TITLE = 'Can’t restore this file';

export function UnreadableBackup({ error }: { error: unknown }): ReactNode {
  const pickBackup = usePickDocument(useAppStore('restore', (state) => state.openBackup));
  useAnnouncement(TITLE);
  return (
    <StatusView icon="alert-circle" color="danger" title={TITLE} message={describeError(error)}>
      <Button label="Choose another file" onPress={pickBackup} />
    </StatusView>
  );
}
