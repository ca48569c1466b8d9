import type { KeyValueStore, ProjectRef } from '@/types/storage.types';

import { markGcCandidates } from './fileGarbage';
import { CHUNKS, chunksOf, KEY_PREFIX, manifestKey, manifestKeyOfChunk } from './keys';
import { parseManifest } from './manifest';

const FILE_NAME_PATTERN = /"([\w-]+\.(?:png|jpe?g|gif|pdf))"/g;

/** For a project without a valid manifest. It matches text, because a chunk may be damaged too. */
async function scanChunksForFileNames(
  storage: KeyValueStore,
  projectRef: ProjectRef,
): Promise<string[]> {
  const fileNames = new Set<string>();
  for (const key of await storage.keysUnder(chunksOf(projectRef))) {
    const [text] = await storage.read([key]).catch(() => [null]);
    for (const [, name] of (text ?? '').matchAll(FILE_NAME_PATTERN)) fileNames.add(name);
  }
  return [...fileNames];
}

/** Requires the `storage.runExclusive` lock. Resolves to the project's file names, which may be shared. */
export async function removeProject(
  storage: KeyValueStore,
  projectRef: ProjectRef,
): Promise<string[]> {
  // Deletion must succeed with an unreadable manifest, and on a disk too full for the markers.
  const [text] = await storage.read([manifestKey(projectRef)]).catch(() => [null]);
  const fileNames =
    parseManifest(text)?.fileNames ?? (await scanChunksForFileNames(storage, projectRef));
  await markGcCandidates(storage, fileNames).catch(() => undefined);
  await storage.remove([manifestKey(projectRef)]);
  await storage.remove(await storage.keysUnder(chunksOf(projectRef)));
  return fileNames;
}

/** Clears what a first save or a deletion left when it was cut off. Call it in turn. */
export async function removeStrayChunks(storage: KeyValueStore): Promise<void> {
  const keys = new Set(await storage.keysUnder(KEY_PREFIX));
  const strays = [...keys].filter(
    (key) => key.startsWith(CHUNKS) && !keys.has(manifestKeyOfChunk(key)),
  );
  if (strays.length > 0) await storage.remove(strays);
}
