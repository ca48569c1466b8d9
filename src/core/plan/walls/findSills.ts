import {
  expandBand,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  type Band,
  type BandSearch,
} from './axes';
import { castWall } from './findGaps';
import type { Line } from './mergeLines';

const FACE_DEPTH = 24;
const SILL_TOLERANCE = 12;
/** A deeper recess is an alcove, and the line across it is the front of a counter or a bath. */
const MAX_REVEAL_DEPTH = 450;
const MAX_FRAME_OVERLAP = 100;
const PROBE_DISTANCE = 350;
const MIN_WINDOW_LINE_COUNT = 3;
const MIN_COVERAGE = 0.8;

/**
 * Finds the window reveals beside `wall` that are not floor. The wall below a window is drawn as a
 * thin line in line with the wall's face, and a window that reaches the floor has no such line.
 */
export function findSills(
  wall: Band,
  searchLines: BandSearch<Line>,
  searchWalls: BandSearch<Band>,
  searchGlazing: BandSearch<Band>,
): Band[] {
  if (getBandLength(wall) < getBandThickness(wall)) return [];
  const { axis } = wall;
  const isCovered = (zone: Band, search: BandSearch<Band>): boolean =>
    getParallelCoverage(zone, search) >= MIN_COVERAGE;

  /** Glazing ends at the reveal, whereas the wall behind a pilaster continues. */
  function holdsWindow(reveal: Band): boolean {
    const isWithin = (band: Band): boolean =>
      band.axis === axis &&
      band.minX > reveal.minX - MAX_FRAME_OVERLAP &&
      band.maxX < reveal.maxX + MAX_FRAME_OVERLAP;
    const lines = searchLines(expandBand(reveal, -MAX_FRAME_OVERLAP, 0)).filter(
      (line) => !line.pen.isFill && isWithin(line),
    );
    return (
      lines.length >= MIN_WINDOW_LINE_COUNT &&
      isCovered(reveal, (zone) => searchGlazing(zone).filter(isWithin))
    );
  }

  return ([1, -1] as const).flatMap((inward) => {
    const face = inward > 0 ? wall.minY : wall.maxY;
    const createBand = (minX: number, maxX: number, depth: number): Band => ({
      axis,
      minX,
      minY: Math.min(face, face + inward * depth),
      maxX,
      maxY: Math.max(face, face + inward * depth),
    });
    return ([1, -1] as const).flatMap((direction) => {
      const ahead = direction > 0 ? wall.maxX + PROBE_DISTANCE : wall.minX - PROBE_DISTANCE;
      const probe = expandBand(createBand(ahead, ahead, 0), SILL_TOLERANCE);
      if (searchWalls(probe).length > 0 || searchLines(probe).length === 0) return [];
      const gap = castWall(createBand(wall.minX, wall.maxX, FACE_DEPTH), direction, searchWalls);
      const isSill =
        gap &&
        isCovered(expandBand(createBand(gap.minX, gap.maxX, 0), 0, SILL_TOLERANCE), searchLines) &&
        holdsWindow(createBand(gap.minX, gap.maxX, MAX_REVEAL_DEPTH));
      return isSill ? [createBand(gap.minX, gap.maxX, getBandThickness(wall))] : [];
    });
  });
}
