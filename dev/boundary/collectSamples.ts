import { expandBox } from '@/core/geometry/boxes';
import { createPlanGrid, findMainAxis } from '@/core/plan/boundary/createPlanGrid';
import { CONTEXT_MARGIN, MAX_GROWTH } from '@/core/plan/boundary/fitBoundary';
import {
  getCell,
  getNextSide,
  getSideLength,
  type CellMask,
  type Grid,
} from '@/core/plan/boundary/grid';
import { createRingMask } from '@/core/plan/boundary/rasterize';
import { rasterizePlan } from '@/core/plan/boundary/rasterizePlan';
import { isCandidateSide } from '@/core/plan/boundary/scoreSides';
import { FEATURE_NAMES, readFeatures } from '@/core/plan/boundary/sideFeatures';
import { getFrameBox } from '@/core/plan/walls/axes';
import type { WallModel } from '@/core/plan/walls/buildWallModel';
import type { Point } from '@/types/geometry.types';

import type { Sample } from './fitTrees';
import type { Random } from './random';

/** In millimetres of the building. */
export interface TrueRoom {
  seed: Point;
  ring: Point[];
}

export interface Example {
  model: WallModel;
  room: TrueRoom;
}

/** A side this close to the labelled face may be the true one, so it gets no label. */
const LABEL_TOLERANCE = 30;
/** No other room ends this close behind a face, in the same direction. */
const MAX_NEGATIVE_DEPTH = 600;
/** One side is sampled in each such length. */
const SAMPLE_SPACINGS = { positive: 400, negative: 900 };
/** A room that leaks is searched in a larger window, so a few samples come from one. */
const EXTRA_MARGIN = { maxFactor: 2, exponent: 3 };

function labelSides(grid: Grid, mask: CellMask): Map<number, boolean> {
  const labels = new Map<number, boolean>();
  for (let side = 0; side < 4 * grid.cellCount; side++) {
    if (!mask[getCell(side)]) continue;
    let next = getNextSide(grid, side);
    if (mask[getCell(next)]) {
      const isBesideFace =
        grid.depths[next] < LABEL_TOLERANCE && !mask[getCell(getNextSide(grid, next))];
      if (!isBesideFace) labels.set(side, false);
      continue;
    }
    labels.set(side, true);
    let depth = grid.depths[next];
    while (depth < MAX_NEGATIVE_DEPTH && !mask[getCell(next)]) {
      if (depth > LABEL_TOLERANCE) labels.set(next, false);
      next = getNextSide(grid, next);
      depth += grid.depths[next];
    }
  }
  return labels;
}

/** The sides on, within and just behind the outline of `room`. Each weight is a length in metres. */
export function collectSamples({ model, room }: Example, random: Random): Sample[] {
  const { seed, ring } = room;
  const axis = findMainAxis(model, seed);
  const margin =
    (MAX_GROWTH + CONTEXT_MARGIN) *
    (1 + EXTRA_MARGIN.maxFactor * random() ** EXTRA_MARGIN.exponent);
  const window = { ...expandBox(getFrameBox(axis, ring), margin), axis };
  const grid = createPlanGrid(model, window, seed, []);
  const raster = rasterizePlan(grid, model);
  return [...labelSides(grid, createRingMask(grid, ring))].flatMap(([side, isPositive]) => {
    const spacing = isPositive ? SAMPLE_SPACINGS.positive : SAMPLE_SPACINGS.negative;
    if (random() * spacing >= getSideLength(grid, side) || !isCandidateSide(raster, side))
      return [];
    const features = readFeatures(raster, side, new Float32Array(FEATURE_NAMES.length));
    const length = Math.min(1000, Math.max(spacing, getSideLength(grid, side)));
    return { features, isPositive, weight: length / 1000 };
  });
}
