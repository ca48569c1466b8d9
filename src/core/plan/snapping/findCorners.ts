import { getDistanceToSegment } from '@/core/geometry/polygons';
import { cross, distanceBetween, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findNearestOnSegment, intersectLines, type Edge } from '../planeMath';

export interface Corner<Arm extends Edge = Edge> {
  position: Point;
  arms: [Arm, Arm];
}

/** In picture pixels. */
export const JOIN_TOLERANCE = 0.15;
/** The chords of a curve meet at smaller angles than 20°. */
const MIN_CORNER_SINE = 0.34;
const RIGHT_ANGLE_SINE = 0.98;
/** In screen points. Hatching and trim are shorter. */
const MIN_RIGHT_ANGLE_ARM = 12;
const JOINED_FACTOR = 0.12;
const COLLINEAR_FACTOR = 0.35;

export const getLength = ({ from, to }: Edge): number => distanceBetween(from, to);

export const isOnEdge = ({ from, to }: Edge, point: Point): boolean =>
  getDistanceToSegment(from, to, point) <= JOIN_TOLERANCE;

/** The signed distance from the infinite line through `edge`. A wall face has its floor at positive ones. */
export const getOffset = (edge: Edge, point: Point): number =>
  cross(subtract(edge.to, edge.from), subtract(point, edge.from)) / getLength(edge);

export const formsCorner = (a: Edge, b: Edge, minSine = MIN_CORNER_SINE): boolean =>
  Math.abs(getOffset(a, b.to) - getOffset(a, b.from)) >= minSine * getLength(b);

/** The points at which two of `edges` meet or cross, at an angle whose sine is at least `minSine`. */
export function findCrossings(edges: Edge[], minSine?: number): Corner[] {
  const corners: Corner[] = [];
  edges.forEach((a, index) => {
    for (const b of edges.slice(index + 1)) {
      if (!formsCorner(a, b, minSine)) continue;
      const position = intersectLines(a, b);
      if (isOnEdge(a, position) && isOnEdge(b, position)) corners.push({ position, arms: [a, b] });
    }
  });
  return corners;
}

/** The right angles between long `lines`, as the corners of walls and fittings have. */
export const findRightAngles = (lines: Edge[], pixelsPerPoint: number): Corner[] =>
  findCrossings(
    lines.filter((line) => getLength(line) >= MIN_RIGHT_ANGLE_ARM * pixelsPerPoint),
    RIGHT_ANGLE_SINE,
  );

/** Where one of `faces` follows another. Faces over `maxChordLength` are no curve, so any angle counts. */
export const findRoomCorners = <Face extends Edge>(
  faces: Face[],
  maxChordLength: number,
): Corner<Face>[] =>
  faces.flatMap((face) => {
    const next = faces.find(({ from }) => from.x === face.to.x && from.y === face.to.y);
    const isCorner =
      next &&
      (Math.max(getLength(face), getLength(next)) > maxChordLength || formsCorner(face, next));
    return isCorner ? { position: face.to, arms: [face, next] } : [];
  });

/** Where a side from `neighbour` across the floor meets `face` at a right angle, if it does. */
export function findPerpendicularFoot(face: Edge, neighbour: Point): Point | null {
  const foot = findNearestOnSegment(face.from, face.to, neighbour);
  const isAtEnd = [face.from, face.to].some((end) => distanceBetween(end, foot) <= JOIN_TOLERANCE);
  return getOffset(face, neighbour) > 0 && !isAtEnd ? foot : null;
}

/** Lowers the cost of a corner if one of `neighbours` is on an arm of it, or in line with one. */
export function getNeighbourFactor({ arms }: Corner, neighbours: Point[]): number {
  if (neighbours.some((point) => arms.some((arm) => isOnEdge(arm, point)))) return JOINED_FACTOR;
  const isCollinear = neighbours.some((point) =>
    arms.some((arm) => Math.abs(getOffset(arm, point)) <= JOIN_TOLERANCE),
  );
  return isCollinear ? COLLINEAR_FACTOR : 1;
}
