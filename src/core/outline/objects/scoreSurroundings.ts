// A limb has a stronger edge than its wound, and a patch of light can have a stronger one than its
// leaf. What lies around a region tells them apart.
import { getSignedArea } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';

import { getPerimeter, offsetRing } from '../contour/rings';
import { getGreen } from '../raster/colours';
import { findNearestCell, listBorderIndices } from '../raster/grid';
import { getColourAt, toCell, type Level } from '../raster/level';
import { BACKGROUND, fillComponent, FILLED, FOREGROUND } from '../raster/mask';
import { toRgb } from './field';

const SAMPLE_COUNT = 32;
/** How far from a contour its surroundings are sampled, in cells. */
const SAMPLE_DISTANCE = 2.5;
/** By how many levels one channel exceeds another in skin, and in a leaf. */
const MIN_EXCESS = { skin: 8, foliage: 10 };
/** The share of the picture's border that a limb covers. An autumn leaf or a coin covers none. */
const MIN_LIMB_BORDER_SHARE = 0.03;
/** From a tap on a black or yellow wound, in cells of the overview. */
const MAX_SKIN_DISTANCE = 4;
/** In the units of `scoreComponent`. `darkness` and `size` weigh natural logarithms. */
const WEIGHTS = { skin: 2.5, darkness: 3, size: 0.3, foliage: 2 };
const MAX_DARKNESS = 0.4;

/** Scores the `contour` of a region that was found on `level`. */
export type SurroundingsScorer = (contour: Point[], level: Level) => number;

/** Reddish, and not as purple as stained tissue. */
function isSkin(colour: number): boolean {
  const [red, green, blue] = toRgb(colour);
  return red > Math.max(green, blue) + MIN_EXCESS.skin && 2 * (blue - green) < red - blue;
}

/** Green, and not as pure a green as a fluorescent stain. */
function isFoliage(colour: number): boolean {
  const [red, green, blue] = toRgb(colour);
  return green >= Math.max(red, blue + MIN_EXCESS.foliage) && green < 3 * red + MIN_EXCESS.foliage;
}

/** True if `seed` is in or beside skin that runs out of the picture. */
export function isOnLimb(overview: Level, seed: Point): boolean {
  const cells = Uint8Array.from(
    overview.colours.map((colour) => (isSkin(colour) ? FOREGROUND : BACKGROUND)),
  );
  const skin = findNearestCell(
    overview,
    toCell(overview, seed),
    MAX_SKIN_DISTANCE,
    (index) => cells[index] === FOREGROUND,
  );
  if (!skin) return false;
  fillComponent({ ...overview, cells }, skin.y * overview.width + skin.x, FILLED);
  const border = listBorderIndices(overview);
  return (
    border.filter((index) => cells[index] === FILLED).length >=
    MIN_LIMB_BORDER_SHARE * border.length
  );
}

/** The colours at `offset` pixels outside `contour`. */
const sampleAlong = (contour: Point[], level: Level, offset: number): number[] =>
  offsetRing(contour, SAMPLE_COUNT, offset).map((point) => getColourAt(level, point));

const getShare = (colours: number[], isMatch: (colour: number) => boolean): number =>
  colours.filter(isMatch).length / colours.length;

const getBrightness = (colours: number[]): number =>
  colours.reduce((sum, colour) => sum + Math.log(getGreen(colour) + 24), 0) / colours.length;

/** A wound has skin all round, is mostly darker than that skin, and is larger than its patches. */
function scoreWound(inside: number[], outside: number[], area: number): number {
  const darkness = getBrightness(outside) - getBrightness(inside);
  return (
    WEIGHTS.skin * getShare(outside, isSkin) +
    WEIGHTS.size * Math.log(area) +
    WEIGHTS.darkness * Math.max(-MAX_DARKNESS, Math.min(MAX_DARKNESS, darkness))
  );
}

/** A green region with green around it is a part of a leaf. */
const scoreLeaf = (inside: number[], outside: number[]): number =>
  -WEIGHTS.foliage * getShare(inside, isFoliage) * getShare(outside, isFoliage);

/** Null unless `seed` is on a limb or on something green. */
export function chooseSurroundingsScorer(overview: Level, seed: Point): SurroundingsScorer | null {
  const scoreColours = isFoliage(getColourAt(overview, seed))
    ? scoreLeaf
    : isOnLimb(overview, seed) && scoreWound;
  if (!scoreColours) return null;
  return (contour, level) =>
    scoreColours(
      sampleAlong(contour, level, -getSignedArea(contour) / getPerimeter(contour)),
      sampleAlong(contour, level, SAMPLE_DISTANCE * level.scale),
      getSignedArea(contour),
    );
}
