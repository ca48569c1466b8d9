import { polygonCentroid } from 'd3-polygon';

import { getNetRegion } from '@/core/measure/measureLayers';
import { measureLayer } from '@/core/measure/measureSheet';
import { metresPerUnit, outlineOf, spaceOf } from '@/core/measure/outline';
import { getLayerOutline } from '@/core/measure/pathOutline';
import { mapInSteps, POINTS_PER_STEP } from '@/core/steps';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { runSteps } from '@/core/tasks';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LayerFigures, ShapeFigures, SheetResults } from '@/types/figures.types';
import type { Position } from '@/types/geometry.types';
import type { Ring } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { measureGreatestWidth } from './greatestWidth';
import { measureWgs84NetArea } from './wgs84Area';

const widths = new WeakMap<Ring, number>();
const wgs84Areas = new WeakMap<LayerFigures, number>();

function getClosedRing(sheet: Sheet, layer: Layer): Ring | undefined {
  const { length, sampled } = outlineOf(getSurface(sheet), layer);
  return layer.closed && length > 0 ? sampled : undefined;
}

/** Returns the net area on the WGS84 ellipsoid, or null on an image and for a layer with no area. */
export function* getWgs84AreaInSteps(sheet: Sheet, layer: Layer): Steps<number | null> {
  if (sheet.source !== 'map') return null;
  const ring = getClosedRing(sheet, layer);
  const rings = ring ? [ring] : getLayerOutline(sheet, layer).region?.rings;
  if (!rings) return null;
  const figures = measureLayer(sheet, layer);
  const area =
    wgs84Areas.get(figures) ??
    (yield* measureWgs84NetArea(rings, getNetRegion(sheet, layer), figures));
  wgs84Areas.set(figures, area);
  return area;
}

/** Returns the total with the maps measured on WGS84, or null if none of `sheets` is a map. */
export function* getWgs84TotalInSteps(sheets: readonly SheetResults[]): Steps<number | null> {
  if (!includesMap(sheets)) return null;
  let total = 0;
  for (const { sheet, rows } of sheets.filter(({ hasScale }) => hasScale)) {
    for (const { layer, isCounted, net } of rows) {
      if (isCounted) total += (yield* getWgs84AreaInSteps(sheet, layer)) ?? net;
      yield;
    }
  }
  return total;
}

export const includesMap = (sheets: readonly SheetResults[]): boolean =>
  sheets.some(({ sheet }) => sheet.source === 'map');

export const getWgs84Total = (sheets: readonly SheetResults[]): number | null =>
  runSteps(getWgs84TotalInSteps(sheets));

export function* getShapeFiguresInSteps(sheet: Sheet, layer: Layer): Steps<ShapeFigures> {
  const ring = getClosedRing(sheet, layer);
  if (!ring) return { circularity: null, greatestWidth: null, wgs84: null };
  const { gross, perimeter } = measureLayer(sheet, layer);
  const surface = getLayerSurface(sheet, layer);
  const width = widths.get(ring) ?? (yield* measureGreatestWidth(spaceOf(surface), ring));
  widths.set(ring, width);
  return {
    circularity: (4 * Math.PI * gross) / perimeter ** 2,
    greatestWidth: width * metresPerUnit(surface),
    wgs84: yield* getWgs84AreaInSteps(sheet, layer),
  };
}

export const getShapeFigures = (sheet: Sheet, layer: Layer): ShapeFigures =>
  runSteps(getShapeFiguresInSteps(sheet, layer));

/** Returns the centroid of the gross area, or null if the outline is open or crosses itself. */
export function* getCentroidInSteps(sheet: Sheet, layer: Layer): Steps<Position | null> {
  const ring = getClosedRing(sheet, layer);
  if (!ring || measureLayer(sheet, layer).crossesItself) return null;
  const space = spaceOf(getSurface(sheet));
  const chart = space.chartAround(space.discAround(ring.box, ring.points[0]).center);
  function projectPosition(position: Position): [number, number] {
    const point = chart.toPlane(position);
    return [point.x, point.y];
  }
  const [x, y] = polygonCentroid(yield* mapInSteps(ring.points, projectPosition, POINTS_PER_STEP));
  return Number.isFinite(x + y) ? chart.fromPlane({ x, y }) : null;
}
