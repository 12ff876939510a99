import { useEffect, type ReactNode } from 'react';

import { BusyView } from '../../components/BusyView';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { UnreadableFile } from '../../components/UnreadableFile';
import { useAppStore } from '../../hooks/useAppStore';
import { useStartImport } from '../../hooks/useStartImport';
import { ImportedView } from './ImportedView';
import { ReviewView } from './ReviewView';

function CurrentStep(): ReactNode {
  const step = useAppStore('import', (state) => state.step);
  const fileName = useAppStore('import', (state) => state.fileName);
  const startImport = useStartImport();

  if (step?.name === 'review') return <ReviewView fileName={fileName} step={step} />;
  if (step?.name === 'imported') return <ImportedView placeIds={step.placeIds} />;
  return (
    <ScreenContent>
      {step?.name === 'reading' && <BusyView title="Reading your file…" message={fileName} />}
      {step?.name === 'unreadable' && (
        <UnreadableFile
          title="Couldn’t read this file"
          error={step.error}
          onChooseFile={startImport}
        />
      )}
    </ScreenContent>
  );
}

export function ImportReviewScreen(): ReactNode {
  const closeImport = useAppStore('import', (state) => state.closeImport);
  useEffect(() => closeImport, [closeImport]);

  return (
    <Screen>
      <ScreenHeader title="Import places" />
      <CurrentStep />
    </Screen>
  );
}
