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
  /** Steps through `colocatedPlaces`, which stay the same. */
  selectNeighbor: (offset: number) => void;
  handleFeaturePress: (press: FeaturePress) => Promise<void>;
}

interface Choice {
  request: TabParams['Map'];
  placeId?: string;
  /** The place that was selected first. A group around each later one would have other members. */
  anchorId?: string;
}

function findColocatedPlaces(
  places: LocatedPlace[],
  selectedPlace: LocatedPlace,
  anchorId?: string,
): LocatedPlace[] {
  // Since the selection, the anchor can have been filtered out, or either place moved.
  const anchor = places.find(
    (place) => place.id === anchorId && areColocated([place, selectedPlace]),
  );
  return places.filter((place) => areColocated([anchor ?? selectedPlace, place]));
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
  const [choice, setChoice] = useState<Choice>({ request: undefined });
  const { placeId, anchorId } =
    request && request !== choice.request
      ? { placeId: request.placeId, anchorId: request.placeId }
      : choice;
  const selectedPlace = places.find(({ id }) => id === placeId) ?? null;
  const colocatedPlaces = selectedPlace ? findColocatedPlaces(places, selectedPlace, anchorId) : [];

  function selectPlace(place: LocatedPlace | null, nextAnchorId?: string): void {
    Keyboard.dismiss();
    setChoice({ request, placeId: place?.id, anchorId: nextAnchorId ?? place?.id });
    if (place) revealTargets([place], cameraStore.getState().camera.zoom);
  }

  function selectNeighbor(offset: number): void {
    const index = colocatedPlaces.findIndex(({ id }) => id === placeId) + offset;
    selectPlace(colocatedPlaces.at(index % colocatedPlaces.length) ?? null, anchorId);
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

  const showRequestedPlace = useEffectEvent((requestedId: string) => {
    const entry = stores.places.getState().entriesById.get(requestedId);
    if (!entry) return;
    revealPlace(requestedId);
    fitTargets(getLocatedPlaces([entry]));
  });
  useEffect(() => {
    if (request) showRequestedPlace(request.placeId);
  }, [request]);

  return { selectedPlace, colocatedPlaces, selectPlace, selectNeighbor, handleFeaturePress };
}
