import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeBiometrics } from '../../dev/fakes/fakeBiometrics';
import { createFakeScreenCapture } from '../../dev/fakes/fakeScreenCapture';
import { createLockService } from '../../src/services/lockService';
import { createLockStore } from '../../src/stores/lockStore';
import { createTestContext } from './testContext';

/** The lock store over fakes, without a UI. Other options are the fake biometrics' state. */
export async function createLockContext({
  lockEnabled = true,
  appStatus = 'active',
  ...biometricsState
} = {}) {
  const context = createTestContext({
    appState: createFakeAppState(appStatus),
    biometrics: createFakeBiometrics(),
    screenCapture: createFakeScreenCapture(),
  });
  const { appState, biometrics, clock } = context;
  biometrics.state.setState(biometricsState);
  await context.settingsRepository.updateSettings({ lockEnabled });
  const { getState } = createLockStore({ ...context, lockService: createLockService(context) });

  async function setAppStatus(status) {
    appState.setStatus(status);
    await flushPromises();
  }

  return {
    ...context,
    getState,
    setAppStatus,
    getPromptCount: () => biometrics.state.getState().promptMessages.length,
    isSnapshotProtected: () => context.screenCapture.state.getState().isProtected,

    async startMonitoring() {
      const stopMonitoring = getState().startMonitoring();
      await flushPromises();
      return stopMonitoring;
    },

    async setBiometricsState(changes) {
      biometrics.state.setState(changes);
      await flushPromises();
    },

    async backgroundApp(durationMs) {
      await setAppStatus('background');
      clock.advanceTime(durationMs);
      await setAppStatus('active');
    },
  };
}

export async function launchLock(options = {}) {
  const lock = await createLockContext(options);
  await lock.startMonitoring();
  return lock;
}

/** Launches with the lock on and unlocks it. Later prompts stay open. */
export async function launchUnlocked() {
  const lock = await launchLock({ nextResult: 'success' });
  await lock.setBiometricsState({ nextResult: 'pending', promptMessages: [] });
  return lock;
}
