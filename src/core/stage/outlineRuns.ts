import { inRuns } from '@/core/drawing/inRuns';
import { dotsPath, segmentCommands, writePoint, type Pen } from '@/core/drawing/svgPath';
import { boxHolds } from '@/core/geometry/boxes';
import { segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';

import { spotAlong, type LabelSpot } from './segmentLabel';

/** Vertices closer than this on screen would only thicken the line, so they get no dot. */
export const DOT_SPACING = 12;
const SHORTEST_LABELLED = 44;

export interface RoomySegment extends LabelSpot {
  index: number;
}

/** A stretch of a layer's outline in screen points. */
export interface OutlineRun {
  start: string;
  commands: string;
  dots: string;
  roomy: RoomySegment[];
}

function drawRun(layer: Layer, viewport: Viewport, first: number, end: number): OutlineRun {
  const segments = layer.segments.slice(first, end);
  const vertices = [
    ...layer.vertices.slice(first, end),
    layer.vertices[end % layer.vertices.length],
  ];
  const points = vertices.map(viewport.toScreen);
  const spans = segments.map((_, at) => distanceBetween(points[at], points[at + 1]));
  const { width, height } = viewport.size;
  const screen = {
    minX: -DOT_SPACING,
    minY: -DOT_SPACING,
    maxX: width + DOT_SPACING,
    maxY: height + DOT_SPACING,
  };
  const hasRoom = (at: number): boolean =>
    Math.max(spans[at - 1] ?? 0, spans[at] ?? 0) >= DOT_SPACING;
  const pen: Pen = (position) => writePoint(viewport.toScreen(position));

  return {
    start: `M${writePoint(points[0])}`,
    commands: segments
      .map((_, at) => segmentCommands(viewport.surface, layer, first + at, pen))
      .join(''),
    dots: dotsPath(points.filter((point, at) => hasRoom(at) && boxHolds(screen, point))),
    roomy: spans.flatMap((span, at) => {
      if (span < SHORTEST_LABELLED) return [];
      const index = first + at;
      const middle = viewport.toScreen(segmentMiddle(viewport.surface, layer, index));
      return boxHolds(screen, middle)
        ? { index, ...spotAlong(points[at], middle, points[at + 1]) }
        : [];
    }),
  };
}

/** Returns `layer`'s outline in runs. Runs whose vertices and segments are unchanged are cached. */
export const getOutlineRuns = inRuns(drawRun);

/** The segments in view that are long enough on screen for a length or a handle. */
export const roomySegments = (layer: Layer, viewport: Viewport): RoomySegment[] =>
  getOutlineRuns(layer, viewport).flatMap(({ roomy }) => roomy);
