import { createWebDavClient } from '../../api/webdav';
import type { Database } from '../../database/database';
import type { PlaceRepository } from '../../database/placeRepository';
import { createSyncRepository } from '../../database/syncRepository';
import { ignoreError } from '../../domain/errors';
import { hasSameOrigin } from '../../domain/sync/serverUrl';
import type { SyncAccount } from '../../domain/sync/syncAccount';
import { SyncError } from '../../domain/sync/syncError';
import type { SecretStorage } from '../../types/secretStorage';
import { createAccountStorage } from './accountStorage';
import { createSyncRunner, type SyncRunner, type SyncRunnerOptions } from './syncRunner';
import { createSyncScheduler } from './syncScheduler';

/** Each `account` is the output of `buildSyncAccountSchema`. */
export interface SyncService {
  /** Starts the automatic syncs, and does not wait for the first one. */
  start(): Promise<void>;
  /** Creates the directory if it is missing, and saves nothing. Rejects with `SyncError`. */
  testConnection(account: SyncAccount): Promise<void>;
  /**
   * Saves `account`. Another URL or username must pass `testConnection` first, and is not saved if
   * `signal` aborts meanwhile.
   */
  connect(account: SyncAccount, signal?: AbortSignal): Promise<void>;
  /** Never rejects: an error goes to the status and to `lastSyncError`. */
  syncNow(): Promise<void>;
  /** Cancels a running sync and clears the credentials. Places and photos are kept. */
  disconnect(): Promise<void>;
  subscribe: SyncRunner['subscribe'];
}

interface SyncServiceOptions extends Omit<SyncRunnerOptions, 'accountStorage' | 'syncRepository'> {
  database: Database;
  placeRepository: PlaceRepository;
  secretStorage: SecretStorage;
}

export function createSyncService(options: SyncServiceOptions): SyncService {
  const { database, placeRepository, settingsRepository, network, clock } = options;
  const syncRepository = createSyncRepository(database, placeRepository);
  const accountStorage = createAccountStorage({ ...options, syncRepository });
  const runner = createSyncRunner({ ...options, syncRepository, accountStorage });
  const scheduler = createSyncScheduler({ ...options, runner });

  async function resolvePassword(account: SyncAccount): Promise<SyncAccount> {
    if (account.password !== '') return account;
    const { syncUrl } = await settingsRepository.getSettings();
    if (!hasSameOrigin(account.url, syncUrl)) throw new SyncError('missingPassword');
    return { ...account, password: await accountStorage.getPassword() };
  }

  async function testConnection(account: SyncAccount): Promise<void> {
    if (!(await network.isConnected())) throw new SyncError('offline');
    await createWebDavClient(await resolvePassword(account)).openDirectory('');
  }

  async function cleanUpWithoutAccount(): Promise<void> {
    if ((await settingsRepository.getSettings()).syncUrl !== null) return;
    await syncRepository.purgeTombstones(clock.now());
    // The keychain can hold the password of an earlier installation.
    await accountStorage.deletePassword();
  }

  return {
    testConnection,
    syncNow: scheduler.syncNow,
    subscribe: runner.subscribe,
    disconnect: () => runner.changeAccount(accountStorage.clearAccount),

    async start() {
      scheduler.start();
      // The next launch repeats the cleanup.
      await cleanUpWithoutAccount().catch(ignoreError);
    },

    async connect(account, signal) {
      const { syncUrl, syncUser } = await settingsRepository.getSettings();
      if (account.url !== syncUrl || account.username !== syncUser) {
        const newAccount = await resolvePassword(account);
        // A mistyped URL must not replace a working one or receive automatic retries.
        await testConnection(newAccount);
        if (signal?.aborted) return;
        await runner.changeAccount(() => accountStorage.replaceAccount(newAccount));
      } else if (account.password !== '') {
        await runner.changeAccount(() => accountStorage.replacePassword(account.password));
      }
    },
  };
}
