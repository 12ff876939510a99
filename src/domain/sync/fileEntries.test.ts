import fc from 'fast-check';

import { createPhoto, createPlace, createTombstone, LISBON } from '../../../test/support/factories';
import { createTestContext } from '../../../test/support/testContext';
import { placeSchema, tombstoneSchema } from '../place';
import { parsePhotoEntry, parsePlaceEntry, PLACE_ENTRY_KEYS } from './fileEntries';

test.each([
  { id: '../places' },
  { photoId: '../../places' },
  { name: ' \u0000 ' },
  { category: 'beach' },
  { lat: 91 },
  { updatedAt: 'yesterday' },
])('a place entry with %j is invalid', (overrides) => {
  expect(parsePlaceEntry(createPlace(overrides))).toBeNull();
});

test('a photo entry whose id is not a UUID is invalid', () => {
  expect(parsePhotoEntry(createPhoto({ id: '../places' }))).toBeNull();
});

test('a photo entry cannot set localPath', () => {
  const photo = createPhoto();

  expect(parsePhotoEntry({ ...photo, localPath: 'SQLite/places.db' })).toEqual(photo);
});

test('a deleted entry keeps none of the fields of its place', () => {
  const place = createPlace();

  expect(parsePlaceEntry({ ...place, deleted: true })).toEqual(createTombstone({ id: place.id }));
});

test('any value in any field yields a valid record or null', () => {
  const resultSchema = placeSchema.or(tombstoneSchema).nullable();

  fc.assert(
    fc.property(fc.constantFrom(...PLACE_ENTRY_KEYS), fc.jsonValue(), (key, value) => {
      const record = parsePlaceEntry({ ...createPlace(LISBON), [key]: value });
      expect(resultSchema.parse(record)).toEqual(record);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('SQLite stores any parsed place exactly', async () => {
  const { placeRepository, saveRecords } = createTestContext();
  const codeUnit = fc.oneof(fc.constantFrom(0, 0x0d, 0xd800, 0xdc00, 0xfeff), fc.nat(0xffff));
  const text = fc.string({ unit: codeUnit.map((code) => String.fromCharCode(code)) });
  const fields = fc.record({
    name: text.map((suffix) => `A${suffix}`),
    note: text,
    address: text,
    externalId: text,
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.integer({ min: -1e9, max: 1e9 }).map((value) => value / 7e6),
  });

  await fc.assert(
    fc.asyncProperty(fields, async (overrides) => {
      const place = parsePlaceEntry(createPlace(overrides));
      await saveRecords([place]);
      expect(await placeRepository.getPlace(place.id)).toEqual(place);
    }),
    { seed: 1, numRuns: 300 },
  );
});
