import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { StatusView } from '../../components/StatusView';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ScreenContent>
        <StatusView
          icon="construct"
          title="Something went wrong"
          message="Someplace couldn’t show this screen. Your saved places are safe."
        >
          <Button label="Back to Places" onPress={() => resetErrorBoundary()} />
        </StatusView>
      </ScreenContent>
    </Screen>
  );
}
