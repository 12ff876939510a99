import { createLockContext, launchLock, launchUnlocked } from '../../test/support/lockContext';
import { LOCK_TIMEOUT_MS } from '../domain/lock';

describe('unlock prompt', () => {
  test.each(['inactive', 'background'])(
    'a cancelled prompt that kept the app %s does not reopen',
    async (status) => {
      const lock = await launchLock({ nextResult: 'pending' });
      await lock.setAppStatus(status);
      lock.clock.advanceTime(LOCK_TIMEOUT_MS);

      await lock.setBiometricsState({ nextResult: 'cancelled' });
      await lock.setAppStatus('active');

      expect(lock.getPromptCount()).toBe(1);
    },
  );

  test('a cancellation that arrives after the resume does not reopen the prompt', async () => {
    const lock = await launchLock({ nextResult: 'pending' });

    await lock.backgroundApp(LOCK_TIMEOUT_MS);
    await lock.setBiometricsState({ nextResult: 'cancelled' });
    await lock.backgroundApp(0);

    expect(lock.getPromptCount()).toBe(1);
  });

  test('slow passcode entry on a separate Android screen does not lock the app again', async () => {
    const lock = await launchLock({ nextResult: 'pending' });
    await lock.setAppStatus('background');
    lock.clock.advanceTime(LOCK_TIMEOUT_MS);

    await lock.setBiometricsState({ nextResult: 'success' });
    await lock.setBiometricsState({ nextResult: 'pending' });
    await lock.setAppStatus('active');

    expect(lock.getState().isLocked).toBe(false);
  });

  test('returning to the Lock screen after the timeout prompts again', async () => {
    const lock = await launchLock({ nextResult: 'cancelled' });

    await lock.backgroundApp(LOCK_TIMEOUT_MS);

    expect(lock.getPromptCount()).toBe(2);
  });

  test('a prompt that was open when the UI unmounted does not block the next one', async () => {
    const lock = await createLockContext({ nextResult: 'pending' });
    const stopMonitoring = await lock.startMonitoring();

    stopMonitoring();
    await lock.startMonitoring();

    expect(lock.getPromptCount()).toBe(2);
  });

  test('unlockApp does nothing while a prompt is open', async () => {
    const lock = await launchLock({ nextResult: 'pending' });

    await lock.getState().unlockApp();

    expect(lock.getState()).toMatchObject({ isAuthenticating: true, lastResult: null });
  });
});

describe('setLockEnabled', () => {
  test.each([true, false])('stores %s after a successful authentication', async (isEnabled) => {
    const lock = await launchLock({ lockEnabled: !isEnabled, nextResult: 'success' });

    await lock.getState().setLockEnabled(isEnabled);

    expect(await lock.settingsRepository.getSettings()).toMatchObject({ lockEnabled: isEnabled });
    expect(lock.getState()).toMatchObject({ isEnabled, isLocked: false });
  });

  test.each([true, false])('does not store %s after a failed authentication', async (isEnabled) => {
    const lock = await launchLock({ lockEnabled: !isEnabled, nextResult: 'success' });
    await lock.setBiometricsState({ nextResult: 'failed' });

    await lock.getState().setLockEnabled(isEnabled);

    expect(await lock.settingsRepository.getSettings()).toMatchObject({ lockEnabled: !isEnabled });
    expect(lock.getState().isEnabled).toBe(!isEnabled);
  });

  test('rejects and keeps the state when the write fails', async () => {
    const lock = await launchLock({ lockEnabled: false, nextResult: 'success' });
    jest.spyOn(lock.settingsRepository, 'updateSettings').mockRejectedValue(new Error('ENOSPC'));

    await expect(lock.getState().setLockEnabled(true)).rejects.toThrow('ENOSPC');

    expect(lock.getState()).toMatchObject({ isEnabled: false, isAuthenticating: false });
  });

  test('leaving the app during its prompt does not skip the timeout', async () => {
    const lock = await launchUnlocked();
    void lock.getState().setLockEnabled(false);
    await lock.setAppStatus('background');
    lock.clock.advanceTime(LOCK_TIMEOUT_MS);

    await lock.setBiometricsState({ nextResult: 'cancelled' });
    await lock.setAppStatus('active');

    expect(lock.getState().isLocked).toBe(true);
  });
});
