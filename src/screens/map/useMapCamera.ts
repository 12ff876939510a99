import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  getFitAllCamera,
  getFittingCamera,
  getSearchBias,
  isInView,
} from '../../domain/map/camera';
import type { Coordinates } from '../../domain/geo';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useAppStore';
import { useMapViewport } from '../../hooks/useMapViewport';
import { createCameraStore, type CameraStore } from '../../stores/cameraStore';
import type { MapPlaces } from './useMapPlaces';

export interface MapCameraControls {
  cameraStore: CameraStore;
  fitAllPins: () => void;
  fitTargets: (targets: Coordinates[], maxZoom?: number) => void;
  /** Calls `fitTargets` only if none of the targets is in view. */
  revealTargets: (targets: Coordinates[], maxZoom?: number) => void;
}

/** Starts on all pins, and follows a filter whose matches are out of view. */
export function useMapCamera({ places, filter }: MapPlaces): MapCameraControls {
  const stores = useStores();
  const navigation = useAppNavigation();
  const viewport = useMapViewport();
  const [cameraStore] = useState(() => createCameraStore(getFittingCamera(places, viewport)));
  const hasPins = places.length > 0;
  const hasFittedPinsRef = useRef(hasPins);

  function fitAllPins(): void {
    const { camera, moveCamera } = cameraStore.getState();
    moveCamera(getFitAllCamera(places, camera, viewport));
  }

  function fitTargets(targets: Coordinates[], maxZoom?: number): void {
    cameraStore.getState().moveCamera(getFittingCamera(targets, viewport, maxZoom));
  }

  function revealTargets(targets: Coordinates[], maxZoom?: number): void {
    const { camera } = cameraStore.getState();
    if (!targets.some((target) => isInView(target, camera, viewport))) fitTargets(targets, maxZoom);
  }

  const showPins = useEffectEvent(() => {
    if (hasFittedPinsRef.current) revealTargets(places);
    else fitTargets(places);
    hasFittedPinsRef.current = true;
  });
  useEffect(() => {
    if (hasPins) showPins();
  }, [filter, hasPins]);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const searchBias = getSearchBias(cameraStore.getState().camera);
        if (searchBias) stores.position.getState().setMapCenter(searchBias);
      }),
    [navigation, cameraStore, stores],
  );

  return { cameraStore, fitAllPins, fitTargets, revealTargets };
}
