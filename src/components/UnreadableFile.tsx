import type { ReactNode } from 'react';

import { describeError } from '../domain/errors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { StatusView } from './StatusView';

interface UnreadableFileProps {
  title: string;
  error: unknown;
  onChooseFile: () => void;
}

export function UnreadableFile({ title, error, onChooseFile }: UnreadableFileProps): ReactNode {
  const message = describeError(error);
  useAnnouncement(`${title}. ${message}`);

  return (
    <StatusView icon="alert-circle" color="danger" title={title} message={message}>
      <Button label="Choose another file" onPress={onChooseFile} />
    </StatusView>
  );
}
