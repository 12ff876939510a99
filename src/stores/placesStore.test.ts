import fc from 'fast-check';

import { generatePlaces } from '../../dev/data/generatePlaces';
import { createTestContext } from '../../test/support/testContext';
import { DEFAULT_PLACE_FIELDS } from '../domain/place';
import { createPlacesStore, SEARCH_TEXT_BATCH_SIZE } from './placesStore';

const operationArbitrary = fc.record({
  type: fc.constantFrom('add', 'add', 'update', 'visit', 'delete'),
  targetIndex: fc.nat(),
  changes: fc.record({
    name: fc.constantFrom('Aida', 'aida', 'Élan', '東京タワー', 'Zoo'),
    countryCode: fc.constantFrom('JP', 'PT', 'QQ', null),
    note: fc.string({ unit: 'binary' }),
  }),
  failingStatementIndex: fc.option(fc.nat(5), { freq: 2 }),
});

function runOperation({ placeService }, { entries }, { type, targetIndex, changes }) {
  const id = entries[targetIndex % entries.length]?.place.id;
  if (type === 'add' || !id) return placeService.addPlace({ ...DEFAULT_PLACE_FIELDS, ...changes });
  if (type === 'update') return placeService.updatePlace(id, changes);
  if (type === 'visit') return placeService.setVisited(id, true);
  return placeService.deletePlaces([id]);
}

async function loadStore(context) {
  const store = createPlacesStore(context);
  await store.getState().loadPlaces();
  return store;
}

test('after any operations and failures, the store equals the database on restart', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 10, maxLength: 30 }),
    async (operations) => {
      const context = createTestContext();
      const store = await loadStore(context);

      for (const operation of operations) {
        const stopFailing = context.sqlite.failStatementAt(operation.failingStatementIndex);
        await Promise.allSettled([runOperation(context, store.getState(), operation)]);
        stopFailing();
      }

      const restartedStore = await loadStore(createTestContext({ sqlite: context.sqlite }));
      expect(store.getState().entries).toEqual(restartedStore.getState().entries);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 50 });
});

describe('a collection of three search text batches', () => {
  async function loadLargeStore() {
    const context = createTestContext();
    await context.saveRecords(generatePlaces(3 * SEARCH_TEXT_BATCH_SIZE, 1));
    const store = await loadStore(context);
    const countSearchTexts = () =>
      store.getState().entries.filter((entry) => entry.searchText).length;
    return { clock: context.clock, countSearchTexts };
  }

  test('computes one batch while loading', async () => {
    const { countSearchTexts } = await loadLargeStore();

    expect(countSearchTexts()).toBe(SEARCH_TEXT_BATCH_SIZE);
  });

  test('computes the other batches on timers', async () => {
    const { clock, countSearchTexts } = await loadLargeStore();

    clock.advanceTime(0);
    clock.advanceTime(0);

    expect(countSearchTexts()).toBe(3 * SEARCH_TEXT_BATCH_SIZE);
  });
});
