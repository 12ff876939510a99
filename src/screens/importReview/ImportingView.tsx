import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenContent } from '../../components/layout/ScreenContent';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusView } from '../../components/StatusView';
import { formatCount } from '../../domain/formatting/format';

interface ImportingViewProps {
  placeCount: number;
  progress: number;
}

export function ImportingView({ placeCount, progress }: ImportingViewProps): ReactNode {
  // The screen stays open, because it shows the failure or offers Undo afterwards.
  usePreventRemove(true, () => undefined);
  return (
    <ScreenContent>
      <StatusView icon="download-outline" title={`Importing ${formatCount(placeCount, 'place')}…`}>
        <ProgressBar label="Import progress" fraction={progress} />
      </StatusView>
    </ScreenContent>
  );
}
