import { photoSchema, type Photo } from '../domain/photo';
import type { DatabaseConnection } from '../types/database';
import { buildJsonSelect, JSON_VALUES, selectJson, upsertRows } from './sql';

const COLUMNS = Object.keys(photoSchema.shape);
const SELECT_REFERENCED_PHOTOS = `${buildJsonSelect('photos', photoSchema)}
  WHERE EXISTS (SELECT 1 FROM places WHERE photoId = photos.id)`;

export async function upsertPhotos(connection: DatabaseConnection, photos: Photo[]): Promise<void> {
  await upsertRows(connection, 'photos', COLUMNS, photos);
}

/** Returns the photos of saved places. The photo of an open form has a row but no reference. */
export function selectReferencedPhotos(connection: DatabaseConnection): Promise<Photo[]> {
  return selectJson(connection, SELECT_REFERENCED_PHOTOS);
}

export async function selectReferencedPhotoIds(connection: DatabaseConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ photoId: string }>(
    'SELECT photoId FROM places WHERE photoId IS NOT NULL',
    [],
  );
  return rows.map((row) => row.photoId);
}

export async function selectPhotoIdsOfPlaces(
  connection: DatabaseConnection,
  placeIds: string[],
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ photoId: string }>(
    `SELECT DISTINCT photoId FROM places WHERE id IN ${JSON_VALUES} AND photoId IS NOT NULL`,
    [JSON.stringify(placeIds)],
  );
  return rows.map((row) => row.photoId);
}

/** Deletes the rows in `photoIds` that no place references, and returns those ids. */
export async function deleteUnreferencedPhotos(
  connection: DatabaseConnection,
  photoIds: string[],
): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const rows = await connection.getAllAsync<{ id: string }>(
    `DELETE FROM photos
     WHERE id IN ${JSON_VALUES} AND NOT EXISTS (SELECT 1 FROM places WHERE photoId = photos.id)
     RETURNING id`,
    [JSON.stringify(photoIds)],
  );
  return rows.map((row) => row.id);
}

export async function insertRemovedPhotos(
  connection: DatabaseConnection,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await connection.runAsync('INSERT OR IGNORE INTO removed_photos SELECT value FROM json_each(?)', [
    JSON.stringify(photoIds),
  ]);
}
