import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Pen } from '@/types/plan.types';

import { groupBy, indexItems } from '../collections';
import { isDark } from '../extraction/pens';
import {
  createPointBand,
  createPolylineBands,
  getBandLength,
  type Band,
  type BandSearch,
} from './axes';
import type { Arc } from './findArcs';
import { isDoorSwing } from './findDoors';
import type { Line } from './mergeLines';
import { indexJoins } from './removeVoids';
import type { WallSelection } from './selectWalls';
import {
  crossesWall,
  MAX_PARTITION_THICKNESS,
  measurePairing,
  TOUCH_DISTANCE,
} from './stripNetworks';

/** The end of a wall or the side of a column. */
const MAX_RETURN_LENGTH = 550;
const MIN_CURVED_WALL_CHORD = 800;
const MIN_FACE_FRACTION = 0.6;

/** For a line of a pen that draws only walls. A shorter one may be the side of an arrowhead. */
const isLoneFace = (line: Line, searchWalls: BandSearch<Band>): boolean =>
  getBandLength(line) > MAX_RETURN_LENGTH &&
  (line.pen.isFill ||
    [line.from, line.to].some(
      (end) => searchWalls(createPointBand(end, MAX_PARTITION_THICKNESS)).length > 0,
    )) &&
  !crossesWall(line, searchWalls);

/** The long lines that turn a corner into one of `faces` at each end. */
function findBridges(lines: Line[], faces: Set<Line>): Line[] {
  const searchJoins = indexJoins([...faces]);
  return lines.filter(
    (line) =>
      !faces.has(line) &&
      getBandLength(line) > MAX_RETURN_LENGTH &&
      searchJoins(line).every((joined) => joined.some(({ pen }) => pen === line.pen)),
  );
}

/**
 * Follows the walls' faces from end point to end point, to the lines that have no parallel partner:
 * wall ends, columns, chamfers, curved walls and very thick walls.
 */
export function findUnpairedFaces(
  { strips: walls, purePens, exclusivePens, isHeavy, isGeneralPen }: WallSelection,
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
  for (const line of lines)
    if (exclusivePens.has(line.pen) && isLoneFace(line, searchWalls)) faces.add(line);
  const usedPens = new Set(walls.map((wall) => wall.pen));
  const isWallsOnly = (pen: Pen): boolean =>
    purePens.has(pen) || exclusivePens.has(pen) || (pen.isFill && isDark(pen));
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
  const bridges = findBridges(
    lines.filter(({ pen }) => usedPens.has(pen)),
    faces,
  );
  return { faces: [...faces, ...getBands(true)], uncertainFaces: [...getBands(false), ...bridges] };
}
