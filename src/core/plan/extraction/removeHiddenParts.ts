import { interpolatePoint } from '@/core/geometry/polygons';
import { add, distanceBetween, subtract } from '@/core/geometry/vectors';
import type { Pen, PlanGeometry, PlanSegments } from '@/types/plan.types';

import type { Edge } from '../planeMath';
import { findRegionCrossings, isInRegion } from './clipRegion';
import { createSegmentList } from './createSegmentList';
import type { Mask, MaskSearch } from './indexMasks';
import { isWhite } from './pens';

/** A part of a segment, as parameters in `[0, 1]`. */
type Interval = [start: number, end: number];

/** All in picture pixels. */
const EDGE_TOLERANCE = 0.15;
/** A shorter segment is kept or removed whole. */
const MIN_SPLIT_LENGTH = 2;
/** The background of a tag or of a dimension's text is narrower than this. */
const MIN_WIPEOUT_SIZE = 100;
/** A floor's fill often overlaps its walls, and a long wall's fill has a wipeout's bounding box. */
const MIN_WIPEOUT_DEPTH = 12;

/** A map of overlapping fills would take minutes. Past this count, the other segments stay whole. */
const MAX_VERTEX_TESTS = 200_000_000;
const BOX_VERTEX_COUNT = 4;

const getSegment = ({ coordinates }: PlanSegments, index: number): Edge => ({
  from: { x: coordinates[4 * index], y: coordinates[4 * index + 1] },
  to: { x: coordinates[4 * index + 2], y: coordinates[4 * index + 3] },
});

/** A large fill that precedes most of the page's `totalCount` segments is a floor instead. */
const isWipeout = ({ box, segmentCount }: Mask, totalCount: number): boolean =>
  segmentCount >= totalCount / 2 &&
  Math.min(box.maxX - box.minX, box.maxY - box.minY) >= MIN_WIPEOUT_SIZE;

/** An upper estimate: each mask cuts a segment, and each part is tested against every mask. */
function countVertexTests(masks: Mask[]): number {
  let vertexCount = BOX_VERTEX_COUNT * masks.length;
  for (const { polygons } of masks) {
    for (const rings of polygons) for (const ring of rings) vertexCount += ring.length;
  }
  return masks.length * vertexCount;
}

/** A part is hidden if `masks` cover it to `depth` on both sides, so a line along their edge is not. */
function findVisibleIntervals(masks: Mask[], { from, to }: Edge, depth: number): Interval[] {
  const length = distanceBetween(from, to);
  const factor = depth / length;
  const normal = { x: (from.y - to.y) * factor, y: (to.x - from.x) * factor };
  const cuts = [1];
  if (length >= MIN_SPLIT_LENGTH) {
    for (const mask of masks) cuts.push(...findRegionCrossings(mask, from, to));
    cuts.sort((a, b) => a - b);
  }

  const visible: Interval[] = [];
  let start = 0;
  for (const end of cuts) {
    if (end === start) continue;
    const middle = interpolatePoint(from, to, (start + end) / 2);
    const samples = [middle, add(middle, normal), subtract(middle, normal)];
    if (!samples.every((sample) => masks.some((mask) => isInRegion(mask, sample)))) {
      const last = visible.at(-1);
      if (last?.[1] === start) last[1] = end;
      else visible.push([start, end]);
    }
    start = end;
  }
  return visible;
}

/** Replaces each segment that has an entry in `intervalsByIndex` by those parts of it. */
function cutSegments(
  segments: PlanSegments,
  intervalsByIndex: Map<number, Interval[]>,
): PlanSegments {
  if (intervalsByIndex.size === 0) return segments;
  const list = createSegmentList();
  let nextIndex = 0;
  for (const [index, intervals] of intervalsByIndex) {
    list.addRange(segments, nextIndex, index);
    nextIndex = index + 1;
    const { from, to } = getSegment(segments, index);
    const penIndex = segments.penIndices[index];
    for (const [start, end] of intervals) {
      list.add(interpolatePoint(from, to, start), interpolatePoint(from, to, end), penIndex);
    }
  }
  list.addRange(segments, nextIndex, segments.penIndices.length);
  return list.build();
}

/**
 * `visible` loses every hidden part. The result's own segments lose only what lies deep under a
 * wipeout, because a wall continues under a tag.
 */
export function removeHiddenParts(
  segments: PlanSegments,
  pens: Pen[],
  searchMasks: MaskSearch,
): PlanSegments & Pick<PlanGeometry, 'visible'> {
  const isInvisible = pens.map(isWhite);
  const visibleIntervals = new Map<number, Interval[]>();
  const keptIntervals = new Map<number, Interval[]>();
  let vertexTestCount = 0;
  segments.penIndices.forEach((penIndex, index) => {
    if (isInvisible[penIndex] || vertexTestCount > MAX_VERTEX_TESTS) return;
    const segment = getSegment(segments, index);
    const { from, to } = segment;
    const box = {
      minX: Math.min(from.x, to.x),
      minY: Math.min(from.y, to.y),
      maxX: Math.max(from.x, to.x),
      maxY: Math.max(from.y, to.y),
    };
    const masks = searchMasks(box, index);
    if (masks.length === 0) return;
    vertexTestCount += countVertexTests(masks);
    const intervals = findVisibleIntervals(
      masks,
      segment,
      pens[penIndex].width / 2 + EDGE_TOLERANCE,
    );
    if (intervals[0]?.[0] === 0 && intervals[0][1] === 1) return;

    visibleIntervals.set(index, intervals);
    const wipeouts = masks.filter((mask) => isWipeout(mask, segments.penIndices.length));
    if (wipeouts.length > 0) {
      keptIntervals.set(index, findVisibleIntervals(wipeouts, segment, MIN_WIPEOUT_DEPTH));
    }
  });
  return {
    ...cutSegments(segments, keptIntervals),
    visible: cutSegments(segments, visibleIntervals),
  };
}
