import { add, distanceBetween, midpoint, subtract } from '@/core/geometry/vectors';
import type { Tool, ToolContext } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { ellipseBetween, ellipseShape } from '../shapes/ellipse';
import { createFrameTool, type Framed } from '../touch/frameTool';
import { EDGE_PULL } from '../touch/snap';

/** Diameters that differ by more than this part are meant to, however small the shape. */
const NEARLY_ROUND = 0.04;

/** `ends` are those of the two diameters, on the plane and in order around. */
function between(ends: Point[], context: ToolContext): Framed {
  const { surface, viewport, snapToShapes } = context;
  const ellipse = ellipseBetween(surface, ends.map(surface.fromPlane));
  const [first, second] = [0, 1].map(
    (end) => distanceBetween(ends[end], ends[end + 2]) * viewport.camera.scale,
  );
  const isRound =
    snapToShapes && Math.abs(first - second) <= Math.min(EDGE_PULL, first * NEARLY_ROUND);
  const diameters: [number, number] = [ellipse.diameters[0], ellipse.diameters[isRound ? 0 : 1]];
  return {
    shape: ellipseShape(context, { ...ellipse, diameters }),
    measures: diameters,
    snappedTo: isRound ? 'circle' : undefined,
  };
}

export const ellipseTool: Tool = createFrameTool({
  hints: [
    'Drag a box around it, or tap its two ends',
    'Tap the opposite end',
    'Tap its side to set the width',
  ],
  snapsCorners: false,
  upright(from, to, context) {
    const [a, b] = [from, to].map(context.surface.toPlane);
    const { x, y } = midpoint(a, b);
    const ends = [a, b].flatMap((corner) => [
      { x: corner.x, y },
      { x, y: corner.y },
    ]);
    return between(ends, context);
  },
  turned(taps, depth, context) {
    const [a, b] = taps.map(context.surface.toPlane);
    const centre = midpoint(a, b);
    return between([a, add(centre, depth), b, subtract(centre, depth)], context);
  },
});
