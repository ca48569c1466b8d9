import type { Field } from './field';

const BUCKET_COUNT = 2048;

export interface Basins {
  /** Each cell's basin, from 1. It is 0 for the frame and for cells at or below the floor. */
  labels: Int32Array;
  /** One more than the highest label. */
  labelCount: number;
  /** The indices of the labelled cells, highest first. */
  order: Int32Array;
}

/** Union-find with path halving. */
export function findRoot(parents: number[], label: number): number {
  let root = label;
  while (parents[root] !== root) root = parents[root] = parents[parents[root]];
  return root;
}

function sortDescending({ cells, width, height }: Field, floor: number): Int32Array {
  const indices = new Int32Array(cells.length);
  let count = 0;
  let max = floor;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      if (cells[index] <= floor) continue;
      indices[count++] = index;
      if (cells[index] > max) max = cells[index];
    }
  }
  const bucketsPerUnit = (BUCKET_COUNT - 1) / (max - floor);
  const offsets = new Int32Array(BUCKET_COUNT + 1);
  for (let at = 0; at < count; at++) {
    offsets[(((max - cells[indices[at]]) * bucketsPerUnit) | 0) + 1]++;
  }
  for (let bucket = 1; bucket < BUCKET_COUNT; bucket++) offsets[bucket] += offsets[bucket - 1];
  const order = new Int32Array(count);
  for (let at = 0; at < count; at++) {
    order[offsets[((max - cells[indices[at]]) * bucketsPerUnit) | 0]++] = indices[at];
  }
  return order;
}

/**
 * A watershed from the maxima of `field` down to `floor`. Two basins merge if their saddle is at
 * least `getMergeHeight` of the lower peak.
 */
export function findBasins(
  field: Field,
  floor: number,
  getMergeHeight: (peak: number) => number,
): Basins {
  const { cells, width } = field;
  const order = sortDescending(field, floor);
  const labels = new Int32Array(cells.length);
  const offsets = [-1, 1, -width, width];
  const parents = [0];
  const mergeHeights = [0];

  for (let rank = 0; rank < order.length; rank++) {
    const index = order[rank];
    let label = 0;
    let highest = -Infinity;
    for (let side = 0; side < 4; side++) {
      const neighbour = index + offsets[side];
      let other = labels[neighbour];
      if (other === 0) continue;
      if (other !== label) other = findRoot(parents, other);
      if (label !== 0 && other !== label) {
        // Labels are created in descending order of their peaks.
        const lower = Math.max(label, other);
        if (cells[index] >= mergeHeights[lower]) {
          label = other = parents[lower] = Math.min(label, other);
        }
      }
      if (cells[neighbour] > highest) {
        highest = cells[neighbour];
        label = other;
      }
    }
    if (label === 0) {
      label = parents.length;
      parents.push(label);
      mergeHeights.push(getMergeHeight(cells[index]));
    }
    labels[index] = label;
  }

  let labelCount = 0;
  const compactLabels = parents.map((parent, label) => (parent === label ? labelCount++ : 0));
  const finalLabels = parents.map((_, label) => compactLabels[findRoot(parents, label)]);
  for (let rank = 0; rank < order.length; rank++) {
    labels[order[rank]] = finalLabels[labels[order[rank]]];
  }
  return { labels, labelCount, order };
}
