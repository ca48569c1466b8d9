import { add, multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { getCyclic } from '../contour/rings';
import { sampleRay, toPoint } from '../raster/grid';
import type { Patch } from './patch';

const DIRECTIONS = Array.from({ length: 24 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 12),
  y: Math.sin((index * Math.PI) / 12),
}));
/** Offsets of consecutive rays that span 90°, which no gap does from a region's centre. */
const QUADRANT_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** A ray-casting shortcut: true if the region leaves its patch through more than a gap. */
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
