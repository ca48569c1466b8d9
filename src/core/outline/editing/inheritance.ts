// What a corrected or redrawn outline takes over from the layers that it was made from.

import { carryOmittedSides, type CarryOptions } from '@/core/materials/carryOmittedSides';
import { removeMaterials, sumOmittedLengths } from '@/core/materials/omissions';
import type { Layer } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { EditableOutline } from '@/types/outliner.types';

/** In pixels: how far a side moves when it is traced at another sensitivity. */
const MAX_REDRAW_SHIFT = 3;

const PICTURE_PLANE: CarryOptions['plane'] = {
  project: (position) => position as Point,
  unproject: (point) => point,
};

/** `layer` has the shape of `outline`. `originals` holds the layers before the edit, by id. */
export function inheritFields(
  layer: Layer,
  { layerId, originId, absorbedId, seed }: EditableOutline,
  originals: ReadonlyMap<string | undefined, Layer>,
  newId: () => string,
): Layer {
  const sources = [layerId, originId, absorbedId].flatMap((id) => originals.get(id) ?? []);
  if (sources.length === 0) return layer;
  const options = { plane: PICTURE_PLANE, sources, maxShift: seed ? MAX_REDRAW_SHIFT : 0, newId };
  const origin = originals.get(originId);
  if (!origin) return carryOmittedSides(sumOmittedLengths(layer, sources), options);

  const { groupId, materialIds, slope, takenOutOfIds } = origin;
  const part = { ...removeMaterials(layer), groupId, materialIds, slope, takenOutOfIds };
  return carryOmittedSides(part, options);
}

/**
 * Makes a layer that was taken out of a divided or joined layer come out of its successors.
 * `layerIds[i]` is the layer of `outlines[i]`.
 */
export function retargetDeductions(
  layers: readonly Layer[],
  outlines: readonly EditableOutline[],
  layerIds: readonly string[],
  isDropped: (id: string) => boolean,
): Layer[] {
  const listSuccessorIds = (id: string): string[] =>
    layerIds.filter((_, index) =>
      [outlines[index].originId, outlines[index].absorbedId].includes(id),
    );

  return layers.map((layer) => {
    const { takenOutOfIds: targetIds = [] } = layer;
    // Two layers that are taken out of each other would both lose their overlap.
    const isOneWay = (id: string): boolean =>
      id !== layer.id &&
      !layers.find((other) => other.id === id)?.takenOutOfIds?.includes(layer.id);
    const addedIds = targetIds.flatMap(listSuccessorIds).filter(isOneWay);
    if (addedIds.length === 0 && !targetIds.some(isDropped)) return layer;
    const keptIds = targetIds.filter((id) => !isDropped(id));
    return { ...layer, takenOutOfIds: [...new Set([...keptIds, ...addedIds])] };
  });
}
