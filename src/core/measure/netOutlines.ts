import { indexBoxes } from '@/core/geometry/boxIndex';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Project } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';
import type { Region, Space } from '@/types/measure.types';

import { patchFinder } from './cutouts';
import { spaceOf } from './outline';
import { groundOf } from './overlaps';
import { intersect, regionIn } from './regions';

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
      (index) => index === around.at(-1) || intersect(space, regionIn(outers[index]), hole),
    );
    if (owner !== undefined) polygons[owner].push([...ring.points]);
  }
  return polygons.reverse();
}

/** What is left of each layer that cut-outs reduce, by its id. Other layers are absent. */
export function netOutlines(project: Project): ReadonlyMap<string, Polygon[]> {
  const surface = surfaceOf(project);
  const space = spaceOf(surface);
  const patchOf = patchFinder(surface, project.layers);
  const outlines = new Map<string, Polygon[]>();
  for (const layer of project.layers) {
    const patch = patchOf(layer);
    if (!patch?.bites.length) continue;
    const ground = groundOf(space, patch);
    outlines.set(layer.id, ground ? polygonsOf(space, ground) : []);
  }
  return outlines;
}
