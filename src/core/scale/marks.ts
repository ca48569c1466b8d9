import { createPointSnap } from '@/core/editing/touch/snap';
import { add, distanceBetween, subtract } from '@/core/geometry/vectors';
import { TAP_SLOP } from '@/core/stage/createTouchRouter';
import type { Point, Viewport } from '@/types/geometry.types';
import type { SnapSource } from '@/types/snap.types';

const GRAB_RADIUS = 24;

/** The marks as they would be with the finger at a screen point, and the one that it holds. */
export interface MarkDraft {
  marks: Point[];
  held: Point;
  snappedTo?: string;
}

export type MarkStroke = (finger: Point) => MarkDraft;

export type MarkTool = (
  marks: Point[],
  start: Point,
  viewport: Viewport,
  snapSources?: readonly SnapSource[],
) => MarkStroke | null;

function nearestMark(
  marks: Point[],
  finger: Point,
  viewport: Viewport,
): { index: number; gap: number } {
  const gaps = marks.map((mark) => distanceBetween(viewport.toScreen(mark), finger));
  const gap = Math.min(...gaps);
  return { index: gaps.indexOf(gap), gap };
}

/** Returns a function that puts `marks[index]` at a screen point, or on the target nearest to it. */
function createMarkSetter(
  viewport: Viewport,
  snapSources: readonly SnapSource[] = [],
): (marks: Point[], index: number, point: Point) => MarkDraft {
  const snap = createPointSnap(snapSources, viewport);
  return (marks, index, point) => {
    const { position, snappedTo } = snap(point);
    const held = viewport.surface.toPlane(position);
    return { marks: Object.assign([...marks], { [index]: held }), held, snappedTo };
  };
}

/** A grabbed mark moves as far as the finger does, and so never jumps under it. */
export const grabMark: MarkTool = (marks, start, viewport, snapSources) => {
  const { index, gap } = nearestMark(marks, start, viewport);
  if (gap > GRAB_RADIUS) return null;
  const offset = subtract(viewport.toScreen(marks[index]), start);
  const setMark = createMarkSetter(viewport, snapSources);
  return (finger) => setMark(marks, index, add(finger, offset));
};

/** A drag draws the whole line. A tap places the next end, or brings the nearer end to it. */
export const lineTool: MarkTool = (marks, start, viewport, snapSources) => {
  const grabbed = marks.length === 2 && grabMark(marks, start, viewport, snapSources);
  if (grabbed) return grabbed;
  const setMark = createMarkSetter(viewport, snapSources);
  const startMarks = setMark([], 0, start).marks;
  return (finger) => {
    if (marks.length !== 1 && distanceBetween(start, finger) > TAP_SLOP)
      return setMark(startMarks, 1, finger);
    const index = marks.length < 2 ? marks.length : nearestMark(marks, start, viewport).index;
    return setMark(marks, index, finger);
  };
};

export const cornersTool: MarkTool = (marks, start, viewport, snapSources) => {
  const setMark = createMarkSetter(viewport, snapSources);
  return (
    grabMark(marks, start, viewport, snapSources) ??
    (marks.length < 4 ? (finger) => setMark(marks, marks.length, finger) : null)
  );
};
