import { Clipper64, FillRule, type ClipType, type Paths64, type Point64 } from 'clipper2-ts';

import type { Point } from '@/types/geometry.types';

import { contactBetween } from './contact';

/** Clipper multiplies coordinates up to this size without resorting to big integers. */
const QUICK_REACH = 2 ** 24;
const SAFE_REACH = 2 ** 50;
/** Grid steps. Rounding its edges moves a shallow corner by many. */
const FARTHEST_ROUNDING = 64;

function reachOf(rings: readonly Point[][]): number {
  let reach = Number.EPSILON;
  for (const ring of rings) {
    for (const { x, y } of ring) reach = Math.max(reach, x, -x, y, -y);
  }
  return reach;
}

/**
 * Clips rings that are filled by the non-zero rule, most finely within `radius` of the origin.
 * Clipper rounds to a grid, so it only decides which points to join: each point that it keeps
 * comes back as the very object that went in, and each new corner is worked out unrounded.
 */
export function clipPlane(
  type: ClipType,
  subject: readonly Point[][],
  other: readonly Point[][],
  radius: number,
): Point[][] {
  const reach = reachOf(subject);
  const scale = Math.min(
    QUICK_REACH / Math.min(radius, reach),
    SAFE_REACH / Math.max(reach, reachOf(other)),
  );

  // A point's z is its place in this list, counted from 1.
  const unrounded: Point[] = [];
  const toGrid = (point: Point): Point64 => ({
    x: Math.floor(point.x * scale + 0.5),
    y: Math.floor(point.y * scale + 0.5),
    z: unrounded.push(point),
  });
  const fromGrid = ({ x, y, z }: Point64): Point =>
    z ? unrounded[z - 1] : { x: x / scale, y: y / scale };

  const clipper = new Clipper64();
  clipper.zCallback = (a, b, c, d, corner) => {
    if (corner.z) return;
    const contact = contactBetween(fromGrid(a), fromGrid(b), fromGrid(c), fromGrid(d));
    if (contact) corner.z = unrounded.push(contact.at);
  };
  clipper.addSubject(subject.map((ring) => ring.map(toGrid)));
  clipper.addClip(other.map((ring) => ring.map(toGrid)));
  const solution: Paths64 = [];
  if (!clipper.execute(type, FillRule.NonZero, solution)) throw new Error('Clipping failed');

  // Along a level edge, Clipper hands a point's z on to corners that lie elsewhere.
  const restore = (corner: Point64): Point => {
    const point = fromGrid(corner);
    const offset = Math.abs(point.x * scale - corner.x) + Math.abs(point.y * scale - corner.y);
    return offset <= FARTHEST_ROUNDING ? point : fromGrid({ ...corner, z: 0 });
  };
  return solution.map((ring) => ring.map(restore));
}
