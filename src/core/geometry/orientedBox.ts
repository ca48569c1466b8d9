import type { Box, Point } from '@/types/geometry.types';
import type { OrientedBox } from '@/types/measure.types';

import { boxesMeet } from './boxes';
import { boxAroundBoth } from './boxIndex';

export const toOrientedBox = (box: Box): OrientedBox => ({
  box,
  center: { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 },
  axis: { x: 1, y: 0 },
  halfLength: (box.maxX - box.minX) / 2,
  halfWidth: (box.maxY - box.minY) / 2,
});

/** `extent` is in the frame at `origin` whose x runs along `axis`. */
function createOrientedBox(box: Box, origin: Point, axis: Point, extent: Box): OrientedBox {
  const along = (extent.minX + extent.maxX) / 2;
  const across = (extent.minY + extent.maxY) / 2;
  return {
    box,
    center: {
      x: origin.x + along * axis.x - across * axis.y,
      y: origin.y + along * axis.y + across * axis.x,
    },
    axis,
    halfLength: extent.maxX - along,
    halfWidth: extent.maxY - across,
  };
}

function getPrincipalAxis(points: readonly Point[]): Point {
  const origin = points[0];
  let sumX = 0;
  let sumY = 0;
  let sumOfProducts = 0;
  let sumOfSquareDifferences = 0;
  for (let index = 1; index < points.length; index++) {
    const x = points[index].x - origin.x;
    const y = points[index].y - origin.y;
    sumX += x;
    sumY += y;
    sumOfProducts += x * y;
    sumOfSquareDifferences += x * x - y * y;
  }
  const covariance = sumOfProducts - (sumX * sumY) / points.length;
  const varianceDifference = sumOfSquareDifferences - (sumX * sumX - sumY * sumY) / points.length;
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

/** `box` bounds the shape, and no part of the shape is further than `margin` from the hull of `points`. */
export function fitOrientedBox(points: readonly Point[], box: Box, margin: number): OrientedBox {
  const origin = points[0];
  const axis = getPrincipalAxis(points);
  const extent = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  for (let index = 1; index < points.length; index++) {
    const x = points[index].x - origin.x;
    const y = points[index].y - origin.y;
    const along = x * axis.x + y * axis.y;
    const across = y * axis.x - x * axis.y;
    if (along < extent.minX) extent.minX = along;
    if (along > extent.maxX) extent.maxX = along;
    if (across < extent.minY) extent.minY = across;
    if (across > extent.maxY) extent.maxY = across;
  }
  const fitted = createOrientedBox(box, origin, axis, extent);
  fitted.halfLength += margin;
  fitted.halfWidth += margin;
  return fitted;
}

/** Returns a box around both, along the axis of the longer one. */
export function mergeOrientedBoxes(a: OrientedBox, b: OrientedBox): OrientedBox {
  if (a.halfLength < b.halfLength) return mergeOrientedBoxes(b, a);
  const { center, axis } = a;
  const cosine = Math.abs(axis.x * b.axis.x + axis.y * b.axis.y);
  const sine = Math.abs(axis.x * b.axis.y - axis.y * b.axis.x);
  const along = (b.center.x - center.x) * axis.x + (b.center.y - center.y) * axis.y;
  const across = (b.center.y - center.y) * axis.x - (b.center.x - center.x) * axis.y;
  const reachAlong = b.halfLength * cosine + b.halfWidth * sine;
  const reachAcross = b.halfLength * sine + b.halfWidth * cosine;
  return createOrientedBox(boxAroundBoth(a.box, b.box), center, axis, {
    minX: Math.min(-a.halfLength, along - reachAlong),
    minY: Math.min(-a.halfWidth, across - reachAcross),
    maxX: Math.max(a.halfLength, along + reachAlong),
    maxY: Math.max(a.halfWidth, across + reachAcross),
  });
}

/** False only if the shapes inside `a` and `b` are disjoint, by the separating axis theorem. */
export function mayOverlap(a: OrientedBox, b: OrientedBox): boolean {
  if (!boxesMeet(a.box, b.box)) return false;
  const x = b.center.x - a.center.x;
  const y = b.center.y - a.center.y;
  const cosine = Math.abs(a.axis.x * b.axis.x + a.axis.y * b.axis.y);
  const sine = Math.abs(a.axis.x * b.axis.y - a.axis.y * b.axis.x);
  return (
    Math.abs(y * a.axis.x - x * a.axis.y) <=
      a.halfWidth + b.halfLength * sine + b.halfWidth * cosine &&
    Math.abs(y * b.axis.x - x * b.axis.y) <=
      b.halfWidth + a.halfLength * sine + a.halfWidth * cosine
  );
}
