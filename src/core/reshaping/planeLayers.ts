import { createLayer, shapeThrough } from '@/core/drawing/layers';
import { createLocalPlane, type LocalPlane } from '@/core/geometry/localPlane';
import type { Polygon } from '@/core/geometry/polygons';
import { carryOmittedSides, type CarryOptions } from '@/core/materials/carryOmittedSides';
import { outlineOf } from '@/core/measure/outline';
import { toOutline, toPolygon } from '@/core/outline/editing/outlinePolygons';
import { fitName } from '@/core/parsing/parseName';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';

/** Splitting, merging and offsetting need a visible, closed outline that does not cross itself. */
export function canReshape(sheet: Sheet, layer: Layer): boolean {
  const { region, crossings } = outlineOf(getSurface(sheet), layer);
  return layer.visible && region !== null && crossings.length === 0;
}

export const createLayerPlane = (
  sheet: Sheet,
  layer: Layer,
  span: number,
  marginMetres = 0,
): LocalPlane =>
  createLocalPlane(getLayerSurface(sheet, layer), layer.vertices, span, marginMetres);

export const projectLayer = (plane: LocalPlane, { vertices, segments }: Layer): Polygon =>
  toPolygon({
    corners: vertices.map(plane.project),
    controls: segments.map(({ control }) => (control ? plane.project(control) : null)),
  });

/**
 * Gives `layer` the outline `ring`, and drops what described its old one. Uncut curves and omitted
 * sides remain.
 */
export function replaceOutline(
  plane: LocalPlane,
  layer: Layer,
  ring: Point[],
  newId: () => string,
  carryOptions: Partial<Pick<CarryOptions, 'sources' | 'maxShift'>> = {},
): Layer {
  const { detection, constraints, sketch, ...traits } = layer;
  const { corners, controls = [] } = toOutline([ring]);
  const positions = controls.map((control) => (control ? plane.unproject(control) : undefined));
  const shape = shapeThrough(corners.map(plane.unproject), true, newId, positions);
  const options = { plane, sources: [layer], maxShift: 0, newId, ...carryOptions };
  return carryOmittedSides({ ...traits, ...shape }, options);
}

/** Returns a cut-out of `owner` for each hole of `polygon`. */
export const createHoleLayers = (
  plane: LocalPlane,
  owner: Layer,
  [, ...holes]: Polygon,
  newId: () => string,
): Layer[] =>
  holes.map((ring, index) => {
    const hole: Layer = {
      ...createLayer(newId(), [owner]),
      name: fitName(owner.name, holes.length > 1 ? ` hole ${index + 1}` : ' hole'),
      role: 'cutout',
      cutFromId: owner.id,
    };
    return replaceOutline(plane, hole, ring, newId);
  });
