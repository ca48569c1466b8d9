import { boxAround } from '@/core/geometry/boxes';
import { boxAroundBoth, boxInBoth } from '@/core/geometry/boxIndex';
import { sizeOfPicture } from '@/core/stage/sheetView';
import { palette, shapeStyle } from '@/theme';
import type { Box, Point } from '@/types/geometry.types';
import type { Mark, PathMark, PaintScene } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import { printable } from '../wording';
import { boxAt, longSide, padded, sizeOf, type Easel } from './frames';
import { createLabelMarks } from './labelMarks';
import { linePath, pathThrough } from './marks';
import type { Plan, PlanShape } from './planOf';
import { createScaleRegionMarks, scaleBars } from './scaleBars';

/** A drawing that stands alone is lettered as if its long side were this many points. */
const DRAWING_POINTS = 600;

export function easelFor(frame: Box, scale: number, corner: Point = { x: 0, y: 0 }): Easel {
  const { width, height } = sizeOf(frame);
  return {
    area: boxAt(corner, { width: width * scale, height: height * scale }),
    scale,
    point: (longSide(frame) * scale) / DRAWING_POINTS,
    toScene: ({ x, y }) => ({
      x: corner.x + (x - frame.minX) * scale,
      y: corner.y + (y - frame.minY) * scale,
    }),
  };
}

export const frameOfShapes = ({ box }: Plan, margin = 0.1): Box =>
  padded(box, longSide(box) * margin);

/** The shapes, and as much of the picture as lies within `reach` times their size of them. */
export function frameWithPicture(plan: Plan, reach = Infinity): Box {
  if (plan.sheet.source !== 'image') return frameOfShapes(plan);
  const picture = boxAt({ x: 0, y: 0 }, sizeOfPicture(plan.sheet.image));
  if (plan.shapes.length === 0) return picture;
  return boxInBoth(boxAroundBoth(picture, plan.box), frameOfShapes(plan, reach));
}

/** Map imagery is never exported. */
export function pictureOn({ toScene, scale }: Easel, { sheet }: Plan): PaintScene['picture'] {
  if (sheet.source !== 'image') return null;
  const { localUri, widthPx, heightPx } = sheet.image;
  return { localUri, ...toScene({ x: 0, y: 0 }), width: widthPx * scale, height: heightPx * scale };
}

/** A layer's outline carries its name. */
export type DrawingMark = Mark & { title?: string };

// In points.
const OUTLINE_WIDTH = 1.4;
const HATCH_GAP = 7;

function hatchPath({ minX, minY, maxX, maxY }: Box, gap: number): string {
  const rise = maxY - minY;
  // On one grid for the whole sheet, so that the lines of overlapping cut-outs coincide.
  const first = Math.ceil((minX + minY) / gap) * gap - minY;
  return Array.from({ length: Math.ceil((maxX - minX + rise) / gap) }, (_, index) => {
    const x = first + index * gap;
    return linePath({ x, y: minY }, { x: x - rise, y: maxY });
  }).join('');
}

function shapeMarks({ row: { layer }, points }: PlanShape, easel: Easel, steps: number) {
  const placed = points.map(easel.toScene);
  const d = pathThrough(placed, layer.closed, steps);
  const outline: PathMark & DrawingMark = {
    kind: 'path',
    d,
    title: printable(layer.name),
    stroke: layer.color,
    strokeWidth: OUTLINE_WIDTH * easel.point,
  };
  if (!layer.closed) return [outline];
  if (layer.role !== 'cutout') {
    return [{ ...outline, fill: layer.color, fillOpacity: shapeStyle.fillOpacity }];
  }
  const hatch: PathMark = {
    kind: 'path',
    d: hatchPath(boxAround(placed), HATCH_GAP * easel.point),
    clip: d,
    stroke: palette.navy,
    strokeWidth: 0.4 * easel.point,
  };
  return [{ ...outline, fill: palette.white, fillOpacity: 0.5 }, hatch];
}

const PAINTING_ORDER = ['area', 'cutout', 'ruler'] as const;

/** The marked-up drawing that PDF, PNG and SVG all render. Outlines keep `steps` to a unit. */
export function markUp(plan: Plan, easel: Easel, notation: Notation, steps = 10): DrawingMark[] {
  const shapes = PAINTING_ORDER.flatMap((role) =>
    plan.shapes.filter(({ row }) => row.layer.role === role),
  );
  return [
    ...shapes.flatMap((shape) => shapeMarks(shape, easel, steps)),
    ...createScaleRegionMarks(plan, easel, notation),
    ...createLabelMarks(plan, easel, notation),
    ...scaleBars(plan, easel, notation),
  ];
}
