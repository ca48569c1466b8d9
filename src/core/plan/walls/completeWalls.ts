import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Pen } from '@/types/plan.types';

import { groupBy, indexItems } from '../collections';
import { isDark } from '../extraction/pens';
import {
  createPointBand,
  createPolylineBands,
  expandBand,
  getBandEnds,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  type Band,
  type BandSearch,
} from './axes';
import type { Arc } from './findArcs';
import { isDoorSwing } from './findDoors';
import type { Strip } from './findStrips';
import type { Line } from './mergeLines';
import type { WallSelection } from './selectWalls';
import {
  crossesWall,
  isInWalls,
  MAX_FINISH_THICKNESS,
  measurePairing,
  TOUCH_DISTANCE,
} from './stripNetworks';

/** The end of a wall or the side of a column. */
const MAX_RETURN_LENGTH = 550;
const MIN_CURVED_WALL_CHORD = 800;
const MIN_FINISH_LENGTH = 200;
const MIN_FACE_FRACTION = 0.6;
const BOXING = {
  minThickness: 90,
  maxThickness: 280,
  maxLength: 3500,
  minBacking: 0.8,
  maxOverlap: 0.5,
};

/** The lines that follow a wall closely: the plaster or board on its core. */
export function findFinishes(
  lines: Line[],
  searchWalls: BandSearch<Band & { pen?: Pen }>,
  { isHeavy }: WallSelection,
): Band[] {
  const isCutLine = (line: Line): boolean =>
    line.pen.isFill ||
    (isHeavy(line.pen) &&
      searchWalls(expandBand(line, 0, MAX_FINISH_THICKNESS)).every(
        ({ pen }) => line.pen.width >= (pen?.width ?? 0) / 2,
      ));
  return lines.filter(
    (line) =>
      getBandLength(line) >= MIN_FINISH_LENGTH &&
      isInWalls(line, searchWalls) &&
      getParallelCoverage(expandBand(line, 0, 2), searchWalls) < 0.5 &&
      // A lighter line farther out is tiling, a skirting board or the back of a cupboard.
      (isCutLine(line) ||
        getParallelCoverage(expandBand(line, 0, TOUCH_DISTANCE), searchWalls) > 0.5),
  );
}

/** True if `band` follows a wall from corner to corner, as the boxing of a cistern or of pipes does. */
export const isBoxingShaped = (band: Band, searchWalls: BandSearch<Band>): boolean =>
  getBandThickness(band) >= BOXING.minThickness &&
  getBandThickness(band) <= BOXING.maxThickness &&
  getBandLength(band) <= BOXING.maxLength &&
  getParallelCoverage(expandBand(band, 0, TOUCH_DISTANCE), searchWalls) > BOXING.minBacking &&
  getParallelCoverage(expandBand(band, 0, -TOUCH_DISTANCE), searchWalls) < BOXING.maxOverlap &&
  getBandEnds(band).every((end) => searchWalls(createPointBand(end, TOUCH_DISTANCE)).length > 0);

export function findBoxings(
  partitions: Strip[],
  searchWalls: BandSearch<Band>,
  { strips }: WallSelection,
): Band[] {
  // In a wall's own pen, any line along the wall pairs with its face.
  const wallPens = new Set(strips.map(({ pen }) => pen));
  return partitions.filter(
    (strip) => !wallPens.has(strip.pen) && isBoxingShaped(strip, searchWalls),
  );
}

/** The thin sill lines of a screen whose glass alone has the walls' pen. */
export const findGlazingFrames = (
  partitions: Band[],
  searchFaces: BandSearch<Band>,
  searchWalls: BandSearch<Band>,
): Band[] =>
  partitions.filter(
    (partition) =>
      getParallelCoverage(partition, searchFaces) > 0.7 &&
      getParallelCoverage(expandBand(partition, 0, MAX_FINISH_THICKNESS), searchWalls) < 0.3,
  );

/**
 * Follows the walls' faces from end point to end point, to the lines that have no parallel partner:
 * wall ends, columns, chamfers, curved walls and very thick walls.
 */
export function findUnpairedFaces(
  { strips: walls, purePens, isHeavy, isGeneralPen }: WallSelection,
  lines: Line[],
  arcs: Arc[],
  searchWalls: BandSearch<Band>,
): { faces: Band[]; uncertainFaces: Band[] } {
  const getPairedFraction = measurePairing(walls);
  const faces = new Set(
    walls
      .flatMap((wall) => wall.faces)
      .filter(
        (face) =>
          (purePens.has(face.pen) && isHeavy(face.pen)) ||
          (getPairedFraction(face) >= MIN_FACE_FRACTION &&
            (getPairedFraction(face) > 0.85 || !crossesWall(face, searchWalls))),
      ),
  );
  const usedPens = new Set(walls.map((wall) => wall.pen));
  const isWallsOnly = (pen: Pen): boolean => purePens.has(pen) || (pen.isFill && isDark(pen));
  const isCandidate = (line: Line): boolean =>
    !faces.has(line) &&
    usedPens.has(line.pen) &&
    (isWallsOnly(line.pen) || getBandLength(line) <= MAX_RETURN_LENGTH);
  const toPath = ({ pen, from, to }: Line): { pen: Pen; points: Point[] } => ({
    pen,
    points: [from, to],
  });
  const candidates = new Set([
    ...lines.filter(isCandidate).map(toPath),
    ...arcs.filter(
      (arc) =>
        usedPens.has(arc.pen) &&
        (arc.pen.isFill
          ? isWallsOnly(arc.pen)
          : !isDoorSwing(arc) && (isHeavy(arc.pen) || arc.radius > MAX_RETURN_LENGTH)),
    ),
  ]);
  const getEnds = (points: Point[]): Point[] => [points[0], points[points.length - 1]];
  const searchEnds = indexItems(
    [...candidates].flatMap((path) => getEnds(path.points).map((end) => ({ path, end }))),
    ({ end }) => createPointBand(end, 0),
  );

  const reached = [...faces].map(toPath);
  for (const { pen, points } of reached) {
    for (const end of getEnds(points)) {
      for (const { path } of searchEnds(createPointBand(end, TOUCH_DISTANCE))) {
        if (path.pen !== pen || !candidates.delete(path)) continue;
        if (
          path.points.length > 2 ||
          !crossesWall(createPolylineBands(path.points)[0], searchWalls)
        )
          reached.push(path);
      }
    }
  }
  // In a pen that draws everything, the contour also leads into fittings and door symbols.
  const paths = groupBy(
    reached.slice(faces.size),
    ({ pen, points }) =>
      !isGeneralPen(pen) ||
      (points.length > 2 &&
        distanceBetween(points[0], points[points.length - 1]) >= MIN_CURVED_WALL_CHORD),
  );
  const getBands = (isCertain: boolean): Band[] =>
    (paths.get(isCertain) ?? []).flatMap(({ points }) => createPolylineBands(points));
  return { faces: [...faces, ...getBands(true)], uncertainFaces: getBands(false) };
}
