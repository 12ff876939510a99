import { createPlace, LISBON } from '../../../test/support/factories';
import { getDistanceM } from '../geo';
import { buildCircleFeatures, buildPinFeatures, convertFromLngLat } from './features';

function buildPin(overrides) {
  return buildPinFeatures([createPlace({ ...LISBON, ...overrides })]).features[0];
}

test('a pin has its longitude first', () => {
  expect(buildPin({}).geometry.coordinates).toEqual([LISBON.lng, LISBON.lat]);
});

test.each(['Café Ñandú', 'Эрмитаж', '浅草寺', 'خان الخليلي', 'วัดโพธิ์'])(
  'the label keeps the name %s',
  (name) => {
    expect(buildPin({ name }).properties.label).toBe(name);
  },
);

test.each(['Taj🍹', 'Tajताज'])('the label of %s omits what MapLibre cannot draw', (name) => {
  expect(buildPin({ name }).properties.label).toBe('Taj');
});

test('a longitude on a repeated copy of the world is wrapped', () => {
  expect(convertFromLngLat([190, 10])).toEqual({ lat: 10, lng: -170 });
});

test.each([LISBON, { lat: 78.2, lng: 15.6 }, { lat: -16.8, lng: 179.999 }])(
  'a circle at $lat, $lng has the given radius',
  (center) => {
    const [ring] = buildCircleFeatures(center, 500).features[0].geometry.coordinates;

    const errorsM = ring.map((vertex) =>
      Math.abs(getDistanceM(center, convertFromLngLat(vertex)) - 500),
    );

    expect(Math.max(...errorsM)).toBeLessThan(1);
  },
);
