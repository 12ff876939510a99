import { getTrackFraction, snapToStep } from './sliderRange';

const RANGE = { min: 0.85, max: 1.5, step: 0.05 };

test('every fractional step is an exact decimal', () => {
  const expectedValues = Array.from({ length: 14 }, (_, index) => (85 + 5 * index) / 100);

  expect(expectedValues.map((value) => snapToStep(value + 0.02, RANGE))).toEqual(expectedValues);
});

test('a value outside the range is drawn at the end of the track', () => {
  expect([getTrackFraction(0.5, RANGE), getTrackFraction(3, RANGE)]).toEqual([0, 1]);
});
