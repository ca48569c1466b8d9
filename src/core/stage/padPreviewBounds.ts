import type { Box, Size } from '@/types/geometry.types';

/** Screen points around the preview's edges for their length labels, markers and the snap mark. */
const BOUNDS_PADDING = 32;
/** The bounds are rounded outwards to this many points, so that they seldom change. */
const BOUNDS_STEP = 32;

/** Returns the part of `stage` that a preview of `content` needs, or null if it needs none. */
export function padPreviewBounds(content: Box, stage: Size): Box | null {
  const roundDown = (value: number): number =>
    Math.floor((value - BOUNDS_PADDING) / BOUNDS_STEP) * BOUNDS_STEP;
  const roundUp = (value: number): number =>
    Math.ceil((value + BOUNDS_PADDING) / BOUNDS_STEP) * BOUNDS_STEP;
  const bounds = {
    minX: Math.max(0, roundDown(content.minX)),
    minY: Math.max(0, roundDown(content.minY)),
    maxX: Math.min(Math.ceil(stage.width), roundUp(content.maxX)),
    maxY: Math.min(Math.ceil(stage.height), roundUp(content.maxY)),
  };
  return bounds.minX < bounds.maxX && bounds.minY < bounds.maxY ? bounds : null;
}
