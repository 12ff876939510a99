import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ScreenContent } from '../../components/ScreenContent';
import { Spinner } from '../../components/Spinner';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStartImport } from '../../hooks/useStartImport';

export function ReadingView({ fileName }: { fileName: string }): ReactNode {
  return (
    <ScreenContent>
      <StatusView
        illustration={<Spinner size="large" />}
        title="Reading your file…"
        message={fileName}
      />
    </ScreenContent>
  );
}

export function UnreadableView({ message }: { message: string }): ReactNode {
  const startImport = useStartImport();
  useAnnouncement(message);
  return (
    <ScreenContent>
      <StatusView
        icon="alert-circle"
        color="danger"
        title="Couldn’t read this file"
        message={message}
      >
        <Button label="Choose another file" onPress={startImport} />
      </StatusView>
    </ScreenContent>
  );
}
