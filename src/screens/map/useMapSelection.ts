import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { hasCoordinates } from '../../domain/geo';
import { areColocated } from '../../domain/map/camera';
import type { LocatedPlace } from '../../domain/map/features';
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
  { cameraStore, expandCluster, centerPin, revealPin }: MapCameraControls,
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
    if (place) revealPin(place, cameraStore.getState().camera.zoom);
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
      expandCluster(pressedPlaces);
    }
  }

  const showRequestedPlace = useEffectEvent((requestedId: string) => {
    const place = stores.places.getState().entriesById.get(requestedId)?.place;
    if (!place || !hasCoordinates(place)) return;
    revealPlace(requestedId);
    centerPin(place);
  });
  useEffect(() => {
    if (request) showRequestedPlace(request.placeId);
  }, [request]);

  // An edit or a sync can move the selected place.
  const previousPlaceRef = useRef(selectedPlace);
  const followMovedPlace = useEffectEvent((place: LocatedPlace | null) => {
    const previousPlace = previousPlaceRef.current;
    previousPlaceRef.current = place;
    if (!place || place.id !== previousPlace?.id) return;
    if (!areColocated([previousPlace, place])) revealPin(place);
  });
  useEffect(() => followMovedPlace(selectedPlace), [selectedPlace]);

  return { selectedPlace, colocatedPlaces, selectPlace, selectNeighbor, handleFeaturePress };
}
