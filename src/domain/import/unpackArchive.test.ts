import { buildZip, parseFixture, readImportFixture } from '../../../test/support/importFiles';
import { createByteSource } from '../byteSource';
import { parseImportFile } from './parseImportFile';

const MEGABYTE = 1024 * 1024;
const KML = readImportFixture('bookmarks.kml');

function parseZip(files) {
  return parseImportFile('export.zip', buildZip(files));
}

test.each([
  ['a KMZ', { 'doc.kml': KML, 'images/icon-1.png': 'image' }],
  ['a KMZ inside a zip', { 'Takeout/My Maps/Kyoto.kmz': buildZip({ 'doc.kml': KML }) }],
  ['a zip from macOS', { 'doc.kml': KML, '__MACOSX/._doc.kml': '\0\x05' }],
])('%s gives the same result as its KML', async (_, files) => {
  expect(await parseZip(files)).toEqual(await parseFixture('bookmarks.kml'));
});

test('the places in both files of a Mapstr zip are imported once', async () => {
  const { places } = await parseZip({
    'mapstr.csv':
      'name,address,icon,userComment,tags\nCafé de Flore,"172 Boulevard Saint-Germain, 75006 Paris, France",cafe,Hot chocolate,To try',
    'mapstr.geojson': readImportFixture('mapstr.geojson'),
  });

  expect(places).toMatchObject([{ lat: 48.8541, note: 'Hot chocolate\nTags: To try' }]);
});

test('a Takeout list row and the starred place with its id become one place', async () => {
  const { places } = await parseZip({
    'Takeout/Saved/Want to go.csv':
      'Title,Note,URL\nRijksmuseum,Book ahead,https://www.google.com/maps/place/Rijksmuseum/data=!4m2!3m1!1s0x1:0x7d1',
    'Takeout/Maps (your places)/Saved Places.json': readImportFixture('takeout-new.json'),
  });

  expect(places.filter(({ name }) => name === 'Rijksmuseum')).toMatchObject([
    { lat: 52.36, note: expect.stringContaining('Book ahead\nList: Want to go') },
  ]);
});

test('an unreadable file is reported beside the places of the other files', async () => {
  expect(
    await parseZip({ 'a/broken.json': '{', 'mapstr.geojson': readImportFixture('mapstr.geojson') }),
  ).toMatchObject({
    places: [{ name: 'Café de Flore' }],
    skippedEntries: [
      { name: 'broken.json', reason: 'unreadableFile', detail: expect.stringContaining('damaged') },
    ],
  });
});

test('a zip without place files is refused', async () => {
  await expect(parseZip({ 'photo.jpg': 'image' })).rejects.toMatchObject({ code: 'noPlaceFiles' });
});

test('an incomplete zip is refused', async () => {
  const bytes = buildZip({ 'doc.kml': KML }).subarray(0, 200);

  await expect(parseImportFile('map.kmz', bytes)).rejects.toMatchObject({ code: 'damaged' });
});

test('place files that unpack to more than 50 MB in total are refused', async () => {
  const content = new Uint8Array(26 * MEGABYTE);
  const bytes = buildZip({ 'first.csv': content, 'second.csv': content }, { level: 0 });

  await expect(parseImportFile('export.zip', bytes)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('photos in a zip are not read', async () => {
  const source = createByteSource(
    buildZip({ 'photo.jpg': new Uint8Array(51 * MEGABYTE), 'doc.kml': KML }, { level: 0 }),
  );
  const readBytes = jest.spyOn(source, 'readBytes');

  await parseImportFile('export.zip', source);

  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBeLessThan(MEGABYTE);
});
