import { useEffect, useState } from 'react';

import { MAP_ZOOM } from '../../constants/map';
import {
  getFitAllCamera,
  getFittingCamera,
  getSearchBias,
  isInView,
} from '../../domain/map/camera';
import type { Coordinates } from '../../domain/geo';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useAppStore';
import { useCalloutViewport, useMapViewport } from '../../hooks/useMapViewport';
import { createCameraStore, type CameraStore } from '../../stores/cameraStore';
import type { MapPlaces } from './useMapPlaces';

export interface MapCameraControls {
  cameraStore: CameraStore;
  fitAllPins: () => void;
  fitTargets: (targets: Coordinates[]) => void;
  /** Fits the targets if none is in view, or, with `canZoomIn`, if that shows them closer. */
  revealTargets: (targets: Coordinates[], options: { canZoomIn: boolean }) => void;
  expandCluster: (members: Coordinates[]) => void;
  /** Centres `pin` in the area above the selected place's card. */
  centerPin: (pin: Coordinates, zoom?: number) => void;
  /** Calls `centerPin` only if `pin` is outside that area. */
  revealPin: (pin: Coordinates, zoom?: number) => void;
}

/** The Map tab's camera, which starts on all pins. */
export function useMapCamera({ places }: MapPlaces): MapCameraControls {
  const stores = useStores();
  const navigation = useAppNavigation();
  const viewport = useMapViewport();
  const calloutViewport = useCalloutViewport();
  const [cameraStore] = useState(() => createCameraStore(getFittingCamera(places, viewport)));

  function fitAllPins(): void {
    const { camera, moveCamera } = cameraStore.getState();
    moveCamera(getFitAllCamera(places, camera, viewport));
  }

  function fitTargets(targets: Coordinates[]): void {
    cameraStore.getState().moveCamera(getFittingCamera(targets, viewport));
  }

  function revealTargets(targets: Coordinates[], { canZoomIn }: { canZoomIn: boolean }): void {
    const { camera, moveCamera } = cameraStore.getState();
    const isAnyInView = targets.some((target) => isInView(target, camera, viewport));
    if (isAnyInView && !canZoomIn) return;
    const fittingCamera = getFittingCamera(targets, viewport);
    if (!isAnyInView || fittingCamera.zoom > camera.zoom) moveCamera(fittingCamera);
  }

  function expandCluster(members: Coordinates[]): void {
    const { camera, moveCamera } = cameraStore.getState();
    // On a small map, the zoom that fits the members can be too low to separate them.
    const minZoom = Math.min(camera.zoom + 1, MAP_ZOOM.max);
    moveCamera(getFittingCamera(members, viewport, MAP_ZOOM.max, minZoom));
  }

  function centerPin(pin: Coordinates, zoom?: number): void {
    cameraStore.getState().moveCamera(getFittingCamera([pin], calloutViewport, zoom));
  }

  function revealPin(pin: Coordinates, zoom?: number): void {
    if (!isInView(pin, cameraStore.getState().camera, calloutViewport)) centerPin(pin, zoom);
  }

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const searchBias = getSearchBias(cameraStore.getState().camera);
        if (searchBias) stores.position.getState().setMapCenter(searchBias);
      }),
    [navigation, cameraStore, stores],
  );

  return {
    cameraStore,
    fitAllPins,
    fitTargets,
    revealTargets,
    expandCluster,
    centerPin,
    revealPin,
  };
}
