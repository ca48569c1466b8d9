import { chainSteps, mapInSteps, scaleProgress } from '@/core/steps';
import type { Layer, LayerRole } from '@/types/drawing.types';
import type { Steps } from '@/types/tasks.types';
import type { Notation } from '@/types/units.types';

import type { Plan, PlanShape } from './createPlan';
import type { PlanView } from './frames';
import { placeDimensions } from './labels/dimensions';
import type { Label } from './labels/label';
import { LabelGrid } from './labels/LabelGrid';
import { createLabelMarks } from './labels/labelMarks';
import { createShapeLabeller } from './labels/shapeLabels';
import { createScaleBarMarks, createScaleRegionMarks } from './scaleBars';
import type { DrawingMark } from './marks';
import { createShapeMarks, toPageShape, type PageShape } from './shapeMarks';

export interface DrawingOptions {
  notation: Notation;
  /** Returns a #RRGGBB colour. By default, the layer's own. */
  getColor?: (layer: Layer) => string;
  /** Outlines are rounded to this many steps in a point. By default, 100. */
  stepsPerPoint?: number;
}

export interface Drawing {
  marks: DrawingMark[];
  labels: Label[];
  /** The shapes that have no space for a label of any kind. */
  unlabelledCount: number;
}

/** A leader can go in any direction, so it gives way to the dimensions of the larger shapes. */
function* placeLabels(
  grid: LabelGrid,
  shapes: readonly PageShape[],
  plan: Plan,
  notation: Notation,
): Steps<Label[]> {
  const labeller = yield* createShapeLabeller(grid, shapes, plan, notation);
  yield* labeller.placeNamesInside();
  const largeShapes = [...labeller.labels.keys()];
  const smallShapes = shapes.filter((shape) => !labeller.labels.has(shape));
  const dimensions = yield* placeDimensions(grid, largeShapes, plan, notation);
  yield* labeller.placeRemainingLabels();
  dimensions.push(...(yield* placeDimensions(grid, smallShapes, plan, notation)));
  return dimensions.concat(shapes.flatMap((shape) => labeller.labels.get(shape) ?? []));
}

/** Lays out the shapes, labels and scale bars that PDF, PNG and SVG all render. */
export function* drawPlan(plan: Plan, view: PlanView, options: DrawingOptions): Steps<Drawing> {
  const { notation, getColor = (layer) => layer.color, stepsPerPoint } = options;
  const marksByRole: Record<LayerRole, DrawingMark[]> = { area: [], cutout: [], ruler: [] };

  function* drawShape(planShape: PlanShape): Steps<PageShape> {
    const { layer } = planShape.row;
    const shape = yield* toPageShape(planShape, view, getColor(layer));
    marksByRole[layer.role].push(...(yield* createShapeMarks(shape, stepsPerPoint)));
    return shape;
  }

  const shapes = yield* scaleProgress(0, 0.6, chainSteps(plan.shapes, drawShape));
  const grid = new LabelGrid(view.area);
  yield* scaleProgress(0.6, 0.9, grid.addShapes(shapes));
  const regionMarks = createScaleRegionMarks(plan, view, notation, grid);
  const labels = yield* scaleProgress(0.9, 1, placeLabels(grid, shapes, plan, notation));
  const labelMarks = yield* mapInSteps(labels, createLabelMarks);
  return {
    marks: marksByRole.area.concat(
      marksByRole.cutout,
      marksByRole.ruler,
      regionMarks,
      labelMarks.flat(),
      createScaleBarMarks(plan, view, notation),
    ),
    labels,
    unlabelledCount: shapes.length - labels.filter(({ kind }) => kind !== 'length').length,
  };
}
