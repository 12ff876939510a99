import type { Coordinates } from '../geo';

// Longer than any pair in degree notation. It bounds the work on pasted prose.
const MAX_TEXT_LENGTH = 100;
const ZERO_TOLERANCE_DEGREES = 1e-6;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Groups: hemisphere prefix, sign, degrees, degree sign, minutes, seconds, hemisphere suffix. */
const ANGLE_PATTERN = new RegExp(
  `^([NSEW])? ?([+-])?(${NUMBER})( ?°)?(?:(?:(?<=°) ?| )(${NUMBER})'?(?:(?:(?<=') ?| )(${NUMBER})"?)?)? ?([NSEW])?$`,
);
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const SEPARATOR_PATTERN = / ?[,;] ?| |(?<=[NS])(?=\d)/g;
const LABELED_PAIR_PATTERN = /^LAT(?:ITUDE)?[ :=]+(.+?)[ ,;]+(?:LNG|LON|LONG|LONGITUDE)[ :=]+(.+)$/;

type Axis = keyof Coordinates;

interface Angle {
  degrees: number;
  /** Null unless the text has a hemisphere letter. */
  axis: Axis | null;
}

/** Replaces the typographic variants that web pages and phone keyboards produce. */
function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[，、]/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle(normalizedText: string): Angle | null {
  const match = ANGLE_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, prefix, sign, degrees, degreeSign, minutes, seconds, suffix] = match;
  const hemisphere = prefix ?? suffix;
  if (prefix && suffix) return null;
  if (minutes && !hemisphere && !degreeSign) return null;
  // Only the last component has a fraction, so "48.8° 2.3" is two angles.
  if (minutes && !Number.isInteger(parseDecimal(degrees))) return null;
  if (parseDecimal(minutes) >= 60 || parseDecimal(seconds) > 60) return null;

  const magnitude =
    parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  const axis = hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lng';
  return { degrees: isNegative ? -magnitude : magnitude, axis: hemisphere ? axis : null };
}

function combineAngles(first: Angle, second: Angle): Coordinates | null {
  if (first.axis === 'lng' && second.axis === 'lat') {
    return { lat: second.degrees, lng: first.degrees };
  }
  const isLatitudeFirst = first.axis === 'lat' && second.axis === 'lng';
  const hasNoHemispheres = first.axis === null && second.axis === null;
  return isLatitudeFirst || hasNoHemispheres ? { lat: first.degrees, lng: second.degrees } : null;
}

/**
 * Returns each reading of `text` as two angles, without a range check. A comma or a space can also
 * be part of an angle, so every occurrence is tried as the separator.
 */
function findCandidatePairs(text: string): Coordinates[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const pairText = normalizeSymbols(text)
    .replace(/[.,;]$/, '')
    .replace(/^[([] ?(.*?) ?[)\]]$/, '$1')
    .replace(LABELED_PAIR_PATTERN, '$1; $2');
  // "7 11" is a name.
  if (/^\d+ \d+$/.test(pairText)) return [];

  return [...pairText.matchAll(SEPARATOR_PATTERN)].flatMap((separator) => {
    const first = parseAngle(pairText.slice(0, separator.index));
    const second = parseAngle(pairText.slice(separator.index + separator[0].length));
    return (first && second && combineAngles(first, second)) ?? [];
  });
}

/** Returns null for NaN, an out-of-range value, or 0,0, which exports use for "unknown". */
export function validateCoordinates(lat: number, lng: number): Coordinates | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  const isPlaceholder =
    Math.abs(lat) < ZERO_TOLERANCE_DEGREES && Math.abs(lng) < ZERO_TOLERANCE_DEGREES;
  return isInRange && !isPlaceholder ? { lat, lng } : null;
}

/** True for any two angles, including those that `parseCoordinatePair` rejects. */
export function hasCoordinateSyntax(text: string): boolean {
  return findCandidatePairs(text).length > 0;
}

/** Parses "latitude, longitude" in decimal or degree notation. Ambiguous text gives null. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const [pair, otherPair] = findCandidatePairs(text);
  return pair && !otherPair ? validateCoordinates(pair.lat, pair.lng) : null;
}

/** Parses one latitude or longitude. Returns NaN unless `text` is an angle on `axis`. */
export function parseDegrees(text: string, axis: Axis): number {
  if (text.length > MAX_TEXT_LENGTH) return NaN;
  if (DECIMAL_PATTERN.test(text.replace(',', '.'))) return parseDecimal(text);
  const angle = parseAngle(normalizeSymbols(text));
  return angle && (angle.axis ?? axis) === axis ? angle.degrees : NaN;
}
