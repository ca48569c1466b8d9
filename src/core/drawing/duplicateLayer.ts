import { spaceOf } from '@/core/measure/outline';
import { getLayerOutline } from '@/core/measure/pathOutline';
import { intersectRegions } from '@/core/measure/regions';
import { fitName } from '@/core/parsing/parseName';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';

import { copyLayer } from './copyLayer';
import { focusOn, withLayers } from './editState';
import { hasArea } from './layerKinds';
import { createLayer } from './layers';

/** Returns the cut-outs that are tied to `layer`, and the visible untied ones that overlap it. */
function findHoles(sheet: Sheet, layer: Layer): Layer[] {
  const space = spaceOf(getSurface(sheet));
  const region = hasArea(layer) ? getLayerOutline(sheet, layer).region : null;
  return sheet.layers.filter((other) => {
    if (other.role !== 'cutout') return false;
    if (other.cutFromId !== null) return other.cutFromId === layer.id;
    const otherRegion = other.visible && getLayerOutline(sheet, other).region;
    return region && otherRegion && intersectRegions(space, region, otherRegion);
  });
}

/** The copy lies exactly on the original, selected and ready to be moved. Its holes are its own. */
export const duplicateLayer =
  (id: string): Edit =>
  (editState, { newId }) => {
    const { sheet } = editState;
    const original = sheet.layers.find((layer) => layer.id === id);
    if (!original) return editState;

    const createCopy = (layer: Layer): Layer => ({
      ...copyLayer(layer, newId),
      name: fitName(layer.name, ' copy'),
    });
    const { color } = createLayer(original.id, sheet.layers);
    const copy = { ...createCopy(original), color, visible: true };
    const holes = findHoles(sheet, original).map((hole) => ({
      ...createCopy(hole),
      cutFromId: copy.id,
    }));
    const layers = sheet.layers.map((layer) =>
      layer.takenOutOfIds?.includes(id)
        ? { ...layer, takenOutOfIds: [...layer.takenOutOfIds, copy.id] }
        : layer,
    );
    return {
      ...withLayers(editState, [...layers, copy, ...holes]),
      focus: { ...focusOn(copy.id), selection: { kind: 'shape' } },
    };
  };
