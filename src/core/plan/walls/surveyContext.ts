import type { Pen } from '@/types/plan.types';

import { createPointBand, getBandLength, indexBands, type Band, type BandSearch } from './axes';
import { isRoomDoor, type Door } from './findDoors';
import { MIN_STUD_THICKNESS } from './findStrips';
import { MIN_CAD_LAYER_COUNT } from './mergeLayerPens';
import type { Line } from './mergeLines';

export interface SurveyContext {
  hatching: Set<Line>;
  doors: Door[];
  searchLines: BandSearch<Line>;
  /** The short strokes of every pen, hatching included. */
  searchStrokes: BandSearch<Line>;
  /** The walls of the heavier pens. */
  searchWalls: BandSearch<Band>;
  /** The pens that turned out to draw much besides walls, whatever their line weight or CAD layer. */
  mixedPens: Set<Pen>;
  isInBuilding(line: Line): boolean;
  isHeavy(pen: Pen): boolean;
  /** Neither a line weight nor a CAD layer sets the pen apart from the rest of the drawing. */
  isGeneralPen(pen: Pen): boolean;
}

export const MIN_SAMPLE_LENGTH = 500;
export const MIN_DOOR_COUNT = 2;
const MAX_HATCH_LINE_LENGTH = 1200;
/** The lines within this distance of a door are the plan's, and not the title block's. */
const BUILDING_RADIUS = 3500;
/** A heavy pen is this many times as wide as the lower quartile of the page's lines. */
const HEAVY_PEN_RATIO = 1.9;
/** In picture pixels. */
const HAIRLINE_WIDTH = 0.12;

export function createSurveyContext(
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
  const mixedPens = new Set<Pen>();
  const isHeavy = (pen: Pen): boolean =>
    pen.isFill || (pen.width >= heavyWidth && !mixedPens.has(pen));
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
    mixedPens,
    isInBuilding: (line) => doors.length <= MIN_DOOR_COUNT || searchDoors(line).length > 0,
    isHeavy,
    isGeneralPen: (pen) =>
      !isHeavy(pen) &&
      (mixedPens.has(pen) || pen.layerId === '' || layerCount < MIN_CAD_LAYER_COUNT),
  };
}
