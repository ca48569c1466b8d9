import { dot } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Pen } from '@/types/plan.types';

import {
  combineSearches,
  createPointBand,
  expandBand,
  getBandLength,
  getBandThickness,
  type Band,
  type BandSearch,
} from './axes';
import { findStripsAcrossPens, MIN_WALL_THICKNESS } from './findStrips';
import type { Line } from './mergeLines';
import { crossesWall, isInWalls, TOUCH_DISTANCE } from './stripNetworks';

const MIN_SPAN_LENGTH = 1200;
const MIN_CUT_WALL_COUNT = 3;
const MAX_SPAN_GAP = 340;
const THRESHOLD = { minLength: 600, maxGap: 100, probeDistance: 550, maxCosine: 0.02 };

/** The lines that run from wall to wall: railings, shopfronts, match lines, and counters too. */
export function findSpans(lines: Line[], searchWalls: BandSearch<Band>): Line[] {
  const isAtWall = (end: Point): boolean =>
    searchWalls(createPointBand(end, MAX_SPAN_GAP)).length > 0;
  const cutsWallsOff = (line: Line): boolean =>
    searchWalls(expandBand(line, 0, TOUCH_DISTANCE)).filter(({ axis }) => axis !== line.axis)
      .length >= MIN_CUT_WALL_COUNT;
  return lines.filter(
    (line) =>
      !line.pen.isFill &&
      getBandLength(line) >= MIN_SPAN_LENGTH &&
      ((isAtWall(line.from) && isAtWall(line.to)) || cutsWallsOff(line)) &&
      !isInWalls(line, searchWalls) &&
      !crossesWall(line, searchWalls),
  );
}

/** A zone at each end of `line`, which reaches along it and is shifted across it. */
const getEndZones = ({ axis, minX, maxX, offset }: Line, reach: number, shift = 0): Band[] =>
  [minX, maxX].map((x) =>
    expandBand(
      { axis, minX: x, minY: offset + shift, maxX: x, maxY: offset + shift },
      reach,
      TOUCH_DISTANCE,
    ),
  );

/** The single lines across a gap past which both walls end: thresholds, gates and railings. */
export function findThresholds(
  lines: Line[],
  searchWalls: BandSearch<Band>,
  searchOpenings: BandSearch<Band>,
): Line[] {
  const searchBarriers = combineSearches(searchWalls, searchOpenings);
  const meetsWallsSquarely = (line: Line): boolean =>
    getEndZones(line, THRESHOLD.maxGap).every((zone) =>
      searchWalls(zone).some(
        ({ axis }) => axis === line.axis || Math.abs(dot(axis, line.axis)) < THRESHOLD.maxCosine,
      ),
    );
  const hasFreeSide = (line: Line): boolean =>
    [-THRESHOLD.probeDistance, THRESHOLD.probeDistance].some((shift) =>
      getEndZones(line, MAX_SPAN_GAP, shift).every((zone) => searchBarriers(zone).length === 0),
    );
  return lines.filter(
    (line) =>
      !line.pen.isFill &&
      getBandLength(line) >= THRESHOLD.minLength &&
      !isInWalls(line, searchBarriers) &&
      meetsWallsSquarely(line) &&
      hasFreeSide(line) &&
      !crossesWall(line, searchWalls),
  );
}

/** The walls among `spans` that have only one of their faces in a wall's pen. */
export function findMixedPairs(spans: Line[], wallPens: Set<Pen>): Band[] {
  return findStripsAcrossPens(spans).filter(
    (strip) =>
      getBandThickness(strip) >= MIN_WALL_THICKNESS &&
      strip.faces.every((face) => getBandLength(strip) >= 0.85 * getBandLength(face)) &&
      strip.faces.filter((face) => wallPens.has(face.pen)).length === 1,
  );
}
