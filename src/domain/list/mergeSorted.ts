/**
 * Returns two sorted arrays as one. It merges, because the sort of Hermes is no faster on items that
 * are already in order.
 */
export function mergeSorted<Item extends object>(
  keptItems: Item[],
  newItems: Item[],
  compareItems: (left: Item, right: Item) => number,
): Item[] {
  const mergedItems: Item[] = [];
  let insertedCount = 0;
  let newItem = newItems[0];

  for (const item of keptItems) {
    while (newItem && compareItems(newItem, item) < 0) {
      mergedItems.push(newItem);
      insertedCount += 1;
      newItem = newItems[insertedCount];
    }
    mergedItems.push(item);
  }
  return mergedItems.concat(newItems.slice(insertedCount));
}
