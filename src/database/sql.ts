/** Subquery over a parameter that holds a JSON array: `WHERE id IN ${JSON_VALUES}`. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** `Value` as SQLite returns it, with 0 or 1 for each boolean. */
export type SqlRow<Value> = {
  [Key in keyof Value]: Value[Key] extends boolean ? number : Value[Key];
};

/**
 * Builds one statement that inserts or replaces a row for each object in its JSON array parameter.
 * `runAsync` makes three native calls, so a statement per row is slow.
 */
export function buildBulkUpsert(table: string, columns: string[]): string {
  const values = columns.map((column) => `value ->> '${column}'`);
  return `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
    SELECT ${values.join(', ')} FROM json_each(?)`;
}
