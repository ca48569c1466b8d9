// Boolean operations for outlines, whose shared edges agree only to about a pixel.
import { ClipType } from 'clipper2-ts';

import {
  clipPolygons,
  getDistanceToRing,
  getDistanceToSegment,
  offsetPolygons,
  type Polygon,
} from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';

import { isCurveSample } from './outlinePolygons';

/** In pixels. A strip of up to twice this width lies between two traces of one edge. */
export const SLIVER_RADIUS = 0.75;
/** In pixels. It exceeds the rounding of an offset. */
const OVERLAP = 0.02;

/** Drops the points that an operation left on a straight edge. */
function removeCollinearPoints(polygons: Polygon[]): Polygon[] {
  function simplifyRing(ring: Point[]): Point[] {
    const points: Point[] = [];
    ring.forEach((point, index) => {
      const previous = points.at(-1) ?? ring[ring.length - 1];
      const next = ring[index + 1] ?? points[0] ?? point;
      const isCorner = getDistanceToSegment(previous, next, point) > 3 * OVERLAP;
      if (isCorner || [previous, point, next].some(isCurveSample)) points.push(point);
    });
    return points;
  }
  return polygons
    .map((polygon) => polygon.map(simplifyRing))
    .filter(([outer]) => outer.length >= 3)
    .map((polygon) => polygon.filter((ring) => ring.length >= 3));
}

/** The parts of `polygon` outside `others`, without slivers, largest first. */
export function subtractPolygons(polygon: Polygon, others: readonly Polygon[]): Polygon[] {
  const parts = clipPolygons(ClipType.Difference, [polygon], others);
  const opened = offsetPolygons(offsetPolygons(parts, -SLIVER_RADIUS), SLIVER_RADIUS + OVERLAP);
  const trimmed = clipPolygons(ClipType.Intersection, parts, opened);
  return removeCollinearPoints(trimmed);
}

/** The distance between two polygons, which is 0 if they overlap. */
export function measureGap(a: Polygon, b: Polygon): number {
  if (clipPolygons(ClipType.Intersection, [a], [b]).length > 0) return 0;
  const measureOneWay = (from: Polygon, to: Polygon): number =>
    from
      .flat()
      .reduce(
        (min, point) => Math.min(min, ...to.map((ring) => getDistanceToRing(ring, point))),
        Infinity,
      );
  return Math.min(measureOneWay(a, b), measureOneWay(b, a));
}

/** `polygons` with the strips of width `gap` between them. */
export const fillGaps = (polygons: Polygon[], gap: number): Polygon[] =>
  offsetPolygons(offsetPolygons(polygons, gap + SLIVER_RADIUS), -gap - SLIVER_RADIUS - OVERLAP);

/** The strip of width `gap` between `a` and `b`. It overlaps both. */
export const findBridge = (a: Polygon[], b: Polygon[], gap: number): Polygon[] =>
  [a, b].reduce(
    (strip, side) =>
      clipPolygons(ClipType.Intersection, strip, offsetPolygons(side, 2 * (gap + SLIVER_RADIUS))),
    fillGaps([...a, ...b], gap),
  );

/** The union of `a`, `b` and the strip of width `gap` between them. Null if they do not join. */
export function joinPolygons(a: Polygon, b: Polygon, gap: number): Polygon | null {
  const union = clipPolygons(ClipType.Union, [a, b], findBridge([a], [b], gap));
  const parts = removeCollinearPoints(union);
  return parts.length === 1 ? parts[0] : null;
}
