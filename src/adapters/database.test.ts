import { openDatabaseAsync } from 'expo-sqlite';

import { openConnection } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('the database keeps the file name that installed apps use', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('someplace.db', expect.anything());
});

test('a connection is never taken from the native cache', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith(expect.anything(), { useNewConnection: true });
});
