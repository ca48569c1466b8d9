import { boxAround } from '@/core/geometry/boxes';
import { distanceBetween } from '@/core/geometry/vectors';
import { sumOf } from '@/core/results/statisticsOf';
import { POINTS_PER_STEP } from '@/core/steps';
import type { Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import type { PlanShape } from '../createPlan';
import { CELL_SIZE, getEdgeX } from './CellGrid';
import { NO_SHAPE, type LabelGrid } from './LabelGrid';
import { getPointAlong } from './polylines';

/** A point of a shape, with the approximate distance from it to the nearest outline. */
export interface Anchor extends Point {
  clearance: number;
}

const MAX_ANCHOR_COUNT = 40;
/** Among anchors of about equal clearance, as in a corridor, this prefers the central one. */
const CENTRALITY_WEIGHT = 0.05;
/** Anchors with less than this fraction of a shape's best clearance are not worth trying. */
const MIN_RELATIVE_CLEARANCE = 0.5;

/** A chamfer distance transform: each owned cell's distance, in cells, to an unowned one. */
function* measureDepths({ owners, columnCount, rowCount }: LabelGrid): Steps<Float32Array> {
  const depths = new Float32Array(owners.length);
  for (const step of [1, -1]) {
    for (let rowIndex = 1; rowIndex < rowCount - 1; rowIndex++) {
      const offset = rowIndex * columnCount + 1;
      let cell = step > 0 ? offset : owners.length - 1 - offset;
      for (let column = 1; column < columnCount - 1; column++, cell += step) {
        if (owners[cell] <= NO_SHAPE) continue;
        const previousRowCell = cell - step * columnCount;
        depths[cell] = Math.min(
          step > 0 ? Infinity : depths[cell],
          depths[cell - step] + 1,
          depths[previousRowCell] + 1,
          depths[previousRowCell - 1] + Math.SQRT2,
          depths[previousRowCell + 1] + Math.SQRT2,
        );
      }
      yield;
    }
  }
  return depths;
}

function selectBestAnchors(anchors: readonly Anchor[]): Anchor[] {
  const centroid = {
    x: sumOf(anchors, ({ x }) => x) / anchors.length,
    y: sumOf(anchors, ({ y }) => y) / anchors.length,
  };
  const getScore = (anchor: Anchor): number =>
    anchor.clearance - CENTRALITY_WEIGHT * distanceBetween(anchor, centroid);
  const scores = anchors.map(getScore);
  const best = anchors[scores.indexOf(scores.reduce((max, score) => Math.max(max, score)))];
  const stride = Math.ceil(anchors.length / MAX_ANCHOR_COUNT);
  const sample = anchors.filter((anchor, index) => index % stride === 0 || anchor === best);
  return sample.sort((a, b) => getScore(b) - getScore(a));
}

/** Returns, by shape number and best first, points where only that shape is seen. */
export function* findVisibleAnchors(grid: LabelGrid): Steps<Map<number, Anchor[]>> {
  const { owners } = grid;
  const depths = yield* measureDepths(grid);
  const maxDepths = new Map<number, number>();
  for (let cell = 0; cell < depths.length; cell++) {
    if (cell % POINTS_PER_STEP === 0) yield;
    const depth = depths[cell];
    if (depth > 0 && depth > (maxDepths.get(owners[cell]) ?? 0)) maxDepths.set(owners[cell], depth);
  }

  const anchorsByOwner = new Map<number, Anchor[]>();
  for (let cell = 0; cell < depths.length; cell++) {
    if (cell % POINTS_PER_STEP === 0) yield;
    const depth = depths[cell];
    const owner = owners[cell];
    if (depth === 0 || depth < (maxDepths.get(owner) ?? 0) * MIN_RELATIVE_CLEARANCE) continue;
    const { x, y } = grid.getCellCenter(cell);
    const anchors = anchorsByOwner.get(owner) ?? [];
    anchors.push({ x, y, clearance: (depth - 0.5) * CELL_SIZE });
    anchorsByOwner.set(owner, anchors);
  }
  for (const [owner, anchors] of anchorsByOwner) {
    anchorsByOwner.set(owner, selectBestAnchors(anchors));
    yield;
  }
  return anchorsByOwner;
}

/**
 * Returns a point of a shape of any size: the middle of the net area's widest horizontal span at
 * `fraction` of its height or, if it has no area there, the point at `fraction` of its outline.
 */
export function* findExactAnchor({ rings, outline }: PlanShape, fraction: number): Steps<Anchor> {
  const { minY, maxY } = boxAround(rings[0] ?? []);
  const y = minY + fraction * (maxY - minY);
  const crossings: number[] = [];
  for (const ring of rings) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      if (from.y > y !== to.y > y) crossings.push(getEdgeX(from, to, y));
      from = to;
    }
    yield;
  }
  crossings.sort((a, b) => a - b);

  let best: Anchor | null = null;
  for (let index = 0; index < crossings.length; index += 2) {
    const clearance = (crossings[index + 1] - crossings[index]) / 2;
    if (!best || clearance > best.clearance)
      best = { x: crossings[index] + clearance, y, clearance };
  }
  return best ?? { ...getPointAlong(outline, fraction).point, clearance: 0 };
}
