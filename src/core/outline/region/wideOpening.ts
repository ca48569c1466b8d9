// Ray-casting tests that reject a patch before the costlier segmentation.
import { add, multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { getCyclic } from '../contour/rings';
import { getContrast } from '../raster/colours';
import { sampleRay, toPoint } from '../raster/grid';
import { toCell, type Level } from '../raster/level';
import type { Component } from '../raster/mask';
import { getPatchCrop, type Patch } from './patch';

const DIRECTIONS = Array.from({ length: 24 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 12),
  y: Math.sin((index * Math.PI) / 12),
}));
/** Offsets of consecutive rays that span 90°, which no gap does from a region's centre. */
const QUADRANT_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
/** Colours are compared over this many cells, so that uneven light does not count as an edge. */
const GRADIENT_SPAN = 8;
/** The cells of a region that its wall darkens. */
const WALL_BLUR_CELLS = 1;

/** True if the region leaves its patch through more than a gap. */
export function hasWideOpening(patch: Patch, threshold: number): boolean {
  const castRays = (origin: Point): { end: Point; reachesBorder: boolean }[] =>
    DIRECTIONS.map((direction) => {
      const samples = sampleRay(patch, origin, direction, Infinity);
      const hitIndex = samples.findIndex((contrast) => contrast > threshold);
      const length = hitIndex < 0 ? samples.length : hitIndex;
      return { end: add(origin, multiply(direction, length)), reachesBorder: hitIndex < 0 };
    });
  const ends = castRays(toPoint(patch, patch.seedIndex)).map(({ end }) => end);
  const rays = castRays(multiply(ends.reduce(add), 1 / ends.length));
  return rays.some((_, first) =>
    QUADRANT_OFFSETS.every((offset) => getCyclic(rays, first + offset).reachesBorder),
  );
}

/** True if a quadrant's worth of rays from `seed` leave its patch with no step over `maxStep`. */
export function exceedsPatch(level: Level, seed: Point, maxStep: number): boolean {
  const crop = getPatchCrop(level, seed);
  const origin = toCell(level, seed);
  function reachesBorder(direction: Point): boolean {
    const colours: number[] = [];
    for (let distance = 0; ; distance++) {
      const x = Math.round(origin.x + direction.x * distance);
      const y = Math.round(origin.y + direction.y * distance);
      if (x < crop.x || y < crop.y || x >= crop.x + crop.width || y >= crop.y + crop.height)
        return true;
      colours.push(level.colours[y * level.width + x]);
      const reference = colours[Math.max(0, distance - GRADIENT_SPAN)];
      if (getContrast(colours[distance], reference) > maxStep) return false;
    }
  }
  return DIRECTIONS.filter(reachesBorder).length >= QUADRANT_OFFSETS.length;
}

/** True if `level` has no step over `maxStep` on one straight path from `seed` to the region's box. */
export function hasClearPath(
  { component, patch }: { component: Component; patch: Patch },
  level: Level,
  seed: Point,
  maxStep: number,
): boolean {
  const { x, y } = toCell(level, seed);
  const [column, row] = [x - patch.origin.x, y - patch.origin.y];
  const start = y * level.width + x;
  return [
    [-1, column - component.minX],
    [1, component.maxX - column],
    [-level.width, row - component.minY],
    [level.width, component.maxY - row],
  ].some(([stride, length]) => {
    for (let distance = 1; distance < length - WALL_BLUR_CELLS; distance++) {
      const earlier = level.colours[start + stride * Math.max(0, distance - GRADIENT_SPAN)];
      if (getContrast(level.colours[start + stride * distance], earlier) > maxStep) return false;
    }
    return true;
  });
}
