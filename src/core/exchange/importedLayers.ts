import { createLayer, shapeThrough } from '@/core/drawing/layers';
import { focusOn, withLayers } from '@/core/drawing/editState';
import { fitName } from '@/core/parsing/parseName';
import { fitCameraToLayers, getMapView } from '@/core/stage/sheetView';
import { getCameraRevealingLayer } from '@/core/stage/revealLayer';
import { getMapSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';
import type { Layer, MapSheetSource } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';
import type { Camera, LatLng, Size } from '@/types/geometry.types';
import type { FoundShape } from '@/types/import.types';

const STEMS = { area: 'Layer', cutout: 'Cut-out', ruler: 'Ruler' } as const;

/** Without the empty ones, unless another layer is deducted from them. */
export function layersInUse(layers: readonly Layer[]): Layer[] {
  const targetIds = new Set(
    layers.flatMap(({ cutFromId, takenOutOfIds = [] }) => [cutFromId, ...takenOutOfIds]),
  );
  return layers.filter(({ id, vertices }) => vertices.length > 0 || targetIds.has(id));
}

/** Layers for the shapes, with names and colours that follow on from `existing`. */
export function layersFor(
  shapes: readonly FoundShape[],
  existing: readonly Layer[],
  newId: () => string,
): Layer[] {
  const kept = layersInUse(existing);
  // Each layer is made from the last of its kind. All its siblings would take quadratic time.
  const lastUnnamed = new Map<Layer['role'], Layer[]>();
  let previous = kept;
  const layers = shapes.map(({ name, role, corners, closed, controls, color, visible = true }) => {
    const id = newId();
    const blank = createLayer(id, name ? [] : (lastUnnamed.get(role) ?? kept), STEMS[role]);
    const layer = {
      ...blank,
      ...shapeThrough(corners, closed, newId, controls),
      name: name ? fitName(name).trim() : blank.name,
      color: color ?? createLayer(id, previous).color,
      role,
      visible,
    };
    previous = [layer];
    if (!name) lastUnnamed.set(role, previous);
    return layer;
  });
  const ids = new Map(shapes.map((shape, index) => [shape, layers[index].id]));
  return layers.map((layer, index) => {
    const { cutFrom, takenOutOf, width, slope } = shapes[index];
    return {
      ...layer,
      ...(cutFrom && { cutFromId: ids.get(cutFrom) ?? null }),
      ...(takenOutOf && { takenOutOfIds: takenOutOf.flatMap((shape) => ids.get(shape) ?? []) }),
      ...(width && { width }),
      ...(slope && { slope }),
    };
  });
}

const getLayerToFocus = (layers: readonly Layer[]): Layer =>
  layers.find(({ role, visible }) => role === 'area' && visible) ?? layers[0];

export const addImportedLayers =
  (layers: readonly Layer[]): Edit =>
  (editState) => ({
    ...withLayers(editState, [...layersInUse(editState.sheet.layers), ...layers]),
    focus: focusOn(getLayerToFocus(layers).id),
  });

/** Frames all of `layers`, or only the focused one if it would then be too small to see. */
export function getImportCamera(layers: readonly Layer[], stage: Size): Camera | null {
  const camera = fitCameraToLayers(layers, stage);
  if (!camera) return null;
  const viewport = createViewport(getMapSurface((camera.center as LatLng).lng), camera, stage);
  return getCameraRevealingLayer(getLayerToFocus(layers), viewport) ?? camera;
}

const WHOLE_WORLD = { center: { lat: 0, lng: 0 }, scale: 2 };

/** A map that shows the layers on a stage of this size. */
export function createImportMap(layers: readonly Layer[], stage: Size): MapSheetSource {
  const view = getMapView(getImportCamera(layers, stage) ?? WHOLE_WORLD);
  return { source: 'map', map: { ...view, query: '', formattedAddress: null } };
}
