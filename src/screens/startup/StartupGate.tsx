import { useEffect, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { StatusView } from '../../components/StatusView';
import { describeError } from '../../domain/errors';
import { useAppFonts } from '../../hooks/useAppFonts';
import { useAppStore } from '../../hooks/useAppStore';
import { SystemAppearance } from './SystemAppearance';

/** Keeps the splash screen up until the data has loaded, so the first frame has the stored theme. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { status, error, startApp } = useAppStore('startup', (state) => state);
  const areFontsReady = useAppFonts();

  useEffect(() => void startApp(), [startApp]);

  if (!areFontsReady || (status !== 'ready' && error === null)) return null;
  if (status === 'ready') return <SystemAppearance>{children}</SystemAppearance>;
  return (
    <SystemAppearance>
      <Screen>
        <ScreenContent>
          <StatusView
            icon="server"
            color="danger"
            title="Couldn’t open your places"
            message={describeError(error)}
          >
            <Button label="Retry" icon="refresh" isBusy={status === 'loading'} onPress={startApp} />
          </StatusView>
        </ScreenContent>
      </Screen>
    </SystemAppearance>
  );
}
