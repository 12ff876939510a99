import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';

import {
  buildFeature,
  buildGeoJson,
  buildZip,
  parseFixture,
  parseText,
  readImportFixture,
} from '../../../test/support/importFiles';
import { ImportError } from './importError';
import { buildImportedRecord } from './importReview';
import { parseImportFile } from './parseImportFile';

const NO_COORDINATES = { lat: null, lng: null };

const EXPECTED_PLACES = {
  'takeout-old.json': [
    {
      name: 'Torre de Belém',
      lat: 38.6916,
      lng: -9.216,
      countryCode: 'PT',
      createdAt: '2021-05-02T09:00:00.000Z',
    },
    { name: 'Victoria Peak', lat: 22.2759, lng: 114.1455, countryCode: 'HK' },
  ],
  'takeout-new.json': [
    { name: 'Rijksmuseum', address: 'Museumstraat 1, Amsterdam', externalId: 'google:2001' },
    {
      name: expect.stringMatching(/^Pin at/),
      lat: 64.1417,
      lng: -21.9266,
      countryCode: 'IS',
      note: '',
    },
    { name: 'Mercado de San Miguel', ...NO_COORDINATES, externalId: 'google:2002' },
  ],
  'takeout-list.csv': [
    {
      name: 'Aida',
      ...NO_COORDINATES,
      note: 'Apricot cake,\nclosed early on Sundays\nList: takeout-list\nhttps://www.google.com/maps/place/Aida/data=!4m2!3m1!1s0x1:0xbb9',
    },
    { name: 'Aida', ...NO_COORDINATES },
    { name: 'Dropped pin', lat: 48.2166, lng: 16.3959 },
  ],
  'takeout-list-german.csv': [
    { name: 'Elbphilharmonie', note: expect.stringMatching(/^Plaza am Abend\n/) },
  ],
  'mapstr.geojson': [
    {
      name: 'Café de Flore',
      category: 'cafe',
      countryCode: 'FR',
      note: 'Hot chocolate\nTags: To try',
    },
  ],
  'bookmarks.kml': [{ name: '伏見稲荷大社', countryCode: 'JP', note: 'Go early\nBring water' }],
  'favorites.gpx': [
    {
      name: 'Maxwell Food Centre',
      category: 'restaurant',
      countryCode: 'SG',
      address: '1 Kadayanallur St',
    },
    { name: expect.stringMatching(/^Pin at/), category: null, countryCode: 'PR' },
  ],
  'spreadsheet.csv': [
    { name: 'Café Sperl', category: 'cafe', lat: 48.1997, lng: 16.3611, note: 'Billiards' },
    { name: '=Equal Parts', category: 'bar', ...NO_COORDINATES },
  ],
};

test.each(Object.entries(EXPECTED_PLACES))('%s gives its places', async (fileName, expected) => {
  expect((await parseFixture(fileName)).places).toMatchObject(expected);
});

test.each([
  ['favorites.gpx', 'favorites.gpx.xml'],
  ['mapstr.geojson', 'attachment.bin'],
  ['spreadsheet.csv', 'PLACES.TXT'],
])('%s is also read under the name %s', async (fixtureName, fileName) => {
  const result = await parseImportFile(fileName, readImportFixture(fixtureName));

  expect(result).toEqual(await parseFixture(fixtureName));
});

test.each([
  ['empty.csv', 'empty', new Uint8Array()],
  ['blank.json', 'empty', strToU8('\n')],
  ['windows-1252.csv', 'notUtf8', Buffer.from('Name\nCafé', 'latin1')],
  ['utf-16.csv', 'notUtf8', Buffer.from('Name\nBar', 'utf16le')],
  ['photo.jpg', 'unsupported', Uint8Array.of(0xff, 0xd8, 0xff)],
  ['page.html', 'unsupported', strToU8('<html></html>')],
  ['Records.json', 'unsupported', strToU8('{"locations":[]}')],
  ['trip.xlsx', 'workbook', buildZip({ 'xl/workbook.xml': '<workbook/>' })],
])('%s is refused with the code %s', async (fileName, code, bytes) => {
  await expect(parseImportFile(fileName, bytes)).rejects.toMatchObject({ code });
});

test.each(['takeout-new.json', 'bookmarks.kml', 'favorites.gpx'])(
  '%s is refused wherever it is cut off',
  async (fileName) => {
    const text = strFromU8(readImportFixture(fileName)).trim();

    for (let length = 0; length < text.length; length += 1) {
      await expect(parseText(fileName, text.slice(0, length))).rejects.toThrow(ImportError);
    }
  },
);

test('a file above 50 MB is refused without being read', async () => {
  const readBytes = jest.fn(async (_, length) => new Uint8Array(length));

  const result = parseImportFile('large.json', { size: 50 * 1024 * 1024 + 1, readBytes });

  await expect(result).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readBytes.mock.calls).toEqual([[0, 4]]);
});

test.each([
  ['places.csv', () => `Name\n${'Bar\n'.repeat(50_001)}`],
  ['places.json', () => buildGeoJson(Array(50_001).fill({}))],
  ['places.kml', () => `<kml>${'<Placemark></Placemark>'.repeat(50_001)}</kml>`],
  ['places.gpx', () => `<gpx>${'<wpt lat="1" lon="1"/>'.repeat(50_001)}</gpx>`],
])('%s with 50,001 places is refused', async (fileName, buildText) => {
  await expect(parseText(fileName, buildText())).rejects.toMatchObject({ code: 'tooManyPlaces' });
});

describe('gives storable places or an ImportError', () => {
  const fixtureName = fc.constantFrom(...Object.keys(EXPECTED_PLACES));
  const options = { seed: 1, numRuns: 400 };

  async function expectTypedOutcome(fileName, bytes) {
    const outcome = await parseImportFile(fileName, bytes).catch((error) => error);
    if (outcome instanceof ImportError) return;
    expect(outcome).toHaveProperty('places');
    for (const place of outcome.places) {
      const record = buildImportedRecord(
        place,
        crypto.randomUUID(),
        'bar',
        '2027-01-01T10:00:00.000Z',
      );
      expect([record.lat, record.lng]).not.toEqual([0, 0]);
    }
  }

  test('for any bytes', () =>
    fc.assert(fc.asyncProperty(fixtureName, fc.uint8Array(), expectTypedOutcome), options));

  test('for any edit of a valid file', () =>
    fc.assert(
      fc.asyncProperty(
        fixtureName,
        fc.nat(),
        fc.nat(30),
        fc.string(),
        (fileName, position, deleteCount, insertion) => {
          const text = strFromU8(readImportFixture(fileName));
          const index = position % text.length;
          return expectTypedOutcome(
            fileName,
            strToU8(text.slice(0, index) + insertion + text.slice(index + deleteCount)),
          );
        },
      ),
      options,
    ));

  test('for any value in a feature', () => {
    const key = fc.constantFrom(
      'name',
      'location',
      'tags',
      'date',
      'url',
      'address',
      'someplaceId',
    );
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
    return fc.assert(
      fc.asyncProperty(
        fc.dictionary(key, value),
        fc.array(fc.oneof(value, fc.double())),
        (properties, coordinates) =>
          expectTypedOutcome(
            'places.json',
            strToU8(buildGeoJson([buildFeature(properties, coordinates), properties.name])),
          ),
      ),
      options,
    );
  });

  test('for any changed byte of a zip', () => {
    const archive = buildZip(
      { 'doc.kml': readImportFixture('bookmarks.kml') },
      { mtime: '2027-01-01' },
    );
    return fc.assert(
      fc.asyncProperty(fc.nat(archive.length - 1), fc.nat(255), (index, value) =>
        expectTypedOutcome('map.kmz', archive.with(index, value)),
      ),
      options,
    );
  });
});
