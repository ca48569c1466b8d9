import { segmentLength, traceSegment } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { formatMeasuredLength } from '@/core/units/format';
import type { Layer } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';
import type { Notation } from '@/types/units.types';

import type { Plan } from '../createPlan';
import type { PageShape } from '../shapeMarks';
import { addRotatedOffset, createTextBlock, placeTextBlock, type Label } from './label';
import { NO_SHAPE, OUTLINE, type LabelGrid } from './LabelGrid';
import { getPointAlong, offsetPolyline } from './polylines';

// In points.
const FONT_SIZE = 6.5;
/** From an edge to its dimension line. The text then clears every cell that the edge touches. */
export const NEAR_OFFSET = 7;
/** For a line that must pass outside the dimension of a shorter edge. */
export const FAR_OFFSET = 16;
/** The part of the line, with its arrowhead, that stays visible at each side of the text. */
const MIN_ARROW_LENGTH = 6;

/** With more shapes, or more sides in a shape, dimensions are clutter. */
const MAX_DIMENSIONED_COUNT = 24;
const TEXT_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
/** In radians. An edge within this of vertical reads upwards, whichever way it leans. */
const VERTICAL_TOLERANCE = 0.05;

const toReadableAngle = (angle: number): number =>
  Math.cos(angle + VERTICAL_TOLERANCE) < 0 ? angle + Math.PI : angle;

interface Placement {
  offset: number;
  mayCrossShapes: boolean;
}

const PLACEMENTS: Placement[] = [
  { offset: NEAR_OFFSET, mayCrossShapes: false },
  { offset: FAR_OFFSET, mayCrossShapes: false },
  { offset: NEAR_OFFSET, mayCrossShapes: true },
];

/**
 * Finds space for a line with arrowheads along the whole `edge`, with `text` on it. An area's text
 * is never beside a stretch that another shape in it covers, whose side it could be taken for.
 */
function placeDimension(
  grid: LabelGrid,
  shape: PageShape,
  edge: readonly Point[],
  text: string,
  { offset, mayCrossShapes }: Placement,
): Label | null {
  const block = createTextBlock([text], FONT_SIZE);
  const isLine = shape.rings.length === 0;
  const isOwn = (owner: number): boolean => isLine || owner === shape.number;
  const acceptsText = (owner: number): boolean =>
    owner === NO_SHAPE || (offset === NEAR_OFFSET && owner !== OUTLINE && isOwn(owner));
  const acceptsLine = (owner: number): boolean =>
    mayCrossShapes || acceptsText(owner) || owner === OUTLINE;
  const fractions = TEXT_FRACTIONS.filter((fraction) => {
    const { point, angle } = getPointAlong(edge, fraction);
    const probes = [NEAR_OFFSET, -NEAR_OFFSET].map((y) =>
      addRotatedOffset(point, { x: 0, y }, angle),
    );
    return probes.some((probe) => isOwn(grid.getOwner(probe)));
  });

  const candidates = [offset, -offset].flatMap((signedOffset) => {
    const line = offsetPolyline(edge, signedOffset);
    if (!grid.canPlaceLine(line, acceptsLine)) return [];
    return fractions.flatMap((fraction): Label[] => {
      const { point, angle } = getPointAlong(line, fraction);
      const placed = placeTextBlock(block, point, toReadableAngle(angle));
      const showsArrows = [line[0], line[line.length - 1]].every(
        (end) => distanceBetween(end, point) >= block.width / 2 + MIN_ARROW_LENGTH,
      );
      const fits = showsArrows && grid.canPlaceText(placed.corners, acceptsText);
      return fits ? [{ kind: 'length', shape, ...placed, line }] : [];
    });
  });
  return candidates.find(({ center }) => isOwn(grid.getOwner(center))) ?? candidates[0] ?? null;
}

/** A single segment has its length in its name label, and the arcs of a round shape mean nothing. */
const hasDimensions = ({ segments }: Layer): boolean =>
  segments.length > 1 &&
  segments.length <= MAX_DIMENSIONED_COUNT &&
  segments.some(({ control }) => !control);

/** Returns groups of side indices that need one dimension each: a rectangle needs only two. */
function groupEqualSides({ closed }: Layer, lengths: readonly string[]): number[][] {
  const isParallelogram =
    closed && lengths.length === 4 && lengths[0] === lengths[2] && lengths[1] === lengths[3];
  return isParallelogram
    ? [0, 1].map((index) => [index, index + 2])
    : lengths.map((_, index) => [index]);
}

export function* placeDimensions(
  grid: LabelGrid,
  shapes: readonly PageShape[],
  plan: Plan,
  notation: Notation,
): Steps<Label[]> {
  const labels: Label[] = [];
  if (plan.metresPerUnit === null || plan.shapes.length > MAX_DIMENSIONED_COUNT) return labels;
  // Small shapes are first, because a large one has more positions to choose from.
  for (const shape of [...shapes].sort((a, b) => a.row.gross - b.row.gross)) {
    const { layer } = shape.row;
    if (!hasDimensions(layer)) continue;
    const surface = getLayerSurface(plan.sheet, layer);
    const lengths = layer.segments.map((_, index) =>
      formatMeasuredLength(segmentLength(surface, layer, index), notation),
    );
    const placeOnAnySide = (indices: number[]): Label | null => {
      for (const placement of PLACEMENTS) {
        for (const index of indices) {
          const edge = traceSegment(surface, layer, index).map(shape.project);
          const label = placeDimension(grid, shape, edge, lengths[index], placement);
          if (label) return label;
        }
      }
      return null;
    };
    for (const indices of groupEqualSides(layer, lengths)) {
      const label = placeOnAnySide(indices);
      yield;
      if (!label) continue;
      grid.reserveLabel(label);
      labels.push(label);
    }
  }
  return labels;
}
