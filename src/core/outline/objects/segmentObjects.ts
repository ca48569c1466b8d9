import type { Box, Point } from '@/types/geometry.types';

import { getQuantile } from '../quantile';
import type { Grid } from '../raster/grid';
import { subtractBackground } from './background';
import { blurField, getSlope, projectCrop, toFieldIndex, type Crop, type Field } from './field';
import { fillShallowHoles, findForeground, type Foreground } from './foreground';
import type { ObjectModel } from './objectModel';
import type { ObjectOptions } from './options';
import { rejoinLobes } from './rejoinLobes';
import { separateObjects } from './separateObjects';

const NOISE_SAMPLE_COUNT = 2003;
const MIN_SMOOTHING_PX = 0.65;
/** Wider features are background: in radii of the example, and at least a share of the crop. */
const BACKGROUND_RADIUS = { radii: 4, cropShare: 0.1 };
/** Enough that some tiles fit beside an object that nearly fills the crop. */
const MIN_BACKGROUND_TILE_COUNT = 40;
/** The least height of an object: shares of the example's, and deviations of the background. */
const MIN_CONTRAST = { share: 0.24, maxShare: 0.7, deviations: 3.5 };
const RIDGE_BLUR = { radii: 0.1, minCells: 1.5 };
/** Hue is blotchier than brightness, so its necks and valleys need to be clearer. */
const HUE_SEPARATION_MARGIN = 0.2;

/** One object. Its box is in the cells of the field, inclusive. */
export interface Blob extends Box {
  label: number;
  /** Its first cell in row-major order. */
  firstIndex: number;
  area: number;
  heightSum: number;
}

export interface Segmentation extends Pick<Foreground, 'getThreshold'> {
  crop: Crop;
  /** Each cell's height above the background. */
  heights: Field;
  labels: Int32Array;
  blobs: Map<number, Blob>;
  /** In cells. */
  edgeWidth: number;
}

export function collectBlobs(
  labels: Int32Array,
  { cells, width, height }: Field,
): Map<number, Blob> {
  const blobs = new Map<number, Blob>();
  let blob: Blob | undefined;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const label = labels[index];
      if (label === 0) continue;
      if (blob?.label !== label) blob = blobs.get(label);
      if (!blob) {
        blob = {
          label,
          firstIndex: index,
          area: 0,
          heightSum: 0,
          minX: x,
          minY: y,
          maxX: x,
          maxY: y,
        };
        blobs.set(label, blob);
      }
      blob.area++;
      blob.heightSum += cells[index];
      blob.maxY = y;
      if (x < blob.minX) blob.minX = x;
      if (x > blob.maxX) blob.maxX = x;
    }
  }
  return blobs;
}

/** The distance, in cells, over which the foreground's edges rise at their mean slope. */
export function measureEdgeWidth({ mask, getThreshold }: Foreground, heights: Field): number {
  const { cells, width } = heights;
  let [heightSum, slopeSum] = [0, 0];
  for (let index = width; index < cells.length - width; index++) {
    if (!mask.cells[index] || (mask.cells[index - 1] && mask.cells[index - width])) continue;
    heightSum += 2 * getThreshold(index);
    slopeSum += getSlope(heights, index);
  }
  return heightSum / slopeSum;
}

const sampleEvenly = ({ cells }: Grid<Float32Array>): number[] =>
  Array.from(
    { length: NOISE_SAMPLE_COUNT },
    (_, sample) => cells[Math.floor((sample * cells.length) / NOISE_SAMPLE_COUNT)],
  );

/** Each cell's height above the background, and the background's standard deviation. */
export function measureHeights(
  crop: Crop,
  model: ObjectModel,
  surroundings?: Point[],
): { heights: Field; deviation: number } {
  const { scale } = crop.level;
  const radius = model.radius / scale;
  const field = blurField(
    projectCrop(crop, model.axis),
    Math.max(MIN_SMOOTHING_PX, model.smoothing) / scale,
  );
  const longEdge = Math.max(crop.width, crop.height);
  const heights = subtractBackground(
    field,
    Math.max(BACKGROUND_RADIUS.radii * radius, BACKGROUND_RADIUS.cropShare * longEdge),
    longEdge / MIN_BACKGROUND_TILE_COUNT,
  );

  const samples =
    surroundings?.map((point) => heights.cells[toFieldIndex(crop, point)]) ??
    sampleEvenly(heights).filter((height) => height < model.contrast / 2);
  // These quantiles are one standard deviation apart, and below those that objects raise.
  const [low = 0, baseline = 0] = [0.1, 0.4].map((fraction) => getQuantile(samples, fraction));
  for (let index = 0; index < heights.cells.length; index++) heights.cells[index] -= baseline;
  return { heights, deviation: baseline - low };
}

/**
 * Labels the objects in `crop` that resemble `model`. The background's level is measured at
 * `surroundings`, or over the whole crop without them.
 */
export function segmentObjects(
  crop: Crop,
  model: ObjectModel,
  options: ObjectOptions,
  surroundings?: Point[],
): Segmentation {
  const radius = model.radius / crop.level.scale;
  const { heights, deviation } = measureHeights(crop, model, surroundings);
  const minContrast = Math.min(
    MIN_CONTRAST.maxShare * model.contrast,
    options.contrastFactor *
      Math.max(MIN_CONTRAST.share * model.contrast, MIN_CONTRAST.deviations * deviation),
  );
  const foreground = findForeground(
    heights,
    blurField(heights, Math.max(RIDGE_BLUR.minCells, RIDGE_BLUR.radii * radius)),
    { ...options, contrast: model.contrast, minContrast },
  );
  const edgeWidth = measureEdgeWidth(foreground, heights);
  fillShallowHoles(foreground, heights);
  const hueShare = 1 - Math.abs(model.axis[0] + model.axis[1] + model.axis[2]);
  const partition = separateObjects(
    foreground.mask,
    heights,
    radius,
    options.minSeparation + HUE_SEPARATION_MARGIN * hueShare,
  );
  if (options.keepsLobes) rejoinLobes(partition, radius, edgeWidth);
  const { labels } = partition;
  const { getThreshold } = foreground;
  return { crop, heights, labels, getThreshold, edgeWidth, blobs: collectBlobs(labels, heights) };
}
