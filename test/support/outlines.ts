import { findOutline } from '@/core/outline/findOutline';
import { createPyramid } from '@/core/outline/pyramid';
import { SENSITIVITY } from '@/core/outline/sensitivity';
import type { Point } from '@/types/geometry.types';
import type { Raster } from '@/types/pixels.types';

import { computeArea } from './syntheticShapes';

/** Returns a function that outlines a tap on `raster`. Its `area` is NaN after a failure. */
export function createTapper(raster: Raster) {
  const pyramid = createPyramid(raster);
  return (tap: Point, sensitivity: number = SENSITIVITY.default) => {
    const outline = findOutline(pyramid, tap, sensitivity);
    return outline.ok
      ? { vertices: outline.corners, area: computeArea(outline.corners), failure: null }
      : { vertices: [], area: NaN, failure: outline.failure };
  };
}

export const getRelativeError = (actual: number, expected: number): number =>
  Math.abs(actual / expected - 1);
