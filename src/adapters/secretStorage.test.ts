import * as SecureStore from 'expo-secure-store';

import { secretStorage } from './secretStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(async (key) => `value of ${key}`),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('setSecret restricts the entry to this device while it is unlocked', async () => {
  await secretStorage.setSecret('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 6 });
});

test('getSecret returns the stored value', async () => {
  expect(await secretStorage.getSecret('key')).toBe('value of key');
});

test('deleteSecret deletes the entry', async () => {
  await secretStorage.deleteSecret('key');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key');
});
