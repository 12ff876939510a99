import { getScaleBar } from './scaleBar';

test.each([
  [0, 14, 'metric', { label: '200 m', width: 42 }],
  [60, 14, 'metric', { label: '200 m', width: 84 }],
  [0, 1, 'metric', { label: '2,000 km', width: 51 }],
  [0, 14, 'imperial', { label: '1,000 ft', width: 64 }],
  [0, 10, 'imperial', { label: '2 mi', width: 42 }],
])('at latitude %d and zoom %d, the %s scale bar is %j', (lat, zoom, unitSystem, expected) => {
  expect(getScaleBar({ center: { lat, lng: 0 }, zoom }, unitSystem)).toEqual(expected);
});
