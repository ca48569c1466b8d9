import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

// All in screen points. A touch reports one move a frame, so a step's length is its speed.
const MAX_SLOW_STEP = 2.5;
/** More than a fingertip rolls as it lifts. */
const ESCAPE_DISTANCE = 3;
/** An escaped point still snaps when it is slid right back onto a target. */
const ESCAPED_SNAP_RADIUS = 1;
/** Snapping resumes this far from where the point escaped. */
const RESUME_DISTANCE = 24;

/** Takes each position of a point with its snap target, and says whether to ignore that target. */
export type SnapEscape = (point: Point, target: Point | null) => boolean;

/** A point escapes by sliding slowly away from its target. Slowing down towards one never does. */
export function createSnapEscape(): SnapEscape {
  let previous: { point: Point; target: Point | null } | null = null;
  let retreat = 0;
  let escapePoint: Point | null = null;

  return (point, target) => {
    if (previous?.target && distanceBetween(previous.point, point) <= MAX_SLOW_STEP) {
      const distanceBefore = distanceBetween(previous.point, previous.target);
      retreat = Math.max(0, retreat + distanceBetween(point, previous.target) - distanceBefore);
      if (retreat >= ESCAPE_DISTANCE || (!target && retreat > 0)) escapePoint ??= point;
    } else {
      retreat = 0;
    }
    previous = { point, target };

    if (escapePoint && distanceBetween(escapePoint, point) > RESUME_DISTANCE) escapePoint = null;
    return Boolean(escapePoint && target && distanceBetween(point, target) > ESCAPED_SNAP_RADIUS);
  };
}
