import { sumOf } from '@/core/results/statisticsOf';

import { indexItems } from '../collections';
import { createPointBand, expandBand, getBandLength, getBandThickness, indexBands } from './axes';
import type { Strip } from './findStrips';
import type { Line } from './mergeLines';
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
const MAX_FURNITURE_LENGTH = 2600;
const MIN_PAIRED_FRACTION = 0.55;
const THICKNESS_BIN = 5;
/** A thickness is common if this fraction of the runs has it, within these bounds of their length. */
const COMMON = { fraction: 0.05, minLength: 4000, maxLength: 15_000 };
const MAX_ALIGNMENT_DISTANCE = 8000;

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

/**
 * Selects the walls among the `strips` of a pen that also draws furniture and dimensions.
 * The faces of walls meet end to end, and so form contours. Other lines only abut or cross them.
 */
export function keepWallContours(strips: Strip[], lines: Line[]): Strip[] {
  if (strips.length === 0) return [];
  const searchEnds = indexItems(
    lines.flatMap((line) => [line.from, line.to].map((end) => ({ line, end }))),
    ({ end }) => createPointBand(end, 0),
  );
  const findJoined = (line: Line): Line[] =>
    [line.from, line.to]
      .flatMap((end) => searchEnds(createPointBand(end, TOUCH_DISTANCE / 2)))
      .map((joined) => joined.line)
      .filter((joined) => joined.axis !== line.axis);

  const getPairedFraction = measurePairing(strips);
  const pairs = strips.filter(
    (strip) =>
      getBandLength(strip) >= Math.max(MIN_RUN_LENGTH, 2 * getBandThickness(strip)) &&
      strip.faces.every((face) => getPairedFraction(face) >= MIN_PAIRED_FRACTION),
  );
  const runs = pairs.filter((strip) => strip.faces.every((face) => findJoined(face).length > 0));
  const isCommon = findCommonThicknesses(runs);
  const seeds = runs.filter((run) => isCommon(run) || getBandLength(run) > MAX_FURNITURE_LENGTH);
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
  return strips.filter(
    (strip) =>
      strip.faces.every((face) => contours.has(face)) ||
      searchSeeds(expandBand(strip, MAX_ALIGNMENT_DISTANCE, 0)).some((seed) =>
        areAligned(seed, strip),
      ),
  );
}
