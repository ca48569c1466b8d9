import { ClipType } from 'clipper2-ts';

import { focusedLayer, focusOn, withLayers } from '@/core/drawing/editState';
import { boxesMeet, expandBox } from '@/core/geometry/boxes';
import { getLayerBounds } from '@/core/geometry/layerBounds';
import {
  clipPolygons,
  getPolygonArea,
  offsetPolygons,
  type Polygon,
} from '@/core/geometry/polygons';
import { sumOmittedLengths } from '@/core/materials/omissions';
import { joinPolygons, subtractPolygons } from '@/core/outline/editing/combinePolygons';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { EditContext, EditState } from '@/types/editing.types';
import type { Parsed } from '@/types/units.types';

import {
  canReshape,
  createHoleLayers,
  createLayerPlane,
  projectLayer,
  replaceOutline,
} from './planeLayers';

/** `joinPolygons` closes gaps of one unit. At this span, that covers the error of a snapped edge. */
const MERGE_SPAN = 30_000;
const MAX_NEIGHBOUR_COUNT = 12;

/** Returns the areas that touch or overlap `layer`, and have its scale and its slope. */
export function findNeighbours(sheet: Sheet, layer: Layer): Layer[] {
  const surface = getSurface(sheet);
  const bounds = getLayerBounds(surface, layer);
  const size = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const searchBox = expandBox(bounds, size / MERGE_SPAN);
  const candidates = sheet.layers.filter(
    (other) =>
      other !== layer &&
      other.role === 'area' &&
      other.slope === layer.slope &&
      canReshape(sheet, other) &&
      boxesMeet(searchBox, getLayerBounds(surface, other)) &&
      getLayerSurface(sheet, other) === getLayerSurface(sheet, layer),
  );
  if (candidates.length === 0) return [];

  const plane = createLayerPlane(sheet, layer, MERGE_SPAN);
  const expanded = offsetPolygons([projectLayer(plane, layer)], 1);
  const neighbours: Layer[] = [];
  for (const other of candidates) {
    const shared = clipPolygons(ClipType.Intersection, [projectLayer(plane, other)], expanded);
    if (shared.length > 0) neighbours.push(other);
    if (neighbours.length === MAX_NEIGHBOUR_COUNT) break;
  }
  return neighbours;
}

/** Joins `absorbed` to the focused layer, which keeps its name, colour, group and materials. */
export function mergeLayers(
  editState: EditState,
  { newId }: EditContext,
  absorbed: Layer,
): Parsed<EditState> {
  const { sheet } = editState;
  const kept = focusedLayer(editState);
  const plane = createLayerPlane(sheet, kept, MERGE_SPAN);
  const toPolygon = (layer: Layer): Polygon => projectLayer(plane, layer);
  const union = joinPolygons(toPolygon(kept), toPolygon(absorbed), 0);
  if (!union) return { ok: false, reason: `${absorbed.name} shares no side with this shape` };

  const isMerged = (id: string | null): boolean => id === kept.id || id === absorbed.id;
  const isOwnCutout = (layer: Layer): boolean =>
    isMerged(layer.cutFromId) && canReshape(sheet, layer);
  const getNetPolygons = (layer: Layer): Polygon[] =>
    clipPolygons(
      ClipType.Difference,
      [toPolygon(layer)],
      sheet.layers
        .filter((other) => other.cutFromId === layer.id && isOwnCutout(other))
        .map(toPolygon),
    );
  const [keptGround, absorbedGround] = [kept, absorbed].map(getNetPolygons);

  // Where one layer covers a hole of the other, the merged layer has no hole.
  const trimmedCutouts = new Map<Layer, Polygon[]>();
  for (const cutout of sheet.layers.filter(isOwnCutout)) {
    const polygon = toPolygon(cutout);
    const ground = cutout.cutFromId === kept.id ? absorbedGround : keptGround;
    const covered = clipPolygons(ClipType.Intersection, [polygon], ground);
    if (covered.some((part) => getPolygonArea(part) > getPolygonArea(polygon) / MERGE_SPAN)) {
      trimmedCutouts.set(cutout, subtractPolygons(polygon, ground));
    }
  }
  if ([...trimmedCutouts.values()].flat().some((polygon) => polygon.length > 1)) {
    return { ok: false, reason: `A cut-out separates ${absorbed.name} from this shape` };
  }

  // A layer that is taken out of the merged one must not also lose ground to it.
  const takenOutIds = sheet.layers
    .filter((layer) => layer.takenOutOfIds?.some(isMerged))
    .map(({ id }) => id);
  const takenOutOfIds = [
    ...new Set([kept, absorbed].flatMap((layer) => layer.takenOutOfIds ?? [])),
  ].filter((id) => !isMerged(id) && !takenOutIds.includes(id));
  const sources = [kept, absorbed];
  const traits = { ...sumOmittedLengths(kept, sources), takenOutOfIds };
  const merged = replaceOutline(plane, traits, union[0], newId, { sources });

  const layers = sheet.layers.flatMap((layer) => {
    if (layer.id === kept.id) return [merged, ...createHoleLayers(plane, merged, union, newId)];
    if (layer.id === absorbed.id) return [];
    if (isMerged(layer.cutFromId)) {
      const cutout = { ...layer, cutFromId: kept.id };
      const toCutout = ([ring]: Polygon): Layer =>
        replaceOutline(plane, { ...cutout, id: newId() }, ring, newId);
      return trimmedCutouts.get(layer)?.map(toCutout) ?? cutout;
    }
    if (!layer.takenOutOfIds?.some(isMerged)) return layer;
    return {
      ...layer,
      takenOutOfIds: [...layer.takenOutOfIds.filter((id) => !isMerged(id)), kept.id],
    };
  });
  return { ok: true, value: { ...withLayers(editState, layers), focus: focusOn(kept.id) } };
}
