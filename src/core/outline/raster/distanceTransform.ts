import { minInt } from './colours';
import type { Grid } from './grid';
import { BACKGROUND } from './mask';

/** The 5-7 chamfer metric: a straight step costs 5 and a diagonal step 7. */
export const CHAMFER_UNIT = 5;
const CHAMFER_DIAGONAL = 7;
const MAX_DISTANCE = 0xffff;

export type DistanceMap = Grid<Uint16Array>;

function runChamferPass({ cells, width, height }: DistanceMap, direction: 1 | -1): void {
  const rowStep = direction * width;
  let index = direction > 0 ? 0 : cells.length - 1;
  for (let row = 0; row < height; row++) {
    // A sliding window over the visited neighbours, named as in the forward pass.
    let left = MAX_DISTANCE;
    let aboveLeft = MAX_DISTANCE;
    let above = row > 0 ? cells[index - rowStep] : MAX_DISTANCE;
    for (let column = 0; column < width; column++, index += direction) {
      const aboveRight =
        row > 0 && column < width - 1 ? cells[index - rowStep + direction] : MAX_DISTANCE;
      let distance = cells[index];
      if (distance > 0) {
        distance = minInt(distance, minInt(aboveLeft, aboveRight) + CHAMFER_DIAGONAL);
        distance = minInt(minInt(distance, above + CHAMFER_UNIT), left + CHAMFER_UNIT);
        cells[index] = distance;
      }
      left = distance;
      aboveLeft = above;
      above = aboveRight;
    }
  }
}

/** Each cell's chamfer distance to the nearest background cell. */
export function computeDistanceTransform({ cells: mask, width, height }: Grid): DistanceMap {
  const maxDistance = CHAMFER_UNIT * (width + height);
  const cells = new Uint16Array(mask.length);
  for (let index = 0; index < cells.length; index++) {
    cells[index] = mask[index] === BACKGROUND ? 0 : maxDistance;
  }
  const distances = { cells, width, height };
  runChamferPass(distances, 1);
  runChamferPass(distances, -1);
  return distances;
}

/** Counting sort of the foreground cells' indices, by descending distance. */
export function sortByDistance({ cells, width, height }: DistanceMap): Int32Array {
  const offsets = new Int32Array(CHAMFER_UNIT * (width + height) + 1);
  for (let index = 0; index < cells.length; index++) offsets[cells[index]]++;
  let total = 0;
  for (let distance = offsets.length - 1; distance > 0; distance--) {
    total += offsets[distance];
    offsets[distance] = total - offsets[distance];
  }
  const sorted = new Int32Array(total);
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] > 0) sorted[offsets[cells[index]]++] = index;
  }
  return sorted;
}
