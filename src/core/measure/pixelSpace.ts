import { boxAround } from '@/core/geometry/boxes';
import { fitOrientedBox } from '@/core/geometry/orientedBox';
import { add, distanceBetween, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Chart, Space } from '@/types/measure.types';

/** As a fraction of an edge's length. */
const SNAP_TOLERANCE = 1e-7;

const PIXELS: Chart = {
  name: 'pixels',
  toPlane: (point: Point) => point,
  fromPlane: ({ x, y }) => ({ x, y }),
};

export const PIXEL_SPACE: Space = {
  distance: distanceBetween,
  sizeEdges(points: readonly Point[], first, end, { lengths, shares }) {
    const last = points.length - 1;
    for (let edge = first; edge < end; edge++) {
      const from = points[edge];
      const to = points[edge === last ? 0 : edge + 1];
      lengths[edge] = distanceBetween(from, to);
      // The shoelace formula, as trapezoids.
      shares[edge] = ((from.x - to.x) * (from.y + to.y)) / 2;
    }
  },
  datumOf: () => 0,
  areaOf: (sumOfShares) => sumOfShares,
  boxOf: boxAround,
  fitBounds: ({ points, box, perimeter }) =>
    fitOrientedBox(points as Point[], box, perimeter * SNAP_TOLERANCE),
  discAround: ({ minX, minY, maxX, maxY }) => ({
    center: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    radius: Math.hypot(maxX - minX, maxY - minY) / 2,
  }),
  convexRadius: Infinity,
  subdivide: (points) => points,
  chartAround: (center: Point) => ({
    name: `${center.x} ${center.y}`,
    toPlane: (point: Point) => subtract(point, center),
    fromPlane: (point) => add(point, center),
  }),
  chartFor: () => PIXELS,
  getSnapTolerance: (edgeLength) => edgeLength * SNAP_TOLERANCE,
};
