import stringifyCanonically from 'fast-json-stable-stringify';

import type { PlaceRecord } from '../place';
import { compareStrings } from '../text';
import { buildPlaceEntry, hasEqualFields, PLACE_ENTRY_KEYS } from './fileEntries';

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

/** Orders two versions of one record by `updatedAt`, then tombstone first, then canonical JSON. */
function isNewerRecord(candidate: PlaceRecord, current: PlaceRecord | undefined): boolean {
  if (!current) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  if (hasEqualFields(PLACE_ENTRY_KEYS, candidate, current)) return false;
  return (
    stringifyCanonically(buildPlaceEntry(candidate)) >
    stringifyCanonically(buildPlaceEntry(current))
  );
}

/**
 * Returns the newest version of each record, sorted by id. Absence never means deletion. Of two
 * versions with equal content, the result holds the object from `left`.
 */
export function mergeRecords(left: PlaceRecord[], right: PlaceRecord[]): PlaceRecord[] {
  const newestById = new Map<string, PlaceRecord>();
  for (const record of [...left, ...right]) {
    if (isNewerRecord(record, newestById.get(record.id))) newestById.set(record.id, record);
  }
  return [...newestById.values()].sort((first, second) => compareStrings(first.id, second.id));
}

/** Returns the records to write so that `current` becomes `mergeRecords(current, incoming)`. */
export function findNewerRecords(current: PlaceRecord[], incoming: PlaceRecord[]): PlaceRecord[] {
  const currentById = indexById(current);
  const newerRecords = incoming.filter((record) =>
    isNewerRecord(record, currentById.get(record.id)),
  );
  // `incoming` can hold several versions of one record.
  return mergeRecords([], newerRecords);
}
