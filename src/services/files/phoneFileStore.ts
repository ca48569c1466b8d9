import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/files.types';

import { createFileSource, writeFileBytes } from './phoneFileBytes';

/** A folder in the cache that starts every launch empty. */
export function freshCacheFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

function deleteFileIfExists(file: File): void {
  if (file.exists) file.delete();
}

export function createPhoneFileStore(): FileStore {
  const scratchDirectory = freshCacheFolder('scratch');
  const getScratchFile = (name: string): File => new File(scratchDirectory, name);
  // Resolved on each call, because iOS moves the documents directory when it updates an app.
  const getDurableFile = (name: string): File => new File(Paths.document, name);
  const getPartialFile = (name: string): File => getDurableFile(`${name}.part`);

  function findFile(name: string): File {
    const file = [getDurableFile(name), getScratchFile(name)].find(({ exists }) => exists);
    if (!file) throw new Error(`No stored file is named ${name}`);
    return file;
  }

  return {
    write: async (name, bytes) => writeFileBytes(getScratchFile(name), bytes),
    adopt: (name, uri) => new File(uri).copy(getScratchFile(name)),
    read: async (name) => findFile(name).bytes(),
    open: async (name) => createFileSource(findFile(name)),
    locate: async (name) => findFile(name).uri,
    async keep(name) {
      if (getDurableFile(name).exists) return;
      // The rename is atomic, so an interrupted copy never has the final name.
      await getScratchFile(name).copy(getPartialFile(name), { overwrite: true });
      getPartialFile(name).rename(name);
    },
    async remove(name) {
      const copies = [getDurableFile(name), getPartialFile(name), getScratchFile(name)];
      copies.forEach(deleteFileIfExists);
    },
    release: async (name) => deleteFileIfExists(getScratchFile(name)),
  };
}
