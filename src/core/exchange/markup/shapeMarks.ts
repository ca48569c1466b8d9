import { boxAround, getBoxExtent } from '@/core/geometry/boxes';
import { mapInSteps, POINTS_PER_STEP } from '@/core/steps';
import { palette, shapeStyle } from '@/theme';
import type { Box, Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import { printable } from '../wording';
import type { PlanShape } from './createPlan';
import { getBoxCorners, type PlanView } from './frames';
import { formatPathInSteps, pathThrough, type DrawingMark } from './marks';

/** A shape in the page's points. */
export interface PageShape extends PlanShape {
  color: string;
}

// In points.
const MAX_OUTLINE_WIDTH = 1.4;
const MIN_OUTLINE_WIDTH = 0.4;
const HATCH_GAP = 7;
const HATCH_WIDTH = 0.4;

/** As a fraction of a shape's long side, so that a tiny shape does not become a dot. */
const RELATIVE_OUTLINE_WIDTH = 0.1;
const CUTOUT_FILL_OPACITY = 0.5;

export function* toPageShape(
  shape: PlanShape,
  { toPage }: PlanView,
  color = shape.row.layer.color,
): Steps<PageShape> {
  const outline = yield* mapInSteps(shape.outline, toPage, POINTS_PER_STEP);
  const rings: Point[][] = [];
  for (const ring of shape.rings) {
    if (rings.length > 0) yield;
    rings.push(ring === shape.outline ? outline : yield* mapInSteps(ring, toPage, POINTS_PER_STEP));
  }
  return {
    number: shape.number,
    row: shape.row,
    outline,
    rings,
    box: boxAround(getBoxCorners(shape.box).map(toPage)),
    project: (position) => toPage(shape.project(position)),
    color,
  };
}

function createHatchPath({ minX, minY, maxX, maxY }: Box): string {
  const rise = maxY - minY;
  // On one grid for the whole sheet, so that the lines of overlapping cut-outs coincide.
  const firstX = Math.ceil((minX + minY) / HATCH_GAP) * HATCH_GAP - minY;
  return Array.from({ length: Math.ceil((maxX - minX + rise) / HATCH_GAP) }, (_, index) => {
    const top = { x: firstX + index * HATCH_GAP, y: minY };
    return pathThrough([top, { x: top.x - rise, y: maxY }], false);
  }).join('');
}

/** Strokes the drawn outline, and fills the net area. */
export function* createShapeMarks(shape: PageShape, stepsPerPoint?: number): Steps<DrawingMark[]> {
  const { row, outline, rings, box, color } = shape;
  const d = yield* formatPathInSteps([outline], row.layer.closed, stepsPerPoint);
  const relativeWidth = getBoxExtent(box) * RELATIVE_OUTLINE_WIDTH;
  const stroke: DrawingMark = {
    kind: 'path',
    d,
    title: printable(row.layer.name),
    stroke: color,
    strokeWidth: Math.min(MAX_OUTLINE_WIDTH, Math.max(MIN_OUTLINE_WIDTH, relativeWidth)),
  };
  if (rings.length === 0) return [stroke];

  if (row.layer.role === 'cutout') {
    const cutout = { ...stroke, fill: palette.white, fillOpacity: CUTOUT_FILL_OPACITY };
    if (getBoxExtent(box) < HATCH_GAP) return [cutout];
    const hatchStyle = { stroke: palette.navy, strokeWidth: HATCH_WIDTH };
    return [cutout, { kind: 'path', d: createHatchPath(box), clip: d, ...hatchStyle }];
  }

  const fillStyle = { fill: color, fillOpacity: shapeStyle.fillOpacity };
  if (rings[0] === outline) return [{ ...stroke, ...fillStyle }];
  const netPath = yield* formatPathInSteps(rings, true, stepsPerPoint);
  return [{ kind: 'path', d: netPath, ...fillStyle }, stroke];
}
