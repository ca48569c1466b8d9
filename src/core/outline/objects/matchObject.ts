import { boxAround, expandBox } from '@/core/geometry/boxes';
import { getSignedArea } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';

import { findNearestCell, toPoint } from '../raster/grid';
import type { Level } from '../raster/level';
import { toFieldIndex } from './field';
import { cropWithin, learnObjectModel, type ObjectModel } from './objectModel';
import type { ObjectOptions } from './options';
import { isOnLimb } from './scoreSurroundings';
import { segmentObjects, type Blob, type Segmentation } from './segmentObjects';
import { segmentSilhouette } from './segmentSilhouette';
import { hasNeck, hasThinParts } from './silhouetteShape';
import { getBorderShare, traceEdge } from './traceObject';

interface Segmenter {
  segment: typeof segmentObjects;
  /** Around the example, in its radii. */
  margin: number;
  maxCells: number;
}

const SILHOUETTE: Segmenter = { segment: segmentSilhouette, margin: 0.7, maxCells: 130_000 };
const SEPARATING: Segmenter = { segment: segmentObjects, margin: 1.5, maxCells: 160_000 };
/** Small holes need a finer level than the outline does. */
const MAX_CELLS_FOR_HOLES = 1_000_000;
const MAX_PASS_COUNT = 8;
/** In pixels: the least radius at which stalks show, and at which the shape alone reveals a clump. */
const MIN_RADIUS = { lobed: 8, large: 30 };
/** In radii: the edge that shows a tip or a stalk for what it is, and one that no clump hides in. */
const MAX_EDGE_WIDTH = { sharp: 0.38, crisp: 0.15 };
/** Area ÷ radius², which is 19 for an ellipse six times as long as it is wide. */
const MIN_BLADE_ELONGATION = 19;
/** A silhouette's share of contour on the picture's border, and of enclosed area in holes. */
const MAX_SILHOUETTE_SHARE = { border: 0.15, holes: 0.25 };
/** A separated part with this share of the silhouette's area is the same object. */
const MIN_WHOLE_SHARE = 0.96;
/** A blob below this share of the expected area is a speck beside the object. */
const MIN_AREA_SHARE = 0.05;
/** The model is learnt again from a blob whose area differs from the expected by this factor. */
const MAX_AREA_RATIO = 1.5;

export interface Match {
  model: ObjectModel;
  segmentation: Segmentation;
  blob: Blob;
  contour: Point[];
  /** True if its shape rules out a clump of round objects, so that none is sought in it. */
  isFinal?: boolean;
}

/** The blob at `seed`, or the nearest one if the tap fell in a hole. */
function findBlob(segmentation: Segmentation, seed: Point, model: ObjectModel): Blob | undefined {
  const { crop, heights, labels, blobs } = segmentation;
  const { scale } = crop.level;
  const minArea = (MIN_AREA_SHARE * getSignedArea(model.example)) / scale ** 2;
  const cell = findNearestCell(
    heights,
    toPoint(heights, toFieldIndex(crop, seed)),
    2 + model.radius / scale,
    (index) => (blobs.get(labels[index])?.area ?? 0) > minArea,
  );
  return cell ? blobs.get(labels[cell.y * heights.width + cell.x]) : undefined;
}

const exceedsCrop = ({ crop }: Segmentation, blob: Blob): boolean =>
  (blob.minX === 1 && crop.x > 0) ||
  (blob.minY === 1 && crop.y > 0) ||
  (blob.maxX === crop.width && crop.x + crop.width < crop.level.width) ||
  (blob.maxY === crop.height && crop.y + crop.height < crop.level.height);

/** Segments a crop around the model's example, and widens it until it holds the whole object. */
function matchBlob(
  { segment, margin, maxCells }: Segmenter,
  levels: readonly Level[],
  seed: Point,
  initialModel: ObjectModel,
  options: ObjectOptions,
): Match | null {
  let model: ObjectModel | null = initialModel;
  let match: Match | null = null;
  let growth = 0;
  for (let pass = 0; model && pass < MAX_PASS_COUNT; pass++) {
    const box = expandBox(boxAround(model.example), growth + margin * model.radius + 6);
    const crop = cropWithin(levels, box, options.findsHoles ? MAX_CELLS_FOR_HOLES : maxCells);
    const segmentation = segment(crop, model, options, model.surroundings);
    const blob = findBlob(segmentation, seed, model);
    if (!blob) break;
    const contour = traceEdge(segmentation, blob.firstIndex);
    if (exceedsCrop(segmentation, blob)) {
      growth = (Math.max(blob.maxX - blob.minX, blob.maxY - blob.minY) * crop.level.scale) / 2;
    } else {
      const ratio = getSignedArea(contour) / getSignedArea(model.example);
      const isFinal = match !== null || Math.max(ratio, 1 / ratio) < MAX_AREA_RATIO;
      match = { model, segmentation, blob, contour };
      if (isFinal) break;
      growth = 0;
    }
    model = learnObjectModel(levels, contour, model.regularisation);
  }
  return match;
}

/** A silhouette that has run along the lines of squared paper encloses the squares as holes. */
function hasLeaked({ segmentation, blob, contour }: Match): boolean {
  const { level } = segmentation.crop;
  const holeShare = 1 - (blob.area * level.scale ** 2) / getSignedArea(contour);
  return (
    holeShare > MAX_SILHOUETTE_SHARE.holes ||
    getBorderShare(level, contour) > MAX_SILHOUETTE_SHARE.border
  );
}

/** The silhouette at `seed` if that is one object, or else the part of it that was tapped. */
export function matchObject(
  levels: readonly Level[],
  seed: Point,
  model: ObjectModel,
  options: ObjectOptions,
): Match | null {
  const whole =
    options.keepsLobes &&
    model.radius >= MIN_RADIUS.lobed &&
    matchBlob(SILHOUETTE, levels, seed, model, options);
  if (!whole || hasLeaked(whole)) return matchBlob(SEPARATING, levels, seed, model, options);

  const { segmentation, blob, contour } = whole;
  const { radius } = whole.model;
  const isLarge = radius >= MIN_RADIUS.large;
  const area = getSignedArea(contour);
  const isConvex = !hasNeck(contour, radius);
  const edgeWidth = (segmentation.edgeWidth * segmentation.crop.level.scale) / radius;
  const isSharp = edgeWidth <= MAX_EDGE_WIDTH.sharp;
  const isBlade = isSharp && area >= MIN_BLADE_ELONGATION * radius ** 2;
  const single = { ...whole, isFinal: isConvex && (isBlade || edgeWidth <= MAX_EDGE_WIDTH.crisp) };
  // A much smaller example may end at a line across the silhouette, such as a joint between tiles.
  const fitsExample = area < MAX_AREA_RATIO * getSignedArea(model.example);
  if (isConvex && (isBlade || (isLarge && fitsExample))) return single;
  if (isSharp && hasThinParts(segmentation, blob, contour)) return { ...whole, isFinal: true };
  // The patches of a wound have necks and valleys between them, as cells do.
  if (!isSharp && isOnLimb(levels[levels.length - 1], seed)) return whole;

  const part = matchBlob(
    SEPARATING,
    levels,
    seed,
    isLarge && !isConvex ? whole.model : model,
    options,
  );
  const isWhole = !part || getSignedArea(part.contour) > MIN_WHOLE_SHARE * area;
  return isLarge && isWhole ? single : part;
}
