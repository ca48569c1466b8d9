import { boxAround, expandBox } from '@/core/geometry/boxes';
import { getOutlineArea } from '@/core/outline/editing/outlinePolygons';
import { touchesOriginalBorder } from '@/core/straighten/originalBorder';
import type { CallOptions } from '@/types/bridge.types';
import type { FoundOutline, OutlineQuery, OutlineRing } from '@/types/outline.types';
import type { OutlineProvider } from '@/types/outliner.types';
import type { ImageSource, PageCrop } from '@/types/pictures.types';
import type { Services } from '@/types/services.types';

type RasterServices = Pick<
  Services,
  'prepareOutlines' | 'findOutline' | 'findSimilar' | 'rasterisePdf' | 'files'
>;

/** At this many pixels across, a wall that is half a pixel off costs a room under 1%. */
const DETAIL_SIZE_PX = 320;
const DETAIL_ZOOM = { min: 1.5, max: 4 };
/** An outline whose area differs by more than this fraction follows other lines. */
const MAX_DETAIL_CHANGE = 0.1;

/** The part of the page to render again around `outline`, or null if that is large enough. */
function getDetailCrop(image: ImageSource, outline: FoundOutline): Required<PageCrop> | null {
  const bounds = boxAround(outline.corners);
  const size = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const zoom = Math.min(DETAIL_ZOOM.max, DETAIL_SIZE_PX / size);
  const { minX, minY, maxX, maxY } = expandBox(bounds, size);
  const box = {
    minX: Math.max(0, minX),
    minY: Math.max(0, minY),
    maxX: Math.min(image.widthPx, maxX),
    maxY: Math.min(image.heightPx, maxY),
  };
  return zoom >= DETAIL_ZOOM.min ? { zoom, box } : null;
}

/** Traces a small `outline` on a PDF page again, on a sharper rendering. */
async function refineOnPage(
  services: RasterServices,
  image: ImageSource,
  { outline, query }: { outline: FoundOutline; query: OutlineQuery },
  { signal }: CallOptions,
): Promise<FoundOutline> {
  const { pdfUri, pdfPage, straightening } = image;
  const crop = getDetailCrop(image, outline);
  if (!crop || pdfUri === null || pdfPage === null || straightening) return outline;
  // A PDF that lacks its password cannot be rendered, and its stored raster has to do.
  const detail = await services.rasterisePdf(pdfUri, pdfPage, { crop, signal }).catch((error) => {
    if (signal?.aborted) throw error;
  });
  if (!detail) return outline;

  const { zoom, box } = crop;
  const { localUri } = detail;
  const seed = { x: (query.seed.x - box.minX) * zoom, y: (query.seed.y - box.minY) * zoom };
  const result = await services
    .findOutline({ ...query, seed, localUri, isTemporary: true }, { signal })
    .finally(() => services.files.release(localUri));
  if (!result.ok) return outline;
  const toPage = ({ corners }: OutlineRing): OutlineRing => ({
    corners: corners.map(({ x, y }) => ({ x: box.minX + x / zoom, y: box.minY + y / zoom })),
  });
  const refined = {
    ...outline,
    ...toPage(result.outline),
    holes: result.outline.holes?.map(toPage),
  };
  const change = Math.abs(getOutlineArea(refined) / getOutlineArea(outline) - 1);
  return change <= MAX_DETAIL_CHANGE ? refined : outline;
}

/** Outlines a sheet's pixels. It reads every picture, so it is the last provider. */
export const createRasterProvider = (services: RasterServices): OutlineProvider => ({
  prepare: ({ image }) => services.prepareOutlines(image.localUri).then(() => true),

  async findOutline({ image }, query, options) {
    const result = await services.findOutline({ ...query, localUri: image.localUri }, options);
    if (!result.ok) return result;
    const { outline } = result;
    // The white padding around a straightened photo encloses regions that leak out of the photo.
    if (!query.isBorderEdge && touchesOriginalBorder(image, outline.corners)) {
      return { ok: false, failure: 'border' };
    }
    return { ok: true, outline: await refineOnPage(services, image, { outline, query }, options) };
  },

  async findSimilar({ image }, query, options) {
    const outlines = await services.findSimilar({ ...query, localUri: image.localUri }, options);
    return outlines.map((outline) =>
      !query.isBorderEdge && touchesOriginalBorder(image, outline.corners)
        ? { ...outline, isCutByBorder: true }
        : outline,
    );
  },
});
