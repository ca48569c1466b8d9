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

/** The width of the band inside a side that does not have the floor's colour, or -1 if too wide. */
function measureBand(
  { original, filtered }: Pyramid,
  sidePoints: readonly Point[],
  inward: Point,
  maxWidth: number,
): number {
  const sampleProfile = (level: Level, firstInset: number): number[] =>
    Array.from({ length: maxWidth }, (_, step) => {
      const offset = multiply(inward, firstInset + step + 0.5);
      return getMedianColour(sidePoints.map((point) => getColourAt(level, add(point, offset))));
    });
  const floorColour = getMedianColour(sampleProfile(filtered[0], maxWidth));
  const isFloor = (colour: number): boolean =>
    getContrast(colour, floorColour) <= MAX_FLOOR_CONTRAST;
  // Adjacent thin lines form a band on only one of the two levels.
  return Math.min(
    ...[original[0], filtered[0]].map((level) => sampleProfile(level, 0).findIndex(isFloor)),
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
