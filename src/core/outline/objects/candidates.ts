// Thresholded regions and edge contours compete for each object, on one score.
import { add, multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { FoundOutline } from '@/types/outline.types';

import { getNormal } from '../contour/rings';
import { traceEdgeContours } from './edgeContours';
import { toPicturePoint, type Crop, type Field } from './field';
import { measureContour, type MeasuredContour } from './measureContour';
import type { Ellipse } from './moments';
import type { ObjectOptions } from './options';
import { fillRuns, measureShare, scanRing, type Runs } from './runs';
import { clampToField } from './sampleField';
import { simplifyContour } from './simplifyContour';
import { getBorderShare } from './traceObject';

/** Fitted to labelled nuclei, leaves and wounds, as docs/auto-outline.md describes. */
const WEIGHTS = {
  irregularity: -55,
  edgeEvenness: 25,
  closure: 147,
  dividingValley: 120,
  outerFall: -25,
  texture: -44,
  /** The intersection over union with a region. */
  agreement: 11,
  /** A threshold is reliable only where the edge is sharp. */
  regionSharpness: 18,
};
const MIN_EDGE_EVENNESS = 0.4;
/** An edge contour that agrees this well with a region stands for it, as the region is more exact. */
const MIN_MATCHING_AGREEMENT = 0.88;
const SETTLED = { maxIrregularity: 0.08, minObjectness: 38 };
const NO_REGION = -1;
/** In cells. Blur moves the steepest point of a small, curved edge inwards by about this. */
const CURVATURE_SHIFT = 0.4;
/** In cells. */
const MAX_EDGE_WIDTH = 6;

export interface Candidate extends MeasuredContour {
  /** Its index among the regions. Null for an edge contour. */
  regionIndex: number | null;
  runs: Runs;
  /** Higher for a contour that is likelier to enclose exactly one object. */
  objectness: number;
}

function createCandidate(
  measured: MeasuredContour,
  runs: Runs,
  regionIndex: number | null,
  agreement: number,
): Candidate {
  const { traits } = measured;
  const objectness =
    WEIGHTS.irregularity * traits.irregularity +
    WEIGHTS.edgeEvenness * traits.edgeEvenness +
    WEIGHTS.closure * traits.closure +
    WEIGHTS.dividingValley * traits.dividingValley +
    WEIGHTS.outerFall * traits.outerFall +
    WEIGHTS.texture * traits.texture +
    WEIGHTS.agreement * agreement +
    (regionIndex === null ? 0 : WEIGHTS.regionSharpness * traits.sharpness);
  return { ...measured, regionIndex, runs, objectness };
}

/** True for a clean ellipse, within which no edge contour is worth tracing. */
const isSettled = (region: Candidate | null | undefined): boolean =>
  !!region &&
  region.traits.irregularity <= SETTLED.maxIrregularity &&
  region.objectness >= SETTLED.minObjectness;

/**
 * Scores the contours of thresholded `regions`, and the edge contours near `seeds`, in `field`.
 * A region can have several candidates: its own first, then the edge contours that match it.
 */
export function createCandidates(field: Field, regions: Point[][], seeds: Ellipse[]): Candidate[] {
  const regionIndices = new Int32Array(field.cells.length).fill(NO_REGION);
  const regionCandidates = regions.map((contour, index) => {
    const measured = measureContour(field, contour);
    const runs = scanRing(field, contour);
    fillRuns(regionIndices, runs, index);
    return measured && createCandidate(measured, runs, index, 1);
  });
  const getRegionIndex = ({ x, y }: Point): number =>
    regionIndices[Math.floor(y) * field.width + Math.floor(x)];
  const areInOneRegion = (a: Point, b: Point): boolean =>
    getRegionIndex(a) !== NO_REGION && getRegionIndex(a) === getRegionIndex(b);

  const openSeeds = seeds.filter((seed) => !isSettled(regionCandidates[getRegionIndex(seed)]));
  const edgeCandidates = traceEdgeContours(field, openSeeds).map((contour) => {
    const measured = measureContour(field, contour, areInOneRegion);
    if (!measured || measured.traits.edgeEvenness < MIN_EDGE_EVENNESS) return null;
    const runs = scanRing(field, contour);
    const regionIndex = getRegionIndex(measured.ellipse);
    const region = regionCandidates[regionIndex];
    if (!region) return createCandidate(measured, runs, null, 0);

    const sharedArea = measured.area * measureShare(regionIndices, runs, regionIndex);
    const agreement = sharedArea / (measured.area + region.area - sharedArea);
    return agreement >= MIN_MATCHING_AGREEMENT
      ? createCandidate(measured, region.runs, regionIndex, agreement)
      : createCandidate(measured, runs, null, agreement);
  });
  return [...regionCandidates, ...edgeCandidates].filter((candidate) => candidate !== null);
}

/** The outline of an edge contour in the field of `crop`. The sensitivity moves it up or down the edge. */
export function outlineEdgeContour(
  crop: Crop,
  { contour, traits }: Candidate,
  { edgeFraction, isBorderEdge }: ObjectOptions,
): FoundOutline {
  const edgeWidth = Math.min(MAX_EDGE_WIDTH, 1 / traits.sharpness);
  const offset = CURVATURE_SHIFT + (0.5 - edgeFraction) * edgeWidth;
  const fieldSize = { width: crop.width + 2, height: crop.height + 2 };
  const ring = contour
    .map((point, index) => add(point, multiply(getNormal(contour, index, 1), offset)))
    .map((point) => toPicturePoint(crop, clampToField(fieldSize, point)));
  return {
    corners: simplifyContour(ring, { crop, edgeWidth }),
    holes: [],
    isCutByBorder: !isBorderEdge && getBorderShare(crop.level, ring) > 0,
  };
}
