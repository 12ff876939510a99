import { DAY_MS } from '../../constants/time';
import type { Photo } from '../photo';
import type { PlaceRecord } from '../place';
import {
  buildPhotoEntry,
  buildPlaceEntry,
  getEntryFields,
  getEntryId,
  hasEqualFields,
  parsePhotoEntry,
  parsePlaceEntry,
  PHOTO_ENTRY_KEYS,
  PLACE_ENTRY_KEYS,
} from './fileEntries';
import { findNewerRecords, indexById, mergeRecords } from './mergeRecords';
import type { PlacesFile } from './placesFile';

const TOMBSTONE_RETENTION_MS = 90 * DAY_MS;

interface LocalData {
  records: PlaceRecord[];
  photos: Photo[];
}

interface FileMerge {
  /** Remote records that are new to this device or replace a local one. */
  incomingRecords: PlaceRecord[];
  /** Metadata of referenced photos that have no local row. */
  incomingPhotos: Photo[];
  /** The merged file, or null when its content equals the remote file. */
  fileToUpload: PlacesFile | null;
  /** The `photoId` of every entry in the merged file, invalid entries included. */
  referencedPhotoIds: Set<unknown>;
}

interface ParsedEntries<Item> {
  /** Maps each parsed item to its entry, which may have unknown fields. */
  entriesByItem: Map<Item, unknown>;
  invalidEntries: unknown[];
}

/** Tombstones with an `updatedAt` before the returned timestamp are purged. */
export function getTombstoneCutoff(now: Date): string {
  return new Date(now.getTime() - TOMBSTONE_RETENTION_MS).toISOString();
}

/** An entry that equals a local item yields that item, because validating every entry is slow. */
function parseEntries<Item extends PlaceRecord | Photo>(
  entries: unknown[],
  localItems: Item[],
  keys: string[],
  parseEntry: (entry: unknown) => Item | null,
): ParsedEntries<Item> {
  const localItemsById = indexById(localItems);
  const entriesByItem = new Map<Item, unknown>();
  const invalidEntries: unknown[] = [];
  for (const entry of entries) {
    const localItem = localItemsById.get(getEntryId(entry));
    const isUnchanged = localItem && hasEqualFields(keys, localItem, getEntryFields(entry));
    const item = isUnchanged ? localItem : parseEntry(entry);
    if (item) entriesByItem.set(item, entry);
    else invalidEntries.push(entry);
  }
  return { entriesByItem, invalidEntries };
}

/** Reuses the remote entry of an unchanged record. An edited place keeps its unknown fields. */
function buildPlaceEntries(records: PlaceRecord[], remote: ParsedEntries<PlaceRecord>): unknown[] {
  const remoteEntriesById = new Map<string, unknown>();
  remote.entriesByItem.forEach((entry, record) => remoteEntriesById.set(record.id, entry));
  return records.map((record) => {
    if (remote.entriesByItem.has(record)) return remote.entriesByItem.get(record);
    if (record.deleted) return buildPlaceEntry(record);
    return { ...getEntryFields(remoteEntriesById.get(record.id)), ...buildPlaceEntry(record) };
  });
}

function collectPhotoIds(entries: unknown[]): Set<unknown> {
  return new Set(entries.map((entry) => getEntryFields(entry).photoId));
}

/** Compares by identity and ignores order. */
function hasSameEntries(merged: unknown[], remote: unknown[]): boolean {
  const remoteEntries = new Set(remote);
  return merged.length === remote.length && merged.every((entry) => remoteEntries.has(entry));
}

/** Merges both sides. Unknown fields and invalid entries of `remoteFile` are kept unchanged. */
export function mergePlacesFile(remoteFile: PlacesFile, local: LocalData, now: Date): FileMerge {
  const places = parseEntries(remoteFile.places, local.records, PLACE_ENTRY_KEYS, parsePlaceEntry);
  const remoteRecords = [...places.entriesByItem.keys()];
  const cutoff = getTombstoneCutoff(now);
  // The purge follows the merge, so an expired tombstone still deletes an older version.
  const retainedRecords = mergeRecords(remoteRecords, local.records).filter(
    (record) => !record.deleted || record.updatedAt >= cutoff,
  );
  const placeEntries = [...buildPlaceEntries(retainedRecords, places), ...places.invalidEntries];

  const photos = parseEntries(remoteFile.photos, local.photos, PHOTO_ENTRY_KEYS, parsePhotoEntry);
  const referencedPhotoIds = collectPhotoIds(placeEntries);
  // A photo never changes under its id, so the remote entry is kept whenever there is one.
  const mergedPhotos = [...indexById([...local.photos, ...photos.entriesByItem.keys()]).values()];
  const photoEntries = mergedPhotos
    .filter((photo) => referencedPhotoIds.has(photo.id))
    .map((photo): unknown => photos.entriesByItem.get(photo) ?? buildPhotoEntry(photo))
    .concat(photos.invalidEntries);

  const localPhotosById = indexById(local.photos);
  const requiredPhotoIds = collectPhotoIds(retainedRecords);
  const isUnchanged =
    hasSameEntries(placeEntries, remoteFile.places) &&
    hasSameEntries(photoEntries, remoteFile.photos);
  return {
    incomingRecords: findNewerRecords(local.records, remoteRecords),
    incomingPhotos: mergedPhotos.filter(
      ({ id }) => requiredPhotoIds.has(id) && !localPhotosById.has(id),
    ),
    fileToUpload: isUnchanged
      ? null
      : { ...remoteFile, places: placeEntries, photos: photoEntries },
    referencedPhotoIds,
  };
}
