import fc from 'fast-check';

import { formatCoordinates } from '../formatting/format';
import { parseCoordinatePair, parseDegrees } from './coordinateText';

test.each([
  '-33.8568 151.2153',
  '-33.8568,151.2153',
  '-33,8568 151,2153',
  '-33,8568,151,2153',
  '[-33.8568,\t+151.2153]',
  '-33.8568°, 151.2153°',
  '33.8568° S, 151.2153° E',
  '33,8568° s 151,2153° e',
  'S33.8568 E151.2153',
  '151.2153E 33.8568S',
  'S 33° 51.408 E 151° 12.918',
  '33 51 24.5 S 151 12 55.1 E',
  '33°51′24.5″S 151°12′55.1″E',
  '33º 51’ 24,5” S, 151º 12’ 55,1” E',
  `33°51'24.5"S151°12'55.1"E`,
  'Lat: -33.8568, Long: 151.2153',
  '\u200E-33.8568, 151.2153',
])('%j is a coordinate pair', (text) => {
  expect(parseCoordinatePair(text)).toEqual({
    lat: expect.closeTo(-33.8568, 4),
    lng: expect.closeTo(151.2153, 4),
  });
});

test.each([
  ['one number', '48.8584'],
  ['three numbers', '48.8584, 2.2945, 35'],
  ['an ambiguous comma', '48,5,2'],
  ['the placeholder 0,0', '0.0, 0.0'],
  ['a longitude above 180', '48.8584, 182.2945'],
  ['two latitudes', '48.8584 N, 2.2945 S'],
  ['minutes above 59', `48°61'N 2°17'E`],
])('text with %s is rejected', (_, text) => {
  expect(parseCoordinatePair(text)).toBeNull();
});

test('formatted coordinates parse to the same values', () => {
  const lat = fc.integer({ min: -9e6, max: -1 }).map((value) => value / 1e5);
  const lng = fc.integer({ min: -18e6, max: 18e6 }).map((value) => value / 1e5);

  fc.assert(
    fc.property(fc.record({ lat, lng }), (coordinates) => {
      expect(parseCoordinatePair(formatCoordinates(coordinates))).toEqual(coordinates);
    }),
    { seed: 1 },
  );
});

test.each([
  ['-0,125', -0.125],
  ['-1.25E-01', -0.125],
  ['-.125', -0.125],
  [`0°07'30"W`, -0.125],
  [`0°07'30"S`, NaN],
  ['', NaN],
])('the longitude %j is %d', (text, expected) => {
  expect(parseDegrees(text, 'lng')).toBe(expected);
});
