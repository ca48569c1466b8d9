import { getAzimuthVector } from '@/core/constraints/appendSide';
import { joinAlong, ORIGIN } from '@/core/editing/shapes/directions';
import { CURVE_PIECES } from '@/core/geometry/bezier';
import { findCrossings } from '@/core/geometry/crossings';
import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { add, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Closure, Course, SurveyOutline } from '@/types/survey.types';

/** An arc is drawn as Bézier curves of at most this many degrees. */
const MAX_PIECE_DEGREES = 30;
/** As shares of the perimeter: floating-point error, and the rounding of a surveyor's figures. */
const EXACT_ERROR = 1e-9;
const ROUNDING_ERROR = 1 / 20_000;
/** A larger error is a mistake in the calls, and not inaccuracy. */
export const MAX_PLAUSIBLE_ERROR = 1 / 100;

function getCourseLength({ chord, delta }: Course): number {
  const halfAngle = (delta * RADIANS_PER_DEGREE) / 2;
  return delta === 0 ? chord : (chord * halfAngle) / Math.sin(halfAngle);
}

/** Returns the origin, and then the end of each course. */
function computeStations(courses: readonly Course[]): Point[] {
  const stations = [ORIGIN];
  for (const [index, { azimuth, chord }] of courses.entries()) {
    stations.push(add(stations[index], multiply(getAzimuthVector(azimuth), chord)));
  }
  return stations;
}

export function measureClosure(courses: readonly Course[]): Omit<Closure, 'method'> {
  return {
    error: distanceBetween(ORIGIN, computeStations(courses)[courses.length]),
    perimeter: courses.reduce((sum, course) => sum + getCourseLength(course), 0),
  };
}

/** The compass (Bowditch) rule moves each station in proportion to the length before it. */
function applyCompassRule(
  stations: Point[],
  courses: readonly Course[],
  perimeter: number,
): Point[] {
  const misclosure = stations[courses.length];
  let length = 0;
  return stations.map((station, index) => {
    if (index > 0) length += getCourseLength(courses[index - 1]);
    return subtract(station, multiply(misclosure, length / perimeter));
  });
}

/** Returns an arc, without its end, as curves that each enclose the area of their piece of it. */
function traceArc(from: Point, to: Point, delta: number): SurveyOutline {
  const pieceCount = Math.max(1, Math.ceil(Math.round(Math.abs(delta)) / MAX_PIECE_DEGREES));
  const halfAngle = (delta * RADIANS_PER_DEGREE) / 2;
  const points = Array.from({ length: pieceCount + 1 }, (_, index) => {
    const partialAngle = (halfAngle * index) / pieceCount;
    const direction = {
      x: Math.cos(partialAngle - halfAngle),
      y: Math.sin(partialAngle - halfAngle),
    };
    const offset = multiply(direction, Math.sin(partialAngle) / Math.sin(halfAngle));
    return add(from, joinAlong(subtract(to, from), offset));
  });

  // Over a unit chord, a sampled Bézier curve encloses a third of its control point's height.
  const pieceAngle = (2 * halfAngle) / pieceCount;
  const segmentArea = (pieceAngle - Math.sin(pieceAngle)) / (8 * Math.sin(pieceAngle / 2) ** 2);
  const height = (3 * segmentArea) / (1 - 1 / CURVE_PIECES ** 2);
  const corners = points.slice(0, -1);
  const controls = corners.map((corner, index) =>
    add(corner, joinAlong(subtract(points[index + 1], corner), { x: 0.5, y: -height })),
  );
  return { corners, controls };
}

function traceOutline(stations: Point[], courses: readonly Course[]): SurveyOutline {
  const parts = stations.slice(0, -1).map((station, index) => {
    const delta = courses.at(index)?.delta;
    return delta
      ? traceArc(station, stations[index + 1], delta)
      : { corners: [station], controls: [undefined] };
  });
  return {
    corners: parts.flatMap(({ corners }) => corners),
    controls: parts.flatMap(({ controls }) => controls),
  };
}

/** Draws `courses` as a closed outline. They keep their stated values unless `isAdjusted`. */
export function closeTraverse(
  courses: readonly Course[],
  isAdjusted: boolean,
): { outline: SurveyOutline; closure: Closure } {
  const stations = computeStations(courses);
  const { error, perimeter } = measureClosure(courses);
  const createResult = (method: Closure['method'], closedStations: Point[]) => ({
    outline: traceOutline(closedStations, courses),
    closure: { error, perimeter, method },
  });

  const endingAtStart = [...stations.slice(0, -1), ORIGIN];
  if (error <= perimeter * EXACT_ERROR) return createResult('exact', endingAtStart);
  if (isAdjusted)
    return createResult('compassRule', applyCompassRule(stations, courses, perimeter));
  if (error <= perimeter * ROUNDING_ERROR) return createResult('lastCall', endingAtStart);

  const withSide = createResult('addedSide', [...stations, ORIGIN]);
  const isOvershoot =
    error <= perimeter * MAX_PLAUSIBLE_ERROR &&
    findCrossings(withSide.outline.corners)?.length !== 0;
  return isOvershoot ? createResult('lastCall', endingAtStart) : withSide;
}
