import { touchesOriginalBorder } from '@/core/straighten/originalBorder';
import type { OutlineProvider } from '@/types/outline.types';
import type { PixelServices } from '@/types/pixels.types';

/** Outlines a sheet's pixels. It reads every picture, so it is the last provider. */
export const createRasterProvider = (services: PixelServices): OutlineProvider => ({
  prepare: ({ image }) => services.prepareOutlines(image.localUri).then(() => true),
  async findOutline({ image }, query, options) {
    const result = await services.findOutline({ ...query, localUri: image.localUri }, options);
    if (!result.ok) return result;
    // The white padding around a straightened photo encloses regions that leak out of the photo.
    return touchesOriginalBorder(image, result.corners)
      ? { ok: false, failure: 'leak' }
      : { ok: true, outline: { corners: result.corners } };
  },
});
