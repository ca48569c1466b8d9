import { dotsPath, segmentCommands, writePoint, type Pen } from '@/core/drawing/svgPath';
import { boxHolds } from '@/core/geometry/boxes';
import { segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer, Segment, Vertex } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';

import { spotAlong, type LabelSpot } from './segmentLabel';

const SEGMENTS_PER_RUN = 64;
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

interface Remembered {
  first: number;
  vertices: Vertex[];
  segments: Segment[];
  run: OutlineRun;
}

const remembered = new WeakMap<Viewport, Map<number, Remembered>>();

function drawRun(layer: Layer, viewport: Viewport, first: number, end: number): Remembered {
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

  const run = {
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
  return { first, vertices, segments, run };
}

function stillHolds({ first, vertices, segments }: Remembered, layer: Layer, end: number): boolean {
  if (segments.length !== end - first) return false;
  for (let at = first; at < end; at++) {
    if (vertices[at - first] !== layer.vertices[at]) return false;
    if (segments[at - first] !== layer.segments[at]) return false;
  }
  return vertices[end - first] === layer.vertices[end % layer.vertices.length];
}

/** A layer's outline in runs. A drag changes one or two, and the others come back as they were. */
export function outlineRuns(layer: Layer, viewport: Viewport): OutlineRun[] {
  const known = remembered.get(viewport) ?? new Map<number, Remembered>();
  remembered.set(viewport, known);
  const runs: OutlineRun[] = [];
  for (let first = 0; first < layer.segments.length; first += SEGMENTS_PER_RUN) {
    const end = Math.min(first + SEGMENTS_PER_RUN, layer.segments.length);
    const before = known.get(first);
    const now =
      before && stillHolds(before, layer, end) ? before : drawRun(layer, viewport, first, end);
    known.set(first, now);
    runs.push(now.run);
  }
  return runs;
}

/** The segments in view that are long enough on screen for a length or a handle. */
export const roomySegments = (layer: Layer, viewport: Viewport): RoomySegment[] =>
  outlineRuns(layer, viewport).flatMap(({ roomy }) => roomy);
