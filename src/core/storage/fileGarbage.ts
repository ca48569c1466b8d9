import type { Services } from '@/types/services.types';
import type { KeyValueStore } from '@/types/storage.types';

import { GC_CANDIDATE_PREFIX, MANIFESTS } from './keys';
import { parseManifest } from './manifest';

export async function markGcCandidates(storage: KeyValueStore, names: string[]): Promise<void> {
  // `AsyncStorage.multiSet` throws on an empty array.
  if (names.length === 0) return;
  await storage.write(names.map((name) => [GC_CANDIDATE_PREFIX + name, name]));
}

export async function unmarkGcCandidates(storage: KeyValueStore, names: string[]): Promise<void> {
  if (names.length === 0) return;
  await storage.remove(names.map((name) => GC_CANDIDATE_PREFIX + name));
}

/**
 * Deletes each marked file, and each of `unmarkedNames`, unless a manifest of any account
 * references it or `isInUse` holds. Requires the `storage.runExclusive` lock.
 */
export async function removeUnreferencedFiles(
  { storage, files }: Pick<Services, 'storage' | 'files'>,
  isInUse: (name: string) => boolean,
  unmarkedNames: string[] = [],
): Promise<void> {
  const markerKeys = await storage.keysUnder(GC_CANDIDATE_PREFIX);
  const markedNames = markerKeys.map((key) => key.slice(GC_CANDIDATE_PREFIX.length));
  const candidates = new Set([...markedNames, ...unmarkedNames]);
  if (candidates.size === 0) return;

  const manifests = (await storage.read(await storage.keysUnder(MANIFESTS))).map(parseManifest);
  // An unparsable manifest might reference any candidate.
  if (manifests.includes(null)) return;
  const referencedNames = new Set(manifests.flatMap((manifest) => manifest?.fileNames));
  for (const name of candidates) {
    if (isInUse(name)) continue;
    if (!referencedNames.has(name)) await files.remove(name);
    await unmarkGcCandidates(storage, [name]);
  }
}
