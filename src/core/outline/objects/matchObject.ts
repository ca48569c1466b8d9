import { boxAround, expandBox } from '@/core/geometry/boxes';
import { getSignedArea } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';

import { findNearestCell, toPoint } from '../raster/grid';
import type { Level } from '../raster/level';
import { toFieldIndex } from './field';
import { cropWithin, learnObjectModel, type ObjectModel } from './objectModel';
import type { ObjectOptions } from './options';
import { segmentObjects, type Blob, type Segmentation } from './segmentObjects';
import { traceEdge } from './traceObject';

/** Small holes need a finer level than the outline does. */
const MAX_CROP_CELLS = { outline: 160_000, holes: 1_000_000 };
const MAX_PASS_COUNT = 8;
/** In radii of the object. */
const CROP_MARGIN = 1.5;
/** A blob below this share of the expected area is a speck beside the object. */
const MIN_AREA_SHARE = 0.05;
/** The model is learnt again from a blob whose area differs from the expected by this factor. */
const MAX_AREA_RATIO = 1.5;

export interface Match {
  model: ObjectModel;
  segmentation: Segmentation;
  blob: Blob;
  contour: Point[];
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
export function matchObject(
  levels: readonly Level[],
  seed: Point,
  initialModel: ObjectModel,
  options: ObjectOptions,
): Match | null {
  const maxCells = MAX_CROP_CELLS[options.findsHoles ? 'holes' : 'outline'];
  let model: ObjectModel | null = initialModel;
  let match: Match | null = null;
  let growth = 0;
  for (let pass = 0; model && pass < MAX_PASS_COUNT; pass++) {
    const box = expandBox(boxAround(model.example), growth + CROP_MARGIN * model.radius + 6);
    const crop = cropWithin(levels, box, maxCells);
    const segmentation = segmentObjects(crop, model, options, model.surroundings);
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
