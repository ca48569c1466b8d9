import type { FileStore } from '@/types/files.types';
import type { Services } from '@/types/services.types';
import type { Chunk, Manifest, ProjectWork, Receipt } from '@/types/storage.types';

import { allChunks, inBatches } from './chunks';
import { filesOf } from './fileNames';
import { chunksOf, manifestKey } from './keys';
import { markLoose, unmarkLoose } from './looseFiles';
import { parseManifest } from './manifest';
import { packChunks } from './packChunks';
import { toRecords } from './records';
import { summarise } from './summarise';
import { formatVersion } from './versions';

/** In characters. Android writes a value of over 2 MB, but cannot read it back. */
const LONGEST_VALUE = 500_000;

type Kit = Pick<Services, 'storage' | 'files' | 'device' | 'launchId'>;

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

async function writeChunks(kit: Kit, work: ProjectWork, stored: Chunk | null): Promise<Chunk> {
  const prefix = chunksOf(work.project);
  const { root, fresh } = packChunks(toRecords(work), stored, kit.device.newId);
  try {
    for (const batch of inBatches(fresh)) {
      await kit.storage.write(batch.map(({ id, json }) => [prefix + id, toValue(json)]));
    }
  } catch (error) {
    // Otherwise each retry on a full disk would use up whatever room was just made.
    await kit.storage.remove(fresh.map(({ id }) => prefix + id));
    throw error;
  }
  return root;
}

/**
 * Saves a project with its undo stack and files, all or nothing. Call it in turn. It writes nothing
 * and resolves to null if storage holds a version of the project that this launch has not seen.
 */
export async function writeProject(
  kit: Kit,
  work: ProjectWork,
  receipt: Receipt | null,
): Promise<Receipt | null> {
  const { storage, launchId } = kit;
  const key = manifestKey(work.project);
  const [text] = await storage.read([key]);
  const before = parseManifest(text);
  const stored = receipt && receipt.root.id === before?.root ? receipt.root : null;
  const isOwn = before?.writer === launchId;
  if (text !== null && !stored && !isOwn) return null;

  const files = filesOf(work);
  const added = files.filter((name) => !before?.files.includes(name));
  const dropped = before?.files.filter((name) => !files.includes(name)) ?? [];
  await markLoose(storage, [...added, ...dropped]);
  for (const name of added) await keepIfThere(kit.files, name);

  const root = await writeChunks(kit, work, stored);
  const manifest: Manifest = {
    version: formatVersion(),
    root: root.id,
    writer: launchId,
    files,
    summary: summarise(work.project),
  };
  await storage.write([[key, toValue(manifest)]]);

  async function tidy(): Promise<void> {
    const prefix = chunksOf(work.project);
    const keysOf = (top: Chunk): string[] => [...allChunks(top)].map(({ id }) => prefix + id);
    // An earlier launch may have been cut off mid-save, leaving chunks that no receipt names.
    const earlier = stored && isOwn ? keysOf(stored) : await storage.keysUnder(prefix);
    const needed = new Set(keysOf(root));
    await storage.remove(earlier.filter((chunk) => !needed.has(chunk)));
    await unmarkLoose(storage, added);
  }
  // The project is saved by now, and a later launch clears what this cannot.
  await tidy().catch(() => undefined);
  return { work, root };
}
