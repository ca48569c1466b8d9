import type { Point, Size } from '@/types/geometry.types';

import { contrastBetween } from './colours';
import { boxAbout, forCellsIn, type Grid } from './grid';
import type { Level } from './pyramid';

export const TILE = 8;
/** Light changes by less than this from one tile to the next, and an edge by more. */
const GENTLE_CHANGE = 5;
/** In tiles: far enough to get clear of the text or the edge that a tap lands beside. */
const START_REACH = 3;

function tileColours(level: Level, frame: Point & Size): Grid<Int32Array> {
  const width = Math.ceil(frame.width / TILE);
  const height = Math.ceil(frame.height / TILE);
  const cells = new Int32Array(width * height).map((_, tile) => {
    const left = frame.x + (tile % width) * TILE;
    const top = frame.y + Math.floor(tile / width) * TILE;
    let outer = 0;
    let middle = 0;
    for (let y = top; y < top + TILE; y++) {
      const row = Math.min(y, level.height - 1) * level.width;
      for (let x = left; x < left + TILE; x++) {
        const colour = level.colours[row + Math.min(x, level.width - 1)];
        outer += colour & 0xff00ff;
        middle += colour & 0xff00;
      }
    }
    return ((outer / TILE ** 2) & 0xff00ff) | ((middle / TILE ** 2) & 0xff00);
  });
  return { cells, width, height };
}

/** Left, right, above and below. A tile on the rim stands in for its missing neighbour. */
function neighbours({ cells, width }: Grid<Int32Array>, tile: number): number[] {
  return [
    tile % width > 0 ? tile - 1 : tile,
    tile % width < width - 1 ? tile + 1 : tile,
    tile >= width ? tile - width : tile,
    tile + width < cells.length ? tile + width : tile,
  ];
}

/** The colour that the tapped surface would have in each tile, following the light across it. */
export function shadingOf(
  level: Level,
  frame: Point & Size,
  seed: Point,
  colour: number,
): Grid<Int32Array> {
  const tiles = tileColours(level, frame);
  const seen = tiles.cells;
  const expected = new Int32Array(seen.length).fill(-1);
  const reached: number[] = [];
  function reach(tile: number, shade: number): void {
    if (expected[tile] >= 0) return;
    expected[tile] = shade;
    reached.push(tile);
  }
  const isAlike = (a: number, b: number): boolean => contrastBetween(a, b) <= 2 * GENTLE_CHANGE;

  const start = { x: Math.floor(seed.x / TILE), y: Math.floor(seed.y / TILE) };
  forCellsIn(tiles, boxAbout(start, START_REACH), (tile) => reach(tile, colour));
  for (const tile of reached) {
    const around = neighbours(tiles, tile);
    const isEven =
      isAlike(seen[around[0]], seen[around[1]]) && isAlike(seen[around[2]], seen[around[3]]);
    if (isEven && isAlike(seen[tile], expected[tile])) expected[tile] = seen[tile];
    for (const next of around) if (isAlike(seen[next], expected[tile])) reach(next, expected[tile]);
  }
  // Every other tile takes the shade of the nearest one that was reached.
  for (const tile of reached)
    for (const next of neighbours(tiles, tile)) reach(next, expected[tile]);
  return { ...tiles, cells: expected };
}
