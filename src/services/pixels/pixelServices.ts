import type { Caller } from '@/types/bridge.types';
import type { PixelServices } from '@/types/pixels.types';

import type { PixelJobs } from './pixelJobs';

export const pixelServicesOver = (call: Caller<PixelJobs>): PixelServices => ({
  prepareOutlines: (localUri) => call('prepareOutlines', localUri),
  findOutline: (request, options) => call('outlinePicture', request, options),
  findSimilar: (request, options) => call('outlineSimilar', request, options),
  readLuminanceLevels: (localUri, options) => call('readLuminanceLevels', localUri, options),
  warpPicture: (warp, options) => call('warpPicture', warp, options),
  paintScene: (scene, options) => call('paintScene', scene, options),
  paintWords: (lines, size) => call('paintWords', { lines, size }),
});
