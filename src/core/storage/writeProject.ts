import { runStepsInTask } from '@/core/tasks';
import type { FileStore } from '@/types/files.types';
import type { Services } from '@/types/services.types';
import type { Chunk, Manifest, ProjectSnapshot, StoredRevision } from '@/types/storage.types';
import type { TaskContext } from '@/types/tasks.types';

import { allChunks, createBatches } from './chunks';
import { createStorageTask } from './createStorageTask';
import { markGcCandidates, unmarkGcCandidates } from './fileGarbage';
import { listFileNames } from './fileNames';
import { chunksOf, manifestKey } from './keys';
import { parseManifest } from './manifest';
import { packChunks } from './packChunks';
import { toRecords } from './records';
import { summariseProject } from './summariseProject';
import { summariseSheetsInSteps } from './summariseSheets';
import { formatVersion } from './versions';

/** In characters. Android writes a value of over 2 MB, but cannot read it back. */
const LONGEST_VALUE = 500_000;
const CHUNKS_PER_WRITE = 8;

type WriteServices = Pick<Services, 'storage' | 'files' | 'device' | 'launchId'>;

function toValue(json: object): string {
  const text = JSON.stringify(json);
  if (text.length > LONGEST_VALUE) throw new RangeError('A record is too long to store');
  return text;
}

/** A picture that is gone altogether must not stop the drawing from being saved. */
async function keepIfThere(files: FileStore, name: string): Promise<void> {
  try {
    await files.keep(name);
  } catch (error) {
    if (await files.locate(name).catch(() => null)) throw error;
  }
}

async function writeChunks(
  services: WriteServices,
  snapshot: ProjectSnapshot,
  stored: Chunk | null,
  task: TaskContext,
): Promise<Chunk> {
  const prefix = chunksOf(snapshot.project);
  const packing = packChunks(await toRecords(snapshot, task), stored, services.device.newId);
  const { root, fresh } = await runStepsInTask(packing, task);
  try {
    for (const batch of createBatches(fresh, CHUNKS_PER_WRITE)) {
      await task.checkpoint();
      await services.storage.write(batch.map(({ id, json }) => [prefix + id, toValue(json)]));
    }
  } catch (error) {
    // Otherwise each retry on a full disk would use up whatever room was just made.
    await services.storage.remove(fresh.map(({ id }) => prefix + id));
    throw error;
  }
  return root;
}

/**
 * Saves a project with its undo stack and files atomically. Requires the `storage.runExclusive` lock.
 * Resolves to null, without writing, if the stored manifest is neither `revision`'s nor this launch's.
 */
export async function writeProject(
  services: WriteServices,
  snapshot: ProjectSnapshot,
  revision: StoredRevision | null,
): Promise<StoredRevision | null> {
  const { storage, launchId } = services;
  const key = manifestKey(snapshot.project);
  const [text] = await storage.read([key]);
  const previous = parseManifest(text);
  const storedRoot = revision && revision.root.id === previous?.rootChunkId ? revision.root : null;
  const isFromThisLaunch = previous?.launchId === launchId;
  if (text !== null && !storedRoot && !isFromThisLaunch) return null;

  const fileNames = listFileNames(snapshot);
  const addedNames = fileNames.filter((name) => !previous?.fileNames.includes(name));
  const removedNames = previous?.fileNames.filter((name) => !fileNames.includes(name)) ?? [];
  await markGcCandidates(storage, [...addedNames, ...removedNames]);
  for (const name of addedNames) await keepIfThere(services.files, name);

  const task = createStorageTask(storage);
  // Releases that wrote no `sheetSummaries` stored layers inline, where they cannot be deferred.
  const needsRepacking =
    !isFromThisLaunch && previous?.summary.sheetCounts !== undefined && !previous.sheetSummaries;
  const root = await writeChunks(services, snapshot, needsRepacking ? null : storedRoot, task);
  const { sheets } = snapshot.project;
  const sheetSummaries = await runStepsInTask(summariseSheetsInSteps(sheets), task);
  const manifest: Manifest = {
    version: formatVersion(),
    rootChunkId: root.id,
    launchId,
    fileNames,
    summary: summariseProject(snapshot.project, sheetSummaries),
    ...(sheetSummaries.length > 1 && { sheetSummaries }),
  };
  await storage.write([[key, toValue(manifest)]]);

  async function removeObsoleteKeys(): Promise<void> {
    const prefix = chunksOf(snapshot.project);
    const listChunkKeys = (chunk: Chunk): string[] =>
      [...allChunks(chunk)].map(({ id }) => prefix + id);
    // An earlier launch may have been killed during a save, leaving chunks that nothing references.
    const storedKeys =
      storedRoot && isFromThisLaunch ? listChunkKeys(storedRoot) : await storage.keysUnder(prefix);
    const referencedKeys = new Set(listChunkKeys(root));
    await storage.remove(storedKeys.filter((chunkKey) => !referencedKeys.has(chunkKey)));
    await unmarkGcCandidates(storage, addedNames);
  }
  // The save is already committed, and a later launch repeats a failed cleanup.
  await removeObsoleteKeys().catch(() => undefined);
  return { snapshot, root };
}
