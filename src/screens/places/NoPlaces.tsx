import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { StatusView } from '../../components/StatusView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStartImport } from '../../hooks/useStartImport';
import { NoPlacesIllustration } from './NoPlacesIllustration';

export function NoPlaces(): ReactNode {
  const navigation = useAppNavigation();
  const startImport = useStartImport();
  return (
    <ScreenContent>
      <ScreenTitle title="Places" />
      <StatusView
        illustration={<NoPlacesIllustration />}
        title="No places yet"
        message="Heard of somewhere good? Save it here. It stays on your phone."
      >
        <Button label="Add a place" icon="add" onPress={() => navigation.navigate('PlaceForm')} />
        <Button label="Import from another app" variant="text" onPress={startImport} />
      </StatusView>
    </ScreenContent>
  );
}
