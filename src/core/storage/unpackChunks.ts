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
  const getLoadedChunk = (id: string): Chunk => chunksById.get(id) as Chunk;

  async function parseChunk(id: string, text: string, ancestorIds: string[]): Promise<Chunk> {
    const items: unknown = decoded(() => JSON.parse(text));
    expectIntact(Array.isArray(items) && !ancestorIds.includes(id));
    const chunk: Chunk = { id, items, nested: [], size: text.length };
    const references = text.includes(CHUNK_LIST) ? findChunkReferences(items) : [];
    expectIntact(references.every(({ ids }) => Array.isArray(ids)));
    await loadChunks(
      references.flatMap(({ ids }) => ids),
      [...ancestorIds, id],
    );
    for (const { parent, key, ids } of references) {
      const parts = ids.map(getLoadedChunk);
      chunk.nested.push(...parts);
      parent[key] = ([] as unknown[]).concat(...parts.map((part) => part.items));
    }
    return chunk;
  }

  async function loadChunks(ids: string[], ancestorIds: string[]): Promise<void> {
    for (const batch of inBatches([...new Set(ids)].filter((id) => !chunksById.has(id)))) {
      const texts = await readChunks(batch);
      for (const [index, id] of batch.entries()) {
        if (chunksById.has(id)) continue;
        chunksById.set(id, await parseChunk(id, texts[index] ?? '', ancestorIds));
      }
    }
  }

  await loadChunks([rootId], []);
  return getLoadedChunk(rootId);
}
