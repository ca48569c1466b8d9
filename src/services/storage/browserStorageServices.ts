import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

import { MANIFESTS } from '@/core/storage/keys';
import type { BaseServices } from '@/types/services.types';
import type { KeyValueStore, StorageServices } from '@/types/storage.types';

import { onForegroundChange } from './appForeground';

function createIndexedStore(): KeyValueStore {
  const values = createStore('ambit', 'values');
  let hasAskedToPersist = false;
  return {
    read: async (keys) => (await getMany<string>(keys, values)).map((value) => value ?? null),
    async write(entries) {
      await setMany(entries, values);
      // Firefox puts this to the user, so it waits until there is a project to keep.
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
    inTurn: async (job) => navigator.locks.request('ambit-storage', job),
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
