import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { PlaceRepository } from '../../database/placeRepository';
import type { AppState, AppStatus, CancelTimer, Clock, NetworkState } from '../../types/system';
import type { SyncOutcome, SyncRunner, SyncTrigger } from './syncRunner';

const EDIT_DELAY_MS = 10 * SECOND_MS;
/** A second sync restores an upload that another device overwrote despite If-Match. */
const VERIFICATION_DELAY_MS = 5 * SECOND_MS;
const RETRY_BASE_DELAY_MS = 30 * SECOND_MS;
const RETRY_MAX_DELAY_MS = 15 * MINUTE_MS;

interface SyncScheduler {
  /** Starts the automatic syncs. The first one waits until the app is active. */
  start(): void;
  syncNow(): Promise<void>;
}

interface SyncSchedulerOptions {
  runner: Pick<SyncRunner, 'enqueueSync'>;
  placeRepository: PlaceRepository;
  appState: AppState;
  network: NetworkState;
  clock: Clock;
}

export function createSyncScheduler(options: SyncSchedulerOptions): SyncScheduler {
  const { runner, placeRepository, appState, network, clock } = options;
  let cancelEditTimer: CancelTimer | undefined;
  let cancelFollowUpTimer: CancelTimer | undefined;
  let failureCount = 0;
  let wasConnected = false;
  /** True after an edit and after a sync that did not complete. */
  let isSyncPending = false;
  /** iOS also becomes active after a system prompt, without having been in the background. */
  let isInForeground = false;

  function getFollowUpDelayMs(outcome: SyncOutcome): number | null {
    if (outcome === 'uploaded') return VERIFICATION_DELAY_MS;
    if (outcome !== 'transientError') return null;
    return Math.min(RETRY_BASE_DELAY_MS * 2 ** (failureCount - 1), RETRY_MAX_DELAY_MS);
  }

  async function requestSync(trigger: SyncTrigger): Promise<void> {
    cancelEditTimer?.();
    cancelFollowUpTimer?.();
    isSyncPending = false;
    const outcome = await runner.enqueueSync(trigger);
    if (outcome !== 'upToDate' && outcome !== 'uploaded') isSyncPending = true;
    failureCount = outcome === 'transientError' ? failureCount + 1 : 0;

    // A sync that was ahead of this one in the queue can have started the timer again.
    cancelFollowUpTimer?.();
    const delayMs = getFollowUpDelayMs(outcome);
    if (delayMs !== null) cancelFollowUpTimer = clock.startTimer(requestAutomaticSync, delayMs);
  }

  function requestAutomaticSync(): void {
    void requestSync('automatic');
  }

  function handleEdit(): void {
    isSyncPending = true;
    cancelEditTimer?.();
    cancelEditTimer = clock.startTimer(requestAutomaticSync, EDIT_DELAY_MS);
  }

  function handleAppStatus(status: AppStatus): void {
    if (status === 'active' && !isInForeground) {
      isInForeground = true;
      requestAutomaticSync();
    } else if (status === 'background') {
      isInForeground = false;
      if (isSyncPending) requestAutomaticSync();
    }
  }

  function handleNetworkState(isConnected: boolean): void {
    // A repeated event for the same state must not bypass the retry delay.
    if (isConnected && !wasConnected && isSyncPending) requestAutomaticSync();
    wasConnected = isConnected;
  }

  return {
    syncNow: () => requestSync('manual'),

    start() {
      placeRepository.subscribe(({ origin }) => {
        if (origin === 'local') handleEdit();
      });
      network.subscribe(handleNetworkState);
      appState.subscribe(handleAppStatus);
      handleAppStatus(appState.getStatus());
    },
  };
}
