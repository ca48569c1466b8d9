// Two lines that are farther apart than a partition's faces are often not a wall.
import { boxAround } from '@/core/geometry/boxes';

import {
  expandBand,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { MAX_WALL_THICKNESS, type Strip } from './findStrips';
import type { Line } from './mergeLines';
import { isSlender, MAX_PARTITION_THICKNESS, TOUCH_DISTANCE } from './stripNetworks';
import type { SurveyContext } from './surveyContext';

export const MAX_COLUMN_SIDE = 900;
const MIN_COUNTER_DEPTH = 440;
const LINING = { maxThickness: 160, minLength: 1500 };
const MAX_FITTING_GAP = 100;

/** Neither face continues past the strip. */
export const isClosedRectangle = (strip: Strip): boolean =>
  strip.faces.every((face) => getBandLength(face) < getBandLength(strip) + TOUCH_DISTANCE);

const isDeep = (strip: Strip): boolean =>
  !strip.pen.isFill && getBandThickness(strip) > MAX_PARTITION_THICKNESS;

const isLining = (strip: Strip): boolean =>
  getBandThickness(strip) <= LINING.maxThickness && getBandLength(strip) >= LINING.minLength;

function isFittingShaped(strip: Strip, isHatched: boolean, context: SurveyContext): boolean {
  if (strip.pen.isFill) return false;
  if (context.isGeneralPen(strip.pen))
    return isHatched
      ? getBandThickness(strip) >= MIN_COUNTER_DEPTH && !isSlender(strip)
      : !isLining(strip);
  const isDeeperThanWall =
    getBandThickness(strip) > MAX_WALL_THICKNESS && getBandLength(strip) > MAX_COLUMN_SIDE;
  const isLightBox = isDeep(strip) && !context.isHeavy(strip.pen) && isClosedRectangle(strip);
  return !isHatched && (isDeeperThanWall || isLightBox);
}

/** True if `band` stands beside a parallel wall, and not within one. */
export const isAgainstWall = (band: Band, searchWalls: BandSearch<Band>): boolean =>
  getParallelCoverage(expandBand(band, 0, MAX_FITTING_GAP), searchWalls) > 0.5 &&
  getParallelCoverage(expandBand(band, 0, -getBandThickness(band) / 2), searchWalls) < 0.5;

/** A counter, a wardrobe or a cistern, against the wall of a heavier pen. */
export const isFitting = (strip: Strip, isHatched: boolean, context: SurveyContext): boolean =>
  isFittingShaped(strip, isHatched, context) && isAgainstWall(strip, context.searchWalls);

/** Removes the deep strips that are open to the floor at one end. A wall is capped or joins another. */
export function removeNiches(
  strips: Strip[],
  searchLines: BandSearch<Line>,
  hatched: Set<Strip>,
): Strip[] {
  const searchStrips = indexBands(strips);
  function isOpenAt(strip: Strip, x: number, direction: number): boolean {
    const y = (strip.minY + strip.maxY) / 2;
    const createProbe = (near: number, far: number): Band => ({
      axis: strip.axis,
      ...boxAround([near, far].map((distance) => ({ x: x + direction * distance, y }))),
    });
    const ahead = createProbe(TOUCH_DISTANCE, MAX_WALL_THICKNESS);
    return (
      searchLines(createProbe(-TOUCH_DISTANCE, TOUCH_DISTANCE)).every(
        ({ axis }) => axis === strip.axis,
      ) &&
      searchLines(ahead).every(({ pen }) => pen !== strip.pen) &&
      searchStrips(ahead).length === 0
    );
  }
  const isNiche = (strip: Strip): boolean =>
    isDeep(strip) &&
    !isSlender(strip) &&
    (isOpenAt(strip, strip.minX, -1) || isOpenAt(strip, strip.maxX, 1));
  return strips.filter((strip) => hatched.has(strip) || !isNiche(strip));
}
