import { distanceBetween, dot, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { CHAMFER_UNIT, type DistanceMap } from '../raster/distanceTransform';
import { findNearestCell, toPoint, type Grid } from '../raster/grid';
import { BACKGROUND, copyMask, fillComponent, FILLED, type Component } from '../raster/mask';
import { computeWatershed, type GapRule } from '../raster/watershed';

/** How far a gap's endpoints may be from its saddle point: in half-widths of the gap, plus cells. */
const SEARCH_RADIUS = { halfWidths: 3, cells: 12 };
/** Seen from a gap's entrance, its endpoints are at least 120° apart. */
const MAX_ENDPOINT_COSINE = -0.5;

/** A mask in which the region is `FILLED`. */
export interface Enclosure extends Grid {
  component: Component;
  /** The largest inscribed circle, in cells. */
  centre: Point;
  radius: number;
  hasGaps: boolean;
}

/** The two wall ends beside a gap, on the side that faces the basin. */
function findGapEndpoints(
  distances: DistanceMap,
  saddleIndex: number,
  isInBasin: (index: number) => boolean,
): [Point, Point] | null {
  const { cells } = distances;
  const halfWidth = cells[saddleIndex];
  const radius = (SEARCH_RADIUS.halfWidths * halfWidth) / CHAMFER_UNIT + SEARCH_RADIUS.cells;
  const saddle = toPoint(distances, saddleIndex);
  const isPastGap = (index: number): boolean =>
    cells[index] > halfWidth + CHAMFER_UNIT && isInBasin(index);
  const entrance = findNearestCell(distances, saddle, radius, isPastGap) ?? saddle;

  const isOpposite = (a: Point, b: Point): boolean =>
    dot(subtract(a, entrance), subtract(b, entrance)) <
    MAX_ENDPOINT_COSINE * distanceBetween(a, entrance) * distanceBetween(b, entrance);
  const findOpposite = (end: Point): Point | null =>
    findNearestCell(
      distances,
      end,
      radius,
      (index, x, y) => cells[index] === 0 && isOpposite({ x, y }, end),
    );

  // Searching there and back makes the line perpendicular where one side is a continuous wall.
  const nearest = findNearestCell(distances, entrance, radius, (index) => cells[index] === 0);
  const far = nearest && findOpposite(nearest);
  const near = far && findOpposite(far);
  return far && near ? [near, far] : null;
}

function drawBarrier({ cells, width }: Grid, from: Point, to: Point): void {
  const stepCount = Math.ceil(distanceBetween(from, to));
  for (let step = 0; step <= stepCount; step++) {
    const x = Math.round(from.x + ((to.x - from.x) * step) / stepCount);
    const y = Math.round(from.y + ((to.y - from.y) * step) / stepCount);
    cells[y * width + x] = BACKGROUND;
  }
}

/** The basin at `seedIndex` with its gaps closed, or null if it still reaches the border. */
export function closeGaps(
  mask: Grid,
  distances: DistanceMap,
  seedIndex: number,
  rule: GapRule,
): Enclosure | null {
  const { getBasin, ridge } = computeWatershed(distances, rule);
  const basin = getBasin(seedIndex);
  if (!basin || basin.touchesBorder) return null;

  const closed = copyMask(mask);
  const isInBasin = (index: number): boolean => getBasin(index) === basin;
  const isInGap = (saddle: number, index: number): boolean =>
    distanceBetween(toPoint(mask, saddle), toPoint(mask, index)) <=
    (2 * distances.cells[saddle]) / CHAMFER_UNIT + 2;
  const saddles: number[] = [];
  for (const { index, neighbour } of ridge) {
    if (isInBasin(index) === isInBasin(neighbour)) continue;
    closed.cells[index] = BACKGROUND;
    if (!saddles.some((saddle) => isInGap(saddle, index))) saddles.push(index);
  }
  for (const saddle of saddles) {
    const endpoints = findGapEndpoints(distances, saddle, isInBasin);
    if (endpoints) drawBarrier(closed, ...endpoints);
  }
  const component = fillComponent(closed, basin.centreIndex, FILLED);
  if (component.touchesBorder) return null;
  return {
    ...closed,
    component,
    centre: toPoint(mask, basin.centreIndex),
    radius: basin.radius / CHAMFER_UNIT,
    hasGaps: saddles.length > 0,
  };
}
