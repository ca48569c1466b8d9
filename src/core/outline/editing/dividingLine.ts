import { boxAround, boxesMeet } from '@/core/geometry/boxes';
import { contactBetween } from '@/core/geometry/contact';
import { interpolatePoint, isInRing } from '@/core/geometry/polygons';
import { add, distanceBetween, midpoint, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { FoundOutline } from '@/types/outline.types';

import { findMaxIndex, getCyclic, getPerimeter } from '../contour/rings';
import { getOutlineBox, toPolygon } from './outlinePolygons';

const SAMPLES_PER_SEGMENT = 64;
const MAX_SNAP_ANGLE = (5 * Math.PI) / 180;
/** An edge of at least this share of the perimeter is a wall, not a chord of a curve. */
const MIN_WALL_SHARE = 0.12;

const getAngle = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);

/** The approximate length of `stroke` within the outer ring of `outline`. */
export function measureLengthInside(stroke: Point[], outline: FoundOutline): number {
  if (!boxesMeet(boxAround(stroke), getOutlineBox(outline))) return 0;
  const [ring] = toPolygon(outline);
  let length = 0;
  stroke.slice(1).forEach((to, index) => {
    for (let sample = 0.5; sample < SAMPLES_PER_SEGMENT; sample++) {
      const point = interpolatePoint(stroke[index], to, sample / SAMPLES_PER_SEGMENT);
      if (isInRing(ring, point)) length += distanceBetween(stroke[index], to) / SAMPLES_PER_SEGMENT;
    }
  });
  return length;
}

/** Makes a line parallel or perpendicular to the longest wall of `ring`, if it nearly is. */
function alignWithWalls([from, to]: Point[], ring: Point[]): Point[] {
  const edges = ring.map((point, index): [Point, Point] => [point, getCyclic(ring, index + 1)]);
  const wall = edges[findMaxIndex(edges, (edge) => distanceBetween(...edge))];
  const difference = getAngle(from, to) - getAngle(...wall);
  const error = difference - (Math.round(difference / (Math.PI / 2)) * Math.PI) / 2;
  const isWall = distanceBetween(...wall) >= MIN_WALL_SHARE * getPerimeter(ring);
  if (!isWall || Math.abs(error) > MAX_SNAP_ANGLE) return [from, to];
  const angle = getAngle(from, to) - error;
  const halfLength = distanceBetween(from, to) / 2;
  const half = { x: halfLength * Math.cos(angle), y: halfLength * Math.sin(angle) };
  return [subtract(midpoint(from, to), half), add(midpoint(from, to), half)];
}

/** Continues a line that ends inside `ring` straight on to its boundary. */
function extendEnd(line: Point[], ring: Point[]): Point[] {
  const [previous, end] = line.slice(-2);
  if (!isInRing(ring, end)) return line;
  const far = interpolatePoint(
    previous,
    end,
    1 + getPerimeter(ring) / distanceBetween(previous, end),
  );
  const [exit = end] = ring
    .flatMap((from, index) => contactBetween(end, far, from, getCyclic(ring, index + 1))?.at ?? [])
    .sort((a, b) => distanceBetween(end, a) - distanceBetween(end, b));
  return [...line.slice(0, -1), exit];
}

/** Turns a rough `stroke` into a line that runs through `ring` from boundary to boundary. */
export function fitDividingLine(stroke: Point[], ring: Point[]): Point[] {
  const line = stroke.length === 2 ? alignWithWalls(stroke, ring) : stroke;
  return extendEnd([...extendEnd(line, ring)].reverse(), ring);
}
