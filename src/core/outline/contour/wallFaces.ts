import { add, distanceBetween, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import type { Pyramid } from '../pyramid';
import { getContrast, getMedianColour } from '../raster/colours';
import { getColourAt, type Level } from '../raster/level';
import type { RefinedContour } from './refineContour';
import { getCyclic, getPerimeter, resampleRing } from './rings';

// As fractions of the polygon's perimeter.
const MAX_BAND_WIDTH = 0.022;
const MIN_SIDE_LENGTH = 0.03;
/** A polygon without one such side is curved, and so is not a room. */
const MIN_LONGEST_SIDE = 0.12;

/** In blur sigmas. A narrower band is the blurred edge of the wall itself. */
const MIN_BAND_WIDTH = 4;
const MAX_FLOOR_CONTRAST = 10;
const SAMPLE_COUNT = 21;
/** Where the floor's colour is sampled, in multiples of the widest band. */
const FLOOR_INSETS = Array.from({ length: 13 }, (_, index) => 1 + index / 4);

/** The width of the band inside a side that does not have the floor's colour, or -1 if too wide. */
function measureBand(
  { original, filtered }: Pyramid,
  sidePoints: readonly Point[],
  inward: Point,
  maxWidth: number,
): number {
  const sampleInset = (level: Level, inset: number): number => {
    const offset = multiply(inward, inset + 0.5);
    return getMedianColour(sidePoints.map((point) => getColourAt(level, add(point, offset))));
  };
  const floorColour = getMedianColour(
    FLOOR_INSETS.map((factor) => sampleInset(filtered[0], factor * maxWidth)),
  );
  // Adjacent thin lines form a band on only one of the two levels.
  return Array.from({ length: maxWidth }).findIndex((_, inset) =>
    [original[0], filtered[0]].some(
      (level) => getContrast(sampleInset(level, inset), floorColour) <= MAX_FLOOR_CONTRAST,
    ),
  );
}

/**
 * A wall with a pale lining, such as hatched insulation or a window, has its strongest edge behind
 * the lining. This moves the points of `contour` from each side of `polygon` to the inner face.
 * Returns null if no side has a lining.
 */
export function moveToWallFaces(
  pyramid: Pyramid,
  { points: contour, blurSigma }: RefinedContour,
  polygon: readonly Point[],
): Point[] | null {
  const perimeter = getPerimeter(polygon);
  const lengths = polygon.map((from, index) =>
    distanceBetween(from, getCyclic(polygon, index + 1)),
  );
  if (Math.max(...lengths) < MIN_LONGEST_SIDE * perimeter) return null;
  let points = contour;

  polygon.forEach((from, index) => {
    const to = getCyclic(polygon, index + 1);
    const length = lengths[index];
    if (length < MIN_SIDE_LENGTH * perimeter) return;
    const tangent = multiply(subtract(to, from), 1 / length);
    const inward = { x: -tangent.y, y: tangent.x };
    const samples = Array.from({ length: SAMPLE_COUNT }, (_, sample) =>
      add(from, multiply(tangent, (length * (sample + 0.5)) / SAMPLE_COUNT)),
    );
    const width = measureBand(pyramid, samples, inward, Math.ceil(MAX_BAND_WIDTH * perimeter));
    if (width < MIN_BAND_WIDTH * Math.max(0.75, blurSigma)) return;

    points = points.map((point) => {
      const position = dot(subtract(point, from), tangent);
      const inset = dot(subtract(point, from), inward);
      const isInBand = Math.abs(inset) < width && position > -width && position < length + width;
      return isInBand ? add(point, multiply(inward, width - inset)) : point;
    });
  });
  return points === contour ? null : resampleRing(points, contour.length);
}
