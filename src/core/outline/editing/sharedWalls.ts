import { ClipType } from 'clipper2-ts';

import { findInnermostPoint } from '@/core/geometry/interiorPoints';
import { clipPolygons, offsetPolygons, type Polygon } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';
import type { FoundOutline, OutlineResult } from '@/types/outline.types';

import {
  fillGaps,
  findBridge,
  measureGap,
  SLIVER_RADIUS,
  subtractPolygons,
} from './combinePolygons';
import { getOutlineArea, toPolygon } from './outlinePolygons';

const MAX_GAP = { pixels: 4, share: 0.25 };
const MAX_TRACE_COUNT = 6;

/** In pixels, the widest line or wall that `piece` is joined across. */
export const getMaxGap = (piece: FoundOutline): number =>
  MAX_GAP.pixels + MAX_GAP.share * Math.sqrt(getOutlineArea(piece));

/**
 * The walls between `piece` and the other regions that `outline` covers. An outline does not record
 * the walls that it was joined across, so the regions beside `piece` are traced again.
 */
export async function findSharedWalls(
  outline: FoundOutline,
  piece: FoundOutline,
  traceRegion: (seed: Point) => Promise<OutlineResult>,
): Promise<Polygon[]> {
  const piecePolygon = toPolygon(piece);
  const maxGap = getMaxGap(piece);
  // At this depth, a neighbour's floor is wider than the wall before it.
  const surroundings = offsetPolygons([piecePolygon], 3 * maxGap);
  const remainder = subtractPolygons(toPolygon(outline), [piecePolygon]);
  let untraced = clipPolygons(ClipType.Intersection, remainder, surroundings);
  const regions: Polygon[] = [];
  /** The regions behind a wall, unlike the one that `piece` is a part of. */
  const neighbours: Polygon[] = [];
  let wallWidth = 0;
  const findWalls = (): Polygon[] => findBridge(neighbours, [piecePolygon], wallWidth);

  for (let count = 0; count < MAX_TRACE_COUNT; count++) {
    const part = untraced.find((each) => measureGap(each, piecePolygon) <= SLIVER_RADIUS);
    if (!part) break;
    const result = await traceRegion(findInnermostPoint(part));
    if (!result.ok) {
      untraced = untraced.filter((each) => each !== part);
      continue;
    }
    const region = toPolygon(result.outline);
    const gap = measureGap(region, piecePolygon);
    regions.push(region);
    if (gap > SLIVER_RADIUS && gap <= maxGap) {
      neighbours.push(region);
      wallWidth = Math.max(wallWidth, gap);
    }
    const traced = [region, ...findWalls()];
    untraced = untraced.flatMap((each) => subtractPolygons(each, traced));
  }
  if (wallWidth === 0) return [];
  // The walls between the neighbours themselves stay.
  return clipPolygons(ClipType.Difference, findWalls(), [
    ...regions,
    ...fillGaps(neighbours, wallWidth),
  ]);
}
