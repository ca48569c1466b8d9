import { sumOf } from '@/core/results/statisticsOf';

import {
  expandBand,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  indexBands,
  type BandSearch,
} from './axes';
import type { Strip } from './findStrips';
import type { Line } from './mergeLines';
import type { JoinSearch } from './removeVoids';
import {
  areAligned,
  crossesWall,
  isSlender,
  MAX_PARTITION_THICKNESS,
  measurePairing,
  TOUCH_DISTANCE,
} from './stripNetworks';

const MIN_RUN_LENGTH = 900;
/** Longer than a bed, a bath or a sofa. */
export const MAX_FURNITURE_LENGTH = 2600;
const MIN_PAIRED_FRACTION = 0.55;
const THICKNESS_BIN = 5;
/** A thickness is common if this fraction of the runs has it, within these bounds of their length. */
const COMMON = { fraction: 0.05, minLength: 4000, maxLength: 15_000 };
const MAX_ALIGNMENT_DISTANCE = 8000;
/** The depth of a counter or a wardrobe. */
const MAX_FURNITURE_GAP = 560;
const MAX_EXTENSION_ROUNDS = 3;

/** Returns a test for the thicknesses that much of `runs` has. A building has only a few. */
function findCommonThicknesses(runs: Strip[]): (strip: Strip) => boolean {
  const getBin = (strip: Strip): number => Math.round(getBandThickness(strip) / THICKNESS_BIN);
  const lengths = new Map<number, number>();
  for (const run of runs) {
    for (let bin = getBin(run) - 1; bin <= getBin(run) + 1; bin++) {
      lengths.set(bin, (lengths.get(bin) ?? 0) + getBandLength(run));
    }
  }
  const share = COMMON.fraction * sumOf(runs, getBandLength);
  const minLength = Math.max(COMMON.minLength, Math.min(COMMON.maxLength, share));
  return (strip) => (lengths.get(getBin(strip)) ?? 0) >= minLength;
}

/** True if `strip` touches a wall, but neither crosses one nor lies along one as furniture does. */
function extendsWalls(strip: Strip, searchWalls: BandSearch<Strip>): boolean {
  const beside = expandBand(strip, -TOUCH_DISTANCE, MAX_FURNITURE_GAP);
  return (
    searchWalls(expandBand(strip, MAX_PARTITION_THICKNESS, TOUCH_DISTANCE)).length > 0 &&
    getParallelCoverage(beside, searchWalls) < 0.5 &&
    !strip.faces.some((face) => crossesWall(face, searchWalls))
  );
}

/**
 * Selects the walls among the `strips` of a pen that also draws furniture and dimensions.
 * The faces of walls meet end to end, and so form contours. Other lines only abut or cross them.
 */
export function keepWallContours(
  strips: Strip[],
  hatched: Set<Strip>,
  searchJoins: JoinSearch,
): Strip[] {
  const findJoined = (line: Line): Line[] => searchJoins(line).flat();
  const getPairedFraction = measurePairing(strips);
  const pairs = strips.filter(
    (strip) =>
      getBandLength(strip) >= Math.max(MIN_RUN_LENGTH, 2 * getBandThickness(strip)) &&
      strip.faces.every((face) => getPairedFraction(face) >= MIN_PAIRED_FRACTION),
  );
  const runs = pairs.filter((strip) => strip.faces.every((face) => findJoined(face).length > 0));
  const isCommon = findCommonThicknesses(runs);
  const longAxes = new Set(
    runs.filter((run) => getBandLength(run) > MAX_FURNITURE_LENGTH).map(({ axis }) => axis),
  );
  const plainSeeds = runs.filter(
    (run) => !hatched.has(run) && (isCommon(run) || getBandLength(run) > MAX_FURNITURE_LENGTH),
  );
  // Where most walls are hatched, so are the rest, and plain strips are kept only as their windows.
  if (sumOf([...hatched], getBandLength) > sumOf(plainSeeds, getBandLength)) {
    const searchHatched = indexBands([...hatched]);
    return strips.filter(
      (strip) =>
        searchHatched(expandBand(strip, MAX_FURNITURE_LENGTH, 0)).some((wall) =>
          areAligned(wall, strip),
        ) ||
        (plainSeeds.includes(strip) &&
          getBandThickness(strip) <= MAX_PARTITION_THICKNESS &&
          extendsWalls(strip, searchHatched)),
    );
  }
  const seeds = [...hatched, ...plainSeeds];
  const searchSeeds = indexBands(seeds);
  // A partition may abut the faces of the walls at both of its ends.
  const abutting = pairs.filter(
    (strip) =>
      isCommon(strip) &&
      isSlender(strip) &&
      getBandThickness(strip) <= MAX_PARTITION_THICKNESS &&
      strip.faces.every(
        (face) => getBandLength(face) < getBandLength(strip) + MAX_PARTITION_THICKNESS,
      ),
  );

  const contours = new Set([...seeds, ...abutting].flatMap((strip) => strip.faces));
  for (const line of contours) {
    for (const joined of findJoined(line)) {
      if (!contours.has(joined) && !crossesWall(joined, searchSeeds)) contours.add(joined);
    }
  }
  const kept = new Set(
    strips.filter(
      (strip) =>
        strip.faces.every((face) => contours.has(face)) ||
        searchSeeds(expandBand(strip, MAX_ALIGNMENT_DISTANCE, 0)).some((seed) =>
          areAligned(seed, strip),
        ),
    ),
  );

  // Plaster lines, columns and dimension lines break contours, so walls are also followed end to end.
  const wallLike = strips.filter(
    (strip) =>
      (isCommon(strip) && getBandLength(strip) >= 2 * getBandThickness(strip)) ||
      (getBandLength(strip) >= 2 * MIN_RUN_LENGTH &&
        strip.faces.every((face) => getPairedFraction(face) >= MIN_PAIRED_FRACTION)),
  );
  for (let round = 0; round < MAX_EXTENSION_ROUNDS; round++) {
    const searchKept = indexBands([...kept]);
    for (const strip of wallLike)
      if (!kept.has(strip) && extendsWalls(strip, searchKept)) kept.add(strip);
  }
  // The crosses on a row of cupboards pair up, along an axis that no wall has.
  return [...kept].filter(
    (strip) =>
      getBandThickness(strip) <= MAX_PARTITION_THICKNESS ||
      longAxes.has(strip.axis) ||
      hatched.has(strip) ||
      isSlender(strip),
  );
}
