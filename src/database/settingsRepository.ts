import { createEmitter, type Emitter } from '../domain/emitter';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { DatabaseConnection } from '../types/database';
import type { Database } from './database';
import { upsertRows, type SqlRow } from './sql';

const COLUMNS = Object.keys(DEFAULT_SETTINGS);

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  /** Emits the whole record after the commit. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  subscribe: Emitter<Settings>['subscribe'];
}

async function selectSettings(connection: DatabaseConnection): Promise<Settings> {
  const sql = `SELECT ${COLUMNS.join(', ')} FROM settings`;
  const [row] = await connection.getAllAsync<SqlRow<Settings>>(sql, []);
  if (!row) return DEFAULT_SETTINGS;
  return {
    ...row,
    lockEnabled: row.lockEnabled === 1,
    remindersEnabled: row.remindersEnabled === 1,
  };
}

export function createSettingsRepository(database: Database): SettingsRepository {
  const updates = createEmitter<Settings>();

  return {
    subscribe: updates.subscribe,
    getSettings: () => database.read(selectSettings),

    async updateSettings(changes) {
      const committedSettings = await database.write(async (connection) => {
        const settings = { ...(await selectSettings(connection)), ...changes };
        await upsertRows(connection, 'settings', ['id', ...COLUMNS], [{ id: 1, ...settings }]);
        return settings;
      });
      updates.emit(committedSettings);
    },
  };
}
