import { findCountry, getCountry, searchCountries } from './country';

test('a country has its flag emoji', () => {
  expect(getCountry('SG')).toMatchObject({ name: 'Singapore', flag: '🇸🇬' });
});

test.each([
  ['uk', 'GB'],
  ['oman', 'OM'],
  ['turkey', 'TR'],
  ['cote', 'CI'],
  ['ger', 'DE'],
  ['saint lu', 'LC'],
  ['The Bahamas', 'BS'],
])('the first result for "%s" is %s', (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});

test.each([
  ['Bosnia and Herzegovina', 'BA'],
  ['Trinidad & Tobago', 'TT'],
  ['St Lucia', 'LC'],
  ['Saint Vincent and the Grenadines', 'VC'],
  ['The Netherlands', 'NL'],
  ['Guinea Bissau', 'GW'],
  ['Myanmar', 'MM'],
  ['U.S.A.', 'US'],
  ['ST', 'ST'],
])('"%s" names the country %s', (text, expectedCode) => {
  expect(findCountry(text).code).toBe(expectedCode);
});
