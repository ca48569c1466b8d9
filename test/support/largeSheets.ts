import { stereographicChart } from '@/core/geometry/stereographic';
import type { Layer } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';

import { createMapSheet, layerOf, rectangle } from './projects';

export const STRIP_WIDTH = 2.5;
export const STRIP_LENGTH = 400;
export const HOLE_SPACING = 10;
const HOLE_SIDE = 4;

/** Converts metres east and north of a point in Germany. */
export const toLatLng = stereographicChart({ lat: 48, lng: 9 }).fromPlane;

export const createMapLayer = (ring: Point[], fields?: Partial<Layer>) =>
  layerOf(ring.map(toLatLng), fields);

export const rotate45 = ({ x, y }: Point) => ({
  x: (x + y) * Math.SQRT1_2,
  y: (y - x) * Math.SQRT1_2,
});

/** Adjacent strips that run north-east, so that each one's upright box covers hundreds of others. */
export const createStripSheet = (count: number) =>
  createMapSheet(
    Array.from({ length: count }, (_, index) =>
      createMapLayer(
        rectangle(index * STRIP_WIDTH, 0, (index + 1) * STRIP_WIDTH, STRIP_LENGTH).map(rotate45),
      ),
    ),
  );

/** A square boundary, followed by a grid of square holes in it. */
export function createHoleSheet(count: number) {
  const columnCount = Math.ceil(Math.sqrt(count));
  const side = columnCount * HOLE_SPACING;
  const boundary = createMapLayer(rectangle(-HOLE_SPACING, -HOLE_SPACING, side, side));
  const holes = Array.from({ length: count }, (_, index) => {
    const x = (index % columnCount) * HOLE_SPACING;
    const y = Math.floor(index / columnCount) * HOLE_SPACING;
    const fields = { role: 'cutout', cutFromId: boundary.id } as const;
    return createMapLayer(rectangle(x, y, x + HOLE_SIDE, y + HOLE_SIDE), fields);
  });
  return createMapSheet([boundary, ...holes]);
}
