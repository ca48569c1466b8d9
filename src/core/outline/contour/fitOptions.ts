import { dot } from '@/core/geometry/vectors';

import { getQuantile } from '../quantile';
import type { Region } from '../region/segmentRegion';
import type { FitOptions } from './fitPolygon';
import type { RefinedContour } from './refineContour';
import { getCyclic, getNormal, getPerimeter, getSagitta } from './rings';

// As fractions of the square root of the region's area.
const TOLERANCE = { min: 0.0025, max: 0.02 };
const MAX_WALL_DEFECT = { length: 0.45, side: 0.075 };

const MIN_TOLERANCE_PX = { stroked: 1.2, solid: 0.25 };
/** Nearly every point lies within this multiple of the median jitter from the true edge. */
export const JITTER_PEAK_FACTOR = 3.7;
const MAX_CLEAN_JITTER_PX = 0.3;

/** A quantile of the contour's fourth difference, which is near zero on lines and smooth curves. */
export function measureJitter({ points, blurSigma }: RefinedContour, fraction: number): number {
  const span = Math.ceil((blurSigma * points.length) / getPerimeter(points)) + 1;
  const sagittas = points.map((_, index) =>
    dot(getNormal(points, index, span), getSagitta(points, index, span)),
  );
  const differences = sagittas.map((sagitta, index) =>
    Math.abs(sagitta - (getCyclic(sagittas, index - span) + getCyclic(sagittas, index + span)) / 2),
  );
  return getQuantile(differences, fraction);
}

const getSize = ({ patch, component }: Region): number =>
  Math.sqrt(component.area) * patch.level.scale;

/** True if the contour follows texture or noise instead of one edge. */
export const isNoisy = (contour: RefinedContour, region: Region): boolean =>
  JITTER_PEAK_FACTOR * measureJitter(contour, 0.5) >
  TOLERANCE.max * getSize(region) + MIN_TOLERANCE_PX.stroked;

/** True if next to nothing, such as hatching or text, disturbs the contour. */
export const isClean = (contour: RefinedContour): boolean =>
  measureJitter(contour, 0.85) < MAX_CLEAN_JITTER_PX;

/** Scales the tolerances to the contour's size, blur and noise. */
export function chooseFitOptions(contour: RefinedContour, region: Region): FitOptions {
  const { isStroked, patch } = region;
  const size = getSize(region);
  // Door tags and furniture disturb only part of a room's walls, which the median would miss.
  const jitter = JITTER_PEAK_FACTOR * measureJitter(contour, isStroked ? 0.7 : 0.5);
  const cornerLength = 6 * contour.blurSigma + 4 * patch.level.scale;
  return {
    tolerance: Math.max(
      MIN_TOLERANCE_PX[isStroked ? 'stroked' : 'solid'],
      TOLERANCE.min * size,
      Math.min(jitter, TOLERANCE.max * size),
    ),
    maxDefectLength: cornerLength + (isStroked ? MAX_WALL_DEFECT.length * size : 0),
    maxDefectArea: cornerLength ** 2 + (isStroked ? (MAX_WALL_DEFECT.side * size) ** 2 : 0),
  };
}
