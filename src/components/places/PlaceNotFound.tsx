import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../Button';
import { Screen } from '../layout/Screen';
import { ScreenContent } from '../layout/ScreenContent';
import { StatusView } from '../StatusView';

export function PlaceNotFound(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenContent>
        <StatusView
          icon="trail-sign"
          title="Place not found"
          message="It was deleted, here or on another of your devices."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </StatusView>
      </ScreenContent>
    </Screen>
  );
}
