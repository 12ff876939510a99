import type { StoreApi } from 'zustand/vanilla';

import { startServices, type Services } from '../services/createServices';
import { createBasemapStore, type BasemapState } from './basemapStore';
import { createFilterStore, type FilterState } from './filterStore';
import { createImportStore, type ImportState } from './importStore';
import { createLockStore, type LockState } from './lockStore';
import { createOverlayStore, type OverlayState } from './overlayStore';
import { createPlacesStore, type PlacesState } from './placesStore';
import { createPositionStore, type PositionState } from './positionStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { createRestoreStore, type RestoreState } from './restoreStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStartupStore, type StartupState } from './startupStore';
import { createSyncStore, type SyncState } from './syncStore';

export interface StoreStates {
  basemap: BasemapState;
  filter: FilterState;
  restore: RestoreState;
  import: ImportState;
  sync: SyncState;
  lock: LockState;
  overlay: OverlayState;
  places: PlacesState;
  position: PositionState;
  reminders: ReminderState;
  settings: SettingsState;
  startup: StartupState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(services: Services): Stores {
  const places = createPlacesStore(services);
  const position = createPositionStore(services);
  const settings = createSettingsStore(services);

  const startup = createStartupStore({
    async loadData() {
      await settings.getState().loadSettings();
      await places.getState().loadPlaces();
    },
    startServices() {
      startServices(services);
      void position.getState().refreshPosition();
    },
  });

  return {
    basemap: createBasemapStore(services),
    filter: createFilterStore(),
    restore: createRestoreStore(services),
    import: createImportStore(services),
    sync: createSyncStore(services),
    lock: createLockStore(services),
    overlay: createOverlayStore(),
    places,
    position,
    reminders: createReminderStore(services),
    settings,
    startup,
  };
}
