import { CATEGORIES } from '../../src/constants/categories';
import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '../../src/constants/limits';
import { hasActiveReminder, normalizePlaceFields, placeSchema } from '../../src/domain/place';
import { generatePlaces } from './generatePlaces';
import { GEOCODER_RECORDS } from './geocoderRecords';
import { createLongNamePlaces } from './longNamePlaces';
import { createSamplePlaces } from './samplePlaces';

const NOW = new Date('2027-01-08T12:00:00.000Z');

test('the sample places have the totals that browser tests rely on', () => {
  const places = createSamplePlaces(NOW);

  expect({
    placeCount: new Set(places.map((place) => place.id)).size,
    countryCount: new Set(places.map((place) => place.countryCode)).size,
    visitedCount: places.filter((place) => place.visited).length,
    reminderCount: places.filter(hasActiveReminder).length,
  }).toEqual({ placeCount: 24, countryCount: 6, visitedCount: 7, reminderCount: 5 });
});

test.each([
  ['sample places', createSamplePlaces(NOW)],
  ['geocoder records', GEOCODER_RECORDS],
])('the %s cover every category', (_, records) => {
  expect(new Set(records.map((record) => record.category))).toEqual(new Set(CATEGORIES));
});

test('the longest of the long names is at the limit', () => {
  const nameLengths = createLongNamePlaces(NOW).map((place) => place.name.length);

  expect(Math.max(...nameLengths)).toBe(NAME_MAX_LENGTH);
});

describe('generatePlaces', () => {
  const places = generatePlaces(2000, 1);

  test('one seed gives the same places', () => {
    expect(generatePlaces(50, 1)).toEqual(places.slice(0, 50));
  });

  test('another seed gives other places', () => {
    expect(generatePlaces(50, 2)).not.toEqual(places.slice(0, 50));
  });

  test('every place is valid and normalized', () => {
    expect(places.map((place) => placeSchema.parse(normalizePlaceFields(place)))).toEqual(places);
  });

  test('notes average 200 characters', () => {
    const totalLength = places.reduce((sum, place) => sum + place.note.length, 0);

    expect(totalLength / places.length).toBeCloseTo(200, -1);
  });

  test('1% of the notes are at the limit', () => {
    expect(places.filter((place) => place.note.length === NOTE_MAX_LENGTH)).toHaveLength(20);
  });
});
