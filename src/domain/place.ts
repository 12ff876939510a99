import { z } from 'zod';

import { CATEGORIES, DEFAULT_CATEGORY } from '../constants/categories';
import {
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  REMINDER_RADIUS_DEFAULT_M,
  REMINDER_RADIUS_MAX_M,
  REMINDER_RADIUS_MIN_M,
} from '../constants/limits';
import { hasCoordinates, latitudeSchema, longitudeSchema } from './geo';
import { clampNumber, roundToDecimals } from './numbers';
import { sanitizeLine, sanitizeText } from './text';

// About 1 cm. SQLite parses a decimal of this length to the same double as JavaScript does.
const COORDINATE_DECIMALS = 7;

export const timestampSchema = z.iso.datetime({ precision: 3 });

/** The fields that a user or an imported file supplies. Error messages appear in the form. */
export const placeFieldsSchema = z.object({
  name: z
    .string()
    .min(1, 'Give this place a name.')
    .max(NAME_MAX_LENGTH, `Keep the name to ${NAME_MAX_LENGTH} characters.`),
  category: z.enum(CATEGORIES),
  note: z.string().max(NOTE_MAX_LENGTH, `Keep the note to ${NOTE_MAX_LENGTH} characters.`),
  address: z.string().nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  photoId: z.uuid().nullable(),
  remind: z.boolean(),
  remindRadiusM: z.int().min(REMINDER_RADIUS_MIN_M).max(REMINDER_RADIUS_MAX_M),
  source: z.enum(['search', 'manual']),
  externalId: z.string().nullable(),
});

export const tombstoneSchema = z.object({
  id: z.uuid(),
  deleted: z.literal(true),
  updatedAt: timestampSchema,
  /** Null marks a change that the server has not received. */
  syncedEtagRev: z.string().nullable(),
});

export const placeSchema = tombstoneSchema.extend({
  ...placeFieldsSchema.shape,
  deleted: z.literal(false),
  visited: z.boolean(),
  visitedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export type PlaceFields = z.infer<typeof placeFieldsSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type PlaceRecord = Place | Tombstone;
export type PlaceChanges = Partial<PlaceFields & Pick<Place, 'visited' | 'visitedAt'>>;

/** The name of an imported place that has only a link. */
export const PLACEHOLDER_NAME = 'Unnamed place';

export const DEFAULT_PLACE_FIELDS: PlaceFields = {
  name: '',
  category: DEFAULT_CATEGORY,
  note: '',
  address: null,
  lat: null,
  lng: null,
  countryCode: null,
  photoId: null,
  remind: false,
  remindRadiusM: REMINDER_RADIUS_DEFAULT_M,
  source: 'manual',
  externalId: null,
};

/** Trims text, clamps the radius and turns off the reminder of a place without coordinates. */
export function normalizePlaceFields<Fields extends PlaceFields>(fields: Fields): Fields {
  const isLocated = hasCoordinates(fields);
  return {
    ...fields,
    name: sanitizeLine(fields.name),
    note: sanitizeText(fields.note),
    address: sanitizeText(fields.address ?? '') || null,
    lat: isLocated ? roundToDecimals(fields.lat, COORDINATE_DECIMALS) : null,
    lng: isLocated ? roundToDecimals(fields.lng, COORDINATE_DECIMALS) : null,
    remind: fields.remind && isLocated,
    remindRadiusM: clampNumber(
      Math.round(fields.remindRadiusM),
      REMINDER_RADIUS_MIN_M,
      REMINDER_RADIUS_MAX_M,
    ),
  };
}

/** Returns max(now, previousUpdatedAt + 1 ms), so an edit on a slow clock still wins the merge. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
}

export function buildPlace(id: string, fields: PlaceFields, now: Date): Place {
  return placeSchema.parse({
    ...normalizePlaceFields(fields),
    id,
    visited: false,
    visitedAt: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
    syncedEtagRev: null,
  });
}

export function applyPlaceChanges(place: Place, changes: PlaceChanges, now: Date): Place {
  return placeSchema.parse({
    ...normalizePlaceFields({ ...place, ...changes }),
    updatedAt: getNextUpdatedAt(place.updatedAt, now),
    syncedEtagRev: null,
  });
}

export function buildTombstone(place: Place, now: Date): Tombstone {
  return {
    id: place.id,
    deleted: true,
    updatedAt: getNextUpdatedAt(place.updatedAt, now),
    syncedEtagRev: null,
  };
}

export function isPlace(record: PlaceRecord): record is Place {
  return !record.deleted;
}

/** A visited place keeps `remind`, so that unmarking it restores the reminder. */
export function hasActiveReminder(place: Place): boolean {
  return place.remind && !place.visited && hasCoordinates(place);
}
