import { Clipper64, FillRule, type ClipType, type Paths64, type Point64 } from 'clipper2-ts';

import type { Point } from '@/types/geometry.types';

import { contactBetween } from './contact';

/** Clipper multiplies coordinates up to this magnitude without falling back to BigInt. */
const MAX_FAST_COORDINATE = 2 ** 24;
const MAX_SAFE_COORDINATE = 2 ** 50;
/** In grid units. Rounding two nearly parallel edges moves their intersection by many units. */
const MAX_ROUNDING_OFFSET = 64;

// Reused, because with Babel's class transform each new instance makes the next slower in V8.
const clipper = new Clipper64();

function getMaxCoordinate(rings: readonly Point[][]): number {
  let max = Number.EPSILON;
  for (const ring of rings) {
    for (const { x, y } of ring) max = Math.max(max, x, -x, y, -y);
  }
  return max;
}

/**
 * Clips rings under the non-zero fill rule, with the best precision within `radius` of the origin.
 * Clipper rounds to an integer grid, so only its topology is used: input points are returned by
 * identity, and intersection points are recomputed in floating point.
 */
export function clipPlane(
  type: ClipType,
  subject: readonly Point[][],
  other: readonly Point[][],
  radius: number,
): Point[][] {
  const subjectExtent = getMaxCoordinate(subject);
  const scale = Math.min(
    MAX_FAST_COORDINATE / Math.min(radius, subjectExtent),
    MAX_SAFE_COORDINATE / Math.max(subjectExtent, getMaxCoordinate(other)),
  );

  // A grid point's z is its 1-based index in this array.
  const unrounded: Point[] = [];
  const toGrid = (point: Point): Point64 => ({
    x: Math.floor(point.x * scale + 0.5),
    y: Math.floor(point.y * scale + 0.5),
    z: unrounded.push(point),
  });
  const fromGrid = ({ x, y, z }: Point64): Point =>
    z ? unrounded[z - 1] : { x: x / scale, y: y / scale };

  clipper.clear();
  clipper.zCallback = (a, b, c, d, intersection) => {
    if (intersection.z) return;
    const contact = contactBetween(fromGrid(a), fromGrid(b), fromGrid(c), fromGrid(d));
    if (contact) intersection.z = unrounded.push(contact.at);
  };
  clipper.addSubject(subject.map((ring) => ring.map(toGrid)));
  clipper.addClip(other.map((ring) => ring.map(toGrid)));
  const solution: Paths64 = [];
  if (!clipper.execute(type, FillRule.NonZero, solution)) {
    throw new Error(`Clipper64.execute failed for clip type ${type} at scale ${scale}`);
  }

  // On a horizontal edge, Clipper copies a point's z to output points at other coordinates.
  const restorePoint = (gridPoint: Point64): Point => {
    const point = fromGrid(gridPoint);
    const offset =
      Math.abs(point.x * scale - gridPoint.x) + Math.abs(point.y * scale - gridPoint.y);
    return offset <= MAX_ROUNDING_OFFSET ? point : fromGrid({ ...gridPoint, z: 0 });
  };
  return solution.map((ring) => ring.map(restorePoint));
}
