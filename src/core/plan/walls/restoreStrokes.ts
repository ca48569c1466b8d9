import { getBoxExtent } from '@/core/geometry/boxes';
import { sumOf } from '@/core/results/statisticsOf';
import type { Pen, PlanGeometry } from '@/types/plan.types';

import { groupBy } from '../collections';
import type { SegmentRun } from './findPolylines';
import { MIN_SAMPLE_LENGTH } from './surveyContext';

/** In picture pixels. The area of a hole is negative. */
interface MeasuredShape extends SegmentRun {
  area: number;
  perimeter: number;
}

/** Thinner than any wall. */
const MAX_STROKE_WIDTH = 30;
const MIN_PERIMETER_RATIO = 8;
const MAX_WIDTH_ERROR = 0.2;
/** A thin triangle is part of a larger fill. */
const MIN_SEGMENT_COUNT = 4;

function measureShape(shape: SegmentRun, coordinates: Float32Array): MeasuredShape {
  let [area, perimeter] = [0, 0];
  let previous = 4 * shape.end - 2;
  for (let offset = 4 * shape.start; offset < 4 * shape.end; offset += 2) {
    const dx = coordinates[offset] - coordinates[previous];
    const dy = coordinates[offset + 1] - coordinates[previous + 1];
    area += (coordinates[offset] * dy - coordinates[offset + 1] * dx) / 2;
    perimeter += Math.sqrt(dx * dx + dy * dy);
    previous = offset;
  }
  return {
    start: shape.start,
    end: shape.end,
    box: shape.box,
    penIndex: shape.penIndex,
    area,
    perimeter,
  };
}

/** Adds each hole to the ring that is painted before it. */
function mergeHoles(rings: MeasuredShape[]): MeasuredShape[] {
  const fills: MeasuredShape[] = [];
  for (const ring of rings) {
    const outer = fills.at(-1);
    if (
      outer?.end === ring.start &&
      outer.penIndex === ring.penIndex &&
      Math.min(ring.area, outer.area) < 0
    ) {
      outer.end = ring.end;
      outer.area += ring.area;
      outer.perimeter += ring.perimeter;
    } else fills.push(ring);
  }
  return fills;
}

/** The width of the rectangle that has this area and perimeter. */
const getWidth = ({ area, perimeter }: MeasuredShape): number =>
  (perimeter - Math.sqrt(Math.max(0, perimeter ** 2 - 16 * area))) / 4;

const isOutlinedStroke = (fill: MeasuredShape, maxWidth: number): boolean =>
  fill.area > 0 &&
  fill.end - fill.start >= MIN_SEGMENT_COUNT &&
  getWidth(fill) <= Math.min(maxWidth, fill.perimeter / MIN_PERIMETER_RATIO);

/** Moves each edge of `fill` to its centre line, in place. */
function collapseEdges(fill: MeasuredShape, coordinates: Float32Array): void {
  for (let offset = 4 * fill.start; offset < 4 * fill.end; offset += 4) {
    const dx = coordinates[offset + 2] - coordinates[offset];
    const dy = coordinates[offset + 3] - coordinates[offset + 1];
    const factor = getWidth(fill) / 2 / (Math.sqrt(dx * dx + dy * dy) || 1);
    for (const end of [offset, offset + 2]) {
      coordinates[end] -= dy * factor;
      coordinates[end + 1] += dx * factor;
    }
  }
}

/** Appends the pen to `pens` unless one of nearly the same width is there. */
function getStrokePenIndex(pens: Pen[], fill: Pen, width: number): number {
  const index = pens.findIndex(
    (pen) =>
      !pen.isFill &&
      !pen.isDashed &&
      pen.color === fill.color &&
      pen.layerId === fill.layerId &&
      Math.abs(pen.width - width) <= MAX_WIDTH_ERROR * width,
  );
  return index >= 0 ? index : pens.push({ ...fill, isFill: false, width }) - 1;
}

/**
 * Layout programs can write every stroke as its filled outline. If most of a page's lines are
 * written so, this makes them strokes again. The segments keep their indices.
 */
export function restoreStrokes(
  geometry: PlanGeometry,
  polylines: SegmentRun[],
  scale: number,
): PlanGeometry {
  const shapes = groupBy(
    polylines.map((shape) => measureShape(shape, geometry.coordinates)),
    ({ penIndex }) => geometry.pens[penIndex].isFill,
  );
  const outlines = mergeHoles(shapes.get(true) ?? []).filter((fill) =>
    isOutlinedStroke(fill, MAX_STROKE_WIDTH / scale),
  );
  const getLength = (list: MeasuredShape[]): number =>
    sumOf(
      list.filter(({ box }) => getBoxExtent(box) * scale >= MIN_SAMPLE_LENGTH),
      ({ perimeter }) => perimeter,
    );
  if (getLength(outlines) / 2 <= getLength(shapes.get(false) ?? [])) return geometry;

  const coordinates = geometry.coordinates.slice();
  const penIndices = geometry.penIndices.slice();
  const pens = [...geometry.pens];
  for (const fill of outlines.sort((a, b) => b.perimeter - a.perimeter)) {
    collapseEdges(fill, coordinates);
    penIndices.fill(
      getStrokePenIndex(pens, pens[fill.penIndex], getWidth(fill)),
      fill.start,
      fill.end,
    );
  }
  return { ...geometry, coordinates, penIndices, pens };
}
