import type { Box, Point, Size } from '@/types/geometry.types';

/** Where and how large a plan is drawn on a page, which is measured in points. */
export interface PlanView {
  /** The part of the plan that is shown. */
  frame: Box;
  /** `frame` on the page. The scale bars go under it. */
  area: Box;
  /** Points per plan unit. */
  scale: number;
  toPage(point: Point): Point;
}

export const sizeOf = (box: Box): Size => ({
  width: box.maxX - box.minX,
  height: box.maxY - box.minY,
});

export const boxAt = ({ x, y }: Point, { width, height }: Size): Box => ({
  minX: x,
  minY: y,
  maxX: x + width,
  maxY: y + height,
});

export const getBoxCorners = ({ minX, minY, maxX, maxY }: Box): Point[] => [
  { x: minX, y: minY },
  { x: maxX, y: minY },
  { x: maxX, y: maxY },
  { x: minX, y: maxY },
];

/** Centres `content` in a view that has the width of `bounds`, and at most its height. */
export function fitPlanView(content: Box, bounds: Box): PlanView {
  const { width, height } = sizeOf(content);
  const maxSize = sizeOf(bounds);
  const scale = Math.min(maxSize.width / width, maxSize.height / height);
  const margin = (maxSize.width / scale - width) / 2;
  const frame = { ...content, minX: content.minX - margin, maxX: content.maxX + margin };
  return {
    frame,
    area: { ...bounds, maxY: bounds.minY + height * scale },
    scale,
    toPage: ({ x, y }) => ({
      x: bounds.minX + (x - frame.minX) * scale,
      y: bounds.minY + (y - frame.minY) * scale,
    }),
  };
}
