import { boxHolds } from '@/core/geometry/boxes';
import { segmentEnds, segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Point, Viewport } from '@/types/geometry.types';

export interface LabelSpot extends Point {
  /** Degrees along the segment, turned so that text is never upside down. */
  angle: number;
  /** Screen points between the segment's ends. */
  room: number;
}

/** Where a segment's length is written, or null if that spot is off screen. */
export function labelSpot(layer: Layer, index: number, viewport: Viewport): LabelSpot | null {
  const middle = viewport.toScreen(segmentMiddle(viewport.surface, layer, index));
  const { width, height } = viewport.size;
  if (!boxHolds({ minX: 0, minY: 0, maxX: width, maxY: height }, middle)) return null;
  const [from, to] = segmentEnds(layer, index).map(viewport.toScreen);
  return spotAlong(from, middle, to);
}

export function spotAlong(from: Point, middle: Point, to: Point): LabelSpot {
  const heading = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  // From −100° to 80°, so that a side that is almost upright always reads from bottom to top.
  return { ...middle, angle: ((heading + 460) % 180) - 100, room: distanceBetween(from, to) };
}
