import { findCrossings } from '@/core/geometry/crossings';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { getCyclic, getPerimeter } from './rings';

/** Makes a polygon simple by dropping the shorter loop at each self-intersection. */
export function removeCrossings(vertices: readonly Point[]): Point[] {
  const ring = vertices.filter(
    (vertex, index) => distanceBetween(vertex, getCyclic(vertices, index + 1)) > 0,
  );
  const crossing = findCrossings(ring)?.[0];
  if (!crossing) return ring;
  const [first, last] = crossing.edges;
  const loop = ring.slice(first + 1, last + 1);
  const remainder = [...ring.slice(0, first + 1), ...ring.slice(last + 1)];
  return removeCrossings(getPerimeter(loop) > getPerimeter(remainder) ? loop : remainder);
}
