import { add, multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { getMedian } from '../quantile';
import type { Level } from '../raster/level';
import type { Region } from '../region/segmentRegion';
import { locateEdge, type Edge, type EdgeSearch } from './locateEdge';
import { getNormal, getPerimeter, getSagitta, resampleRing } from './rings';

const POINT_COUNT = { min: 32, max: 560 };
const BLUR_SAMPLE_COUNT = 40;
const BLUR_ITERATIONS = 5;
const BLUR_CONVERGENCE = 0.05;
const MIN_EDGE_CONTRAST = 6;
/** A point with less than this fraction of the median contrast lies in a gap. */
const GAP_CONTRAST_RATIO = 0.35;
const NORMAL_SPAN = 2;

export interface RefinedContour {
  points: Point[];
  /** The picture's blur along the contour, in pixels. */
  blurSigma: number;
}

const locateEdgeAt = (
  level: Level,
  ring: readonly Point[],
  index: number,
  search: EdgeSearch,
): Edge => locateEdge(level, ring[index], getNormal(ring, index, NORMAL_SPAN), search);

/** Iterates, because the profile length that a soft edge needs depends on its blur. */
function estimateBlur(
  level: Level,
  ring: readonly Point[],
  createSearch: (blurSigma: number) => EdgeSearch,
): number {
  const maxSigma = getPerimeter(ring) / 16;
  let blurSigma = 1;
  for (let iteration = 0; iteration < BLUR_ITERATIONS; iteration++) {
    const search = createSearch(blurSigma);
    const sigmas = Array.from({ length: BLUR_SAMPLE_COUNT }, (_, sample) => {
      const index = Math.floor((sample * ring.length) / BLUR_SAMPLE_COUNT);
      return locateEdgeAt(level, ring, index, search).blurSigma;
    });
    blurSigma = Math.min(getMedian(sigmas), maxSigma);
    if (Math.abs(blurSigma - search.blurSigma) < BLUR_CONVERGENCE * blurSigma) break;
  }
  return blurSigma;
}

/** Moves each point onto the edge and interpolates across gaps. Null if the edge is too faint. */
function snapToEdges(level: Level, ring: readonly Point[], search: EdgeSearch): Point[] | null {
  const edges = ring.map((_, index) => locateEdgeAt(level, ring, index, search));
  const medianContrast = getMedian(edges.map(({ contrast }) => contrast));
  if (medianContrast < MIN_EDGE_CONTRAST) return null;
  const snapped = ring
    .map((point, index) =>
      add(point, multiply(getNormal(ring, index, NORMAL_SPAN), edges[index].offset)),
    )
    .filter((_, index) => edges[index].contrast >= GAP_CONTRAST_RATIO * medianContrast);
  return snapped.length < ring.length ? resampleRing(snapped, ring.length) : snapped;
}

const offsetBySagitta = (ring: readonly Point[], span: number, factor: number): Point[] =>
  ring.map((point, index) => add(point, multiply(getSagitta(ring, index, span), factor)));

const smoothRing = (ring: readonly Point[], count: number): Point[] =>
  offsetBySagitta(offsetBySagitta(resampleRing(ring, count), 1, -0.5), 1, -0.5);

/** Moves a region's contour onto the sub-pixel edges of `level`. Null if it follows no edge. */
export function refineContour(level: Level, { contour, patch }: Region): RefinedContour | null {
  const { scale } = patch.level;
  const perimeter = getPerimeter(contour);
  const count = Math.max(POINT_COUNT.min, Math.min(POINT_COUNT.max, Math.round(perimeter / scale)));
  const spacing = perimeter / count;
  const createSearch = (blurSigma: number, uncertainty = scale + blurSigma): EdgeSearch => ({
    blurSigma,
    searchRadius: 1.5 * uncertainty + 0.5,
    profileSpacing: Math.max(0.7, spacing / 3, blurSigma / 2),
  });

  const initial = smoothRing(contour, count);
  const blurSigma = estimateBlur(level, initial, createSearch);
  const coarse = snapToEdges(level, initial, createSearch(blurSigma));
  if (!coarse) return null;
  const fine = snapToEdges(
    level,
    smoothRing(coarse, count),
    createSearch(blurSigma, spacing / 4 + blurSigma / 2),
  );
  if (!fine) return null;

  // Blur shifts a curved edge inwards by sigma² × curvature ÷ 2, which matters for a small cell.
  const span = Math.max(1, Math.ceil((2 * blurSigma) / spacing));
  return { points: offsetBySagitta(fine, span, (blurSigma / (span * spacing)) ** 2), blurSigma };
}
