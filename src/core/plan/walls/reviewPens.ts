// A second look at the pens, once the main walls are known.
import { sumOf } from '@/core/results/statisticsOf';

import {
  createPointBand,
  getBandEnds,
  getBandLength,
  getBandThickness,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { isAgainstWall } from './deepStrips';
import {
  crossesWall,
  isInWalls,
  isSlender,
  MAX_PARTITION_THICKNESS,
  TOUCH_DISTANCE,
} from './stripNetworks';
import type { SurveyContext } from './surveyContext';
import type { PenSurvey } from './surveyPen';

const FURNITURE = { minDepth: 300, minFraction: 0.6, maxLengthRatio: 0.3 };
const PARTITIONS = { minLength: 4000, minAbutmentCount: 2, minPurity: 0.6 };

/** A doorless fill whose strips are as deep as wardrobes and counters, and stand along the walls of `others`. */
function fillsFittings({ pen, doors, length, networked }: PenSurvey, others: PenSurvey[]): boolean {
  const main = others.filter((other) => other.length > length);
  if (
    !pen.isFill ||
    doors.length > 0 ||
    length > FURNITURE.maxLengthRatio * sumOf(main, (other) => other.length)
  )
    return false;
  const searchWalls = indexBands(main.flatMap((other) => other.networked));
  const fittings = networked.filter(
    (strip) => getBandThickness(strip) >= FURNITURE.minDepth && isAgainstWall(strip, searchWalls),
  );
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
    getBandEnds(strip).some(
      (end) => searchWalls(createPointBand(end, 2 * TOUCH_DISTANCE)).length > 0,
    ),
  );
  return (
    sumOf(studs, getBandLength) >= PARTITIONS.minLength &&
    abutting.length >= Math.max(PARTITIONS.minAbutmentCount, studs.length / 5) &&
    getStudPurity() >= PARTITIONS.minPurity
  );
}

const includeIsolated = (survey: PenSurvey): PenSurvey => ({
  ...survey,
  networked: [...survey.networked, ...survey.isolated],
  isolated: [],
  purity: survey.getStudPurity(),
});

/** Removes the furniture's fills from `accepted`, and adds the heavy pens that draw only short partitions. */
export function reviewPens(
  surveys: PenSurvey[],
  accepted: PenSurvey[],
  { isHeavy }: SurveyContext,
): PenSurvey[] {
  const kept = accepted.filter((survey) => !fillsFittings(survey, accepted));
  const searchWalls = indexBands(kept.flatMap(({ networked }) => networked));
  const added = surveys.filter(
    (survey) =>
      !accepted.includes(survey) && isHeavy(survey.pen) && drawsPartitions(survey, searchWalls),
  );
  return [...kept, ...added.map(includeIsolated)];
}
