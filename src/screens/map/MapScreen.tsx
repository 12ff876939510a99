import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { MapCanvas } from '../../components/map/MapCanvas';
import { formatCount } from '../../domain/formatting/format';
import type { Coordinates } from '../../domain/geo';
import { hasActiveReminder } from '../../domain/place';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { TabParams } from '../../types/routes';
import { MapForeground } from './MapForeground';
import { useFilterCamera } from './useFilterCamera';
import { useMapCamera } from './useMapCamera';
import { useMapPlaces } from './useMapPlaces';
import { useMapSelection } from './useMapSelection';

export function MapScreen({ route }: BottomTabScreenProps<TabParams, 'Map'>): ReactNode {
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  // Unlike focus, this stays true beneath a pushed screen, whose transition reveals the controls.
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  const mapPlaces = useMapPlaces();
  const { places } = mapPlaces;
  const camera = useMapCamera(mapPlaces);
  const selection = useMapSelection(places, camera, route.params);
  const { selectedPlace } = selection;
  useFilterCamera(mapPlaces, camera, selectedPlace !== null);
  const refreshPosition = useAppStore('position', (state) => state.refreshPosition);

  useEffect(() => {
    if (isSelectedTab) void refreshPosition();
  }, [isSelectedTab, refreshPosition]);

  function addPlaceAt(coordinates: Coordinates): void {
    haptics.playSelection();
    navigation.navigate('PlaceForm', { initialFields: coordinates, searchBias: coordinates });
  }

  return (
    <Screen>
      <MapCanvas
        label={`Map with ${formatCount(places.length, 'pin')}`}
        cameraStore={camera.cameraStore}
        places={places}
        selectedPin={selectedPlace}
        reminderRadiusM={
          selectedPlace && hasActiveReminder(selectedPlace)
            ? selectedPlace.remindRadiusM
            : undefined
        }
        onFeaturePress={selection.handleFeaturePress}
        onPress={() => selection.selectPlace(null)}
        onLongPress={addPlaceAt}
      />
      {isSelectedTab && (
        <MapForeground mapPlaces={mapPlaces} camera={camera} selection={selection} />
      )}
    </Screen>
  );
}
