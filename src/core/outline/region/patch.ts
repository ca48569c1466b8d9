import { subtract } from '@/core/geometry/vectors';
import type { Point, Size } from '@/types/geometry.types';

import { MAX_COARSEST_EDGE } from '../pyramid';
import { getQuantile } from '../quantile';
import { computeContrastMap } from '../raster/contrastMap';
import { forEachCell, getWindow, type Grid } from '../raster/grid';
import { estimateIllumination } from '../raster/illumination';
import { clampIndex, getLongEdge, toCell, type Level } from '../raster/level';

const PATCH_EDGE = 448;
/** The small window fits inside a small cell, and the large one extends past a label. */
const NOISE_RADII = [6, 16];
/** The peak contrast of noise, in multiples of its lower quartile. */
const NOISE_PEAK_FACTOR = 4;

/** The picture point that a region grows from, and the surface colour there. */
export interface Seed extends Point {
  colour: number;
}

/** A crop of a level around a seed, holding each cell's contrast with the seed's surface. */
export interface Patch extends Grid {
  /** The patch's offset within `level`. */
  origin: Point;
  level: Level;
  seedIndex: number;
  /** The lowest threshold that exceeds the noise around the seed. */
  noiseFloor: number;
}

/** The cells of `level` that the patch around `point` covers. */
export function getPatchCrop(level: Level, point: Point): Point & Size {
  const edge = getLongEdge(level) <= MAX_COARSEST_EDGE ? MAX_COARSEST_EDGE : PATCH_EDGE;
  const width = Math.min(edge, level.width);
  const height = Math.min(edge, level.height);
  const { x, y } = toCell(level, point);
  return {
    x: clampIndex(x - edge / 2, level.width - width),
    y: clampIndex(y - edge / 2, level.height - height),
    width,
    height,
  };
}

export function extractPatch(level: Level, seed: Seed): Patch {
  const crop = getPatchCrop(level, seed);
  const { x, y, ...size } = crop;
  const origin = { x, y };
  const centre = subtract(toCell(level, seed), origin);
  const illumination = estimateIllumination(level, crop, centre, seed.colour);
  const cells = computeContrastMap(level, crop, illumination);

  // The tapped cell itself may be a noise outlier.
  let seedIndex = centre.y * size.width + centre.x;
  forEachCell(size, getWindow(centre, 1), (index) => {
    if (cells[index] < cells[seedIndex]) seedIndex = index;
  });
  const quartiles = NOISE_RADII.map((radius) => {
    const samples: number[] = [];
    forEachCell(size, getWindow(centre, radius), (index) => samples.push(cells[index]));
    return getQuantile(samples, 0.25);
  });
  const noiseFloor = NOISE_PEAK_FACTOR * Math.min(...quartiles);
  return { cells, ...size, origin, level, seedIndex, noiseFloor };
}
