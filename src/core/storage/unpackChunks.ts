import type { Chunk } from '@/types/storage.types';

import { CHUNK_LIST, inBatches } from './chunks';
import { decoded, expectIntact } from './UnreadableError';

type Fields = Record<string, unknown>;

/** `parent[key]` stands for the concatenated items of the chunks `ids`. */
interface ChunkReference {
  parent: Fields;
  key: string;
  ids: string[];
}

function findChunkReferences(parent: object, references: ChunkReference[] = []): ChunkReference[] {
  for (const [key, field] of Object.entries(parent)) {
    if (typeof field !== 'object' || field === null) continue;
    if (CHUNK_LIST in field) {
      references.push({ parent: parent as Fields, key, ids: field[CHUNK_LIST] });
    } else {
      findChunkReferences(field, references);
    }
  }
  return references;
}

/** The inverse of `packChunks`: the packed value is the single item of the returned chunk. */
export async function unpackChunks(
  rootId: string,
  readChunks: (ids: string[]) => Promise<(string | null)[]>,
): Promise<Chunk> {
  const chunksById = new Map<string, Chunk>();

  async function parseChunk(id: string, text: string, ancestorIds: string[]): Promise<Chunk> {
    const items: unknown = decoded(() => JSON.parse(text));
    expectIntact(Array.isArray(items) && !ancestorIds.includes(id));
    const chunk: Chunk = { id, items, nested: [], size: text.length };
    const references = text.includes(CHUNK_LIST) ? findChunkReferences(items) : [];
    for (const { parent, key, ids } of references) {
      expectIntact(Array.isArray(ids));
      const parts = await loadChunks(ids, [...ancestorIds, id]);
      chunk.nested.push(...parts);
      parent[key] = ([] as unknown[]).concat(...parts.map((part) => part.items));
    }
    return chunk;
  }

  async function loadChunks(ids: string[], ancestorIds: string[]): Promise<Chunk[]> {
    for (const batch of inBatches(ids.filter((id) => !chunksById.has(id)))) {
      const texts = await readChunks(batch);
      for (const [index, id] of batch.entries()) {
        chunksById.set(id, await parseChunk(id, texts[index] ?? '', ancestorIds));
      }
    }
    return ids.map((id) => chunksById.get(id) as Chunk);
  }

  const [root] = await loadChunks([rootId], []);
  return root;
}
