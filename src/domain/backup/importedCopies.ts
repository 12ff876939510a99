import { getExportedContentKey } from '../export/exportProperties';
import { isPlace, type Place, type PlaceRecord } from '../place';

/**
 * An imported export has the backup's places under other ids and without photos. Returns each such
 * copy by the id of its original. A copy that differs or has a photo is omitted, so none holds
 * anything that its original lacks.
 */
export function findImportedCopies(
  originals: Place[],
  localOnlyRecords: PlaceRecord[],
): Map<string, Place> {
  const originalIds = new Map(originals.map((place) => [getExportedContentKey(place), place.id]));
  const copies = new Map<string, Place>();
  for (const place of localOnlyRecords.filter(isPlace)) {
    const originalId = originalIds.get(getExportedContentKey(place));
    if (originalId && place.photoId === null) copies.set(originalId, place);
  }
  return copies;
}
