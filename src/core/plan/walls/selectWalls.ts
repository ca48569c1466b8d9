import { sumOf } from '@/core/results/statisticsOf';
import type { Pen } from '@/types/plan.types';

import { findMaxBy, groupBy } from '../collections';
import { isDark, isTint } from '../extraction/pens';
import {
  createPointBand,
  expandBand,
  getBandLength,
  getBandThickness,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { isRoomDoor, type Door } from './findDoors';
import { MIN_STUD_THICKNESS, type Strip } from './findStrips';
import type { Line } from './mergeLines';
import {
  areAligned,
  MAX_PARTITION_THICKNESS,
  MAX_WINDOW_WIDTH,
  TOUCH_DISTANCE,
} from './stripNetworks';
import {
  getSampleWeight,
  MIN_SAMPLE_LENGTH,
  surveyPen,
  type PenSurvey,
  type SurveyContext,
} from './surveyPen';

export interface WallSelection {
  strips: Strip[];
  /** Walls that are drawn as one line, as wide as the wall is thick. */
  strokes: Band[];
  partitions: Strip[];
  /** The pens that draw little else than walls. */
  purePens: Set<Pen>;
  isHeavy(pen: Pen): boolean;
}

const MIN_WALL_PURITY = 0.55;
const MIN_FILL_PURITY = 0.3;
const MAX_HATCH_LINE_LENGTH = 1200;
const MIN_PURE_PEN_PURITY = 0.62;
const MIN_DOOR_COUNT = 2;
const MIN_PLAN_WALL_LENGTH = 6000;
/** The lines within this distance of a door are the plan's, and not the title block's. */
const BUILDING_RADIUS = 3500;
/** A heavy pen is this many times as wide as the lower quartile of the page's lines. */
const HEAVY_PEN_RATIO = 1.9;
/** In picture pixels. */
const HAIRLINE_WIDTH = 0.12;
const MIN_CAD_LAYER_COUNT = 4;
const MIN_STROKE_WALL_WIDTH = 40;
const MIN_FURNITURE_FRACTION = 0.8;
const MIN_LETTERING_FRACTION = 0.75;

/** Drafting convention gives what the plan cuts through a fill or the heaviest line. */
const getPenRank = (pen: Pen): number => (pen.isFill ? Number.MAX_VALUE : pen.width);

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
  const knownDoorCount = sumOf(heavier, (survey) => survey.doors.length);
  const main = findMaxBy(
    heavier.filter((survey) => !survey.pen.isFill),
    (survey) => survey.length,
  );
  const isLighter =
    main &&
    pen.width < main.pen.width &&
    (length < 2 * main.length || main.doors.length >= MIN_DOOR_COUNT);
  const hasDoors = doors.length >= MIN_DOOR_COUNT;
  if (!isLighter)
    return purity >= MIN_WALL_PURITY || (hasDoors && doors.length >= knownDoorCount / 2);
  // A lighter pen may draw the partitions or the existing walls, but more often draws furniture.
  return purity >= MIN_PURE_PEN_PURITY
    ? hasDoors || length >= main.length / 3
    : hasDoors && doors.length > 2 * knownDoorCount;
}

/** A pier between two openings, or a short wall against a wall of another pen. */
function continuesWall(strip: Strip, searchWalls: BandSearch<Band>): boolean {
  if (searchWalls(expandBand(strip, MAX_WINDOW_WIDTH, 0)).some((wall) => areAligned(wall, strip)))
    return true;
  const isWallLike = strip.pen.isFill || getBandThickness(strip) <= MAX_PARTITION_THICKNESS;
  return isWallLike && searchWalls(expandBand(strip, TOUCH_DISTANCE)).length > 0;
}

function createContext(
  lines: Line[],
  hatching: Set<Line>,
  swings: Door[],
  searchLines: BandSearch<Line>,
): SurveyContext {
  const samples = lines.filter(
    (line) => !line.pen.isFill && getBandLength(line) >= MIN_SAMPLE_LENGTH,
  );
  const widths = samples.map((line) => line.pen.width).sort((a, b) => a - b);
  const heavyWidth = HEAVY_PEN_RATIO * Math.max(HAIRLINE_WIDTH, widths[widths.length >> 2] ?? 0);
  const isHeavy = (pen: Pen): boolean => pen.isFill || pen.width >= heavyWidth;
  const layerCount = new Set(samples.map(({ pen }) => pen.layerId)).size;
  const doors = swings.filter(isRoomDoor);
  const searchDoors = indexBands(doors.map((door) => createPointBand(door.hinge, BUILDING_RADIUS)));
  return {
    hatching,
    doors,
    searchLines,
    searchStrokes: indexBands(
      lines.filter(
        (line) =>
          !line.pen.isFill &&
          getBandLength(line) >= MIN_STUD_THICKNESS &&
          getBandLength(line) <= MAX_HATCH_LINE_LENGTH,
      ),
    ),
    searchWalls: () => [],
    isInBuilding: (line) => doors.length <= MIN_DOOR_COUNT || searchDoors(line).length > 0,
    isHeavy,
    isGeneralPen: (pen) =>
      !isHeavy(pen) && (pen.layerId === '' || layerCount < MIN_CAD_LAYER_COUNT),
  };
}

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
  const context = createContext(lines, hatching, doors, searchLines);
  const surveys: PenSurvey[] = [];
  let accepted: PenSurvey[] = [];
  function acceptPen(survey: PenSurvey): void {
    accepted.push(survey);
    context.searchWalls = indexBands(accepted.flatMap(({ networked }) => networked));
  }

  const linesByPen = [...groupBy(lines, (line) => line.pen)];
  for (const [, penLines] of linesByPen.sort(([a], [b]) => getPenRank(b) - getPenRank(a))) {
    const survey = surveyPen(penLines, context);
    surveys.push(survey);
    if (isWallPen(survey, accepted)) acceptPen(survey);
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
  const hasDoors = accepted.some((survey) => survey.doors.length >= MIN_DOOR_COUNT);
  if (best && !hasDoors && !accepted.includes(best) && best.length >= MIN_PLAN_WALL_LENGTH)
    acceptPen(best);

  return {
    strips: surveys.flatMap((survey) =>
      accepted.includes(survey)
        ? [
            ...survey.networked,
            ...survey.isolated.filter((strip) => continuesWall(strip, context.searchWalls)),
          ]
        : survey.evidentWalls,
    ),
    strokes: findStrokeWalls(
      lines.filter((line) => !hatching.has(line)),
      accepted,
      scale,
    ),
    partitions: surveys.flatMap((survey) =>
      survey.purity >= MIN_WALL_PURITY || accepted.includes(survey)
        ? [...new Set([...survey.partitions, ...survey.candidates])]
        : survey.partitions,
    ),
    isHeavy: context.isHeavy,
    purePens: new Set(
      accepted.filter(({ purity }) => purity >= MIN_PURE_PEN_PURITY).map(({ pen }) => pen),
    ),
  };
}
