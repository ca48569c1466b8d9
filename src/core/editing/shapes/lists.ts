/** A copy with `count` items from `index` on replaced. Hermes has no `toSpliced`. */
export function spliced<Item>(
  list: Item[],
  index: number,
  count: number,
  ...items: Item[]
): Item[] {
  const copy = list.slice();
  copy.splice(index, count, ...items);
  return copy;
}

/** The item with the lowest score. Of equals, it is the first. */
export function leastBy<Item>(
  items: readonly (Item | null)[],
  score: (item: Item) => number,
): Item | null {
  return items.reduce<Item | null>(
    (best, item) => (item !== null && (best === null || score(item) < score(best)) ? item : best),
    null,
  );
}
