import { inRuns, SEGMENTS_PER_RUN } from '@/core/drawing/inRuns';
import { dotsPath, segmentCommands, writePoint, type Pen } from '@/core/drawing/svgPath';
import { boxesMeet, boxHolds } from '@/core/geometry/boxes';
import { getRunBounds } from '@/core/geometry/layerBounds';
import { segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import { toScreenBox } from '@/core/surfaces/viewport';
import type { Layer } from '@/types/drawing.types';
import type { SegmentRange } from '@/types/editing.types';
import type { Box, Point, Viewport } from '@/types/geometry.types';

import { isSmallOutline } from './imagePaths';
import { positionLabel, type LabelSpot } from './segmentLabel';

/** The screen length that one of a vertex's two segments needs for each size of marker. */
export const MIN_MARKER_SPACING = { large: 24, small: 6 } as const;
export const MIN_LABELLED_LENGTH = 44;
/** Covers what the loupe shows beyond the stage's edge. */
const CULLING_MARGIN = 24;
/** Detail below this many screen points is omitted. It is under one point in the loupe. */
const MIN_DETAIL = 0.3;

export interface LabelledSegment extends LabelSpot {
  index: number;
}

/** A layer's outline as SVG path data in screen points. */
export interface ScreenOutline {
  path: string;
  largeMarkers: string;
  smallMarkers: string;
  /** The segments in view that are long enough on screen for a length or a handle. */
  labelledSegments: LabelledSegment[];
}

/** Consecutive segments. Its `path` has no initial move, and continues the run before it. */
type OutlineRun = ScreenOutline;

export const NO_MARKERS = { largeMarkers: '', smallMarkers: '', labelledSegments: [] };

const getCullingBox = ({ size }: Viewport): Box => ({
  minX: -CULLING_MARGIN,
  minY: -CULLING_MARGIN,
  maxX: size.width + CULLING_MARGIN,
  maxY: size.height + CULLING_MARGIN,
});

/** `points` are the run's vertices on screen, from index `first` on. */
function buildRunPath(layer: Layer, viewport: Viewport, first: number, points: Point[]): string {
  const formatPosition: Pen = (position) => writePoint(viewport.toScreen(position));
  let path = '';
  let lastPoint = points[0];
  for (let offset = 1; offset < points.length; offset++) {
    const index = first + offset - 1;
    const isRequired = offset === points.length - 1 || layer.segments[index].kind === 'curve';
    if (!isRequired && distanceBetween(lastPoint, points[offset]) < MIN_DETAIL) continue;
    path += segmentCommands(viewport.surface, layer, index, formatPosition);
    lastPoint = points[offset];
  }
  return path;
}

function buildDetailedRun(
  layer: Layer,
  viewport: Viewport,
  first: number,
  end: number,
): OutlineRun {
  const vertices = [
    ...layer.vertices.slice(first, end),
    layer.vertices[end % layer.vertices.length],
  ];
  const points = vertices.map(viewport.toScreen);
  const lengths = points.slice(1).map((point, index) => distanceBetween(points[index], point));
  const cullingBox = getCullingBox(viewport);

  const largeMarkers: Point[] = [];
  const smallMarkers: Point[] = [];
  points.forEach((point, index) => {
    if (!boxHolds(cullingBox, point)) return;
    const spacing = Math.max(lengths[index - 1] ?? 0, lengths[index] ?? 0);
    if (spacing >= MIN_MARKER_SPACING.large) largeMarkers.push(point);
    else if (spacing >= MIN_MARKER_SPACING.small) smallMarkers.push(point);
  });

  return {
    path: buildRunPath(layer, viewport, first, points),
    largeMarkers: dotsPath(largeMarkers),
    smallMarkers: dotsPath(smallMarkers),
    labelledSegments: lengths.flatMap((length, offset) => {
      if (length < MIN_LABELLED_LENGTH) return [];
      const index = first + offset;
      const middle = viewport.toScreen(segmentMiddle(viewport.surface, layer, index));
      return boxHolds(cullingBox, middle)
        ? { index, ...positionLabel(points[offset], middle, points[offset + 1]) }
        : [];
    }),
  };
}

/** A run that is off screen or tiny becomes one line, which leaves the visible fill unchanged. */
function buildRun(layer: Layer, viewport: Viewport, first: number, end: number): OutlineRun {
  const runIndex = Math.floor(first / SEGMENTS_PER_RUN);
  const box = toScreenBox(getRunBounds(layer, viewport.surface)[runIndex], viewport);
  const extent = Math.max(box.maxX - box.minX, box.maxY - box.minY);
  if (extent >= MIN_DETAIL && boxesMeet(box, getCullingBox(viewport))) {
    return buildDetailedRun(layer, viewport, first, end);
  }
  const lastVertex = layer.vertices[end % layer.vertices.length];
  return { ...NO_MARKERS, path: `L${writePoint(viewport.toScreen(lastVertex))}` };
}

/** Returns `layer`'s outline in runs. Runs whose vertices and segments are unchanged are cached. */
export const getOutlineRuns = inRuns(buildRun);

/** Returns a move to vertex `first`, and the runs of the segments from there up to `end`. */
function getRunsBetween(
  layer: Layer,
  viewport: Viewport,
  first: number,
  end: number,
): OutlineRun[] {
  if (first >= end) return [];
  const move = { ...NO_MARKERS, path: `M${writePoint(viewport.toScreen(layer.vertices[first]))}` };
  const runs = getOutlineRuns(layer, viewport).flatMap((run, runIndex) => {
    const runFirst = runIndex * SEGMENTS_PER_RUN;
    const runEnd = Math.min(runFirst + SEGMENTS_PER_RUN, layer.segments.length);
    if (runEnd <= first || runFirst >= end) return [];
    if (runFirst >= first && runEnd <= end) return run;
    return buildRun(layer, viewport, Math.max(first, runFirst), Math.min(end, runEnd));
  });
  return [move, ...runs];
}

/** Returns the outline of `layer` without the segments in `omitted`. */
export function getScreenOutline(
  layer: Layer,
  viewport: Viewport,
  omitted: SegmentRange | null = null,
): ScreenOutline {
  const { first, count } = omitted ?? { first: 0, count: 0 };
  const segmentCount = layer.segments.length;
  const wrappedCount = Math.max(0, first + count - segmentCount);
  const runs = [
    ...getRunsBetween(layer, viewport, wrappedCount, first),
    ...getRunsBetween(layer, viewport, first + count, segmentCount),
  ];
  const largeMarkers = runs.map((run) => run.largeMarkers).join('');
  const smallMarkers = runs.map((run) => run.smallMarkers).join('');
  return {
    path: runs.map(({ path }) => path).join(''),
    ...(isSmallOutline(layer, viewport)
      ? { largeMarkers: '', smallMarkers: largeMarkers }
      : { largeMarkers, smallMarkers }),
    labelledSegments: runs.flatMap(({ labelledSegments }) => labelledSegments),
  };
}
