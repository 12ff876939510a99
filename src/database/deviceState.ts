import type { ZodType } from 'zod';

import type { Database } from './database';

export interface DeviceState<Value> {
  /** Returns null when no value is stored or the stored value does not match the schema. */
  getValue(): Promise<Value | null>;
  /** Null clears the value. */
  setValue(value: Value | null): Promise<void>;
}

/** Gives typed access to one key of the `device_state` table. */
export function createDeviceState<Value>(
  database: Database,
  key: string,
  schema: ZodType<Value>,
): DeviceState<Value> {
  return {
    async getValue() {
      const [row] = await database.read((connection) =>
        connection.getAllAsync<{ value: string }>('SELECT value FROM device_state WHERE key = ?', [
          key,
        ]),
      );
      return row ? (schema.safeParse(JSON.parse(row.value)).data ?? null) : null;
    },

    async setValue(value) {
      await database.write((connection) =>
        connection.runAsync('INSERT OR REPLACE INTO device_state VALUES (?, ?)', [
          key,
          JSON.stringify(value),
        ]),
      );
    },
  };
}
