import { joinVertices, vertexAt } from '@/core/drawing/layers';
import { focusedLayer, withLayer } from '@/core/drawing/workpiece';
import type { Draft, Tool, ToolId } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

// SLOT
const tool: Tool = {
  hint: () => 'Tap to place a corner',
  press(_, work, kit) {
    const layer = focusedLayer(work);
    const move = (cursor: Point): Draft => {
      const vertex = vertexAt(kit.viewport.toWorld(cursor), kit.newId());
      const added = layer.vertices.slice(-1).map((last) => joinVertices(last, vertex));
      const next = {
        ...layer,
        vertices: [...layer.vertices, vertex],
        segments: [...layer.segments, ...added],
      };
      return {
        work: withLayer(work, next),
        cursor,
        previewSegments: added.map(() => layer.segments.length),
      };
    };
    return { move, release: move };
  },
};

export const TOOLS = { line: { tool } } as Record<ToolId, { tool: Tool }>;
