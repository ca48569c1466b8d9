import { add, multiply } from '@/core/geometry/vectors';
import type { Box, Point } from '@/types/geometry.types';

import { removeNotches, removeProtrusions } from '../contour/pruneLoops';
import { traceContour } from '../contour/traceContour';
import { containsBoxStrictly } from '../raster/grid';
import type { Level } from '../raster/level';
import { createMask, type Component } from '../raster/mask';
import { classifyBoundary, type Boundary } from './boundary';
import type { Enclosure } from './closeGaps';
import { createEncloser } from './createEncloser';
import { getMaxLabelHeight, removeLabels } from './labels';
import type { Patch } from './patch';
import { hasWideOpening } from './wideOpening';

/** A region with a step edge has no doors, so it splits only at a much narrower neck. */
const MIN_WIDENING = { stroked: 1.2, solid: 4 };
/** In radii of the region's largest inscribed circle. */
const MAX_NOTCH_WIDTH = { stroked: 0.2, solid: 0.03 };
const NOTCH_PADDING_CELLS = 3;
/** As a fraction of the picture's width and height. */
const MIN_PAGE_FRAME = 0.7;

export interface Region extends Boundary {
  patch: Patch;
  threshold: number;
  /** In the patch's cells. */
  component: Component;
  /** Clockwise, in picture pixels, accurate to about one cell. */
  contour: Point[];
}

/** True if the region has leaked out of a drawing and is bounded only by the page frame. */
const fillsPageFrame = (region: Box, drawings: readonly Box[], level: Level): boolean =>
  region.maxX - region.minX > MIN_PAGE_FRAME * level.width &&
  region.maxY - region.minY > MIN_PAGE_FRAME * level.height &&
  drawings.some((drawing) => containsBoxStrictly(region, drawing));

function tracePrunedContour(
  enclosure: Enclosure,
  isStroked: boolean,
  maxGapRatio: number,
): Point[] {
  const { centre, radius } = enclosure;
  const traced = traceContour(enclosure);
  return removeNotches(
    isStroked ? removeProtrusions(traced, centre, 2 * radius * maxGapRatio) : traced,
    NOTCH_PADDING_CELLS + radius * MAX_NOTCH_WIDTH[isStroked ? 'stroked' : 'solid'],
  );
}

/** The enclosed region around the patch's seed, or null if it leaks out of the patch. */
export function segmentRegion(
  patch: Patch,
  threshold: number,
  maxGapRatio: number,
  maxLabelHeight = getMaxLabelHeight(patch.level),
): Region | null {
  if (hasWideOpening(patch, threshold)) return null;
  const { seedIndex, origin, level } = patch;
  const mask = createMask(patch, threshold);
  const drawings = removeLabels(mask, seedIndex, maxLabelHeight);
  const encloseSeed = createEncloser(mask, seedIndex);

  const initial = encloseSeed({ maxGapRatio, minWidening: MIN_WIDENING.stroked });
  if (!initial) return null;
  const boundary = classifyBoundary(patch, traceContour(initial), threshold, initial.radius);
  const { isStroked } = boundary;
  const enclosure =
    isStroked || !initial.hasGaps
      ? initial
      : encloseSeed({ maxGapRatio, minWidening: MIN_WIDENING.solid });
  if (!enclosure || (isStroked && fillsPageFrame(enclosure.component, drawings, level)))
    return null;

  const contour = tracePrunedContour(enclosure, isStroked, maxGapRatio).map((point) =>
    multiply(add(point, origin), level.scale),
  );
  return { ...boundary, patch, threshold, component: enclosure.component, contour };
}
