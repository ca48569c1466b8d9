import { describeLayer } from '@/core/drawing/describeLayer';
import { printable } from '@/core/exchange/wording';
import { getBoxExtent } from '@/core/geometry/boxes';
import { formatArea } from '@/core/units/format';
import type { Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';
import type { Notation } from '@/types/units.types';

import type { Plan, PlanShape } from '../createPlan';
import { sizeOf } from '../frames';
import { roughWidth, wrapText } from '../marks';
import type { PageShape } from '../shapeMarks';
import { findVisibleAnchors } from './anchors';
import {
  createTextBlock,
  placeTextBlock,
  type Label,
  type LabelVariant,
  type TextBlock,
} from './label';
import type { LabelGrid } from './LabelGrid';
import { findLeaderAnchors, placeWithLeader } from './leaders';

// In points.
const LARGE_FONT_SIZE = 9;
const SMALL_FONT_SIZE = 7;
const NUMBER_FONT_SIZE = 6.5;
const MAX_LINE_WIDTH = 130;
const MAX_LEADER_LINE_WIDTH = 70;
/** In a crowded drawing, only a shape of this size gets a leader. */
const MIN_PROMINENT_SIZE = 30;

const MAX_LEADER_COUNT = 100;
/** With more leaders than this, they lead to numbers. */
const MAX_NAMED_LEADER_COUNT = 24;
const UPWARDS = -Math.PI / 2;

/** Returns the area or length that goes with a shape's name, or null if it has none. */
export function formatShapeFigure(
  { row }: PlanShape,
  plan: Plan,
  notation: Notation,
): string | null {
  const { layer } = row;
  const isMeasured = plan.metresPerUnit !== null && (layer.closed || layer.role === 'ruler');
  if (!isMeasured) return null;
  const { leadingUnit, decimalMark } = notation;
  const figure = describeLayer(layer, row, notation);
  return row.surface > row.net
    ? `${figure}, surface ${formatArea(row.surface, leadingUnit, decimalMark)}`
    : figure;
}

/** Wraps `name` at `width`, or at its longest word if that is wider, above `figure`. */
function stackName(
  name: string,
  figure: string | null,
  fontSize: number,
  width: number,
): TextBlock {
  const wordWidths = name.split(' ').map((word) => roughWidth(`${word} `, fontSize));
  const lines = wrapText(name, fontSize, Math.min(MAX_LINE_WIDTH, Math.max(width, ...wordWidths)));
  return createTextBlock(figure ? [...lines, figure] : lines, fontSize, lines.length);
}

const createNumberVariant = (shape: PageShape): LabelVariant => ({
  kind: 'number',
  shape,
  block: createTextBlock([String(shape.number)], NUMBER_FONT_SIZE, 1),
  angle: 0,
});

/** Returns the ways to set a name inside its shape, most legible first. */
function createInsideVariants(shape: PageShape, figure: string | null): LabelVariant[] {
  const name = printable(shape.row.layer.name);
  const blocks = [LARGE_FONT_SIZE, SMALL_FONT_SIZE].flatMap((fontSize) => [
    stackName(name, figure, fontSize, MAX_LINE_WIDTH),
    stackName(name, figure, fontSize, sizeOf(shape.box).width * 0.75),
    createTextBlock([figure ? `${name} · ${figure}` : name], fontSize, 1),
  ]);
  return [0, UPWARDS].flatMap((angle) =>
    blocks.map((block): LabelVariant => ({ kind: 'name', shape, block, angle })),
  );
}

function placeInside(
  grid: LabelGrid,
  variants: readonly LabelVariant[],
  anchors: readonly Point[],
): Label | null {
  for (const { kind, shape, block, angle } of variants) {
    const { width, height } = sizeOf(shape.box);
    const [maxWidth, maxHeight] = angle === 0 ? [width, height] : [height, width];
    if (block.width > maxWidth || block.height > maxHeight) continue;
    const isOwnCell = (owner: number): boolean => owner === shape.number;
    for (const anchor of anchors) {
      const text = placeTextBlock(block, anchor, angle);
      if (grid.canPlaceText(text.corners, isOwnCell)) return { kind, shape, ...text };
    }
  }
  return null;
}

export interface ShapeLabeller {
  labels: ReadonlyMap<PageShape, Label>;
  placeNamesInside(): Steps;
  /** Tries, in order: the name on a leader, the number inside, and the number on a leader. */
  placeRemainingLabels(): Steps;
}

export function* createShapeLabeller(
  grid: LabelGrid,
  shapes: readonly PageShape[],
  plan: Plan,
  notation: Notation,
): Steps<ShapeLabeller> {
  const visibleAnchors = yield* findVisibleAnchors(grid);
  const labels = new Map<PageShape, Label>();
  const namedOwners = new Set<number>();

  function addLabel(label: Label | null): void {
    if (!label) return;
    grid.reserveLabel(label);
    labels.set(label.shape, label);
    if (label.kind === 'name' && !label.line) namedOwners.add(label.shape.number);
  }

  function* addInsideLabels(createVariants: (shape: PageShape) => LabelVariant[]): Steps {
    for (const shape of shapes) {
      const anchors = visibleAnchors.get(shape.number);
      if (!anchors || labels.has(shape)) continue;
      addLabel(placeInside(grid, createVariants(shape), anchors));
      yield;
    }
  }

  /** Returns the anchors of the unlabelled shapes, or of none if over `maxCount` need a leader. */
  function* findPendingAnchors(maxCount: number): Steps<Map<PageShape, Point[]>> {
    yield;
    let pending = shapes.filter((shape) => !labels.has(shape));
    if (pending.length > maxCount) {
      pending = pending.filter(({ box }) => getBoxExtent(box) >= MIN_PROMINENT_SIZE);
    }
    const anchorsByShape = new Map<PageShape, Point[]>();
    for (const shape of pending.length > maxCount ? [] : pending) {
      const visible = visibleAnchors.get(shape.number) ?? [];
      anchorsByShape.set(shape, yield* findLeaderAnchors(grid, shape, visible));
    }
    return anchorsByShape;
  }

  const getFigure = (shape: PageShape): string | null => formatShapeFigure(shape, plan, notation);

  function createLeaderVariant(shape: PageShape): LabelVariant {
    const name = printable(shape.row.layer.name);
    const block = stackName(name, getFigure(shape), SMALL_FONT_SIZE, MAX_LEADER_LINE_WIDTH);
    return { kind: 'name', shape, block, angle: 0 };
  }

  return {
    labels,
    placeNamesInside: () =>
      addInsideLabels((shape) => createInsideVariants(shape, getFigure(shape))),
    *placeRemainingLabels() {
      for (const [shape, anchors] of yield* findPendingAnchors(MAX_NAMED_LEADER_COUNT)) {
        addLabel(yield* placeWithLeader(grid, createLeaderVariant(shape), anchors, namedOwners));
      }
      yield* addInsideLabels((shape) => [createNumberVariant(shape)]);
      const pendingAnchors = yield* findPendingAnchors(MAX_LEADER_COUNT);
      for (const anchor of [...pendingAnchors.values()].flat()) grid.reserveAnchor(anchor);
      for (const [shape, anchors] of pendingAnchors) {
        addLabel(yield* placeWithLeader(grid, createNumberVariant(shape), anchors, namedOwners));
      }
    },
  };
}
