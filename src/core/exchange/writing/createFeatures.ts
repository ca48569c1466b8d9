import type { Geometry, Position as LngLat } from 'geojson';

import { hasArea } from '@/core/drawing/layerKinds';
import { sampleLayer } from '@/core/geometry/sampling';
import { getNetOutlinesInSteps } from '@/core/measure/netOutlines';
import { getSheetResultsInSteps } from '@/core/results/getSheetResults';
import { getWgs84AreaInSteps } from '@/core/results/shapeFigures';
import { chainSteps, mapInSteps, POINTS_PER_STEP, scaleProgress } from '@/core/steps';
import { getSurface } from '@/core/surfaces/getSurface';
import { getSlopeDegrees } from '@/core/units/formatSlope';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LayerResult } from '@/types/figures.types';
import type { LatLng, Position } from '@/types/geometry.types';
import type { Material } from '@/types/materials.types';
import type { Steps } from '@/types/tasks.types';

import { layersInUse } from '../importedLayers';
import { positionsOf, sealOf, type Recipe } from '../recipe';
import { formatMaterialNames, printable } from '../wording';
import { createPolygonGeometry, lineGeometry } from './geometries';

export interface LayerProperties extends Pick<Layer, 'name' | 'role' | 'visible'> {
  material: string | null;
  area_m2: number | null;
  wgs84_area_m2: number | null;
  perimeter_m: number | null;
  /** Only on a path, whose `perimeter_m` is that of its polygon. */
  length_m?: number;
  width_m?: number;
  /** Only on a layer with a slope. */
  slope_deg?: number;
  surface_area_m2?: number;
  /** The names that web maps take colours from. */
  stroke: string;
  fill: string;
}

export interface LayerFeature {
  layer: Layer;
  geometry: Geometry | null;
  properties: LayerProperties;
  /** Its seal depends on the other features of the file. */
  recipe: Omit<Recipe, 'seal'>;
  /** The seal of this feature alone. */
  checksum: number;
}

const hasCurves = (layer: Layer): boolean => layer.segments.some(({ control }) => control);

function toLngLat(position: Position): LngLat {
  const { lng, lat } = position as LatLng;
  return [lng, lat];
}

const isJustCorners = (geometry: Geometry | null, layer: Layer): boolean =>
  !geometry?.type.startsWith('Multi') &&
  positionsOf(geometry).length === layer.vertices.length + Number(layer.closed);

function* createGeometry(
  sheet: Sheet,
  layer: Layer,
  netPolygons: Position[][][] | undefined,
): Steps<Geometry | null> {
  if (netPolygons) return yield* createPolygonGeometry(netPolygons as LatLng[][][]);
  const positions = hasCurves(layer) ? sampleLayer(getSurface(sheet), layer) : layer.vertices;
  const outline = positions as LatLng[];
  if (hasArea(layer)) return yield* createPolygonGeometry([[outline]]);
  return lineGeometry(layer.closed ? [...outline, outline[0]] : outline);
}

function* createProperties(sheet: Sheet, layer: Layer, row?: LayerResult): Steps<LayerProperties> {
  return {
    name: printable(layer.name),
    role: layer.role,
    visible: layer.visible,
    material: formatMaterialNames(row?.materials ?? []),
    area_m2: hasArea(layer) && row ? row.net : null,
    wgs84_area_m2: hasArea(layer) ? yield* getWgs84AreaInSteps(sheet, layer) : null,
    perimeter_m: row?.edgeLength ?? null,
    ...(row && layer.width && { length_m: row.perimeter, width_m: layer.width }),
    ...(row &&
      layer.slope &&
      hasArea(layer) && { slope_deg: getSlopeDegrees(layer.slope), surface_area_m2: row.surface }),
    stroke: layer.color,
    fill: layer.color,
  };
}

/**
 * Returns a feature for each layer of a map sheet. An area is the polygon that its cut-outs leave,
 * and a cut-out is only a line, so that the polygons add up to the total in any tool.
 */
export function* createFeatures(
  sheet: Sheet,
  materials: readonly Material[],
): Steps<LayerFeature[]> {
  const results = yield* scaleProgress(0, 0.1, getSheetResultsInSteps(sheet, materials));
  const netOutlines = yield* scaleProgress(0.1, 0.3, getNetOutlinesInSteps(sheet));
  const rows = new Map(results.rows.map((row) => [row.layer, row]));
  yield;
  const layers = layersInUse(sheet.layers);
  const orders = new Map(layers.map(({ id }, order) => [id, order]));

  function* createFeature(layer: Layer, order: number): Steps<LayerFeature> {
    const { id, role, closed, visible, color, cutFromId, width, slope, vertices, segments } = layer;
    const geometry = yield* createGeometry(sheet, layer, netOutlines.get(id));
    const recipe: LayerFeature['recipe'] = { order, role, closed, visible, color, width, slope };
    if (cutFromId !== null) recipe.cutFrom = orders.get(cutFromId);
    recipe.takenOutOf = layer.takenOutOfIds?.flatMap((otherId) => orders.get(otherId) ?? []);
    if (netOutlines.has(id) || !isJustCorners(geometry, layer)) {
      recipe.corners = yield* mapInSteps(vertices, toLngLat, POINTS_PER_STEP);
    }
    if (hasCurves(layer)) {
      recipe.controls = segments.map(({ control }) => (control ? toLngLat(control) : null));
    }
    const properties = yield* createProperties(sheet, layer, rows.get(layer));
    yield;
    return { layer, geometry, properties, recipe, checksum: sealOf([{ geometry }]) };
  }

  return yield* scaleProgress(0.3, 1, chainSteps(layers, createFeature));
}

/** Reduces a tied cut-out to its name and recipe. Other tools see it as a hole in its layer. */
export const compactCutout = ({ layer, properties, recipe }: LayerFeature): LayerFeature => ({
  layer,
  geometry: null,
  properties: { ...properties, perimeter_m: null },
  recipe: { ...recipe, corners: layer.vertices.map(toLngLat) },
  checksum: sealOf([{ geometry: null }]),
});
