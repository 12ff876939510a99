import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/createServices';
import { createFilterStore, type FilterState } from './filterStore';
import { createOverlayStore, type OverlayState } from './overlayStore';
import { createPlacesStore, type PlacesState } from './placesStore';
import { createPositionStore, type PositionState } from './positionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface StoreStates {
  filter: FilterState;
  overlay: OverlayState;
  places: PlacesState;
  position: PositionState;
  settings: SettingsState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(services: Services): Stores {
  return {
    filter: createFilterStore(),
    overlay: createOverlayStore(),
    places: createPlacesStore(services),
    position: createPositionStore(services),
    settings: createSettingsStore(services),
  };
}
