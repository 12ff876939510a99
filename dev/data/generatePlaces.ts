import { CATEGORIES } from '../../src/constants/categories';
import { NOTE_MAX_LENGTH, REMINDER_RADIUS_DEFAULT_M } from '../../src/constants/limits';
import { DAY_MS } from '../../src/constants/time';
import { roundToDecimals } from '../../src/domain/numbers';
import type { Place } from '../../src/domain/place';
import { createRandom, type Random } from './random';
import regions from './json/regions.json';

const LATEST_TIME_MS = Date.parse('2027-01-01T00:00:00.000Z');
const EARLIEST_TIME_MS = LATEST_TIME_MS - 1500 * DAY_MS;
const CITY_RADIUS_DEGREES = 0.06;
const COORDINATE_DECIMALS = 6;

const PHOTO_INTERVAL = 3;
const LONG_NOTE_INTERVAL = 100;
// With one note in 100 at NOTE_MAX_LENGTH, this gives a mean of 200 characters.
const SHORT_NOTE_MAX_LENGTH = 323;

const COORDINATES_PROBABILITY = 0.97;
const SEARCH_SOURCE_PROBABILITY = 0.7;
const VISITED_PROBABILITY = 0.25;
const REMINDER_PROBABILITY = 0.05;

const NOTE_PHRASES = [
  'Go early on a weekday.',
  'Book a table by the window.',
  'Cash only.',
  'Closed on Mondays.',
  'The entrance is around the back.',
  'Best at sunset.',
  'Ten minutes on foot from the station.',
  'Ask for the seasonal menu.',
];

const CITIES = regions.flatMap(({ cities, words }) =>
  cities.map((city) => ({ ...city, words, notePhrases: [...NOTE_PHRASES, ...words] })),
);

function generateName(random: Random, words: string[]): string {
  return Array.from({ length: random.nextInteger(2, 4) }, () => random.pickItem(words)).join(' ');
}

function generateNote(random: Random, phrases: string[], length: number): string {
  if (length === 0) return '';
  let note = '';
  while (note.length < length) note += `${random.pickItem(phrases)} `;
  return `${note.slice(0, length - 1)}.`;
}

/** The difference of two uniform values is densest at 0, so places cluster around `center`. */
function generateCoordinate(random: Random, center: number): number {
  const offset = (random.nextFloat() - random.nextFloat()) * CITY_RADIUS_DEGREES;
  return roundToDecimals(center + offset, COORDINATE_DECIMALS);
}

function generatePlace(random: Random, index: number): Place {
  const city = random.pickItem(CITIES);
  const isLocated = random.nextBoolean(COORDINATES_PROBABILITY);
  const isFromSearch = isLocated && random.nextBoolean(SEARCH_SOURCE_PROBABILITY);
  const visited = random.nextBoolean(VISITED_PROBABILITY);
  const createdAtMs = random.nextInteger(EARLIEST_TIME_MS, LATEST_TIME_MS);
  const updatedAt = new Date(random.nextInteger(createdAtMs, LATEST_TIME_MS)).toISOString();
  const hasLongNote = (index + 1) % LONG_NOTE_INTERVAL === 0;
  const noteLength = hasLongNote ? NOTE_MAX_LENGTH : random.nextInteger(0, SHORT_NOTE_MAX_LENGTH);

  return {
    id: random.nextUuid(),
    name: generateName(random, city.words),
    category: random.pickItem(CATEGORIES),
    note: generateNote(random, city.notePhrases, noteLength),
    address: `${random.pickItem(city.words)} ${random.nextInteger(1, 200)}, ${city.name}`,
    lat: isLocated ? generateCoordinate(random, city.lat) : null,
    lng: isLocated ? generateCoordinate(random, city.lng) : null,
    countryCode: city.countryCode,
    photoId: index % PHOTO_INTERVAL === 0 ? random.nextUuid() : null,
    visited,
    visitedAt: visited ? updatedAt : null,
    remind: isLocated && random.nextBoolean(REMINDER_PROBABILITY),
    remindRadiusM: REMINDER_RADIUS_DEFAULT_M,
    source: isFromSearch ? 'search' : 'manual',
    externalId: isFromSearch ? `generated-${index}` : null,
    createdAt: new Date(createdAtMs).toISOString(),
    updatedAt,
    deleted: false,
    syncedEtagRev: null,
  };
}

/**
 * Returns `count` places in mixed scripts, clustered around real cities. For one `seed`, a smaller
 * result is a prefix of a larger one. Every third place has a `photoId` without a row or a file.
 */
export function generatePlaces(count: number, seed: number): Place[] {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => generatePlace(random, index));
}
