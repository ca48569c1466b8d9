import type { Point } from '@/types/geometry.types';

import { listBorderIndices } from '../raster/grid';
import { toFieldIndex, type Crop, type Field } from './field';
import { addCell, createMoments, type Moments } from './moments';

const THRESHOLD_COUNT = 64;

const [UNVISITED, QUEUED, INSIDE, PICTURE_BORDER, WINDOW_BORDER] = [0, 1, 2, 3, 4];

/** The cells above a threshold that connect to the seed. */
export interface SeedComponent {
  moments: Moments;
  /** The cell sides on its boundary, without those on the picture's border. */
  edgeCount: number;
  /** Sums the gradient's square root, so that a weak stretch outweighs a strong one. */
  edgeStrengthSum: number;
  borderCount: number;
}

export interface ComponentSeries {
  /** By descending threshold, for as long as they stay inside the window. */
  components: SeedComponent[];
  /** The first `area` of these field indices are a component's cells. */
  order: Int32Array;
}

function createStates({ level, x, y, width }: Crop, field: Field): Uint8Array {
  const states = new Uint8Array(field.cells.length).fill(UNVISITED);
  for (const index of listBorderIndices(field)) {
    const column = x + (index % (width + 2)) - 1;
    const row = y + Math.floor(index / (width + 2)) - 1;
    const isInPicture = column >= 0 && row >= 0 && column < level.width && row < level.height;
    states[index] = isInPicture ? WINDOW_BORDER : PICTURE_BORDER;
  }
  return states;
}

/** A priority flood from `seed`, through the field of `crop`. */
export function floodFromSeed(crop: Crop, field: Field, seed: Point): ComponentSeries {
  const { cells, width } = field;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] < min) min = cells[index];
    if (cells[index] > max) max = cells[index];
  }
  const bucketsPerUnit = (THRESHOLD_COUNT - 1) / (max - min || 1);
  const states = createStates(crop, field);
  const offsets = [-1, 1, -width, width];
  // A bucket queue: one linked list of cells per threshold.
  const heads = new Int32Array(THRESHOLD_COUNT).fill(-1);
  const links = new Int32Array(cells.length);
  const order = new Int32Array(cells.length);
  const strengths = new Float32Array(cells.length);

  function enqueueCell(index: number, maxBucket: number): void {
    const dx = cells[index + 1] - cells[index - 1];
    const dy = cells[index + width] - cells[index - width];
    const bucket = Math.min(maxBucket, ((cells[index] - min) * bucketsPerUnit) | 0);
    strengths[index] = Math.sqrt(Math.sqrt(dx * dx + dy * dy));
    states[index] = QUEUED;
    links[index] = heads[bucket];
    heads[bucket] = index;
  }

  const components: SeedComponent[] = [];
  const moments = createMoments();
  const sums = { edgeCount: 0, edgeStrengthSum: 0, borderCount: 0 };
  enqueueCell(toFieldIndex(crop, seed), THRESHOLD_COUNT - 1);
  for (let bucket = THRESHOLD_COUNT - 1; bucket > 0; bucket--) {
    if (heads[bucket] < 0) continue;
    for (let index = heads[bucket]; index >= 0; index = heads[bucket]) {
      heads[bucket] = links[index];
      states[index] = INSIDE;
      order[moments.area] = index;
      addCell(moments, index % width, (index / width) | 0);
      for (let side = 0; side < 4; side++) {
        const neighbour = index + offsets[side];
        const state = states[neighbour];
        if (state === WINDOW_BORDER) return { components, order };
        if (state === PICTURE_BORDER) sums.borderCount++;
        else {
          if (state === UNVISITED) enqueueCell(neighbour, bucket);
          const sign = state === INSIDE ? -1 : 1;
          sums.edgeCount += sign;
          sums.edgeStrengthSum += (sign * (strengths[index] + strengths[neighbour])) / 2;
        }
      }
    }
    components.push({ ...sums, moments: { ...moments } });
  }
  return { components, order };
}
