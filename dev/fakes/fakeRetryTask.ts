import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '../../src/constants/time';
import type { RetryTask } from '../../src/types/reminders';
import type { CancelTimer, Clock, NetworkState } from '../../src/types/system';

const INTERVAL_MS = 15 * MINUTE_MS;

export interface FakeRetryTask extends RetryTask {
  state: StoreApi<{ isRegistered: boolean }>;
}

/** Runs the registered task every 15 minutes of `clock`, but only while `network` is connected. */
export function createFakeRetryTask(clock: Clock, network: NetworkState): FakeRetryTask {
  const state = createStore(() => ({ isRegistered: false }));
  let taskHandler: (() => Promise<void>) | null = null;
  let cancelTimer: CancelTimer | null = null;

  function scheduleRun(): void {
    cancelTimer = clock.startTimer(async () => {
      scheduleRun();
      if (await network.isConnected()) await taskHandler?.();
    }, INTERVAL_MS);
  }

  return {
    state,

    defineTask(runTask) {
      taskHandler = runTask;
    },

    async registerTask() {
      if (taskHandler === null) throw new Error('The retry task is not defined');
      if (state.getState().isRegistered) return;
      state.setState({ isRegistered: true });
      scheduleRun();
    },

    async unregisterTask() {
      state.setState({ isRegistered: false });
      cancelTimer?.();
    },
  };
}
