import { z } from 'zod';

import type { Size } from './imageTransform';
import { timestampSchema } from './place';

export const PHOTO_DIRECTORY = 'photos';
export const THUMBNAIL_DIRECTORY = 'thumbnails';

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

export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** Returns the photo's relative path on the phone, on the server and in a backup. */
export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** Thumbnails are derived on each device, and are never synced or backed up. */
export function getThumbnailPath(photoId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${photoId}.jpg`;
}

/** Returns the photo id in the name of a photo or thumbnail file, or null for another file. */
export function parsePhotoId(fileName: string): string | null {
  return /^(.+)\.jpg$/.exec(fileName)?.[1] ?? null;
}

export function buildPhoto(id: string, { width, height, bytes }: EncodedImage, now: Date): Photo {
  return {
    id,
    localPath: getPhotoPath(id),
    width,
    height,
    bytes: bytes.byteLength,
    updatedAt: now.toISOString(),
    uploaded: false,
  };
}
