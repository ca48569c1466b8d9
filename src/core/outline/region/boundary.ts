import type { Point } from '@/types/geometry.types';

import { getNormal, resampleRing } from '../contour/rings';
import { getMedian, getQuantile } from '../quantile';
import { sampleRay, type Grid } from '../raster/grid';

const RAY_COUNT = 64;
/** A line is longer than a door if this many consecutive rays cross it. */
const LINE_RAY_COUNT = 9;
const HALO_SAMPLE_COUNT = 16;
/** In cells of the finest level. Blur spreads a thin line to this width and lowers its contrast. */
export const MAX_THIN_LINE_WIDTH = 5;
/** A stroke ends where the contrast falls below this fraction of its peak. */
const STROKE_END_RATIO = 0.45;
/** Contrast that settles below this fraction of its peak indicates a halo, not uneven light. */
const MAX_HALO_RATIO = 0.85;
// In radii of the region's largest inscribed circle.
const MAX_STROKE_WIDTH = 0.5;
const MAX_HALO_WIDTH = 1.5;
const RAY_PADDING_CELLS = 3;

export interface Boundary {
  /** True if mostly strokes, as around a room. False if a step edge, as around a leaf. */
  isStroked: boolean;
  /** The 10th percentile of the stroke widths, in cells. */
  minStrokeWidth: number;
  strokeContrast: number;
  /** The contrast of the faintest long, thin line in the boundary, or Infinity. */
  minLineContrast: number;
  /** The fraction of the edge's peak contrast that remains beyond a halo, or 1 without one. */
  plateauRatio: number;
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

function measurePlateauRatio(profiles: readonly number[][]): number {
  const length = getMedian(profiles.map((profile) => profile.length));
  // The upper quartile ignores the rays that hit a neighbouring object.
  const typical = Array.from({ length: HALO_SAMPLE_COUNT }, (_, sample) => {
    const distance = Math.floor((sample * length) / HALO_SAMPLE_COUNT);
    return getQuantile(
      profiles.flatMap((profile) => profile[distance] ?? []),
      0.75,
    );
  });
  const ratio = typical[typical.length - 1] / Math.max(...typical);
  return ratio > STROKE_END_RATIO && ratio < MAX_HALO_RATIO ? ratio : 1;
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
      MAX_HALO_WIDTH * radius + RAY_PADDING_CELLS,
    ),
  );
  const strokes = profiles.map((profile) =>
    measureStroke(profile.slice(0, MAX_STROKE_WIDTH * radius + RAY_PADDING_CELLS), threshold),
  );
  const widths = strokes.map(({ width }) => width);
  const peaks = strokes.map(({ peak }) => peak);
  const isStroked = getMedian(widths) < Infinity;
  return {
    isStroked,
    minStrokeWidth: getQuantile(widths, 0.1),
    strokeContrast: getQuantile(peaks, 0.75),
    minLineContrast: findMinLineContrast(strokes, threshold),
    plateauRatio: isStroked ? 1 : measurePlateauRatio(profiles),
  };
}
