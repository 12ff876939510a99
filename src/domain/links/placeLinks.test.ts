import { createPlace, LISBON } from '../../../test/support/factories';
import { parseLocationText } from '../locationText';
import { buildMapsUrl, buildShareText } from './placeLinks';

test.each([
  ['geo', 'geo:0,0?q=38.716300,-9.131600(Fish%20%26%20Co%20%28%231%29)'],
  ['maps', 'maps://?ll=38.716300,-9.131600&q=Fish%20%26%20Co%20%28%231%29'],
])('a %s URL escapes the name', (scheme, expected) => {
  expect(buildMapsUrl(createPlace({ name: 'Fish & Co (#1)', ...LISBON }), scheme)).toBe(expected);
});

test('without coordinates the URL searches by name, address and country', () => {
  const place = createPlace({ name: 'Aida', address: 'Wien', countryCode: 'AT' });

  expect(buildMapsUrl(place, 'geo')).toBe('geo:0,0?q=Aida%2C%20Wien%2C%20Austria');
});

test('shared text has the name, address and a map link, but not the note', () => {
  const place = createPlace({ name: 'Graça', address: 'Lisbon', note: 'private', ...LISBON });

  expect(buildShareText(place)).toBe(
    'Graça\nhttps://www.openstreetmap.org/?mlat=38.71630&mlon=-9.13160&zoom=17\nLisbon',
  );
});

test('shared text without its line breaks parses to the name and coordinates', () => {
  const place = createPlace({ name: 'Graça', address: 'Calçada da Graça 12, Lisbon', ...LISBON });

  const pastedText = buildShareText(place).replaceAll('\n', ' ');

  expect(parseLocationText(pastedText)).toMatchObject({ name: 'Graça', ...LISBON });
});
