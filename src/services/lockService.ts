import { Mutex } from 'async-mutex';

import type { SettingsRepository } from '../database/settingsRepository';
import { ignoreError } from '../domain/errors';
import {
  getLockCredential,
  UNKNOWN_CAPABILITIES,
  type AuthenticationResult,
  type BiometricCapabilities,
} from '../domain/lock';
import type { AuthenticationPrompt, Biometrics } from '../types/biometrics';
import type { ScreenCapture } from '../types/screenCapture';

const UNLOCK_MESSAGE = 'Unlock Someplace';

/** The lock's I/O. It fails closed: no error of the database or a native module opens the app. */
export interface LockService {
  isLockEnabled(): Promise<boolean>;
  /** Stores `lockEnabled` after a successful authentication. Rejects when the write fails. */
  setLockEnabled(lockEnabled: boolean): Promise<AuthenticationResult>;
  getCapabilities(): Promise<BiometricCapabilities>;
  /** False when the phone has no passcode or no enrolled biometrics. */
  canEnforceLock(capabilities: BiometricCapabilities): Promise<boolean>;
  requestUnlock(): Promise<AuthenticationResult>;
  cancelPrompt(): Promise<void>;
  setSnapshotProtection(isProtected: boolean): Promise<void>;
}

interface LockServiceOptions {
  biometrics: Biometrics;
  screenCapture: ScreenCapture;
  settingsRepository: SettingsRepository;
}

export function createLockService({
  biometrics,
  screenCapture,
  settingsRepository,
}: LockServiceOptions): LockService {
  const protectionMutex = new Mutex();

  function showPrompt(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
    return biometrics.authenticate(prompt).catch(() => 'failed');
  }

  return {
    getCapabilities: () => biometrics.getCapabilities().catch(() => UNKNOWN_CAPABILITIES),
    requestUnlock: () => showPrompt({ message: UNLOCK_MESSAGE, allowsPasscode: true }),
    // iOS rejects, but there the system resolves every prompt.
    cancelPrompt: () => biometrics.cancelAuthentication().catch(ignoreError),

    isLockEnabled() {
      return settingsRepository
        .getSettings()
        .then((settings) => settings.lockEnabled)
        .catch(() => true);
    },

    async setLockEnabled(lockEnabled) {
      const message = lockEnabled ? 'Turn on app lock' : 'Turn off app lock';
      const result = await showPrompt({ message, allowsPasscode: true });
      if (result === 'success') await settingsRepository.updateSettings({ lockEnabled });
      return result;
    },

    async canEnforceLock(capabilities) {
      if (!capabilities.hasPasscode) return false;
      if (getLockCredential(capabilities) !== 'none') return true;
      // Some Android phones report a lockout as missing enrolment. A biometrics-only attempt
      // returns at once in both cases, and its result distinguishes them.
      const result = await showPrompt({ message: UNLOCK_MESSAGE, allowsPasscode: false });
      return result !== 'unavailable';
    },

    async setSnapshotProtection(isProtected) {
      // Android rejects while it has no activity. The caller repeats the call on each resume.
      await protectionMutex
        .runExclusive(() =>
          isProtected ? screenCapture.enableProtection() : screenCapture.disableProtection(),
        )
        .catch(ignoreError);
    },
  };
}
