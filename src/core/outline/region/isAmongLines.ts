import { getMedian, getQuantile } from '../quantile';
import { getContrast, getGreen } from '../raster/colours';
import { getColourAt, type Level } from '../raster/level';
import { getMaxLabelHeight } from './labels';
import type { Seed } from './patch';

const RAY_COUNT = 32;
const MIN_INK_CONTRAST = 30;
/** As fractions of the ink's contrast: where ink starts, where it ends, and an even surface. */
const CONTRAST_RATIO = { ink: 0.4, beyond: 0.25, surface: 0.12 };
/** How far a ray is followed past the first ink: a fraction of the longer rays' distance to it. */
const DEPTH = { ratio: 0.6, quantile: 0.88, minCells: 10 };
/** The share of rays that meet ink, of those that cross a line, and of a ray's cells beyond one. */
const MIN_SHARE = { hits: 0.7, lines: 0.5, beyond: 0.3 };

const GROUND_SAMPLE_COUNT = 251;

const getRayAngle = (index: number): number => (2 * Math.PI * (index + 0.5)) / RAY_COUNT;

/** The contrast with the seed's colour at each cell along a ray, up to the picture's border. */
function castRay({ colours, width, height, scale }: Level, seed: Seed, angle: number): Uint8Array {
  const dx = Math.cos(angle);
  const dy = Math.sin(angle);
  const contrasts = new Uint8Array(width + height);
  let count = 0;
  for (let x = seed.x / scale, y = seed.y / scale; x >= 0 && y >= 0 && x < width && y < height;) {
    contrasts[count++] = getContrast(colours[(y | 0) * width + (x | 0)], seed.colour);
    x += dx;
    y += dy;
  }
  return contrasts.subarray(0, count);
}

// The rays of a large photo have some 60,000 cells, so these loops take no callback.
function getMaxContrast(ray: Uint8Array): number {
  let max = 0;
  for (let index = 0; index < ray.length; index++) if (ray[index] > max) max = ray[index];
  return max;
}

function findIndexAbove(ray: Uint8Array, threshold: number): number {
  for (let index = 0; index < ray.length; index++) if (ray[index] > threshold) return index;
  return -1;
}

function countCellsUpTo(ray: Uint8Array, maxContrast: number): number {
  let count = 0;
  for (let index = 0; index < ray.length; index++) if (ray[index] <= maxContrast) count++;
  return count;
}

function mostRaysCrossLines(rays: Uint8Array[]): boolean {
  const inkContrast = getMedian(rays.map(getMaxContrast));
  const hits = rays
    .map((ray) => ({ ray, distance: findIndexAbove(ray, CONTRAST_RATIO.ink * inkContrast) }))
    .filter(({ distance }) => distance >= 0);
  if (inkContrast < MIN_INK_CONTRAST || hits.length < MIN_SHARE.hits * rays.length) return false;

  const depth = Math.max(
    DEPTH.minCells,
    DEPTH.ratio *
      getQuantile(
        hits.map(({ distance }) => distance),
        DEPTH.quantile,
      ),
  );
  const maxClearContrast = Math.ceil(CONTRAST_RATIO.beyond * inkContrast) - 1;
  const crossings = hits.filter(({ ray, distance }) => {
    const before = ray.subarray(0, distance + 1);
    const beyond = ray.subarray(distance, distance + depth);
    return (
      countCellsUpTo(before, CONTRAST_RATIO.surface * inkContrast) >= before.length / 2 &&
      countCellsUpTo(beyond, maxClearContrast) > MIN_SHARE.beyond * beyond.length
    );
  });
  return crossings.length > MIN_SHARE.lines * hits.length;
}

/** True if the rays first meet the picture's brighter ground, as in the gaps of a compound leaf. */
function mostRaysMeetGround(level: Level, seed: Seed, rays: Uint8Array[]): boolean {
  const { colours, scale } = level;
  const getRise = (colour: number): number => getGreen(colour) - getGreen(seed.colour);
  const groundRise = getMedian(
    Array.from({ length: GROUND_SAMPLE_COUNT }, (_, sample) =>
      getRise(colours[Math.floor((sample * colours.length) / GROUND_SAMPLE_COUNT)]),
    ),
  );
  if (groundRise < MIN_INK_CONTRAST) return false;
  const rises = rays.map((ray, index) => {
    const distance = scale * findIndexAbove(ray, CONTRAST_RATIO.ink * groundRise);
    const x = seed.x + distance * Math.cos(getRayAngle(index));
    const y = seed.y + distance * Math.sin(getRayAngle(index));
    return getRise(getColourAt(level, { x, y }));
  });
  return getMedian(rises) > 0;
}

/**
 * True if most rays from `seed` first meet a line, with the seed's own colour beyond it, as in a
 * plan. Around a solid object they meet a step to another colour instead.
 */
export function isAmongLines(level: Level, seed: Seed): boolean {
  const rays = Array.from({ length: RAY_COUNT }, (_, index) =>
    castRay(level, seed, getRayAngle(index)),
  );
  // The letters of a label around the seed would stop every ray.
  const pastLabel = rays.map((ray) => ray.subarray(getMaxLabelHeight(level) / 2));
  return (
    (mostRaysCrossLines(rays) || mostRaysCrossLines(pastLabel)) &&
    !mostRaysMeetGround(level, seed, rays)
  );
}
