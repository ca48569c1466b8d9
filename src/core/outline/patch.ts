import type { Point } from '@/types/geometry.types';

import { contrastBetween } from './colours';
import { boxAbout, forCellsIn, type Grid } from './grid';
import { COARSEST_EDGE, longEdge, type Level } from './pyramid';
import { shadingOf, TILE } from './shading';

const PATCH_EDGE = 448;

/** Where an outline starts from, in pixels, and the colour of the surface there. */
export interface Seed extends Point {
  colour: number;
}

/** The part of a level around a seed, as each cell's contrast with the seed's surface. */
export interface Patch extends Grid {
  /** The level's cell that is the patch's first. */
  origin: Point;
  cell: number;
  start: number;
}

const within = (value: number, most: number): number => Math.max(0, Math.min(most, value));

export const cellUnder = ({ width, height, cell }: Level, { x, y }: Point): Point => ({
  x: within(Math.floor(x / cell), width - 1),
  y: within(Math.floor(y / cell), height - 1),
});

export function patchAround(level: Level, seed: Seed): Patch {
  const edge = longEdge(level) <= COARSEST_EDGE ? COARSEST_EDGE : PATCH_EDGE;
  const width = Math.min(edge, level.width);
  const height = Math.min(edge, level.height);
  const tapped = cellUnder(level, seed);
  const origin = {
    x: within(tapped.x - edge / 2, level.width - width),
    y: within(tapped.y - edge / 2, level.height - height),
  };
  const centre = { x: tapped.x - origin.x, y: tapped.y - origin.y };
  const shading = shadingOf(level, { ...origin, width, height }, centre, seed.colour);

  const cells = new Uint8Array(width * height);
  const { colours } = level;
  const shades = shading.cells;
  for (let y = 0; y < height; y++) {
    const row = (origin.y + y) * level.width + origin.x;
    const tiles = Math.floor(y / TILE) * shading.width;
    for (let x = 0; x < width; x++) {
      cells[y * width + x] = contrastBetween(colours[row + x], shades[tiles + ((x / TILE) | 0)]);
    }
  }

  // The tapped cell itself may be a speck of noise.
  let start = centre.y * width + centre.x;
  forCellsIn({ width, height }, boxAbout(centre, 1), (at) => {
    if (cells[at] < cells[start]) start = at;
  });
  return { cells, width, height, origin, cell: level.cell, start };
}
