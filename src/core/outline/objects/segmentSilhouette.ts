import { offsetRing } from '../contour/rings';
import { getMedian } from '../quantile';
import type { Grid } from '../raster/grid';
import { fillComponent, FILLED, FOREGROUND } from '../raster/mask';
import { getSlope, toFieldIndex, type Crop, type Field } from './field';
import { fillShallowHoles } from './foreground';
import type { ObjectModel } from './objectModel';
import type { ObjectOptions } from './options';
import { measureLikeness, removeShadows, UNDECIDED } from './removeShadows';
import {
  collectBlobs,
  measureEdgeWidth,
  measureHeights,
  type Segmentation,
} from './segmentObjects';

/** In cells. More would erase a stalk. */
const MAX_SMOOTHING = 1.5;
/** No shadow reaches both of these fractions of the object's own values. */
const CERTAIN = { height: 0.75, likeness: 0.85 };
/** As a fraction of the object's height. Neither a stalk nor a pale part is lower. */
const MIN_HEIGHT = 0.2;
/**
 * A stalk is a ridge of up to `halfWidth` cells. It rises above both of its sides by `minRise` of
 * the object's height, and by `deviations` of the background.
 */
const STALK = { halfWidth: 3, minRise: 0.15, deviations: 2 };
/**
 * The rim lies `distance` radii outside the example. Between these fractions of the object's height
 * it is a ground of its own, such as the reddened skin around a wound.
 */
const RIM = { sampleCount: 64, distance: 0.25, minHeight: 0.15, maxHeight: 0.5 };
const MAX_LABEL = 255;

interface Thresholds {
  edge: number;
  certain: number;
  floor: number;
  stalkRise: number;
}

/** The lowest height within a stalk's half-width of `index`, in the direction of `offset`. */
function findLowestBeside(heights: Float32Array, index: number, offset: number): number {
  let lowest = heights[index + offset];
  for (let distance = 2; distance <= STALK.halfWidth; distance++) {
    const beside = index + distance * offset;
    if (beside >= 0 && beside < heights.length && heights[beside] < lowest)
      lowest = heights[beside];
  }
  return lowest;
}

function classifyCells(
  { cells: heights, width, height }: Field,
  likeness: Field,
  thresholds: Thresholds,
): Grid {
  const { edge, certain, floor, stalkRise } = thresholds;
  function isRidge(index: number, offset: number): boolean {
    const maxHeight = Math.min(edge, heights[index] - stalkRise);
    return (
      findLowestBeside(heights, index, offset) < maxHeight &&
      findLowestBeside(heights, index, -offset) < maxHeight
    );
  }

  const cells = new Uint8Array(heights.length);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      if (heights[index] < floor) continue;
      const isCertain = heights[index] > certain && likeness.cells[index] > CERTAIN.likeness;
      if (isCertain || isRidge(index, 1) || isRidge(index, width)) cells[index] = FOREGROUND;
      else cells[index] = heights[index] > edge ? UNDECIDED.dark : UNDECIDED.pale;
    }
  }
  return { cells, width, height };
}

/** The height that the object rises from. */
function measureGround(
  crop: Crop,
  heights: Field,
  model: ObjectModel,
  objectHeight: number,
): number {
  const rim = offsetRing(
    model.example,
    RIM.sampleCount,
    RIM.distance * model.radius + crop.level.scale,
  );
  const height = getMedian(rim.map((point) => heights.cells[toFieldIndex(crop, point)]));
  return height > RIM.minHeight * objectHeight ? Math.min(height, RIM.maxHeight * objectHeight) : 0;
}

/**
 * Labels all that connects to the example of `model`, with its stalks and without its shadow. It
 * separates nothing, and so takes a fraction of the time of `segmentObjects`.
 */
export function segmentSilhouette(
  crop: Crop,
  model: ObjectModel,
  { edgeFraction }: ObjectOptions,
): Segmentation {
  const { scale } = crop.level;
  const smoothing = Math.min(model.smoothing, MAX_SMOOTHING * scale);
  const { heights, deviation } = measureHeights(crop, { ...model, smoothing }, model.surroundings);
  const likeness = measureLikeness(crop, model, smoothing / scale);
  const interior = model.interior.map((point) => toFieldIndex(crop, point));
  const objectHeight = getMedian(interior.map((index) => heights.cells[index]));
  const ground = measureGround(crop, heights, model, objectHeight);
  const getHeightAt = (fraction: number): number => ground + fraction * (objectHeight - ground);
  const getThreshold = (): number => getHeightAt(edgeFraction);

  const mask = classifyCells(heights, likeness, {
    edge: getThreshold(),
    certain: getHeightAt(CERTAIN.height),
    floor: getHeightAt(MIN_HEIGHT),
    stalkRise: Math.max(STALK.minRise * objectHeight, STALK.deviations * deviation),
  });
  removeShadows(mask, (index) =>
    Math.max(getSlope(likeness, index), getSlope(heights, index) / objectHeight),
  );
  fillShallowHoles({ mask, getThreshold }, heights);
  const edgeWidth = measureEdgeWidth({ mask, getThreshold }, heights);

  let label = FILLED;
  for (const index of interior) {
    if (mask.cells[index] === FOREGROUND && label <= MAX_LABEL) fillComponent(mask, index, label++);
  }
  const labels = new Int32Array(mask.cells);
  const blobs = collectBlobs(labels, heights);
  blobs.delete(FOREGROUND);
  return { crop, heights, labels, blobs, edgeWidth, getThreshold };
}
