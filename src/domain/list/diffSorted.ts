interface SortedDiff<Item> {
  removedItems: Item[];
  addedItems: Item[];
}

/** Compares two arrays by identity in one pass. Both must be sorted by `compareItems`. */
export function diffSorted<Item extends object>(
  previousItems: Item[],
  nextItems: Item[],
  compareItems: (left: Item, right: Item) => number,
): SortedDiff<Item> {
  const removedItems: Item[] = [];
  const addedItems: Item[] = [];
  let previousIndex = 0;

  for (const nextItem of nextItems) {
    let previousItem = previousItems[previousIndex];
    while (previousItem && previousItem !== nextItem && compareItems(previousItem, nextItem) <= 0) {
      removedItems.push(previousItem);
      previousIndex += 1;
      previousItem = previousItems[previousIndex];
    }
    if (previousItem === nextItem) previousIndex += 1;
    else addedItems.push(nextItem);
  }
  return { removedItems: removedItems.concat(previousItems.slice(previousIndex)), addedItems };
}
