import { isPlace, placeSchema, type Place, type PlaceRecord } from '../domain/place';
import type { DatabaseConnection, SqlValue } from '../types/database';
import { buildJsonSelect, JSON_VALUES, selectJson, upsertRows } from './sql';

const COLUMNS = Object.keys(placeSchema.shape);
const SELECT_RECORDS = buildJsonSelect('places', placeSchema);

/** The row of a tombstone also has the columns of a place, as nulls. */
function parseRow(row: PlaceRecord): PlaceRecord {
  if (!row.deleted) return row;
  const { id, deleted, updatedAt, syncedEtagRev } = row;
  return { id, deleted, updatedAt, syncedEtagRev };
}

async function selectWhere(
  connection: DatabaseConnection,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<PlaceRecord[]> {
  const sql = `${SELECT_RECORDS} WHERE ${condition}`;
  const rows = await selectJson<PlaceRecord>(connection, sql, parameters);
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

export function selectTombstones(connection: DatabaseConnection): Promise<PlaceRecord[]> {
  return selectWhere(connection, 'deleted = 1');
}

export async function selectPlacesWithReminder(connection: DatabaseConnection): Promise<Place[]> {
  return (await selectWhere(connection, 'remind = 1')).filter(isPlace);
}

/** Only `PlaceRepository.writeRecords` calls this, so that every change is emitted. */
export async function upsertRecords(
  connection: DatabaseConnection,
  records: PlaceRecord[],
): Promise<void> {
  await upsertRows(connection, 'places', COLUMNS, records);
}
