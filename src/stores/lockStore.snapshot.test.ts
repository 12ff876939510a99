import { launchLock, launchUnlocked } from '../../test/support/lockContext';

test.each([true, false])('native protection follows lockEnabled=%s', async (lockEnabled) => {
  const lock = await launchLock({ lockEnabled, nextResult: 'success' });

  expect(lock.isSnapshotProtected()).toBe(lockEnabled);
});

test.each([true, false])('native protection follows setLockEnabled(%s)', async (isEnabled) => {
  const lock = await launchLock({ lockEnabled: !isEnabled, nextResult: 'success' });

  await lock.getState().setLockEnabled(isEnabled);
  await lock.setAppStatus('background');

  expect(lock.isSnapshotProtected()).toBe(isEnabled);
});

test('a resume restores the protection that a recreated activity has lost', async () => {
  const lock = await launchUnlocked();
  lock.screenCapture.state.setState({ isProtected: false });

  await lock.backgroundApp(0);

  expect(lock.isSnapshotProtected()).toBe(true);
});

test('a skipped lock does not block screenshots', async () => {
  const lock = await launchLock({ enrollment: 'notEnrolled' });

  await lock.backgroundApp(0);

  expect(lock.isSnapshotProtected()).toBe(false);
});

test.each([
  ['inactive', true],
  ['background', true],
  ['active', false],
])('the status %s sets isAppHidden to %s', async (status, isAppHidden) => {
  const lock = await launchUnlocked();

  await lock.setAppStatus(status);

  expect(lock.getState()).toMatchObject({ isAppHidden });
});

test('the inactive status during the unlock prompt does not hide the app', async () => {
  const lock = await launchLock({ nextResult: 'pending' });

  await lock.setAppStatus('inactive');
  await lock.setBiometricsState({ nextResult: 'success' });

  expect(lock.getState()).toMatchObject({ isLocked: false, isAppHidden: false });
});
