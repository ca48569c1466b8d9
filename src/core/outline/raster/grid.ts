import type { Box, Point, Size } from '@/types/geometry.types';

/** One number per cell, in row-major order. */
export interface Grid<Cells = Uint8Array> extends Size {
  cells: Cells;
}

export const toPoint = ({ width }: Size, index: number): Point => ({
  x: index % width,
  y: Math.floor(index / width),
});

export const getWindow = ({ x, y }: Point, radius: number): Box => ({
  minX: x - radius,
  minY: y - radius,
  maxX: x + radius,
  maxY: y + radius,
});

export const containsBoxStrictly = (outer: Box, inner: Box): boolean =>
  inner.minX > outer.minX &&
  inner.minY > outer.minY &&
  inner.maxX < outer.maxX &&
  inner.maxY < outer.maxY;

/** Visits the cells of a box, clipped to the grid. */
export function forEachCell(
  { width, height }: Size,
  { minX, minY, maxX, maxY }: Box,
  visitCell: (index: number, x: number, y: number) => void,
): void {
  const lastX = Math.min(width - 1, maxX);
  const lastY = Math.min(height - 1, maxY);
  for (let y = Math.max(0, minY); y <= lastY; y++) {
    for (let x = Math.max(0, minX); x <= lastX; x++) visitCell(y * width + x, x, y);
  }
}

/** The matching cell nearest to `centre`, at most `radius` away along either axis. */
export function findNearestCell(
  size: Size,
  centre: Point,
  radius: number,
  isMatch: (index: number, x: number, y: number) => boolean,
): Point | null {
  let nearest: Point | null = null;
  let minSquaredDistance = Infinity;
  function visitCell(index: number, x: number, y: number): void {
    const squaredDistance = (x - centre.x) ** 2 + (y - centre.y) ** 2;
    if (squaredDistance >= minSquaredDistance || !isMatch(index, x, y)) return;
    minSquaredDistance = squaredDistance;
    nearest = { x, y };
  }

  // The window doubles until it holds the circle through the nearest match.
  for (let divisor = 8; divisor >= 1; divisor /= 2) {
    const windowRadius = Math.ceil(radius / divisor);
    forEachCell(size, getWindow(centre, windowRadius), visitCell);
    if (minSquaredDistance <= windowRadius ** 2) break;
  }
  return nearest;
}

export function listBorderIndices({ width, height }: Size): number[] {
  const indices: number[] = [];
  for (let x = 0; x < width; x++) indices.push(x, (height - 1) * width + x);
  for (let y = 1; y < height - 1; y++) indices.push(y * width, y * width + width - 1);
  return indices;
}

/** The values at unit steps along a ray, up to `maxLength` or the grid's border. */
export function sampleRay(
  { cells, width, height }: Grid,
  origin: Point,
  direction: Point,
  maxLength: number,
): number[] {
  const samples: number[] = [];
  for (let distance = 0.5; distance <= maxLength; distance++) {
    const x = origin.x + direction.x * distance;
    const y = origin.y + direction.y * distance;
    if (x < 0 || y < 0 || x >= width || y >= height) break;
    samples.push(cells[(y | 0) * width + (x | 0)]);
  }
  return samples;
}
