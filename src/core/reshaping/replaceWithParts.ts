import { ClipType } from 'clipper2-ts';

import { focusOn, withLayers } from '@/core/drawing/editState';
import { createLayer } from '@/core/drawing/layers';
import type { LocalPlane } from '@/core/geometry/localPlane';
import { clipPolygons } from '@/core/geometry/polygons';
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
 */
export const replaceWithParts =
  (whole: Layer, plane: LocalPlane, parts: readonly LayerPart[]): Edit =>
  (editState, { surface, newId }) => {
    const { sheet } = editState;
    const partLayers: Layer[] = [];
    for (const { ring, suffix } of parts) {
      const { id, color } = partLayers.length === 0 ? whole : createLayer(newId(), partLayers);
      const name = fitName(whole.name, ` part ${suffix}`);
      // A typed door must come off one part only.
      const omissions = partLayers.length === 0 ? whole.omissions : undefined;
      partLayers.push(replaceOutline(plane, { ...whole, id, color, name, omissions }, ring, newId));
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
      return owners.flatMap((owner) =>
        clipPolygons(ClipType.Intersection, [polygon], [projectLayer(plane, owner)]).map(([ring]) =>
          replaceOutline(plane, { ...cutout, id: newId(), cutFromId: owner.id }, ring, newId),
        ),
      );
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
