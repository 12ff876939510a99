import type { z } from 'zod';

import type { DatabaseConnection, SqlValue } from '../types/database';

/** Subquery over a parameter that holds a JSON array: `WHERE id IN ${JSON_VALUES}`. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** `Value` as SQLite returns it, with 0 or 1 for each boolean. */
export type SqlRow<Value> = {
  [Key in keyof Value]: Value[Key] extends boolean ? number : Value[Key];
};

/** Uses one statement for all `rows`, because each `runAsync` makes three native calls. */
export async function upsertRows(
  connection: DatabaseConnection,
  table: string,
  columns: string[],
  rows: Record<string, SqlValue | boolean>[],
): Promise<void> {
  const values = columns.map((_, index) => `fields ->> '$[${index}]'`);
  // OFFSET keeps SQLite from flattening the subquery, which would parse a row once per column.
  const sql = `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
    SELECT ${values.join(', ')}
    FROM (SELECT jsonb(value) AS fields FROM json_each(?) LIMIT -1 OFFSET 0)`;
  const rowValues = rows.map((row) => columns.map((column) => row[column] ?? null));
  await connection.runAsync(sql, [JSON.stringify(rowValues)]);
}

/**
 * Builds a SELECT for `selectJson`, with a column for each field of `schema`. One JSON value crosses
 * from SQLite several times faster than a value per column of each row.
 */
export function buildJsonSelect(table: string, schema: z.ZodObject): string {
  const members = Object.entries(schema.shape).map(([column, field]) => {
    const isBoolean = field.safeParse(false).success;
    const value = isBoolean ? `json(iif(${column}, 'true', 'false'))` : column;
    return `'${column}', ${value}`;
  });
  return `SELECT json_group_array(json_object(${members.join(', ')})) AS json FROM ${table}`;
}

/** `sql` starts with the result of `buildJsonSelect`. */
export async function selectJson<Row>(
  connection: DatabaseConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const [result] = await connection.getAllAsync<{ json: string }>(sql, parameters);
  return JSON.parse(result?.json ?? '[]');
}
