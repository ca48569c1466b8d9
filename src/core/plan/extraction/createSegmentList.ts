import type { Point } from '@/types/geometry.types';
import type { PlanSegments } from '@/types/plan.types';

const INITIAL_CAPACITY = 4096;

export interface SegmentList {
  add(from: Point, to: Point, penIndex: number): void;
  /** Copies the segments of `source` from index `start` up to `end`. */
  addRange(source: PlanSegments, start: number, end: number): void;
  getCount(): number;
  build(): PlanSegments;
}

export function createSegmentList(): SegmentList {
  let penIndices = new Uint32Array(INITIAL_CAPACITY);
  let coordinates = new Float32Array(4 * penIndices.length);
  let count = 0;

  function reserveCapacity(addedCount: number): void {
    if (count + addedCount <= penIndices.length) return;
    const previous = { coordinates, penIndices };
    coordinates = new Float32Array(8 * (count + addedCount));
    coordinates.set(previous.coordinates);
    penIndices = new Uint32Array(2 * (count + addedCount));
    penIndices.set(previous.penIndices);
  }

  return {
    add(from, to, penIndex) {
      if (from.x === to.x && from.y === to.y) return;
      reserveCapacity(1);
      coordinates[4 * count] = from.x;
      coordinates[4 * count + 1] = from.y;
      coordinates[4 * count + 2] = to.x;
      coordinates[4 * count + 3] = to.y;
      penIndices[count++] = penIndex;
    },
    addRange(source, start, end) {
      reserveCapacity(end - start);
      coordinates.set(source.coordinates.subarray(4 * start, 4 * end), 4 * count);
      penIndices.set(source.penIndices.subarray(start, end), count);
      count += end - start;
    },
    getCount: () => count,
    build: () => ({
      coordinates: coordinates.slice(0, 4 * count),
      penIndices: penIndices.slice(0, count),
    }),
  };
}
