import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

/** A PDF transformation matrix, `[a, b, c, d, e, f]`. */
export type Matrix = ArrayLike<number>;

/** pdf.js's `DrawOPS`, which it does not export. */
const PATH_COMMANDS = { move: 0, line: 1, cubic: 2, quadratic: 3, close: 4 } as const;

/** The greatest distance from a curve to its chords, in picture pixels. */
const FLATNESS = 0.02;
const MAX_CURVE_STEPS = 24;
/** In picture pixels. */
const MAX_TINY_LENGTH = 0.5;

export const multiplyMatrices = (outer: Matrix, inner: Matrix): Matrix => [
  outer[0] * inner[0] + outer[2] * inner[1],
  outer[1] * inner[0] + outer[3] * inner[1],
  outer[0] * inner[2] + outer[2] * inner[3],
  outer[1] * inner[2] + outer[3] * inner[3],
  outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
  outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
];

function appendCubic(points: Point[], b: Point, c: Point, d: Point): void {
  const a = points[points.length - 1];
  const secondDifference = Math.max(
    Math.hypot(a.x - 2 * b.x + c.x, a.y - 2 * b.y + c.y),
    Math.hypot(b.x - 2 * c.x + d.x, b.y - 2 * c.y + d.y),
  );
  // Wang's formula.
  const steps = Math.min(
    MAX_CURVE_STEPS,
    Math.ceil(Math.sqrt((0.75 * secondDifference) / FLATNESS)),
  );
  for (let step = 1; step < steps; step++) {
    const t = step / steps;
    const s = 1 - t;
    points.push({
      x: s * s * (s * a.x + 3 * t * b.x) + t * t * (3 * s * c.x + t * d.x),
      y: s * s * (s * a.y + 3 * t * b.y) + t * t * (3 * s * c.y + t * d.y),
    });
  }
  points.push(d);
}

/** Converts pdf.js path `data` to one polyline per subpath. A closed one repeats its first point. */
export function flattenPath(
  data: ArrayLike<number>,
  matrix: Matrix,
  start = 0,
  end = data.length,
): Point[][] {
  const polylines: Point[][] = [];
  let points: Point[] = [];
  let index = start;
  const readPoint = (): Point => {
    const x = data[index++];
    const y = data[index++];
    return {
      x: matrix[0] * x + matrix[2] * y + matrix[4],
      y: matrix[1] * x + matrix[3] * y + matrix[5],
    };
  };

  // Only glyph outlines have quadratic commands, and they are not in an operator list.
  while (index < end) {
    const command = data[index++];
    if (command === PATH_COMMANDS.move) polylines.push((points = [readPoint()]));
    else if (points.length === 0) break;
    else if (command === PATH_COMMANDS.line) points.push(readPoint());
    else if (command === PATH_COMMANDS.close) points.push(points[0]);
    else appendCubic(points, readPoint(), readPoint(), readPoint());
  }
  return polylines.filter((polyline) => polyline.length > 1);
}

/** Drops each point between two tiny segments. Detailed furniture can hold a million of them. */
export function joinTinySegments(points: Point[]): Point[] {
  if (points.length <= 2) return points;
  let previous = points[0];
  return points.filter((point, index) => {
    const isDropped =
      index > 0 &&
      index < points.length - 1 &&
      distanceBetween(previous, point) < MAX_TINY_LENGTH &&
      distanceBetween(point, points[index + 1]) < MAX_TINY_LENGTH;
    if (!isDropped) previous = point;
    return !isDropped;
  });
}

export function flattenRectangle([x1, y1, x2, y2]: number[], matrix: Matrix): Point[][] {
  const { move, line, close } = PATH_COMMANDS;
  return flattenPath([move, x1, y1, line, x2, y1, line, x2, y2, line, x1, y2, close], matrix);
}
