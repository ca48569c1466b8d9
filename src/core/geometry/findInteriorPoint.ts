import { polygonCentroid } from 'd3-polygon';
import polylabel from 'polylabel';

import type { Point } from '@/types/geometry.types';

import { isInPolygon, type Polygon } from './polygons';

/** The centroid of `polygon` if that is within it, or else its pole of inaccessibility. */
export function findInteriorPoint(polygon: Polygon): Point {
  const rings = polygon.map((ring) => ring.map(({ x, y }): [number, number] => [x, y]));
  const centroid = polygonCentroid(rings[0]);
  const isInside = isInPolygon(polygon, { x: centroid[0], y: centroid[1] });
  const [x, y] = isInside ? centroid : polylabel(rings);
  return { x, y };
}
