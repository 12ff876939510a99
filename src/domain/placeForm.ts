import { z } from 'zod';

import { hasCoordinates } from './geo';
import {
  DEFAULT_PLACE_FIELDS,
  normalizePlaceFields,
  placeFieldsSchema,
  type PlaceFields,
} from './place';

export interface PlaceFormValues extends PlaceFields {
  /** What the user typed into the coordinates field; null when `lat` and `lng` came from elsewhere. */
  coordinatesText: string | null;
}

const FIELD_NAMES = placeFieldsSchema.keyof().options;

export const placeFormSchema = z
  .custom<PlaceFormValues>()
  .transform((values) => normalizePlaceFields(values))
  .pipe(
    placeFieldsSchema
      .extend({ coordinatesText: z.string().nullable() })
      .refine((values) => hasCoordinates(values) || !values.coordinatesText?.trim(), {
        path: ['coordinatesText'],
        error: 'Enter latitude, then longitude, like 38.7163, -9.1316.',
      }),
  );

/** Returns the fields whose value in `next` differs from `previous`. */
export function getChangedFields(previous: PlaceFields, next: PlaceFields): Partial<PlaceFields> {
  const changedNames = FIELD_NAMES.filter((name) => previous[name] !== next[name]);
  return Object.fromEntries(changedNames.map((name) => [name, next[name]]));
}

export function getInitialFormValues(
  savedFields: PlaceFields | null,
  initialFields?: Partial<PlaceFields>,
): PlaceFormValues {
  // Parsing strips the properties of a saved place that are not form fields.
  const fields = savedFields ? placeFieldsSchema.parse(savedFields) : DEFAULT_PLACE_FIELDS;
  return { ...fields, ...initialFields, coordinatesText: null };
}
