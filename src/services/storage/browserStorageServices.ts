import {
  createStore,
  delMany,
  getMany,
  promisifyRequest,
  setMany,
  type UseStore,
} from 'idb-keyval';

import { MANIFESTS } from '@/core/storage/keys';
import type { BaseServices } from '@/types/services.types';
import type { KeyValueStore, StorageServices } from '@/types/storage.types';

import { onForegroundChange } from './appForeground';
import { createStorageScheduler } from './createStorageScheduler';

/** Only the results of `keysUnder` are read in batches this large, so their keys are adjacent. */
const RANGE_READ_MIN_KEYS = 32;

/** Reads from the lowest to the highest of `keys` in two requests, instead of one per key. */
function readKeyRange(keys: string[], withStore: UseStore): Promise<(string | undefined)[]> {
  const sortedKeys = [...keys].sort();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  return withStore('readonly', async (store) => {
    const [storedKeys, values] = await Promise.all([
      promisifyRequest(store.getAllKeys(range)),
      promisifyRequest<string[]>(store.getAll(range)),
    ]);
    const valuesByKey = new Map(storedKeys.map((key, index) => [key, values[index]]));
    return keys.map((key) => valuesByKey.get(key));
  });
}

function createIndexedStore(): KeyValueStore {
  const values = createStore('ambit', 'values');
  let hasAskedToPersist = false;
  return {
    async read(keys) {
      const readValues = keys.length < RANGE_READ_MIN_KEYS ? getMany<string> : readKeyRange;
      return (await readValues(keys, values)).map((value) => value ?? null);
    },
    async write(entries) {
      await setMany(entries, values);
      // Firefox prompts the user for `persist()`, so it is deferred until a project is saved.
      if (hasAskedToPersist || !entries.some(([key]) => key.startsWith(MANIFESTS))) return;
      hasAskedToPersist = true;
      void navigator.storage.persist();
    },
    remove: (keys) => delMany(keys, values),
    keysUnder: (prefix) =>
      values('readonly', async (store) => {
        const range = IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);
        return (await promisifyRequest(store.getAllKeys(range))) as string[];
      }),
    runExclusive: async (job) => navigator.locks.request('ambit-storage', job),
    scheduler: createStorageScheduler((key) => getMany([key], values)),
  };
}

function onWindow<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void,
): () => void {
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
}

export const createBrowserStorageServices = ({ device }: BaseServices): StorageServices => ({
  launchId: device.newId(),
  storage: createIndexedStore(),
  lifecycle: {
    onForegroundChange,
    // The browser's own notices, such as ResizeObserver's, come without an error.
    onUncaughtError: (listener) => onWindow('error', ({ error }) => error && listener(error)),
    guardExit: (isAtRisk) =>
      onWindow('beforeunload', (exit) => isAtRisk() && exit.preventDefault()),
  },
});
