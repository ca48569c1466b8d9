import { createStore, del, get, set } from 'idb-keyval';

import type { FileStore } from '@/types/files.types';

export function createBrowserFileStore(): FileStore {
  const kept = createStore('ambit-files', 'files');
  const scratch = new Map<string, Blob>();
  const urls = new Map<string, string>();

  async function find(name: string): Promise<Blob> {
    const blob = scratch.get(name) ?? (await get<Blob>(name, kept));
    if (!blob) throw new Error(`No stored file is named ${name}`);
    return blob;
  }

  async function release(name: string): Promise<void> {
    URL.revokeObjectURL(urls.get(name) ?? '');
    urls.delete(name);
    scratch.delete(name);
  }

  return {
    write: async (name, bytes) => void scratch.set(name, new Blob([bytes as BlobPart])),
    adopt: async (name, uri) => void scratch.set(name, await (await fetch(uri)).blob()),
    read: async (name) => new Uint8Array(await (await find(name)).arrayBuffer()),
    async locate(name) {
      const blob = await find(name);
      // Held while it is shown, so that it can be kept again if another tab deletes it.
      scratch.set(name, blob);
      const url = urls.get(name) ?? URL.createObjectURL(blob);
      urls.set(name, url);
      return url;
    },
    async keep(name) {
      if (!(await get(name, kept))) await set(name, await find(name), kept);
    },
    async remove(name) {
      await release(name);
      await del(name, kept);
    },
    release,
  };
}
