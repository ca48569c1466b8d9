import type { Chunk } from '@/types/storage.types';
import type { Steps } from '@/types/tasks.types';

import { allChunks, CHUNK_LIST, CHUNK_SIZE } from './chunks';
import { getDeferredList, hasDeferredLists, isDeferrableList } from './deferredLists';

const NUMBER_SIZE = 20;
const PUNCTUATION_SIZE = 3;
/** A smaller chunk is written again with its neighbours, or edits would fragment a list. */
const MIN_REUSED_SIZE = CHUNK_SIZE / 4;
/** Only a list that has chunks of its own can be deferred. */
const MAX_INLINE_DEFERRABLE_SIZE = CHUNK_SIZE / 8;
const ITEMS_PER_STEP = 128;

type Fields = Record<string, unknown>;
type Tally = Pick<Chunk, 'size' | 'nested'>;

interface PackedItem extends Tally {
  item: unknown;
  json: unknown;
}

interface Packing {
  root: Chunk;
  /** The chunks that storage does not hold yet. */
  fresh: { id: string; json: unknown[] }[];
}

const sumSizes = (run: PackedItem[]): number => run.reduce((sum, { size }) => sum + size, 0);

function getKeySize(key: string): number {
  if (key === CHUNK_LIST) throw new RangeError(`No field can be named ${CHUNK_LIST}`);
  return key.length + PUNCTUATION_SIZE;
}

/** Returns the approximate length of the JSON of `value`, or null if it contains a list. */
function getListFreeSize(value: unknown): number | null {
  if (typeof value === 'string') return value.length + PUNCTUATION_SIZE;
  if (typeof value !== 'object' || value === null) return NUMBER_SIZE;
  if (Array.isArray(value) || hasDeferredLists(value)) return null;
  let size = 0;
  for (const key in value) {
    const fieldSize = getListFreeSize((value as Fields)[key]);
    if (fieldSize === null) return null;
    size += getKeySize(key) + fieldSize;
  }
  return size;
}

/** Adds the size of `value` to `tally` and returns true, unless `value` contains a list. */
function tallyIfListFree(value: unknown, tally: Tally): boolean {
  const size = getListFreeSize(value);
  tally.size += size ?? 0;
  return size !== null;
}

function createReference(chunks: Chunk[], tally: Tally): Fields {
  tally.nested.push(...chunks);
  chunks.forEach(({ id }) => tallyIfListFree(id, tally));
  return { [CHUNK_LIST]: chunks.map(({ id }) => id) };
}

/**
 * Cuts the long lists of a JSON value, at any depth, into chunks. It goes by identity: a run of
 * items that `stored` already holds keeps its chunk, so an edit writes only what it touched.
 */
export function* packChunks(
  value: object,
  stored: Chunk | null,
  newId: () => string,
): Steps<Packing> {
  const fresh: Packing['fresh'] = [];
  const storedChunks = stored ? allChunks(stored) : new Set<Chunk>();
  const chunksByFirstItem = new Map<unknown, Chunk[]>();

  function addReusableChunk(chunk: Chunk): void {
    const isParsed = chunk.items.length > 0;
    if (!isParsed) return;
    const [firstItem] = chunk.items;
    chunksByFirstItem.set(firstItem, [...(chunksByFirstItem.get(firstItem) ?? []), chunk]);
  }

  const findReusableChunk = (list: unknown[], start: number): Chunk | undefined =>
    chunksByFirstItem
      .get(list[start])
      ?.find(
        ({ items, size }) =>
          (size >= MIN_REUSED_SIZE || items.length === list.length) &&
          items.every((item, offset) => item === list[start + offset]),
      );

  function createChunk(run: PackedItem[]): Chunk {
    const chunk = {
      id: newId(),
      items: run.map(({ item }) => item),
      nested: run.flatMap(({ nested }) => nested),
      size: sumSizes(run),
    };
    fresh.push({ id: chunk.id, json: run.map(({ json }) => json) });
    addReusableChunk(chunk);
    return chunk;
  }

  /** Appends `run` to `chunks` in parts of about equal size. */
  function* splitRun(run: PackedItem[], chunks: Chunk[]): Steps {
    const totalSize = sumSizes(run);
    const targetSize = totalSize / Math.ceil(totalSize / CHUNK_SIZE);
    let start = 0;
    let size = 0;
    for (let index = 0; index < run.length; index++) {
      size += run[index].size;
      if (size < targetSize && index < run.length - 1) continue;
      chunks.push(createChunk(run.slice(start, index + 1)));
      start = index + 1;
      size = 0;
      yield;
    }
  }

  function* packList(list: unknown[], tally: Tally, maxInlineSize: number): Steps<unknown> {
    const chunks: Chunk[] = [];
    let run: PackedItem[] = [];
    for (let index = 0; index < list.length;) {
      const reusable = findReusableChunk(list, index);
      if (reusable) {
        yield* splitRun(run, chunks);
        chunks.push(reusable);
        run = [];
        index += reusable.items.length;
      } else {
        const item = list[index++];
        const packed: PackedItem = { item, json: item, size: 1, nested: [] };
        if (!tallyIfListFree(item, packed)) packed.json = yield* packLists(item, packed);
        run.push(packed);
      }
      if (run.length % ITEMS_PER_STEP === 0) yield;
    }

    const runSize = sumSizes(run);
    if (chunks.length === 0 && runSize <= maxInlineSize) {
      tally.size += runSize;
      run.forEach(({ nested }) => tally.nested.push(...nested));
      return run.map(({ json }) => json);
    }
    yield* splitRun(run, chunks);
    return createReference(chunks, tally);
  }

  /** A list that is still deferred is not parsed, unless its chunks must be written again. */
  function* packDeferrableList(fields: Fields, key: string, tally: Tally): Steps<unknown> {
    const chunks = getDeferredList(fields, key)?.chunks;
    if (chunks?.every((chunk) => storedChunks.has(chunk))) return createReference(chunks, tally);
    return yield* packList(fields[key] as unknown[], tally, MAX_INLINE_DEFERRABLE_SIZE);
  }

  function* packFields(fields: Fields, tally: Tally): Steps<Fields> {
    const json: Fields = {};
    for (const key of Object.keys(fields)) {
      tally.size += getKeySize(key);
      if (isDeferrableList(fields, key)) json[key] = yield* packDeferrableList(fields, key, tally);
      else if (tallyIfListFree(fields[key], tally)) json[key] = fields[key];
      else json[key] = yield* packLists(fields[key], tally);
    }
    yield;
    return json;
  }

  /** `part` is a list, or an object that contains one. */
  function packLists(part: unknown, tally: Tally): Steps<unknown> {
    return Array.isArray(part)
      ? packList(part, tally, CHUNK_SIZE)
      : packFields(part as Fields, tally);
  }

  storedChunks.forEach(addReusableChunk);
  const packedRoot: PackedItem = { item: value, json: null, size: 1, nested: [] };
  packedRoot.json = yield* packLists(value, packedRoot);
  return { root: createChunk([packedRoot]), fresh };
}
