import { chartAt, type Chart } from '@/core/editing/shapes/chart';
import type { Point, Position, Surface } from '@/types/geometry.types';

import { boxAround } from './boxes';
import { multiply } from './vectors';

/** Radians. The gnomonic projection diverges at a right angle from its centre. */
const MAX_ARC = 1.5;
/** On a map, a longer offset would be noticeably distorted in the plane. */
export const MAX_OFFSET_METRES = 100_000;

/** A plane around some shapes, y down, in which their edges are straight on maps too. */
export interface LocalPlane {
  /** True at the centre. On a map it is 0.025% too large at 100 km from there. */
  metresPerUnit: number;
  project(position: Position): Point;
  /** Returns the original position for a point that came from `project`. */
  unproject(point: Point): Position;
}

function scaleRadius(point: Point, convert: (radius: number) => number): Point {
  const radius = Math.sqrt(point.x * point.x + point.y * point.y);
  return radius === 0 ? point : multiply(point, convert(radius) / radius);
}

/** `chart` is azimuthal equidistant, in radians. */
const toGnomonic = (chart: Chart): Chart => ({
  ...chart,
  lift: (position) => scaleRadius(chart.lift(position), (arc) => Math.tan(Math.min(arc, MAX_ARC))),
  put: (point) => chart.put(scaleRadius(point, Math.atan)),
});

/**
 * Centres a plane on `positions`, scaled so that they and `marginMetres` span about `span` units. Clipper
 * rounds offsets to a fixed grid, so `span` sets their relative precision.
 */
export function createLocalPlane(
  surface: Surface,
  positions: readonly Position[],
  span: number,
  marginMetres = 0,
): LocalPlane {
  const firstChart = chartAt(surface, positions[0]);
  const { minX, minY, maxX, maxY } = boxAround(positions.map(firstChart.lift));
  const centred = chartAt(surface, firstChart.put({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }));
  const chart = surface.kind === 'map' ? toGnomonic(centred) : centred;
  const extent = Math.max(maxX - minX, maxY - minY) + marginMetres / chart.metresPerUnit;
  // A round scale puts round coordinates exactly on that grid.
  const scale = Number((span / (extent || 1)).toPrecision(1));
  return {
    metresPerUnit: chart.metresPerUnit / scale,
    project(position) {
      const { x, y } = chart.lift(position);
      return { x: x * scale, y: y * scale, position };
    },
    unproject: (point: Point & { position?: Position }) =>
      point.position ?? chart.put(multiply(point, 1 / scale)),
  };
}
