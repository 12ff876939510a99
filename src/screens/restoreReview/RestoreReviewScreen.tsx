import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { BusyView } from '../../components/BusyView';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PhotoProgress } from '../../components/photos/PhotoProgress';
import { StatusView } from '../../components/StatusView';
import { UnreadableFile } from '../../components/UnreadableFile';
import { useAppStore } from '../../hooks/useAppStore';
import { useOwnScreen } from '../../hooks/useOwnScreen';
import { usePickDocument } from '../../hooks/usePickDocument';
import { BackupReview } from './BackupReview';
import { RestoreComplete } from './RestoreComplete';

function CurrentStep(): ReactNode {
  const step = useAppStore('restore', (state) => state.step);
  const cancelRestore = useAppStore('restore', (state) => state.cancelRestore);
  const pickBackup = usePickDocument(useAppStore('restore', (state) => state.openBackup));
  const { revealScreen } = useOwnScreen();
  const isFocused = useIsFocused();
  const isRunning = step?.name === 'restoring' || step?.name === 'committing';
  // Going back cancels and returns to the review, which shows that nothing was restored.
  usePreventRemove(isRunning, isFocused ? cancelRestore : revealScreen);

  if (step?.name === 'review') return <BackupReview step={step} />;
  return (
    <ScreenContent>
      {step?.name === 'opening' && <BusyView title="Reading your backup…" />}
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
      {step?.name === 'committing' && <BusyView title="Saving your places…" />}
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
