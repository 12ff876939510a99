import fc from 'fast-check';

import { mergeSorted } from './mergeSorted';

const compareItems = (left, right) => left.value - right.value;
const itemsArbitrary = fc
  .array(fc.record({ value: fc.nat(20) }))
  .map((items) => items.sort(compareItems));

test('the result equals a sort of both arrays', () => {
  const property = fc.property(itemsArbitrary, itemsArbitrary, (items, newItems) => {
    const expected = [...items, ...newItems].sort(compareItems);

    expect(mergeSorted(items, newItems, compareItems)).toEqual(expected);
  });

  fc.assert(property, { seed: 1 });
});
