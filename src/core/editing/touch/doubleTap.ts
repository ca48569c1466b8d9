import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

/** Android's `ViewConfiguration` default, from one release to the next press. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
/** In screen points. */
const DOUBLE_TAP_SLOP = 12;

export interface TimedTouch {
  point: Point;
  timeMs: number;
}

export const isDoubleTap = (release: TimedTouch, press: TimedTouch): boolean =>
  press.timeMs - release.timeMs <= DOUBLE_TAP_TIMEOUT_MS &&
  distanceBetween(release.point, press.point) <= DOUBLE_TAP_SLOP;
