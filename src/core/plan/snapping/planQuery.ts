import type { Point } from '@/types/geometry.types';
import type { SnapTarget } from '@/types/snap.types';

import type { NearbySegment, SegmentSearch } from './segmentIndex';

/** A snap query in picture pixels. */
export interface PlanQuery {
  point: Point;
  viewCenter: Point;
  neighbours: Point[];
  pixelsPerPoint: number;
  vertexRadius: number;
  edgeRadius: number;
  searchWalls: SegmentSearch;
  /** The page's lines within `radius` of `point`, nearest first. */
  findLines(radius: number): NearbySegment[];
}

export interface PlanTarget extends SnapTarget {
  position: Point;
}

export const toCornerTarget = (position: Point): PlanTarget => ({
  position,
  snappedTo: `plan:${position.x.toFixed(1)},${position.y.toFixed(1)}`,
});

export const toEdgeTarget = ({ nearest, from, to }: NearbySegment, id: string): PlanTarget => ({
  position: nearest,
  snappedTo: id,
  edge: [from, to],
});
