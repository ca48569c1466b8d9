import { CHAMFER_UNIT, computeDistanceTransform } from '../raster/distanceTransform';
import { BACKGROUND, fillComponent, FILLED, FOREGROUND } from '../raster/mask';
import { findRoot } from './basins';
import { fitEllipse, getRadialOffset } from './moments';
import type { Partition } from './separateObjects';

/** In radii of the example. A stalk counts as much as a non-elliptical part of `evidenceWidth`. */
const STALK = { maxHalfWidth: 0.3, minLength: 1, evidenceWidth: 12 };
/** Length² ÷ area. */
const MIN_STALK_ELONGATION = 5;
/** How far an elliptical part's edge may stray from its ellipse. The two terms add up. */
const MAX_DEVIATION = { edgeWidths: 2, radii: 0.2 };

/** The long, thin stretches of foreground that an opening removes, each with one of its labels. */
function findStalks(
  { depths, labels, order }: Partition,
  radius: number,
): { label: number; length: number }[] {
  const maxDepth = STALK.maxHalfWidth * radius * CHAMFER_UNIT;
  const thin = { ...depths, cells: new Uint8Array(labels.length).fill(FOREGROUND) };
  for (let rank = 0; rank < order.length; rank++) {
    if (depths.cells[order[rank]] > maxDepth) thin.cells[order[rank]] = BACKGROUND;
  }
  const coreDistances = computeDistanceTransform(thin).cells;
  thin.cells.fill(BACKGROUND);
  for (let rank = 0; rank < order.length; rank++) {
    if (coreDistances[order[rank]] > maxDepth + CHAMFER_UNIT) thin.cells[order[rank]] = FOREGROUND;
  }
  const stalks = [];
  for (
    let index = thin.cells.indexOf(FOREGROUND);
    index >= 0;
    index = thin.cells.indexOf(FOREGROUND, index)
  ) {
    const { minX, minY, maxX, maxY, area } = fillComponent(thin, index, FILLED);
    const length = Math.hypot(maxX - minX, maxY - minY);
    if (length >= STALK.minLength * radius && length ** 2 >= MIN_STALK_ELONGATION * area)
      stalks.push({ label: labels[index], length });
  }
  return stalks;
}

/**
 * Undoes the separation, in place, of each connected group whose parts are mostly not ellipses.
 * Touching cells and seeds are ellipses, but lobes are not, and neither are leaflets with their
 * stalks. `edgeWidth` is the blur of the edges in cells, which limits how well a shape is known.
 */
export function rejoinLobes(partition: Partition, objectRadius: number, edgeWidth: number): void {
  const { labels, order, parts, junctions } = partition;
  if (junctions.length === 0) return;
  const { width } = partition.depths;
  const parents = parts.map((_, label) => label);
  for (const [a, b] of junctions.map((junction) => junction.labels)) {
    parents[findRoot(parents, a)] = findRoot(parents, b);
  }

  const ellipses = parts.map(({ moments }) => fitEllipse(moments));
  const deviations = new Float32Array(parts.length);
  for (let rank = 0; rank < order.length; rank++) {
    const index = order[rank];
    if (labels[index - 1] && labels[index + 1] && labels[index - width] && labels[index + width]) {
      continue;
    }
    const label = labels[index];
    const offset = getRadialOffset(ellipses[label], index % width, (index / width) | 0);
    deviations[label] = Math.max(deviations[label], Math.abs(offset));
  }

  // Per group, the area of its elliptical parts less that of the others.
  const balances = new Float64Array(parts.length);
  for (const label of new Set(junctions.flatMap((junction) => junction.labels))) {
    const { moments, radius } = parts[label];
    const isEllipse =
      deviations[label] <= MAX_DEVIATION.edgeWidths * edgeWidth + MAX_DEVIATION.radii * radius;
    balances[findRoot(parents, label)] += isEllipse ? moments.area : -moments.area;
  }
  for (const { label, length } of findStalks(partition, objectRadius)) {
    balances[findRoot(parents, label)] -= STALK.evidenceWidth * length * objectRadius;
  }
  const finalLabels = parents.map((_, label) => {
    const group = findRoot(parents, label);
    return balances[group] < 0 ? group : label;
  });
  for (let rank = 0; rank < order.length; rank++) {
    labels[order[rank]] = finalLabels[labels[order[rank]]];
  }
}
