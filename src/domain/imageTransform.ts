const PHOTO_MAX_SIDE_PX = 1600;
// A row's tile is 64 points wide, at up to 4 pixels per point.
const THUMBNAIL_SIDE_PX = 256;

export interface Size {
  width: number;
  height: number;
}

interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** `crop` applies first. An absent step leaves the image unchanged. */
export interface ImageTransform {
  crop?: CropRectangle;
  resize?: Size;
}

/** Returns undefined when `size` already fits, because the manipulator would upscale it. */
function reduceSize({ width, height }: Size, maxSidePx: number): Size | undefined {
  const scale = maxSidePx / Math.max(width, height);
  if (scale >= 1) return undefined;
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getPhotoTransform(size: Size): ImageTransform {
  return { resize: reduceSize(size, PHOTO_MAX_SIDE_PX) };
}

/** Crops the centred square, so that the thumbnail of a panorama is as sharp as any other. */
export function getThumbnailTransform({
  width,
  height,
}: Size): ImageTransform & { crop: CropRectangle } {
  const side = Math.min(width, height);
  const crop = {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
  return { crop, resize: reduceSize(crop, THUMBNAIL_SIDE_PX) };
}
