import { findOutline } from '@/core/outline/findOutline';
import { findSimilar } from '@/core/outline/objects/findSimilar';
import { learnObjectModel, type ObjectModel } from '@/core/outline/objects/objectModel';
import { createPyramid, type Pyramid } from '@/core/outline/pyramid';
import { warmUpOutline } from '@/core/outline/warmUp';
import type { Job } from '@/types/bridge.types';
import type { FoundOutline, OutlineResult } from '@/types/outline.types';
import type { OutlineRequest, SimilarRequest } from '@/types/pixels.types';

import { readRaster } from './canvas';

/** A large photo's pyramid takes about 80 MB, so it is released when idle. */
const CACHE_TIMEOUT_MS = 120_000;
/** The rough share of a search's time that has passed once the picture is decoded. */
const DECODING_SHARE = 0.3;

let cache: { localUri: string; pyramid: Promise<Pyramid> } | null = null;
let modelCache: { key: string; model: ObjectModel | null } | null = null;
let cacheTimer: ReturnType<typeof setTimeout> | undefined;
const warmUp = warmUpOutline();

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
  do await job.checkpoint();
  while (!warmUp.next().done);
}

export async function outlinePicture(request: OutlineRequest, job: Job): Promise<OutlineResult> {
  const { localUri, isTemporary } = request;
  warmUp.return();
  const pyramid = isTemporary
    ? createPyramid(await readRaster(localUri, job))
    : await loadPyramid(localUri, job);
  return findOutline(pyramid, request);
}

/** Cached, so that a search over many sheets decodes the example's picture once. */
async function loadModel(
  example: SimilarRequest['example'],
  job: Job,
): Promise<ObjectModel | null> {
  const key = JSON.stringify(example);
  if (modelCache?.key !== key) {
    const { extended } = await loadPyramid(example.localUri, job);
    modelCache = { key, model: learnObjectModel(extended, example.corners) };
  }
  return modelCache.model;
}

export async function outlineSimilar(request: SimilarRequest, job: Job): Promise<FoundOutline[]> {
  const model = await loadModel(request.example, job);
  const { extended } = await loadPyramid(request.localUri, job);
  job.report(DECODING_SHARE);
  await job.checkpoint();
  return model ? findSimilar(extended, model, request) : [];
}
