import { polygonCentroid } from 'd3-polygon';
import polylabel from 'polylabel';

import type { Point } from '@/types/geometry.types';

import { isInPolygon, type Polygon } from './polygons';

const toPairs = (ring: Point[]): [number, number][] => ring.map(({ x, y }) => [x, y]);

/** The point of `polygon` that is farthest from its boundary. */
export function findInnermostPoint(polygon: Polygon): Point {
  const [x, y] = polylabel(polygon.map(toPairs));
  return { x, y };
}

/** The centroid of `polygon` if that is within it, or else its innermost point. */
export function findInteriorPoint(polygon: Polygon): Point {
  const [x, y] = polygonCentroid(toPairs(polygon[0]));
  return isInPolygon(polygon, { x, y }) ? { x, y } : findInnermostPoint(polygon);
}
