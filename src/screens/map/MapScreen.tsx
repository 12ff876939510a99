import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryFilter } from '../../components/filters/CategoryFilter';
import { QueryFilter } from '../../components/filters/QueryFilter';
import { MapCanvas } from '../../components/map/MapCanvas';
import { Screen } from '../../components/Screen';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { formatCount } from '../../domain/format';
import type { Coordinates } from '../../domain/geo';
import { getSearchBias } from '../../domain/map/camera';
import { hasActiveReminder } from '../../domain/place';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import type { TabParams } from '../../types/routes';
import { MapButtons } from './MapButtons';
import { MapStatus } from './MapStatus';
import { PlaceCallout } from './PlaceCallout';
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

  function addPlaceNearCenter(): void {
    navigation.navigate('PlaceForm', {
      searchBias: getSearchBias(camera.cameraStore.getState().camera),
    });
  }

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
        <>
          <View style={styles.filters}>
            <View style={styles.query}>
              <QueryFilter isFloating />
            </View>
            <CategoryFilter isFloating />
          </View>
          <MapButtons hasPins={places.length > 0} camera={camera} onAddPlace={addPlaceNearCenter} />
          {selectedPlace ? (
            <PlaceCallout place={selectedPlace} selection={selection} />
          ) : (
            <MapStatus mapPlaces={mapPlaces} onAddPlace={addPlaceNearCenter} />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { ...CONTENT_COLUMN, pointerEvents: 'box-none' },
  query: { marginVertical: SPACING.sm, marginHorizontal: SCREEN_MARGIN },
});
