import { parseText } from '../../../test/support/importFiles';

const CLEAN_CSV = 'Name,Latitude,Longitude\nCafé Sperl,48.1997,16.3611\n';

function parseCsv(text) {
  return parseText('Coffee shops.csv', text);
}

test.each([
  ['semicolons and decimal commas', 'Name;Latitude;Longitude\nCafé Sperl;48,1997;16,3611'],
  ['quoted decimal commas', 'Name,Latitude,Longitude\nCafé Sperl,"48,1997","16,3611"'],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['spaces after the delimiters', CLEAN_CSV.replaceAll(',', ', ')],
  ['a space before a quoted cell', 'Name, Coordinates\nCafé Sperl, "48.1997, 16.3611"'],
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n\n,,\n')],
  ['a title that is also a heading', `Place\n\n${CLEAN_CSV}`],
  ['a title that starts with a quotation', `"Best" of Vienna\n${CLEAN_CSV}`],
  ['a repeated header', `${CLEAN_CSV}Name,Latitude,Longitude`],
  ['a no-break space', CLEAN_CSV.replace(' ', '\u00A0')],
  ['a Markdown fence', `\`\`\`csv\n${CLEAN_CSV}\`\`\``],
  ['other headings in another order', 'LNG,lat (°N),Place_Name\n16.3611,48.1997,Café Sperl'],
  ['German headings', 'Name;Breitengrad;Längengrad\nCafé Sperl;48,1997;16,3611'],
  ['one column for both coordinates', 'Name,Coordinates\nCafé Sperl,"48.1997, 16.3611"'],
  ['a My Maps WKT column', 'WKT,name,description\n"POINT (16.3611 48.1997)",Café Sperl,'],
  ['a map link', 'Name,Link\nCafé Sperl,"https://maps.apple.com/?ll=48.1997,16.3611"'],
])('a file with %s gives the same result as a clean file', async (_, text) => {
  expect(await parseCsv(text)).toEqual(await parseCsv(CLEAN_CSV));
});

test('a comma stays in the names of a single column', async () => {
  expect((await parseCsv('Name\nSalt, Fat')).places).toMatchObject([{ name: 'Salt, Fat' }]);
});

test('cells that no field can store go to the note', async () => {
  const { places } = await parseCsv(
    'Name,Price,Type,Country,Location\nAida,€€,Konditorei,Österreich,Centre',
  );

  expect(places[0].note).toBe('Price: €€\nType: Konditorei\nCountry: Österreich\nLocation: Centre');
});

test('the address, city, country and visited columns fill their fields', async () => {
  const { places } = await parseCsv(
    'Name,Address,City,Country,Visited\nAida,Opernring 7,Vienna,Austria,Yes',
  );

  expect(places).toMatchObject([
    { address: 'Opernring 7, Vienna', countryCode: 'AT', visited: true },
  ]);
});

test.each([
  ['12 London Road', 'London', '12 London Road, London'],
  ['Lisbon, Portugal', 'Lisbon', 'Lisbon, Portugal'],
  ['Via Roma', 'Roma', 'Via Roma, Roma'],
  ['Opernring 7, Wien', 'Wien', 'Opernring 7, Wien'],
  ['Opernring 7 1010 Wien', 'Wien', 'Opernring 7 1010 Wien'],
])('the address "%s" in %s becomes "%s"', async (address, city, expected) => {
  const { places } = await parseCsv(`Name;Address;City\nAida;${address};${city}`);

  expect(places[0].address).toBe(expected);
});

test.each([
  ['WAHR', true, ''],
  ['no', false, ''],
  ['2024-05-01', true, 'Visited: 2024-05-01'],
  ['maybe', false, 'Visited: maybe'],
])('the Visited cell "%s" gives visited=%s and the note "%s"', async (cell, visited, note) => {
  expect((await parseCsv(`Name,Visited\nAida,${cell}`)).places).toMatchObject([{ visited, note }]);
});

test('unquoted decimal commas are reported even when later columns absorb the cells', async () => {
  const { skippedEntries } = await parseCsv('Name,Lat,Lng,Note,Tags\nAida,48,19,16,36,,');

  expect(skippedEntries).toEqual([{ name: 'Aida', reason: 'extraCells' }]);
});

test.each(['0,0', 'n/a,n/a', ','])('the coordinates "%s" count as missing', async (cells) => {
  const { places } = await parseCsv(`Name,Lat,Lng\nAida,${cells}`);

  expect(places).toMatchObject([{ lat: null, lng: null }]);
});

test.each([
  ['139.7,35.6', 'invalidCoordinates'],
  ['48.2,', 'invalidCoordinates'],
  ['48.199.7,16.3', 'invalidCoordinates'],
  ['48,19,16,36', 'extraCells'],
])('a row with the coordinates "%s" is skipped as %s', async (cells, reason) => {
  expect(await parseCsv(`Name,Lat,Lng\nAida,${cells}`)).toEqual({
    places: [],
    skippedEntries: [{ name: 'Aida', reason }],
  });
});

test('rows with the same name and different notes are both kept', async () => {
  expect((await parseCsv('Name,Note\nAida,By the opera\nAida,At the airport')).places).toHaveLength(
    2,
  );
});

test('a file without a name column is refused', async () => {
  await expect(parseCsv('Lat,Lng\n48.2,16.3')).rejects.toMatchObject({ code: 'missingNameColumn' });
});

test('an unmatched quote is reported with its line', async () => {
  await expect(parseCsv('Name,Note\nAida,Cake\nSperl,"Billiards\nDemel,Torte')).rejects.toThrow(
    /quotation mark.*line 3/,
  );
});

describe('a Takeout list', () => {
  test('is recognized under headings in any language', async () => {
    const { places } = await parseCsv('タイトル,メモ,URL\n喫茶,朝,https://maps.google.com/?cid=7');

    expect(places).toMatchObject([
      { name: '喫茶', note: '朝\nList: Coffee shops\nhttps://maps.google.com/?cid=7' },
    ]);
  });

  test('gives the same result with its columns in another order', async () => {
    const url = 'https://maps.google.com/?cid=7';

    expect(await parseCsv(`URL,Note,Title\n${url},Cake,Aida`)).toEqual(
      await parseCsv(`Title,Note,URL\nAida,Cake,${url}`),
    );
  });

  test('takes the category from its name', async () => {
    const { places } = await parseCsv('Title,Note,URL\nAida,,https://maps.google.com/?cid=7');

    expect(places[0].category).toBe('cafe');
  });

  test('keeps its name and link after a shortened note', async () => {
    const { places } = await parseCsv(
      `Title,Note,URL\nAida,${'a'.repeat(4000)},https://maps.google.com/?cid=7`,
    );

    expect(places[0].note).toMatch(/a…\nList: Coffee shops\nhttps:.*cid=7$/);
  });

  test('skips saved images', async () => {
    const { skippedEntries } = await parseCsv(
      'Title,Note,URL\nSunset,,https://example.org/sunset.jpg',
    );

    expect(skippedEntries).toEqual([{ name: 'Sunset', reason: 'notPlace' }]);
  });

  test.each([
    'https://www.google.com/maps/place/Aida/data=!4m2!3m1!1s0x1:0xffffffffffffffff',
    'https://www.google.com/search?q=Aida&ludocid=18446744073709551615',
    'http://maps.google.com/?cid=18446744073709551615',
  ])('reads the full 64-bit id of %s', async (url) => {
    const { places } = await parseCsv(`Title,Note,URL\nAida,,${url}`);

    expect(places[0].externalId).toBe('google:18446744073709551615');
  });

  test('is not assumed for a spreadsheet whose third column holds websites', async () => {
    const { places } = await parseCsv('Place,Note,URL\nAida,,https://example.org/');

    expect(places).toMatchObject([{ name: 'Aida', note: 'https://example.org/' }]);
  });
});
