import { createPhoto, createPlace, createTombstone } from '../../../test/support/factories';
import { mergeRecords } from '../sync/mergeRecords';
import { getDefaultSelection, getRecordsToWrite, planRestore } from './restorePlan';

const NOW = new Date('2027-01-08T12:00:00.000Z');
const place = createPlace({ updatedAt: '2027-01-01T10:00:00.000Z' });
const laterEdit = { ...place, name: 'Renamed', updatedAt: '2027-01-02T10:00:00.000Z' };
const laterTombstone = createTombstone({ id: place.id, updatedAt: laterEdit.updatedAt });

function getWrites({ local, backup, now = NOW, ...selection }) {
  const plan = planRestore(local, backup, now);
  return getRecordsToWrite(plan, { ...getDefaultSelection(plan), ...selection });
}

test('a place that the device lacks is written unchanged', () => {
  expect(getWrites({ local: [], backup: [place] })).toEqual([place]);
});

test('a newer version in the backup replaces the saved one', () => {
  expect(getWrites({ local: [place], backup: [laterEdit] })).toEqual([laterEdit]);
});

test('an edit made since the backup is kept', () => {
  expect(getWrites({ local: [laterEdit], backup: [place] })).toEqual([]);
});

test('a place added since the backup is kept', () => {
  expect(getWrites({ local: [place], backup: [] })).toEqual([]);
});

test('a place deleted since the backup is recovered with the current time', () => {
  expect(getWrites({ local: [laterTombstone], backup: [place] })).toEqual([
    { ...place, updatedAt: NOW.toISOString() },
  ]);
});

test('a recovered place wins over its tombstone even on a slow clock', () => {
  const writes = getWrites({ local: [laterTombstone], backup: [place], now: new Date(0) });

  expect(mergeRecords([laterTombstone], writes)).toMatchObject([{ deleted: false }]);
});

test('the most recently deleted place is offered first', () => {
  const otherPlace = createPlace();
  const latestTombstone = createTombstone({ id: otherPlace.id, updatedAt: NOW.toISOString() });

  const plan = planRestore([laterTombstone, latestTombstone], [place, otherPlace], NOW);

  expect(plan.recoverablePlaces).toMatchObject([{ id: otherPlace.id }, { id: place.id }]);
});

test('a deleted place that the user deselects stays deleted', () => {
  const recoveredIds = new Set();

  expect(getWrites({ local: [laterTombstone], backup: [place], recoveredIds })).toEqual([]);
});

test('a tombstone in the backup deletes no saved place by default', () => {
  expect(getWrites({ local: [place], backup: [laterTombstone] })).toEqual([]);
});

test('a tombstone in the backup deletes a place that the user selects', () => {
  const removedIds = new Set([place.id]);

  expect(getWrites({ local: [place], backup: [laterTombstone], removedIds })).toEqual([
    laterTombstone,
  ]);
});

test('a tombstone of an unknown place is written, so that sync still applies it', () => {
  expect(getWrites({ local: [], backup: [laterTombstone] })).toEqual([laterTombstone]);
});

test('the plan separates new, updated and unchanged places', () => {
  const [newPlace, unchangedPlace] = [createPlace(), createPlace()];

  const plan = planRestore([place, unchangedPlace], [laterEdit, unchangedPlace, newPlace], NOW);

  expect(plan).toMatchObject({
    newPlaces: [newPlace],
    updatedPlaces: [laterEdit],
    unchangedCount: 1,
  });
});

describe('a place that was imported from an export', () => {
  const copy = { ...place, id: createPlace().id, updatedAt: '2027-01-03T10:00:00.000Z' };
  const placeWithPhoto = { ...place, photoId: createPhoto().id };

  test('is not added again', () => {
    expect(getWrites({ local: [copy], backup: [place] })).toEqual([]);
  });

  test('gains the photo of its original', () => {
    expect(getWrites({ local: [copy], backup: [placeWithPhoto] })).toMatchObject([
      { id: copy.id, photoId: placeWithPhoto.photoId },
    ]);
  });

  test('keeps an edit that another device made before the restore', () => {
    const remoteEdit = { ...copy, note: 'Cash only', updatedAt: '2027-01-04T10:00:00.000Z' };

    const writes = getWrites({ local: [copy], backup: [placeWithPhoto] });

    expect(mergeRecords(writes, [remoteEdit])).toEqual([remoteEdit]);
  });

  test('is kept beside its original after an edit', () => {
    const editedCopy = { ...copy, note: 'Closed on Mondays' };

    expect(getWrites({ local: [editedCopy], backup: [place] })).toEqual([place]);
  });

  test('is kept beside an original with another photo', () => {
    const local = [{ ...copy, photoId: createPhoto().id }];

    expect(getWrites({ local, backup: [placeWithPhoto] })).toEqual([placeWithPhoto]);
  });

  test('substitutes for only one of two equal originals', () => {
    const secondOriginal = { ...placeWithPhoto, id: createPlace().id };

    expect(getWrites({ local: [copy], backup: [place, secondOriginal] })).toEqual([secondOriginal]);
  });
});
