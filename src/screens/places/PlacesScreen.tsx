import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { AddButton } from './AddButton';
import { NoPlaces } from './NoPlaces';
import { PlaceList } from './PlaceList';

export function PlacesScreen(): ReactNode {
  // Mounting the list beneath the import screen would slow the import.
  const hasPlaces = useFocusedValue(useAppStore('places', (state) => state.entries.length > 0));
  return (
    <Screen>
      {hasPlaces ? <PlaceList /> : <NoPlaces />}
      {hasPlaces && <AddButton />}
    </Screen>
  );
}
