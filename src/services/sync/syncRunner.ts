import { Mutex } from 'async-mutex';

import { createWebDavClient } from '../../api/webdav';
import type { SettingsRepository } from '../../database/settingsRepository';
import { createEmitter, type Emitter } from '../../domain/emitter';
import { ignoreError } from '../../domain/errors';
import type { Settings } from '../../domain/settings';
import { getTransportSecurity } from '../../domain/sync/serverUrl';
import {
  findSyncErrorCode,
  getSyncErrorCode,
  isCredentialError,
  SYNC_ERRORS,
  type SyncErrorCode,
} from '../../domain/sync/syncError';
import type { SyncProgress, SyncStatus } from '../../domain/sync/syncStatus';
import type { AppState, NetworkState } from '../../types/system';
import type { AccountStorage } from './accountStorage';
import { runSync, type SyncResult } from './runSync';
import type { SyncContext } from './syncContext';

export type SyncTrigger = 'manual' | 'automatic';

/** `skipped` means that the sync was not allowed, was cancelled or had no connection. */
export type SyncOutcome = 'upToDate' | 'uploaded' | 'skipped' | 'transientError' | 'permanentError';

/** Runs one sync at a time and records its result. */
export interface SyncRunner {
  /** Never rejects. */
  enqueueSync(trigger: SyncTrigger): Promise<SyncOutcome>;
  /** Cancels the running and queued syncs, and runs `task` before any later one. */
  changeAccount(task: () => Promise<void>): Promise<void>;
  subscribe: Emitter<Partial<SyncStatus>>['subscribe'];
}

export interface SyncRunnerOptions extends Omit<SyncContext, 'client' | 'reportProgress'> {
  accountStorage: AccountStorage;
  settingsRepository: SettingsRepository;
  appState: AppState;
  network: NetworkState;
}

function getErrorOutcome(errorCode: SyncErrorCode): SyncOutcome {
  return SYNC_ERRORS[errorCode].isTransient ? 'transientError' : 'permanentError';
}

export function createSyncRunner(options: SyncRunnerOptions): SyncRunner {
  const { accountStorage, settingsRepository, appState, network, clock } = options;
  const statusChanges = createEmitter<Partial<SyncStatus>>();
  const mutex = new Mutex();
  let abortController = new AbortController();

  function reportProgress(progress: SyncProgress | null): void {
    statusChanges.emit({ progress });
  }

  function canSyncAutomatically(url: string, { lastSyncError }: Settings): boolean {
    // On another network, the same private address can be an untrusted host.
    if (getTransportSecurity(url) !== 'secure') return false;
    // Servers block a client that repeats a wrong password.
    if (isCredentialError(findSyncErrorCode(lastSyncError))) return false;
    // The keychain is unreadable while the phone is locked.
    return appState.getStatus() === 'active' || accountStorage.isPasswordCached();
  }

  async function recordResult(result: SyncResult): Promise<SyncOutcome> {
    const { photoErrorCode } = result;
    await settingsRepository.updateSettings({
      lastSyncAt: clock.now().toISOString(),
      lastSyncError: photoErrorCode && SYNC_ERRORS[photoErrorCode].title,
      lastRemoteEtag: result.remoteEtag,
    });
    statusChanges.emit({ errorCode: photoErrorCode });
    if (result.hasUploadedRecords) return 'uploaded';
    return photoErrorCode ? getErrorOutcome(photoErrorCode) : 'upToDate';
  }

  async function recordError(errorCode: SyncErrorCode): Promise<SyncOutcome> {
    statusChanges.emit({ errorCode });
    const changes = { lastSyncError: SYNC_ERRORS[errorCode].title, lastRemoteEtag: null };
    // If the database is what failed, the emitted status still shows the error.
    await settingsRepository.updateSettings(changes).catch(ignoreError);
    return getErrorOutcome(errorCode);
  }

  /** A request that fails after a cancellation or a lost connection is not reported as an error. */
  async function isInterrupted(signal: AbortSignal): Promise<boolean> {
    return signal.aborted || !(await network.isConnected());
  }

  async function syncSavedAccount(trigger: SyncTrigger, signal: AbortSignal): Promise<SyncOutcome> {
    const settings = await settingsRepository.getSettings();
    const { syncUrl: url, syncUser: username } = settings;
    if (url === null || username === null || (await isInterrupted(signal))) return 'skipped';
    if (trigger === 'automatic' && !canSyncAutomatically(url, settings)) return 'skipped';

    const password = await accountStorage.getPassword();
    const client = createWebDavClient({ url, username, password }, signal);
    const lastRemoteEtag = trigger === 'manual' ? null : settings.lastRemoteEtag;
    const result = await runSync({ ...options, client, reportProgress }, lastRemoteEtag);
    if (result.photoErrorCode && (await isInterrupted(signal))) return 'skipped';
    return recordResult(result);
  }

  return {
    subscribe: statusChanges.subscribe,

    enqueueSync(trigger) {
      const { signal } = abortController;
      // An automatic sync shows progress only once it has found work to do.
      if (trigger === 'manual') reportProgress({ phase: 'places' });
      return mutex.runExclusive(async () => {
        try {
          return await syncSavedAccount(trigger, signal);
        } catch (error) {
          if (await isInterrupted(signal)) return 'skipped';
          return await recordError(getSyncErrorCode(error));
        } finally {
          reportProgress(null);
        }
      });
    },

    changeAccount(task) {
      abortController.abort();
      abortController = new AbortController();
      return mutex.runExclusive(async () => {
        await task();
        statusChanges.emit({ errorCode: null });
      });
    },
  };
}
