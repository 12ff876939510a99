import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { AddButton } from './AddButton';
import { NoPlaces } from './NoPlaces';
import { PlaceList } from './PlaceList';
import { useValueAtLastFocus } from './useValueAtLastFocus';

export function PlacesScreen(): ReactNode {
  const hasPlaces = useValueAtLastFocus(useAppStore('places', (state) => state.entries.length > 0));
  return (
    <Screen>
      {hasPlaces ? <PlaceList /> : <NoPlaces />}
      {hasPlaces && <AddButton />}
    </Screen>
  );
}
