import type { Coordinates } from '../geo';

export type UnitSystem = 'metric' | 'imperial';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns, for example, "1 place" or "5,000 places". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns, for example, "fingerprint, face unlock or passcode". */
export function formatList(items: string[], conjunction: 'and' | 'or'): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

function formatLargeUnit(value: number): string {
  return value < 10 ? String(Number(value.toFixed(1))) : formatInteger(value);
}

export function formatDistance(distanceM: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'imperial') {
    const feet = roundToTen(distanceM / METERS_PER_FOOT);
    return feet < 1000 ? `${feet} ft` : `${formatLargeUnit(distanceM / METERS_PER_MILE)} mi`;
  }
  const meters = roundToTen(distanceM);
  return meters < 1000 ? `${meters} m` : `${formatLargeUnit(distanceM / 1000)} km`;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
