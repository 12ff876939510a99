import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from '../types/secretStorage';

export const secretStorage: SecretStorage = {
  getSecret: (key) => SecureStore.getItemAsync(key),
  setSecret: (key, value) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key),
};
