/**
 * Returns `sortedItems` and `newItems` as one sorted array. It merges, because the sort of Hermes
 * is no faster on items that are already in order.
 */
export function insertSorted<Item extends object>(
  sortedItems: Item[],
  newItems: Item[],
  compareItems: (left: Item, right: Item) => number,
): Item[] {
  const sortedNewItems = [...newItems].sort(compareItems);
  const mergedItems: Item[] = [];
  let insertedCount = 0;
  let newItem = sortedNewItems[0];

  for (const item of sortedItems) {
    while (newItem && compareItems(newItem, item) < 0) {
      mergedItems.push(newItem);
      insertedCount += 1;
      newItem = sortedNewItems[insertedCount];
    }
    mergedItems.push(item);
  }
  return mergedItems.concat(sortedNewItems.slice(insertedCount));
}
