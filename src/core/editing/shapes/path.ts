import { joinVertices, vertexAt } from '@/core/drawing/layers';
import type { Layer } from '@/types/drawing.types';
import type { EditContext } from '@/types/editing.types';
import type { Position, Surface } from '@/types/geometry.types';

import { controlFor, halved } from './segments';
import { isSamePlace } from './vertices';

/** Carries an open layer on to a place, by a curve if there is a place to pass `through`. */
export function extended(
  { surface, newId }: EditContext,
  layer: Layer,
  position: Position,
  through?: Position,
): Layer {
  const last = layer.vertices.at(-1);
  if (last && isSamePlace(surface, last, position)) return layer;
  const vertex = vertexAt(position, newId());
  if (!last) return { ...layer, vertices: [vertex] };
  const control = through && controlFor(surface, last, through, vertex);
  return {
    ...layer,
    vertices: layer.vertices.concat(vertex),
    segments: layer.segments.concat(joinVertices(last, vertex, control)),
  };
}

function endsAtStart(surface: Surface, { vertices }: Layer): boolean {
  return vertices.length > 1 && isSamePlace(surface, vertices[0], vertices[vertices.length - 1]);
}

/** Three corners enclose an area, and so do two with a curve between them. */
export function canClose(surface: Surface, layer: Layer, through?: Position): boolean {
  if (layer.closed || layer.role === 'ruler') return false;
  const corners = layer.vertices.length - (endsAtStart(surface, layer) ? 1 : 0);
  return corners > 2 || (corners === 2 && Boolean(through ?? layer.segments[0].control));
}

/** Closes a layer that `canClose`. One with two corners gains the third that a shape must have. */
export function closedUp(context: EditContext, layer: Layer, through?: Position): Layer {
  const loop = extended(context, layer, layer.vertices[0], through);
  const closing = { ...loop.segments[loop.segments.length - 1], toId: layer.vertices[0].id };
  const segments = loop.segments.slice(0, -1).concat(closing);
  const ring = { ...layer, closed: true, vertices: loop.vertices.slice(0, -1), segments };
  return segments.length > 2
    ? ring
    : halved(context.surface, ring, closing.control ? 0 : 1, context.newId());
}
