import type { KeyValueStore, Manifest, ProjectPlace, Receipt } from '@/types/storage.types';

import { chunksOf, manifestKey } from './keys';
import { parseManifest } from './manifest';
import { fromRecords } from './records';
import { unpackChunks } from './unpackChunks';
import { expectIntact } from './UnreadableError';
import { expectKnownVersion } from './versions';

export async function readManifest(storage: KeyValueStore, place: ProjectPlace): Promise<Manifest> {
  const manifest = parseManifest((await storage.read([manifestKey(place)]))[0]);
  expectIntact(manifest !== null);
  expectKnownVersion(manifest.version);
  return manifest;
}

/** Writes nothing and takes no turn, so a slow or broken project holds up no other. */
export async function readProject(storage: KeyValueStore, place: ProjectPlace): Promise<Receipt> {
  const manifest = await readManifest(storage, place);
  try {
    const root = await unpackChunks(manifest.root, (ids) =>
      storage.read(ids.map((id) => chunksOf(place) + id)),
    );
    const work = fromRecords(root.items[0], manifest.version);
    expectIntact(manifestKey(work.project) === manifestKey(place));
    return { work, root };
  } catch (error) {
    const wasSavedMeanwhile = (await readManifest(storage, place)).root !== manifest.root;
    if (wasSavedMeanwhile) return readProject(storage, place);
    throw error;
  }
}
