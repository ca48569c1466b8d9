import { chainSteps, scaleProgress } from '@/core/steps';
import type { Steps } from '@/types/tasks.types';

import { getShapesFrame, type Plan, type PlanShape } from '../createPlan';
import { boxAt, fitPlanView, sizeOf } from '../frames';
import { toPageShape } from '../shapeMarks';
import { findExactAnchor, findVisibleAnchors, type Anchor } from './anchors';
import { LabelGrid } from './LabelGrid';

const GRID_BOUNDS = boxAt({ x: 0, y: 0 }, { width: 500, height: 500 });

/** Returns a label position for each shape, in plan units, for a drawing that can be zoomed. */
export function* findPlanAnchors(plan: Plan): Steps<Anchor[]> {
  const view = fitPlanView(getShapesFrame(plan), GRID_BOUNDS);
  const { frame, scale } = view;
  const grid = new LabelGrid(view.area);
  const projecting = chainSteps(plan.shapes, (shape) => toPageShape(shape, view));
  const pageShapes = yield* scaleProgress(0, 0.3, projecting);
  yield* scaleProgress(0.3, 0.8, grid.addShapes(pageShapes));
  const visibleAnchors = yield* findVisibleAnchors(grid);

  function* findAnchor(shape: PlanShape): Steps<Anchor> {
    const best = visibleAnchors.get(shape.number)?.[0];
    if (best) {
      const clearance = best.clearance / scale;
      return { x: frame.minX + best.x / scale, y: frame.minY + best.y / scale, clearance };
    }
    const { x, y, clearance } = yield* findExactAnchor(shape, 0.5);
    return { x, y, clearance: Math.min(clearance, sizeOf(shape.box).height / 2) };
  }

  return yield* scaleProgress(0.8, 1, chainSteps(plan.shapes, findAnchor));
}
