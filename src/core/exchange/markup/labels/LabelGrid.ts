import { boxHolds, getBoxExtent } from '@/core/geometry/boxes';
import { chainSteps, POINTS_PER_STEP } from '@/core/steps';
import type { Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import type { PlanShape } from '../createPlan';
import { CELL_SIZE, CellGrid } from './CellGrid';
import type { Label, PlacedText } from './label';

// The values of `owners` besides a shape's number.
export const NO_SHAPE = 0;
export const OUTLINE = -1;

// The values of `reservations`.
const FREE = 0;
/** A dimension line or a leader's start, which a leader may cross and text may not cover. */
const CROSSABLE = 1;
const LEADER = 2;
const TEXT = 3;

type OwnerFilter = (owner: number) => boolean;

/** Records which shape is visible in each cell of a drawing, and which cells labels occupy. */
export class LabelGrid extends CellGrid {
  /** The number of the smallest shape whose net area covers the whole cell. */
  readonly owners = new Int32Array(this.columnCount * this.rowCount);
  private readonly reservations = new Int32Array(this.owners.length);

  *addShapes(shapes: readonly PlanShape[]): Steps {
    const filled = shapes.filter(({ box }) => getBoxExtent(box) > CELL_SIZE);
    yield;
    filled.sort((a, b) => b.row.gross - a.row.gross);
    for (const { rings, number } of filled) {
      yield;
      yield* this.fillRings(this.owners, rings, number);
    }
    yield* chainSteps(shapes, (shape) => this.addOutlines(shape));
  }

  getOwner(point: Point): number {
    return this.owners[this.getCell(point)];
  }

  /** True if the text would cover no other label, and only accepted owners. */
  canPlaceText(corners: readonly Point[], acceptsOwner: OwnerFilter): boolean {
    const { area, owners, reservations } = this;
    const isUsable = (cell: number): boolean =>
      reservations[cell] === FREE && acceptsOwner(owners[cell]);
    return (
      corners.every((corner) => boxHolds(area, corner) && isUsable(this.getCell(corner))) &&
      this.testCells(corners, isUsable)
    );
  }

  /** True if the segment crosses no text and no leader. */
  isSegmentFree(from: Point, to: Point): boolean {
    return this.testCells([from, to], (cell) => this.reservations[cell] < LEADER);
  }

  /** True if the line would cross no text, and only accepted owners. */
  canPlaceLine(points: readonly Point[], acceptsOwner: OwnerFilter): boolean {
    const isUsable = (cell: number): boolean =>
      this.reservations[cell] !== TEXT && acceptsOwner(this.owners[cell]);
    return (
      points.every((point) => boxHolds(this.area, point)) &&
      points.slice(1).every((to, index) => this.testCells([points[index], to], isUsable))
    );
  }

  reserveAnchor(point: Point): void {
    this.reservations[this.getCell(point)] ||= CROSSABLE;
  }

  reserveLabel({ corners, kind, line = [] }: PlacedText & Partial<Label>): void {
    const lineValue = kind === 'length' ? CROSSABLE : LEADER;
    for (let index = 1; index < line.length; index++) {
      this.fillConvex(this.reservations, [line[index - 1], line[index]], lineValue);
    }
    this.fillConvex(this.reservations, corners, TEXT);
  }

  private *addOutlines({ outline, rings, row }: PlanShape): Steps {
    if (rings.length === 0) yield* this.addPolyline(outline, row.layer.closed);
    for (const ring of rings) {
      yield* this.addPolyline(ring, true);
      yield;
    }
  }

  private *addPolyline(points: readonly Point[], isClosed: boolean): Steps {
    let from = points[isClosed ? points.length - 1 : 0];
    let fromCell = this.getCell(from);
    for (let index = 0; index < points.length; index++) {
      const to = points[index];
      const toCell = this.getCell(to);
      this.owners[toCell] = OUTLINE;
      const isShort = Math.abs(to.x - from.x) <= CELL_SIZE;
      const cellOffset = Math.abs(toCell - fromCell);
      const areNeighbours = isShort && (cellOffset <= 1 || cellOffset === this.columnCount);
      if (!areNeighbours) this.fillConvex(this.owners, [from, to], OUTLINE);
      from = to;
      fromCell = toCell;
      if ((index + 1) % POINTS_PER_STEP === 0) yield;
    }
  }
}
