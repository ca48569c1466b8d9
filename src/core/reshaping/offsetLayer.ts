import { focusedLayer, focusOn, withLayer, withLayers } from '@/core/drawing/editState';
import { createLayer } from '@/core/drawing/layers';
import { MAX_OFFSET_METRES, type LocalPlane } from '@/core/geometry/localPlane';
import { EXACT_OFFSET_SPAN, offsetPolygons } from '@/core/geometry/polygons';
import { removeMaterials } from '@/core/materials/omissions';
import { getNetRegion } from '@/core/measure/measureLayers';
import { NET_REGION_OPERATIONS } from '@/core/measure/cutouts';
import { spaceOf } from '@/core/measure/outline';
import { fitName } from '@/core/parsing/parseName';
import type { Layer } from '@/types/drawing.types';
import type { Edit, EditContext, EditState } from '@/types/editing.types';
import type { Parsed } from '@/types/units.types';

import { createHoleLayers, createLayerPlane, projectLayer, replaceOutline } from './planeLayers';
import { replaceWithParts } from './replaceWithParts';

const addLayers = (editState: EditState, layers: Layer[]): EditState =>
  withLayers(editState, [...editState.sheet.layers, ...layers]);

const takeOutOf = (layer: Layer, { id }: Layer): Layer => ({
  ...layer,
  takenOutOfIds: [...(layer.takenOutOfIds ?? []), id],
});

/** Makes what was deducted from `original` come off `margin` too, where it reaches into it. */
const inheritDeductions =
  (original: Layer, margin: Layer, plane: LocalPlane): Edit =>
  (editState, { surface, newId }) => {
    const { sheet } = editState;
    const marginRegion = getNetRegion(sheet, margin);
    const layers = sheet.layers.flatMap((layer) => {
      const isOwnCutout = layer.cutFromId === original.id;
      if (!isOwnCutout && !layer.takenOutOfIds?.includes(original.id)) return layer;
      const region = getNetRegion(sheet, layer);
      if (!region || !marginRegion) return layer;
      if (!NET_REGION_OPERATIONS.intersect(spaceOf(surface), region, marginRegion)) return layer;
      if (!isOwnCutout) return takeOutOf(layer, margin);
      const copy = { ...removeMaterials(layer), id: newId(), cutFromId: margin.id };
      return [layer, replaceOutline(plane, copy, projectLayer(plane, layer)[0], newId)];
    });
    return withLayers(editState, layers);
  };

export interface OffsetOptions {
  /** Metres outwards, or inwards if negative. */
  distance: number;
  /** Makes the band between the old and the new outline a layer. The inner shape stays. */
  keepsMargin: boolean;
}

/** Grows or shrinks the focused layer, with mitred corners. Its cut-outs keep their size. */
export function offsetLayer(
  editState: EditState,
  context: EditContext,
  { distance, keepsMargin }: OffsetOptions,
): Parsed<EditState> {
  if (Math.abs(distance) > MAX_OFFSET_METRES) {
    return { ok: false, reason: 'The distance can be at most 100 km' };
  }
  const { newId } = context;
  const { sheet } = editState;
  const layer = focusedLayer(editState);
  const plane = createLayerPlane(sheet, layer, EXACT_OFFSET_SPAN, 2 * Math.abs(distance));
  const original = projectLayer(plane, layer);
  const polygons = offsetPolygons([original], distance / plane.metresPerUnit);
  if (polygons.length === 0) return { ok: false, reason: 'That would leave nothing of the shape' };
  if (layer.role === 'cutout' && polygons[0].length > 1) {
    return { ok: false, reason: 'That would close the cut-out into a ring' };
  }

  function applyOffset(): EditState {
    const maxShift = Math.abs(distance) / plane.metresPerUnit;
    if (polygons.length > 1) {
      const parts = polygons.map(([ring], index) => ({ ring, suffix: String(index + 1) }));
      return replaceWithParts(layer, plane, parts, maxShift)(editState, context);
    }
    const resized = withLayer(
      editState,
      replaceOutline(plane, layer, polygons[0][0], newId, { maxShift }),
    );
    const holes = createHoleLayers(plane, layer, polygons[0], newId);
    return { ...addLayers(resized, holes), focus: focusOn(layer.id) };
  }
  if (!keepsMargin) return { ok: true, value: applyOffset() };

  const [inner, outerPolygon] = distance > 0 ? [editState, polygons[0]] : [applyOffset(), original];
  const { id, color } = createLayer(newId(), [layer]);
  const traits = { ...removeMaterials(layer), id, color, name: fitName(layer.name, ' margin') };
  const margin = replaceOutline(plane, traits, outerPolygon[0], newId);
  const otherIds = new Set(
    sheet.layers.filter((other) => other !== layer).map((other) => other.id),
  );
  const layers = [
    ...inner.sheet.layers.map((each) =>
      each.role === 'area' && !otherIds.has(each.id) ? takeOutOf(each, margin) : each,
    ),
    margin,
    ...createHoleLayers(plane, margin, outerPolygon, newId),
  ];
  const withMargin = { ...withLayers(inner, layers), focus: focusOn(margin.id) };
  return { ok: true, value: inheritDeductions(layer, margin, plane)(withMargin, context) };
}
