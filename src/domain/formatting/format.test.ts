import { formatCount, formatDistance } from './format';

test.each([
  [347, 'metric', '350 m'],
  [998, 'metric', '1 km'],
  [1840, 'metric', '1.8 km'],
  [11_150_400, 'metric', '11,150 km'],
  [200, 'imperial', '660 ft'],
  [1000, 'imperial', '0.6 mi'],
])('%i m in %s units is %s', (distanceM, unitSystem, expected) => {
  expect(formatDistance(distanceM, unitSystem)).toBe(expected);
});

test.each([
  [1, '1 place'],
  [5000, '5,000 places'],
])('a count of %i is "%s"', (count, expected) => {
  expect(formatCount(count, 'place')).toBe(expected);
});
