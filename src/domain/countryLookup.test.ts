import { lookUpCountryCode } from './countryLookup';

test.each([
  ['Paris', 'FR', 48.8584, 2.2945],
  ['Hong Kong', 'HK', 22.2759, 114.1455],
  ['San Juan', 'PR', 18.4708, -66.1239],
  ['Tenerife', 'ES', 28.27, -16.64],
  ['Ceuta', 'ES', 35.889, -5.32],
  ['Sevastopol', 'UA', 44.6, 33.52],
  ['Kyrenia', 'CY', 35.33, 33.32],
  ['Dakhla', 'EH', 23.7, -15.93],
  ['Marrakesh', 'MA', 31.63, -7.99],
  ['the mid-Atlantic', null, 30, -40],
])('the country of %s is %s', (_, expected, lat, lng) => {
  expect(lookUpCountryCode({ lat, lng })).toBe(expected);
});
