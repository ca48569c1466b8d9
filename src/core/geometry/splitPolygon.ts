import { ClipType } from 'clipper2-ts';

import type { Point } from '@/types/geometry.types';

import { boxAround } from './boxes';
import { contactBetween } from './contact';
import {
  clipPolygons,
  getDistanceToRing,
  getDistanceToSegment,
  getPolygonArea,
  interpolatePoint,
  isInRing,
  projectOnSegment,
  type Polygon,
} from './polygons';
import { distanceBetween } from './vectors';

/** Points within this fraction of the polygon's size coincide, as one snapped to an edge does. */
const RELATIVE_TOLERANCE = 1e-7;

/** An offset is an edge's index plus the fraction along that edge. */
interface Intersection {
  point: Point;
  lineOffset: number;
  ringOffset: number;
}

/** Every point where `line` crosses or touches `ring`, in the order of `line`. */
function findIntersections(ring: Point[], line: Point[], tolerance: number): Intersection[] {
  const intersections: Intersection[] = [];
  line.slice(1).forEach((end, lineIndex) => {
    const start = line[lineIndex];
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    const margin = tolerance * Math.hypot(dx, dy);
    ring.forEach((from, ringIndex) => {
      const to = ring[(ringIndex + 1) % ring.length];
      // Most edges lie wholly on one side of the line.
      const fromSide = dx * (from.y - start.y) - dy * (from.x - start.x);
      const toSide = dx * (to.y - start.y) - dy * (to.x - start.x);
      if ((fromSide > margin && toSide > margin) || (fromSide < -margin && toSide < -margin))
        return;
      const touches = [
        ...[from, to].filter((point) => getDistanceToSegment(start, end, point) <= tolerance),
        ...[start, end].filter((point) => getDistanceToSegment(from, to, point) <= tolerance),
      ];
      const crossing = touches.length === 0 && contactBetween(from, to, start, end);
      for (const point of crossing ? [crossing.at] : touches) {
        intersections.push({
          point,
          lineOffset: lineIndex + projectOnSegment(start, end, point),
          ringOffset: (ringIndex + projectOnSegment(from, to, point)) % ring.length,
        });
      }
    });
  });
  return intersections.sort((a, b) => a.lineOffset - b.lineOffset);
}

function getPointAt(line: Point[], offset: number): Point {
  const index = Math.min(Math.floor(offset), line.length - 2);
  return interpolatePoint(line[index], line[index + 1], offset - index);
}

/** The vertices of `path` strictly between two offsets. */
const sliceBetween = (path: Point[], start: number, end: number): Point[] =>
  path.slice(Math.floor(start) + 1, Math.ceil(end));

function getArc(ring: Point[], from: Intersection, to: Intersection): Point[] {
  const end = to.ringOffset + (to.ringOffset < from.ringOffset ? ring.length : 0);
  return [from.point, ...sliceBetween([...ring, ...ring], from.ringOffset, end), to.point];
}

/** Cuts along the first stretch of `line` inside `ring`, then both parts along the rest. */
function splitRing(ring: Point[], line: Point[], tolerance: number): Point[][] {
  const intersections = findIntersections(ring, line, tolerance);
  for (let index = 1; index < intersections.length; index++) {
    const entry = intersections[index - 1];
    const exit = intersections[index];
    const middle = getPointAt(line, (entry.lineOffset + exit.lineOffset) / 2);
    if (!isInRing(ring, middle) || getDistanceToRing(ring, middle) <= tolerance) continue;

    const chord = sliceBetween(line, entry.lineOffset, exit.lineOffset);
    const remainingLine = [exit.point, ...line.slice(Math.floor(exit.lineOffset) + 1)];
    return [
      [...getArc(ring, exit, entry), ...chord],
      [...getArc(ring, entry, exit), ...[...chord].reverse()],
    ].flatMap((part) => {
      const distinct = part.filter(
        (point, at) => distanceBetween(point, part[(at + 1) % part.length]) > tolerance,
      );
      return splitRing(distinct, remainingLine, tolerance);
    });
  }
  return [ring];
}

/** Short-cuts each loop of a line that crosses itself. */
function removeLoops(line: Point[]): Point[] {
  for (let first = 0; first < line.length - 3; first++) {
    for (let last = line.length - 2; last > first + 1; last--) {
      const contact = contactBetween(line[first], line[first + 1], line[last], line[last + 1]);
      if (!contact?.side) continue;
      return removeLoops([...line.slice(0, first + 1), contact.at, ...line.slice(last + 1)]);
    }
  }
  return line;
}

/**
 * Cuts `polygon` wherever the polyline `line` runs through it from boundary to boundary. Returns
 * the parts, largest first, or `[polygon]` if there is no such stretch. Input points keep their
 * identity.
 */
export function splitPolygon(polygon: Polygon, line: Point[]): Polygon[] {
  const [outer, ...holes] = polygon;
  const { minX, minY, maxX, maxY } = boxAround(outer);
  const tolerance = RELATIVE_TOLERANCE * Math.max(maxX - minX, maxY - minY);
  const rings = splitRing(outer, removeLoops(line), tolerance);
  if (rings.length === 1) return [polygon];
  return rings
    .flatMap((ring) =>
      holes.length === 0 ? [[ring]] : clipPolygons(ClipType.Difference, [[ring]], [holes]),
    )
    .sort((a, b) => getPolygonArea(b) - getPolygonArea(a));
}
