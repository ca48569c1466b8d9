import type { Chunk } from '@/types/storage.types';

/** In characters. A longer list is stored in chunks of about this size. */
export const CHUNK_SIZE = 64_000;

/** A list that is stored in chunks is written as `{ "$chunks": [ids] }`. */
export const CHUNK_LIST = '$chunks';

export function allChunks(root: Chunk): Set<Chunk> {
  const found = new Set([root]);
  for (const { nested } of found) nested.forEach((chunk) => found.add(chunk));
  return found;
}

/** Storage gets a few chunks at a time, so the screen is drawn in between. */
export const createBatches = <Item>(items: Item[], batchSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
