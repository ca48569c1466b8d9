import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxBy } from '../collections';
import { findCrossings, getLength, isOnEdge } from './findCorners';
import { toCornerTarget, toEdgeTarget, type PlanQuery, type PlanTarget } from './planQuery';

/** In screen points. Shorter lines are lettering or detail that the user cannot aim at. */
const MIN_CORNER_ARM = 5;

/** Snaps to the nearest crossing, or else to a line's end, or else to a line. */
export function snapToLines(query: PlanQuery): PlanTarget | null {
  const { point, vertexRadius, pixelsPerPoint } = query;
  const lines = query.findLines(vertexRadius);
  const arms = lines.filter((line) => getLength(line) >= MIN_CORNER_ARM * pixelsPerPoint);
  const isInReach = (candidate: Point): boolean =>
    distanceBetween(point, candidate) <= vertexRadius;
  const findNearest = (points: Point[]): Point | undefined =>
    findMaxBy(points, (candidate) => -distanceBetween(point, candidate));
  const isFreeEnd = (end: Point): boolean =>
    lines.filter((line) => isOnEdge(line, end)).length === 1;

  const crossings = findCrossings(arms).map(({ position }) => position);
  const ends = arms.flatMap(({ from, to }) => [from, to]);
  const corner =
    findNearest(crossings.filter(isInReach)) ??
    findNearest(ends.filter(isInReach).filter(isFreeEnd));
  if (corner) return toCornerTarget(corner);
  const line = [arms[0], lines[0]].find((candidate) => candidate?.distance <= query.edgeRadius);
  // One id for all of them, or the phone would tick at each line of a hatched floor.
  return line ? toEdgeTarget(line, 'plan line') : null;
}
