import { findOutline } from '@/core/outline/findOutline';
import { createPyramid, type Pyramid } from '@/core/outline/pyramid';
import type { Job } from '@/types/bridge.types';
import type { Outline, OutlineRequest } from '@/types/pixels.types';

import { readRaster } from './canvas';

/** A large photo's pyramid takes some 80 MB, so an idle one is let go. */
const KEEP_FOR_MS = 120_000;

let held: { localUri: string; pyramid: Promise<Pyramid> } | null = null;
let expiry: ReturnType<typeof setTimeout> | undefined;

async function pyramidOf(localUri: string, job: Job): Promise<Pyramid> {
  clearTimeout(expiry);
  expiry = setTimeout(() => (held = null), KEEP_FOR_MS);
  if (held?.localUri !== localUri) {
    held = { localUri, pyramid: readRaster(localUri, job).then(createPyramid) };
  }
  try {
    return await held.pyramid;
  } catch (error) {
    held = null;
    throw error;
  }
}

export async function prepareOutlines(localUri: string, job: Job): Promise<void> {
  await pyramidOf(localUri, job);
}

export const outlinePicture = async (request: OutlineRequest, job: Job): Promise<Outline> =>
  findOutline(await pyramidOf(request.localUri, job), request.seed, request.sensitivity);
