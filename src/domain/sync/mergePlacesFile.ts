import { DAY_MS } from '../../constants/time';
import type { Photo } from '../photo';
import { isPlace, type PlaceRecord } from '../place';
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

interface PlaceMerge extends Pick<FileMerge, 'incomingRecords'> {
  validEntries: unknown[];
  invalidEntries: unknown[];
  /** True when the merged entries equal the remote ones. */
  isUnchanged: boolean;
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

/** Returns every id apart from those of the places that both sides hold once, in one version. */
function findIdsToMerge(entries: unknown[], localRecords: PlaceRecord[]): Set<string> {
  const unmatchedRecordsById = indexById(localRecords);
  const unmatchedEntryIds: string[] = [];
  for (const entry of entries) {
    const id = getEntryId(entry);
    const record = unmatchedRecordsById.get(id);
    if (
      record &&
      isPlace(record) &&
      hasEqualFields(PLACE_ENTRY_KEYS, record, getEntryFields(entry))
    ) {
      unmatchedRecordsById.delete(id);
    } else {
      unmatchedEntryIds.push(id);
    }
  }
  return new Set([...unmatchedEntryIds, ...unmatchedRecordsById.keys()]);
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

function mergePlaceEntries(entries: unknown[], records: PlaceRecord[], now: Date): PlaceMerge {
  const idsToMerge = findIdsToMerge(entries, records);
  const localRecords = records.filter((record) => idsToMerge.has(record.id));
  const remoteEntries: unknown[] = [];
  const unchangedEntries: unknown[] = [];
  for (const entry of entries) {
    (idsToMerge.has(getEntryId(entry)) ? remoteEntries : unchangedEntries).push(entry);
  }

  const remote = parseEntries(remoteEntries, localRecords, PLACE_ENTRY_KEYS, parsePlaceEntry);
  const remoteRecords = [...remote.entriesByItem.keys()];
  const cutoff = getTombstoneCutoff(now);
  // The purge follows the merge, so an expired tombstone still deletes an older version.
  const retainedRecords = mergeRecords(remoteRecords, localRecords).filter(
    (record) => !record.deleted || record.updatedAt >= cutoff,
  );
  const mergedEntries = buildPlaceEntries(retainedRecords, remote);
  return {
    incomingRecords: findNewerRecords(localRecords, remoteRecords),
    validEntries: [...unchangedEntries, ...mergedEntries],
    invalidEntries: remote.invalidEntries,
    isUnchanged: hasSameEntries([...mergedEntries, ...remote.invalidEntries], remoteEntries),
  };
}

/** Merges both sides. Unknown fields and invalid entries of `remoteFile` are kept unchanged. */
export function mergePlacesFile(remoteFile: PlacesFile, local: LocalData, now: Date): FileMerge {
  const places = mergePlaceEntries(remoteFile.places, local.records, now);
  const placeEntries = [...places.validEntries, ...places.invalidEntries];
  const requiredPhotoIds = collectPhotoIds(places.validEntries);
  const referencedPhotoIds = new Set([
    ...requiredPhotoIds,
    ...collectPhotoIds(places.invalidEntries),
  ]);

  const photos = parseEntries(remoteFile.photos, local.photos, PHOTO_ENTRY_KEYS, parsePhotoEntry);
  // A photo never changes under its id, so the remote entry is kept whenever there is one.
  const mergedPhotos = [...indexById([...local.photos, ...photos.entriesByItem.keys()]).values()];
  const photoEntries = mergedPhotos
    .filter((photo) => referencedPhotoIds.has(photo.id))
    .map((photo): unknown => photos.entriesByItem.get(photo) ?? buildPhotoEntry(photo))
    .concat(photos.invalidEntries);

  const localPhotosById = indexById(local.photos);
  const isUnchanged = places.isUnchanged && hasSameEntries(photoEntries, remoteFile.photos);
  return {
    incomingRecords: places.incomingRecords,
    incomingPhotos: mergedPhotos.filter(
      ({ id }) => requiredPhotoIds.has(id) && !localPhotosById.has(id),
    ),
    fileToUpload: isUnchanged
      ? null
      : { ...remoteFile, places: placeEntries, photos: photoEntries },
    referencedPhotoIds,
  };
}
