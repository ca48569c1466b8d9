import { inRuns } from '@/core/drawing/inRuns';
import { dotsPath, segmentCommands, writePoint, type Pen } from '@/core/drawing/svgPath';
import { boxHolds } from '@/core/geometry/boxes';
import { segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Layer } from '@/types/drawing.types';
import type { Point, Viewport } from '@/types/geometry.types';

import { positionLabel, type LabelSpot } from './segmentLabel';

/** The screen length that one of a vertex's two segments needs for each size of marker. */
export const MIN_MARKER_SPACING = { large: 24, small: 6 } as const;
const MIN_LABELLED_LENGTH = 44;
const CULLING_MARGIN = 12;

export interface LabelledSegment extends LabelSpot {
  index: number;
}

/** Consecutive segments of a layer's outline, as SVG path data in screen points. */
export interface OutlineRun {
  start: string;
  commands: string;
  largeMarkers: string;
  smallMarkers: string;
  labelledSegments: LabelledSegment[];
}

function buildRun(layer: Layer, viewport: Viewport, first: number, end: number): OutlineRun {
  const segments = layer.segments.slice(first, end);
  const vertices = [
    ...layer.vertices.slice(first, end),
    layer.vertices[end % layer.vertices.length],
  ];
  const points = vertices.map(viewport.toScreen);
  const lengths = segments.map((_, index) => distanceBetween(points[index], points[index + 1]));
  const screenBounds = {
    minX: -CULLING_MARGIN,
    minY: -CULLING_MARGIN,
    maxX: viewport.size.width + CULLING_MARGIN,
    maxY: viewport.size.height + CULLING_MARGIN,
  };
  const formatPosition: Pen = (position) => writePoint(viewport.toScreen(position));

  const largeMarkers: Point[] = [];
  const smallMarkers: Point[] = [];
  points.forEach((point, index) => {
    if (!boxHolds(screenBounds, point)) return;
    const spacing = Math.max(lengths[index - 1] ?? 0, lengths[index] ?? 0);
    if (spacing >= MIN_MARKER_SPACING.large) largeMarkers.push(point);
    else if (spacing >= MIN_MARKER_SPACING.small) smallMarkers.push(point);
  });

  return {
    start: `M${writePoint(points[0])}`,
    commands: segments
      .map((_, offset) => segmentCommands(viewport.surface, layer, first + offset, formatPosition))
      .join(''),
    largeMarkers: dotsPath(largeMarkers),
    smallMarkers: dotsPath(smallMarkers),
    labelledSegments: lengths.flatMap((length, offset) => {
      if (length < MIN_LABELLED_LENGTH) return [];
      const index = first + offset;
      const middle = viewport.toScreen(segmentMiddle(viewport.surface, layer, index));
      return boxHolds(screenBounds, middle)
        ? { index, ...positionLabel(points[offset], middle, points[offset + 1]) }
        : [];
    }),
  };
}

/** Returns `layer`'s outline in runs. Runs whose vertices and segments are unchanged are cached. */
export const getOutlineRuns = inRuns(buildRun);

/** The segments in view that are long enough on screen for a length or a handle. */
export const getLabelledSegments = (layer: Layer, viewport: Viewport): LabelledSegment[] =>
  getOutlineRuns(layer, viewport).flatMap(({ labelledSegments }) => labelledSegments);
