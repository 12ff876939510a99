import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BasemapUrls } from '../domain/map/basemapStyle';
import type { MapRenderer } from '../types/map';

export interface BasemapState {
  status: 'loading' | 'ready' | 'unavailable';
  /** Null unless `status` is `ready`. */
  urls: BasemapUrls | null;
  isInstalling: boolean;
  /** Every map calls this when it mounts, which repairs files that the system has removed. */
  loadBasemap(): Promise<void>;
}

export function createBasemapStore({
  mapRenderer,
}: {
  mapRenderer: MapRenderer;
}): StoreApi<BasemapState> {
  return createStore((set, get) => ({
    status: 'loading',
    urls: null,
    isInstalling: false,

    async loadBasemap() {
      if (get().isInstalling) return;
      set({ isInstalling: true });
      try {
        const urls = await mapRenderer.installBasemap();
        // The URLs never change, and keeping their identity keeps the style of mounted maps.
        set({ status: 'ready', urls: get().urls ?? urls, isInstalling: false });
      } catch {
        set({ status: 'unavailable', urls: null, isInstalling: false });
      }
    },
  }));
}
