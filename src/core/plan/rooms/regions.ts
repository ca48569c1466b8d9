import {
  Clipper64,
  ClipType,
  FillRule,
  PolyTree64,
  simplifyPath,
  type PolyPath64,
} from 'clipper2-ts';

import { getDistanceToRing, getSignedArea, isInPolygon } from '@/core/geometry/polygons';
import { distanceBetween } from '@/core/geometry/vectors';
import { sumOf } from '@/core/results/statisticsOf';
import type { Point } from '@/types/geometry.types';

import type { Edge } from '../planeMath';

/** A connected area in whole millimetres: its positive outer ring, and then its negative holes. */
export type Region = Point[][];

export const SQUARE_METRE = 1e6;
export const MIN_ROOM_AREA = 0.3 * SQUARE_METRE;

/** Corners sharper than about 29° are cut off instead of mitred. */
const MIN_MITRE_COSINE = -0.875;
const ROUNDING_ERROR = 1.5;

// Reused, because with Babel's class transform each new instance makes the next slower in V8.
const clipper = new Clipper64();
clipper.preserveCollinear = false;

const roundPoint = ({ x, y }: Point): Point => ({ x: Math.round(x), y: Math.round(y) });

const getChildren = (node: PolyPath64): PolyPath64[] =>
  Array.from({ length: node.count }, (_, index) => node.child(index));

const collectRegions = (parent: PolyPath64): Region[] =>
  getChildren(parent).flatMap((outer) => {
    const holes = getChildren(outer);
    return [[outer, ...holes].map((node) => node.poly ?? []), ...holes.flatMap(collectRegions)];
  });

function clipRings(type: ClipType, subject: Point[][], clip: Point[][]): Region[] {
  const tree = new PolyTree64();
  clipper.clear();
  clipper.addSubject(subject.map((ring) => ring.map(roundPoint)));
  clipper.addClip(clip.map((ring) => ring.map(roundPoint)));
  clipper.execute(type, FillRule.Positive, tree);
  return collectRegions(tree);
}

export const subtractRings = (subject: Point[][], clip: Point[][]): Region[] =>
  clipRings(ClipType.Difference, subject, clip);

export const intersectRings = (subject: Point[][], clip: Point[][]): Region[] =>
  clipRings(ClipType.Intersection, subject, clip);

export const getRingEdges = (ring: Point[]): Edge[] =>
  ring.map((from, index) => ({ from, to: ring[(index + 1) % ring.length] }));

/** The raw offset curve, whose self-intersections the positive fill rule then removes. */
function offsetRing(ring: Point[], distance: number): Point[] {
  const normals = getRingEdges(ring).map(({ from, to }) => {
    const length = distanceBetween(from, to);
    return { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
  });
  return ring.flatMap((corner, index) => {
    const [before, after] = [normals[(index || ring.length) - 1], normals[index]];
    const offsetCorner = (x: number, y: number): Point => ({
      x: corner.x + distance * x,
      y: corner.y + distance * y,
    });
    const cosine = before.x * after.x + before.y * after.y;
    const edgesOverlap = (before.x * after.y - before.y * after.x) * distance < 0;
    if (edgesOverlap)
      return [offsetCorner(before.x, before.y), corner, offsetCorner(after.x, after.y)];
    if (cosine < MIN_MITRE_COSINE)
      return [offsetCorner(before.x, before.y), offsetCorner(after.x, after.y)];
    return [offsetCorner((before.x + after.x) / (1 + cosine), (before.y + after.y) / (1 + cosine))];
  });
}

/** Grows `rings` by `distance`, or shrinks them if it is negative, with mitred corners. */
export function offsetRings(rings: Point[][], distance: number): Region[] {
  const curves = rings
    .map((ring) => simplifyPath(ring, ROUNDING_ERROR))
    .filter((ring) => ring.length >= 3)
    .map((ring) => offsetRing(ring, distance));
  return clipRings(ClipType.Union, curves, []);
}

/** Splits `region` wherever it is narrower than `width`, and drops the narrow parts. */
export const splitAtNecks = (region: Region, width: number): Region[] =>
  offsetRings(region, -width / 2).flatMap((core) => offsetRings(core, width / 2));

/** Fills every slot and hole of `region` that is narrower than `width`. */
export const fillSlots = (region: Region, width: number): Region =>
  offsetRings(offsetRings(region, width / 2).flat(), -width / 2).sort(
    (a, b) => getRegionArea(b) - getRegionArea(a),
  )[0] ?? region;

export const getRegionArea = (region: Region): number => sumOf(region, getSignedArea);

export const getRegionPerimeter = (region: Region): number =>
  sumOf(region.flatMap(getRingEdges), ({ from, to }) => distanceBetween(from, to));

export const getBoundaryDistance = (region: Region, point: Point): number =>
  region.reduce((min, ring) => Math.min(min, getDistanceToRing(ring, point)), Infinity);

export const getRegionDistance = (region: Region, point: Point): number =>
  isInPolygon(region, point) ? 0 : getBoundaryDistance(region, point);
