import type { LayerRole } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';

export interface Polygon {
  vertices: Point[];
  role: LayerRole;
}

/**
 * A reference implementation that uses no clipping. Returns the area inside any `area` polygon and
 * outside every `cutout` polygon. Vertical lines through every vertex and intersection split that
 * area into trapezoids, and the area of each is its width times its height at the midpoint.
 */
export function measureBySlabs(polygons: Polygon[]) {
  const edges = polygons.flatMap(({ vertices }, polygonIndex) =>
    vertices.map((from, index) => {
      const to = vertices[(index + 1) % vertices.length];
      return { polygonIndex, ...from, dx: to.x - from.x, dy: to.y - from.y };
    }),
  );
  const intersectionXs = edges.flatMap((a, index) =>
    edges.slice(0, index).flatMap((b) => {
      const determinant = a.dx * b.dy - a.dy * b.dx;
      const t = ((b.x - a.x) * b.dy - (b.y - a.y) * b.dx) / determinant;
      const u = ((b.x - a.x) * a.dy - (b.y - a.y) * a.dx) / determinant;
      return t > 0 && t < 1 && u > 0 && u < 1 ? [a.x + t * a.dx] : [];
    }),
  );
  const boundaries = [...edges.map(({ x }) => x), ...intersectionXs].sort((a, b) => a - b);

  function measureHeight(x: number) {
    const hits = edges
      .filter((edge) => edge.x < x !== edge.x + edge.dx < x)
      .map((edge) => ({ edge, y: edge.y + ((x - edge.x) * edge.dy) / edge.dx }))
      .sort((a, b) => a.y - b.y);
    const windings = polygons.map(() => 0);
    const isInside = (role: LayerRole) =>
      polygons.some((polygon, index) => polygon.role === role && windings[index] !== 0);
    return hits.slice(0, -1).reduce((height, { edge, y }, index) => {
      windings[edge.polygonIndex] += edge.dx > 0 ? 1 : -1;
      return isInside('area') && !isInside('cutout') ? height + hits[index + 1].y - y : height;
    }, 0);
  }

  return boundaries.slice(1).reduce((area, right, index) => {
    const left = boundaries[index];
    return right > left ? area + (right - left) * measureHeight((left + right) / 2) : area;
  }, 0);
}
