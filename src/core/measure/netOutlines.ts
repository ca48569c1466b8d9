import { isPath } from '@/core/drawing/layerKinds';
import { indexBoxes } from '@/core/geometry/boxIndex';
import { runSteps } from '@/core/tasks';
import type { Sheet } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';
import type { NetRegion, Region, Space } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { measureLayersInSteps } from './measureLayers';
import { spaceOf } from './outline';
import { intersectRegions, regionIn } from './regions';
import { subtractCutoutsInSteps } from './subtractCutouts';

/** An outer ring, then its holes. No ring repeats its first point. */
type Polygon = Position[][];

/** Clipping turns outer rings one way and holes the other. Each hole lies in the smallest around it. */
export function* groupRingsInSteps(space: Space, { rings }: Region): Steps<Polygon[]> {
  const outers = rings
    .filter(({ signedArea }) => signedArea > 0)
    .sort((a, b) => a.signedArea - b.signedArea);
  const polygons = outers.map(({ points }): Polygon => [[...points]]);
  const search = indexBoxes(outers.map(({ box }) => box));
  for (const ring of rings.filter(({ signedArea }) => signedArea < 0)) {
    const hole = regionIn(ring);
    const around = search(hole.box, (index) => outers[index].signedArea > hole.area);
    const owner = around.find(
      (index) => index === around.at(-1) || intersectRegions(space, regionIn(outers[index]), hole),
    );
    if (owner !== undefined) polygons[owner].push([...ring.points]);
    yield;
  }
  return polygons.reverse();
}

const polygonsByNetRegion = new WeakMap<NetRegion, Polygon[]>();

/** Returns the net polygons of each path, and of each layer that cut-outs reduce, by its id. */
export function* getNetOutlinesInSteps(sheet: Sheet): Steps<ReadonlyMap<string, Polygon[]>> {
  const { surface, measurements, findCutouts } = yield* measureLayersInSteps(sheet);
  const space = spaceOf(surface);
  const outlines = new Map<string, Polygon[]>();
  for (const { layer, clipped } of measurements) {
    if (!clipped || (clipped.netRegion.cutouts.length === 0 && !isPath(layer))) continue;
    let polygons = polygonsByNetRegion.get(clipped.netRegion);
    if (!polygons) {
      // A clipped cut-out runs along the area's edge, where rounding would leave zero-width spikes.
      const { region } = clipped.netRegion;
      const cutouts = findCutouts(layer.id, region);
      const remainder = yield* subtractCutoutsInSteps(space, { region, cutouts });
      polygons = remainder ? yield* groupRingsInSteps(space, remainder) : [];
      polygonsByNetRegion.set(clipped.netRegion, polygons);
      yield;
    }
    outlines.set(layer.id, polygons);
  }
  return outlines;
}

export const netOutlines = (sheet: Sheet): ReadonlyMap<string, Polygon[]> =>
  runSteps(getNetOutlinesInSteps(sheet));
