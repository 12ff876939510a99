import { useEffect, type ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { ImportedView } from './ImportedView';
import { ReadingView, UnreadableView } from './FileStatusViews';
import { ReviewView } from './ReviewView';

export function ImportReviewScreen(): ReactNode {
  const { step, fileName, closeImport } = useAppStore('import', (state) => state);
  useEffect(() => closeImport, [closeImport]);

  return (
    <Screen>
      <ScreenHeader title="Import places" />
      {step?.status === 'reading' && <ReadingView fileName={fileName} />}
      {step?.status === 'unreadable' && <UnreadableView message={step.errorMessage} />}
      {step?.status === 'review' && <ReviewView fileName={fileName} {...step} />}
      {step?.status === 'imported' && <ImportedView placeIds={step.placeIds} />}
    </Screen>
  );
}
