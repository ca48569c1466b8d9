// A second look at the pens, once the main walls are known.
import { sumOf } from '@/core/results/statisticsOf';
import type { Pen } from '@/types/plan.types';

import {
  expandBand,
  getBandEnds,
  getBandLength,
  getBandThickness,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { isAgainstWall } from './deepStrips';
import { isAtWall } from './findAnchoredPartitions';
import { MAX_WALL_THICKNESS } from './findStrips';
import { crossesWall, isInWalls, isSlender, MAX_PARTITION_THICKNESS } from './stripNetworks';
import type { SurveyContext } from './surveyContext';
import type { PenSurvey } from './surveyPen';

const FURNITURE = { minDepth: 290, minFraction: 0.6, maxLengthRatio: 0.3 };
const PARTITIONS = {
  minLength: 4000,
  minAbutmentCount: 2,
  minAbutmentFraction: 0.2,
  minPurity: 0.6,
};

/** Masonry can be as deep as a kitchen island, but thinner walls continue it. */
const isFittingLike = (strip: Band, searchWalls: BandSearch<Band>): boolean =>
  isAgainstWall(strip, searchWalls)
    ? getBandThickness(strip) > FURNITURE.minDepth
    : getBandThickness(strip) > MAX_WALL_THICKNESS &&
      searchWalls(expandBand(strip, MAX_WALL_THICKNESS, 0)).every(
        ({ axis }) => axis !== strip.axis,
      );

/** A doorless fill of minor extent, whose strips are as deep as wardrobes and counters. */
function fillsFittings({ pen, doors, length, networked }: PenSurvey, others: PenSurvey[]): boolean {
  const main = others.filter((other) => other.length > length);
  if (
    !pen.isFill ||
    doors.length > 0 ||
    length > FURNITURE.maxLengthRatio * sumOf(main, (other) => other.length)
  )
    return false;
  const searchWalls = indexBands(main.flatMap((other) => other.networked));
  const fittings = networked.filter((strip) => isFittingLike(strip, searchWalls));
  return sumOf(fittings, getBandLength) >= FURNITURE.minFraction * sumOf(networked, getBandLength);
}

/** Most of the pen's lines are the faces of thin strips, several of which start at a wall. */
function drawsPartitions(
  { outlined, getStudPurity }: PenSurvey,
  searchWalls: BandSearch<Band>,
): boolean {
  const studs = outlined.filter(
    (strip) =>
      getBandThickness(strip) <= MAX_PARTITION_THICKNESS &&
      isSlender(strip) &&
      !isInWalls(strip, searchWalls) &&
      !isAgainstWall(strip, searchWalls) &&
      !crossesWall(strip, searchWalls),
  );
  const abutting = studs.filter((strip) =>
    getBandEnds(strip).some((end) => isAtWall(end, searchWalls)),
  );
  return (
    sumOf(studs, getBandLength) >= PARTITIONS.minLength &&
    abutting.length >=
      Math.max(PARTITIONS.minAbutmentCount, PARTITIONS.minAbutmentFraction * studs.length) &&
    getStudPurity() >= PARTITIONS.minPurity
  );
}

const includeIsolated = (survey: PenSurvey): PenSurvey => ({
  ...survey,
  networked: [...survey.networked, ...survey.isolated],
  isolated: [],
  purity: survey.getStudPurity(),
});

export const findFittingPens = (accepted: PenSurvey[]): Set<Pen> =>
  new Set(accepted.filter((survey) => fillsFittings(survey, accepted)).map(({ pen }) => pen));

/** The heavy pens that draw only partitions, which are too short to form large networks. */
export function findPartitionPens(
  surveys: PenSurvey[],
  accepted: PenSurvey[],
  { isHeavy }: SurveyContext,
): PenSurvey[] {
  const searchWalls = indexBands(accepted.flatMap(({ networked }) => networked));
  return surveys
    .filter(
      (survey) =>
        !accepted.includes(survey) && isHeavy(survey.pen) && drawsPartitions(survey, searchWalls),
    )
    .map(includeIsolated);
}
