import type { KeyValueStore, Manifest, ProjectRef, StoredRevision } from '@/types/storage.types';

import { createStorageTask } from './createStorageTask';
import { chunksOf, manifestKey } from './keys';
import { parseManifest } from './manifest';
import { fromRecords } from './records';
import { unpackChunks } from './unpackChunks';
import { expectIntact } from './UnreadableError';
import { expectKnownVersion } from './versions';

export async function readManifest(
  storage: KeyValueStore,
  projectRef: ProjectRef,
): Promise<Manifest> {
  const manifest = parseManifest((await storage.read([manifestKey(projectRef)]))[0]);
  expectIntact(manifest !== null);
  expectKnownVersion(manifest.version);
  return manifest;
}

/** Read-only and lock-free, so a slow or damaged project blocks no other. */
export async function readProject(
  storage: KeyValueStore,
  projectRef: ProjectRef,
): Promise<StoredRevision> {
  const manifest = await readManifest(storage, projectRef);
  try {
    const task = createStorageTask(storage);
    const root = await unpackChunks(manifest.rootChunkId, async (ids) => {
      await task.checkpoint();
      return storage.read(ids.map((id) => chunksOf(projectRef) + id));
    });
    const snapshot = await fromRecords(root.items[0], manifest.version, task);
    expectIntact(manifestKey(snapshot.project) === manifestKey(projectRef));
    return { snapshot, root };
  } catch (error) {
    // A concurrent save deletes the chunks of the manifest that was read above.
    const currentManifest = await readManifest(storage, projectRef);
    if (currentManifest.rootChunkId !== manifest.rootChunkId)
      return readProject(storage, projectRef);
    throw error;
  }
}
