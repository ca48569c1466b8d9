import { findOutline } from '@/core/outline/findOutline';
import { findSimilar } from '@/core/outline/objects/findSimilar';
import { learnObjectModel } from '@/core/outline/objects/objectModel';
import { createPyramid } from '@/core/outline/pyramid';
import { DEFAULT_OUTLINE_SETTINGS, SENSITIVITY } from '@/core/outline/sensitivity';
import type { Point } from '@/types/geometry.types';
import type { OutlineQuery, OutlineSettings } from '@/types/outline.types';
import type { Raster } from '@/types/pixels.types';

import { computeArea } from './syntheticShapes';

/** Returns a function that outlines a tap on `raster`. Its `area` is NaN after a failure. */
export function createTapper(raster: Raster) {
  const pyramid = createPyramid(raster);
  return (
    seed: Point,
    sensitivity: number = SENSITIVITY.default,
    query: Partial<OutlineQuery> = {},
  ) => {
    const result = findOutline(pyramid, {
      ...DEFAULT_OUTLINE_SETTINGS,
      extent: 'whole',
      seed,
      sensitivity,
      ...query,
    });
    if (!result.ok) return { vertices: [], area: NaN, outline: null, failure: result.failure };
    const { outline } = result;
    return {
      vertices: outline.corners,
      area: computeArea(outline.corners),
      outline,
      failure: null,
    };
  };
}

/** Taps `seed`, then finds all like its outline. */
export function findAllLike(raster: Raster, seed: Point, settings: Partial<OutlineSettings> = {}) {
  const { extended } = createPyramid(raster);
  const model = learnObjectModel(extended, createTapper(raster)(seed).vertices)!;
  return findSimilar(extended, model, { ...DEFAULT_OUTLINE_SETTINGS, ...settings });
}

export const getRelativeError = (actual: number, expected: number): number =>
  Math.abs(actual / expected - 1);
