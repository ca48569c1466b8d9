import { polygonArea } from 'd3-polygon';

import { joinVertices, vertexAt } from '@/core/drawing/layers';
import { controlThrough } from '@/core/geometry/bezier';
import { segmentEnds, segmentMiddle } from '@/core/geometry/sampling';
import { add, midpoint, multiply, subtract } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Position, Surface } from '@/types/geometry.types';

import { chartAt } from './chart';
import { quarterTurn } from './directions';
import { spliced } from './lists';

/** How far "Bend" bows a segment, as a part of its length. */
const FIRST_BOW = 0.2;

export const controlFor = (
  { toPlane, fromPlane }: Surface,
  from: Position,
  through: Position,
  to: Position,
): Position => fromPlane(controlThrough(toPlane(from), toPlane(through), toPlane(to)));

/** Makes a segment pass through a place, or without one makes it straight. */
export function bent(surface: Surface, layer: Layer, index: number, through?: Position): Layer {
  const [from, to] = segmentEnds(layer, index);
  const segment = joinVertices(from, to, through && controlFor(surface, from, through, to));
  return { ...layer, segments: spliced(layer.segments, index, 1, segment) };
}

const runsClockwise = (surface: Surface, layer: Layer): boolean =>
  polygonArea(
    layer.vertices.map(chartAt(surface, layer.vertices[0]).lift).map(({ x, y }) => [x, y]),
  ) <= 0;

/** Bends a straight segment away from the shape's inside. */
export function bowed(surface: Surface, layer: Layer, index: number): Layer {
  const [from, to] = segmentEnds(layer, index).map(surface.toPlane);
  const outward = runsClockwise(surface, layer) ? -FIRST_BOW : FIRST_BOW;
  const through = add(midpoint(from, to), multiply(quarterTurn(subtract(to, from)), outward));
  return bent(surface, layer, index, surface.fromPlane(through));
}

/** Adds a vertex halfway along a segment. The outline stays where it is, a curve's too. */
export function halved(surface: Surface, layer: Layer, index: number, id: string): Layer {
  const [from, to] = segmentEnds(layer, index);
  const { control } = layer.segments[index];
  const middle = vertexAt(segmentMiddle(surface, layer, index), id);
  const controlBy = (end: Position): Position | undefined =>
    control && surface.fromPlane(midpoint(surface.toPlane(end), surface.toPlane(control)));
  const halves = [
    joinVertices(from, middle, controlBy(from)),
    joinVertices(middle, to, controlBy(to)),
  ];
  return {
    ...layer,
    vertices: spliced(layer.vertices, index + 1, 0, middle),
    segments: spliced(layer.segments, index, 1, ...halves),
  };
}
