import { z } from 'zod';

import { placeFieldsSchema } from './place';

export const placeDraftSchema = z.object({
  /** Null while a place is being added. */
  placeId: z.uuid().nullable(),
  /** The unsaved field values. Their text has not been validated yet. */
  changes: placeFieldsSchema.extend({ name: z.string(), note: z.string() }).partial(),
});

/** The content of the place form, stored while the camera or the photo library covers the app. */
export type PlaceDraft = z.infer<typeof placeDraftSchema>;
