import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection } from '../types/database';

export const DATABASE_NAME = 'someplace.db';

export function openConnection(): Promise<DatabaseConnection> {
  // On Android, a cached connection is closed as soon as any JS object that shares it is collected.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
