import { z } from 'zod';

import { timestampSchema } from './place';

export const PHOTO_DIRECTORY = 'photos';

export const photoSchema = z.object({
  id: z.uuid(),
  /** Relative to the document directory, whose absolute path changes across iOS updates. */
  localPath: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  bytes: z.int().positive(),
  updatedAt: timestampSchema,
  uploaded: z.boolean(),
});

export type Photo = z.infer<typeof photoSchema>;

/** Returns the photo's relative path on the phone, on the server and in a backup. */
export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}
