import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { MAP_ZOOM } from '../../constants/map';
import { areColocated } from '../../domain/map/camera';
import { getLocatedPlaces, type LocatedPlace } from '../../domain/map/features';
import { findPressedPlaces, type FeaturePress } from '../../domain/map/pressedPlaces';
import { useStores } from '../../hooks/useAppStore';
import { useRevealPlace } from '../../hooks/useRevealPlace';
import type { TabParams } from '../../types/routes';
import type { MapCameraControls } from './useMapCamera';

export interface MapSelection {
  selectedPlace: LocatedPlace | null;
  /** The places at the position of `selectedPlace`, itself included. */
  colocatedPlaces: LocatedPlace[];
  selectPlace: (place: LocatedPlace | null) => void;
  handleFeaturePress: (press: FeaturePress) => Promise<void>;
}

/** `request` is the route's parameter object, which is new on each navigation to a place. */
export function useMapSelection(
  places: LocatedPlace[],
  { cameraStore, fitTargets, revealTargets }: MapCameraControls,
  request: TabParams['Map'],
): MapSelection {
  const stores = useStores();
  const revealPlace = useRevealPlace();
  // The user's choice holds until the next request.
  const [choice, setChoice] = useState({ request, placeId: request?.placeId });
  const selectedId = request && request !== choice.request ? request.placeId : choice.placeId;
  const selectedPlace = places.find((place) => place.id === selectedId) ?? null;

  function selectPlace(place: LocatedPlace | null): void {
    Keyboard.dismiss();
    setChoice({ request, placeId: place?.id });
    if (place) revealTargets([place], cameraStore.getState().camera.zoom);
  }

  async function handleFeaturePress(press: FeaturePress): Promise<void> {
    const pressedPlaces = await findPressedPlaces(press, places);
    if (areColocated(pressedPlaces)) {
      selectPlace(pressedPlaces[0] ?? null);
    } else {
      selectPlace(null);
      fitTargets(pressedPlaces, MAP_ZOOM.max);
    }
  }

  const showRequestedPlace = useEffectEvent((placeId: string) => {
    const entry = stores.places.getState().entriesById.get(placeId);
    if (!entry) return;
    revealPlace(placeId);
    fitTargets(getLocatedPlaces([entry]));
  });
  useEffect(() => {
    if (request) showRequestedPlace(request.placeId);
  }, [request]);

  return {
    selectedPlace,
    colocatedPlaces: selectedPlace
      ? places.filter((place) => areColocated([selectedPlace, place]))
      : [],
    selectPlace,
    handleFeaturePress,
  };
}
