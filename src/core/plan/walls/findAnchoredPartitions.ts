import type { Point } from '@/types/geometry.types';

import {
  createPointBand,
  expandBand,
  getBandEnds,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { MIN_STUD_THICKNESS, type Strip } from './findStrips';
import { MAX_DOORWAY_WIDTH } from './gapSymbols';
import { areAligned, crossesWall, TOUCH_DISTANCE } from './stripNetworks';

const MAX_THICKNESS = 210;
const MIN_LENGTH = 600;
/** A bath, a counter or a wardrobe has its front within this distance of a wall. */
const MAX_FITTING_DEPTH = 820;
/** Longer than the kerb of a shower. */
export const MIN_SPANNING_LENGTH = 1500;

export const isAtWall = (end: Point, searchWalls: BandSearch<Band>): boolean =>
  searchWalls(createPointBand(end, 2 * TOUCH_DISTANCE)).length > 0;

/** A window's frame continues a thicker wall. */
const isInReveal = (strip: Strip, searchWalls: BandSearch<Band>): boolean =>
  searchWalls(expandBand(strip, MAX_THICKNESS, -TOUCH_DISTANCE)).some(
    (wall) =>
      wall.axis === strip.axis && getBandThickness(wall) > getBandThickness(strip) + TOUCH_DISTANCE,
  );

const isPartitionLike = (strip: Strip, searchWalls: BandSearch<Band>): boolean =>
  getBandThickness(strip) >= MIN_STUD_THICKNESS &&
  getBandThickness(strip) <= MAX_THICKNESS &&
  getBandLength(strip) >= MIN_LENGTH &&
  getParallelCoverage(
    expandBand(strip, 0, strip.pen.isFill ? -TOUCH_DISTANCE : MAX_FITTING_DEPTH),
    searchWalls,
  ) < 0.5 &&
  (strip.pen.isFill || !isInReveal(strip, searchWalls)) &&
  !strip.faces.some((face) => crossesWall(face, searchWalls));

/**
 * Finds the partitions of any pen that lead from wall to wall, around corners and through doorways.
 * Furniture has a free end, or stands along a wall.
 */
export function findAnchoredPartitions(
  strips: Strip[],
  searchWalls: BandSearch<Band>,
  searchFrames: BandSearch<Band>,
): Strip[] {
  const candidates = new Set(strips.filter((strip) => isPartitionLike(strip, searchWalls)));
  const searchCandidates = indexBands([...candidates]);

  function findNeighbours(strip: Strip, side: number): Strip[] {
    const x = side === 0 ? strip.minX : strip.maxX;
    const end = { ...strip, minX: x, maxX: x };
    const pastDoorway = searchCandidates(expandBand(end, MAX_DOORWAY_WIDTH, 0)).filter(
      (other) => areAligned(strip, other) && (side === 0 ? x - other.maxX : other.minX - x) >= 0,
    );
    const aroundCorner = searchCandidates(expandBand(end, TOUCH_DISTANCE)).filter(
      ({ axis }) => axis !== strip.axis,
    );
    return [...pastDoorway, ...aroundCorner].filter(
      (other) => other.pen === strip.pen && candidates.has(other),
    );
  }
  const hasFreeEnd = (strip: Strip): boolean =>
    getBandEnds(strip).some(
      (end, side) =>
        !isAtWall(end, searchWalls) &&
        searchFrames(createPointBand(end, TOUCH_DISTANCE)).length === 0 &&
        findNeighbours(strip, side).length === 0,
    );
  const findAllNeighbours = (strip: Strip): Strip[] =>
    [0, 1].flatMap((side) => findNeighbours(strip, side));

  const queue = [...candidates];
  for (const strip of queue) {
    if (hasFreeEnd(strip) && candidates.delete(strip)) queue.push(...findAllNeighbours(strip));
  }
  const anchored = new Set(
    [...candidates].filter(
      (strip) =>
        getBandEnds(strip).some((end) => isAtWall(end, searchWalls)) &&
        getBandLength(strip) >= MIN_SPANNING_LENGTH,
    ),
  );
  for (const strip of anchored) findAllNeighbours(strip).forEach((other) => anchored.add(other));
  return [...anchored];
}
