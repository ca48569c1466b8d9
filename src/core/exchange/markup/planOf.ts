import polylabel from 'polylabel';

import { boxAround } from '@/core/geometry/boxes';
import { boxAroundBoth } from '@/core/geometry/boxIndex';
import { traceLayer } from '@/core/geometry/sampling';
import { add, midpoint, multiply, subtract } from '@/core/geometry/vectors';
import { netOutlines } from '@/core/measure/netOutlines';
import { metresPerUnit } from '@/core/measure/outline';
import { getSheetResults } from '@/core/results/getSheetResults';
import { mapSurfaceAround, getSurface } from '@/core/surfaces/getSurface';
import { getLayerScale } from '@/core/surfaces/layerScale';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LayerResult } from '@/types/figures.types';
import type { Box, LatLng, Point, Position } from '@/types/geometry.types';

import { equalAreaAround } from './equalArea';
import { centreOf, longSide, padded } from './frames';

type Flatten = (position: Position) => Point;

export interface PlanShape {
  /** The layer's row in the report and the CSV, from 1. */
  number: number;
  row: LayerResult;
  points: Point[];
  box: Box;
  /** Where a label belongs: deep inside what is left of an area, or midway along a line. */
  anchor: Point;
  flatten: Flatten;
}

/** The visible layers laid flat with y down: in pixels on a picture, and in metres on a map. */
export interface Plan {
  sheet: Sheet;
  shapes: PlanShape[];
  /** Around the shapes, and never empty. */
  box: Box;
  /** Null without a scale. */
  metresPerUnit: number | null;
  /** True if `metresPerUnit` also holds for the layers in scale regions. */
  isTrueScale: boolean;
}

/** Enough of a ring to place a label by. */
const MOST_LABEL_POINTS = 200;
const LABEL_PRECISION = 0.02;

function thinned(ring: readonly Position[], flatten: Flatten): Point[] {
  const stride = Math.ceil(ring.length / MOST_LABEL_POINTS);
  return ring.filter((_, index) => index % stride === 0).map(flatten);
}

function deepestPoint(polygons: readonly Position[][][], flatten: Flatten, box: Box): Point {
  const poles = polygons.map((rings) =>
    polylabel(
      rings.map((ring) => thinned(ring, flatten).map(({ x, y }): [number, number] => [x, y])),
      longSide(box) * LABEL_PRECISION,
    ),
  );
  const [x, y] = poles.reduce((best, pole) => (pole.distance > best.distance ? pole : best));
  return { x, y };
}

function flattenerFor(sheet: Sheet, outlines: readonly Position[][]): Flatten {
  if (sheet.source !== 'map' || outlines.length === 0) return getSurface(sheet).toPlane;
  const { toPlane, fromPlane } = mapSurfaceAround((outlines[0][0] as LatLng).lng);
  const box = boxAround(outlines.flatMap((outline) => thinned(outline, toPlane)));
  const flatten = equalAreaAround(fromPlane(centreOf(box)) as LatLng);
  return (position) => flatten(position as LatLng);
}

/** Resizes a layer in a scale region about the region's centre, so that it has the sheet's scale. */
function withSheetScale(flatten: Flatten, sheet: Sheet, layer: Layer): Flatten {
  const { scaleRegion } = getLayerScale(sheet, layer);
  if (!scaleRegion || sheet.source !== 'image' || !sheet.scale) return flatten;
  const centre = centreOf(scaleRegion.box);
  const factor = scaleRegion.scale.metersPerPixel / sheet.scale.metersPerPixel;
  return (position) => add(centre, multiply(subtract(flatten(position), centre), factor));
}

const NO_SHAPES = { minX: 0, minY: 0, maxX: 100, maxY: 50 };

/** A drawing without the picture needs `isTrueScale`, so that all its shapes have one scale. */
export function planOf(
  sheet: Sheet,
  { isTrueScale = false }: { isTrueScale?: boolean } = {},
): Plan {
  const surface = getSurface(sheet);
  const remainders = netOutlines(sheet);
  const shown = getSheetResults(sheet)
    .rows.map((row, index) => ({ row, number: index + 1 }))
    .filter(({ row }) => row.layer.visible);
  const outlines = shown.map(({ row }) => traceLayer(surface, row.layer));
  const flattenSheet = flattenerFor(sheet, outlines);

  const shapes = shown.map(({ row, number }, index) => {
    const flatten = isTrueScale ? withSheetScale(flattenSheet, sheet, row.layer) : flattenSheet;
    const points = outlines[index].map(flatten);
    const box = boxAround(points);
    const left = remainders.get(row.layer.id);
    const middle = (points.length - 1) / 2;
    const anchor = row.layer.closed
      ? deepestPoint(left?.length ? left : [[outlines[index]]], flatten, box)
      : midpoint(points[Math.floor(middle)], points[Math.ceil(middle)]);
    return { number, row, points, box, anchor, flatten };
  });

  const box =
    shapes.length > 0 ? shapes.map((shape) => shape.box).reduce(boxAroundBoth) : NO_SHAPES;
  return {
    sheet,
    shapes,
    box: longSide(box) > 0 ? box : padded(box, 1),
    metresPerUnit: surface.hasScale ? metresPerUnit(surface) : null,
    isTrueScale,
  };
}
