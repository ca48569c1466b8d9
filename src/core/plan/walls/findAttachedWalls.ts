import type { Pen } from '@/types/plan.types';

import { isDark } from '../extraction/pens';
import {
  combineSearches,
  createPointBand,
  expandBand,
  getBandEnds,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  indexBands,
  isInBand,
  type Band,
  type BandSearch,
} from './axes';
import { isClosedRectangle, MAX_COLUMN_SIDE } from './deepStrips';
import { findAnchoredPartitions, MIN_SPANNING_LENGTH } from './findAnchoredPartitions';
import type { Door } from './findDoors';
import { MIN_STUD_THICKNESS, type Strip } from './findStrips';
import { MAX_FURNITURE_LENGTH } from './keepWallContours';
import {
  areAligned,
  crossesWall,
  findComponents,
  isInWalls,
  MAX_PARTITION_THICKNESS,
  MAX_WINDOW_WIDTH,
  TOUCH_DISTANCE,
} from './stripNetworks';
import type { PenSurvey } from './surveyPen';

interface WallEvidence {
  walls: Strip[];
  partitions: Strip[];
  doors: Door[];
  surveys: PenSurvey[];
  /** The surveys of the pens that draw walls. */
  accepted: PenSurvey[];
  purePens: Set<Pen>;
}

const MIN_COLUMN_SIDE = 150;
const MAX_FILLED_COLUMN_SIDE = 1300;
/** A pen with this much of its length on walls draws their pattern or their outline. */
const MIN_WALL_OVERLAP = 0.5;
const MIN_WINDOW_LENGTH = 500;
const MAX_JAMB_LENGTH = 900;
const FRAME_WIDTH = 100;

const isStudWallThick = (strip: Strip): boolean =>
  getBandThickness(strip) >= MIN_STUD_THICKNESS &&
  getBandThickness(strip) <= MAX_PARTITION_THICKNESS;

const isAlongWall = (strip: Strip, searchWalls: BandSearch<Band>): boolean =>
  getParallelCoverage(expandBand(strip, 0, MAX_PARTITION_THICKNESS), searchWalls) >= 0.5;

/** The items of `search` that have exactly one of their ends at `block`. */
function findEndingAt(block: Band, search: BandSearch<Band>): Band[] {
  const zone = expandBand(block, TOUCH_DISTANCE);
  return search(zone).filter(
    (band) => getBandEnds(band).filter((end) => isInBand(zone, end)).length === 1,
  );
}

const isColumnSized = (strip: Strip, maxSide = MAX_COLUMN_SIDE): boolean =>
  Math.min(getBandLength(strip), getBandThickness(strip)) >= MIN_COLUMN_SIDE &&
  getBandLength(strip) <= maxSide;

/** A block of any pen that a wall or a window ends at. Furniture stands against the side of a wall. */
const isColumn = (
  strip: Strip,
  searchWalls: BandSearch<Band>,
  searchWindows: BandSearch<Band>,
): boolean =>
  isColumnSized(strip) &&
  isClosedRectangle(strip) &&
  !isInWalls(strip, searchWalls) &&
  findEndingAt(strip, combineSearches(searchWalls, searchWindows)).some(
    (wall) => getBandLength(wall) > getBandThickness(wall),
  );

/** A dark block that a long partition ends at. */
const isFilledColumn = (strip: Strip, searchPartitions: BandSearch<Band>): boolean =>
  strip.pen.isFill &&
  isDark(strip.pen) &&
  isColumnSized(strip, MAX_FILLED_COLUMN_SIDE) &&
  findEndingAt(strip, searchPartitions).some((band) => getBandLength(band) > MAX_FURNITURE_LENGTH);

const isWindowPier = (strip: Strip, searchPartitions: BandSearch<Band>): boolean =>
  getBandThickness(strip) >= MIN_COLUMN_SIDE &&
  findEndingAt(strip, searchPartitions).some((band) => getBandLength(band) >= MIN_WINDOW_LENGTH);

const isDoorJamb = (
  strip: Strip,
  searchWalls: BandSearch<Band>,
  searchFrames: BandSearch<Band>,
): boolean =>
  isStudWallThick(strip) &&
  getBandLength(strip) >= getBandThickness(strip) &&
  getBandLength(strip) <= MAX_JAMB_LENGTH &&
  searchFrames(strip).length > 0 &&
  !isAlongWall(strip, searchWalls);

/** Has a wall or a door at each end. */
const isSpanningWall = (
  strip: Strip,
  searchWalls: BandSearch<Band>,
  searchFrames: BandSearch<Band>,
): boolean =>
  isStudWallThick(strip) &&
  getBandLength(strip) >= MIN_SPANNING_LENGTH &&
  !isAlongWall(strip, searchWalls) &&
  !crossesWall(strip, searchWalls) &&
  getBandEnds(strip)
    .map((end) => createPointBand(end, TOUCH_DISTANCE))
    .every((zone) => searchWalls(zone).length + searchFrames(zone).length > 0);

/** A pier between two openings, or a short wall against a wall of another pen. */
function continuesWall(strip: Strip, searchWalls: BandSearch<Band>): boolean {
  if (searchWalls(expandBand(strip, MAX_WINDOW_WIDTH, 0)).some((wall) => areAligned(wall, strip)))
    return true;
  const isWallLike = strip.pen.isFill || getBandThickness(strip) <= MAX_PARTITION_THICKNESS;
  return isWallLike && searchWalls(expandBand(strip, TOUCH_DISTANCE)).length > 0;
}

/** The chains of short partitions that lead from a wall, across the junctions between them. */
function findAdjoiningWalls(strips: Strip[], searchWalls: BandSearch<Band>): Strip[] {
  const studs = strips.filter(
    (strip) =>
      isStudWallThick(strip) &&
      getBandLength(strip) >= 2 * getBandThickness(strip) &&
      !isAlongWall(strip, searchWalls),
  );
  const searchStuds = indexBands(studs);
  const getReach = (strip: Strip): Band =>
    expandBand(strip, MAX_PARTITION_THICKNESS, TOUCH_DISTANCE);
  return findComponents(studs, (strip) => searchStuds(getReach(strip)))
    .filter((group) => group.some((strip) => searchWalls(getReach(strip)).length > 0))
    .flat();
}

/** The strips that no network shows to be walls, but that the known walls and openings lead to. */
export function findAttachedWalls({
  walls,
  partitions,
  doors,
  surveys,
  accepted,
  purePens,
}: WallEvidence): Strip[] {
  const known = new Set(walls);
  const wallPens = new Set(
    [...accepted, ...surveys.filter(({ overlap }) => overlap >= MIN_WALL_OVERLAP)].map(
      ({ pen }) => pen,
    ),
  );
  const searchKnown = indexBands(walls);
  const searchPartitions = indexBands(partitions);
  const searchWindows: BandSearch<Band> = (zone) =>
    searchPartitions(zone).filter((band) =>
      searchKnown(expandBand(band, FRAME_WIDTH, -TOUCH_DISTANCE)).some(
        (wall) => wall.axis === band.axis,
      ),
    );
  const searchFrames = indexBands(
    doors
      .flatMap(({ hinge, bareTips }) => [hinge, ...bareTips])
      .map((point) => createPointBand(point, FRAME_WIDTH)),
  );
  const blocks = surveys
    .flatMap(({ outlined }) => outlined)
    .filter((strip) => !known.has(strip))
    .filter(
      (strip) =>
        isColumn(strip, searchKnown, searchWindows) ||
        isFilledColumn(strip, searchPartitions) ||
        (purePens.has(strip.pen) && isWindowPier(strip, searchPartitions)) ||
        (wallPens.has(strip.pen) && isDoorJamb(strip, searchKnown, searchFrames)),
    );
  const searchWalls = combineSearches(searchKnown, indexBands(blocks));
  const isolated = accepted.flatMap((survey) => survey.isolated);
  const partitionSet = new Set(partitions);
  const candidates = surveys
    .flatMap((survey) => survey.candidates)
    .filter((strip) => partitionSet.has(strip) && !known.has(strip));
  return [
    ...blocks,
    ...findAdjoiningWalls(
      isolated.filter(({ pen }) => purePens.has(pen)),
      searchWalls,
    ),
    ...findAnchoredPartitions(candidates, searchWalls, searchFrames),
    ...partitions.filter(
      (strip) => wallPens.has(strip.pen) && isSpanningWall(strip, searchWalls, searchFrames),
    ),
    ...isolated.filter((strip) => continuesWall(strip, searchWalls)),
  ];
}
