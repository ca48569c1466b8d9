import { ClipType } from 'clipper2-ts';

import { focusOn, withLayers } from '@/core/drawing/editState';
import { createLayer } from '@/core/drawing/layers';
import type { LocalPlane } from '@/core/geometry/localPlane';
import { clipPolygons } from '@/core/geometry/polygons';
import { removeMaterials, sumOmittedLengths } from '@/core/materials/omissions';
import { spaceOf } from '@/core/measure/outline';
import { getLayerOutline } from '@/core/measure/pathOutline';
import { intersectRegions } from '@/core/measure/regions';
import { fitName } from '@/core/parsing/parseName';
import type { Layer } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { projectLayer, replaceOutline } from './planeLayers';

export interface LayerPart {
  ring: Point[];
  /** Follows the layer's name, such as "2" or "2a". */
  suffix: string;
}

/**
 * Replaces `whole` with a layer for each of `parts`, of which the first keeps its id. Its own
 * cut-outs are divided among them, and layers that were taken out of it come out of each they touch.
 * `maxShift` is how far the parts' sides lie from those of `whole`, in plane units.
 */
export const replaceWithParts =
  (whole: Layer, plane: LocalPlane, parts: readonly LayerPart[], maxShift = 0): Edit =>
  (editState, { surface, newId }) => {
    const { sheet } = editState;
    const partLayers: Layer[] = [];
    for (const { ring, suffix } of parts) {
      const { id, color } = partLayers.length === 0 ? whole : createLayer(newId(), partLayers);
      const name = fitName(whole.name, ` part ${suffix}`);
      // A typed door must come off one part only.
      const part = sumOmittedLengths(whole, partLayers.length === 0 ? [whole] : []);
      partLayers.push(
        replaceOutline(plane, { ...part, id, color, name }, ring, newId, { maxShift }),
      );
    }

    function findPartsUnder(layer: Layer): Layer[] {
      const { region } = getLayerOutline(sheet, layer);
      return partLayers.filter((part) => {
        const partRegion = getLayerOutline(sheet, part).region;
        return region && partRegion && intersectRegions(spaceOf(surface), partRegion, region);
      });
    }

    function divideCutout(cutout: Layer): Layer[] {
      const owners = findPartsUnder(cutout);
      if (owners.length < 2) return [{ ...cutout, cutFromId: owners.at(0)?.id ?? whole.id }];
      const polygon = projectLayer(plane, cutout);
      return owners.flatMap(({ id: cutFromId }, index) => {
        // Its pieces would have a longer edge, so one with materials stays whole on the first part.
        if (index === 0 && cutout.materialIds.length > 0) return { ...cutout, cutFromId };
        const piece = { ...removeMaterials(cutout), cutFromId };
        const ownerPolygon = projectLayer(plane, owners[index]);
        return clipPolygons(ClipType.Intersection, [polygon], [ownerPolygon]).map(([ring]) =>
          replaceOutline(plane, { ...piece, id: newId() }, ring, newId),
        );
      });
    }

    const layers = sheet.layers.flatMap((layer) => {
      if (layer.id === whole.id) return partLayers;
      if (layer.cutFromId === whole.id) return divideCutout(layer);
      if (!layer.takenOutOfIds?.includes(whole.id)) return layer;
      const takenOutOfIds = [
        ...layer.takenOutOfIds.filter((id) => id !== whole.id),
        ...findPartsUnder(layer).map(({ id }) => id),
      ];
      return { ...layer, takenOutOfIds };
    });
    return { ...withLayers(editState, layers), focus: focusOn(whole.id) };
  };
