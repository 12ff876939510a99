import { createPlace } from '../../../test/support/factories';
import { DEFAULT_PLACE_FILTER, filterEntries } from './placeFilter';
import { EMPTY_PLACE_INDEX, updatePlaceIndex } from './placeIndex';

const { entries } = updatePlaceIndex(EMPTY_PLACE_INDEX, [
  createPlace({
    name: 'Café Luitpold',
    category: 'cafe',
    address: 'Brienner Straße 11',
    countryCode: 'DE',
  }),
  createPlace({
    name: 'Noodle Bar',
    category: 'restaurant',
    note: 'Try the laksa',
    countryCode: 'SG',
  }),
  createPlace({ name: 'Night Owl (100%)', category: 'bar', visited: true }),
]);

function getMatchingNames(filter) {
  return filterEntries(entries, { ...DEFAULT_PLACE_FILTER, ...filter }).map(
    ({ place }) => place.name,
  );
}

test.each([
  ['the name', 'CAFE luit', 'Café Luitpold'],
  ['the address', 'strasse', 'Café Luitpold'],
  ['the note', 'laksa', 'Noodle Bar'],
  ['the country name', 'germany', 'Café Luitpold'],
  ['several fields in any order', ' singapore  laksa noodle ', 'Noodle Bar'],
  ['fields that commas separate', 'Brienner Straße 11, Germany', 'Café Luitpold'],
  ['punctuation as plain text', '(100%', 'Night Owl (100%)'],
])('a query matches %s', (_description, query, expectedName) => {
  expect(getMatchingNames({ query })).toEqual([expectedName]);
});

test('every query word must match', () => {
  expect(getMatchingNames({ query: 'laksa germany' })).toEqual([]);
});

test('selected categories are combined', () => {
  expect(getMatchingNames({ categories: ['bar', 'cafe'] })).toEqual([
    'Café Luitpold',
    'Night Owl (100%)',
  ]);
});

test('showVisited=false removes visited places', () => {
  expect(getMatchingNames({ showVisited: false })).toEqual(['Café Luitpold', 'Noodle Bar']);
});
