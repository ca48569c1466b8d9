import { findOutline } from '@/core/outline/findOutline';
import { createPyramid, type Pyramid } from '@/core/outline/pyramid';
import { warmUpOutline } from '@/core/outline/warmUp';
import type { Job } from '@/types/bridge.types';
import type { Outline, OutlineRequest } from '@/types/pixels.types';

import { readRaster } from './canvas';

/** A large photo's pyramid takes about 80 MB, so it is released when idle. */
const CACHE_TIMEOUT_MS = 120_000;

let cache: { localUri: string; pyramid: Promise<Pyramid> } | null = null;
let cacheTimer: ReturnType<typeof setTimeout> | undefined;
let remainingWarmUps = 4;

async function loadPyramid(localUri: string, job: Job): Promise<Pyramid> {
  clearTimeout(cacheTimer);
  cacheTimer = setTimeout(() => (cache = null), CACHE_TIMEOUT_MS);
  if (cache?.localUri !== localUri) {
    cache = { localUri, pyramid: readRaster(localUri, job).then(createPyramid) };
  }
  try {
    return await cache.pyramid;
  } catch (error) {
    cache = null;
    throw error;
  }
}

/** Caches the pyramid, then warms up the JIT until a tap arrives. */
export async function prepareOutlines(localUri: string, job: Job): Promise<void> {
  await loadPyramid(localUri, job);
  await job.checkpoint();
  for (; remainingWarmUps > 0; remainingWarmUps--) {
    warmUpOutline();
    await job.checkpoint();
  }
}

export async function outlinePicture(request: OutlineRequest, job: Job): Promise<Outline> {
  remainingWarmUps = 0;
  return findOutline(await loadPyramid(request.localUri, job), request.seed, request.sensitivity);
}
