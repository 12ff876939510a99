import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../domain/emitter';
import {
  getLockCredential,
  UNKNOWN_CAPABILITIES,
  type AuthenticationResult,
  type BiometricCapabilities,
} from '../domain/lock';
import { createBackgroundTimer } from '../services/backgroundTimer';
import type { LockService } from '../services/lockService';
import type { AppState, AppStatus, Clock } from '../types/system';

export interface LockState {
  /** True until the user has authenticated, or the lock is known not to apply. */
  isLocked: boolean;
  /** True while `isLocked` is provisional. The content is hidden, without the Lock screen. */
  isChecking: boolean;
  isEnabled: boolean;
  /** True while the app is in the app switcher or in the background. */
  isAppHidden: boolean;
  isAuthenticating: boolean;
  /** The result of the latest unlock attempt since the app locked. */
  lastResult: AuthenticationResult | null;
  capabilities: BiometricCapabilities;
  /** Applies the launch lock and follows the app state, for as long as the UI is mounted. */
  startMonitoring: () => Unsubscribe;
  unlockApp: () => Promise<void>;
  /** Rejects when the setting cannot be stored. */
  setLockEnabled: (isEnabled: boolean) => Promise<AuthenticationResult>;
}

type LockStore = StoreApi<LockState>;

interface LockStoreOptions {
  lockService: LockService;
  appState: AppState;
  clock: Clock;
}

export function createLockStore({ lockService, appState, clock }: LockStoreOptions): LockStore {
  const backgroundTimer = createBackgroundTimer(clock);
  let isAutomaticPromptPending = false;

  const store = createStore<LockState>(() => ({
    isLocked: true,
    isChecking: true,
    isEnabled: false,
    isAppHidden: false,
    isAuthenticating: false,
    lastResult: null,
    capabilities: UNKNOWN_CAPABILITIES,
    startMonitoring,
    unlockApp,
    setLockEnabled,
  }));
  const { getState, setState } = store;

  // The Lock screen needs no protection, and iOS would draw its light blur over it during a prompt.
  function updateSnapshotProtection(): void {
    const { isEnabled, isLocked, capabilities } = getState();
    const hasCredential = getLockCredential(capabilities) !== 'none';
    void lockService.setSnapshotProtection(isEnabled && hasCredential && !isLocked);
  }

  async function refreshCapabilities(): Promise<void> {
    setState({ capabilities: await lockService.getCapabilities() });
    updateSnapshotProtection();
  }

  async function lockApp(): Promise<void> {
    if (!getState().isLocked) setState({ isLocked: true, isChecking: true });
    await refreshCapabilities();
    const isLocked = await lockService.canEnforceLock(getState().capabilities);
    setState({ isLocked, isChecking: false, lastResult: null });
    isAutomaticPromptPending = isLocked;
    showAutomaticPrompt();
  }

  // Once per lock: closing a prompt makes the app active again, so a prompt per resume would loop.
  function showAutomaticPrompt(): void {
    if (isAutomaticPromptPending && appState.getStatus() === 'active') void unlockApp();
  }

  async function unlockApp(): Promise<void> {
    if (getState().isAuthenticating) return;
    isAutomaticPromptPending = false;
    setState({ isAuthenticating: true });
    const lastResult = await lockService.requestUnlock();
    // Android's passcode screen puts the app in the background. That time must not lock it again.
    backgroundTimer.restart();
    setState({ isAuthenticating: false, lastResult, isLocked: lastResult !== 'success' });
    await refreshCapabilities();
  }

  async function setLockEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
    if (getState().isAuthenticating) return 'cancelled';
    setState({ isAuthenticating: true });
    try {
      const result = await lockService.setLockEnabled(isEnabled);
      if (result === 'success') setState({ isEnabled });
      updateSnapshotProtection();
      return result;
    } finally {
      setState({ isAuthenticating: false });
    }
  }

  async function applyLaunchLock(): Promise<void> {
    const isEnabled = await lockService.isLockEnabled();
    setState({ isEnabled, isLocked: isEnabled, isChecking: isEnabled });
    await (isEnabled ? lockApp() : refreshCapabilities());
  }

  function handleResume(): void {
    const { isEnabled, isLocked, isChecking, isAuthenticating } = getState();
    if (isChecking || (isLocked && isAuthenticating)) return;
    if (isEnabled && backgroundTimer.hasTimedOut()) {
      void lockApp();
    } else {
      void refreshCapabilities();
      showAutomaticPrompt();
    }
  }

  function handleAppStatus(status: AppStatus): void {
    if (status === 'active') {
      // In this order, the app is locked before the cover is removed.
      handleResume();
      backgroundTimer.stop();
      setState({ isAppHidden: false });
    } else if (status === 'background') {
      backgroundTimer.start();
      setState({ isAppHidden: true });
    } else if (!getState().isAuthenticating) {
      // iOS also reports `inactive` during the lock's own prompt, which needs no cover.
      setState({ isAppHidden: true });
    }
  }

  function startMonitoring(): Unsubscribe {
    const unsubscribe = appState.subscribe(handleAppStatus);
    handleAppStatus(appState.getStatus());
    void applyLaunchLock();

    return () => {
      unsubscribe();
      // Android can mount the UI again in the same process, which counts as a launch.
      setState({ isLocked: true, isChecking: true });
      // The prompt of a destroyed activity may never resolve, which would block the next one.
      void lockService.cancelPrompt();
    };
  }

  return store;
}
