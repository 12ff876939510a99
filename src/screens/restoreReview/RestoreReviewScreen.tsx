import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PhotoProgress } from '../../components/photos/PhotoProgress';
import { Spinner } from '../../components/Spinner';
import { StatusView } from '../../components/StatusView';
import { UnreadableFile } from '../../components/UnreadableFile';
import { useAppStore } from '../../hooks/useAppStore';
import { usePickDocument } from '../../hooks/usePickDocument';
import { BackupReview } from './BackupReview';
import { RestoreComplete } from './RestoreComplete';

function CurrentStep(): ReactNode {
  const step = useAppStore('restore', (state) => state.step);
  const cancelRestore = useAppStore('restore', (state) => state.cancelRestore);
  const pickBackup = usePickDocument(useAppStore('restore', (state) => state.openBackup));
  // Going back cancels and returns to the review, which shows that nothing was restored.
  usePreventRemove(step?.name === 'restoring', cancelRestore);

  if (step?.name === 'review') return <BackupReview step={step} />;
  return (
    <ScreenContent>
      {step?.name === 'opening' && (
        <StatusView illustration={<Spinner size="large" />} title="Reading your backup…" />
      )}
      {step?.name === 'unreadable' && (
        <UnreadableFile
          title="Can’t restore this file"
          error={step.error}
          onChooseFile={pickBackup}
        />
      )}
      {step?.name === 'restoring' && (
        <StatusView icon="archive-outline" title="Restoring your backup…">
          <PhotoProgress progress={step.progress} />
          <Button label="Cancel" variant="text" onPress={cancelRestore} />
        </StatusView>
      )}
      {step?.name === 'restored' && <RestoreComplete result={step.result} />}
    </ScreenContent>
  );
}

export function RestoreReviewScreen(): ReactNode {
  const closeBackup = useAppStore('restore', (state) => state.closeBackup);
  useEffect(() => () => closeBackup(), [closeBackup]);

  return (
    <Screen>
      <ScreenHeader title="Restore a backup" />
      <CurrentStep />
    </Screen>
  );
}
