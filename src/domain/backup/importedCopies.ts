import { getExportedContentKey } from '../export/exportProperties';
import { applyPlaceChanges, isPlace, type PlaceRecord } from '../place';

/**
 * An imported export has the backup's places under other ids and without photos. Returns
 * `backupRecords` with each such place replaced by its saved copy, which gains the photo. Deleting
 * the copy instead would be unsafe: sync can bring a tombstone for the original.
 */
export function substituteImportedCopies(
  localRecords: PlaceRecord[],
  backupRecords: PlaceRecord[],
): PlaceRecord[] {
  const savedPlaces = localRecords.filter(isPlace);
  const savedIds = new Set(savedPlaces.map(({ id }) => id));
  const backupIds = new Set(backupRecords.map(({ id }) => id));
  const copiesByKey = new Map(
    savedPlaces
      .filter(({ id }) => !backupIds.has(id))
      .map((place) => [getExportedContentKey(place), place]),
  );

  return backupRecords.map((record) => {
    if (record.deleted || savedIds.has(record.id)) return record;
    const key = getExportedContentKey(record);
    const copy = copiesByKey.get(key);
    if (!copy) return record;
    copiesByKey.delete(key);

    const { photoId } = record;
    if (photoId === null || photoId === copy.photoId) return copy;
    if (copy.photoId !== null) return record;
    // `updatedAt` advances by 1 ms only, so that an edit from another device still wins.
    return applyPlaceChanges(copy, { photoId }, new Date(copy.updatedAt));
  });
}
