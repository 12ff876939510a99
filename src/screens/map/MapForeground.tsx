import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryFilter } from '../../components/filters/CategoryFilter';
import { QueryFilter } from '../../components/filters/QueryFilter';
import { MapControls } from '../../components/map/MapControls';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { getSearchBias } from '../../domain/map/camera';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsMapCompact } from '../../hooks/useMapViewport';
import { MapButtons } from './MapButtons';
import { MapStatus } from './MapStatus';
import { PlaceCallout } from './PlaceCallout';
import type { MapCameraControls } from './useMapCamera';
import type { MapPlaces } from './useMapPlaces';
import type { MapSelection } from './useMapSelection';

interface MapForegroundProps {
  mapPlaces: MapPlaces;
  camera: MapCameraControls;
  selection: MapSelection;
}

/** The filters, buttons and card that float over the Map tab. */
export function MapForeground({ mapPlaces, camera, selection }: MapForegroundProps): ReactNode {
  const navigation = useAppNavigation();
  const { selectedPlace } = selection;
  const hasPins = mapPlaces.places.length > 0;
  const isCompact = useIsMapCompact();
  const areButtonsHidden =
    !mapPlaces.hasSavedPlaces || (isCompact && (selectedPlace !== null || !hasPins));
  // At the bottom, the keyboard would hide why a search shows no pins.
  const isStatusOnTop = mapPlaces.hasSavedPlaces && !hasPins;

  function addPlaceNearCenter(): void {
    const searchBias = getSearchBias(camera.cameraStore.getState().camera);
    navigation.navigate('PlaceForm', { searchBias });
  }

  const status = <MapStatus mapPlaces={mapPlaces} onAddPlace={addPlaceNearCenter} />;
  return (
    <>
      {mapPlaces.hasSavedPlaces && (
        <View style={styles.filters}>
          <View style={styles.query}>
            <QueryFilter isFloating />
          </View>
          <View style={styles.chips}>
            <CategoryFilter isFloating />
          </View>
        </View>
      )}
      {isStatusOnTop && status}
      <MapControls cameraStore={camera.cameraStore}>
        {!areButtonsHidden && (
          <MapButtons hasPins={hasPins} camera={camera} onAddPlace={addPlaceNearCenter} />
        )}
      </MapControls>
      {selectedPlace ? (
        <PlaceCallout place={selectedPlace} selection={selection} />
      ) : (
        !isStatusOnTop && status
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: SPACING.xs, pointerEvents: 'box-none' },
  query: { ...CONTENT_COLUMN, marginVertical: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  chips: { alignSelf: 'center', maxWidth: '100%' },
});
