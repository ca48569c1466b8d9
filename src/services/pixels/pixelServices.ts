import type { Caller } from '@/types/bridge.types';
import type { PixelServices } from '@/types/pixels.types';

import type { PixelJobs } from './pixelJobs';

export const pixelServicesOver = (call: Caller<PixelJobs>): PixelServices => ({
  paintSheet: (sheet, options) => call('paintSheet', sheet, options),
  paintWords: (lines, size) => call('paintWords', { lines, size }),
});
