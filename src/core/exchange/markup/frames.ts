import type { Box, Point, Size } from '@/types/geometry.types';

/** Where and how large a plan is drawn in a scene. */
export interface Easel {
  /** The drawing's part of the scene. The scale bars go under it. */
  area: Box;
  /** Scene units per plan unit. */
  scale: number;
  /** Scene units per point, which lines and text are sized in. */
  point: number;
  toScene(point: Point): Point;
}

export const sizeOf = (box: Box): Size => ({
  width: box.maxX - box.minX,
  height: box.maxY - box.minY,
});

export const longSide = (box: Box): number => Math.max(box.maxX - box.minX, box.maxY - box.minY);

export const centreOf = (box: Box): Point => ({
  x: (box.minX + box.maxX) / 2,
  y: (box.minY + box.maxY) / 2,
});

export const boxAt = ({ x, y }: Point, { width, height }: Size): Box => ({
  minX: x,
  minY: y,
  maxX: x + width,
  maxY: y + height,
});

export const padded = (box: Box, by: number): Box => ({
  minX: box.minX - by,
  minY: box.minY - by,
  maxX: box.maxX + by,
  maxY: box.maxY + by,
});
