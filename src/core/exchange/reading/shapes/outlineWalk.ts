import { ClipType } from 'clipper2-ts';

import { boxAround } from '@/core/geometry/boxes';
import { indexBoxes } from '@/core/geometry/boxIndex';
import { clipPlane } from '@/core/geometry/clipPlane';
import { findCrossings } from '@/core/geometry/crossings';
import { getSignedArea } from '@/core/geometry/polygons';
import { stereographicChart } from '@/core/geometry/stereographic';
import { cross, distanceBetween } from '@/core/geometry/vectors';
import type { LatLng, Point } from '@/types/geometry.types';

import { createRing, type Ring } from './corners';

/** Fewer points are corners that someone chose, and a crossing among them is theirs to see. */
const MIN_WALK_POINTS = 6;
/** Metres. Closer fixes than this trace the receiver's noise, not the boundary. */
const NOISE_SPACING = 3;
/** Metres. */
const REPEAT_DISTANCE = 0.002;
/** As shares of the side of a square with the enclosed area. */
const MAX_CLOSING_GAP = 0.3;
const LAP_TOLERANCE = 0.05;
/** As shares of the enclosed area. */
const MIN_LAP_AREA = 0.15;
const MIN_PART_AREA = 0.03;
const MIN_NEW_AREA = 0.1;
const MAX_SINGLE_LAP_AREA = 1.1;

/** `sums[i]` is the signed area swept from the origin along the path up to point `i`. */
function accumulateArea(points: readonly Point[]): number[] {
  let sum = 0;
  return points.map((point, index) => (sum += index > 0 ? cross(points[index - 1], point) / 2 : 0));
}

const getTotalArea = (rings: readonly Point[][]): number =>
  rings.reduce((sum, ring) => sum + Math.abs(getSignedArea(ring)), 0);

function thinPoints(points: readonly Point[], spacing: number): Point[] {
  const kept = points.slice(0, 1);
  for (const point of points) {
    if (distanceBetween(kept[kept.length - 1], point) > spacing) kept.push(point);
  }
  return kept;
}

/** Clipper joins loops that touch at a point into one ring, which would count as crossing itself. */
function splitAtRepeats(ring: readonly Point[]): Point[][] {
  const loops: Point[][] = [];
  const path: Point[] = [];
  const indices = new Map<string, number>();
  for (const point of ring) {
    const key = `${point.x.toFixed(3)} ${point.y.toFixed(3)}`;
    const index = indices.get(key) ?? path.length;
    if (path[index] && distanceBetween(path[index], point) < REPEAT_DISTANCE)
      loops.push(path.splice(index));
    indices.set(key, path.push(point) - 1);
  }
  return [...loops, path];
}

const clipUnion = (paths: readonly Point[][], others: readonly Point[][]): Point[][] =>
  clipPlane(ClipType.Union, paths, others, Infinity)
    .flatMap(splitAtRepeats)
    .filter((ring) => getSignedArea(ring) > 0);

/** The outer rings of the ground that the paths wind around, without the loops that noise leaves. */
function uniteRings(paths: readonly Point[][], others: readonly Point[][] = []): Point[][] {
  let rings = clipUnion(paths, others);
  // Holes are filled, so a second pass absorbs the islands that lay in them.
  if (rings.length > 1) rings = clipUnion(rings, []);
  const areas = rings.map(getSignedArea);
  const maxArea = areas.reduce((max, area) => Math.max(max, area), 0);
  return rings.filter((_, index) => areas[index] > maxArea * MIN_PART_AREA);
}

/** The stretches of the walk that return to their own start. What precedes and follows is left out. */
function findLaps(walk: readonly Point[], enclosedArea: number): Point[][] {
  const tolerance = Math.sqrt(enclosedArea) * LAP_TOLERANCE;
  const indices = new Map(walk.map((point, index) => [point, index]));
  const points = thinPoints(walk, tolerance / 8);
  const sums = accumulateArea(points);
  const searchNear = indexBoxes(
    points.map(({ x, y }) =>
      boxAround([
        { x: x - tolerance, y: y - tolerance },
        { x: x + tolerance, y: y + tolerance },
      ]),
    ),
  );
  const getGap = (start: number, end: number): number =>
    end < points.length ? distanceBetween(points[start], points[end]) : Infinity;
  const isLap = (start: number, end: number): boolean =>
    end > start &&
    Math.abs(sums[end] - sums[start] + cross(points[end], points[start]) / 2) >
      enclosedArea * MIN_LAP_AREA;

  const laps: Point[][] = [];
  for (let start = 0; start < points.length; start++) {
    let [end] = searchNear(boxAround([points[start]]), (index) => isLap(start, index));
    if (end === undefined) continue;
    // Both ends move on to where the two passes are closest.
    for (;;) {
      if (getGap(start, end + 1) < getGap(start, end)) end++;
      else if (getGap(start + 1, end) < getGap(start, end)) start++;
      else break;
    }
    laps.push(walk.slice(indices.get(points[start]), (indices.get(points[end]) ?? 0) + 1));
    start = end - 1;
  }
  return laps;
}

/** A lap that adds little ground is a repeat. Uniting it would add its noise to the area. */
function uniteLaps(laps: readonly Point[][]): Point[][] {
  let outline: Point[][] = [];
  for (const lap of laps) {
    const united = uniteRings([lap], outline);
    if (getTotalArea(united) > getTotalArea(outline) * (1 + MIN_NEW_AREA)) outline = united;
  }
  return outline;
}

/** Thins until the crossings are few enough to count, since clipping takes time for each. */
function removeNoise(points: Point[]): Point[] {
  const { minX, minY, maxX, maxY } = boxAround(points);
  let spacing = Math.min(NOISE_SPACING, Math.hypot(maxX - minX, maxY - minY) / 50);
  let thinned = thinPoints(points, spacing);
  while (findCrossings(thinned) === null) thinned = thinPoints(thinned, (spacing *= 2));
  return thinned;
}

/**
 * The simple outlines of the ground that a walk encloses. Jitter, an overshoot, the way to the
 * boundary and further laps are removed. A walk that needs none of this keeps its corners.
 */
export function outlineWalk(walk: readonly LatLng[]): Ring[] {
  const ring = createRing(walk);
  if (ring.length < MIN_WALK_POINTS) return [ring];
  const chart = stereographicChart(ring[0]);
  const allPoints = ring.map(chart.toPlane);
  const isSimple = findCrossings(allPoints)?.length === 0;
  const points = isSimple ? allPoints : removeNoise(allPoints);
  const whole = isSimple ? [points] : uniteRings([points]);

  const area = getTotalArea(whole);
  const isSingleLap =
    distanceBetween(points[0], chart.toPlane(walk[walk.length - 1])) <=
      Math.sqrt(area) * MAX_CLOSING_GAP &&
    (isSimple || Math.abs(getSignedArea(points)) <= area * MAX_SINGLE_LAP_AREA);
  const laps = isSingleLap || area === 0 ? [] : uniteLaps(findLaps(points, area));
  // In a walk that never crosses itself, a small lap is only a part beyond a narrow neck.
  const usesLaps = getTotalArea(laps) > area * (isSimple ? 0.7 : 0);
  if (!usesLaps && (isSimple || area === 0)) return [ring];

  const corners = new Map(allPoints.map((point, index) => [point, ring[index]]));
  const toCorner = (point: Point): LatLng =>
    corners.get(point) ?? (chart.fromPlane(point) as LatLng);
  return (usesLaps ? laps : whole).map((outline) => createRing(outline.map(toCorner)));
}
