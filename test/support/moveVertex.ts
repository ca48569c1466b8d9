import { vertexAt } from '@/core/drawing/layers';
import type { Sheet } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';

/** Returns a copy of `sheet` with one vertex moved. As in a drag, all else keeps its identity. */
export function moveVertex(
  sheet: Sheet,
  layerIndex: number,
  vertexIndex: number,
  position: Position,
): Sheet {
  const layers = [...sheet.layers];
  const vertices = [...layers[layerIndex].vertices];
  vertices[vertexIndex] = vertexAt(position, vertices[vertexIndex].id);
  layers[layerIndex] = { ...layers[layerIndex], vertices };
  return { ...sheet, layers };
}
