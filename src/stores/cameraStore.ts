import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapCamera } from '../domain/map/camera';

interface CameraState {
  /** Changes on every frame of a gesture, so only the scale bar subscribes to it. */
  camera: MapCamera;
  /** The argument of the latest `moveCamera` call. */
  target: MapCamera | null;
  moveCamera(target: MapCamera): void;
  reportCamera(camera: MapCamera): void;
}

export type CameraStore = StoreApi<CameraState>;

/** Each map creates its own store, so it is not a member of `Stores`. */
export function createCameraStore(initialCamera: MapCamera): CameraStore {
  return createStore((set) => ({
    camera: initialCamera,
    target: null,
    moveCamera: (target) => set({ camera: target, target: { ...target } }),
    reportCamera: (camera) => set({ camera }),
  }));
}
