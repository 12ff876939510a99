import fc from 'fast-check';

import { getPhotoTransform, getThumbnailTransform } from './imageTransform';

const side = fc.integer({ min: 1, max: 30_000 });
const anySize = fc.record({ width: side, height: side });

test.each([
  ['a landscape photo', 4000, 3000, 1600, 1200],
  ['a portrait photo', 3024, 4032, 1200, 1600],
  ['a photo 1 px over the limit', 1601, 1601, 1600, 1600],
  ['a strip that would round to 0 px', 8000, 1, 1600, 1],
])('%s is reduced to 1600 px', (_, width, height, expectedWidth, expectedHeight) => {
  expect(getPhotoTransform({ width, height })).toEqual({
    resize: { width: expectedWidth, height: expectedHeight },
  });
});

test.each([1, 1600])('a photo of %i px is not resized', (width) => {
  expect(getPhotoTransform({ width, height: 1 })).toEqual({});
});

test('the thumbnail of a panorama is its centre', () => {
  expect(getThumbnailTransform({ width: 1600, height: 400 })).toEqual({
    crop: { originX: 600, originY: 0, width: 400, height: 400 },
    resize: { width: 256, height: 256 },
  });
});

test('a thumbnail crop always lies inside the photo', () => {
  fc.assert(
    fc.property(anySize, (size) => {
      const { crop } = getThumbnailTransform(size);
      expect(crop.originX + crop.width).toBeLessThanOrEqual(size.width);
      expect(crop.originY + crop.height).toBeLessThanOrEqual(size.height);
    }),
    { seed: 1 },
  );
});
