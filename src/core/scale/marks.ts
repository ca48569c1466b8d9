import { add, distanceBetween, subtract } from '@/core/geometry/vectors';
import { TAP_SLOP } from '@/core/stage/createTouchRouter';
import type { Point, Viewport } from '@/types/geometry.types';

const GRAB_RADIUS = 24;

/** The marks as they would be with the finger at a screen point, and the one that it holds. */
export type MarkStroke = (finger: Point) => { marks: Point[]; held: Point };

export type MarkTool = (marks: Point[], start: Point, viewport: Viewport) => MarkStroke | null;

const onPicture = (viewport: Viewport, point: Point): Point =>
  viewport.surface.toPlane(viewport.toWorld(point));

function nearestMark(
  marks: Point[],
  finger: Point,
  viewport: Viewport,
): { index: number; gap: number } {
  const gaps = marks.map((mark) => distanceBetween(viewport.toScreen(mark), finger));
  const gap = Math.min(...gaps);
  return { index: gaps.indexOf(gap), gap };
}

const withMark = (marks: Point[], index: number, held: Point): ReturnType<MarkStroke> => ({
  marks: Object.assign([...marks], { [index]: held }),
  held,
});

/** A grabbed mark moves as far as the finger does, and so never jumps under it. */
export const grabMark: MarkTool = (marks, start, viewport) => {
  const { index, gap } = nearestMark(marks, start, viewport);
  if (gap > GRAB_RADIUS) return null;
  const offset = subtract(viewport.toScreen(marks[index]), start);
  return (finger) => withMark(marks, index, onPicture(viewport, add(finger, offset)));
};

/** A drag draws the whole line. A tap places the next end, or brings the nearer end to it. */
export const lineTool: MarkTool = (marks, start, viewport) =>
  (marks.length === 2 ? grabMark(marks, start, viewport) : null) ??
  ((finger) => {
    const held = onPicture(viewport, finger);
    if (marks.length !== 1 && distanceBetween(start, finger) > TAP_SLOP) {
      return { marks: [onPicture(viewport, start), held], held };
    }
    const index = marks.length < 2 ? marks.length : nearestMark(marks, start, viewport).index;
    return withMark(marks, index, held);
  });

export const cornersTool: MarkTool = (marks, start, viewport) =>
  grabMark(marks, start, viewport) ??
  (marks.length < 4
    ? (finger) => withMark(marks, marks.length, onPicture(viewport, finger))
    : null);
