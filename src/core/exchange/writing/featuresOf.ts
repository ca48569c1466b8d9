import type { Feature, Geometry, Position as LngLat } from 'geojson';

import { sampleLayer } from '@/core/geometry/sampling';
import { netOutlines } from '@/core/measure/netOutlines';
import { getSheetResults } from '@/core/results/getSheetResults';
import { getWgs84Area } from '@/core/results/shapeFigures';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LatLng, Position } from '@/types/geometry.types';
import type { Material } from '@/types/materials.types';

import { layersInUse } from '../importedLayers';
import { positionsOf, RECIPE_PROPERTY, sealOf, type Recipe } from '../recipe';
import { formatMaterialNames, printable } from '../wording';
import { lineGeometry, polygonGeometry } from './geometries';

export interface LayerProperties extends Pick<Layer, 'name' | 'role' | 'visible'> {
  material: string | null;
  area_m2: number | null;
  wgs84_area_m2: number | null;
  perimeter_m: number | null;
  /** The names that web maps take colours from. */
  stroke: string;
  fill: string;
  [RECIPE_PROPERTY]: string;
}

function lngLatOf(position: Position): LngLat {
  const { lng, lat } = position as LatLng;
  return [lng, lat];
}

const hasCurves = (layer: Layer): boolean => layer.segments.some(({ control }) => control);

const isJustCorners = (geometry: Geometry | null, layer: Layer): boolean =>
  !geometry?.type.startsWith('Multi') &&
  positionsOf(geometry).length === layer.vertices.length + Number(layer.closed);

/**
 * A feature for each layer of a map project. An area is the polygon that its cut-outs leave, and
 * a cut-out is only a line, so that the polygons add up to the total in any tool.
 */
export function featuresOf(
  sheet: Sheet,
  materials: readonly Material[],
): Feature<Geometry | null, LayerProperties>[] {
  const surface = getSurface(sheet);
  const remainders = netOutlines(sheet);
  const rows = new Map(getSheetResults(sheet, materials).rows.map((row) => [row.layer, row]));
  const layers = layersInUse(sheet.layers);
  const orders = new Map(layers.map(({ id }, order) => [id, order]));

  const drawn = layers.map((layer) => {
    const outline = sampleLayer(surface, layer);
    const isArea = layer.closed && layer.role === 'area';
    const geometry = isArea
      ? polygonGeometry((remainders.get(layer.id) ?? [[outline]]) as LatLng[][][])
      : lineGeometry((layer.closed ? [...outline, outline[0]] : outline) as LatLng[]);
    return { layer, isArea, geometry };
  });
  const seal = sealOf(drawn);

  return drawn.map(({ layer, isArea, geometry }, order) => {
    const { role, closed, visible, color, cutFromId, vertices, segments } = layer;
    const recipe: Recipe = { seal, order, role, closed, visible, color };
    if (cutFromId !== null) recipe.cutFrom = orders.get(cutFromId);
    if (remainders.has(layer.id) || !isJustCorners(geometry, layer)) {
      recipe.corners = vertices.map(lngLatOf);
    }
    if (hasCurves(layer)) {
      recipe.controls = segments.map(({ control }) => (control ? lngLatOf(control) : null));
    }
    const row = rows.get(layer);
    const properties = {
      name: printable(layer.name),
      role,
      visible,
      material: formatMaterialNames(row?.materials ?? []),
      area_m2: isArea && row ? row.net : null,
      wgs84_area_m2: isArea ? getWgs84Area(sheet, layer) : null,
      perimeter_m: row?.perimeter ?? null,
      stroke: color,
      fill: color,
      [RECIPE_PROPERTY]: JSON.stringify(recipe),
    };
    return { type: 'Feature', properties, geometry };
  });
}
