import type { Point } from '@/types/geometry.types';

import { getNormal, resampleRing } from '../contour/rings';
import { getMedian, getQuantile } from '../quantile';
import { sampleRay, type Grid } from '../raster/grid';

const RAY_COUNT = 64;
/** A line is longer than a door if this many consecutive rays cross it. */
const LINE_RAY_COUNT = 9;
/** In cells of the finest level. Blur spreads a thin line to this width and lowers its contrast. */
export const MAX_THIN_LINE_WIDTH = 5;
/** A stroke ends where the contrast falls below this fraction of its peak. */
const STROKE_END_RATIO = 0.45;
// In radii of the region's largest inscribed circle.
const MAX_STROKE_WIDTH = 0.5;
const RAY_PADDING_CELLS = 3;

export interface Boundary {
  /** True if mostly strokes, as around a room. False if a step edge, as around a tinted floor. */
  isStroked: boolean;
  /** The 10th percentile of the stroke widths, in cells. */
  minStrokeWidth: number;
  strokeContrast: number;
  /** The contrast of the faintest long, thin line in the boundary, or Infinity. */
  minLineContrast: number;
}

interface Stroke {
  peak: number;
  /** Infinity for a step edge. */
  width: number;
}

function measureStroke(profile: readonly number[], threshold: number): Stroke {
  let [peak, sum] = [0, 0];
  for (const contrast of profile) {
    peak = Math.max(peak, contrast);
    sum += contrast;
    if (peak > threshold && contrast < STROKE_END_RATIO * peak) return { peak, width: sum / peak };
  }
  return { peak, width: Infinity };
}

function findMinLineContrast(strokes: readonly Stroke[], threshold: number): number {
  const peaks = strokes.map(({ peak, width }) =>
    peak <= threshold || width <= MAX_THIN_LINE_WIDTH ? peak : Infinity,
  );
  const wrapped = [...peaks, ...peaks];
  const runs = peaks.map((_, first) =>
    getQuantile(wrapped.slice(first, first + LINE_RAY_COUNT), 0.8),
  );
  return Math.min(...runs.filter((contrast) => contrast > threshold));
}

/** Classifies what lies outside `contour`, from contrast profiles along its normals. */
export function classifyBoundary(
  contrasts: Grid,
  contour: readonly Point[],
  threshold: number,
  radius: number,
): Boundary {
  const origins = resampleRing(contour, RAY_COUNT);
  const profiles = origins.map((origin, index) =>
    sampleRay(
      contrasts,
      origin,
      getNormal(origins, index, 1),
      MAX_STROKE_WIDTH * radius + RAY_PADDING_CELLS,
    ),
  );
  const strokes = profiles.map((profile) => measureStroke(profile, threshold));
  const widths = strokes.map(({ width }) => width);
  const peaks = strokes.map(({ peak }) => peak);
  const isStroked = getMedian(widths) < Infinity;
  return {
    isStroked,
    minStrokeWidth: getQuantile(widths, 0.1),
    strokeContrast: getQuantile(peaks, 0.75),
    minLineContrast: findMinLineContrast(strokes, threshold),
  };
}
