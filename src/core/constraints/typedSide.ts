import { hasSquareCorners, misfit, withTypedLength } from '@/core/editing/shapes/typedLength';
import { isCollapsed } from '@/core/editing/shapes/vertices';
import { segmentLength } from '@/core/geometry/sampling';
import { add, multiply, subtract } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';
import type { Parsed } from '@/types/units.types';

import { createSide, getPlanePoints, isSatisfied } from './dimensions';
import { copySketch, getMeasurements, omitDimension, setMeasurements } from './measurements';
import { moveVertices } from './moveVertices';

/** One iteration is exact in a plane. The sphere takes a few. */
const MAX_RESIZE_ITERATIONS = 20;

/**
 * Sets a side's length by moving its end, as `withTypedLength` does. Returns null if that would
 * change another typed value, in which case the solver must adjust the shape.
 */
export function moveSideEnd(
  surface: Surface,
  layer: Layer,
  index: number,
  metres: number,
  keepsSquare: boolean,
): Parsed<Layer> | null {
  let others = omitDimension(getMeasurements(surface, layer), createSide(layer, index));
  if (keepsSquare && hasSquareCorners(surface, layer, index)) {
    // Keeping the corners square is a request to change the opposite side too.
    others = omitDimension(others, createSide(layer, (index + 2) % layer.vertices.length));
  }
  const moved = withTypedLength(surface, layer, index, metres, keepsSquare);
  if (!moved.ok) return others.length > 0 ? null : moved;
  if (!others.every((other) => isSatisfied(surface, moved.value, other))) return null;
  return { ok: true, value: copySketch(surface, layer, moved.value) };
}

/** True if `layer` has other sides, and no typed length besides that of side `index`. */
export function canResizeBySide(surface: Surface, layer: Layer, index: number): boolean {
  const others = omitDimension(getMeasurements(surface, layer), createSide(layer, index));
  return layer.segments.length > 1 && others.every(({ kind }) => kind === 'angle');
}

/** Scales the whole layer about the start of side `index`, so that this side is `metres` long. */
export function resizeBySide(
  surface: Surface,
  layer: Layer,
  index: number,
  metres: number,
): Parsed<Layer> {
  const side = { ...createSide(layer, index), value: metres };
  const points = getPlanePoints(surface, layer);
  const pivot = points[index];
  let factor = metres / segmentLength(surface, layer, index);
  for (let iteration = 0; iteration < MAX_RESIZE_ITERATIONS; iteration++) {
    const scaled = points.map((point) => add(pivot, multiply(subtract(point, pivot), factor)));
    const resized = moveVertices(surface, layer, scaled);
    if (isSatisfied(surface, resized, side) && !isCollapsed(surface, resized, index)) {
      const others = omitDimension(getMeasurements(surface, layer), side);
      const kept = others.filter((other) => isSatisfied(surface, resized, other));
      return { ok: true, value: setMeasurements(resized, [side, ...kept]) };
    }
    factor *= metres / segmentLength(surface, resized, index);
  }
  return misfit(metres, segmentLength(surface, layer, index));
}
