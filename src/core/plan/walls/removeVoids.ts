import { cross } from '@/core/geometry/vectors';

import { indexItems } from '../collections';
import {
  createPointBand,
  getBandLength,
  getBandThickness,
  getCoveredLength,
  indexBands,
  projectBand,
  type BandSearch,
} from './axes';
import { MAX_WALL_THICKNESS, MIN_WALL_THICKNESS, type Strip } from './findStrips';
import type { Line } from './mergeLines';
import {
  crossesWall,
  groupByFace,
  isSlender,
  MAX_PARTITION_THICKNESS,
  measurePairing,
  TOUCH_DISTANCE,
} from './stripNetworks';

/** Gives, for each end of a line, the lines that leave it at an angle. */
export type JoinSearch = (line: Line) => Line[][];

const MIN_LEAF_THICKNESS = 30;
/** What stands against a wall is shorter than the wall by this factor and this length. */
const BACKING = { minRatio: 1.5, minExcess: 300 };
const MAX_SECTION_PAIRING = 0.3;
const HATCH = { sampleLength: 600, minLineCount: 3, minSine: 0.45, maxSine: 0.97 };

export function indexJoins(lines: Line[]): JoinSearch {
  const searchEnds = indexItems(
    lines.flatMap((line) => [
      { line, end: line.from },
      { line, end: line.to },
    ]),
    ({ end }) => createPointBand(end, 0),
  );
  return (line) =>
    [line.from, line.to].map((end) =>
      searchEnds(createPointBand(end, TOUCH_DISTANCE))
        .map((joined) => joined.line)
        .filter((joined) => joined.axis !== line.axis),
    );
}

/** True if diagonal lines run from face to face, as only in something that the plan cuts through. */
export function isHatched(strip: Strip, searchLines: BandSearch<Line>): boolean {
  if (getBandThickness(strip) < MIN_WALL_THICKNESS || getBandLength(strip) < HATCH.sampleLength / 2)
    return false;
  const { axis, minY, maxY } = strip;
  const reach = Math.min(HATCH.sampleLength, getBandLength(strip)) / 2;
  const y = (minY + maxY) / 2;
  // An axis or a layer's line may divide a hatched wall into several strips.
  const maxDepth = Math.max(MAX_WALL_THICKNESS, getBandThickness(strip) + TOUCH_DISTANCE);
  const spansFaces = (line: Line): boolean => {
    const sine = Math.abs(cross(line.axis, axis));
    if (sine < HATCH.minSine || sine > HATCH.maxSine) return false;
    const extent = projectBand(axis, line);
    return (
      Math.max(extent.minY - minY, maxY - extent.maxY) <= TOUCH_DISTANCE / 2 &&
      getBandThickness(extent) <= maxDepth
    );
  };
  // The strip may include a door's threshold or a window.
  const positions = new Set(
    [(strip.minX + strip.maxX) / 2, strip.minX + reach, strip.maxX - reach].map(Math.round),
  );
  return [...positions].some(
    (x) =>
      searchLines({ axis, minX: x - reach, minY: y, maxX: x + reach, maxY: y }).filter(spansFaces)
        .length >= HATCH.minLineCount,
  );
}

/**
 * Keeps the wall-thick strips, except for the floor between two walls, and between a wall and a
 * shelf, a section line or anything else that is drawn along it.
 */
export function removeVoids(
  strips: Strip[],
  hatched: Set<Strip>,
  searchJoins: JoinSearch,
): Strip[] {
  const stripsByFace = groupByFace(strips);

  /** True if strips that `accepts` lie behind most of the given face of `strip`. */
  function isBacked(strip: Strip, side: number, accepts: (backing: Strip) => boolean): boolean {
    const backings = stripsByFace[1 - side].get(strip.faces[side]);
    return (
      backings !== undefined &&
      getCoveredLength(backings.filter(accepts), strip) > getBandLength(strip) / 2
    );
  }

  /** True if strips as thick as `strip` run along most of its given face, as a wall's layer does. */
  function followsFace(strip: Strip, side: number): boolean {
    const face = strip.faces[side];
    const alike = (stripsByFace[side].get(face) ?? []).filter(
      (other) => Math.abs(getBandThickness(other) - getBandThickness(strip)) < TOUCH_DISTANCE,
    );
    return getCoveredLength(alike, face) >= getBandLength(face) / 2;
  }

  function isVoidAt(strip: Strip, side: number): boolean {
    const thickness = getBandThickness(strip);
    const isThinnerFrom = (min: number) => (backing: Strip) =>
      getBandThickness(backing) >= min && getBandThickness(backing) < thickness;
    if (
      thickness > MAX_PARTITION_THICKNESS &&
      isBacked(strip, side, isThinnerFrom(MIN_WALL_THICKNESS))
    ) {
      // Masonry behind its insulation looks the same, but its free face turns a corner at each end.
      const isMasonry =
        thickness <= MAX_WALL_THICKNESS &&
        !isBacked(strip, 1 - side, isThinnerFrom(MIN_LEAF_THICKNESS)) &&
        followsFace(strip, 1 - side) &&
        searchJoins(strip.faces[1 - side]).every((joined) => joined.length > 0);
      if (!isMasonry) return true;
    }
    const minBackingLength = BACKING.minRatio * getBandLength(strip) + BACKING.minExcess;
    const isLongerWall = (backing: Strip): boolean =>
      getBandThickness(backing) >= MIN_WALL_THICKNESS && getBandLength(backing) > minBackingLength;
    return isBacked(strip, side, isLongerWall) && !followsFace(strip, side);
  }

  return strips.filter(
    (strip) =>
      getBandThickness(strip) >= MIN_WALL_THICKNESS &&
      (strip.pen.isFill || hatched.has(strip) || !(isVoidAt(strip, 0) || isVoidAt(strip, 1))),
  );
}

/** Removes the strips along a line that runs through walls and is mostly unpaired. */
export function removeSectionLines(strips: Strip[]): Strip[] {
  const getPairedFraction = measurePairing(strips);
  const searchSlender = indexBands(strips.filter(isSlender));
  const sectionLines = new Set(
    [...new Set(strips.flatMap((strip) => strip.faces))].filter(
      (face) =>
        !face.pen.isFill &&
        getPairedFraction(face) < MAX_SECTION_PAIRING &&
        crossesWall(face, searchSlender),
    ),
  );
  return strips.filter((strip) => !strip.faces.some((face) => sectionLines.has(face)));
}
