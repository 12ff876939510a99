import fc from 'fast-check';

import { createTestContext } from '../../test/support/testContext';
import { DEFAULT_PLACE_FIELDS } from '../domain/place';
import { createPlacesStore } from './placesStore';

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
