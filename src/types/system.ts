import type { Unsubscribe } from '../domain/emitter';
import type { UnitSystem } from '../domain/format';

export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time. The user can set it back. */
  now(): Date;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

/** Returns a random UUID. */
export type GenerateId = () => string;

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface NetworkState {
  /** True on any network, including a LAN without internet access. */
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
