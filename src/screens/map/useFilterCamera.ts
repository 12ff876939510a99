import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapCameraControls } from './useMapCamera';
import type { MapPlaces } from './useMapPlaces';

/** Shows the matches of a changed filter, and the first pins of an empty map. */
export function useFilterCamera(
  { places, filter }: MapPlaces,
  { fitTargets, revealTargets }: MapCameraControls,
  hasSelection: boolean,
): void {
  const hasPins = places.length > 0;
  const hasFittedPinsRef = useRef(hasPins);

  const showMatches = useEffectEvent(() => {
    const hasFittedPins = hasFittedPinsRef.current;
    hasFittedPinsRef.current = true;
    // The selected place is a match, and the camera can be on its way there.
    if (hasSelection) return;
    if (hasFittedPins) revealTargets(places, { canZoomIn: filter.query !== '' });
    else fitTargets(places);
  });
  useEffect(() => {
    if (hasPins) showMatches();
  }, [filter, hasPins]);
}
