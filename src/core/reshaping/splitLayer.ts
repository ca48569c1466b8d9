import { focusedLayer, focusOn } from '@/core/drawing/editState';
import { multiply } from '@/core/geometry/vectors';
import { getOrCompute } from '@/core/measure/getOrCompute';
import type { LocalPlane } from '@/core/geometry/localPlane';
import type { Edit, EditState } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';
import type { PendingSplit, SplitSide } from '@/types/split.types';

import { replaceWithParts } from './replaceWithParts';
import { getInwardNormal, solveSplitLines, type SplitLine } from './splitLines';
import { cutIntoParts, type SplitPart } from './splitParts';
import { getSplitShape } from './splitShape';

const INITIAL_SPLIT: PendingSplit = { text: '', target: null, side: 'left' };

const INWARD_NORMALS = {
  left: { x: 1, y: 0 },
  top: { x: 0, y: 1 },
  right: { x: -1, y: 0 },
  bottom: { x: 0, y: -1 },
} as const satisfies Record<SplitSide, Point>;

export interface SplitPlan {
  plane: LocalPlane;
  lines: SplitLine[];
  /** Empty unless `lines` divide the shape. */
  parts: SplitPart[];
}

/** Points `normal` right or down, so that parts keep their order while a line is dragged. */
function toReadingOrder(normal: Point): Point {
  const dominant = Math.abs(normal.x) > Math.abs(normal.y) ? normal.x : normal.y;
  return multiply(normal, Math.sign(dominant));
}

function createSplitPlan(editState: EditState): SplitPlan {
  const { anchors, split = INITIAL_SPLIT } = editState.focus;
  const shape = getSplitShape(editState.sheet, focusedLayer(editState));
  const { plane, outline } = shape;
  const drawnLine: SplitLine | null =
    anchors.length === 2 ? [plane.project(anchors[0]), plane.project(anchors[1])] : null;
  const normal = drawnLine ? getInwardNormal(outline, drawnLine) : INWARD_NORMALS[split.side];
  if (split.target) {
    const lines = solveSplitLines(shape, normal, split.target);
    return { plane, lines, parts: cutIntoParts(shape, lines, normal) };
  }
  const lines = drawnLine ? [drawnLine] : [];
  return { plane, lines, parts: cutIntoParts(shape, lines, toReadingOrder(normal)) };
}

const splitPlans = new WeakMap<EditState, SplitPlan>();

/** Returns what the pending split would do to the focused layer. */
export const getSplitPlan = (editState: EditState): SplitPlan =>
  getOrCompute(splitPlans, editState, () => createSplitPlan(editState));

/** False also while the typed text is invalid, so that it is never silently ignored. */
export function canApplySplit(editState: EditState): boolean {
  const { split } = editState.focus;
  if (!split || (split.text.trim() !== '' && !split.target)) return false;
  return getSplitPlan(editState).parts.length > 0;
}

export const startSplit: Edit = (editState) => ({
  ...editState,
  focus: { ...focusOn(editState.focus.layerId), split: INITIAL_SPLIT },
});

/** Choosing a `side` discards the drawn line, which would otherwise give the direction. */
export const updateSplit =
  (changes: Partial<PendingSplit>): Edit =>
  ({ sheet, focus }) => ({
    sheet,
    focus: {
      ...focus,
      anchors: changes.side ? [] : focus.anchors,
      split: focus.split && { ...focus.split, ...changes },
    },
  });

export const applySplit: Edit = (editState, context) => {
  if (!canApplySplit(editState)) return editState;
  const { plane, parts } = getSplitPlan(editState);
  return replaceWithParts(focusedLayer(editState), plane, parts)(editState, context);
};
