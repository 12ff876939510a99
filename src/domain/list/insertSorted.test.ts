import fc from 'fast-check';

import { insertSorted } from './insertSorted';

const itemsArbitrary = fc.array(fc.record({ value: fc.nat(20) }));
const compareItems = (left, right) => left.value - right.value;

test('the result equals a sort of both arrays', () => {
  const property = fc.property(itemsArbitrary, itemsArbitrary, (items, newItems) => {
    const expected = [...items, ...newItems].sort(compareItems);

    expect(insertSorted([...items].sort(compareItems), newItems, compareItems)).toEqual(expected);
  });

  fc.assert(property, { seed: 1 });
});
