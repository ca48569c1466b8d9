import { interpolatePoint } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';

import { addRotatedOffset } from './label';

export const getDirection = (from: Point, to: Point): number =>
  Math.atan2(to.y - from.y, to.x - from.x);

/** `fraction` counts edges, whatever their lengths. `angle` is the line's direction at `point`. */
export function getPointAlong(
  line: readonly Point[],
  fraction: number,
): { point: Point; angle: number } {
  const position = fraction * (line.length - 1);
  const index = Math.floor(position);
  const from = line[index];
  const to = line[index + 1] ?? from;
  return { point: interpolatePoint(from, to, position - index), angle: getDirection(from, to) };
}

/** Moves `line` by `distance` to the right of its direction, on a page with y down. */
export const offsetPolyline = (line: readonly Point[], distance: number): Point[] =>
  line.map((point, index) => {
    const angle = getDirection(line[index - 1] ?? point, line[index + 1] ?? point);
    return addRotatedOffset(point, { x: 0, y: distance }, angle);
  });
