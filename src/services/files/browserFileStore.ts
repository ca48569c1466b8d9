import { createStore, del, get, set } from 'idb-keyval';

import type { ByteSource, FileBytes, FileStore } from '@/types/files.types';

/** Each chunk becomes a `Blob` at once, which moves it off the JavaScript heap. */
export async function createBlob(bytes: FileBytes, type?: string): Promise<Blob> {
  if (typeof bytes !== 'function') return new Blob([bytes as BlobPart], { type });
  const parts: Blob[] = [];
  await bytes((chunk) => parts.push(new Blob([chunk as BlobPart])));
  return new Blob(parts, { type });
}

export const createBlobSource = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: async (limit = blob.size, offset = 0) =>
    new Uint8Array(await blob.slice(offset, offset + limit).arrayBuffer()),
});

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
    write: async (name, bytes) => void scratch.set(name, await createBlob(bytes)),
    adopt: async (name, uri) => void scratch.set(name, await (await fetch(uri)).blob()),
    read: async (name) => new Uint8Array(await (await find(name)).arrayBuffer()),
    open: async (name) => createBlobSource(await find(name)),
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
