import type { Chunk } from '@/types/storage.types';

import { allChunks, CHUNK_LIST, CHUNK_SIZE } from './chunks';

const NUMBER_SIZE = 20;
const PUNCTUATION_SIZE = 3;
/** A smaller chunk is written again with its neighbours, or a list would crumble as it is edited. */
const SMALLEST_REUSED = CHUNK_SIZE / 4;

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

const sizeOf = (run: PackedItem[]): number => run.reduce((sum, { size }) => sum + size, 0);

/**
 * Cuts the long lists of a JSON value, at any depth, into chunks. It goes by identity: a run of
 * items that `stored` already holds keeps its chunk, so an edit writes only what it touched.
 */
export function packChunks(value: object, stored: Chunk | null, newId: () => string): Packing {
  const fresh: Packing['fresh'] = [];
  const byFirstItem = new Map<unknown, Chunk[]>();

  function offer(chunk: Chunk): void {
    if (chunk.size < SMALLEST_REUSED) return;
    byFirstItem.set(chunk.items[0], [...(byFirstItem.get(chunk.items[0]) ?? []), chunk]);
  }

  function seal(run: PackedItem[]): Chunk {
    const chunk = {
      id: newId(),
      items: run.map(({ item }) => item),
      nested: run.flatMap(({ nested }) => nested),
      size: sizeOf(run),
    };
    fresh.push({ id: chunk.id, json: run.map(({ json }) => json) });
    offer(chunk);
    return chunk;
  }

  function sealEvenly(run: PackedItem[], chunks: Chunk[]): void {
    const total = sizeOf(run);
    const share = total / Math.ceil(total / CHUNK_SIZE);
    let start = 0;
    let size = 0;
    run.forEach((packed, at) => {
      size += packed.size;
      if (size < share && at < run.length - 1) return;
      chunks.push(seal(run.slice(start, at + 1)));
      start = at + 1;
      size = 0;
    });
  }

  function packItem(item: unknown): PackedItem {
    const packed: PackedItem = { item, json: null, size: 1, nested: [] };
    packed.json = pack(item, packed);
    return packed;
  }

  function packList(list: unknown[], tally: Tally): unknown {
    const chunks: Chunk[] = [];
    let run: PackedItem[] = [];
    let at = 0;
    const startsHere = ({ items }: Chunk): boolean =>
      items.every((item, offset) => item === list[at + offset]);
    while (at < list.length) {
      const unchanged = byFirstItem.get(list[at])?.find(startsHere);
      if (unchanged) {
        sealEvenly(run, chunks);
        chunks.push(unchanged);
        run = [];
        at += unchanged.items.length;
      } else run.push(packItem(list[at++]));
    }

    if (chunks.length === 0 && sizeOf(run) <= CHUNK_SIZE) {
      tally.size += sizeOf(run);
      run.forEach(({ nested }) => tally.nested.push(...nested));
      return run.map(({ json }) => json);
    }
    sealEvenly(run, chunks);
    tally.nested.push(...chunks);
    return { [CHUNK_LIST]: chunks.map(({ id }) => pack(id, tally)) };
  }

  function packFields(fields: Record<string, unknown>, tally: Tally): unknown {
    let json = fields;
    for (const key in fields) {
      if (key === CHUNK_LIST) throw new RangeError(`No field can be named ${CHUNK_LIST}`);
      tally.size += key.length + PUNCTUATION_SIZE;
      const field = pack(fields[key], tally);
      if (field === fields[key]) continue;
      if (json === fields) json = { ...fields };
      json[key] = field;
    }
    return json;
  }

  function pack(part: unknown, tally: Tally): unknown {
    if (typeof part === 'object' && part !== null) {
      return Array.isArray(part)
        ? packList(part, tally)
        : packFields(part as Record<string, unknown>, tally);
    }
    tally.size += typeof part === 'string' ? part.length + PUNCTUATION_SIZE : NUMBER_SIZE;
    return part;
  }

  if (stored) allChunks(stored).forEach(offer);
  return { root: seal([packItem(value)]), fresh };
}
