import fc from 'fast-check';

import { createPlace, LISBON } from '../../../test/support/factories';
import * as duplicates from '../duplicates';
import { createSavedPlaceIndex } from './savedPlaceIndex';

test('the index agrees with isDuplicate for nearby places at any latitude', () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);

  fc.assert(
    fc.property(
      degrees(89),
      degrees(179),
      degrees(0.0005),
      degrees(0.002),
      (lat, lng, latOffset, lngOffset) => {
        const savedPlace = createPlace({ name: 'Café', lat, lng });
        const place = createPlace({ name: 'CAFE', lat: lat + latOffset, lng: lng + lngOffset });

        expect(createSavedPlaceIndex([savedPlace]).hasDuplicate(place)).toBe(
          duplicates.isDuplicate(savedPlace, place),
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('a lookup among 5,000 places of one name compares only the nearest', () => {
  const places = Array.from({ length: 5000 }, (_, index) =>
    createPlace({ lat: 10, lng: index / 100 }),
  );
  const isDuplicate = jest.spyOn(duplicates, 'isDuplicate');

  createSavedPlaceIndex(places).hasDuplicate(places.at(-1));

  expect(isDuplicate).toHaveBeenCalledTimes(1);
});

test.each([
  ['the same name, both without coordinates', {}, {}, true],
  [
    'the same name and address',
    { ...LISBON, address: '1 Quay, Lisbon' },
    { address: '1 quay Lisbon' },
    true,
  ],
  ['only the name of a located place', LISBON, {}, false],
  ['another country', { countryCode: 'PT' }, { countryCode: 'SG' }, false],
  ['another externalId', { externalId: 'google:1' }, { externalId: 'google:2' }, false],
])('an unlocated place with %s (%j, %j) is a duplicate: %s', (_, savedFields, fields, expected) => {
  const index = createSavedPlaceIndex([createPlace(savedFields)]);

  expect(index.hasDuplicate(createPlace(fields))).toBe(expected);
});
