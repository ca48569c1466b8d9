import { getDistanceToRing, getSignedArea, isInRing } from '@/core/geometry/polygons';
import { add, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxIndex, getCircularity, getCyclic, getNormal, resampleRing } from '../contour/rings';
import { getMedian } from '../quantile';
import { getWindow } from '../raster/grid';
import { getLongEdge, type Level } from '../raster/level';
import {
  refineEllipse,
  createEllipse,
  getMinorRadius,
  getStepSpan,
  measureSupport,
  sampleEllipse,
  sampleField,
  scoreSteps,
  type EdgeEllipse,
} from './edgeEllipses';
import { blurField, cropLevel, projectCrop, toPicturePoint, type Field } from './field';
import type { ObjectModel } from './objectModel';

const MAX_LEVEL_EDGE = 1400;
const EDGE_BLUR = 1;
/** The minor radii that are tried, in cells. */
const RADII = { min: 3.5, max: 45, factor: 1.17 };
const ASPECT_RATIOS = [1.4, 2, 3];
const ANGLE_COUNT = 8;
const CLIMB_COUNT = 6;
/** How far the centre may lie from the tap, in minor radii. */
const MAX_CENTRE_OFFSET = 0.6;
/** The outward offsets, in minor radii, at which the edge is sought beside the ellipse. */
const TRACE_OFFSETS = [0, -0.06, 0.06, 0.12, -0.12, 0.18];
/** In cells. Blur moves the steepest point of a small, curved edge inwards by about this. */
const CURVATURE_SHIFT = 0.3;
const CONTOUR_SAMPLE_COUNT = 128;
/** A depth in minor radii, and the least step as shares of the clutter and of the whole edge's. */
const INNER_EDGE = { pointCount: 5, minDepth: 0.25, clutterShare: 0.6, edgeShare: 0.1 };

const MIN_ROUND_SUPPORT = 0.8;
/** Relative to the thresholded region: the area and edge score of an ellipse that is a part of it. */
const PART = { maxArea: 0.6, minScore: 0.6, maxCircularity: 0.93 };
/** The same for an ellipse of which the region is only a detail, such as a nucleolus. */
const WHOLE = { minArea: 1.6, minScore: 1 };

function findBestEllipse(field: Field, centre: Point): EdgeEllipse {
  const ellipses: EdgeEllipse[] = [];
  for (let radius = RADII.min * RADII.factor; radius < RADII.max; radius *= RADII.factor) {
    ellipses.push(createEllipse(field, centre, radius, radius, 0));
    for (const ratio of ASPECT_RATIOS) {
      for (let turn = 0; turn < ANGLE_COUNT; turn++) {
        ellipses.push(
          createEllipse(field, centre, ratio * radius, radius, (turn * Math.PI) / ANGLE_COUNT),
        );
      }
    }
  }
  const isAllowed = (ellipse: EdgeEllipse): boolean =>
    getMinorRadius(ellipse) >= RADII.min &&
    distanceBetween(ellipse, centre) <= MAX_CENTRE_OFFSET * getMinorRadius(ellipse);
  return ellipses
    .sort((a, b) => b.score - a.score)
    .slice(0, CLIMB_COUNT)
    .map((ellipse) => refineEllipse(field, ellipse, isAllowed))
    .reduce((a, b) => (b.score > a.score ? b : a));
}

const measureStep = (field: Field, { x, y }: Point, normal: Point, span: number): number =>
  sampleField(field, x - span * normal.x, y - span * normal.y) -
  sampleField(field, x + span * normal.x, y + span * normal.y);

/** Moves the ellipse's points to the steepest edge nearby, and smooths the moves. */
function traceEllipse(field: Field, ellipse: EdgeEllipse): Point[] {
  const radius = getMinorRadius(ellipse);
  const points = sampleEllipse(ellipse);
  const normals = points.map((_, index) => getNormal(points, index, 1));
  const movePoint = (index: number, offset: number): Point =>
    add(points[index], multiply(normals[index], offset * radius));
  const offsets = normals.map((normal, index) => {
    const getStep = (offset: number): number =>
      measureStep(field, movePoint(index, offset), normal, getStepSpan(radius));
    return TRACE_OFFSETS[findMaxIndex(TRACE_OFFSETS, getStep)];
  });
  return offsets.map((offset, index) => {
    const smoothed = (getCyclic(offsets, index - 1) + offset + getCyclic(offsets, index + 1)) / 3;
    return movePoint(index, smoothed + CURVATURE_SHIFT / radius);
  });
}

const isInField = ({ width, height }: Field, { x, y }: Point): boolean =>
  x > 0 && y > 0 && x < width - 1 && y < height - 1;

/** The score that `ring` would have as an ellipse, from its part within `field`. */
function scoreRing(field: Field, ring: Point[]): number {
  const points = resampleRing(ring, CONTOUR_SAMPLE_COUNT);
  const span = getStepSpan(Math.sqrt(getSignedArea(ring) / Math.PI));
  const steps = points.flatMap((point, index) =>
    isInField(field, point) ? measureStep(field, point, getNormal(points, index, 1), span) : [],
  );
  return scoreSteps(Float64Array.from(steps));
}

/** True if an edge runs along the part of `ellipse` that lies deepest in `ring`. A lobe has none. */
function hasInnerEdge(field: Field, ellipse: EdgeEllipse, ring: Point[], clutter: number): boolean {
  const points = sampleEllipse(ellipse);
  const radius = getMinorRadius(ellipse);
  const steps = points
    .map((point, index) => ({
      depth: isInRing(ring, point) ? getDistanceToRing(ring, point) : 0,
      step: measureStep(field, point, getNormal(points, index, 1), getStepSpan(radius)),
    }))
    .filter(({ depth }) => depth > INNER_EDGE.minDepth * radius)
    .sort((a, b) => b.depth - a.depth)
    .slice(0, INNER_EDGE.pointCount)
    .map(({ step }) => step);
  const minStep = Math.max(
    INNER_EDGE.clutterShare * clutter,
    INNER_EDGE.edgeShare * ellipse.score ** 2,
  );
  return steps.length === INNER_EDGE.pointCount && getMedian(steps) > minStep;
}

/** True if `ring` is a clump around `ellipse`, or a detail inside it. */
function supersedesRing(
  field: Field,
  ellipse: EdgeEllipse,
  ring: Point[],
  clutter: number,
): boolean {
  const points = sampleEllipse(ellipse);
  const areaRatio = getSignedArea(points) / getSignedArea(ring);
  // It is negative if `ring` is dark and `ellipse` bright, or the reverse.
  const scoreRatio = ellipse.score / scoreRing(field, ring);
  if (areaRatio > WHOLE.minArea) return Math.abs(scoreRatio) > WHOLE.minScore;

  return (
    areaRatio < PART.maxArea &&
    scoreRatio > PART.minScore &&
    getCircularity(resampleRing(ring, points.length)) < PART.maxCircularity &&
    hasInnerEdge(field, ellipse, ring, clutter)
  );
}

/**
 * The contour of a round object at `seed`, found by its edges. Null if there is none, or if
 * `region`, the result of thresholding, is the likelier object.
 */
export function findRoundObject(
  levels: readonly Level[],
  seed: Point,
  { axis, clutter }: ObjectModel,
  region: Point[] | null,
): Point[] | null {
  const level = levels.find((each) => getLongEdge(each) <= MAX_LEVEL_EDGE) ?? levels[0];
  const crop = cropLevel(level, getWindow(seed, 2 * RADII.max * level.scale));
  const origin = toPicturePoint(crop, { x: 0.5, y: 0.5 });
  const toField = (point: Point): Point => multiply(subtract(point, origin), 1 / level.scale);

  for (const direction of [axis, axis.map((weight) => -weight)]) {
    const field = blurField(projectCrop(crop, direction), EDGE_BLUR);
    const ellipse = findBestEllipse(field, toField(seed));
    const isObject =
      measureSupport(field, ellipse) >= MIN_ROUND_SUPPORT &&
      sampleEllipse(ellipse).every((point) => isInField(field, point)) &&
      (!region || supersedesRing(field, ellipse, region.map(toField), clutter));
    if (isObject)
      return traceEllipse(field, ellipse).map((point) => add(origin, multiply(point, level.scale)));
  }
  return null;
}
