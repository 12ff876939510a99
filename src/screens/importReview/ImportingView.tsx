import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import { ScreenContent } from '../../components/ScreenContent';
import { StatusView } from '../../components/StatusView';
import { formatCount } from '../../domain/format';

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
