import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/files.types';

/** A folder in the cache that starts every launch empty. */
export function freshCacheFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

export function createPhoneFileStore(): FileStore {
  const scratchFolder = freshCacheFolder('scratch');
  const scratch = (name: string): File => new File(scratchFolder, name);
  // Joined on each use, because iOS moves the documents folder when it updates an app.
  const kept = (name: string): File => new File(Paths.document, name);

  function find(name: string): File {
    const file = [kept(name), scratch(name)].find(({ exists }) => exists);
    if (!file) throw new Error(`No stored file is named ${name}`);
    return file;
  }

  return {
    write: async (name, bytes) => scratch(name).write(bytes),
    adopt: (name, uri) => new File(uri).copy(scratch(name)),
    read: async (name) => find(name).bytes(),
    locate: async (name) => find(name).uri,
    async keep(name) {
      if (kept(name).exists) return;
      // A copy that is cut short must never pass for the whole file.
      const partial = kept(`${name}.part`);
      await scratch(name).copy(partial, { overwrite: true });
      partial.rename(name);
    },
    remove: async (name) => [kept(name), scratch(name)].forEach(deleteIfThere),
    release: async (name) => deleteIfThere(scratch(name)),
  };
}
