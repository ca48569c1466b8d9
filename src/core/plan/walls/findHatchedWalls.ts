import { getBandLength, getBandThickness } from './axes';
import { isAgainstWall } from './deepStrips';
import { findStripsAcrossPens, MIN_STUD_THICKNESS, type Strip } from './findStrips';
import type { Line } from './mergeLines';
import { isHatched } from './removeVoids';
import { isInWalls, isSlender } from './stripNetworks';
import { MIN_SAMPLE_LENGTH, type SurveyContext } from './surveyContext';

/** A deeper hatched strip may be a counter. */
const MAX_THICKNESS = 420;

/** Finds walls by their hatching alone, since joinery or a floor's edge may replace one of their faces. */
export const findHatchedWalls = (
  lines: Line[],
  { searchStrokes, searchWalls }: SurveyContext,
): Strip[] =>
  findStripsAcrossPens(
    lines.filter((line) => !line.pen.isFill && getBandLength(line) >= MIN_SAMPLE_LENGTH),
  ).filter(
    (strip) =>
      getBandThickness(strip) >= MIN_STUD_THICKNESS &&
      getBandThickness(strip) <= MAX_THICKNESS &&
      isSlender(strip) &&
      !isInWalls(strip, searchWalls) &&
      isHatched(strip, searchStrokes) &&
      !isAgainstWall(strip, searchWalls),
  );
