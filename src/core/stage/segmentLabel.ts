import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

/** Labels closer than this would cover each other. */
const LABEL_SPACING = 40;
/** The distance from a segment to its label's centre, which keeps the bend handle visible. */
const LABEL_OFFSET = 17;

export interface LabelSpot extends Point {
  /** Degrees along the segment, turned so that text is never upside down. */
  angle: number;
  /** Screen points between the segment's ends. */
  room: number;
}

export function positionLabel(from: Point, middle: Point, to: Point): LabelSpot {
  const heading = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  // From −100° to 80°, so that a side that is almost upright always reads from bottom to top.
  const angle = ((heading + 460) % 180) - 100;
  const radians = (angle * Math.PI) / 180;
  return {
    x: middle.x + LABEL_OFFSET * Math.sin(radians),
    y: middle.y - LABEL_OFFSET * Math.cos(radians),
    angle,
    room: distanceBetween(from, to),
  };
}

/** Of spots that crowd each other, the earliest. */
export function spreadOut<Spot extends Point>(spots: readonly Spot[]): Spot[] {
  const kept: Spot[] = [];
  for (const spot of spots) {
    if (!kept.findLast((other) => distanceBetween(spot, other) < LABEL_SPACING)) kept.push(spot);
  }
  return kept;
}
