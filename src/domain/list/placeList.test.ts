import { generatePlaces } from '../../../dev/data/generatePlaces';
import { createPlace, createTombstone, LISBON, offsetNorth } from '../../../test/support/factories';
import { EMPTY_PLACE_INDEX, updatePlaceIndex } from './placeIndex';
import { buildPlaceList, countPlaces, createEntrySorter } from './placeList';

function createEntries(placeOverrides) {
  return updatePlaceIndex(EMPTY_PLACE_INDEX, placeOverrides.map(createPlace)).entries;
}

function getItemLabels(placeOverrides, sortOrder, position = null) {
  const sortedEntries = createEntrySorter(sortOrder, position)(createEntries(placeOverrides));
  return buildPlaceList(sortedEntries, sortOrder).items.map((item) =>
    item.type === 'row'
      ? item.place.name
      : `${item.country?.code ?? 'unknown'}: ${item.placeCount}`,
  );
}

test('sections are ordered by country name, with the unknown country last', () => {
  const places = [null, 'CH', 'ZW', 'DE', 'AX'].map((countryCode) => ({ name: 'x', countryCode }));

  const sectionLabels = getItemLabels(places, 'country').filter((label) => label !== 'x');

  expect(sectionLabels).toEqual(['AX: 1', 'DE: 1', 'CH: 1', 'ZW: 1', 'unknown: 1']);
});

test('names within a section are ordered without case or accents', () => {
  const places = ['Zoo', 'élan', 'Bar'].map((name) => ({ name, countryCode: 'FR' }));

  expect(getItemLabels(places, 'country')).toEqual(['FR: 3', 'Bar', 'élan', 'Zoo']);
});

test('the nearest order puts places without coordinates last', () => {
  const places = [
    { name: 'A unlocated' },
    { name: 'Far', ...offsetNorth(LISBON, 900) },
    { name: 'Near', ...offsetNorth(LISBON, -100) },
  ];

  expect(getItemLabels(places, 'nearest', LISBON)).toEqual(['Near', 'Far', 'A unlocated']);
});

test('the newest order uses createdAt', () => {
  const places = [
    { name: 'First', createdAt: '2026-01-01T00:00:00.000Z' },
    { name: 'Second', createdAt: '2026-06-01T00:00:00.000Z' },
  ];

  expect(getItemLabels(places, 'newest')).toEqual(['Second', 'First']);
});

test('the unknown country is not counted as a country', () => {
  const entries = createEntries([{ countryCode: 'PT' }, { countryCode: 'PT', visited: true }, {}]);

  expect(countPlaces(entries)).toEqual({ placeCount: 3, countryCount: 1, visitedCount: 1 });
});

test.each(['nearest', 'newest'])(
  'after a change, a %s sorter gives the order of a new one',
  (sortOrder) => {
    // Places of one import share their createdAt, and unlocated places share their distance.
    const places = generatePlaces(200, 1).map((place, index) =>
      index % 2 === 0
        ? place
        : { ...place, createdAt: '2026-01-01T00:00:00.000Z', lat: null, lng: null },
    );
    const index = updatePlaceIndex(EMPTY_PLACE_INDEX, places.slice(0, 150));
    const sortEntries = createEntrySorter(sortOrder, LISBON);
    sortEntries(index.entries);

    const { entries } = updatePlaceIndex(index, [
      createTombstone({ id: places[0].id }),
      { ...places[1], visited: true },
      { ...places[2], ...LISBON },
      ...places.slice(150),
    ]);

    expect(sortEntries(entries)).toEqual(createEntrySorter(sortOrder, LISBON)(entries));
  },
);
