import type { Chunk } from '@/types/storage.types';

import { CHUNK_LIST, inBatches } from './chunks';
import { decoded, expectIntact } from './UnreadableError';

/** It cannot match inside a JSON string, where quotes are escaped. */
const REFERENCE_PATTERN = /\{"\$chunks":(\[[^\]]*\])\}/g;

export interface UnparsedChunks {
  /** Each chunk has its `nested` chunks and its `size`, but no `items` yet. */
  root: Chunk;
  textsById: Map<string, string>;
}

function findNestedIds(text: string): string[] {
  if (!text.includes(CHUNK_LIST)) return [];
  const matches = [...text.matchAll(REFERENCE_PATTERN)];
  return matches.flatMap(([, ids]) => decoded((): string[] => JSON.parse(ids)));
}

/** Reads the chunk `rootId` and its descendants. Rejects if one is missing, truncated or in a cycle. */
export async function readChunks(
  rootId: string,
  readTexts: (ids: string[]) => Promise<(string | null)[]>,
): Promise<UnparsedChunks> {
  const chunksById = new Map<string, Chunk>();
  const textsById = new Map<string, string>();

  async function addChunk(id: string, text: string, ancestorIds: string[]): Promise<void> {
    expectIntact(text.startsWith('[') && text.endsWith(']') && !ancestorIds.includes(id));
    const nested = await loadChunks(findNestedIds(text), [...ancestorIds, id]);
    chunksById.set(id, { id, items: [], nested, size: text.length });
    textsById.set(id, text);
  }

  async function loadChunks(ids: string[], ancestorIds: string[]): Promise<Chunk[]> {
    for (const batch of inBatches([...new Set(ids)].filter((id) => !chunksById.has(id)))) {
      const texts = await readTexts(batch);
      for (const [index, id] of batch.entries()) {
        if (!chunksById.has(id)) await addChunk(id, texts[index] ?? '', ancestorIds);
      }
    }
    return ids.map((id) => chunksById.get(id) as Chunk);
  }

  const [root] = await loadChunks([rootId], []);
  return { root, textsById };
}
