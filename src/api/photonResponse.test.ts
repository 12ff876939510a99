import fc from 'fast-check';
import { ZodError } from 'zod';

import { parsePhotonResponse } from './photonResponse';

function createFeature(properties, coordinates = [-9.1, 38.7]) {
  return { geometry: { coordinates }, properties };
}

test('a feature becomes a search result', () => {
  const feature = createFeature({
    name: 'Tile Museum',
    street: 'Rua Nova',
    housenumber: '4',
    city: 'Lisbon',
    countrycode: 'PT',
    osm_key: 'tourism',
    osm_value: 'museum',
    osm_type: 'W',
    osm_id: 42,
  });

  expect(parsePhotonResponse({ features: [feature] })).toEqual([
    {
      name: 'Tile Museum',
      address: 'Rua Nova 4, Lisbon',
      lat: 38.7,
      lng: -9.1,
      countryCode: 'PT',
      category: 'museum',
      externalId: 'W42',
    },
  ]);
});

test('an address without a name is named after its street', () => {
  const feature = createFeature({ street: 'High Street', housenumber: '7', countrycode: 'GB' });

  expect(parsePhotonResponse({ features: [feature] })[0].name).toBe('7 High Street');
});

test('an invalid feature does not hide the valid ones', () => {
  const features = [
    null,
    createFeature({ name: 'Out of range' }, [0, 91]),
    createFeature({ name: 'Valid' }),
  ];

  expect(parsePhotonResponse({ features })).toMatchObject([{ name: 'Valid' }]);
});

test('a repeated OpenStreetMap object is returned once', () => {
  const feature = createFeature({ name: 'Tower', osm_type: 'W', osm_id: 1 });

  expect(parsePhotonResponse({ features: [feature, feature] })).toHaveLength(1);
});

test('the HTML of a captive portal is a typed error', () => {
  expect(() => parsePhotonResponse('<html>Sign in</html>')).toThrow(ZodError);
});

test('arbitrary properties give named results or none', () => {
  const key = fc.constantFrom('name', 'street', 'city', 'countrycode', 'osm_value', 'osm_id');
  const feature = fc.oneof(fc.jsonValue(), fc.dictionary(key, fc.jsonValue()).map(createFeature));

  fc.assert(
    fc.property(fc.array(feature), (features) => {
      expect(parsePhotonResponse({ features }).filter(({ name }) => !name.trim())).toEqual([]);
    }),
    { seed: 1 },
  );
});
