import { createStore, type StoreApi } from 'zustand/vanilla';

import { ignoreError } from '../domain/errors';
import type { Coordinates } from '../domain/geo';
import type { Services } from '../services/createServices';
import type { PositionOptions } from '../services/positionService';
import type { LocationPermission, Position } from '../types/location';

type PositionFailure = 'permissionDenied' | 'unavailable';

export interface PositionState {
  isPermissionGranted: boolean;
  position: Coordinates | null;
  /** The Map tab's last centre. It biases place search when there is no position. */
  mapCenter: Coordinates | null;
  /** Reads the permission and the position without a prompt. Never rejects. */
  refreshPosition(): Promise<void>;
  /** Prompts for the permission if necessary. Never rejects. */
  requestPosition(options?: PositionOptions): Promise<Position | PositionFailure>;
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

    function recordPermission({ isGranted }: LocationPermission): void {
      set({ isPermissionGranted: isGranted, position: isGranted ? get().position : null });
    }

    return {
      isPermissionGranted: false,
      position: null,
      mapCenter: null,
      setMapCenter: (mapCenter) => set({ mapCenter }),

      async refreshPosition() {
        // After a failure, the previous state stays until the app is next active.
        const permission = await location.getForegroundPermission().catch(ignoreError);
        if (!permission) return;
        recordPermission(permission);
        if (permission.isGranted) await positionService.getPosition();
      },

      async requestPosition(options) {
        const permission = await location.requestForegroundPermission().catch(() => null);
        if (!permission) return 'unavailable';
        recordPermission(permission);
        if (!permission.isGranted) return 'permissionDenied';
        return (await positionService.getGpsPosition(options)) ?? 'unavailable';
      },
    };
  });
}
