import { vertexAt } from '@/core/drawing/layers';
import { chartAt } from '@/core/editing/shapes/chart';
import { joinAlong, splitAlong } from '@/core/editing/shapes/directions';
import { isSamePlace } from '@/core/editing/shapes/vertices';
import { segmentEnds } from '@/core/geometry/sampling';
import { add, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Point, Surface } from '@/types/geometry.types';

/**
 * The inverse of `getPlanePoints`. A curve rotates and scales with its chord, so its length stays
 * proportional to the chord's. Locks are not updated.
 */
export function moveVertices(surface: Surface, layer: Layer, points: readonly Point[]): Layer {
  const { put, metresPerUnit } = chartAt(surface, layer.vertices[0]);
  const vertices = layer.vertices.map((vertex, index) => {
    const position = put(multiply(points[index], 1 / metresPerUnit));
    return isSamePlace(surface, vertex, position) ? vertex : vertexAt(position, vertex.id);
  });
  const moved = { ...layer, vertices };

  const segments = layer.segments.map((segment, index) => {
    if (!segment.control) return segment;
    const [oldEnds, newEnds] = [segmentEnds(layer, index), segmentEnds(moved, index)];
    if (oldEnds[0] === newEnds[0] && oldEnds[1] === newEnds[1]) return segment;
    const [oldFrom, oldTo] = oldEnds.map(surface.toPlane);
    const [from, to] = newEnds.map(surface.toPlane);
    const oldChord = subtract(oldTo, oldFrom);
    const offset = splitAlong(oldChord, subtract(surface.toPlane(segment.control), oldFrom));
    const relativeOffset = multiply(offset, 1 / (dot(oldChord, oldChord) || 1));
    const control = add(from, joinAlong(subtract(to, from), relativeOffset));
    return { ...segment, control: surface.fromPlane(control) };
  });
  return { ...moved, segments };
}
