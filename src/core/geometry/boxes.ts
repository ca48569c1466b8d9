import type { Box, Point } from '@/types/geometry.types';

export function boxAround(points: readonly Point[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < box.minX) box.minX = x;
    if (x > box.maxX) box.maxX = x;
    if (y < box.minY) box.minY = y;
    if (y > box.maxY) box.maxY = y;
  }
  return box;
}

export const boxHolds = (box: Box, { x, y }: Point): boolean =>
  x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;

export const containsBox = (outer: Box, inner: Box): boolean =>
  boxHolds(outer, { x: inner.minX, y: inner.minY }) &&
  boxHolds(outer, { x: inner.maxX, y: inner.maxY });

export const boxesMeet = (a: Box, b: Box): boolean =>
  a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;

/** Returns the box around `boxes`. An empty box, from `boxAround([])`, has no effect. */
export const mergeBoxes = (boxes: readonly Box[]): Box =>
  boxes.reduce(
    (merged, box) => ({
      minX: Math.min(merged.minX, box.minX),
      minY: Math.min(merged.minY, box.minY),
      maxX: Math.max(merged.maxX, box.maxX),
      maxY: Math.max(merged.maxY, box.maxY),
    }),
    boxAround([]),
  );

export const expandBox = ({ minX, minY, maxX, maxY }: Box, margin: number): Box => ({
  minX: minX - margin,
  minY: minY - margin,
  maxX: maxX + margin,
  maxY: maxY + margin,
});

export const getBoxExtent = (box: Box): number =>
  Math.max(box.maxX - box.minX, box.maxY - box.minY);

export const getBoxCenter = ({ minX, minY, maxX, maxY }: Box): Point => ({
  x: (minX + maxX) / 2,
  y: (minY + maxY) / 2,
});

export const getBoxArea = ({ minX, minY, maxX, maxY }: Box): number =>
  (maxX - minX) * (maxY - minY);
