import type { SettingsRepository } from '../../database/settingsRepository';
import type { SyncRepository } from '../../database/syncRepository';
import type { SyncAccount } from '../../domain/sync/syncAccount';
import { SyncError } from '../../domain/sync/syncError';
import type { SecretStorage } from '../../types/secretStorage';

const PASSWORD_KEY = 'sync.appPassword';

/** Keeps the URL and username in the settings, and the password in `secretStorage` only. */
export interface AccountStorage {
  isPasswordCached(): boolean;
  /** Rejects with the `missingPassword` error if none is stored. */
  getPassword(): Promise<string>;
  /** Also clears `lastSyncError`, which resumes automatic syncs. */
  replacePassword(password: string): Promise<void>;
  deletePassword(): Promise<void>;
  /** Replaces the account and resets the ETag and the upload state. */
  replaceAccount(account: SyncAccount): Promise<void>;
  clearAccount(): Promise<void>;
}

interface AccountStorageOptions {
  secretStorage: SecretStorage;
  settingsRepository: SettingsRepository;
  syncRepository: SyncRepository;
}

export function createAccountStorage(options: AccountStorageOptions): AccountStorage {
  const { secretStorage, settingsRepository, syncRepository } = options;
  let cachedPassword: string | null = null;

  async function savePassword(password: string): Promise<void> {
    await secretStorage.setSecret(PASSWORD_KEY, password);
    cachedPassword = password;
  }

  async function deletePassword(): Promise<void> {
    cachedPassword = null;
    await secretStorage.deleteSecret(PASSWORD_KEY);
  }

  function saveServer(syncUrl: string | null, syncUser: string | null): Promise<void> {
    const history = { lastSyncAt: null, lastSyncError: null, lastRemoteEtag: null };
    return settingsRepository.updateSettings({ syncUrl, syncUser, ...history });
  }

  return {
    deletePassword,
    isPasswordCached: () => cachedPassword !== null,

    async getPassword() {
      cachedPassword ??= await secretStorage.getSecret(PASSWORD_KEY);
      if (cachedPassword === null) throw new SyncError('missingPassword');
      return cachedPassword;
    },

    async replacePassword(password) {
      await savePassword(password);
      await settingsRepository.updateSettings({ lastSyncError: null });
    },

    async replaceAccount({ url, username, password }) {
      await syncRepository.resetUploadState();
      // In this order, an interruption cannot pair one server's URL with the other's password.
      await deletePassword();
      await saveServer(url, username);
      await savePassword(password);
    },

    async clearAccount() {
      await deletePassword();
      await saveServer(null, null);
    },
  };
}
