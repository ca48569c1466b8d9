import { segmentLength } from '@/core/geometry/sampling';
import { add, subtract } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Position, Size, Surface } from '@/types/geometry.types';
import type { Parsed } from '@/types/units.types';

import { chartAt } from './chart';
import { directionTo, joinAlong, ORIGIN, splitAlong } from './directions';
import { ellipseOf, ellipseShape } from './ellipse';
import { isSameLength } from './locks';
import { hasSquareCorners, misfit, withTypedLength } from './typedLength';
import { withVerticesAt } from './vertices';

type Pair = [number, number];

/** A shape whose size can be typed, in metres. The width is the more nearly level measure. */
export interface Sizable extends Size {
  kind: 'rectangle' | 'ellipse';
  resized(size: Size): Parsed<Layer>;
}

function sizable(
  kind: Sizable['kind'],
  [first, second]: Pair,
  isFirstLevel: boolean,
  resized: (measures: Pair) => Parsed<Layer>,
): Sizable {
  return {
    kind,
    width: isFirstLevel ? first : second,
    height: isFirstLevel ? second : first,
    resized: ({ width, height }) => resized(isFirstLevel ? [width, height] : [height, width]),
  };
}

function isLevel(surface: Surface, from: Position, to: Position): boolean {
  const { x, y } = subtract(surface.toPlane(to), surface.toPlane(from));
  return Math.abs(x) >= Math.abs(y);
}

/** A rectangle traced by eye leans a little, so its area would not be its sides' product. */
function squaredUp(surface: Surface, layer: Layer): Layer {
  const { lift, put } = chartAt(surface, layer.vertices[1]);
  const [start, , across] = layer.vertices.map(lift);
  const axis = directionTo(start, ORIGIN);
  const depth = joinAlong(axis, { x: 0, y: splitAlong(axis, across).y });
  return withVerticesAt(surface, layer, [
    [2, put(depth)],
    [3, put(add(start, depth))],
  ]);
}

function asRectangle(surface: Surface, layer: Layer): Sizable | null {
  if (!layer.closed || layer.vertices.length !== 4) return null;
  if (![0, 2].every((side) => hasSquareCorners(surface, layer, side))) return null;
  return sizable(
    'rectangle',
    [segmentLength(surface, layer, 0), segmentLength(surface, layer, 1)],
    isLevel(surface, layer.vertices[0], layer.vertices[1]),
    ([first, second]) => {
      const halfway = withTypedLength(surface, squaredUp(surface, layer), 0, first, true);
      return halfway.ok ? withTypedLength(surface, halfway.value, 1, second, true) : halfway;
    },
  );
}

function asEllipse(surface: Surface, layer: Layer): Sizable | null {
  const ellipse = ellipseOf(surface, layer);
  if (!ellipse) return null;
  const { centre, towards, diameters: was } = ellipse;
  return sizable('ellipse', was, isLevel(surface, centre, towards), (diameters) => {
    const isWanted = (found: number, at: number): boolean => isSameLength(found, diameters[at]);
    if (was.every(isWanted)) return { ok: true, value: layer };
    let reused = 0;
    const context = { surface, newId: () => layer.vertices[reused++].id };
    const value = { ...layer, ...ellipseShape(context, { ...ellipse, diameters }) };
    const fits = ellipseOf(surface, value)?.diameters.every(isWanted);
    return fits ? { ok: true, value } : misfit(diameters[0] * diameters[1], was[0] * was[1]);
  });
}

export const sizableOf = (surface: Surface, layer: Layer): Sizable | null =>
  asRectangle(surface, layer) ?? asEllipse(surface, layer);
