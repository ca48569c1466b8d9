import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Pen } from '@/types/plan.types';

import { findMaxBy } from '../collections';
import { createPointBand, getBandLength, isInBand, toAxisFrame, type BandSearch } from './axes';
import type { Arc } from './findArcs';
import { MAX_WALL_THICKNESS, MIN_WALL_THICKNESS } from './findStrips';
import { createLine, type Line } from './mergeLines';

export type Swing = Omit<Arc, 'firstSegment'>;

export interface Door {
  pen: Pen;
  hinge: Point;
  width: number;
  /** The two ends of the swing. */
  tips: Point[];
  /** The tips that no line leads to. The leaf is usually drawn open, so the door closes at these. */
  bareTips: Point[];
  /** The lines from the hinge to a tip. */
  leafLines: Line[];
}

const MIN_SWING_RADIUS = 380;
const MAX_SWING_RADIUS = 1500;
const MIN_ROOM_DOOR_WIDTH = 550;
const MIN_SWEEP = (20 * Math.PI) / 180;
const MAX_SWEEP = (190 * Math.PI) / 180;
/** As a fraction of the swing's radius. */
const MAX_CENTER_ERROR = 0.5;
const MAX_ELLIPTICITY = 0.25;
const MAX_LEAF_THICKNESS = 60;
/** As a fraction of the door's width. */
const LEAF_TOLERANCE = 0.13;

export const isDoorSwing = ({ radius, sweep }: Swing): boolean =>
  radius >= MIN_SWING_RADIUS &&
  radius <= MAX_SWING_RADIUS &&
  sweep >= MIN_SWEEP &&
  sweep <= MAX_SWEEP;

/** Not a cupboard door, and not the curve of a chair or a revision cloud. */
export const isRoomDoor = (door: Door): boolean =>
  door.width >= MIN_ROOM_DOOR_WIDTH && door.leafLines.length > 0;

function createDoor(
  { pen, points }: Swing,
  hinge: Point,
  width: number,
  searchLines: BandSearch<Line>,
): Door {
  const tips = [points[0], points[points.length - 1]];
  const tolerance = LEAF_TOLERANCE * width;
  const endsAt = ({ from, to }: Line, point: Point): boolean =>
    Math.min(distanceBetween(from, point), distanceBetween(to, point)) < tolerance;
  // In one pen, the leaf merges with the end of the wall that it is in line with.
  const startsAtHinge = (line: Line): boolean =>
    endsAt(line, hinge) || (line.pen === pen && getBandLength(line) < width + MAX_WALL_THICKNESS);
  const leafLines = searchLines(createPointBand(hinge, tolerance)).filter(
    (line) => tips.some((tip) => endsAt(line, tip)) && startsAtHinge(line),
  );
  const bareTips = tips.filter((tip) => !leafLines.some((line) => endsAt(line, tip)));
  return { pen, hinge, width, tips, bareTips, leafLines };
}

/**
 * The centre of a short, elliptical or freehand swing is not its hinge. The leaf shows the hinge:
 * it leaves one tip squarely, and ends about as far from the other.
 */
function findHinge(
  { center, radius, points }: Swing,
  searchLines: BandSearch<Line>,
): Point | undefined {
  const tips = [points[0], points[points.length - 1]];
  const hinges = tips.flatMap((tip, index) => {
    const zone = createPointBand(tip, MAX_LEAF_THICKNESS);
    return searchLines(zone)
      .flatMap(({ from, to }) => (isInBand(zone, from) ? to : isInBand(zone, to) ? from : []))
      .filter(
        (hinge) =>
          distanceBetween(hinge, center) <= MAX_CENTER_ERROR * radius &&
          Math.abs(distanceBetween(hinge, tips[1 - index]) / distanceBetween(hinge, tip) - 1) <=
            MAX_ELLIPTICITY,
      );
  });
  return findMaxBy(hinges, (hinge) => -distanceBetween(hinge, center));
}

export const findDoors = (arcs: Swing[], searchLines: BandSearch<Line>): Door[] =>
  arcs.filter(isDoorSwing).map((arc) => {
    const door = createDoor(arc, arc.center, arc.radius, searchLines);
    const hinge = door.leafLines.length === 0 && findHinge(arc, searchLines);
    return hinge
      ? createDoor(arc, hinge, distanceBetween(hinge, arc.points[0]), searchLines)
      : door;
  });

/** False for the face of a wall that the open door lies against. */
const isOwnLine = (line: Line, { leafLines, pen }: Door): boolean =>
  line.pen === pen ||
  leafLines.some(
    (other) =>
      other !== line &&
      other.pen === line.pen &&
      other.axis === line.axis &&
      Math.abs(other.offset - line.offset) < MIN_WALL_THICKNESS,
  );

/** An open leaf would otherwise pair with the wall beside it. */
export function removeLeaves(lines: Line[], doors: Door[]): Line[] {
  const doorsByLeaf = new Map(
    doors.flatMap((door) =>
      door.leafLines.filter((line) => isOwnLine(line, door)).map((line) => [line, door]),
    ),
  );
  const remainders = [...doorsByLeaf].map(([line, { hinge }]) => {
    const { x } = toAxisFrame(line.axis, hinge);
    return createLine(x - line.minX < line.maxX - x ? { ...line, maxX: x } : { ...line, minX: x });
  });
  return [
    ...lines.filter((line) => !doorsByLeaf.has(line)),
    ...remainders.filter((line) => getBandLength(line) >= MIN_WALL_THICKNESS),
  ];
}
