import type { Point, Size } from '@/types/geometry.types';

import { getContrast, minInt } from './colours';
import { forEachCell, getWindow, type Grid } from './grid';
import type { Level } from './level';

export const TILE_SIZE = 8;
/** Illumination changes by less than this between nearby tiles, and an edge by more. */
const MAX_GRADIENT = 10;
/** In tiles: far enough to clear the text or the edge beside a tap. */
const SEED_RADIUS = 3;
/** The largest error that noise causes in the seed colour. */
const SEED_TOLERANCE = 20;

/** The mean colour of a tile, sampled in a checkerboard pattern. */
function averageTile({ colours, width, height }: Level, left: number, top: number): number {
  let redBlue = 0;
  let green = 0;
  for (let y = top; y < top + TILE_SIZE; y++) {
    const rowStart = minInt(y, height - 1) * width;
    for (let x = left + (y & 1); x < left + TILE_SIZE; x += 2) {
      const colour = colours[rowStart + minInt(x, width - 1)];
      redBlue += colour & 0xff00ff;
      green += colour & 0xff00;
    }
  }
  const count = TILE_SIZE ** 2 / 2;
  return ((redBlue / count) & 0xff00ff) | ((green / count) & 0xff00);
}

function averageTiles(level: Level, crop: Point & Size): Grid<Int32Array> {
  const width = Math.ceil(crop.width / TILE_SIZE);
  const height = Math.ceil(crop.height / TILE_SIZE);
  const cells = new Int32Array(width * height).map((_, tile) =>
    averageTile(
      level,
      crop.x + (tile % width) * TILE_SIZE,
      crop.y + Math.floor(tile / width) * TILE_SIZE,
    ),
  );
  return { cells, width, height };
}

/** Left, right, above and below, clamped at the border. */
function listNeighbours({ cells, width }: Grid<Int32Array>, tile: number): number[] {
  return [
    tile % width > 0 ? tile - 1 : tile,
    tile % width < width - 1 ? tile + 1 : tile,
    tile >= width ? tile - width : tile,
    tile + width < cells.length ? tile + width : tile,
  ];
}

const isSimilar = (a: number, b: number): boolean => getContrast(a, b) <= MAX_GRADIENT;

/** The colour that the seed's surface would have in each tile of `crop`, under uneven light. */
export function estimateIllumination(
  level: Level,
  crop: Point & Size,
  seed: Point,
  seedColour: number,
): Grid<Int32Array> {
  const tiles = averageTiles(level, crop);
  const observed = tiles.cells;
  const expected = new Int32Array(observed.length).fill(-1);
  const queue: number[] = [];

  function enqueueTile(tile: number, colour: number): void {
    if (expected[tile] >= 0) return;
    expected[tile] = colour;
    queue.push(tile);
  }

  const seedTile = { x: Math.floor(seed.x / TILE_SIZE), y: Math.floor(seed.y / TILE_SIZE) };
  forEachCell(tiles, getWindow(seedTile, SEED_RADIUS), (tile) => enqueueTile(tile, seedColour));
  for (const tile of queue) {
    const neighbours = listNeighbours(tiles, tile);
    const isFlat =
      isSimilar(observed[neighbours[0]], observed[neighbours[1]]) &&
      isSimilar(observed[neighbours[2]], observed[neighbours[3]]);
    if (isFlat && getContrast(observed[tile], expected[tile]) <= SEED_TOLERANCE) {
      expected[tile] = observed[tile];
    }
    for (const neighbour of neighbours) {
      if (isSimilar(observed[neighbour], expected[tile])) enqueueTile(neighbour, expected[tile]);
    }
  }
  // Every remaining tile takes the colour of the nearest visited one.
  for (const tile of queue) {
    for (const neighbour of listNeighbours(tiles, tile)) enqueueTile(neighbour, expected[tile]);
  }
  return { ...tiles, cells: expected };
}
