import { EndType, inflatePathsD, JoinType, type ClipType } from 'clipper2-ts';

import type { Point } from '@/types/geometry.types';

import { clipPlane } from './clipPlane';
import { distanceBetween } from './vectors';

/** An outer ring with a positive signed area, followed by its holes with negative ones. */
export type Polygon = Point[][];

const OFFSET_DECIMALS = 3;
/** Keeps corners sharp down to about 15°. */
const MITER_LIMIT = 8;

/** A path's corners stay sharp down to about 40°. */
const POLYLINE_MITER_LIMIT = 3;
/** The offset of a shape that spans this many units is exact to 1 part in 10¹². */
export const EXACT_OFFSET_SPAN = 1e9;

/** Positive if the interior is on the positive side of each edge, which is `(-dy, dx)`. */
export function getSignedArea(ring: readonly Point[]): number {
  let sum = 0;
  for (let index = 0, from = ring[ring.length - 1]; index < ring.length; from = ring[index++]) {
    sum += (from.x - ring[index].x) * (from.y + ring[index].y);
  }
  return sum / 2;
}

export const getPolygonArea = (polygon: Polygon): number =>
  polygon.reduce((sum, ring) => sum + getSignedArea(ring), 0);

/** Orients `outer` and `holes`, which may run in either direction. */
export const createPolygon = (outer: Point[], holes: readonly Point[][] = []): Polygon =>
  [outer, ...holes].map((ring, index) =>
    getSignedArea(ring) > 0 === (index === 0) ? ring : [...ring].reverse(),
  );

export function isInRing(ring: readonly Point[], { x, y }: Point): boolean {
  let isInside = false;
  for (let index = 0, from = ring[ring.length - 1]; index < ring.length; from = ring[index++]) {
    const to = ring[index];
    const straddles = from.y > y !== to.y > y;
    if (straddles && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)) {
      isInside = !isInside;
    }
  }
  return isInside;
}

export const isInPolygon = ([outer, ...holes]: Polygon, point: Point): boolean =>
  isInRing(outer, point) && !holes.some((hole) => isInRing(hole, point));

export const interpolatePoint = (from: Point, to: Point, fraction: number): Point => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

/** How far along the segment, from 0 to 1, its nearest point to `point` lies. */
export function projectOnSegment(from: Point, to: Point, point: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const fraction = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
  return Math.max(0, Math.min(1, fraction || 0));
}

export const getDistanceToSegment = (from: Point, to: Point, point: Point): number =>
  distanceBetween(point, interpolatePoint(from, to, projectOnSegment(from, to, point)));

export const getDistanceToRing = (ring: readonly Point[], point: Point): number =>
  ring.reduce(
    (min, from, index) =>
      Math.min(min, getDistanceToSegment(from, ring[(index + 1) % ring.length], point)),
    Infinity,
  );

/** Gives each hole to the smallest outer ring around it. The largest polygon comes first. */
function groupRings(rings: readonly Point[][]): Polygon[] {
  const polygons = rings
    .filter((ring) => getSignedArea(ring) > 0)
    .sort((a, b) => getSignedArea(a) - getSignedArea(b))
    .map((outer) => [outer]);
  for (const hole of rings.filter((ring) => getSignedArea(ring) < 0)) {
    const isAround = ([outer]: Polygon): boolean =>
      getSignedArea(outer) > -getSignedArea(hole) && hole.some((point) => isInRing(outer, point));
    polygons.find(isAround)?.push(hole);
  }
  return polygons.reverse();
}

/** A Boolean operation that keeps the identity of input points. The largest polygon comes first. */
export const clipPolygons = (
  type: ClipType,
  subjects: readonly Polygon[],
  others: readonly Polygon[],
): Polygon[] =>
  subjects.length === 0
    ? []
    : groupRings(clipPlane(type, subjects.flat(), others.flat(), Infinity));

/** Moves every edge outwards by `distance`, or inwards if it is negative, with mitred corners. */
export const offsetPolygons = (polygons: readonly Polygon[], distance: number): Polygon[] =>
  groupRings(
    inflatePathsD(
      polygons.flat(),
      distance,
      JoinType.Miter,
      EndType.Polygon,
      MITER_LIMIT,
      OFFSET_DECIMALS,
    ),
  );

/** Returns the rings around all within `distance` of `line`, with mitred corners and flat ends. */
export function offsetPolyline(line: Point[], distance: number): Point[][] {
  const isLoop = line.length > 3 && distanceBetween(line[0], line[line.length - 1]) === 0;
  return inflatePathsD(
    [line],
    distance,
    JoinType.Miter,
    isLoop ? EndType.Joined : EndType.Butt,
    POLYLINE_MITER_LIMIT,
    OFFSET_DECIMALS,
  );
}
