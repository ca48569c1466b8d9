import type { Chunk } from '@/types/storage.types';
import type { Steps } from '@/types/tasks.types';

import { CHUNK_LIST } from './chunks';
import { decoded, expectIntact } from './UnreadableError';

/** It cannot match inside a JSON string, where quotes are escaped. */
const REFERENCE_PATTERN = /\{"\$chunks":(\[[^\]]*\])\}/g;

function findNestedIds(text: string): string[] {
  if (!text.includes(CHUNK_LIST)) return [];
  const matches = [...text.matchAll(REFERENCE_PATTERN)];
  return matches.flatMap(([, ids]) => decoded((): string[] => JSON.parse(ids)));
}

/**
 * Returns the chunk `rootId` with its descendants, all without `items`. Throws an `UnreadableError`
 * if one is missing, truncated or in a cycle.
 */
export function linkChunks(rootId: string, textsById: Map<string, string>): Steps<Chunk> {
  const chunksById = new Map<string, Chunk>();

  function* linkChunk(id: string, ancestorIds: string[]): Steps<Chunk> {
    const text = textsById.get(id) ?? '';
    expectIntact(text.startsWith('[') && text.endsWith(']') && !ancestorIds.includes(id));
    const nested: Chunk[] = [];
    for (const nestedId of findNestedIds(text)) {
      nested.push(chunksById.get(nestedId) ?? (yield* linkChunk(nestedId, [...ancestorIds, id])));
    }
    const chunk = { id, items: [], nested, size: text.length };
    chunksById.set(id, chunk);
    yield;
    return chunk;
  }

  return linkChunk(rootId, []);
}
