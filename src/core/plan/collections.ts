import Flatbush from 'flatbush';

import type { Box } from '@/types/geometry.types';

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first item with the highest score. */
export function findMaxBy<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score <= bestScore) continue;
    best = item;
    bestScore = score;
  }
  return best;
}

/** Returns the items whose bounding box intersects `box`, in no particular order. */
export type SpatialSearch<Item> = (box: Box) => Item[];

export function indexItems<Item>(
  items: readonly Item[],
  getBox: (item: Item) => Box,
): SpatialSearch<Item> {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const box = getBox(item);
    tree.add(box.minX, box.minY, box.maxX, box.maxY);
  }
  tree.finish();
  return (box) => tree.search(box.minX, box.minY, box.maxX, box.maxY).map((index) => items[index]);
}
