import { cross, distanceBetween, dot, midpoint, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { around } from './rings';
import { endOf, footOn, meetingNear, sideThrough, type Side } from './sides';

/** Sides that turn by less than about 30° are a bend, not a corner. */
const CORNER_COSINE = 0.87;

/** All in pixels. */
export interface Fit {
  /** How far a side may stray from the ring. */
  tolerance: number;
  /** The longest stretch that may be a rounded corner or a blemish, and not a side of its own. */
  blemish: number;
}

function indexOfMost<Item>(items: readonly Item[], measure: (item: Item) => number): number {
  const measures = items.map(measure);
  return measures.indexOf(Math.max(...measures));
}

/** Halves a stretch at its furthest point from its chord until every piece is straight. */
function split(points: Point[], tolerance: number): Side[] {
  const [from, to] = [points[0], points[points.length - 1]];
  const chord = distanceBetween(from, to);
  const strayOf = (point: Point): number =>
    chord > tolerance
      ? Math.abs(cross(subtract(to, from), subtract(point, from))) / chord
      : distanceBetween(from, point);
  const furthest = indexOfMost(points, strayOf);
  if (strayOf(points[furthest]) <= tolerance) return [sideThrough(points)];
  return [points.slice(0, furthest + 1), points.slice(furthest)].flatMap((half) =>
    split(half, tolerance),
  );
}

const joined = (a: Side, b: Side): Side => sideThrough([...a.points, ...b.points.slice(1)]);

/** Joins neighbours that one line fits, the best pair first. */
function merged(pieces: readonly Side[], tolerance: number): Side[] {
  const sides = [...pieces];
  const pairAt = (at: number): Side => joined(around(sides, at), around(sides, at + 1));
  const pairs = sides.map((_, at) => pairAt(at));
  while (sides.length > 3) {
    const best = indexOfMost(pairs, ({ error }) => -error);
    if (pairs[best].error > tolerance) break;
    const side = (sides[best] = pairs[best]);
    const gone = (best + 1) % sides.length;
    sides.splice(gone, 1);
    pairs.splice(gone, 1);
    const at = sides.indexOf(side);
    pairs[at] = pairAt(at);
    pairs[(at || sides.length) - 1] = pairAt(at - 1);
  }
  return sides;
}

/** True if two long sides, with a short stretch between them, make one corner or one line. */
function canBridge(a: Side, b: Side, stretch: number, { tolerance }: Fit): boolean {
  if (Math.min(a.length, b.length) < stretch || a.length + b.length < 4 * stretch) return false;
  if (dot(a.way, b.way) > CORNER_COSINE) return joined(a, b).error <= tolerance;
  return meetingNear(a, b, midpoint(endOf(a), b.points[0]), 2 * stretch) !== null;
}

function withoutBlemishes(pieces: readonly Side[], fit: Fit): Side[] {
  const first = indexOfMost(pieces, ({ length }) => length);
  const kept: Side[] = [];
  for (let at = first, next = at; at < first + pieces.length; at = next) {
    const side = around(pieces, at);
    kept.push(side);
    next = at + 1;
    for (let to = at + 2, stretch = 0; to <= first + pieces.length; to++) {
      stretch += around(pieces, to - 1).length;
      if (stretch > fit.blemish) break;
      if (canBridge(side, around(pieces, to), stretch, fit)) next = to;
    }
  }
  return kept.length < 3 ? [...pieces] : kept;
}

/**
 * Few corners for a dense ring. Each side is the line that fits its stretch best, so that it takes
 * in as much as it cuts off, and each corner is where two such lines meet.
 */
export function fitPolygon(ring: readonly Point[], fit: Fit): Point[] {
  const { tolerance } = fit;
  const start = indexOfMost(ring, (point) => distanceBetween(point, ring[0]));
  const pieces = split([...ring.slice(start), ...ring.slice(0, start + 1)], tolerance);
  let sides = merged(pieces, tolerance);
  for (let count = Infinity; sides.length < count;) {
    count = sides.length;
    sides = merged(withoutBlemishes(sides, fit), tolerance);
  }

  return sides.map((side, at) => {
    const before = around(sides, at - 1);
    const joint = midpoint(endOf(before), side.points[0]);
    const reach = 2 * distanceBetween(endOf(before), side.points[0]) + 6 * tolerance;
    return (
      meetingNear(before, side, joint, reach) ??
      midpoint(footOn(before, joint), footOn(side, joint))
    );
  });
}
