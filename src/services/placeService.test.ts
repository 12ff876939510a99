import { createPlace } from '../../test/support/factories';
import { createTestContext } from '../../test/support/testContext';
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

  const savedPlace = await context.placeService.saveEdit(place, { ...place, name: 'Renamed' });

  expect(savedPlace).toMatchObject({ name: 'Renamed', note: 'synced note' });
});

test('an edit without changes keeps updatedAt', async () => {
  expect(await context.placeService.saveEdit(place, place)).toEqual(place);
});

test('an edit of a place that was deleted meanwhile is saved as a new place', async () => {
  await context.placeService.deletePlaces([place.id]);

  await context.placeService.saveEdit(place, { ...place, name: 'Renamed' });

  expect(await context.placeRepository.getPlaces()).toMatchObject([
    { name: 'Renamed', note: place.note },
  ]);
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
