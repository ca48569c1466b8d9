import { isInRing } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';
import type { OutlineResult } from '@/types/outline.types';

import { findMaxIndex } from '../contour/rings';
import { getWindow } from '../raster/grid';
import { getLongEdge, type Level } from '../raster/level';
import { createCandidates, outlineEdgeContour, type Candidate } from './candidates';
import { createEllipse } from './ellipses';
import { blurField, cropLevel, normaliseAxis, projectCrop } from './field';
import { getSquaredRadii, type Ellipse } from './moments';
import type { ObjectModel } from './objectModel';
import type { ObjectOptions } from './options';
import { measureNoise, toFieldPoint } from './sampleField';

/** An object that fits only on a coarser level is large enough for thresholding alone. */
const MIN_LEVEL_EDGE = 700;
/** In cells. */
const MAX_OBJECT_RADIUS = 45;
const WINDOW_RADIUS = 80;
const MIN_BLUR = 0.7;
const SEED_RADII = [4, 6, 9, 13.5, 20, 30];
const SEED_ASPECT_RATIO = 2.2;
const SEED_ANGLES = [0, 0.25, 0.5, 0.75].map((turn) => turn * Math.PI);
/** How far from an edge contour's centre the tap may lie, in its radii. */
const MAX_OFF_CENTRE = 0.9;
const MIN_OBJECTNESS = 10;
/** Relative to the region. A contour that is smaller or fainter is a part of its texture. */
const DETAIL = { maxArea: 0.04, maxEdgeStrength: 0.4 };
/** Where thresholding found nothing, a contour needs more evidence. */
const WITHOUT_REGION = { minObjectness: 15, minHeightToNoise: 9, minHeightLevels: 2.5 };

/** Stands in where no model could be learnt, as for a dim object among bright ones. */
export const GREY_MODEL = { axis: normaliseAxis([1, 1, 1]), radius: 0, smoothing: 1 };

/** Added to a candidate's objectness, and fitted with it. */
const WEIGHTS = { offCentre: -36, logEdgeStrength: 5, regionSharpness: 11 };

const getOffCentre = ({ ellipse }: Candidate, tap: Point): number =>
  Math.sqrt(getSquaredRadii(ellipse, tap.x, tap.y));

function scoreForTap(candidate: Candidate, tap: Point, options: ObjectOptions): number {
  const { objectness, edgeStrength, regionIndex, traits } = candidate;
  return (
    objectness +
    WEIGHTS.offCentre * Math.min(MAX_OFF_CENTRE, getOffCentre(candidate, tap)) +
    WEIGHTS.logEdgeStrength * Math.log(edgeStrength) +
    (regionIndex === null ? options.edgeContourBias : WEIGHTS.regionSharpness * traits.sharpness)
  );
}

const isDetailOf = (contour: Candidate, region: Candidate): boolean =>
  contour.area < DETAIL.maxArea * region.area ||
  contour.edgeStrength < DETAIL.maxEdgeStrength * region.edgeStrength;

const standsOut = (contour: Candidate, noise: number, options: ObjectOptions): boolean =>
  contour.objectness >= WITHOUT_REGION.minObjectness &&
  contour.height >= WITHOUT_REGION.minHeightToNoise * noise &&
  contour.height >= WITHOUT_REGION.minHeightLevels * options.contrastFactor;

const listOvals = (centre: Point): Ellipse[] =>
  SEED_RADII.flatMap((radius) =>
    SEED_ANGLES.map((angle) => createEllipse(centre, radius, SEED_ASPECT_RATIO, angle)),
  );

/**
 * The outline of a round object at `seed`, found by its edges. Null if there is none, or if
 * `region`, the result of thresholding, is the likelier object.
 */
export function findRoundObject(
  levels: readonly Level[],
  seed: Point,
  model: Pick<ObjectModel, 'axis' | 'radius' | 'smoothing'>,
  region: Point[] | null,
  options: ObjectOptions,
): OutlineResult | null {
  const level = levels
    .filter((each, index) => index === 0 || getLongEdge(each) >= MIN_LEVEL_EDGE)
    .find(({ scale }) => model.radius <= MAX_OBJECT_RADIUS * scale);
  if (!level) return null;
  const crop = cropLevel(level, getWindow(seed, WINDOW_RADIUS * level.scale));
  const tap = toFieldPoint(crop, seed);
  const regions = region ? [region.map((point) => toFieldPoint(crop, point))] : [];

  const blur = Math.max(MIN_BLUR, model.smoothing / level.scale);
  const field = blurField(projectCrop(crop, model.axis), blur);
  const circles = SEED_RADII.map((radius) => createEllipse(tap, radius));
  const candidates = createCandidates(field, regions, [...circles, ...listOvals(tap)]);
  const thresholded = candidates.find(({ regionIndex }) => regionIndex !== null);
  // The region surrounds the window, so anything within it is a detail.
  if (region && !thresholded) return null;

  // The region may be a dark spot in a bright object, or the reverse.
  const inverse = { ...field, cells: field.cells.map((value) => -value) };
  const enclosing = createCandidates(inverse, [], circles).filter(
    ({ area }) => area > (thresholded?.area ?? 0),
  );
  const noise = measureNoise(field);
  const isPlausible = (contour: Candidate): boolean =>
    !contour.touchesBorder &&
    contour.objectness >= MIN_OBJECTNESS &&
    getOffCentre(contour, tap) <= MAX_OFF_CENTRE &&
    (thresholded && isInRing(thresholded.contour, contour.ellipse)
      ? !isDetailOf(contour, thresholded)
      : standsOut(contour, noise, options));
  const rivals = [...candidates, ...enclosing].filter(
    (candidate) => candidate.regionIndex !== null || isPlausible(candidate),
  );
  const best = rivals.at(findMaxIndex(rivals, (rival) => scoreForTap(rival, tap, options)));
  if (best?.regionIndex !== null) return null;
  return { ok: true, outline: { ...outlineEdgeContour(crop, best, options), isUnsure: false } };
}
