import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Pen, PlanGeometry } from '@/types/plan.types';

import { findCircumcenter } from '../planeMath';

export interface Arc {
  pen: Pen;
  center: Point;
  radius: number;
  /** In radians, unsigned. */
  sweep: number;
  points: Point[];
  /** The index of its first segment. It has `points.length - 1` consecutive segments. */
  firstSegment: number;
}

/** What consecutive segments must satisfy to be one arc. Lengths are picture pixels. */
interface RunLimits {
  maxGap: number;
  minGapCount: number;
  minTurnCosine: number;
  maxChordLength: number;
  maxChordRatio: number;
}

const JOIN_TOLERANCE = 0.028;
/** A tangent line is much longer than the chords of the arc that it joins. */
const SOLID_RUN: RunLimits = {
  maxGap: JOIN_TOLERANCE,
  minGapCount: 0,
  minTurnCosine: Math.cos((32 * Math.PI) / 180),
  maxChordLength: Infinity,
  maxChordRatio: 3.5,
};
/** A dash ends anywhere along a chord, and rounding turns its shortest pieces by 45° or more. */
const DASHED_RUN: RunLimits = {
  maxGap: 8,
  minGapCount: 3,
  minTurnCosine: Math.cos((72 * Math.PI) / 180),
  maxChordLength: 20,
  maxChordRatio: Infinity,
};
const MIN_ARC_SEGMENTS = 3;
const MIN_SWEEP = (8 * Math.PI) / 180;
/** In picture pixels. Smaller arcs are lettering. */
const MIN_ARC_LENGTH = 4;
const MIN_DASHED_SWEEP = (60 * Math.PI) / 180;
/** As a fraction of the radius or the arc length, whichever is smaller. */
const MAX_RADIAL_ERROR = 0.03;

export type SegmentRange = [start: number, end: number];

export const getSegmentRange = ({ firstSegment, points }: Arc): SegmentRange => [
  firstSegment,
  firstSegment + points.length - 1,
];

function fitArc(geometry: PlanGeometry, first: number, end: number, length: number): Arc | null {
  const { coordinates } = geometry;
  const points = [{ x: coordinates[4 * first], y: coordinates[4 * first + 1] }];
  for (let index = first; index < end; index++) {
    points.push({ x: coordinates[4 * index + 2], y: coordinates[4 * index + 3] });
  }
  const last = points.length - 1;
  const isNearlyClosed = distanceBetween(points[0], points[last]) < length / 4;
  const third = isNearlyClosed ? Math.floor((2 * last) / 3) : last;
  const center = findCircumcenter(points[0], points[third >> 1], points[third]);
  const radius = distanceBetween(center, points[0]);
  const tolerance = MAX_RADIAL_ERROR * Math.min(radius, length);
  const isArc =
    length / radius >= MIN_SWEEP &&
    points.every((point) => Math.abs(distanceBetween(center, point) - radius) <= tolerance);
  if (!isArc) return null;
  const pen = geometry.pens[geometry.penIndices[first]];
  return { pen, center, radius, sweep: length / radius, points, firstSegment: first };
}

/** A printer driver rounds the width of each chord by its slope, so one arc may have several widths. */
const isSameStyle = (a: Pen, b: Pen): boolean =>
  a === b || (a.color === b.color && a.isFill === b.isFill && a.layerId === b.layerId);

/** Fits an arc to each run of segments that satisfies `limits`. */
function findArcRuns(geometry: PlanGeometry, limits: RunLimits): Arc[] {
  const { coordinates, penIndices, pens } = geometry;
  const arcs: Arc[] = [];
  let [first, runLength, gapCount] = [0, 0, 0];
  let [previousDx, previousDy, previousLength] = [0, 0, 0];
  // The last iteration reads past the end, where no comparison holds, and so ends the last run.
  for (let index = 0; index <= penIndices.length; index++) {
    const offset = 4 * index;
    const dx = coordinates[offset + 2] - coordinates[offset];
    const dy = coordinates[offset + 3] - coordinates[offset + 1];
    const length = Math.sqrt(dx * dx + dy * dy);
    const gapX = coordinates[offset] - coordinates[offset - 2];
    const gapY = coordinates[offset + 1] - coordinates[offset - 1];
    const gap = Math.sqrt(gapX * gapX + gapY * gapY);
    const continuesRun =
      gap <= limits.maxGap &&
      isSameStyle(pens[penIndices[index]], pens[penIndices[first]]) &&
      (gap <= JOIN_TOLERANCE || gapX * dx + gapY * dy > limits.minTurnCosine * gap * length) &&
      dx * previousDx + dy * previousDy > limits.minTurnCosine * length * previousLength &&
      Math.max(length, previousLength) <= limits.maxChordLength &&
      Math.max(length / previousLength, previousLength / length) < limits.maxChordRatio;
    if (continuesRun) {
      runLength += gap + length;
      if (gap > JOIN_TOLERANCE) gapCount++;
    } else {
      const isLongEnough = index - first >= MIN_ARC_SEGMENTS && runLength >= MIN_ARC_LENGTH;
      const arc =
        isLongEnough && gapCount >= limits.minGapCount && fitArc(geometry, first, index, runLength);
      if (arc) arcs.push(arc);
      first = index;
      runLength = length;
      gapCount = 0;
    }
    previousDx = dx;
    previousDy = dy;
    previousLength = length;
  }
  return arcs;
}

/** Finds circular arcs, in picture pixels, whether the PDF has them as curves, polylines or dashes. */
export function findArcs(geometry: PlanGeometry): Arc[] {
  const solidArcs = findArcRuns(geometry, SOLID_RUN);
  const solidSweeps = new Float32Array(geometry.penIndices.length);
  for (const arc of solidArcs) solidSweeps.fill(arc.sweep, ...getSegmentRange(arc));
  // One dash may be a short arc itself, but two solid arcs in a row are not a dashed one.
  const dashedArcs = findArcRuns(geometry, DASHED_RUN).filter(
    (arc) =>
      arc.sweep >= MIN_DASHED_SWEEP &&
      solidSweeps.subarray(...getSegmentRange(arc)).every((sweep) => sweep < arc.sweep / 3),
  );
  for (const arc of dashedArcs) solidSweeps.fill(0, ...getSegmentRange(arc));
  return [...solidArcs.filter((arc) => solidSweeps[arc.firstSegment] > 0), ...dashedArcs];
}
