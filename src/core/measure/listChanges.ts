/** A shorter list is processed from scratch, so its figures never depend on the edit history. */
const MIN_INCREMENTAL_LENGTH = 32;

export interface ListChanges<Item> {
  removed: Set<Item>;
  added: Item[];
}

export const haveSameItems = <Item>(a: readonly Item[], b: readonly Item[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/**
 * Compares by identity. Deleting every occurrence of `removed` from `before`, and then appending
 * `added`, gives the items of `after`. An item that moved or is repeated may be in both.
 */
export function findListChanges<Item>(
  before: readonly Item[],
  after: readonly Item[],
): ListChanges<Item> {
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (beforeEnd > 0 && afterEnd > 0 && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd--;
    afterEnd--;
  }
  const changed = new Set<Item>();
  for (let index = 0; index < beforeEnd || index < afterEnd; index++) {
    if (index < beforeEnd && index < afterEnd && before[index] === after[index]) continue;
    if (index < beforeEnd) changed.add(before[index]);
    if (index < afterEnd) changed.add(after[index]);
  }
  return { removed: changed, added: after.filter((item) => changed.has(item)) };
}

export interface PreviousVersionCache<Item, Value> {
  get(items: readonly Item[]): Value | undefined;
  set(items: readonly Item[], value: Value): void;
}

/** Finds the value for an earlier version of a long list, since an edit rarely changes both its ends. */
export function createPreviousVersionCache<Item extends object, Value>(): PreviousVersionCache<
  Item,
  Value
> {
  const valuesByEnd = new WeakMap<Item, Value>();
  return {
    get: (items) =>
      items.length < MIN_INCREMENTAL_LENGTH
        ? undefined
        : (valuesByEnd.get(items[0]) ?? valuesByEnd.get(items[items.length - 1])),
    set(items, value) {
      if (items.length < MIN_INCREMENTAL_LENGTH) return;
      valuesByEnd.set(items[0], value).set(items[items.length - 1], value);
    },
  };
}
