import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { BasemapNotice } from '../../components/map/BasemapNotice';
import { MapCard } from '../../components/map/MapCard';
import { MapNotice } from '../../components/map/MapNotice';
import { ListRow } from '../../components/rows/ListRow';
import { formatCount, formatInteger } from '../../domain/formatting/format';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsMapCompact } from '../../hooks/useMapViewport';
import type { MapPlaces } from './useMapPlaces';

interface MapStatusProps {
  mapPlaces: MapPlaces;
  onAddPlace: () => void;
}

/** Explains what the map is not showing, if anything. */
export function MapStatus({ mapPlaces, onAddPlace }: MapStatusProps): ReactNode {
  const { places, unlocatedCount, hasSavedPlaces } = mapPlaces;
  const navigation = useAppNavigation();
  const isCompact = useIsMapCompact();
  const clearFilter = useAppStore('filter', (state) => state.clearFilter);
  const isBasemapUnavailable = useAppStore('basemap', (state) => state.status === 'unavailable');

  if (hasSavedPlaces && places.length + unlocatedCount === 0) {
    return (
      <MapNotice
        title="No matches"
        message="None of your places fit this search and these filters."
      >
        <Button label="Clear filters" variant="outlined" isCompact onPress={clearFilter} />
      </MapNotice>
    );
  }
  if (isBasemapUnavailable) return <BasemapNotice />;
  if (!hasSavedPlaces) {
    return (
      <MapNotice
        title="No places yet"
        message="Touch and hold anywhere on the map to save that spot."
      >
        <Button label="Add place" isCompact onPress={onAddPlace} />
      </MapNotice>
    );
  }
  if (unlocatedCount === 0) return null;

  const countText = isCompact
    ? formatInteger(unlocatedCount)
    : formatCount(unlocatedCount, 'place');
  return (
    <MapCard>
      <ListRow
        icon="help-circle-outline"
        title={`${countText} without a pin`}
        onPress={() => navigation.navigate('UnlocatedPlaces')}
      />
    </MapCard>
  );
}
