import {
  formatInteger,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type UnitSystem,
} from '../formatting/format';
import type { MapCamera } from './camera';
import { getMetersPerPoint } from './mercator';

const MAX_WIDTH = 88;
const ROUND_MULTIPLIERS = [5, 2];

const UNITS = {
  metric: { small: { symbol: 'm', lengthM: 1 }, large: { symbol: 'km', lengthM: 1000 } },
  imperial: {
    small: { symbol: 'ft', lengthM: METERS_PER_FOOT },
    large: { symbol: 'mi', lengthM: METERS_PER_MILE },
  },
};

/** Returns the longest round distance that fits the bar, and its width in points. */
export function getScaleBar(
  { center, zoom }: MapCamera,
  unitSystem: UnitSystem,
): { label: string; width: number } {
  const maxDistanceM = MAX_WIDTH * getMetersPerPoint(center.lat, zoom);
  const { small, large } = UNITS[unitSystem];
  const unit = maxDistanceM >= large.lengthM ? large : small;
  const maxDistance = maxDistanceM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance =
    magnitude *
    (ROUND_MULTIPLIERS.find((multiplier) => multiplier * magnitude <= maxDistance) ?? 1);
  return {
    label: `${formatInteger(distance)} ${unit.symbol}`,
    width: Math.round((MAX_WIDTH * distance) / maxDistance),
  };
}
