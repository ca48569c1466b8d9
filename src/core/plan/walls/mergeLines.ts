import type { Pen, PlanGeometry } from '@/types/plan.types';

import { groupBy } from '../collections';
import { isWhite } from '../extraction/pens';
import type { Edge } from '../planeMath';
import { fromAxisFrame, type Axis, type Band } from './axes';

interface Piece {
  pen: Pen;
  axis: Axis;
  offset: number;
  minX: number;
  maxX: number;
  /** For the edge of a fill, the sign of the offsets that are filled. 0 for a stroke. */
  filledSide: number;
}

/** A maximal run of collinear segments of one pen. As a band, it has no thickness. */
export interface Line extends Piece, Band, Edge {}

const ANGLE_BIN_COUNT = 720;
const BIN_ANGLE = Math.PI / ANGLE_BIN_COUNT;
const MIN_BIN_REACH = 2;
const MAX_BIN_REACH = 12;
const MIN_SEGMENT_LENGTH = 20;

export const createLine = ({ pen, axis, offset, minX, maxX, filledSide }: Piece): Line => ({
  axis,
  minX,
  minY: offset,
  maxX,
  maxY: offset,
  pen,
  offset,
  filledSide,
  from: fromAxisFrame(axis, minX, offset),
  to: fromAxisFrame(axis, maxX, offset),
});

/** Assigns each segment to the most used direction that its rounded coordinates allow. */
function alignSegments(
  { coordinates, penIndices, pens }: PlanGeometry,
  isSkipped: Uint8Array,
  scale: number,
  tolerance: number,
): Piece[] {
  const isInvisible = pens.map(isWhite);
  const weights = new Float64Array(ANGLE_BIN_COUNT);
  const weightedDeviations = new Float64Array(ANGLE_BIN_COUNT);
  const segments: { index: number; bin: number; length: number }[] = [];
  for (let index = 0; index < penIndices.length; index++) {
    const dx = coordinates[4 * index + 2] - coordinates[4 * index];
    const dy = coordinates[4 * index + 3] - coordinates[4 * index + 1];
    const length = scale * Math.sqrt(dx * dx + dy * dy);
    if (!(length >= MIN_SEGMENT_LENGTH) || isSkipped[index] || isInvisible[penIndices[index]]) {
      continue;
    }
    const exactBin = (Math.atan2(dy, dx) + Math.PI) / BIN_ANGLE;
    const bin = Math.round(exactBin) % ANGLE_BIN_COUNT;
    weights[bin] += length * length;
    weightedDeviations[bin] += length * length * (exactBin - Math.round(exactBin));
    segments.push({ index, bin, length });
  }
  const axes = Array.from(weights, (weight, bin) => {
    const angle = (bin + weightedDeviations[bin] / weight) * BIN_ANGLE;
    return { x: Math.cos(angle), y: Math.sin(angle) };
  });

  return segments.map(({ index, bin, length }) => {
    const reach = Math.min(
      MAX_BIN_REACH,
      MIN_BIN_REACH + Math.floor(tolerance / length / BIN_ANGLE),
    );
    let bestBin = bin;
    for (let step = -reach; step <= reach; step++) {
      const other = (bin + step + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT;
      if (weights[other] > weights[bestBin]) bestBin = other;
    }
    const axis = axes[bestBin];
    const x1 = coordinates[4 * index];
    const y1 = coordinates[4 * index + 1];
    const x2 = coordinates[4 * index + 2];
    const y2 = coordinates[4 * index + 3];
    const start = scale * (x1 * axis.x + y1 * axis.y);
    const end = scale * (x2 * axis.x + y2 * axis.y);
    const pen = pens[penIndices[index]];
    return {
      pen,
      axis,
      offset: (scale * ((y1 + y2) * axis.x - (x1 + x2) * axis.y)) / 2,
      minX: Math.min(start, end),
      maxX: Math.max(start, end),
      filledSide: pen.isFill ? Math.sign(end - start) : 0,
    };
  });
}

/** Splits `items` into runs that are collinear within `tolerance`, each sorted along the axis. */
export function groupCollinear<Item extends Piece>(items: Item[], tolerance: number): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  for (const item of [...items].sort((a, b) => a.offset - b.offset)) {
    if (group.length === 0 || item.offset - group[0].offset > tolerance) groups.push((group = []));
    group.push(item);
  }
  return groups.map((collinear) => collinear.sort((a, b) => a.minX - b.minX));
}

function joinTouching(sorted: Piece[], tolerance: number): Piece[] {
  const joined: Piece[] = [];
  for (const piece of sorted) {
    const last = joined[joined.length - 1];
    if (last?.filledSide === piece.filledSide && piece.minX <= last.maxX + tolerance) {
      last.maxX = Math.max(last.maxX, piece.maxX);
    } else joined.push(piece);
  }
  return joined;
}

/** CAD programs write a fill as triangles. Only edges that are filled on one side are its outline. */
function cancelSharedEdges(pieces: Piece[]): Piece[] {
  if (pieces.length === 1) return pieces;
  const events = pieces
    .flatMap((piece) => [
      { position: piece.minX, change: 1, piece },
      { position: piece.maxX, change: -1, piece },
    ])
    .sort((a, b) => a.position - b.position);
  const outline: Piece[] = [];
  let [positiveCount, negativeCount, minX] = [0, 0, 0];
  for (const { position, change, piece } of events) {
    // A sliver along the outline adds an edge to each side.
    const filledSide = Math.sign(positiveCount - negativeCount);
    if (filledSide !== 0 && position - minX > 1) {
      const { pen, axis, offset } = piece;
      outline.push({ pen, axis, offset, minX, maxX: position, filledSide });
    }
    if (piece.filledSide > 0) positiveCount += change;
    else negativeCount += change;
    minX = position;
  }
  return outline;
}

export const groupByPenAndAxis = <Item extends Piece>(items: Item[]): Item[][] =>
  [...groupBy(items, (item) => item.pen).values()].flatMap((ofPen) => [
    ...groupBy(ofPen, (item) => item.axis).values(),
  ]);

/** `scale` is millimetres per picture pixel. `isSkipped` has a flag for each segment. */
export function mergeLines(
  geometry: PlanGeometry,
  isSkipped: Uint8Array,
  scale: number,
  tolerance: number,
): Line[] {
  const lines: Line[] = [];
  for (const parallel of groupByPenAndAxis(alignSegments(geometry, isSkipped, scale, tolerance))) {
    for (const collinear of groupCollinear(parallel, tolerance)) {
      const pieces = collinear[0].pen.isFill ? cancelSharedEdges(collinear) : collinear;
      for (const piece of joinTouching(pieces, tolerance)) {
        if (piece.maxX - piece.minX >= MIN_SEGMENT_LENGTH) lines.push(createLine(piece));
      }
    }
  }
  return lines;
}
