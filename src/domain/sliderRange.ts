import { clampNumber, roundToDecimals } from './numbers';

// Removes the binary rounding error of a fractional step: 0.85 + 0.05 * 6 is not 1.15.
const VALUE_DECIMAL_COUNT = 6;

export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

/** Returns the step of the range that is nearest to `value`. */
export function snapToStep(value: number, { min, max, step }: SliderRange): number {
  const stepIndex = Math.round((value - min) / step);
  return clampNumber(roundToDecimals(min + stepIndex * step, VALUE_DECIMAL_COUNT), min, max);
}

/** Returns the position of `value` along the track, from 0 to 1. */
export function getTrackFraction(value: number, { min, max }: SliderRange): number {
  return clampNumber((value - min) / (max - min), 0, 1);
}

export function getValueAtFraction(fraction: number, range: SliderRange): number {
  return snapToStep(range.min + fraction * (range.max - range.min), range);
}
