import simplify from 'simplify-js';

import { findCrossings } from '@/core/geometry/crossings';
import { getDistanceToRing, getSignedArea } from '@/core/geometry/polygons';
import { cross, distanceBetween, midpoint, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { JITTER_PEAK_FACTOR, measureJitter } from '../contour/fitOptions';
import { fitPolygon } from '../contour/fitPolygon';
import { getCyclic, getNormal, getPerimeter, resampleRing } from '../contour/rings';
import { getMedian } from '../quantile';
import type { Level } from '../raster/level';
import type { Segmentation } from './segmentObjects';

/** The distance from a side to the contour: in cells, and as shares of the shape's width. */
const TOLERANCE = { minCells: 0.3, minShare: 0.005, maxShare: 0.04 };
/** A polygonal shape has at least this area in cells, and at most this many corners. */
const POLYGONAL = { minArea: 1200, maxCornerCount: 8 };
const MAX_RESIDUAL = { jitterShare: 0.095, cells: 0.03, bulgeCells: 0.1 };
const FITTED_POINT_COUNT = 300;
/** Each attempt halves the tolerance. */
const ATTEMPT_COUNT = 5;

type EdgeScale = Pick<Segmentation, 'crop' | 'edgeWidth'>;

const simplifyRing = (ring: Point[], tolerance: number): Point[] =>
  simplify([...ring, ring[0]], tolerance, true).slice(1);

/** Moves every vertex equally along its normal, within `level`, so that `ring` encloses `area`. */
function matchArea(ring: Point[], area: number, { width, height, scale }: Level): Point[] {
  const normals = ring.map((_, index) => getNormal(ring, index, 1));
  const offsetRing = (offset: number): Point[] =>
    ring.map(({ x, y }, index) => ({
      x: Math.max(0, Math.min(width * scale, x + offset * normals[index].x)),
      y: Math.max(0, Math.min(height * scale, y + offset * normals[index].y)),
    }));
  return offsetRing((area - getSignedArea(ring)) / getPerimeter(ring));
}

/** The median distance by which `points` lie outside the middle thirds of the sides of `corners`. */
function measureBulge(corners: Point[], points: Point[]): number {
  const offsets = corners.flatMap((from, index) => {
    const to = getCyclic(corners, index + 1);
    const length = distanceBetween(from, to);
    return points
      .filter((point) => distanceBetween(point, midpoint(from, to)) < length / 6)
      .map((point) => cross(subtract(point, from), subtract(to, from)) / length);
  });
  return getMedian(offsets);
}

const getBorderDistance = ({ width, height, scale }: Level, { x, y }: Point): number =>
  Math.min(x, y, width * scale - x, height * scale - y);

/** The corners of a shape with a few straight sides, which blur has rounded. Null for any other. */
function fitStraightSides(
  contour: Point[],
  width: number,
  segmentation: EdgeScale,
): Point[] | null {
  const { level } = segmentation.crop;
  const { scale } = level;
  const maxTolerance = TOLERANCE.maxShare * width;
  if (getSignedArea(contour) < POLYGONAL.minArea * scale ** 2) return null;
  if (simplifyRing(contour, maxTolerance).length > 2 * POLYGONAL.maxCornerCount) return null;

  const points = resampleRing(contour, Math.min(contour.length, FITTED_POINT_COUNT));
  const blurSigma = (segmentation.edgeWidth * scale) / Math.sqrt(2 * Math.PI);
  const jitter = JITTER_PEAK_FACTOR * measureJitter({ points, blurSigma }, 0.65);
  const cornerLength = 6 * blurSigma + 4 * scale;
  const corners = fitPolygon(points, {
    tolerance: Math.max(
      TOLERANCE.minCells * scale,
      TOLERANCE.minShare * width,
      Math.min(jitter, maxTolerance),
    ),
    maxDefectLength: cornerLength,
    maxDefectArea: cornerLength ** 2,
  });
  if (corners.length > POLYGONAL.maxCornerCount) return null;
  // The picture's border is straight whatever the shape that it cuts.
  const edgePoints = points.filter((point) => getBorderDistance(level, point) > scale);
  // A curve strays from its chords by more than its own noise, and a straight side does not.
  const residual = getMedian(edgePoints.map((point) => getDistanceToRing(corners, point)));
  const isStraight =
    residual <= MAX_RESIDUAL.jitterShare * jitter + MAX_RESIDUAL.cells * scale &&
    measureBulge(corners, edgePoints) <= MAX_RESIDUAL.bulgeCells * scale;
  return isStraight ? corners : null;
}

/** Reduces a clockwise `contour` to a simple polygon with few vertices and the same area. */
export function simplifyContour(contour: Point[], segmentation: EdgeScale): Point[] {
  const { level } = segmentation.crop;
  const area = getSignedArea(contour);
  const width = (4 * area) / getPerimeter(contour);
  const tolerance = Math.max(TOLERANCE.minCells * level.scale, TOLERANCE.minShare * width);
  let corners = fitStraightSides(contour, width, segmentation) ?? simplifyRing(contour, tolerance);
  for (let attempt = 1; attempt <= ATTEMPT_COUNT; attempt++) {
    const matched = matchArea(corners, area, level);
    // The two sides of a thin stalk can cross.
    if (matched.length >= 3 && findCrossings(matched)?.length === 0) return matched;
    corners = simplifyRing(contour, tolerance / 2 ** attempt);
  }
  return contour;
}
