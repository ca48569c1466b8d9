import type { Chunk } from '@/types/storage.types';

/** In characters. A longer list is stored in chunks of about this size. */
export const CHUNK_SIZE = 64_000;

/** A list that is stored in chunks is written as `{ "$chunks": [ids] }`. */
export const CHUNK_LIST = '$chunks';

const CHUNKS_PER_CALL = 8;

export function allChunks(root: Chunk): Set<Chunk> {
  const found = new Set([root]);
  for (const { nested } of found) nested.forEach((chunk) => found.add(chunk));
  return found;
}

/** Storage gets a few chunks at a time, so the screen is drawn in between. */
export const inBatches = <Item>(chunks: Item[]): Item[][] =>
  Array.from({ length: Math.ceil(chunks.length / CHUNKS_PER_CALL) }, (_, batch) =>
    chunks.slice(batch * CHUNKS_PER_CALL, (batch + 1) * CHUNKS_PER_CALL),
  );
