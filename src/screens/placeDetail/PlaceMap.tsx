import type { ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { MiniMap } from '../../components/map/MiniMap';
import { ListRow } from '../../components/rows/ListRow';
import { hasCoordinates } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function PlaceMap({ place }: { place: Place }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <RowGroup>
      {hasCoordinates(place) ? (
        <MiniMap
          label="Show on map"
          pin={place}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { placeId: place.id } })}
        />
      ) : (
        <ListRow
          icon="map-outline"
          title="Add a pin"
          subtitle="Choose the spot yourself"
          onPress={() => navigation.navigate('PlaceForm', { placeId: place.id })}
        />
      )}
    </RowGroup>
  );
}
