import type { Caller } from '@/types/bridge.types';
import type { DecodeServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

import type { DecodeJobs } from './decodeJobs';
import { storePicture } from './storePicture';

export const createDecodeServices = (
  base: BaseServices,
  call: Caller<DecodeJobs>,
): DecodeServices => ({
  countTiffPages: (uri, options) => call('countTiffPages', uri, options),
  async decodePicture(request, options) {
    const { reduction, pixelSize, ...png } = await call('decodePicture', request, options);
    return { ...(await storePicture(base, 'png', png)), reduction, pixelSize };
  },
});
