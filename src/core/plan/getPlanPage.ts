import { boxHolds, getBoxArea } from '@/core/geometry/boxes';
import type { Sheet } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { PlanPage } from '@/types/plan.types';

import { findMaxBy } from './collections';

/** Assumed until the sheet has a scale. */
const DEFAULT_SCALE_RATIO = 100;

/** The PDF page that `sheet` shows, with the scale at `point`. A straightened picture has none. */
export function getPlanPage(sheet: Sheet, point?: Point): PlanPage | null {
  if (sheet.source !== 'image') return null;
  const { pdfUri, pdfPage, pageSize, widthPx, straightening } = sheet.image;
  if (pdfUri === null || pdfPage === null || pageSize === null || straightening) return null;
  const region = findMaxBy(
    sheet.scaleRegions.filter(({ box }) => point && boxHolds(box, point)),
    ({ box }) => -getBoxArea(box),
  );
  const { scale } = region ?? sheet;
  const metresPerPixel = scale?.metersPerPixel ?? (DEFAULT_SCALE_RATIO * pageSize.width) / widthPx;
  return {
    uri: pdfUri,
    page: pdfPage,
    scale: { millimetresPerPixel: 1000 * metresPerPixel, isAssumed: scale === null },
  };
}
