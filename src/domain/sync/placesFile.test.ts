import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { createPhoto, createPlace, createTombstone } from '../../../test/support/factories';
import { buildPhotoEntry, buildPlaceEntry, parsePhotoEntry, parsePlaceEntry } from './fileEntries';
import { parsePlacesFile, serializePlacesFile } from './placesFile';

const FIXTURE_TEXT = readFileSync('test/fixtures/sync/places-v1.json', 'utf8');
const FIXTURE_PHOTO_ID = 'c3d94e10-2b7f-4a68-8d15-9f0e6b4a2001';

describe('the version 1 fixture', () => {
  const { file } = parsePlacesFile(FIXTURE_TEXT);

  test('yields its places and its tombstone', () => {
    expect(file.places.map(parsePlaceEntry)).toEqual([
      createPlace({
        id: '0b6f1c52-7a0e-4d3b-9c41-5e2a8f7d1001',
        name: 'Miradouro da Graça',
        note: 'Go at sunset.\nTram 28 stops around the corner 🚋',
        address: 'Calçada da Graça, Lisbon',
        lat: 38.7163,
        lng: -9.1316,
        countryCode: 'PT',
        photoId: FIXTURE_PHOTO_ID,
        visited: true,
        visitedAt: '2027-01-03T17:30:00.000Z',
        remind: true,
        remindRadiusM: 300,
        source: 'search',
        externalId: 'N1001',
        updatedAt: '2027-01-03T17:30:00.000Z',
      }),
      createPlace({ id: '5d2e8a94-1c63-4f07-b2d8-7a9c3e5f1002', category: 'restaurant' }),
      createTombstone({
        id: '9a47b3c8-6e15-4b92-a3f0-2d8c1e6b1003',
        updatedAt: '2027-01-02T09:00:00.000Z',
      }),
    ]);
  });

  test('yields its photo', () => {
    expect(file.photos.map(parsePhotoEntry)).toEqual([
      createPhoto({ id: FIXTURE_PHOTO_ID, bytes: 284113 }),
    ]);
  });

  test('is serialized with the same content, sorted by id', () => {
    const text = serializePlacesFile({
      places: file.places.map(parsePlaceEntry).map(buildPlaceEntry).reverse(),
      photos: file.photos.map(parsePhotoEntry).map(buildPhotoEntry),
    });

    expect(JSON.parse(text)).toEqual(JSON.parse(FIXTURE_TEXT));
  });

  test('parses the same with a byte-order mark, indentation and CRLF', () => {
    const indentedText = JSON.stringify(JSON.parse(FIXTURE_TEXT), null, 2).replace(/\n/g, '\r\n');

    expect(parsePlacesFile(`\uFEFF${indentedText}\r\n`)).toEqual({ file });
  });

  test('is corrupt when truncated at any length', () => {
    const text = serializePlacesFile(file);

    for (let length = 0; length < text.length; length++) {
      expect(parsePlacesFile(text.slice(0, length))).toEqual({ errorCode: 'corruptFile' });
    }
  });
});

test.each([
  ['{"format":"someplace","version":1,"places":{},"photos":[]}', 'corruptFile'],
  ['{"format":"someplace","version":2,"records":[]}', 'newerVersion'],
  ['{"format":"someplace","version":10,"pla', 'newerVersion'],
  ['\n<!DOCTYPE html><title>Sign in</title>', 'htmlResponse'],
  ['{"places":[],"photos":[]}', 'foreignFile'],
  ['[]', 'foreignFile'],
  ['null', 'foreignFile'],
  ['name,lat,lng', 'foreignFile'],
])('%j is classified as %s', (text, errorCode) => {
  expect(parsePlacesFile(text)).toEqual({ errorCode });
});

test('any text yields a file or an error code', () => {
  const mutatedFixture = fc
    .tuple(fc.nat(FIXTURE_TEXT.length), fc.nat(20), fc.string({ unit: 'binary' }))
    .map(
      ([index, deleteCount, insertion]) =>
        FIXTURE_TEXT.slice(0, index) + insertion + FIXTURE_TEXT.slice(index + deleteCount),
    );

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), mutatedFixture), (text) => {
      expect(Object.keys(parsePlacesFile(text)).join()).toMatch(/^(file|errorCode)$/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
