import { joinVertices, vertexAt } from '@/core/drawing/layers';
import { segmentEnds, segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Position, Surface } from '@/types/geometry.types';

import { spliced } from './lists';
import { withTrueLocks } from './locks';
import { controlFor } from './segments';

/** Pixels on a picture and metres on a map. Places this near differ by rounding alone. */
const SAME_PLACE = 1e-7;

export const isSamePlace = (surface: Surface, a: Position, b: Position): boolean =>
  ('x' in a && 'x' in b ? distanceBetween(a, b) : surface.distance(a, b)) < SAME_PLACE;

export const isCollapsed = (surface: Surface, layer: Layer, index: number): boolean =>
  isSamePlace(surface, ...segmentEnds(layer, index));

/** The segments that meet at a vertex: two, or fewer at an open end. */
export function segmentsAt({ vertices, segments }: Layer, index: number): number[] {
  const before = (index + vertices.length - 1) % vertices.length;
  return [before, index].filter((at) => at < segments.length);
}

/** Moves vertices. A curve that ends at one still passes through its handle. */
export function withVerticesAt(
  surface: Surface,
  layer: Layer,
  moves: [index: number, position: Position][],
): Layer {
  const next = { ...layer, vertices: layer.vertices.slice() };
  for (const [at, position] of moves) next.vertices[at] = vertexAt(position, layer.vertices[at].id);

  const touched = moves.flatMap(([at]) => segmentsAt(layer, at));
  for (const at of touched.filter((each) => layer.segments[each].control)) {
    const [from, to] = segmentEnds(next, at);
    const control = controlFor(surface, from, segmentMiddle(surface, layer, at), to);
    next.segments = spliced(next.segments, at, 1, { ...layer.segments[at], control });
  }
  return withTrueLocks(surface, next, touched);
}

/** Moves one vertex. Put on its neighbour, the two become one. */
export function withVertexAt(
  surface: Surface,
  layer: Layer,
  index: number,
  position: Position,
): Layer {
  if (isSamePlace(surface, layer.vertices[index], position)) return layer;
  const moved = withVerticesAt(surface, layer, [[index, position]]);
  const merges = segmentsAt(moved, index).some((at) => isCollapsed(surface, moved, at));
  return merges ? withoutVertex(surface, layer, index) : moved;
}

/** Joins its neighbours, by a curve if it lay between two. Under three corners, a shape opens. */
export function withoutVertex(surface: Surface, layer: Layer, index: number): Layer {
  if (layer.closed && layer.vertices.length === 3) {
    const kept = (index + 1) % 3;
    const vertices = segmentEnds(layer, kept);
    return { ...layer, closed: false, vertices, segments: [layer.segments[kept]] };
  }
  const vertices = spliced(layer.vertices, index, 1);
  const meeting = segmentsAt(layer, index);
  if (meeting.length < 2) {
    return { ...layer, vertices, segments: layer.segments.filter((_, at) => at !== meeting[0]) };
  }

  const [from] = segmentEnds(layer, meeting[0]);
  const [removed, to] = segmentEnds(layer, index);
  const isRounded = meeting.every((at) => layer.segments[at].control);
  const bridge = joinVertices(
    from,
    to,
    isRounded ? controlFor(surface, from, removed, to) : undefined,
  );
  const segments = spliced(spliced(layer.segments, meeting[0], 1, bridge), index, 1);
  const rest = { ...layer, vertices, segments };
  // Taking the tip off a spike leaves its foot twice in a row.
  return isSamePlace(surface, from, to) ? withoutVertex(surface, rest, vertices.indexOf(to)) : rest;
}
