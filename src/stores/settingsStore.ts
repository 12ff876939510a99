import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { CoreServices } from '../services/createCoreServices';

export interface SettingsState extends Settings {
  loadSettings(): Promise<void>;
}

/** Mirrors the committed settings. Changes go through `settingsRepository`. */
export function createSettingsStore({ settingsRepository }: CoreServices): StoreApi<SettingsState> {
  return createStore((set) => {
    settingsRepository.subscribe(set);
    return {
      ...DEFAULT_SETTINGS,
      loadSettings: async () => set(await settingsRepository.getSettings()),
    };
  });
}
