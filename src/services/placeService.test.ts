import { randomUUID } from 'node:crypto';

import { createPlace } from '../../test/support/factories';
import { createTestContext } from '../../test/support/testContext';
import { buildTombstone } from '../domain/place';
import { PlaceNotFoundError } from './placeService';

const place = createPlace({ name: 'Secret Garden', note: 'private note' });
let context;

beforeEach(async () => {
  context = createTestContext();
  await context.saveRecords([place]);
});

test('marking a place visited sets visitedAt to now', async () => {
  await context.placeService.setVisited(place.id, true);

  const { visitedAt } = await context.placeRepository.getPlace(place.id);
  expect(visitedAt).toBe(context.clock.now().toISOString());
});

test('unmarking a place clears visitedAt', async () => {
  await context.placeService.setVisited(place.id, true);

  await context.placeService.setVisited(place.id, false);

  expect(await context.placeRepository.getPlace(place.id)).toMatchObject({ visitedAt: null });
});

test('an edit keeps a field that changed after the form opened', async () => {
  await context.placeService.updatePlace(place.id, { note: 'synced note' });

  await context.placeService.saveEdit(place, { ...place, name: 'Renamed' });

  expect(await context.placeRepository.getPlace(place.id)).toMatchObject({
    name: 'Renamed',
    note: 'synced note',
  });
});

test('an edit without changes keeps updatedAt', async () => {
  await context.placeService.saveEdit(place, place);

  expect(await context.placeRepository.getPlace(place.id)).toEqual(place);
});

describe('an edit of a place that was deleted meanwhile', () => {
  const original = createPlace({
    visited: true,
    visitedAt: place.createdAt,
    photoId: randomUUID(),
  });
  // The deleting device's clock is ahead.
  const tombstone = buildTombstone(original, new Date('2030-01-01T00:00:00.000Z'));
  let restoredPlace;

  beforeEach(async () => {
    await context.saveRecords([tombstone]);
    await context.placeService.saveEdit(original, { ...original, name: 'Renamed' });
    restoredPlace = await context.placeRepository.getPlace(original.id);
  });

  test('restores the place with the edit and its original dates', () => {
    const { createdAt, visitedAt } = original;
    expect(restoredPlace).toMatchObject({ name: 'Renamed', createdAt, visitedAt });
  });

  test('is newer than the tombstone', () => {
    expect(Date.parse(restoredPlace.updatedAt)).toBeGreaterThan(Date.parse(tombstone.updatedAt));
  });

  test('does not reference the deleted photo', () => {
    expect(restoredPlace.photoId).toBeNull();
  });
});

test('updating a deleted place rejects', async () => {
  await context.placeService.deletePlaces([place.id]);

  await expect(context.placeService.setVisited(place.id, true)).rejects.toThrow(PlaceNotFoundError);
});

test('the text of a deleted place is gone from the database file', async () => {
  await context.placeService.deletePlaces([place.id]);

  const fileText = Buffer.from(await context.sqlite.exportFile()).toString('latin1');
  expect(fileText).not.toMatch(/Secret Garden|private note/);
});

describe.each([
  ['add', 4, ({ placeService }) => placeService.addPlace(place)],
  ['edit', 5, ({ placeService }) => placeService.saveEdit(place, { ...place, name: 'Renamed' })],
  ['delete', 5, ({ placeService }) => placeService.deletePlaces([place.id])],
])('%s', (_name, statementCount, runOperation) => {
  test(`runs ${statementCount} statements`, async () => {
    context.sqlite.statements.length = 0;

    await runOperation(context);

    expect(context.sqlite.statements).toHaveLength(statementCount);
  });

  test.each([...Array(statementCount).keys()])(
    'changes nothing if statement %i fails',
    async (index) => {
      context.sqlite.failStatementAt(index);

      await expect(runOperation(context)).rejects.toThrow('disk I/O error');

      const { placeRepository } = createTestContext({ sqlite: context.sqlite });
      expect(await placeRepository.getPlaces()).toEqual([place]);
    },
  );
});
