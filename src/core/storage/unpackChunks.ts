import { runSteps } from '@/core/tasks';
import type { Chunk, ReadOptions } from '@/types/storage.types';
import type { Steps } from '@/types/tasks.types';

import { allChunks, CHUNK_LIST } from './chunks';
import { deferList, isDeferrableKey } from './deferredLists';
import { linkChunks } from './linkChunks';
import { decoded, expectIntact } from './UnreadableError';

/** In characters. A deferred list is parsed without yielding, so a larger one is parsed at once. */
const MAX_DEFERRED_SIZE = 2_000_000;

type Fields = Record<string, unknown>;

/** `parent[key]` stands for the concatenated items of the chunks `ids`. */
interface ChunkReference {
  parent: Fields;
  key: string;
  ids: string[];
}

function findChunkReferences(parent: object, references: ChunkReference[] = []): ChunkReference[] {
  for (const key in parent) {
    const field = (parent as Fields)[key];
    if (typeof field !== 'object' || field === null) continue;
    if (CHUNK_LIST in field) {
      const ids = field[CHUNK_LIST];
      expectIntact(Array.isArray(ids));
      references.push({ parent: parent as Fields, key, ids });
    } else {
      findChunkReferences(field, references);
    }
  }
  return references;
}

function getNestedChunk({ nested }: Chunk, id: string): Chunk {
  const chunk = nested.find((candidate) => candidate.id === id);
  expectIntact(chunk !== undefined);
  return chunk;
}

const getTotalSize = (chunks: Chunk[]): number =>
  chunks.flatMap((chunk) => [...allChunks(chunk)]).reduce((sum, { size }) => sum + size, 0);

/**
 * The inverse of `packChunks`: the packed value is the single item of the returned chunk. Parsing a
 * chunk sets its `items`, and deletes its entry in `textsById`.
 */
export function* unpackChunks(
  rootId: string,
  textsById: Map<string, string>,
  { defersLists }: ReadOptions,
): Steps<Chunk> {
  function* parseChunk(chunk: Chunk, text: string): Steps {
    const items = decoded((): unknown[] => JSON.parse(text));
    const references = chunk.nested.length > 0 ? findChunkReferences(items) : [];
    for (const { parent, key, ids } of references) {
      const chunks = ids.map((id) => getNestedChunk(chunk, id));
      const size = getTotalSize(chunks);
      if (defersLists && isDeferrableKey(key) && size <= MAX_DEFERRED_SIZE) {
        deferList(parent, key, { chunks, size, parse: () => runSteps(parseList(chunks)) });
      } else {
        parent[key] = yield* parseList(chunks);
      }
    }
    chunk.items = items;
    textsById.delete(chunk.id);
  }

  function* parseList(chunks: Chunk[]): Steps<unknown[]> {
    for (const chunk of chunks) {
      const text = textsById.get(chunk.id);
      if (text !== undefined) yield* parseChunk(chunk, text);
      yield;
    }
    return ([] as unknown[]).concat(...chunks.map(({ items }) => items));
  }

  const root = yield* linkChunks(rootId, textsById);
  yield* parseList([root]);
  return root;
}
