import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { PhotoProgress } from '../../components/photos/PhotoProgress';
import { describeError } from '../../domain/errors';
import { ExportedFile } from './ExportedFile';
import { useExportFile, type ExportTarget } from './useExportFile';

interface ExportSheetProps {
  target: ExportTarget;
  onClose: () => void;
}

interface ExportAttemptProps extends ExportSheetProps {
  onRetry: () => void;
}

function ExportAttempt({ target, onClose, onRetry }: ExportAttemptProps): ReactNode {
  const step = useExportFile(target);
  switch (step.name) {
    case 'preparing':
      return (
        <>
          <Card>
            <AppText variant="section" align="center">
              Preparing your file…
            </AppText>
            <PhotoProgress progress={step.progress} />
          </Card>
          <Button label="Cancel" variant="outlined" onPress={onClose} />
        </>
      );
    case 'ready':
      return <ExportedFile result={step.result} onSaved={onClose} />;
    case 'failed':
      return (
        <>
          <Notice
            tone="danger"
            title="Couldn’t make the file"
            message={describeError(step.error)}
          />
          <Button label="Try again" onPress={onRetry} />
        </>
      );
  }
}

export function ExportSheet({ target, onClose }: ExportSheetProps): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Sheet title={target === 'backup' ? 'Back up' : `Export ${target.label}`} onClose={onClose}>
      <ExportAttempt
        key={retryCount}
        target={target}
        onClose={onClose}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </Sheet>
  );
}
