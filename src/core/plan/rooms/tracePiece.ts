import { boxAround, boxesMeet } from '@/core/geometry/boxes';
import type { Point } from '@/types/geometry.types';

import { createBoxBand, createPolylineBands, getBandCorners } from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { isDoorSwing } from '../walls/findDoors';
import { crossesWall } from '../walls/stripNetworks';
import { findFaces, findSpaceAt, getWindows, touchesBorder } from './findSpaces';
import type { Region } from './regions';
import { fitToFaces } from './tidyRing';

/** The smallest region around `seed` that solid lines enclose, without grid and dimension lines. */
export function tracePiece(model: WallModel, seed: Point): Region | null {
  for (const window of getWindows(seed, model.bounds)) {
    const band = createBoxBand(window);
    const barriers = [
      ...model.searchWalls(band),
      ...model.searchOpenings(band),
      ...model.searchLines(band).filter((line) => !crossesWall(line, model.searchWalls)),
      ...model.arcs
        .filter((arc) => !isDoorSwing(arc) && boxesMeet(window, boxAround(arc.points)))
        .flatMap((arc) => createPolylineBands(arc.points)),
    ];
    const space = findSpaceAt(findFaces([getBandCorners(band)], barriers), seed);
    if (!space) return null;
    if (!touchesBorder(space, window)) return fitToFaces(space);
  }
  return null;
}
