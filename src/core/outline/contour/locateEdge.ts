import type { Point } from '@/types/geometry.types';

import type { Level } from '../raster/level';

/** In blur sigmas: an edge profile is flat this far from its centre. */
const EDGE_HALF_WIDTH = 2.5;
/** The interquartile range of a Gaussian, in sigmas. */
const GAUSSIAN_IQR = 1.35;
/** The gradient at the end of the search range is discounted by this fraction. */
const DISTANCE_PENALTY = 0.3;

/** Distances are in picture pixels. */
export interface EdgeSearch {
  blurSigma: number;
  searchRadius: number;
  /** The distance between the three parallel profiles that are averaged. */
  profileSpacing: number;
}

export interface Edge {
  /** In pixels along the normal. */
  offset: number;
  contrast: number;
  blurSigma: number;
}

/** Adds the bilinearly interpolated colour at (x, y) to the three sums from `sumIndex`. */
function accumulateColour(
  level: Level,
  x: number,
  y: number,
  sums: number[],
  sumIndex: number,
): void {
  const { colours, width, height, scale } = level;
  const u = Math.max(0, Math.min(width - 1.001, x / scale - 0.5));
  const v = Math.max(0, Math.min(height - 1.001, y / scale - 0.5));
  const index = (v | 0) * width + (u | 0);
  const weightX = u - (u | 0);
  const weightY = v - (v | 0);
  for (let channel = 0; channel < 3; channel++) {
    const shift = 8 * channel;
    const a = (colours[index] >> shift) & 255;
    const b = (colours[index + 1] >> shift) & 255;
    const c = (colours[index + width] >> shift) & 255;
    const d = (colours[index + width + 1] >> shift) & 255;
    sums[sumIndex + channel] +=
      (a + (b - a) * weightX) * (1 - weightY) + (c + (d - c) * weightX) * weightY;
  }
}

/** Projects RGB triples on the axis from the mean inner colour to the mean outer colour. */
function projectProfile(sums: readonly number[]): number[] {
  const axis = [0, 0, 0];
  const count = sums.length / 3;
  const innerCount = Math.ceil(count / 4);
  for (let index = 0; index < sums.length; index++) {
    axis[index % 3] += sums[index] / (index < 3 * innerCount ? -innerCount : count - innerCount);
  }
  const norm = 3 * Math.sqrt(3) * Math.hypot(...axis) || 1;
  const profile: number[] = [];
  for (let index = 0; index < sums.length; index += 3) {
    profile.push(
      (sums[index] * axis[0] + sums[index + 1] * axis[1] + sums[index + 2] * axis[2]) / norm,
    );
  }
  return profile;
}

/** The fractional index near `startIndex` at which a rising profile crosses `value`. */
function findCrossing(profile: readonly number[], startIndex: number, value: number): number {
  let index = startIndex;
  while (index > 0 && profile[index] > value) index--;
  while (index < profile.length - 2 && profile[index + 1] < value) index++;
  return index + ((value - profile[index]) / (profile[index + 1] - profile[index]) || 0);
}

/** The steepest edge along `normal` through `point`, with sub-pixel precision. */
export function locateEdge(level: Level, point: Point, normal: Point, search: EdgeSearch): Edge {
  const { blurSigma, searchRadius, profileSpacing } = search;
  const step = Math.max(0.5, blurSigma / 2, searchRadius / 8);
  const searchSteps = Math.ceil(searchRadius / step);
  const marginSteps = Math.ceil((EDGE_HALF_WIDTH * blurSigma + 0.5) / step) + 1;
  const centre = searchSteps + marginSteps;

  const sums = new Array<number>(3 * (2 * centre + 1)).fill(0);
  for (let index = 0; index <= 2 * centre; index++) {
    const distance = (index - centre) * step;
    for (let side = -1; side <= 1; side++) {
      const x = point.x + normal.x * distance - normal.y * side * profileSpacing;
      const y = point.y + normal.y * distance + normal.x * side * profileSpacing;
      accumulateColour(level, x, y, sums, 3 * index);
    }
  }
  const profile = projectProfile(sums);

  const span = Math.max(1, Math.round(blurSigma / step));
  const scoreGradient = (index: number): number =>
    (profile[index + span] - profile[index - span]) *
    (1 - DISTANCE_PENALTY * ((index - centre) / searchSteps) ** 2);
  let steepest = centre;
  for (let index = marginSteps; index <= centre + searchSteps; index++) {
    if (scoreGradient(index) > scoreGradient(steepest)) steepest = index;
  }

  const low = Math.min(...profile.slice(steepest - marginSteps, steepest + 1));
  const contrast = Math.max(...profile.slice(steepest, steepest + marginSteps + 1)) - low;
  const getOffset = (fraction: number): number =>
    (findCrossing(profile, steepest, low + fraction * contrast) - centre) * step;
  return {
    offset: getOffset(0.5),
    contrast,
    blurSigma: (getOffset(0.75) - getOffset(0.25)) / GAUSSIAN_IQR,
  };
}
