import type { Box } from '@/types/geometry.types';
import type { PlanSegments } from '@/types/plan.types';

/** The segments from index `start` up to `end`, which have one pen. */
export interface SegmentRun {
  start: number;
  end: number;
  box: Box;
  penIndex: number;
}

/** In picture pixels. A clip can cut a corner off a thin fill. */
const MAX_CLIPPED_GAP = 0.5;

/** True if the next segment starts where `polyline` ends, or nearly so unless that is closed. */
function isContinued({ start, end }: SegmentRun, coordinates: Float32Array): boolean {
  const getGap = (index: number): number =>
    Math.max(
      Math.abs(coordinates[4 * index] - coordinates[4 * end - 2]),
      Math.abs(coordinates[4 * index + 1] - coordinates[4 * end - 1]),
    );
  return getGap(end) <= Math.min(MAX_CLIPPED_GAP, getGap(start));
}

/** Groups the consecutive segments that are joined end to start. */
export function findPolylines({ coordinates, penIndices }: PlanSegments): SegmentRun[] {
  const polylines: SegmentRun[] = [];
  let polyline: SegmentRun | undefined;
  penIndices.forEach((penIndex, index) => {
    const offset = 4 * index;
    const x = coordinates[offset];
    const y = coordinates[offset + 1];
    if (polyline?.penIndex !== penIndex || !isContinued(polyline, coordinates)) {
      const box = { minX: x, minY: y, maxX: x, maxY: y };
      polylines.push((polyline = { start: index, end: index, box, penIndex }));
    }
    const { box } = polyline;
    polyline.end++;
    box.minX = Math.min(box.minX, coordinates[offset + 2]);
    box.minY = Math.min(box.minY, coordinates[offset + 3]);
    box.maxX = Math.max(box.maxX, coordinates[offset + 2]);
    box.maxY = Math.max(box.maxY, coordinates[offset + 3]);
  });
  return polylines;
}
