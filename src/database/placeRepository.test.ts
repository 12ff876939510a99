import fc from 'fast-check';

import { generatePlaces } from '../../dev/data/generatePlaces';
import { createPhoto, createPlace, createTombstone } from '../../test/support/factories';
import { createTestContext } from '../../test/support/testContext';
import { normalizePlaceFields } from '../domain/place';
import { upsertPhotos } from './photoQueries';

async function createContextWithPhoto() {
  const context = createTestContext();
  const photo = createPhoto();
  const place = createPlace({ photoId: photo.id });
  await context.database.write((connection) => upsertPhotos(connection, [photo]));
  await context.saveRecords([place]);
  const listener = jest.fn();
  context.placeRepository.subscribe(listener);
  return { ...context, photo, place, listener };
}

test('any normalized text and coordinates are read back unchanged', async () => {
  const { placeRepository, saveRecords } = createTestContext();
  const fields = fc.record({
    note: fc.string({ unit: 'binary' }),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.integer({ min: -1.8e9, max: 1.8e9 }).map((value) => value / 1e7),
  });

  await fc.assert(
    fc.asyncProperty(fields, async (overrides) => {
      const place = normalizePlaceFields(createPlace(overrides));
      await saveRecords([place]);
      expect(await placeRepository.getPlace(place.id)).toEqual(place);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(["'); DROP TABLE places; --", '{"name":1}', '007', 'null'])(
  'the name %s is stored as text',
  async (name) => {
    const { placeRepository, saveRecords } = createTestContext();

    await saveRecords([createPlace({ name })]);

    expect(await placeRepository.getPlaces()).toMatchObject([{ name }]);
  },
);

test('a failed commit stores nothing', async () => {
  const { placeRepository, saveRecords, sqlite } = createTestContext();
  await placeRepository.getPlaces();
  sqlite.failStatements(/COMMIT/);

  await expect(saveRecords([createPlace()])).rejects.toThrow('disk is full');

  expect(await placeRepository.getPlaces()).toEqual([]);
});

test('a failed commit emits nothing', async () => {
  const { saveRecords, sqlite, listener } = await createContextWithPhoto();
  sqlite.failStatements(/COMMIT/);

  await expect(saveRecords([createPlace()])).rejects.toThrow();

  expect(listener).not.toHaveBeenCalled();
});

test('a tombstone releases the photo of its place', async () => {
  const { saveRecords, photo, place, listener } = await createContextWithPhoto();

  await saveRecords([createTombstone({ id: place.id })]);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ releasedPhotoIds: [photo.id] }));
});

test('an edit that keeps the photo releases nothing', async () => {
  const { saveRecords, place, listener } = await createContextWithPhoto();

  await saveRecords([{ ...place, name: 'Renamed' }]);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ releasedPhotoIds: [] }));
});

test.each([
  ['local', 1],
  ['sync', 0],
])('a %s photo removal queues %i remote deletions', async (origin, expectedRowCount) => {
  const { placeRepository, sqlite, place } = await createContextWithPhoto();

  await placeRepository.writeRecords(origin, async () => [{ ...place, photoId: null }]);

  expect(await sqlite.selectRows('SELECT id FROM removed_photos')).toHaveLength(expectedRowCount);
});

test('a save runs the same statements with 5,000 places as with 50', async () => {
  async function getSaveStatements(placeCount) {
    const { saveRecords, placeService, sqlite } = createTestContext();
    const [place] = await saveRecords(generatePlaces(placeCount, 1));
    sqlite.statements.length = 0;
    await placeService.updatePlace(place.id, { name: 'Renamed' });
    return sqlite.statements;
  }

  expect(await getSaveStatements(5000)).toEqual(await getSaveStatements(50));
});

describe('getCachedRecords, once the places are loaded', () => {
  const place = createPlace();
  const editedPlace = { ...place, name: 'Edited' };
  let context;

  function readCachedRecords() {
    return context.database.read(context.placeRepository.getCachedRecords);
  }

  beforeEach(async () => {
    context = createTestContext();
    await context.saveRecords([place]);
    await context.placeRepository.getPlaces();
  });

  test('returns the loaded objects instead of copies', async () => {
    const [loadedPlace] = await context.placeRepository.getPlaces();

    const [cachedPlace] = await readCachedRecords();

    expect(cachedPlace).toBe(loadedPlace);
  });

  test('includes a write that was queued just before it', async () => {
    void context.saveRecords([editedPlace]);

    expect(await readCachedRecords()).toEqual([editedPlace]);
  });

  test('omits a write whose commit failed', async () => {
    context.sqlite.failStatements(/COMMIT/);
    await expect(context.saveRecords([editedPlace])).rejects.toThrow();

    expect(await readCachedRecords()).toEqual([place]);
  });

  test('replaces a deleted place with its tombstone', async () => {
    const tombstone = createTombstone({ id: place.id });
    await context.saveRecords([tombstone]);

    expect(await readCachedRecords()).toEqual([tombstone]);
  });
});
