import { boxAround, expandBox } from '@/core/geometry/boxes';
import { getSignedArea } from '@/core/geometry/polygons';
import type { Box, Point } from '@/types/geometry.types';

import { getPerimeter } from '../contour/rings';
import { getMedian, getQuantile } from '../quantile';
import { getMedianColour } from '../raster/colours';
import { CHAMFER_UNIT, computeDistanceTransform } from '../raster/distanceTransform';
import { toPoint, type Grid } from '../raster/grid';
import { getColourAt, type Level } from '../raster/level';
import { BACKGROUND, FOREGROUND } from '../raster/mask';
import {
  cropLevel,
  normaliseAxis,
  projectColour,
  toRgb,
  type ColourAxis,
  type Crop,
} from './field';
import { fillRuns, scanRing } from './runs';

/** Less regularisation trusts a smaller difference in hue, which ignores shadows but is noisier. */
export const REGULARISATION = { default: 0.12, shadowed: 0.02 };
/** The band around the example that is sampled, in its radii. */
const SURROUNDINGS = { near: 0.15, far: 1.5 };
/** The blur in cells for a texture as strong as the contrast, and its limit in radii. */
const SMOOTHING = { perRoughness: 10, maxRadii: 0.15 };
const MAX_SAMPLED_CELLS = 10_000;
const MAX_SAMPLE_COUNT = 400;

/** What an example tells about the objects to find. Lengths are in picture pixels. */
export interface ObjectModel {
  /** The ring that the model was learnt from. */
  example: Point[];
  axis: ColourAxis;
  regularisation: number;
  /** The median colours of the example and of its surroundings. */
  colour: number;
  backgroundColour: number;
  /** The example's median height above its surroundings, along `axis`. */
  contrast: number;
  /** The standard deviation of the surroundings, along `axis`. */
  clutter: number;
  /** The radius of the example's largest inscribed circle. */
  radius: number;
  /** The blur that evens out the example's texture. */
  smoothing: number;
  /** Points well inside the example, and just outside it. */
  interior: Point[];
  surroundings: Point[];
}

/** The crop of `box` on the finest of `levels` where it has at most `maxCells`. */
export function cropWithin(levels: readonly Level[], box: Box, maxCells: number): Crop {
  const crops = levels.map((level) => cropLevel(level, box));
  return crops.find(({ width, height }) => width * height <= maxCells) ?? crops[crops.length - 1];
}

/** Foreground where a cell's centre is inside `ring`. */
function rasteriseRing({ level, x, y, width, height }: Crop, ring: readonly Point[]): Grid {
  const cells = new Uint8Array(width * height);
  const points = ring.map((point) => ({
    x: point.x / level.scale - x,
    y: point.y / level.scale - y,
  }));
  fillRuns(cells, scanRing({ width, height }, points), FOREGROUND);
  return { cells, width, height };
}

function samplePoints(crop: Crop, isIncluded: (index: number) => boolean): Point[] {
  const indices: number[] = [];
  for (let index = 0; index < crop.width * crop.height; index++) {
    if (isIncluded(index)) indices.push(index);
  }
  const count = Math.min(MAX_SAMPLE_COUNT, indices.length);
  return Array.from({ length: count }, (_, sample) => {
    const { x, y } = toPoint(crop, indices[Math.floor((sample * indices.length) / count)]);
    return { x: (crop.x + x + 0.5) * crop.level.scale, y: (crop.y + y + 0.5) * crop.level.scale };
  });
}

const crossVectors = (a: number[], b: number[]): number[] =>
  a.map((_, at) => a[(at + 1) % 3] * b[(at + 2) % 3] - a[(at + 2) % 3] * b[(at + 1) % 3]);

/** Fisher's linear discriminant, which discounts shading and gloss if the hue differs. */
function findDiscriminant(inside: number[], outside: number[], regularisation: number): ColourAxis {
  const medians = [inside, outside].map((colours) => toRgb(getMedianColour(colours)));
  const step = medians[0].map((value, channel) => value - medians[1][channel]);
  const ridge = (regularisation * Math.hypot(...step)) ** 2 + 1;
  const scatter = [0, 1, 2].map((row) => [0, 1, 2].map((column) => (row === column ? ridge : 0)));
  [inside, outside].forEach((colours, side) => {
    for (const colour of colours) {
      const offset = toRgb(colour).map((value, channel) => value - medians[side][channel]);
      for (let row = 0; row < 3; row++) {
        for (let column = 0; column < 3; column++) {
          scatter[row][column] += (offset[row] * offset[column]) / colours.length;
        }
      }
    }
  });
  // Cramer's rule, without the determinant, which is positive.
  return normaliseAxis(
    step.map((_, row) =>
      crossVectors(scatter[(row + 1) % 3], scatter[(row + 2) % 3]).reduce(
        (sum, cofactor, channel) => sum + cofactor * step[channel],
        0,
      ),
    ),
  );
}

/** Null if `example`, a ring in picture pixels, does not differ from its surroundings. */
export function learnObjectModel(
  levels: readonly Level[],
  example: Point[],
  regularisation: number = REGULARISATION.default,
): ObjectModel | null {
  const margin = 4 + (3.5 * Math.abs(getSignedArea(example))) / getPerimeter(example);
  const crop = cropWithin(levels, expandBox(boxAround(example), margin), MAX_SAMPLED_CELLS);
  const mask = rasteriseRing(crop, example);
  const inverse = { ...mask, cells: mask.cells.map((cell) => (cell ? BACKGROUND : FOREGROUND)) };
  const [depths, distances] = [mask, inverse].map((grid) => computeDistanceTransform(grid).cells);
  const maxDepth = depths.reduce((max, depth) => Math.max(max, depth));
  const interior = samplePoints(crop, (index) => depths[index] > 0.2 * maxDepth);
  const surroundings = samplePoints(
    crop,
    (index) =>
      distances[index] > CHAMFER_UNIT + SURROUNDINGS.near * maxDepth &&
      distances[index] < SURROUNDINGS.far * maxDepth + 3 * CHAMFER_UNIT,
  );
  if (interior.length === 0 || surroundings.length === 0) return null;

  const radius = (maxDepth / CHAMFER_UNIT) * crop.level.scale;
  const level = levels.findLast(({ scale }) => scale <= radius / 24) ?? levels[0];
  const [inside, outside] = [interior, surroundings].map((points) =>
    points.map((point) => getColourAt(level, point)),
  );
  const axis = findDiscriminant(inside, outside, regularisation);
  const [insideValues, outsideValues] = [inside, outside].map((colours) =>
    colours.map((colour) => projectColour(colour, axis)),
  );
  // Neighbouring objects fill the upper quantiles of the surroundings.
  const [low, middle] = [0.1, 0.4].map((fraction) => getQuantile(outsideValues, fraction));
  const contrast = getMedian(insideValues) - middle;
  if (contrast <= 0) return null;
  const roughness = getMedian(
    interior.map(({ x, y }, sample) => {
      const [left, right] = [-2, 2].map((offset) =>
        projectColour(getColourAt(level, { x: x + offset * level.scale, y }), axis),
      );
      return Math.abs((left + right) / 2 - insideValues[sample]);
    }),
  );
  const smoothing = Math.min(
    radius * SMOOTHING.maxRadii,
    (SMOOTHING.perRoughness * level.scale * roughness) / contrast,
  );
  return {
    example,
    axis,
    regularisation,
    colour: getMedianColour(inside),
    backgroundColour: getMedianColour(
      outside.filter((_, sample) => outsideValues[sample] <= middle),
    ),
    contrast,
    clutter: middle - low,
    radius,
    smoothing,
    interior,
    surroundings,
  };
}
