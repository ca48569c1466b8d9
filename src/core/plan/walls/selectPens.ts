import { sumOf } from '@/core/results/statisticsOf';
import type { Pen } from '@/types/plan.types';

import { findMaxBy, groupBy } from '../collections';
import { isDark, isTint } from '../extraction/pens';
import { getBandLength, getBandThickness, indexBands } from './axes';
import { MAX_FURNITURE_LENGTH } from './keepWallContours';
import type { Line } from './mergeLines';
import { findFittingPens, findPartitionPens } from './reviewPens';
import { MAX_PARTITION_THICKNESS } from './stripNetworks';
import { MIN_DOOR_COUNT, type SurveyContext } from './surveyContext';
import { surveyPen, type PenSurvey } from './surveyPen';

export const MIN_WALL_PURITY = 0.55;
export const MIN_PURE_PEN_PURITY = 0.62;
const MIN_SECONDARY_PURITY = 0.85;
const MIN_WEIGHT_RATIO = 1.9;
const MIN_FILL_PURITY = 0.3;
const MIN_DOOR_PEN_PURITY = 0.4;
const MIN_OUTLINE_OVERLAP = 0.4;
/** With the lines on known walls counted as faces. */
const MIN_OUTLINE_PURITY = 0.7;
const MIN_PARTITION_PEN_LENGTH = 30_000;
const MIN_FURNITURE_FRACTION = 0.8;
export const MIN_PLAN_WALL_LENGTH = 6000;

/** Drafting convention gives what the plan cuts through a fill or the heaviest line. */
const getPenRank = (pen: Pen): number => (pen.isFill ? Number.MAX_VALUE : pen.width);

const countDoors = (surveys: PenSurvey[]): number => sumOf(surveys, ({ doors }) => doors.length);

/** A pale fill whose strips are as deep as counters and wardrobes, and which fills wider shapes too. */
function isFurnitureFill({ pen, purity, networked }: PenSurvey): boolean {
  const deep = networked.filter((strip) => getBandThickness(strip) > MAX_PARTITION_THICKNESS);
  return (
    pen.isFill &&
    !isDark(pen) &&
    purity < MIN_WALL_PURITY &&
    sumOf(deep, getBandLength) > MIN_FURNITURE_FRACTION * sumOf(networked, getBandLength)
  );
}

function isWallPen(candidate: PenSurvey, heavier: PenSurvey[]): boolean {
  if (isFurnitureFill(candidate)) return false;
  const { pen, purity, length, doors } = candidate;
  // A floor's fill is narrow only here and there, between pieces of furniture.
  if (pen.isFill && pen.opacity === 1)
    return length > 0 && (purity >= MIN_FILL_PURITY || doors.length > 0 || !isTint(pen));
  const knownDoorCount = countDoors(heavier);
  const isFurnitureSized = candidate.networked.every(
    (strip) => getBandLength(strip) <= MAX_FURNITURE_LENGTH,
  );
  if (isFurnitureSized && doors.length === 0 && knownDoorCount >= MIN_DOOR_COUNT) return false;
  const main = findMaxBy(
    heavier.filter((survey) => !survey.pen.isFill),
    (survey) => survey.length,
  );
  const isLighter =
    main &&
    pen.width < main.pen.width &&
    (length < 2 * main.length || main.doors.length >= MIN_DOOR_COUNT);
  const hasDoors = doors.length >= MIN_DOOR_COUNT;
  if (doors.length > MIN_DOOR_COUNT && purity >= MIN_DOOR_PEN_PURITY) return true;
  if (hasDoors && purity >= MIN_WALL_PURITY) return true;
  if (
    doors.length > 0 &&
    length >= MIN_PARTITION_PEN_LENGTH &&
    candidate.getPartitionPurity() >= MIN_PURE_PEN_PURITY
  )
    return true;
  if (
    purity >= MIN_DOOR_PEN_PURITY &&
    candidate.hatchedLength >= Math.max(MIN_PLAN_WALL_LENGTH, length / 2)
  )
    return true;
  if (!isLighter)
    return purity >= MIN_WALL_PURITY || (hasDoors && doors.length >= knownDoorCount / 2);
  // A lighter pen may draw the partitions or the existing walls, but more often draws furniture.
  return purity >= MIN_PURE_PEN_PURITY
    ? length >= main.length / 3
    : hasDoors && doors.length > 2 * knownDoorCount;
}

/** A heavy pen that mostly outlines filled walls also draws the walls that have no fill. */
const isOutlinePen = (
  { pen, overlap, purity, doors }: PenSurvey,
  { isHeavy }: SurveyContext,
): boolean =>
  !pen.isFill &&
  isHeavy(pen) &&
  (overlap + (1 - overlap) * purity >= MIN_OUTLINE_PURITY || doors.length >= MIN_DOOR_COUNT) &&
  overlap >= MIN_OUTLINE_OVERLAP;

/** Once heavier pens hold the doors, a doorless or much lighter pen must be nearly pure to draw only walls. */
function isMixedPen({ pen, purity, doors }: PenSurvey, heavier: PenSurvey[]): boolean {
  const rivals =
    doors.length === 0
      ? heavier
      : heavier.filter(
          (other) =>
            other.pen.layerId === pen.layerId && other.pen.width >= MIN_WEIGHT_RATIO * pen.width,
        );
  const isSecondary = countDoors(rivals) >= MIN_DOOR_COUNT;
  return !pen.isFill && purity < (isSecondary ? MIN_SECONDARY_PURITY : MIN_WALL_PURITY);
}

/** True if an accepted pen draws nothing of a wall's size but walls. Irregular masonry has few pairs of faces. */
export function isExclusivePen({ pen, purity, doors }: PenSurvey): boolean {
  const hasDoors = doors.length >= MIN_DOOR_COUNT;
  return pen.isFill
    ? purity >= (hasDoors ? MIN_FILL_PURITY : MIN_PURE_PEN_PURITY)
    : hasDoors && purity >= MIN_SECONDARY_PURITY;
}

/** Surveys each pen of `lines`, from the heaviest down, and accepts those that draw walls. */
export function selectPens(
  lines: Line[],
  context: SurveyContext,
): { surveys: PenSurvey[]; accepted: PenSurvey[] } {
  const surveys: PenSurvey[] = [];
  let accepted: PenSurvey[] = [];
  function acceptPen(survey: PenSurvey): void {
    accepted.push(survey);
    context.searchWalls = indexBands(accepted.flatMap(({ networked }) => networked));
  }

  const linesByPen = [...groupBy(lines, (line) => line.pen)];
  for (const [pen, penLines] of linesByPen.sort(([a], [b]) => getPenRank(b) - getPenRank(a))) {
    let survey = surveyPen(penLines, context);
    if (isWallPen(survey, accepted) || isOutlinePen(survey, context)) {
      if (isMixedPen(survey, accepted) && !context.isGeneralPen(pen)) {
        context.mixedPens.add(pen);
        survey = surveyPen(penLines, context);
      }
      acceptPen(survey);
    }
    surveys.push(survey);
  }

  // A pen that draws one counter is as pure as a pen that draws one wall.
  const minLength = Math.min(MIN_PLAN_WALL_LENGTH, sumOf(accepted, ({ length }) => length) / 10);
  accepted = accepted.filter(
    ({ pen, length, doors: ownDoors, networked }) =>
      pen.isFill ||
      length >= minLength ||
      ownDoors.length > 0 ||
      networked.every((strip) => getBandThickness(strip) <= MAX_PARTITION_THICKNESS),
  );

  // Without line weights or door swings, the walls are in the pen that has the most double lines.
  const best = findMaxBy(surveys, ({ length, purity }) => length * purity);
  const hasDoors = countDoors(accepted) >= MIN_DOOR_COUNT;
  if (best && !hasDoors && !accepted.includes(best) && best.length >= MIN_PLAN_WALL_LENGTH)
    acceptPen(best);

  // The lighter pens were surveyed as if the furniture were walls.
  const fittingPens = findFittingPens(accepted);
  if (fittingPens.size > 0) {
    context.searchWalls = () => [];
    context.mixedPens.clear();
    return selectPens(
      lines.filter(({ pen }) => !fittingPens.has(pen)),
      context,
    );
  }
  accepted.push(...findPartitionPens(surveys, accepted, context));
  return { surveys, accepted };
}
