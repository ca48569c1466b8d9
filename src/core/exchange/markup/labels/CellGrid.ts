import { boxAround } from '@/core/geometry/boxes';
import { POINTS_PER_STEP } from '@/core/steps';
import type { Box, Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

/** In points. */
export const CELL_SIZE = 2;

export const getEdgeX = (from: Point, to: Point, y: number): number =>
  from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);

const toCellIndex = (offset: number, count: number): number =>
  Math.max(0, Math.min(count - 1, Math.floor(offset / CELL_SIZE)));

/** Divides `area` into square cells, numbered row by row, and rasterises polygons to them. */
export class CellGrid {
  readonly area: Box;
  readonly columnCount: number;
  readonly rowCount: number;

  constructor(area: Box) {
    this.area = area;
    this.columnCount = Math.max(1, Math.ceil((area.maxX - area.minX) / CELL_SIZE));
    this.rowCount = Math.max(1, Math.ceil((area.maxY - area.minY) / CELL_SIZE));
  }

  getCell({ x, y }: Point): number {
    return this.getRow(y) * this.columnCount + this.getColumn(x);
  }

  getCellCenter(cell: number): Point {
    return {
      x: this.area.minX + ((cell % this.columnCount) + 0.5) * CELL_SIZE,
      y: this.area.minY + (Math.floor(cell / this.columnCount) + 0.5) * CELL_SIZE,
    };
  }

  /** Tests each cell that a convex polygon, or a segment of two `corners`, touches. */
  testCells(corners: readonly Point[], isAccepted: (cell: number) => boolean): boolean {
    const { minY, maxY } = boxAround(corners);
    for (let row = this.getRow(minY), lastRow = this.getRow(maxY); row <= lastRow; row++) {
      const { first, last } = this.getTouchedRange(corners, row);
      for (let cell = first; cell <= last; cell++) if (!isAccepted(cell)) return false;
    }
    return true;
  }

  /** Sets `values` to `value` at each cell that `testCells` would test. */
  protected fillConvex(values: Int32Array, corners: readonly Point[], value: number): void {
    const { minY, maxY } = boxAround(corners);
    for (let row = this.getRow(minY), lastRow = this.getRow(maxY); row <= lastRow; row++) {
      const { first, last } = this.getTouchedRange(corners, row);
      values.fill(value, first, last + 1);
    }
  }

  /** Fills by the even-odd rule. A cell that a ring passes through may or may not be set. */
  protected *fillRings(values: Int32Array, rings: readonly Point[][], value: number): Steps {
    const crossingsByRow = new Map<number, number[]>();
    let edgeCount = 0;
    for (const ring of rings) {
      let from = ring[ring.length - 1];
      for (const to of ring) {
        const lastRow = this.getRow(Math.max(from.y, to.y));
        for (let row = this.getRow(Math.min(from.y, to.y)) + 1; row <= lastRow; row++) {
          const crossings = crossingsByRow.get(row) ?? [];
          crossings.push(this.getColumn(getEdgeX(from, to, this.getRowTop(row))));
          crossingsByRow.set(row, crossings);
        }
        from = to;
        if (++edgeCount % POINTS_PER_STEP === 0) yield;
      }
    }
    for (const [row, columns] of crossingsByRow) {
      const rowStart = row * this.columnCount;
      columns.sort((a, b) => a - b);
      for (let index = 0; index < columns.length; index += 2) {
        values.fill(value, rowStart + columns[index], rowStart + columns[index + 1]);
      }
      if (edgeCount > POINTS_PER_STEP) yield;
    }
  }

  private getRow(y: number): number {
    return toCellIndex(y - this.area.minY, this.rowCount);
  }

  private getColumn(x: number): number {
    return toCellIndex(x - this.area.minX, this.columnCount);
  }

  private getRowTop(row: number): number {
    return this.area.minY + row * CELL_SIZE;
  }

  private getTouchedRange(corners: readonly Point[], row: number): { first: number; last: number } {
    const top = this.getRowTop(row);
    let minX = Infinity;
    let maxX = -Infinity;
    let from = corners[corners.length - 1];
    for (const to of corners) {
      const startY = Math.max(top, Math.min(from.y, to.y));
      const endY = Math.min(top + CELL_SIZE, Math.max(from.y, to.y));
      if (startY <= endY) {
        const startX = from.y === to.y ? from.x : getEdgeX(from, to, startY);
        const endX = from.y === to.y ? to.x : getEdgeX(from, to, endY);
        minX = Math.min(minX, startX, endX);
        maxX = Math.max(maxX, startX, endX);
      }
      from = to;
    }
    const rowStart = row * this.columnCount;
    return { first: rowStart + this.getColumn(minX), last: rowStart + this.getColumn(maxX) };
  }
}
