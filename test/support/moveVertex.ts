import { vertexAt } from '@/core/drawing/layers';
import type { Project } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';

/** Returns a copy of `project` with one vertex moved. As in a drag, all else keeps its identity. */
export function moveVertex(
  project: Project,
  layerIndex: number,
  vertexIndex: number,
  position: Position,
): Project {
  const layers = [...project.layers];
  const vertices = [...layers[layerIndex].vertices];
  vertices[vertexIndex] = vertexAt(position, vertices[vertexIndex].id);
  layers[layerIndex] = { ...layers[layerIndex], vertices };
  return { ...project, layers };
}
