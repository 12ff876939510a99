import sharp from 'sharp';

export const CAMERA_MODEL = 'Test Camera 4000';
const EXIF_ROTATE_CLOCKWISE = 6;

/** Returns a sharp pipeline of an image whose left half is red and whose right half is blue. */
export function drawImage(width: number, height: number) {
  const pixels = Buffer.from([255, 0, 0, 0, 0, 255]);
  return sharp(pixels, { raw: { width: 2, height: 1, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

export function createJpeg(width = 400, height = 300) {
  return drawImage(width, height).jpeg().toBuffer();
}

/** Stored as 4000×3000 with GPS tags. Upright it is 3000×4000, with its red half on top. */
export function createRotatedJpegWithGps() {
  return drawImage(4000, 3000)
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .withExif({
      IFD0: { Model: CAMERA_MODEL },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '38/1 42/1 59/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '9/1 7/1 54/1',
      },
    })
    .jpeg()
    .toBuffer();
}

export function readImageMetadata(bytes: Uint8Array) {
  return sharp(bytes).metadata();
}

/** Returns 'red' or 'blue' for a stored pixel. EXIF orientation is not applied. */
export async function readPixelColor(bytes: Uint8Array, x: number, y: number) {
  const [red, , blue] = await sharp(bytes)
    .extract({ left: x, top: y, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > blue ? 'red' : 'blue';
}
