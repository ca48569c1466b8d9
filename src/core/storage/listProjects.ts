import type { KeyValueStore, ProjectSummary, UnreadProject } from '@/types/storage.types';

import {
  getManifestOwnerId,
  getProfileOwnerId,
  manifestKey,
  MANIFESTS,
  manifestsOf,
  PROFILES,
} from './keys';
import { parseManifest } from './manifest';
import { formatVersion } from './versions';

export interface Listing {
  /** By project id. */
  summaries: Record<string, ProjectSummary>;
  unread: UnreadProject[];
}

export async function projectIdsOf(
  storage: KeyValueStore,
  ownerId: string | null,
): Promise<string[]> {
  const prefix = manifestsOf(ownerId);
  return (await storage.keysUnder(prefix)).map((key) => key.slice(prefix.length));
}

/** Every account that has a project or a profile on this device. */
export async function listOwnerIds(storage: KeyValueStore): Promise<string[]> {
  const keys = await storage.keysUnder(MANIFESTS);
  const projectOwnerIds = keys.flatMap((key) => getManifestOwnerId(key) ?? []);
  const profileOwnerIds = (await storage.keysUnder(PROFILES)).map(getProfileOwnerId);
  return [...new Set([...projectOwnerIds, ...profileOwnerIds])];
}

/** Undefined for a key whose read fails. One bad value fails its whole batch, so that is halved. */
async function readWhatCan(
  storage: KeyValueStore,
  keys: string[],
): Promise<(string | null | undefined)[]> {
  try {
    return await storage.read(keys);
  } catch {
    if (keys.length <= 1) return [undefined];
    const half = Math.ceil(keys.length / 2);
    return [
      ...(await readWhatCan(storage, keys.slice(0, half))),
      ...(await readWhatCan(storage, keys.slice(half))),
    ];
  }
}

/** Reads only manifests, so its time does not depend on how large the projects are. */
export async function listProjects(storage: KeyValueStore, ownerId: string): Promise<Listing> {
  const ids = await projectIdsOf(storage, ownerId);
  const keys = ids.map((id) => manifestKey({ ownerId, id }));
  const texts = await readWhatCan(storage, keys);
  const listing: Listing = { summaries: {}, unread: [] };
  ids.forEach((id, at) => {
    const text = texts[at];
    const manifest = parseManifest(text ?? null);
    if (!manifest) listing.unread.push({ id, fault: text === undefined ? 'failed' : 'damaged' });
    else if (manifest.version > formatVersion()) listing.unread.push({ id, fault: 'newer' });
    else listing.summaries[id] = { ...manifest.summary, id, ownerId };
  });
  return listing;
}
