import type { KeyValueStore, ProjectPlace } from '@/types/storage.types';

import { CHUNKS, chunksOf, KEY_PREFIX, manifestKey, manifestKeyOfChunk } from './keys';
import { markLoose } from './looseFiles';
import { parseManifest } from './manifest';

/** Call it in turn. Resolves to the project's files, which another project may still need. */
export async function removeProject(
  storage: KeyValueStore,
  place: ProjectPlace,
): Promise<string[]> {
  // Deleting must work on a value that cannot be read, and on a disk too full to take a mark.
  const [text] = await storage.read([manifestKey(place)]).catch(() => [null]);
  const files = parseManifest(text)?.files ?? [];
  await markLoose(storage, files).catch(() => undefined);
  await storage.remove([manifestKey(place)]);
  await storage.remove(await storage.keysUnder(chunksOf(place)));
  return files;
}

/** Clears what a first save or a deletion left when it was cut off. Call it in turn. */
export async function removeStrayChunks(storage: KeyValueStore): Promise<void> {
  const keys = new Set(await storage.keysUnder(KEY_PREFIX));
  const strays = [...keys].filter(
    (key) => key.startsWith(CHUNKS) && !keys.has(manifestKeyOfChunk(key)),
  );
  if (strays.length > 0) await storage.remove(strays);
}
