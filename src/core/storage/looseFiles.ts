import type { Services } from '@/types/services.types';
import type { KeyValueStore } from '@/types/storage.types';

import { LOOSE_FILES, MANIFESTS } from './keys';
import { parseManifest } from './manifest';

export async function markLoose(storage: KeyValueStore, names: string[]): Promise<void> {
  if (names.length > 0) await storage.write(names.map((name) => [LOOSE_FILES + name, name]));
}

export async function unmarkLoose(storage: KeyValueStore, names: string[]): Promise<void> {
  if (names.length > 0) await storage.remove(names.map((name) => LOOSE_FILES + name));
}

/**
 * Deletes each marked or `unmarked` file that no project names, whoever owns it, and that nothing
 * in memory needs. Call it in turn.
 */
export async function removeLooseFiles(
  { storage, files }: Pick<Services, 'storage' | 'files'>,
  isInUse: (name: string) => boolean,
  unmarked: string[] = [],
): Promise<void> {
  const marked = (await storage.keysUnder(LOOSE_FILES)).map((key) => key.slice(LOOSE_FILES.length));
  const loose = new Set([...marked, ...unmarked]);
  if (loose.size === 0) return;

  const manifests = (await storage.read(await storage.keysUnder(MANIFESTS))).map(parseManifest);
  // A manifest that cannot be read might name any of them.
  if (manifests.includes(null)) return;
  const named = new Set(manifests.flatMap((manifest) => manifest?.files));
  for (const name of loose) {
    if (isInUse(name)) continue;
    if (!named.has(name)) await files.remove(name);
    await unmarkLoose(storage, [name]);
  }
}
