import { boxHolds } from '@/core/geometry/boxes';
import type { Point } from '@/types/geometry.types';
import type { Outline, OutlineFailure } from '@/types/pixels.types';

import { chooseFitOptions, isClean, isNoisy } from './contour/fitOptions';
import { fitPolygon } from './contour/fitPolygon';
import { refineContour, type RefinedContour } from './contour/refineContour';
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

/** True if segmentation ignored thin lines, which must not attract a wall's edge. */
const mayContainLines = ({ isStroked, patch }: Region, { original }: Pyramid): boolean =>
  isStroked && !original.includes(patch.level);

/** Prefers the original pixels, because the median filter shrinks curves slightly. */
function refineRegion(region: Region, pyramid: Pyramid): RefinedContour | null {
  const hasLines = mayContainLines(region, pyramid);
  const exact = refineContour(pyramid.original[0], region);
  if (exact && (hasLines ? isClean(exact) : !isNoisy(exact, region))) return exact;
  const smoothed = refineContour(pyramid.filtered[0], region);
  return smoothed && (hasLines || !isNoisy(smoothed, region)) ? smoothed : null;
}

/** Empty if the region follows no edge. */
function fitRegion(region: Region, pyramid: Pyramid): Point[] {
  const contour = refineRegion(region, pyramid);
  if (!contour) return [];
  const options = chooseFitOptions(contour, region);
  const polygon = fitPolygon(contour.points, options);
  const moved = mayContainLines(region, pyramid) && moveToWallFaces(pyramid, contour, polygon);
  return moved ? fitPolygon(moved, options) : polygon;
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
