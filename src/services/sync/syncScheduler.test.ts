import { setImmediate } from 'node:timers/promises';

import { createFakeAppState } from '../../../dev/fakes/fakeAppState';
import { createPlace } from '../../../test/support/factories';
import { createTestContext } from '../../../test/support/testContext';
import { DAY_MS, SECOND_MS } from '../../constants/time';
import { createSyncScheduler } from './syncScheduler';

async function startScheduler({ outcome = 'upToDate', appStatus = 'active' } = {}) {
  const context = createTestContext({ appState: createFakeAppState(appStatus) });
  const enqueueSync = jest.fn(async () => outcome);
  createSyncScheduler({ ...context, runner: { enqueueSync } }).start();
  await setImmediate();

  async function countSyncs(action) {
    enqueueSync.mockClear();
    await action();
    await setImmediate();
    return enqueueSync.mock.calls.length;
  }

  return {
    ...context,
    enqueueSync,
    countSyncs,
    countSyncsWithin: (durationMs) => countSyncs(() => context.clock.advanceTime(durationMs)),
    countSyncsOnStatuses: (statuses) =>
      countSyncs(() => statuses.forEach(context.appState.setStatus)),
  };
}

test('a launch in the foreground syncs', async () => {
  const { enqueueSync } = await startScheduler();

  expect(enqueueSync.mock.calls).toEqual([['automatic']]);
});

test('a launch in the background syncs once the app is active', async () => {
  const { enqueueSync, countSyncsOnStatuses } = await startScheduler({ appStatus: 'background' });

  expect(enqueueSync).not.toHaveBeenCalled();
  expect(await countSyncsOnStatuses(['active'])).toBe(1);
});

test.each([
  ['background', 1],
  ['inactive', 0],
])('becoming active after %s starts %i syncs', async (status, expectedCount) => {
  const { countSyncsOnStatuses } = await startScheduler();

  expect(await countSyncsOnStatuses([status, 'active'])).toBe(expectedCount);
});

test('a sync starts 10 s after the last of several edits', async () => {
  const { saveRecords, clock, countSyncsWithin } = await startScheduler();
  await saveRecords([createPlace()]);
  clock.advanceTime(5 * SECOND_MS);
  await saveRecords([createPlace()]);

  expect(await countSyncsWithin(10 * SECOND_MS - 1)).toBe(0);
  expect(await countSyncsWithin(1)).toBe(1);
});

test('a change that a sync wrote starts no sync', async () => {
  const { placeRepository, countSyncsWithin } = await startScheduler();

  await placeRepository.writeRecords('sync', async () => [createPlace()]);

  expect(await countSyncsWithin(DAY_MS)).toBe(0);
});

test('going to the background syncs a pending edit at once', async () => {
  const { saveRecords, countSyncsOnStatuses } = await startScheduler();
  await saveRecords([createPlace()]);

  expect(await countSyncsOnStatuses(['background'])).toBe(1);
});

test.each([
  ['skipped', 1],
  ['transientError', 1],
  ['upToDate', 0],
])('a new connection after the outcome %s starts %i syncs', async (outcome, expectedCount) => {
  const { network, countSyncs } = await startScheduler({ outcome });

  expect(await countSyncs(() => network.state.setState({ isConnected: true }))).toBe(expectedCount);
});

test('a repeated connection event starts no sync', async () => {
  const { network, countSyncs } = await startScheduler({ outcome: 'transientError' });
  network.state.setState({ isConnected: true });
  await setImmediate();

  expect(await countSyncs(() => network.state.setState({ isConnected: true }))).toBe(0);
});

test('an upload is verified by another sync after 5 s', async () => {
  const { countSyncsWithin } = await startScheduler({ outcome: 'uploaded' });

  expect(await countSyncsWithin(5 * SECOND_MS)).toBe(1);
});

test('the retry delay doubles from 30 s up to 15 min', async () => {
  const { countSyncsWithin } = await startScheduler({ outcome: 'transientError' });

  for (const delayS of [30, 60, 120, 240, 480, 900, 900]) {
    expect(await countSyncsWithin(delayS * SECOND_MS - 1)).toBe(0);
    expect(await countSyncsWithin(1)).toBe(1);
  }
});

test('a permanent error is not retried', async () => {
  const { countSyncsWithin } = await startScheduler({ outcome: 'permanentError' });

  expect(await countSyncsWithin(DAY_MS)).toBe(0);
});
