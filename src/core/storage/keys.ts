import type { ProjectRef } from '@/types/storage.types';

export const KEY_PREFIX = 'ambit:';
export const MANIFESTS = `${KEY_PREFIX}project:`;
export const CHUNKS = `${KEY_PREFIX}chunk:`;
export const PROFILES = `${KEY_PREFIX}profile:`;
/** Marks a durable file that may be unreferenced, so garbage collection finds it after a crash. */
export const GC_CANDIDATE_PREFIX = `${KEY_PREFIX}gc-candidate:`;

const ownerPart = (ownerId: string | null): string =>
  ownerId === null ? 'trial:' : `${encodeURIComponent(ownerId)}:`;

export const manifestsOf = (ownerId: string | null): string => MANIFESTS + ownerPart(ownerId);

export const manifestKey = ({ ownerId, id }: ProjectRef): string => manifestsOf(ownerId) + id;

export const chunksOf = ({ ownerId, id }: ProjectRef): string =>
  `${CHUNKS}${ownerPart(ownerId)}${id}:`;

export const manifestKeyOfChunk = (key: string): string =>
  MANIFESTS + key.slice(CHUNKS.length, key.lastIndexOf(':'));

export function getManifestOwnerId(key: string): string | null {
  if (key.startsWith(manifestsOf(null))) return null;
  return decodeURIComponent(key.slice(MANIFESTS.length, key.lastIndexOf(':')));
}

export const getProfilePrefix = (ownerId: string): string => PROFILES + ownerPart(ownerId);

export const getProfileOwnerId = (key: string): string =>
  decodeURIComponent(key.slice(PROFILES.length, key.lastIndexOf(':')));

export const idOfManifestKey = (key: string): string => key.slice(key.lastIndexOf(':') + 1);
