import type { PackedSegments } from '@/types/plan.types';
import type { SnapSource } from '@/types/snap.types';

import type { PlanQuery } from './planQuery';
import { createSegmentSearch } from './segmentIndex';
import { snapToLines } from './snapToLines';
import { snapToWalls } from './snapToWalls';

const MAX_LINE_COUNT = 14;

/** Snaps to a PDF page's walls, or else to its other lines. */
export function createPlanSource(
  lines: PackedSegments | null,
  wallFaces: PackedSegments | null,
): SnapSource {
  const [searchLines, searchWalls] = [lines, wallFaces].map(createSegmentSearch);
  return ({ point, viewport, vertexRadius, edgeRadius, neighbours }) => {
    const { surface, camera, size } = viewport;
    const center = viewport.toWorld({ x: size.width / 2, y: size.height / 2 });
    const query: PlanQuery = {
      point: surface.toPlane(viewport.toWorld(point)),
      viewCenter: surface.toPlane(center),
      neighbours: neighbours.map(surface.toPlane),
      pixelsPerPoint: 1 / camera.scale,
      vertexRadius: vertexRadius / camera.scale,
      edgeRadius: edgeRadius / camera.scale,
      searchWalls,
      findLines: (radius) => searchLines(query.point, radius, MAX_LINE_COUNT),
    };
    return snapToWalls(query) ?? snapToLines(query);
  };
}
