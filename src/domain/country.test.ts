import { getCountry, searchCountries } from './country';

test('a country has its flag emoji', () => {
  expect(getCountry('SG')).toMatchObject({ name: 'Singapore', flag: '🇸🇬' });
});

test.each([
  ['uk', 'GB'],
  ['oman', 'OM'],
  ['turkey', 'TR'],
  ['cote', 'CI'],
  ['ger', 'DE'],
])('the first result for "%s" is %s', (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});
