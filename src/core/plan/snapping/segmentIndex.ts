import Flatbush from 'flatbush';

import { distanceBetween } from '@/core/geometry/vectors';
import type { Box, Point } from '@/types/geometry.types';
import type { PackedSegments } from '@/types/plan.types';

import { findNearestOnSegment, type Edge } from '../planeMath';

export interface NearbySegment {
  index: number;
  groupId: number;
  from: Point;
  to: Point;
  nearest: Point;
  distance: number;
}

/** The nearest `maxCount` segments within `radius` of `point`, nearest first. */
export type SegmentSearch = (point: Point, radius: number, maxCount: number) => NearbySegment[];

/** `x1, y1, x2, y2, groupId`. */
export const SEGMENT_STRIDE = 5;
/** Bounds a query's cost where the boxes of many long diagonal segments overlap. */
const MAX_CANDIDATES = 400;

/** Builds the R-tree, and returns it as bytes that can cross to another thread. */
export function packSegments(values: Float32Array): PackedSegments | null {
  if (values.length === 0) return null;
  const tree = new Flatbush(values.length / SEGMENT_STRIDE, 16, Float32Array);
  for (let offset = 0; offset < values.length; offset += SEGMENT_STRIDE) {
    tree.add(
      Math.min(values[offset], values[offset + 2]),
      Math.min(values[offset + 1], values[offset + 3]),
      Math.max(values[offset], values[offset + 2]),
      Math.max(values[offset + 1], values[offset + 3]),
    );
  }
  tree.finish();
  return { values: new Uint8Array(values.slice().buffer), tree: new Uint8Array(tree.data) };
}

function readSegment(values: Float32Array, index: number): Edge {
  const offset = index * SEGMENT_STRIDE;
  return {
    from: { x: values[offset], y: values[offset + 1] },
    to: { x: values[offset + 2], y: values[offset + 3] },
  };
}

/** Returns a search for the segments whose bounds meet `box`. */
export function createBoxSearch(packed: PackedSegments): (box: Box) => Edge[] {
  const values = new Float32Array(packed.values.buffer);
  const tree = Flatbush.from(packed.tree.buffer);
  return ({ minX, minY, maxX, maxY }) =>
    tree.search(minX, minY, maxX, maxY).map((index) => readSegment(values, index));
}

export function createSegmentSearch(packed: PackedSegments | null): SegmentSearch {
  if (!packed) return () => [];
  const values = new Float32Array(packed.values.buffer);
  const tree = Flatbush.from(packed.tree.buffer);
  return (point, radius, maxCount) => {
    const candidates = tree.neighbors(
      point.x,
      point.y,
      Math.min(MAX_CANDIDATES, 6 * maxCount),
      radius,
    );
    return candidates
      .map((index) => {
        const { from, to } = readSegment(values, index);
        const nearest = findNearestOnSegment(from, to, point);
        return {
          index,
          groupId: values[index * SEGMENT_STRIDE + 4],
          from,
          to,
          nearest,
          distance: distanceBetween(point, nearest),
        };
      })
      .filter(({ distance }) => distance <= radius)
      .sort((a, b) => a.distance - b.distance)
      .slice(0, maxCount);
  };
}
