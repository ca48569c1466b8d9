// Converts between a sheet's layers and the outlines that corrections work on.
import { copyLayer } from '@/core/drawing/copyLayer';
import { focusOn } from '@/core/drawing/editState';
import { createLayer, shapeThrough, type Shape } from '@/core/drawing/layers';
import { isInRing } from '@/core/geometry/polygons';
import { removeMaterials } from '@/core/materials/omissions';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { fitName } from '@/core/parsing/parseName';
import type { Layer, LayerRole, Sheet } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';
import type { OutlineRing } from '@/types/outline.types';
import type { Correction, EditableOutline } from '@/types/outliner.types';

import { inheritFields, retargetDeductions } from './inheritance';
import { findOutlineAt, toPolygon } from './outlinePolygons';

const outlineCache = new WeakMap<Layer, EditableOutline>();

/** `layer` must be on a picture. */
export const getLayerOutline = (layer: Layer): EditableOutline =>
  getOrCompute(outlineCache, layer, () => ({
    layerId: layer.id,
    corners: layer.vertices as Point[],
    controls: layer.segments.map(({ control }) => (control as Point | undefined) ?? null),
    printedArea: layer.detection?.printedArea ?? undefined,
    isCutByBorder: layer.detection?.isCutByBorder,
  }));

export const listOutlines = ({ layers }: Sheet, role: LayerRole = 'area'): EditableOutline[] =>
  layers
    .filter((layer) => layer.closed && layer.visible && layer.role === role)
    .map(getLayerOutline);

/** The outline of the area layer that covers `point`. A cut-out uncovers it. */
export const findLayerOutlineAt = (sheet: Sheet, point: Point): EditableOutline | undefined =>
  findOutlineAt(listOutlines(sheet, 'cutout'), point)
    ? undefined
    : findOutlineAt(listOutlines(sheet), point);

/** True for a cut-out that Auto outline made of a hole in the layer `layerId`. */
export const isHoleOf = (layer: Layer, layerId: string | undefined): boolean =>
  layer.role === 'cutout' && layer.cutFromId === layerId && layer.detection !== undefined;

/** True for a hole that came with an outline. A cut-out that the user outlined has a seed. */
export const isFoundHole = ({ role, detection }: Layer): boolean =>
  role === 'cutout' && detection?.seed === null;

const toShape = ({ corners, controls }: OutlineRing, newId: () => string): Shape =>
  shapeThrough(
    corners,
    true,
    newId,
    controls?.map((control) => control ?? undefined),
  );

/**
 * Writes each outline to its own layer, an empty layer or a new one, and its holes to cut-outs.
 * `layerIds[i]` is the layer of `outlines[i]`.
 */
export function writeOutlines(
  existing: readonly Layer[],
  outlines: readonly EditableOutline[],
  sensitivity: number,
  newId: () => string,
): { layers: Layer[]; layerIds: string[] } {
  const originals = new Map(existing.map((layer) => [layer.id, layer]));
  const layers = new Map(originals);
  const emptyLayers = existing.filter(({ role, vertices }) => role === 'area' && !vertices.length);
  const lastByStem = new Map<string, Layer>();

  function createNextLayer(stem: string): Layer {
    const last = lastByStem.get(stem);
    const layer = createLayer(newId(), last ? [last] : existing, stem);
    lastByStem.set(stem, layer);
    return layer;
  }

  const layerIds = outlines.map((outline) => {
    const { layerId = '', seed = null, printedArea = null, isCutByBorder = false } = outline;
    const base = layers.get(layerId) ?? emptyLayers.shift() ?? createNextLayer('Layer');
    const layer = {
      ...base,
      ...toShape(outline, newId),
      name: outline.name && base.id !== layerId ? fitName(outline.name) : base.name,
      visible: true,
      detection: { seed, sensitivity, printedArea, isCutByBorder },
    };
    layers.set(base.id, inheritFields(layer, outline, originals, newId));
    for (const hole of outline.holes ?? []) {
      const cutout = createNextLayer('Hole');
      layers.set(cutout.id, {
        ...cutout,
        ...toShape(hole, newId),
        role: 'cutout',
        cutFromId: base.id,
        color: base.color,
        detection: { seed: null, sensitivity, printedArea: null, isCutByBorder: false },
      });
    }
    return base.id;
  });
  return { layers: [...layers.values()], layerIds };
}

/** Makes `outline` a layer, or redraws its layer along with the holes, and focuses that layer. */
export const placeOutline =
  (outline: EditableOutline, sensitivity: number): Edit =>
  (editState, { newId }) => {
    const { sheet } = editState;
    const kept = sheet.layers.filter(
      (layer) => !isFoundHole(layer) || layer.cutFromId !== outline.layerId,
    );
    const { layers, layerIds } = writeOutlines(kept, [outline], sensitivity, newId);
    return { ...editState, sheet: { ...sheet, layers }, focus: focusOn(layerIds[0]) };
  };

/** Applies `correction` to the area layers. Their cut-outs follow the parts that they lie in. */
export const correctLayers =
  (correction: Correction, sensitivity: number): Edit =>
  (editState, { newId }) => {
    const { sheet, focus } = editState;
    const before = listOutlines(sheet);
    const after = correction(before);
    const changed = after.filter((outline) => !before.includes(outline));
    const replacedIds = before.filter((each) => !after.includes(each)).map((each) => each.layerId);
    const { layers: written, layerIds } = writeOutlines(sheet.layers, changed, sensitivity, newId);
    const isDropped = (id: string): boolean => replacedIds.includes(id) && !layerIds.includes(id);

    const layers = retargetDeductions(written, changed, layerIds, isDropped).flatMap((layer) => {
      const { id, role, cutFromId, vertices } = layer;
      if (isDropped(id)) return [];
      if (role !== 'cutout' || !cutFromId || !replacedIds.includes(cutFromId)) return layer;
      const ownerIds = layerIds.filter((_, index) =>
        vertices.some((vertex) => isInRing(toPolygon(changed[index])[0], vertex as Point)),
      );
      if (ownerIds.length === 0) return isDropped(cutFromId) ? [] : layer;
      return ownerIds.map((ownerId, index) => ({
        ...(index === 0 ? layer : copyLayer(removeMaterials(layer), newId)),
        cutFromId: ownerId,
      }));
    });
    if (layers.length === 0) layers.push(createLayer(newId(), []));
    const focusedId = layerIds.at(0) ?? focus.layerId;
    const focused = layers.find(({ id }) => id === focusedId) ?? layers[layers.length - 1];
    return { ...editState, sheet: { ...sheet, layers }, focus: focusOn(focused.id) };
  };
