import type { Chunk } from '@/types/storage.types';

import { CHUNK_LIST, inBatches } from './chunks';
import { decoded, expectIntact } from './UnreadableError';

type Fields = Record<string, unknown>;

interface Gap {
  holder: Fields;
  key: string;
  ids: string[];
}

/** The places where a list was left out for chunks to fill. */
function findGaps(holder: object, gaps: Gap[] = []): Gap[] {
  for (const [key, field] of Object.entries(holder)) {
    if (typeof field !== 'object' || field === null) continue;
    if (CHUNK_LIST in field) gaps.push({ holder: holder as Fields, key, ids: field[CHUNK_LIST] });
    else findGaps(field, gaps);
  }
  return gaps;
}

/** The reverse of `packChunks`: the packed value is the one item of the chunk returned. */
export async function unpackChunks(
  rootId: string,
  read: (ids: string[]) => Promise<(string | null)[]>,
): Promise<Chunk> {
  const loaded = new Map<string, Chunk>();

  async function open(id: string, text: string): Promise<void> {
    const items: unknown = decoded(() => JSON.parse(text));
    expectIntact(Array.isArray(items));
    const chunk: Chunk = { id, items, nested: [], size: text.length };
    loaded.set(id, chunk);
    for (const { holder, key, ids } of text.includes(CHUNK_LIST) ? findGaps(items) : []) {
      const chunks = await load(ids);
      chunk.nested.push(...chunks);
      holder[key] = ([] as unknown[]).concat(...chunks.map((part) => part.items));
    }
  }

  async function load(ids: string[]): Promise<Chunk[]> {
    for (const batch of inBatches(ids.filter((id) => !loaded.has(id)))) {
      const texts = await read(batch);
      for (const [at, id] of batch.entries()) await open(id, texts[at] ?? '');
    }
    return ids.map((id) => loaded.get(id) as Chunk);
  }

  return (await load([rootId]))[0];
}
