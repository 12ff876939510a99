import { createLockContext, launchLock, launchUnlocked } from '../../test/support/lockContext';
import { HOUR_MS } from '../constants/time';
import { LOCK_TIMEOUT_MS } from '../domain/lock';

describe('launch', () => {
  test('the app counts as locked until the setting has been read', async () => {
    const lock = await createLockContext({ lockEnabled: false });

    expect(lock.getState()).toMatchObject({ isLocked: true, isChecking: true });
  });

  test('the app opens without a prompt when the lock is off', async () => {
    const lock = await launchLock({ lockEnabled: false });

    expect(lock.getState().isLocked).toBe(false);
    expect(lock.getPromptCount()).toBe(0);
  });

  test('a successful authentication unlocks the app', async () => {
    const lock = await launchLock({ nextResult: 'success' });

    expect(lock.getState().isLocked).toBe(false);
  });

  test.each(['pending', 'failed', 'cancelled', 'lockout', 'unavailable'])(
    'the app stays locked when the result is %s',
    async (nextResult) => {
      const lock = await launchLock({ nextResult });

      expect(lock.getState().isLocked).toBe(true);
    },
  );

  test('a launch in the background defers the prompt until the app is active', async () => {
    const lock = await launchLock({ appStatus: 'background' });
    expect(lock.getPromptCount()).toBe(0);

    await lock.setAppStatus('active');

    expect(lock.getPromptCount()).toBe(1);
  });

  test('unmounting the UI locks the app for the next mount', async () => {
    const lock = await createLockContext({ nextResult: 'success' });
    const stopMonitoring = await lock.startMonitoring();

    stopMonitoring();

    expect(lock.getState().isLocked).toBe(true);
  });
});

describe('enrolment', () => {
  test.each(['notEnrolled', 'noPasscode'])('%s skips the lock', async (enrollment) => {
    const lock = await launchLock({ enrollment, nextResult: 'pending' });

    expect(lock.getState().isLocked).toBe(false);
    expect(lock.getPromptCount()).toBe(0);
  });

  test.each(['lockout', 'permissionRevoked'])('%s asks for the passcode', async (enrollment) => {
    const lock = await launchLock({ enrollment, nextResult: 'pending' });

    expect(lock.getState().isLocked).toBe(true);
    expect(lock.getPromptCount()).toBe(1);
  });

  test('a skipped lock applies again once biometrics are enrolled', async () => {
    const lock = await launchLock({ enrollment: 'notEnrolled', nextResult: 'pending' });

    await lock.setBiometricsState({ enrollment: 'enrolled' });
    await lock.backgroundApp(LOCK_TIMEOUT_MS);

    expect(lock.getState().isLocked).toBe(true);
  });
});

describe('errors', () => {
  test.each([
    ['settingsRepository', 'getSettings'],
    ['biometrics', 'getCapabilities'],
    ['biometrics', 'authenticate'],
  ])('a rejection of %s.%s ends on the Lock screen', async (dependency, method) => {
    const lock = await createLockContext({ nextResult: 'failed' });
    jest.spyOn(lock[dependency], method).mockRejectedValue(new Error('Native call failed'));

    await lock.startMonitoring();

    expect(lock.getState()).toMatchObject({ isLocked: true, lastResult: 'failed' });
  });
});

describe('background timeout', () => {
  test.each([
    [LOCK_TIMEOUT_MS - 1, false],
    [LOCK_TIMEOUT_MS, true],
  ])('after %i ms in the background, isLocked is %s', async (durationMs, expectedIsLocked) => {
    const lock = await launchUnlocked();

    await lock.backgroundApp(durationMs);

    expect(lock.getState().isLocked).toBe(expectedIsLocked);
  });

  test('the app is locked within the event that makes it active', async () => {
    const lock = await launchUnlocked();
    await lock.setAppStatus('background');
    lock.clock.advanceTime(LOCK_TIMEOUT_MS);

    lock.appState.setStatus('active');

    expect(lock.getState().isLocked).toBe(true);
  });

  test('short stays in the background do not add up', async () => {
    const lock = await launchUnlocked();

    await lock.backgroundApp(LOCK_TIMEOUT_MS - 1);
    await lock.backgroundApp(LOCK_TIMEOUT_MS - 1);

    expect(lock.getState().isLocked).toBe(false);
  });

  test('a repeated background event does not restart the timeout', async () => {
    const lock = await launchUnlocked();
    await lock.setAppStatus('background');
    lock.clock.advanceTime(LOCK_TIMEOUT_MS);

    await lock.backgroundApp(0);

    expect(lock.getState().isLocked).toBe(true);
  });

  test('time in the inactive status does not lock the app', async () => {
    const lock = await launchUnlocked();

    await lock.setAppStatus('inactive');
    lock.clock.advanceTime(HOUR_MS);
    await lock.setAppStatus('active');

    expect(lock.getState().isLocked).toBe(false);
  });

  test('setting the clock back locks the app', async () => {
    const lock = await launchUnlocked();

    await lock.backgroundApp(-HOUR_MS);

    expect(lock.getState().isLocked).toBe(true);
  });

  test('setting the clock back to the time of leaving locks the app', async () => {
    const lock = await launchUnlocked();
    await lock.setAppStatus('background');
    lock.clock.advanceTime(HOUR_MS);

    lock.clock.advanceTime(-HOUR_MS);
    await lock.setAppStatus('active');

    expect(lock.getState().isLocked).toBe(true);
  });

  test('the timeout has no effect when the lock is off', async () => {
    const lock = await launchLock({ lockEnabled: false, nextResult: 'pending' });

    await lock.backgroundApp(HOUR_MS);

    expect(lock.getState().isLocked).toBe(false);
  });
});
