import { createLuminanceLevels } from '@/core/editing/snapping/luminanceLevels';
import type { Job } from '@/types/bridge.types';
import type { LuminanceLevel } from '@/types/snap.types';

import { readRaster } from './canvas';

export const readLuminanceLevels = async (localUri: string, job: Job): Promise<LuminanceLevel[]> =>
  createLuminanceLevels(await readRaster(localUri, job));
