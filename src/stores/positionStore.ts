import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '../domain/geo';
import type { Services } from '../services/createServices';

export type PositionFailure = 'permissionDenied' | 'unavailable';

export interface PositionState {
  isPermissionGranted: boolean;
  position: Coordinates | null;
  /** The Map tab's last centre. It biases place search when there is no position. */
  mapCenter: Coordinates | null;
  /** Reads the permission and the position without a prompt. */
  refreshPosition(): Promise<void>;
  /** Prompts for the permission if necessary. */
  requestPosition(): Promise<Coordinates | PositionFailure>;
  setMapCenter(mapCenter: Coordinates): void;
}

export function createPositionStore({
  appState,
  location,
  positionService,
}: Services): StoreApi<PositionState> {
  return createStore((set, get) => {
    positionService.subscribe((position) => set({ position }));
    appState.subscribe((status) => {
      if (status === 'active') void get().refreshPosition();
    });

    async function readPosition(isGranted: boolean): Promise<Coordinates | PositionFailure> {
      if (!isGranted) {
        set({ isPermissionGranted: false, position: null });
        return 'permissionDenied';
      }
      set({ isPermissionGranted: true });
      return (await positionService.getPosition()) ?? 'unavailable';
    }

    return {
      isPermissionGranted: false,
      position: null,
      mapCenter: null,
      setMapCenter: (mapCenter) => set({ mapCenter }),

      async refreshPosition() {
        const { isGranted } = await location.getForegroundPermission();
        await readPosition(isGranted);
      },

      async requestPosition() {
        const { isGranted } = await location.requestForegroundPermission();
        return readPosition(isGranted);
      },
    };
  });
}
