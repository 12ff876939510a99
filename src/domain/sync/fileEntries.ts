import { z } from 'zod';

import { getPhotoPath, photoSchema, type Photo } from '../photo';
import { normalizePlaceFields, placeSchema, tombstoneSchema, type PlaceRecord } from '../place';
import { sanitizeText } from '../text';

const placeEntrySchema = placeSchema.omit({ syncedEtagRev: true });
const recordEntrySchema = z.discriminatedUnion('deleted', [
  placeEntrySchema,
  tombstoneSchema.omit({ syncedEtagRev: true }),
]);
const photoEntrySchema = photoSchema.omit({ localPath: true, uploaded: true });

export const PLACE_ENTRY_KEYS = Object.keys(placeEntrySchema.shape);
export const PHOTO_ENTRY_KEYS = Object.keys(photoEntrySchema.shape);

type EntryFields = Record<string, unknown>;

/** Returns the fields of an unvalidated entry; none if it is not an object. */
export function getEntryFields(entry: unknown): EntryFields {
  return typeof entry === 'object' && entry !== null ? (entry as EntryFields) : {};
}

/** Returns the empty string for an entry without a string `id`. */
export function getEntryId(entry: unknown): string {
  const { id } = getEntryFields(entry);
  return typeof id === 'string' ? id : '';
}

export function hasEqualFields(keys: string[], left: EntryFields, right: EntryFields): boolean {
  return left === right || keys.every((key) => left[key] === right[key]);
}

export function buildPlaceEntry({ syncedEtagRev, ...entry }: PlaceRecord): EntryFields {
  return entry;
}

export function buildPhotoEntry({ localPath, uploaded, ...entry }: Photo): EntryFields {
  return entry;
}

/**
 * Returns null for an invalid entry. The record is normalized, so SQLite stores it exactly;
 * otherwise the stored row would differ from the entry on every sync.
 */
export function parsePlaceEntry(entry: unknown): PlaceRecord | null {
  const { data } = recordEntrySchema.safeParse(entry);
  if (!data) return null;
  if (data.deleted) return { ...data, syncedEtagRev: null };
  const externalId = data.externalId && sanitizeText(data.externalId);
  const place = normalizePlaceFields({ ...data, externalId, syncedEtagRev: null });
  return place.name === '' ? null : place;
}

/** Returns null for an invalid entry. The id is a UUID, so it is safe in a path. */
export function parsePhotoEntry(entry: unknown): Photo | null {
  const { data } = photoEntrySchema.safeParse(entry);
  return data ? { ...data, localPath: getPhotoPath(data.id), uploaded: false } : null;
}
