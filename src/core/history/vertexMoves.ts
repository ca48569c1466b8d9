import { vertexAt } from '@/core/drawing/layers';
import type { Vertex } from '@/types/drawing.types';
import type { ListChange, MoveChange } from '@/types/history.types';

import { applyDeltas, encodeDeltas } from './numberDeltas';

/** Fewer vertices are stored whole. */
const MIN_VERTEX_COUNT = 64;
/** Keeps each block far below the size of a storage chunk. */
const VERTICES_PER_BLOCK = 1000;

type Coordinates = [horizontal: Float64Array, vertical: Float64Array];

function getCoordinates(vertices: readonly Vertex[]): Coordinates {
  const horizontal = new Float64Array(vertices.length);
  const vertical = new Float64Array(vertices.length);
  vertices.forEach((vertex, index) => {
    // Adding 0 turns -0 into 0, as saving it in JSON does.
    horizontal[index] = ('lat' in vertex ? vertex.lng : vertex.x) + 0;
    vertical[index] = ('lat' in vertex ? vertex.lat : vertex.y) + 0;
  });
  return [horizontal, vertical];
}

/** Returns a compact equivalent of `change`, or null unless it only moves many vertices. */
export function toMoveChange(change: ListChange): MoveChange | null {
  const before = change.removed as Vertex[];
  const after = change.inserted as Vertex[];
  const isMove =
    change.path.at(-1) === 'vertices' &&
    before.length >= MIN_VERTEX_COUNT &&
    before.length === after.length &&
    before.every(({ id }, index) => id === after[index].id);
  if (!isMove) return null;

  const blocks: MoveChange['blocks'] = [];
  for (let offset = 0; offset < before.length; offset += VERTICES_PER_BLOCK) {
    const from = getCoordinates(before.slice(offset, offset + VERTICES_PER_BLOCK));
    const to = getCoordinates(after.slice(offset, offset + VERTICES_PER_BLOCK));
    blocks.push({
      count: from[0].length,
      deltas: [encodeDeltas(from[0], to[0]), encodeDeltas(from[1], to[1])],
    });
  }
  return { path: change.path, index: change.index, blocks };
}

/** Applies `change` if `sign` is 1, and reverts it if `sign` is -1. */
export function moveVertices(vertices: Vertex[], change: MoveChange, sign: 1 | -1): Vertex[] {
  const movedVertices = vertices.slice();
  let start = change.index;
  for (const { count, deltas } of change.blocks) {
    const block = vertices.slice(start, start + count);
    const [horizontal, vertical] = getCoordinates(block);
    applyDeltas(horizontal, deltas[0], sign);
    applyDeltas(vertical, deltas[1], sign);
    for (const [index, vertex] of block.entries()) {
      const position =
        'lat' in vertex
          ? { lat: vertical[index], lng: horizontal[index] }
          : { x: horizontal[index], y: vertical[index] };
      movedVertices[start + index] = vertexAt(position, vertex.id);
    }
    start += count;
  }
  return movedVertices;
}
