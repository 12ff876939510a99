import { isPlace, placeSchema, type Place, type PlaceRecord } from '../domain/place';
import type { DatabaseConnection, SqlValue } from '../types/database';
import { buildBulkUpsert, JSON_VALUES, type SqlRow } from './sql';

const UPSERT_RECORDS = buildBulkUpsert('places', Object.keys(placeSchema.shape));

function parseRow(row: SqlRow<Place>): PlaceRecord {
  if (row.deleted === 1) {
    const { id, updatedAt, syncedEtagRev } = row;
    return { id, deleted: true, updatedAt, syncedEtagRev };
  }
  return { ...row, deleted: false, visited: row.visited === 1, remind: row.remind === 1 };
}

async function selectWhere(
  connection: DatabaseConnection,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<PlaceRecord[]> {
  const sql = `SELECT * FROM places WHERE ${condition}`;
  const rows = await connection.getAllAsync<SqlRow<Place>>(sql, parameters);
  return rows.map(parseRow);
}

export function selectAllRecords(connection: DatabaseConnection): Promise<PlaceRecord[]> {
  return selectWhere(connection, 'TRUE');
}

export function selectRecordsByIds(
  connection: DatabaseConnection,
  ids: string[],
): Promise<PlaceRecord[]> {
  return selectWhere(connection, `id IN ${JSON_VALUES}`, [JSON.stringify(ids)]);
}

export async function selectAllPlaces(connection: DatabaseConnection): Promise<Place[]> {
  return (await selectWhere(connection, 'deleted = 0')).filter(isPlace);
}

export async function selectPlacesWithReminder(connection: DatabaseConnection): Promise<Place[]> {
  return (await selectWhere(connection, 'remind = 1')).filter(isPlace);
}

/** Only `PlaceRepository.writeRecords` calls this, so that every change is emitted. */
export async function upsertRecords(
  connection: DatabaseConnection,
  records: PlaceRecord[],
): Promise<void> {
  await connection.runAsync(UPSERT_RECORDS, [JSON.stringify(records)]);
}
