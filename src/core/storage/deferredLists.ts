import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Sheet } from '@/types/drawing.types';
import type { Chunk } from '@/types/storage.types';
import type { Steps } from '@/types/tasks.types';

// A deferred list is a field whose stored text is in memory, and is parsed by the first read of the
// field. Only code that runs over every sheet on each open, edit or save has to know about it.

/** The fields that hold nearly all of a project's data: a sheet's layers, and an undo step's items. */
export const isDeferrableKey = (key: string): boolean =>
  key === 'layers' || key === 'removed' || key === 'inserted';

export interface DeferredList {
  chunks: Chunk[];
  /** In characters, nested chunks included. */
  size: number;
  parse: () => unknown[];
  /** Throws if the parsed items are invalid, and the list then stays deferred. */
  validate?: (items: unknown[]) => void;
}

const deferredLists = new WeakMap<object, Map<string, DeferredList>>();

/** Returns undefined if `parent[key]` is an ordinary field, or has been read. */
export const getDeferredList = (parent: object, key: string): DeferredList | undefined =>
  deferredLists.get(parent)?.get(key);

/** It stays true after they are parsed. */
export const hasDeferredLists = (parent: object): boolean => deferredLists.has(parent);

/** It parses nothing. */
export const isDeferrableList = (parent: object, key: string): boolean =>
  isDeferrableKey(key) &&
  (getDeferredList(parent, key) !== undefined || Array.isArray(Reflect.get(parent, key)));

/** Run it before an edit that copies many sheets, since each copy reads `layers`. */
export function* parseLayersInSteps(sheets: readonly Sheet[]): Steps {
  for (const sheet of sheets) {
    Reflect.get(sheet, 'layers');
    yield;
  }
}

/** Makes `parent[key]` a getter that parses `list`, and then replaces itself with the items. */
export function deferList(parent: object, key: string, list: DeferredList): void {
  const listsByKey = getOrCompute(deferredLists, parent, () => new Map());
  listsByKey.set(key, list);
  Object.defineProperty(parent, key, {
    get(): unknown[] {
      const items = list.parse();
      list.validate?.(items);
      listsByKey.delete(key);
      Object.defineProperty(parent, key, { value: items, writable: true });
      return items;
    },
  });
}
