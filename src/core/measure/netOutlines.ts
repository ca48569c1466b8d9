import { indexBoxes } from '@/core/geometry/boxIndex';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Sheet } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';
import type { Region, Space } from '@/types/measure.types';

import { createCutoutLookup, createNetRegionLookup } from './cutouts';
import { spaceOf } from './outline';
import { subtractCutouts } from './overlaps';
import { intersectRegions, regionIn } from './regions';

/** An outer ring, then its holes. No ring repeats its first point. */
type Polygon = Position[][];

/** Clipping turns outer rings one way and holes the other. Each hole lies in the smallest around it. */
export function polygonsOf(space: Space, { rings }: Region): Polygon[] {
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
  }
  return polygons.reverse();
}

/** What is left of each layer that cut-outs reduce, by its id. Other layers are absent. */
export function netOutlines(sheet: Sheet): ReadonlyMap<string, Polygon[]> {
  const surface = getSurface(sheet);
  const space = spaceOf(surface);
  const getNetRegion = createNetRegionLookup(surface, sheet.layers);
  const findCutouts = createCutoutLookup(surface, sheet.layers);
  const outlines = new Map<string, Polygon[]>();
  for (const layer of sheet.layers) {
    const netRegion = getNetRegion(layer);
    if (!netRegion?.cutouts.length) continue;
    // A clipped cut-out runs along the area's edge, where rounding would leave zero-width spikes.
    const { region } = netRegion;
    const remainder = subtractCutouts(space, {
      region,
      cutouts: findCutouts(layer.id, region.box),
    });
    outlines.set(layer.id, remainder ? polygonsOf(space, remainder) : []);
  }
  return outlines;
}
