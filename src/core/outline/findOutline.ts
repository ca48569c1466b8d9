import { boxHolds } from '@/core/geometry/boxes';
import type { Point } from '@/types/geometry.types';
import type { Outline, OutlineFailure } from '@/types/pixels.types';

import { chooseFitOptions, isClean, isNoisy } from './contour/fitOptions';
import { fitPolygon } from './contour/fitPolygon';
import { refineContour } from './contour/refineContour';
import { removeCrossings } from './contour/removeCrossings';
import { moveToWallFaces } from './contour/wallFaces';
import type { Pyramid } from './pyramid';
import { findRegions } from './region/findRegions';
import { findSeeds } from './region/seeds';
import type { Region } from './region/segmentRegion';
import { MIN_REGION_AREA } from './region/threshold';
import { getSegmentationOptions } from './sensitivity';

/** The coarsest level of a narrower picture could be empty. */
const MIN_PICTURE_EDGE = 8;

/** Prefers the original pixels, because the median filter shrinks curves. Empty if no edge fits. */
function fitRegion(region: Region, pyramid: Pyramid): Point[] {
  const { original, filtered } = pyramid;
  // Lines that segmentation ignored must not attract a wall's edge.
  const mayHaveLines = region.isStroked && !original.includes(region.patch.level);
  const exact = refineContour(original[0], region);
  if (exact && (mayHaveLines ? isClean(exact) : !isNoisy(exact, region))) {
    return fitPolygon(exact.points, chooseFitOptions(exact, region));
  }

  const smoothed = refineContour(filtered[0], region);
  if (!smoothed || (!mayHaveLines && isNoisy(smoothed, region))) return [];
  const options = chooseFitOptions(smoothed, region);
  const polygon = fitPolygon(smoothed.points, options);
  return mayHaveLines ? fitPolygon(moveToWallFaces(pyramid, smoothed, polygon), options) : polygon;
}

/** The polygon of the region around `tap`, in picture pixels. */
export function findOutline(pyramid: Pyramid, tap: Point, sensitivity: number): Outline {
  const [{ width, height }] = pyramid.original;
  if (!boxHolds({ minX: 0, minY: 0, maxX: width, maxY: height }, tap)) {
    return { ok: false, failure: 'outside' };
  }

  if (Math.min(width, height) < MIN_PICTURE_EDGE) return { ok: false, failure: 'tiny' };

  let failure: OutlineFailure = 'leak';
  for (const seed of findSeeds(pyramid.filtered[0], tap)) {
    for (const region of findRegions(pyramid, seed, getSegmentationOptions(sensitivity))) {
      if (region.component.area < MIN_REGION_AREA) {
        failure = 'tiny';
        continue;
      }
      const corners = removeCrossings(fitRegion(region, pyramid));
      if (corners.length >= 3) return { ok: true, corners };
    }
  }
  return { ok: false, failure };
}
