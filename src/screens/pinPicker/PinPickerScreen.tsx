import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LocateButton } from '../../components/map/LocateButton';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapControls } from '../../components/map/MapControls';
import { MAP_ZOOM } from '../../constants/map';
import type { Coordinates } from '../../domain/geo';
import { getFittingCamera } from '../../domain/map/camera';
import { getLocatedPlaces } from '../../domain/map/features';
import { useStores } from '../../hooks/useAppStore';
import { useMapViewport } from '../../hooks/useMapViewport';
import { useServices } from '../../hooks/useServices';
import { createCameraStore } from '../../stores/cameraStore';
import type { StackScreenProps } from '../../types/routes';
import { PinCard } from './PinCard';
import { PinSearch } from './PinSearch';

export function PinPickerScreen({ route, navigation }: StackScreenProps<'PinPicker'>): ReactNode {
  const { initialPin, initialCenter, category, placeId } = route.params;
  const { haptics } = useServices();
  const stores = useStores();
  const viewport = useMapViewport();
  const insets = useSafeAreaInsets();
  const [pin, setPin] = useState(initialPin);
  const latestPinRef = useRef(initialPin);
  const [otherPlaces] = useState(() =>
    getLocatedPlaces(stores.places.getState().entries).filter((place) => place.id !== placeId),
  );
  const [cameraStore] = useState(() => {
    const { position, mapCenter } = stores.position.getState();
    const center = initialCenter ?? position ?? mapCenter;
    return createCameraStore(
      center ? { center, zoom: MAP_ZOOM.city } : getFittingCamera(otherPlaces, viewport),
    );
  });

  function movePin(coordinates: Coordinates): void {
    Keyboard.dismiss();
    haptics.playSelection();
    latestPinRef.current = coordinates;
    setPin(coordinates);
  }

  function movePinAndCamera(center: Coordinates): void {
    movePin(center);
    cameraStore.getState().moveCamera({ center, zoom: MAP_ZOOM.neighborhood });
  }

  /** `pin` is the value at the press. A slow fix must not replace a pin that was set meanwhile. */
  function handleLocate(position: Coordinates): void {
    if (latestPinRef.current === pin) movePinAndCamera(position);
  }

  function returnToForm(coordinates: Coordinates | null): void {
    navigation.popTo(
      'PlaceForm',
      { pickedPin: coordinates ?? { lat: null, lng: null } },
      { merge: true },
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Place the pin" />
      <View style={styles.map}>
        <MapCanvas
          label="Map for placing the pin"
          cameraStore={cameraStore}
          places={otherPlaces}
          selectedPin={pin && { ...pin, category }}
          onPress={movePin}
          onLongPress={movePin}
          onFeaturePress={({ coordinates }) => movePin(coordinates)}
        />
        <PinSearch cameraStore={cameraStore} onSelect={movePinAndCamera}>
          <MapControls cameraStore={cameraStore}>
            <LocateButton
              label="Use my location"
              cameraStore={cameraStore}
              onLocate={handleLocate}
            />
          </MapControls>
          <PinCard
            pin={pin}
            onConfirm={() => returnToForm(pin)}
            onRemove={initialPin ? () => returnToForm(null) : undefined}
          />
          <View style={{ height: insets.bottom }} />
        </PinSearch>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
