import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxBy } from '../collections';
import {
  findCrossings,
  findRightAngles,
  getLength,
  getNeighbourFactor,
  isOnEdge,
  type Corner,
} from './findCorners';
import { toCornerTarget, toEdgeTarget, type PlanQuery, type PlanTarget } from './planQuery';

/** In screen points. Shorter lines are lettering or detail that the user cannot aim at. */
const MIN_CORNER_ARM = 5;
/** In screen points, added to a corner's distance. */
const PENALTIES = { rightAngle: 1, crossing: 6 };

/** Snaps to the crossing with the lowest cost, or else to a line's end, or else to a line. */
export function snapToLines(query: PlanQuery): PlanTarget | null {
  const { point, vertexRadius, pixelsPerPoint, neighbours } = query;
  const lines = query.findLines(vertexRadius);
  const arms = lines.filter((line) => getLength(line) >= MIN_CORNER_ARM * pixelsPerPoint);
  const getDistance = (position: Point): number => distanceBetween(point, position);

  const addCosts = (corners: Corner[], penalty: number): { position: Point; cost: number }[] =>
    corners
      .filter(({ position }) => getDistance(position) <= vertexRadius)
      .map((corner) => ({
        position: corner.position,
        cost:
          (getDistance(corner.position) / pixelsPerPoint + penalty) *
          getNeighbourFactor(corner, neighbours),
      }));
  const crossing = findMaxBy(
    [
      ...addCosts(findRightAngles(arms, pixelsPerPoint), PENALTIES.rightAngle),
      ...addCosts(findCrossings(arms), PENALTIES.crossing),
    ],
    ({ cost }) => -cost,
  );
  if (crossing) return toCornerTarget(crossing.position);

  const freeEnds = arms
    .flatMap(({ from, to }) => [from, to])
    .filter((end) => getDistance(end) <= vertexRadius)
    .filter((end) => lines.filter((line) => isOnEdge(line, end)).length === 1);
  const freeEnd = findMaxBy(freeEnds, (end) => -getDistance(end));
  if (freeEnd) return toCornerTarget(freeEnd);

  const line = [arms[0], lines[0]].find((candidate) => candidate?.distance <= query.edgeRadius);
  // One id for all of them, or the phone would tick at each line of a hatched floor.
  return line ? toEdgeTarget(line, 'plan line') : null;
}
