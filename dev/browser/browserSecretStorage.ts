import type { SecretStorage } from '../../src/types/secretStorage';

/** Survives a reload, like the database. It is not encrypted: use it with test logins only. */
export const browserSecretStorage: SecretStorage = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};
