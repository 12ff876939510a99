import { strToU8 } from 'fflate';

import { createFakeDocumentPicker } from '../../dev/fakes/fakeDocumentPicker';
import { createPlace, LISBON } from '../../test/support/factories';
import { buildCsv, readImportFixture } from '../../test/support/importFiles';
import { createTestContext } from '../../test/support/testContext';
import { createImportService } from './importService';

function createImportContext() {
  const context = createTestContext();
  const documentPicker = createFakeDocumentPicker();
  const clock = { ...context.clock, startTimer: setImmediate };
  const importService = createImportService({ ...context, clock });

  async function reviewFile(name, bytes = readImportFixture(name)) {
    documentPicker.state.setState({ nextFile: { name, bytes } });
    return importService.reviewDocument(await documentPicker.pickDocument());
  }

  async function importFile(name, bytes?, onProgress = jest.fn()) {
    const { newPlaces } = await reviewFile(name, bytes);
    return importService.importPlaces(newPlaces, 'park', onProgress);
  }

  return { ...context, documentPicker, importService, reviewFile, importFile };
}

test('a review writes nothing', async () => {
  const { reviewFile, placeRepository } = createImportContext();

  await reviewFile('spreadsheet.csv');

  expect(await placeRepository.getPlaces()).toEqual([]);
});

test('a review separates new, saved and unlocated places', async () => {
  const { reviewFile, saveRecords } = createImportContext();
  await saveRecords([createPlace({ name: 'cafe sperl', lat: 48.1998, lng: 16.3611 })]);

  expect(await reviewFile('spreadsheet.csv')).toMatchObject({
    duplicatePlaces: [{ name: 'Café Sperl' }],
    newPlaces: [{ name: '=Equal Parts' }],
    unlocatedPlaces: [{ name: '=Equal Parts' }],
  });
});

test.each([
  ['readable', strToU8('Name\nAida')],
  ['unreadable', new Uint8Array()],
])('the copy of a picked file that is %s is deleted', async (_, bytes) => {
  const { reviewFile, documentPicker } = createImportContext();

  await Promise.allSettled([reviewFile('places.csv', bytes)]);

  expect(documentPicker.copies.size).toBe(0);
});

test('the fallback category applies only to places without one', async () => {
  const places = await createImportContext().importFile('favorites.gpx');

  expect(places.map((place) => place.category)).toEqual(['restaurant', 'park']);
});

test('an imported place keeps its creation date and counts as changed now', async () => {
  const { importFile, clock } = createImportContext();

  const [place] = await importFile('takeout-old.json');

  expect(place).toMatchObject({
    createdAt: '2021-05-02T09:00:00.000Z',
    updatedAt: clock.now().toISOString(),
    syncedEtagRev: null,
  });
});

test.each([
  'takeout-new.json',
  'takeout-list.csv',
  'bookmarks.kml',
  'favorites.gpx',
  'spreadsheet.csv',
])('importing %s twice adds nothing', async (fileName) => {
  const { importFile } = createImportContext();
  await importFile(fileName);

  expect(await importFile(fileName)).toEqual([]);
});

test('a place that was located and renamed is not imported again', async () => {
  const { importFile, placeService } = createImportContext();
  const [, unlocatedPlace] = await importFile('spreadsheet.csv');
  await placeService.updatePlace(unlocatedPlace.id, { ...LISBON, name: 'Equal Parts' });

  expect(await importFile('spreadsheet.csv')).toEqual([]);
});

test('a place that arrives during the review is not added again', async () => {
  const { reviewFile, importFile, importService } = createImportContext();
  const { newPlaces } = await reviewFile('spreadsheet.csv');
  await importFile('spreadsheet.csv');

  expect(await importService.importPlaces(newPlaces, 'park', jest.fn())).toEqual([]);
});

test.each([/BEGIN/, /INSERT/, /COMMIT/])('a failure at %s stores no place', async (pattern) => {
  const { reviewFile, importService, sqlite, placeRepository } = createImportContext();
  const { newPlaces } = await reviewFile('places.csv', buildCsv(1200));
  sqlite.failStatements(pattern);

  await expect(importService.importPlaces(newPlaces, 'park', jest.fn())).rejects.toThrow(
    'disk is full',
  );

  expect(await placeRepository.getPlaces()).toEqual([]);
});

test('2,000 places take as many SQL statements as 2', async () => {
  const [smallContext, largeContext] = [createImportContext(), createImportContext()];

  await smallContext.importFile('places.csv', buildCsv(2));
  await largeContext.importFile('places.csv', buildCsv(2000));

  expect(largeContext.sqlite.statements).toEqual(smallContext.sqlite.statements);
});

test('a large import reports its progress', async () => {
  const onProgress = jest.fn();

  await createImportContext().importFile('places.csv', buildCsv(1250), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});
