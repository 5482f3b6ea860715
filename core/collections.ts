/** `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function getConsecutivePairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Compares by identity and in order. */
export function haveSameItems(a: readonly unknown[], b: readonly unknown[]): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index]) return false;
  }
  return true;
}

/** The items of both lists that lie between their common prefix and their common suffix. */
export function listChangedItems<Item>(previous: readonly Item[], next: readonly Item[]): Item[] {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < previousEnd && start < nextEnd && previous[start] === next[start]) start++;
  while (
    start < previousEnd &&
    start < nextEnd &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd--;
    nextEnd--;
  }
  return [...previous.slice(start, previousEnd), ...next.slice(start, nextEnd)];
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** The first `maxCount` permutations, in lexicographic order of the indices. */
export function listPermutations<Item>(items: readonly Item[], maxCount: number): Item[][] {
  if (items.length === 0) return [[]];
  const permutations: Item[][] = [];
  for (const [firstIndex, first] of items.entries()) {
    const remainingCount = maxCount - permutations.length;
    if (remainingCount === 0) break;
    const others = items.filter((_, index) => index !== firstIndex);
    for (const rest of listPermutations(others, remainingCount))
      permutations.push([first, ...rest]);
  }
  return permutations;
}

export function removeConsecutiveRepeats(controlIds: readonly string[]): string[] {
  return controlIds.filter((controlId, index) => controlId !== controlIds[index - 1]);
}

/** The item with the lowest value that is at most `maxValue`. A tie selects the later item. */
export function findMinItem<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  maxValue = Infinity,
): Item | null {
  let minItem: Item | null = null;
  let minValue = maxValue;
  for (const item of items) {
    const value = getValue(item);
    if (value > minValue) continue;
    minItem = item;
    minValue = value;
  }
  return minItem;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
