import { getInitialSheet } from '@/core/drawing/sheets';
import { runStepsInTask } from '@/core/tasks';
import type {
  KeyValueStore,
  Manifest,
  ProjectRef,
  ReadOptions,
  StoredRevision,
} from '@/types/storage.types';
import type { TaskContext } from '@/types/tasks.types';

import { createBatches } from './chunks';
import { getCoverSheet } from './createCover';
import { createStorageTask } from './createStorageTask';
import { chunksOf, manifestKey } from './keys';
import { parseManifest } from './manifest';
import { fromRecords } from './records';
import { setStoredSummaries } from './summariseSheets';
import { unpackChunks } from './unpackChunks';
import { expectIntact } from './UnreadableError';
import { expectKnownVersion } from './versions';

const CHUNKS_PER_READ = 64;

export async function readManifest(
  storage: KeyValueStore,
  projectRef: ProjectRef,
): Promise<Manifest> {
  const manifest = parseManifest((await storage.read([manifestKey(projectRef)]))[0]);
  expectIntact(manifest !== null);
  expectKnownVersion(manifest.version);
  return manifest;
}

async function readChunkTexts(
  storage: KeyValueStore,
  projectRef: ProjectRef,
  task: TaskContext,
): Promise<Map<string, string>> {
  const prefix = chunksOf(projectRef);
  const textsById = new Map<string, string>();
  for (const keys of createBatches(await storage.keysUnder(prefix), CHUNKS_PER_READ)) {
    await task.checkpoint();
    const texts = await storage.read(keys);
    keys.forEach((key, index) => textsById.set(key.slice(prefix.length), texts[index] ?? ''));
  }
  return textsById;
}

/** Read-only and lock-free, so a slow or damaged project blocks no other. */
export async function readProject(
  storage: KeyValueStore,
  projectRef: ProjectRef,
  options: ReadOptions = { defersLists: false },
): Promise<StoredRevision> {
  const { version, rootChunkId, sheetSummaries = [] } = await readManifest(storage, projectRef);
  try {
    const task = createStorageTask(storage);
    const textsById = await readChunkTexts(storage, projectRef, task);
    // Without the summaries, the next save would parse every list anyway.
    const defersLists = options.defersLists && sheetSummaries.length > 0;
    const root = await runStepsInTask(unpackChunks(rootChunkId, textsById, { defersLists }), task);
    const snapshot = await fromRecords(root.items[0], version, task);
    expectIntact(manifestKey(snapshot.project) === manifestKey(projectRef));
    // The Canvas needs these two at once, so damage in them must be found here.
    const requiredSheets = [getInitialSheet(snapshot), getCoverSheet(snapshot.project)];
    expectIntact(requiredSheets.every(({ layers }) => layers.length > 0));
    setStoredSummaries(snapshot.project.sheets, sheetSummaries);
    return { snapshot, root };
  } catch (error) {
    // A concurrent save deletes the chunks of the manifest that was read above.
    const currentManifest = await readManifest(storage, projectRef);
    if (currentManifest.rootChunkId !== rootChunkId)
      return readProject(storage, projectRef, options);
    throw error;
  }
}
