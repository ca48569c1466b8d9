// Tells one object from a clump of round ones, which has necks and no thin parts.
import { dot } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { getNormal, getSagitta, resampleRing } from '../contour/rings';
import { CHAMFER_UNIT, computeDistanceTransform } from '../raster/distanceTransform';
import { toFieldIndex } from './field';
import type { Blob, Segmentation } from './segmentObjects';

/** In radii. A part is thin if a disc of this size does not fit in it. */
const THIN_RADIUS = 0.24;
/** How far from such a disc's centre the contour is thin: in its radii, plus cells. */
const THIN_DISTANCE = { radii: 1.3, cells: 2 };
const MIN_THIN_SHARE = 0.1;
/** A neck is a notch of `minDepth` radii, between points that are `span` samples from it. */
const NECK = { sampleCount: 48, span: 3, minDepth: 0.08 };

/** True if tips and stalks make up much of the contour, as in a lobed or compound leaf. */
export function hasThinParts(
  { crop, heights, labels }: Segmentation,
  blob: Blob,
  contour: Point[],
): boolean {
  const cells = new Uint8Array(labels.length);
  for (let index = 0; index < cells.length; index++)
    cells[index] = labels[index] === blob.label ? 1 : 0;
  const depths = computeDistanceTransform({ ...heights, cells }).cells;
  let maxDepth = 0;
  for (let index = 0; index < cells.length; index++)
    if (depths[index] > maxDepth) maxDepth = depths[index];

  const thinDepth = THIN_RADIUS * maxDepth;
  for (let index = 0; index < cells.length; index++)
    cells[index] = depths[index] <= thinDepth ? 1 : 0;
  const distances = computeDistanceTransform({ ...heights, cells }).cells;
  const minDistance = THIN_DISTANCE.radii * thinDepth + THIN_DISTANCE.cells * CHAMFER_UNIT;
  const thinPoints = contour.filter((point) => distances[toFieldIndex(crop, point)] > minDistance);
  return thinPoints.length >= MIN_THIN_SHARE * contour.length;
}

/** `radius` is that of the largest circle in `contour`. */
export function hasNeck(contour: Point[], radius: number): boolean {
  const points = resampleRing(contour, NECK.sampleCount);
  return points.some(
    (_, index) =>
      dot(getSagitta(points, index, NECK.span), getNormal(points, index, NECK.span)) <
      -NECK.minDepth * radius,
  );
}
