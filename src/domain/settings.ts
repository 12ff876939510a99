import { TEXT_SCALE_DEFAULT } from '../constants/limits';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  theme: ThemePreference;
  textScale: number;
  lockEnabled: boolean;
  remindersEnabled: boolean;
  syncUrl: string | null;
  syncUser: string | null;
  lastSyncAt: string | null;
  lastSyncError: string | null;
  lastRemoteEtag: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  textScale: TEXT_SCALE_DEFAULT,
  lockEnabled: false,
  remindersEnabled: false,
  syncUrl: null,
  syncUser: null,
  lastSyncAt: null,
  lastSyncError: null,
  lastRemoteEtag: null,
};
