import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SecretStorage } from '../../src/types/secretStorage';

interface FakeSecretStorage extends SecretStorage {
  secrets: Map<string, string>;
  state: StoreApi<{ isDeviceLocked: boolean }>;
}

export function createFakeSecretStorage(): FakeSecretStorage {
  const secrets = new Map<string, string>();
  const state = createStore(() => ({ isDeviceLocked: false }));

  function assertDeviceUnlocked(): void {
    if (state.getState().isDeviceLocked) throw new Error('User interaction is not allowed.');
  }

  return {
    secrets,
    state,
    deleteSecret: async (key) => void secrets.delete(key),

    async getSecret(key) {
      assertDeviceUnlocked();
      return secrets.get(key) ?? null;
    },

    async setSecret(key, value) {
      assertDeviceUnlocked();
      secrets.set(key, value);
    },
  };
}
