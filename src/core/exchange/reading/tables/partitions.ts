import type { LatLng } from '@/types/geometry.types';

import { printable } from '../../wording';
import { isSamePosition, MIN_CORNER_COUNT } from '../shapes/corners';
import type { TagColumn } from './cornerList';

/** The row indices of each shape, in ascending order. */
export type Partition = number[][];

export const hasEnoughCorners = (group: readonly number[]): boolean =>
  group.length >= MIN_CORNER_COUNT;

export const normaliseName = (value: string): string => printable(value).replace(/\s+/g, ' ');

const compareFirstRows = (a: number[], b: number[]): number => a[0] - b[0];

/** For each row, the index of the last of `starts` at or before it. */
export function expandRuns(starts: readonly number[], rowCount: number): Int32Array {
  const runs = new Int32Array(rowCount).fill(-1);
  starts.forEach((start, run) => runs.fill(run, start, starts[run + 1]));
  return runs;
}

/** Rows with the same value stay together, wherever they are in the table. */
export function splitByValue(partition: Partition, column: TagColumn, rowCount: number): Partition {
  const runs = expandRuns(column.starts, rowCount);
  const keys = new Map(
    [...new Set(column.values)].map((value) => [value, normaliseName(value).toLowerCase()]),
  );
  return partition
    .flatMap((group) => {
      const groups = new Map<string | undefined, number[]>();
      for (const index of group) {
        const key = keys.get(column.values[runs[index]]);
        if (!groups.get(key)?.push(index)) groups.set(key, [index]);
      }
      return [...groups.values()];
    })
    .sort(compareFirstRows);
}

/** Cuts before each of `starts`, unless that would leave a part with too few corners. */
export function splitAtRows(
  partition: Partition,
  starts: readonly number[],
  rowCount: number,
): Partition {
  const runs = expandRuns(starts, rowCount);
  return partition
    .flatMap((group) => {
      const parts: Partition = [];
      let partStart = 0;
      for (
        let position = MIN_CORNER_COUNT;
        position <= group.length - MIN_CORNER_COUNT;
        position++
      ) {
        const isNewRun = runs[group[position]] !== runs[group[position - 1]];
        if (!isNewRun || position - partStart < MIN_CORNER_COUNT) continue;
        parts.push(group.slice(partStart, position));
        partStart = position;
      }
      return [...parts, group.slice(partStart)];
    })
    .sort(compareFirstRows);
}

/** A corner that repeats the first one closes a ring, as GIS programs write them. */
export function splitAtClosures(corners: readonly LatLng[]): LatLng[][] {
  const rings: LatLng[][] = [];
  let start = 0;
  let distinctCount = 1;
  for (let index = 1; index < corners.length - MIN_CORNER_COUNT; index++) {
    if (!isSamePosition(corners[index], corners[start])) distinctCount++;
    else if (distinctCount >= MIN_CORNER_COUNT) {
      rings.push(corners.slice(start, index));
      start = ++index;
      distinctCount = 1;
    }
  }
  return [...rings, corners.slice(start)];
}
