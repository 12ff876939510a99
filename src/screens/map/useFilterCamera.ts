import { useEffect, useEffectEvent, useRef } from 'react';

import { MAP_ZOOM } from '../../constants/map';
import type { Coordinates } from '../../domain/geo';
import type { MapCameraControls } from './useMapCamera';
import type { MapPlaces } from './useMapPlaces';

/** Keeps a match in view when the filter changes, and shows the first pins of an empty map. */
export function useFilterCamera(
  { places, filter }: MapPlaces,
  { cameraStore, fitTargets, revealTargets, revealPin }: MapCameraControls,
  selectedPin: Coordinates | null,
): void {
  const hasPins = places.length > 0;
  const hasFittedPinsRef = useRef(hasPins);

  const showMatches = useEffectEvent(() => {
    // The first letters of a query zoom far out, from where its final matches count as in view.
    const isDistantSearch =
      filter.query !== '' && cameraStore.getState().camera.zoom < MAP_ZOOM.country;
    if (selectedPin) revealPin(selectedPin);
    else if (isDistantSearch || !hasFittedPinsRef.current) fitTargets(places);
    else revealTargets(places);
    hasFittedPinsRef.current = true;
  });
  useEffect(() => {
    if (hasPins) showMatches();
  }, [filter, hasPins]);
}
