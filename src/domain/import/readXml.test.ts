import { parseFixture, parseText } from '../../../test/support/importFiles';

const POINT = '<Point><coordinates>2.2945,48.8584</coordinates></Point>';

function parseKml(content) {
  return parseText(
    'map.kml',
    `<kml xmlns:mwm="https://omaps.app"><Document>${content}</Document></kml>`,
  );
}

async function parsePlacemark(content, folderName = 'Paris') {
  const { places } = await parseKml(
    `<Folder><name>${folderName}</name><Placemark><name>Aida</name>${content}</Placemark></Folder>`,
  );
  return places[0];
}

test('a KML line is skipped and reported', async () => {
  expect((await parseFixture('bookmarks.kml')).skippedEntries).toEqual([
    { name: 'Walk', reason: 'notPoint' },
  ]);
});

test('a KML network link is skipped and reported', async () => {
  const { skippedEntries } = await parseKml(
    '<NetworkLink><name>Trip</name><Link><href>https://example.org/map.kml</href></Link></NetworkLink>',
  );

  expect(skippedEntries).toEqual([{ name: 'Trip', reason: 'networkLink' }]);
});

test('a missing end tag is refused', async () => {
  const result = parseKml(
    '<Placemark><name>Aida</Placemark><Placemark><name>Demel</name></Placemark>',
  );

  await expect(result).rejects.toMatchObject({ code: 'damaged' });
});

test('a placemark with only an address has no coordinates', async () => {
  expect(await parsePlacemark('<address>Opernring 7</address>')).toMatchObject({
    address: 'Opernring 7',
    lat: null,
  });
});

test('the point of a placemark with several geometries is used', async () => {
  const line = '<LineString><coordinates>1,1 2,2</coordinates></LineString>';

  expect(await parsePlacemark(`<MultiGeometry>${line}${POINT}</MultiGeometry>`)).toMatchObject({
    lat: 48.8584,
  });
});

test('a KML point with decimal commas is skipped and reported', async () => {
  const { skippedEntries } = await parseKml(
    '<Placemark><name>Aida</name><Point><coordinates>2,29,48,85</coordinates></Point></Placemark>',
  );

  expect(skippedEntries).toEqual([{ name: 'Aida', reason: 'invalidCoordinates' }]);
});

test.each([
  ['a My Maps icon', '<styleUrl>#icon-1602-0288D1-nodesc</styleUrl>', 'Food'],
  [
    'an Organic Maps type',
    '<ExtendedData><mwm:featureTypes><mwm:value>tourism-guest_house</mwm:value></mwm:featureTypes></ExtendedData>',
    'Food',
  ],
  ['the folder name', '', 'Hotels in Paris'],
])('the category comes from %s', async (_, content, folderName) => {
  expect((await parsePlacemark(content + POINT, folderName)).category).toBe('hotel');
});

test.each([
  ['Go &lt;b&gt;early&lt;/b&gt;', 'Go early'],
  ['<![CDATA[<p>Tea &amp; cake</p><p>Cash</p>]]>', 'Tea & cake\nCash'],
  ['<![CDATA[<a href="https://example.org/">Menu</a>]]>', 'Menu (https://example.org/)'],
  ['<![CDATA[<style>p{}</style><img src="a.png"><br>Terrace]]>', 'Terrace'],
  ['<![CDATA[Ask for <the window> if < 4]]>', 'Ask for <the window> if < 4'],
  ['Fish & chips', 'Fish & chips'],
  ['Go <b>early</b> today', 'Go early today'],
])('the description %s becomes the note %j', async (description, expected) => {
  expect((await parsePlacemark(`<description>${description}</description>`)).note).toBe(expected);
});

test('the note keeps every column of a My Maps layer', async () => {
  const place = await parsePlacemark(`
    <description><![CDATA[description: Great<br>Must try: Duck]]></description>
    <ExtendedData>
      <Data name="description"><value>Great</value></Data>
      <Data name="Must try"><value>Duck</value></Data>
    </ExtendedData>`);

  expect(place.note).toBe('Great\nMust try: Duck');
});

test('a GPX track is skipped and reported', async () => {
  const { skippedEntries } = await parseText(
    'walk.gpx',
    '<gpx><trk><name>Walk</name><trkseg><trkpt lat="1" lon="1"/><trkpt lat="2" lon="2"/></trkseg></trk></gpx>',
  );

  expect(skippedEntries).toEqual([{ name: 'Walk', reason: 'notPoint' }]);
});

test('a waypoint with decimal commas keeps its precision', async () => {
  const { places } = await parseText('pins.gpx', '<gpx><wpt lat="48,8584" lon="2,2945"/></gpx>');

  expect(places).toMatchObject([{ lat: 48.8584, lng: 2.2945 }]);
});

test('a waypoint without a latitude is skipped and reported', async () => {
  const { skippedEntries } = await parseText(
    'pins.gpx',
    '<gpx><wpt lon="2"><name>Aida</name></wpt></gpx>',
  );

  expect(skippedEntries).toEqual([{ name: 'Aida', reason: 'invalidCoordinates' }]);
});

test('a file that ends at any point inside its root element is refused', async () => {
  const xml = `<kml id="1"><Placemark><name><![CDATA[Aida]]></name><open/>${POINT}</Placemark></kml>`;

  for (let length = '<kml '.length; length < xml.length - '>'.length; length += 1) {
    await expect(parseText('map.kml', xml.slice(0, length))).rejects.toMatchObject({
      code: 'damaged',
    });
  }
});

test('a waypoint keeps its extensions in a file with a track', async () => {
  const { places } = await parseText(
    'walk.gpx',
    `<gpx xmlns:osmand="https://osmand.net">
      <wpt lat="1" lon="2"><extensions><osmand:address>Opernring 7</osmand:address></extensions></wpt>
      <trk><trkseg><trkpt lat="1" lon="1"/><trkpt lat="2" lon="2"/></trkseg></trk>
    </gpx>`,
  );

  expect(places).toMatchObject([{ address: 'Opernring 7' }]);
});

test('the category comes from the icon of a shared style', async () => {
  const { places } = await parseKml(`
    <Placemark><name>Aida</name><styleUrl>#pair</styleUrl></Placemark>
    <StyleMap id="pair"><Pair><key>normal</key><styleUrl>#normal</styleUrl></Pair></StyleMap>
    <Style id="normal"><IconStyle><Icon><href>shapes/hotel.png</href></Icon></IconStyle></Style>`);

  expect(places).toMatchObject([{ category: 'hotel' }]);
});

test.each([
  [
    'Data',
    '<Data name="Address"><displayName>Street</displayName><value>Opernring 7</value></Data>',
  ],
  ['SimpleData', '<SchemaData><SimpleData name="Address">Opernring 7</SimpleData></SchemaData>'],
])('the address comes from a %s element', async (_, content) => {
  const place = await parsePlacemark(`<ExtendedData>${content}</ExtendedData>`);

  expect(place.address).toBe('Opernring 7');
});
