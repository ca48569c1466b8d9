import fc from 'fast-check';

import { allChunks, CHUNK_SIZE } from '@/core/storage/chunks';
import { packChunks } from '@/core/storage/packChunks';
import { unpackChunks } from '@/core/storage/unpackChunks';
import { runSteps } from '@/core/tasks';

import { countingIds } from '../../support/baseServices';

function shelf() {
  const texts = new Map<string, string>();
  const newId = countingIds();
  let root = null;
  return {
    texts,
    put(value) {
      const packing = runSteps(packChunks(value, root, newId));
      root = packing.root;
      packing.fresh.forEach(({ id, json }) => texts.set(id, JSON.stringify(json)));
      const needed = new Set([...allChunks(root)].map(({ id }) => id));
      for (const id of texts.keys()) if (!needed.has(id)) texts.delete(id);
      return packing.fresh.length;
    },
    get() {
      root = runSteps(unpackChunks(root.id, new Map(texts), { defersLists: true }));
      return root.items[0];
    },
  };
}

const heavy = (tag: number) => ({ tag, text: '"$chunks"'.padEnd(CHUNK_SIZE / 10, '.') });

test('any splices of nested lists come back as they were put, with or without rereading', () => {
  const splice = fc.record({
    row: fc.nat(2),
    at: fc.nat(60),
    remove: fc.nat(25),
    add: fc.nat(30),
    rereads: fc.boolean(),
  });
  const property = fc.property(fc.array(splice, { maxLength: 12 }), (splices) => {
    const store = shelf();
    let tag = 0;
    let value = { rows: [0, 1, 2].map(() => ({ items: [] })), removed: [] };
    for (const { row, at, remove, add, rereads } of splices) {
      const items = [...value.rows[row].items];
      items.splice(at, remove, ...Array.from({ length: add }, () => heavy(tag++)));
      const rows = value.rows.map((old, index) => (index === row ? { items } : old));
      value = { rows, removed: value.rows[row].items };
      store.put(value);
      for (const text of store.texts.values()) expect(text.length).toBeLessThan(3 * CHUNK_SIZE);
      if (!rereads) continue;
      const found = store.get();
      expect(found).toEqual(value);
      value = found;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('a list that grows an item at a time neither crumbles nor is written whole', () => {
  const store = shelf();
  let items = [];
  let mostWritten = 0;
  for (let tag = 0; tag < 300; tag++) {
    items = [...items, heavy(tag)];
    mostWritten = Math.max(mostWritten, store.put({ items }));
  }
  expect(mostWritten).toBeLessThanOrEqual(3);
  expect(store.texts.size).toBeLessThanOrEqual(1 + 300 / 3);
});

test('a chunk that references itself is reported as damaged', () => {
  const textsById = new Map([['root', '[{"items":{"$chunks":["root"]}}]']]);
  const steps = unpackChunks('root', textsById, { defersLists: false });
  expect(() => runSteps(steps)).toThrow('The data is damaged');
});
