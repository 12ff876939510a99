import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { Notice } from '../../components/Notice';
import { isDamagedPhotoError } from '../../domain/backup/backupError';
import { countChangedPlaces } from '../../domain/backup/restorePlan';
import { findRequiredPhotos } from '../../domain/backup/restoreReview';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/formatting/format';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import type { RestoreReviewStep } from '../../stores/restoreStore';
import { BackupCard } from './BackupCard';
import { PlaceChecklist } from './PlaceChecklist';
import { RestoreCounts } from './RestoreCounts';

function getRestoreLabel(removedCount: number, skipsDamagedPhotos: boolean): string {
  const label = skipsDamagedPhotos ? 'Restore everything else' : 'Restore';
  return removedCount > 0 ? `${label} and delete ${formatCount(removedCount, 'place')}` : label;
}

export function BackupReview({ step }: { step: RestoreReviewStep }): ReactNode {
  const { fileName, review, selection, error } = step;
  const navigation = useAppNavigation();
  const changeSelection = useAppStore('restore', (state) => state.changeSelection);
  const startRestore = useAppStore('restore', (state) => state.startRestore);
  const requiredPhotos = findRequiredPhotos(review, selection);
  const hasChanges =
    countChangedPlaces(review.plan, selection) > 0 || requiredPhotos.availablePhotos.length > 0;
  const skipsDamagedPhotos = isDamagedPhotoError(error);
  const removedCount = selection.removedIds.size;

  return (
    <>
      <ScreenContent>
        {error !== undefined && (
          <Notice tone="danger" title="Couldn’t restore" message={describeError(error)} />
        )}
        <BackupCard fileName={fileName} backup={review.backup} />
        <RestoreCounts review={review} requiredPhotos={requiredPhotos} />
        <PlaceChecklist
          title="Deleted since this backup"
          selectAllLabel="Bring back"
          places={review.plan.recoverablePlaces}
          selectedIds={selection.recoveredIds}
          onChange={(recoveredIds) => changeSelection({ recoveredIds })}
        />
        <PlaceChecklist
          title="Deleted in this backup, but still saved here"
          selectAllLabel="Delete from this phone too"
          places={review.plan.removablePlaces}
          selectedIds={selection.removedIds}
          onChange={(removedIds) => changeSelection({ removedIds })}
        />
        {!hasChanges && <Notice tone="info" title="Nothing to restore" />}
      </ScreenContent>
      <ScreenFooter>
        {hasChanges ? (
          <Button
            label={getRestoreLabel(removedCount, skipsDamagedPhotos)}
            variant={removedCount > 0 ? 'filledDanger' : 'filled'}
            onPress={() => startRestore({ skipsDamagedPhotos })}
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </ScreenFooter>
    </>
  );
}
