import type { Point } from '@/types/geometry.types';

import { chooseFitOptions, isClean, isNoisy } from '../contour/fitOptions';
import { fitPolygon } from '../contour/fitPolygon';
import { refineContour, type RefinedContour } from '../contour/refineContour';
import { removeCrossings } from '../contour/removeCrossings';
import { moveToWallFaces } from '../contour/wallFaces';
import type { Pyramid } from '../pyramid';
import { findRegions } from './findRegions';
import type { Seed } from './patch';
import type { Region } from './segmentRegion';
import { MIN_REGION_AREA } from './threshold';
import { getSegmentationOptions } from '../sensitivity';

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

/** The polygon that lines enclose around `seed`, in picture pixels. */
export function findRoom(pyramid: Pyramid, seed: Seed, sensitivity: number): Point[] | null {
  for (const region of findRegions(pyramid, seed, getSegmentationOptions(sensitivity))) {
    if (region.component.area < MIN_REGION_AREA) continue;
    const corners = removeCrossings(fitRegion(region, pyramid));
    if (corners.length >= 3) return corners;
  }
  return null;
}
