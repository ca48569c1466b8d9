import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { FoundOutline } from '@/types/outline.types';

import { getCyclic, getPerimeter } from '../contour/rings';
import { forEachCell } from '../raster/grid';
import type { Level } from '../raster/level';
import { toPicturePoint } from './field';
import { simplifyContour } from './simplifyContour';
import type { ObjectOptions } from './options';
import type { Blob, Segmentation } from './segmentObjects';

/** In cells. A ridge's cells may lie below the threshold, and must keep some width. */
const MIN_EDGE_OFFSET = 0.05;

/** Follows the boundary that starts above the cell `firstIndex`, with the object on its right. */
export function traceEdge(
  segmentation: Segmentation,
  firstIndex: number,
  visitedTops?: Set<number>,
): Point[] {
  const { crop, heights, labels, getThreshold } = segmentation;
  const { cells, width } = heights;
  const label = labels[firstIndex];
  const points: Point[] = [];
  let index = firstIndex;
  let [dx, dy] = [1, 0];
  do {
    if (dx === 1) visitedTops?.add(index);
    const outer = index - dx * width + dy;
    const crossing = (cells[index] - getThreshold(index)) / (cells[index] - cells[outer]);
    const isSlope = labels[outer] === 0 && cells[outer] < cells[index] && crossing < 1;
    const offset = isSlope ? Math.max(MIN_EDGE_OFFSET, crossing) : 0.5;
    const x = (index % width) + 0.5 + dy * offset;
    const y = Math.floor(index / width) + 0.5 - dx * offset;
    points.push(toPicturePoint(crop, { x, y }));
    const ahead = index + dy * width + dx;
    const aheadLeft = ahead - dx * width + dy;
    if (labels[ahead] !== label) [dx, dy] = [0 - dy, dx];
    else if (labels[aheadLeft] !== label) index = ahead;
    else [index, dx, dy] = [aheadLeft, dy, 0 - dx];
  } while (index !== firstIndex || dx !== 1);
  return points;
}

/** The share of the length of `contour` that lies on the picture's border. */
export function getBorderShare(level: Level, contour: Point[]): number {
  const [right, bottom] = [level.width * level.scale, level.height * level.scale];
  const length = contour.reduce((sum, point, index) => {
    const isOnBorder =
      Math.min(point.x, point.y, right - point.x, bottom - point.y) < level.scale / 2;
    return isOnBorder ? sum + distanceBetween(point, getCyclic(contour, index + 1)) : sum;
  }, 0);
  return length / getPerimeter(contour);
}

/** The clockwise contours of the holes in `blob`. */
function traceHoles(segmentation: Segmentation, blob: Blob): Point[][] {
  const { heights, labels } = segmentation;
  const visitedTops = new Set<number>();
  const contours: Point[][] = [];
  forEachCell(heights, blob, (index) => {
    const isTop = labels[index] === blob.label && labels[index - heights.width] !== blob.label;
    if (isTop && !visitedTops.has(index))
      contours.push(traceEdge(segmentation, index, visitedTops));
  });
  return contours.slice(1).map((contour) => contour.reverse());
}

/** Null if `blob` is too thin for a polygon. */
export function outlineBlob(
  segmentation: Segmentation,
  blob: Blob,
  { findsHoles, isBorderEdge }: ObjectOptions,
): FoundOutline | null {
  const contour = traceEdge(segmentation, blob.firstIndex);
  const corners = simplifyContour(contour, segmentation);
  if (corners.length < 3) return null;
  const holes = (findsHoles ? traceHoles(segmentation, blob) : [])
    .map((hole) => ({ corners: simplifyContour(hole, segmentation) }))
    .filter((hole) => hole.corners.length >= 3);
  return {
    corners,
    holes,
    isCutByBorder: !isBorderEdge && getBorderShare(segmentation.crop.level, contour) > 0,
  };
}
