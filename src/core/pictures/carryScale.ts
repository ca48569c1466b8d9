import { paperPerPixel } from '@/core/scale/proposeScale';
import type { ImageSource } from '@/types/pictures.types';
import type { PageScales, Scale } from '@/types/scale.types';

const SIZE_TOLERANCE = 0.001;
/** A scale that was set by a line is never exactly the printed one. */
const RATIO_TOLERANCE = 0.02;

export interface PictureWithScales {
  image: ImageSource;
  printed: PageScales;
}

const isNear = (a: number, b: number, tolerance: number): boolean =>
  Math.abs(a / b - 1) <= tolerance;

/** Of the paper, or of the picture as it was picked, the short side first. */
const getSortedSides = ({ pageSize, widthPx, heightPx, reduction }: ImageSource): number[] =>
  (pageSize ? [pageSize.width, pageSize.height] : [widthPx * reduction, heightPx * reduction]).sort(
    (a, b) => a - b,
  );

const haveSameSize = (a: ImageSource, b: ImageSource): boolean =>
  getSortedSides(a).every((side, index) => isNear(side, getSortedSides(b)[index], SIZE_TOLERANCE));

const stateDifferentPixelSizes = (a: ImageSource, b: ImageSource): boolean =>
  a.pixelSize !== undefined &&
  b.pixelSize !== undefined &&
  !isNear(a.pixelSize.metres, b.pixelSize.metres, SIZE_TOLERANCE);

/** Goes by the main drawing of `to`, because a key plan or a detail can have any scale. */
function contradictsRatio(ratio: number, from: PageScales, to: PageScales): boolean {
  if (to.scales.length === 0) return to.isNotToScale;
  const mainRatio = to.scales[0].ratio;
  if (isNear(mainRatio, ratio, RATIO_TOLERANCE)) return false;
  // A set that was saved at a reduced size states the same untrue scale on every sheet.
  const isReducedSet =
    from.scales.length > 0 &&
    isNear(from.scales[0].ratio, mainRatio, RATIO_TOLERANCE) &&
    !from.scales.some((stated) => isNear(stated.ratio, ratio, RATIO_TOLERANCE));
  return !isReducedSet;
}

/** One picture's scale as it holds for the next, or null where it no longer applies. */
export function carryScale(
  scale: Scale | null,
  from: PictureWithScales,
  to: PictureWithScales,
): Scale | null {
  const paper = paperPerPixel(from.image);
  if (!scale || from.image.straightening || (paper === null) !== (to.image.pageSize === null)) {
    return null;
  }
  if (stateDifferentPixelSizes(from.image, to.image)) return null;
  // A pixel size belongs to the camera, so it holds for a crop of any size.
  if (scale.method === 'pixel') {
    const growth = from.image.reduction / to.image.reduction;
    const [p1, p2] = [scale.p1, scale.p2].map(({ x, y }) => ({ x: x * growth, y: y * growth }));
    return { ...scale, p1, p2, metersPerPixel: scale.metersPerPixel / growth };
  }
  if (!haveSameSize(from.image, to.image)) return null;
  return paper && contradictsRatio(scale.metersPerPixel / paper, from.printed, to.printed)
    ? null
    : scale;
}
