import type { Unsubscribe } from '../domain/emitter';
import type { UnitSystem } from '../domain/formatting/format';
import type { ThemePreference } from '../domain/settings';

export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time. The user can set it back. */
  now(): Date;
  /** Never goes back, but stops while the phone sleeps. */
  getMonotonicTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

/** Returns a random UUID. */
export type GenerateId = () => string;

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface BackButton {
  /** The newest listener runs first, and returns true to consume the press. */
  subscribe(listener: () => boolean): Unsubscribe;
}

export interface NetworkState {
  /** Never rejects. True on a LAN without internet access, and when the state is unreadable. */
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Linking {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface TextSharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface Locale {
  languageTag: string;
  unitSystem: UnitSystem;
}

export interface SystemFontScale {
  getScale: () => number;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface SystemUi {
  hideSplashScreen(): void;
  /** Applies the theme to what the system draws: the keyboard, pickers and the root view. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
}

export interface AppInfo {
  version: string;
  sourceUrl: string | null;
}
