import { createPlace } from '../../../test/support/factories';
import { buildFeature, buildGeoJson, parseText } from '../../../test/support/importFiles';

function parseFeatures(...features) {
  return parseText('places.geojson', buildGeoJson(features));
}

async function parseProperties(properties) {
  return (await parseFeatures(buildFeature(properties))).places[0];
}

test.each([
  ['one feature', buildFeature({})],
  ['an array of features', [buildFeature({})]],
  ['a bare point', buildFeature({}).geometry],
  ['coordinates as strings', buildFeature({}, ['2.2945', '48.8584'])],
  [
    'a single-point MultiPoint',
    { type: 'Feature', geometry: { type: 'MultiPoint', coordinates: [[2.2945, 48.8584]] } },
  ],
])('a file with %s is read', async (_, root) => {
  const { places } = await parseText('places.json', JSON.stringify(root));

  expect(places).toMatchObject([{ lat: 48.8584, lng: 2.2945 }]);
});

test('projected coordinates are skipped and reported', async () => {
  const { skippedEntries } = await parseFeatures(
    buildFeature({ name: 'Tower' }, [255422, 6250868]),
  );

  expect(skippedEntries).toEqual([{ name: 'Tower', reason: 'invalidCoordinates' }]);
});

test('a stated country wins over the lookup', async () => {
  expect((await parseProperties({ country: 'be' })).countryCode).toBe('BE');
});

test('an unnamed place is named after its address', async () => {
  expect((await parseProperties({ address: '5 Avenue Anatole France' })).name).toBe(
    '5 Avenue Anatole France',
  );
});

test('an ambiguous date is not used', async () => {
  expect((await parseProperties({ date: '01/02/2024' })).createdAt).toBeNull();
});

test('a Takeout review becomes a visited place with the review as its note', async () => {
  const place = await parseProperties({
    five_star_rating_published: 5,
    review_text_published: 'Superb',
  });

  expect(place).toMatchObject({ visited: true, note: 'Superb' });
});

test('overlong text is shortened and reported', async () => {
  expect(await parseProperties({ name: '🍰'.repeat(61), note: 'a'.repeat(4001) })).toMatchObject({
    name: `${'🍰'.repeat(59)}…`,
    note: `${'a'.repeat(3999)}…`,
    truncatedFields: ['name', 'note'],
  });
});

test.each([
  ['Coffee shop', 'cafe'],
  ['Activities', 'activity'],
  ['Musées', 'museum'],
  ['Beaches', 'park'],
  ['tourism-theme_park', 'activity'],
  ['amenity-fast_food', 'restaurant'],
  ['shop-wine', 'shop'],
  ['Barcelona parking', null],
  ['constructor', null],
])('the category hint %s gives %s', async (category, expected) => {
  expect((await parseProperties({ category })).category).toBe(expected);
});

describe('in the app’s own export', () => {
  const properties = { ...createPlace({ note: 'Tea & cake' }), someplaceId: 'id' };

  test('two equal places are both kept', async () => {
    expect(
      (await parseFeatures(buildFeature(properties), buildFeature(properties))).places,
    ).toHaveLength(2);
  });

  test('a description that was edited in another app replaces the note', async () => {
    expect((await parseProperties({ ...properties, description: 'Closed' })).note).toBe('Closed');
  });
});
