import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection } from '../types/database';

export const DATABASE_NAME = 'someplace.db';

export function openConnection(): Promise<DatabaseConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}
