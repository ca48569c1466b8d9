import { sumOf } from '@/core/results/statisticsOf';
import type { Point } from '@/types/geometry.types';
import type { Pen } from '@/types/plan.types';

import { groupBy } from '../collections';
import { isTint } from '../extraction/pens';
import {
  createPointBand,
  expandBand,
  getBandLength,
  getBandThickness,
  indexBands,
  toAxisFrame,
  type Band,
  type BandSearch,
} from './axes';
import { isClosedRectangle, isFitting, removeNiches } from './deepStrips';
import { findBoards } from './findBoards';
import type { Door } from './findDoors';
import { findStrips, MAX_WALL_THICKNESS, MIN_WALL_THICKNESS, type Strip } from './findStrips';
import { keepWallContours } from './keepWallContours';
import type { Line } from './mergeLines';
import { indexJoins, isHatched, removeSectionLines, removeVoids } from './removeVoids';
import {
  areAligned,
  findNetworks,
  findPiers,
  isInWalls,
  isLargeNetwork,
  isSlender,
  MAX_PARTITION_THICKNESS,
  MAX_WINDOW_WIDTH,
  measurePairing,
} from './stripNetworks';
import { MIN_SAMPLE_LENGTH, type SurveyContext } from './surveyContext';

/** The evidence that a pen draws walls. */
export interface PenSurvey {
  pen: Pen;
  /** The wall-thick strips of the networks that are large or hold a door. */
  networked: Strip[];
  /** The other wall-thick strips. */
  isolated: Strip[];
  /** The wall-thick strips that are filled, hatched or have a face that turns a corner. */
  outlined: Strip[];
  /** Every wall-thick strip that is longer than it is thick. */
  candidates: Strip[];
  /** Double lines that may be glazing or a light partition, or may be furniture. */
  partitions: Strip[];
  /** The partitions that are hatched or hold a door, which are walls whatever else the pen draws. */
  evidentWalls: Strip[];
  /** The length of the slender strips in `networked` that are not within a known wall. */
  length: number;
  /** The fraction of the pen's line length that is a face of `networked`. */
  purity: number;
  /** The fraction of the pen's line length that is on the walls of heavier pens. */
  overlap: number;
  /** The part of `length` that is hatched. */
  hatchedLength: number;
  /** `purity`, with the boards and studs of the partitions counted as faces. */
  getPartitionPurity(): number;
  /** The fraction of the pen's line length that is a face of a thin strip, networked or not. */
  getStudPurity(): number;
  /** The doors that are in this pen's strips and in no known wall. */
  doors: Door[];
}

/** Keeps the sheet's border from outweighing the walls that share its pen. */
const MAX_SAMPLE_WEIGHT = 5000;
const MIN_PARTITION_LENGTH = 250;
const MIN_DOOR_PARTITION_LENGTH = 900;
const MIN_PAIRED_FRACTION = 0.7;
const MIN_OUTLINED_FRACTION = 0.25;
const JAMB_DISTANCE = 160;
const TAG = { minHeight: 170, minAspect: 1.6, maxWidth: 2000 };

export const getSampleWeight = (band: Band): number =>
  Math.min(getBandLength(band), MAX_SAMPLE_WEIGHT);

/** The strips that end at the hinge or the tip of `door` when it is closed, in line with it. */
const findJambs = ({ hinge, tips }: Door, search: BandSearch<Strip>): Strip[] =>
  tips.flatMap((tip) =>
    [hinge, tip]
      .flatMap((point) => search(createPointBand(point, JAMB_DISTANCE)))
      .filter((strip) => {
        const [from, to] = [toAxisFrame(strip.axis, hinge), toAxisFrame(strip.axis, tip)];
        const middle = (from.x + to.x) / 2;
        return (
          Math.abs(to.y - from.y) < 0.2 * Math.abs(to.x - from.x) &&
          (middle < strip.minX || middle > strip.maxX)
        );
      }),
  );

/** A lone, unfilled rectangle of the size of a room tag or a cabinet. */
const isTagShaped = (strip: Strip): boolean =>
  !strip.pen.isFill &&
  getBandThickness(strip) > TAG.minHeight &&
  getBandLength(strip) > TAG.minAspect * getBandThickness(strip) &&
  getBandLength(strip) < TAG.maxWidth &&
  isClosedRectangle(strip);

const isPartitionShaped = (strip: Strip): boolean =>
  isSlender(strip) &&
  getBandLength(strip) >= MIN_PARTITION_LENGTH &&
  getBandThickness(strip) <= MAX_PARTITION_THICKNESS &&
  // A thinner fill is a thick line.
  (!strip.pen.isFill || getBandThickness(strip) >= MIN_WALL_THICKNESS);

/** `lines` all have one pen. */
export function surveyPen(lines: Line[], context: SurveyContext): PenSurvey {
  const { hatching, searchLines, searchWalls } = context;
  const { pen } = lines[0];
  const isNew = (band: Band): boolean =>
    getBandLength(band) >= MIN_SAMPLE_LENGTH && !isInWalls(band, searchWalls);
  const isNearWall = (point: Point): boolean =>
    searchWalls(createPointBand(point, JAMB_DISTANCE)).length > 0;

  const plainLines = lines.filter((line) => !hatching.has(line));
  const strips = findStrips(plainLines, context.isHeavy(pen)).filter(
    // A wide strip in a pale colour is the floor of a corridor.
    (strip) => !pen.isFill || !isTint(pen) || getBandThickness(strip) <= MAX_WALL_THICKNESS,
  );
  const hatched = new Set(
    strips.filter((strip) => !pen.isFill && isHatched(strip, context.searchStrokes)),
  );
  const searchJoins = indexJoins(strips.length > 0 && !pen.isFill ? plainLines : []);
  const solid = removeNiches(
    removeSectionLines(removeVoids(strips, hatched, searchJoins)),
    searchLines,
    hatched,
  ).filter((strip) => !isFitting(strip, hatched.has(strip), context));
  const thick = context.isGeneralPen(pen) ? keepWallContours(solid, hatched, searchJoins) : solid;
  const searchThick = indexBands(thick);
  const searchLong = indexBands(
    thick.filter(
      (strip) => getBandLength(strip) >= Math.max(MIN_SAMPLE_LENGTH, 2 * getBandThickness(strip)),
    ),
  );
  const doorways = context.doors.map((door) => ({ door, jambs: findJambs(door, searchLong) }));
  const ownDoorways = doorways.filter(
    ({ door, jambs }) =>
      jambs.some(isNew) && !(isNearWall(door.hinge) && door.tips.some(isNearWall)),
  );
  const [allJambs, ownJambs] = [doorways, ownDoorways].map(
    (list) => new Set(list.flatMap(({ jambs }) => jambs)),
  );

  const isTag = (strip: Strip): boolean =>
    isTagShaped(strip) &&
    !allJambs.has(strip) &&
    !searchThick(expandBand(strip, MAX_WINDOW_WIDTH, 0)).some(
      (other) => areAligned(strip, other) && !isTagShaped(other),
    ) &&
    findPiers(strip, searchThick, searchLines).length === 0;
  // Dimension and grid lines pair up too, but they cross or abut where the faces of walls turn a corner.
  const hasCorners = (strip: Strip): boolean =>
    pen.isFill ||
    hatched.has(strip) ||
    strip.faces.some((face) => searchJoins(face).flat().length > 0);
  const isOutlined = (network: Strip[]): boolean =>
    sumOf(network.filter(hasCorners), getBandLength) >=
    MIN_OUTLINED_FRACTION * sumOf(network, getBandLength);
  const networks = groupBy(
    findNetworks(
      thick.filter((strip) => !isTag(strip)),
      searchThick,
      searchLines,
    ),
    (network) =>
      (isLargeNetwork(network) && isOutlined(network)) ||
      network.some((strip) => allJambs.has(strip)),
  );
  const networked = networks.get(true)?.flat() ?? [];

  const longLines = lines.filter(
    (line) => getBandLength(line) >= MIN_SAMPLE_LENGTH && context.isInBuilding(line),
  );
  const samples = longLines.filter(isNew);
  const getMean = (getValue: (line: Line) => number): number =>
    sumOf(samples, (line) => getSampleWeight(line) * getValue(line)) /
      sumOf(samples, getSampleWeight) || 0;
  const getWallFraction = measurePairing(networked);
  const getPairedFraction = measurePairing(strips);
  const isPair = (strip: Strip): boolean =>
    strip.faces.every((face) => getPairedFraction(face) >= MIN_PAIRED_FRACTION);
  const isHatchPen = getMean((line) => Number(hatching.has(line))) > 0.5;
  const boards = findBoards(strips);
  const isPartition = (strip: Strip): boolean =>
    !isHatchPen && !boards.has(strip) && isPartitionShaped(strip) && isPair(strip);
  const isEvidentWall = (strip: Strip): boolean =>
    (ownJambs.has(strip) || hatched.has(strip)) &&
    getBandLength(strip) >= MIN_DOOR_PARTITION_LENGTH;
  const runs = networked.filter((strip) => isSlender(strip) && isPair(strip) && isNew(strip));

  return {
    pen,
    networked,
    candidates: solid.filter(
      (strip) =>
        getBandLength(strip) >= 2 * getBandThickness(strip) && isPair(strip) && !isTagShaped(strip),
    ),
    outlined: solid.filter(hasCorners),
    isolated: networks.get(false)?.flat() ?? [],
    partitions: strips.filter(isPartition),
    evidentWalls: findNetworks(
      ownJambs.size + hatched.size > 0 ? thick.filter(isPartition) : [],
      searchThick,
      searchLines,
    )
      .filter((network) => network.some(isEvidentWall))
      .flat(),
    length: sumOf(runs, getSampleWeight),
    hatchedLength: sumOf(
      runs.filter((strip) => hatched.has(strip)),
      getSampleWeight,
    ),
    purity: getMean(getWallFraction),
    overlap: 1 - sumOf(samples, getSampleWeight) / sumOf(longLines, getSampleWeight) || 0,
    getStudPurity: () =>
      getMean(
        measurePairing(solid.filter((strip) => getBandThickness(strip) <= MAX_PARTITION_THICKNESS)),
      ),
    getPartitionPurity() {
      const searchPartitions = indexBands(networked.filter(isPartition));
      return getMean((line) => (isInWalls(line, searchPartitions) ? 1 : getWallFraction(line)));
    },
    doors: ownDoorways.map(({ door }) => door),
  };
}
