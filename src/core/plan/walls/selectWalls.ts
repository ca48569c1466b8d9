import { sumOf } from '@/core/results/statisticsOf';
import type { Pen } from '@/types/plan.types';

import { groupBy } from '../collections';
import { expandBand, getBandLength, type Band, type BandSearch } from './axes';
import { findAttachedWalls } from './findAttachedWalls';
import type { Door } from './findDoors';
import { findHatchedWalls } from './findHatchedWalls';
import { MIN_STUD_THICKNESS, type Strip } from './findStrips';
import { findWindowPiers } from './findWindowPiers';
import type { Line } from './mergeLines';
import {
  isExclusivePen,
  MIN_PLAN_WALL_LENGTH,
  MIN_PURE_PEN_PURITY,
  MIN_WALL_PURITY,
  selectPens,
} from './selectPens';
import { createSurveyContext, MIN_DOOR_COUNT, MIN_SAMPLE_LENGTH } from './surveyContext';
import { getSampleWeight, type PenSurvey } from './surveyPen';

export interface WallSelection {
  strips: Strip[];
  /** Walls that are drawn as one line, as wide as the wall is thick. */
  strokes: Band[];
  partitions: Strip[];
  /** The pens that draw little else than walls. */
  purePens: Set<Pen>;
  /** The pens whose long lines are the faces of walls even without a parallel partner. */
  exclusivePens: Set<Pen>;
  isHeavy(pen: Pen): boolean;
  isGeneralPen(pen: Pen): boolean;
}

const MIN_ISOLATED_WALL_LENGTH = 600;
const MIN_STROKE_WALL_WIDTH = 40;
const MIN_LETTERING_FRACTION = 0.75;

/** At a small scale, the strokes of a plotter font are as wide as a partition. */
const isLettering = (lines: Line[]): boolean =>
  lines.filter((line) => getBandLength(line) < MIN_SAMPLE_LENGTH).length >
  MIN_LETTERING_FRACTION * lines.length;

/** The lines of the wide pens, if they outweigh the walls that are drawn with two faces. */
function findStrokeWalls(lines: Line[], accepted: PenSurvey[], scale: number): Band[] {
  const wallPens = new Set(accepted.map(({ pen }) => pen));
  const wide = lines.filter(
    ({ pen }) => pen.width * scale >= MIN_STROKE_WALL_WIDTH && !wallPens.has(pen),
  );
  const minLength = Math.max(MIN_PLAN_WALL_LENGTH, 2 * sumOf(accepted, ({ length }) => length));
  const penGroups = [...groupBy(wide, ({ pen }) => pen.width)].sort(([a], [b]) => b - a);
  const wallGroups = penGroups.filter(([, group]) => !isLettering(group));
  // A border has four lines.
  const widest = wallGroups.find(
    ([, group]) => group.length > 4 && sumOf(group, getSampleWeight) >= minLength,
  );
  if (!widest || accepted.some(({ doors }) => doors.length >= MIN_DOOR_COUNT)) return [];
  return wallGroups
    .flatMap(([, group]) => group)
    .filter(({ pen }) => pen.width >= Math.min(widest[0] / 2, MIN_STUD_THICKNESS / scale))
    .map((line) => expandBand(line, 0, (line.pen.width * scale) / 2));
}

/** Decides, pen by pen, which of `lines` are walls. `scale` is millimetres per picture pixel. */
export function selectWalls(
  lines: Line[],
  hatching: Set<Line>,
  doors: Door[],
  searchLines: BandSearch<Line>,
  scale: number,
): WallSelection {
  const context = createSurveyContext(lines, hatching, doors, searchLines);
  const { surveys, accepted } = selectPens(lines, context);
  const partitions = surveys.flatMap((survey) =>
    survey.purity >= MIN_WALL_PURITY || accepted.includes(survey)
      ? [...new Set([...survey.partitions, ...survey.candidates])]
      : survey.partitions,
  );
  const exclusive = accepted.filter(isExclusivePen);
  const strokePens = new Set(accepted.map(({ pen }) => pen).filter(({ isFill }) => !isFill));
  const plainLines = lines.filter((line) => !hatching.has(line));
  const walls = [
    ...accepted.flatMap(({ networked }) => networked),
    ...exclusive
      .flatMap(({ isolated }) => isolated)
      .filter((strip) => strip.pen.isFill && getBandLength(strip) >= MIN_ISOLATED_WALL_LENGTH),
    ...surveys.flatMap(({ evidentWalls }) => evidentWalls),
    ...findHatchedWalls(plainLines, context),
    ...findWindowPiers(
      plainLines.filter(({ pen }) => strokePens.has(pen)),
      partitions,
      context.searchWalls,
    ),
  ];
  const purePens = new Set(
    accepted.filter(({ purity }) => purity >= MIN_PURE_PEN_PURITY).map(({ pen }) => pen),
  );
  const attached = findAttachedWalls({
    walls,
    partitions,
    surveys,
    accepted,
    purePens,
    doors: context.doors,
  });
  return {
    strips: [...new Set([...walls, ...attached])],
    strokes: findStrokeWalls(plainLines, accepted, scale),
    partitions,
    purePens,
    exclusivePens: new Set(exclusive.map(({ pen }) => pen)),
    isHeavy: context.isHeavy,
    isGeneralPen: context.isGeneralPen,
  };
}
