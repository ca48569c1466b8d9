import type { LocalPlane } from '@/core/geometry/localPlane';
import { createPolygon } from '@/core/geometry/polygons';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { measureLayersInSteps } from '@/core/measure/measureLayers';
import { metresPerUnit, outlineOf, spaceOf } from '@/core/measure/outline';
import { measureRing } from '@/core/measure/ring';
import { subtractCutouts } from '@/core/measure/subtractCutouts';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { runSteps } from '@/core/tasks';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';

import { createLayerPlane, projectLayer } from './planeLayers';

export const SPLIT_SPAN = 1000;

/** A layer prepared for the many trial splits of a drag or a search. All rings are positive. */
export interface SplitShape {
  plane: LocalPlane;
  outline: Point[];
  /** The boundary of the net area. `sign` is −1 for a hole. */
  netRings: { ring: Point[]; sign: number }[];
  /** Square metres on the ground, which on a map differ from those in the plane. */
  measureArea(ring: readonly Point[]): number;
}

function createSplitShape(sheet: Sheet, layer: Layer): SplitShape {
  const { surface, findCutouts } = runSteps(measureLayersInSteps(sheet));
  const space = spaceOf(surface);
  const unit = metresPerUnit(getLayerSurface(sheet, layer));
  const plane = createLayerPlane(sheet, layer, SPLIT_SPAN);
  const [outline] = projectLayer(plane, layer);

  function listNetRings(): SplitShape['netRings'] {
    const { region } = outlineOf(surface, layer);
    const net =
      region && subtractCutouts(space, { region, cutouts: findCutouts(layer.id, region) });
    if (net === region) return [{ ring: outline, sign: 1 }];
    return (net?.rings ?? []).map(({ points, signedArea }) => ({
      ring: createPolygon(points.map(plane.project))[0],
      sign: Math.sign(signedArea),
    }));
  }

  return {
    plane,
    outline,
    netRings: listNetRings(),
    measureArea: (ring) =>
      ring.length < 3
        ? 0
        : Math.abs(measureRing(space, ring.map(plane.unproject)).signedArea) * unit * unit,
  };
}

const splitShapes = new WeakMap<Sheet, WeakMap<Layer, SplitShape>>();

export function getSplitShape(sheet: Sheet, layer: Layer): SplitShape {
  const shapesByLayer = getOrCompute(splitShapes, sheet, () => new WeakMap());
  return getOrCompute(shapesByLayer, layer, () => createSplitShape(sheet, layer));
}
