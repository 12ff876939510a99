import { getOsmCategory } from './osmCategory';

test.each([
  ['amenity', 'fast_food', 'restaurant'],
  ['shop', 'bakery', 'cafe'],
  ['tourism', 'guest_house', 'hotel'],
  ['historic', 'castle', 'attraction'],
  ['shop', 'books', 'shop'],
  ['tourism', 'gallery', 'museum'],
  ['amenity', 'pub', 'bar'],
  ['leisure', 'garden', 'park'],
  ['leisure', 'sauna', 'activity'],
  ['constructor', '__proto__', 'attraction'],
])('%s=%s maps to %s', (osmKey, osmValue, expected) => {
  expect(getOsmCategory(osmKey, osmValue)).toBe(expected);
});
