import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BusyView } from '../../components/BusyView';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusView } from '../../components/StatusView';
import { formatCount } from '../../domain/formatting/format';
import { useOwnScreen } from '../../hooks/useOwnScreen';

interface ImportingViewProps {
  placeCount: number;
  progress: number;
}

export function ImportingView({ placeCount, progress }: ImportingViewProps): ReactNode {
  const { revealScreen } = useOwnScreen();
  // The screen stays open, because it shows the failure or offers Undo afterwards.
  usePreventRemove(true, revealScreen);
  return (
    <ScreenContent>
      {progress < 1 ? (
        <StatusView
          icon="download-outline"
          title={`Importing ${formatCount(placeCount, 'place')}…`}
        >
          <ProgressBar label="Import progress" fraction={progress} />
        </StatusView>
      ) : (
        <BusyView title="Saving your places…" />
      )}
    </ScreenContent>
  );
}
