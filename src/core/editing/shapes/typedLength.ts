import { segmentEnds, segmentLength, segmentMiddle } from '@/core/geometry/sampling';
import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { add, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Position, Surface } from '@/types/geometry.types';
import type { Parsed } from '@/types/units.types';

import { chartAt } from './chart';
import { directionTo, joinAlong, ORIGIN, splitAlong } from './directions';
import { spliced } from './lists';
import { isSameLength } from './locks';
import { bent } from './segments';
import { isCollapsed, withVerticesAt } from './vertices';

const SQUARE_WITHIN = Math.sin(3 * RADIANS_PER_DEGREE);
/** One round is exact on a picture. On a map, whose scale varies along a curve, it takes more. */
const CURVE_ROUNDS = 40;

/** A segment and the two after it, as far as the layer has them. */
const runOfThree = ({ vertices, segments }: Layer, index: number): number[] =>
  [0, 1, 2].map((step) => (index + step) % vertices.length).filter((at) => at < segments.length);

/** Whether the two corners after a segment are right angles between straight sides. */
export function hasSquareCorners(surface: Surface, layer: Layer, index: number): boolean {
  const run = runOfThree(layer, index);
  if (run.length < 3 || layer.vertices.length < 4) return false;
  if (run.some((at) => layer.segments[at].control)) return false;
  return [0, 1].every((step) => {
    const [before, corner] = segmentEnds(layer, run[step]);
    const [, after] = segmentEnds(layer, run[step + 1]);
    const { lift } = chartAt(surface, corner);
    const [back, on] = [before, after].map((end) => directionTo(ORIGIN, lift(end)));
    return Math.abs(dot(back, on)) <= SQUARE_WITHIN;
  });
}

/** Keeping corners square changes the side opposite, so it starts off where that one was typed. */
export const isOppositeLocked = (layer: Layer, index: number): boolean =>
  Boolean(layer.segments.at((index + 2) % layer.vertices.length)?.lockedLength);

function stretchedLine(
  surface: Surface,
  layer: Layer,
  index: number,
  metres: number,
  carriesNext: boolean,
): Layer {
  const [from, oldEnd] = segmentEnds(layer, index);
  const end = surface.advance(from, oldEnd, metres);
  const [endIndex, nextIndex] = [1, 2].map((step) => (index + step) % layer.vertices.length);
  if (!carriesNext) return withVerticesAt(surface, layer, [[endIndex, end]]);

  const [before, after] = [oldEnd, end].map((origin) => chartAt(surface, origin));
  const [oldAxis, axis] = [before, after].map(({ lift }) => directionTo(ORIGIN, lift(from)));
  const arm = splitAlong(oldAxis, before.lift(layer.vertices[nextIndex]));
  return withVerticesAt(surface, layer, [
    [endIndex, end],
    [nextIndex, after.put(joinAlong(axis, arm))],
  ]);
}

function stretchedCurve(surface: Surface, layer: Layer, index: number, metres: number): Layer {
  const [from, to] = segmentEnds(layer, index);
  const start = surface.toPlane(from);
  let factor = 1;
  const scaled = (position: Position): Position =>
    surface.fromPlane(add(start, multiply(subtract(surface.toPlane(position), start), factor)));

  let result = layer;
  for (let round = 0; round < CURVE_ROUNDS; round++) {
    factor *= metres / segmentLength(surface, result, index);
    result = withVerticesAt(surface, layer, [[(index + 1) % layer.vertices.length, scaled(to)]]);
    result = bent(surface, result, index, scaled(segmentMiddle(surface, layer, index)));
  }
  return result;
}

export const misfit = (wanted: number, was: number): Parsed<never> => ({
  ok: false,
  reason: wanted > was ? 'That is too long to fit on the map' : 'That is too short to draw here',
});

/** Sets and locks a segment's length. Its end moves, and with `keepsSquare` the next vertex too. */
export function withTypedLength(
  surface: Surface,
  layer: Layer,
  index: number,
  metres: number,
  keepsSquare: boolean,
): Parsed<Layer> {
  const was = segmentLength(surface, layer, index);
  const carriesNext = keepsSquare && hasSquareCorners(surface, layer, index);
  let next = layer;
  if (!isSameLength(was, metres)) {
    next = layer.segments[index].control
      ? stretchedCurve(surface, layer, index, metres)
      : stretchedLine(surface, layer, index, metres, carriesNext);
  }

  if (!isSameLength(segmentLength(surface, next, index), metres)) return misfit(metres, was);
  if (runOfThree(next, index).some((at) => isCollapsed(surface, next, at))) {
    return { ok: false, reason: 'That would put two corners on one spot' };
  }
  if (next.segments[index].lockedLength === metres) return { ok: true, value: next };
  const locked = { ...next.segments[index], lockedLength: metres };
  return { ok: true, value: { ...next, segments: spliced(next.segments, index, 1, locked) } };
}
