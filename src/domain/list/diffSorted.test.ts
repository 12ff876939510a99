import fc from 'fast-check';

import { diffSorted } from './diffSorted';

function compareKeys(left, right) {
  return left.key - right.key;
}

test('the result equals the set difference in both directions', () => {
  const items = Array.from({ length: 12 }, (_, key) => ({ key }));

  fc.assert(
    fc.property(fc.subarray(items), fc.subarray(items), (previousItems, nextItems) => {
      expect(diffSorted(previousItems, nextItems, compareKeys)).toEqual({
        removedItems: previousItems.filter((item) => !nextItems.includes(item)),
        addedItems: nextItems.filter((item) => !previousItems.includes(item)),
      });
    }),
    { seed: 1 },
  );
});

test('a new object with the same key replaces the previous one', () => {
  const unchangedItem = { key: 2 };
  const previousItem = { key: 1, version: 1 };
  const nextItem = { key: 1, version: 2 };

  const diff = diffSorted([previousItem, unchangedItem], [nextItem, unchangedItem], compareKeys);

  expect(diff).toEqual({ removedItems: [previousItem], addedItems: [nextItem] });
});
