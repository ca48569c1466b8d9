import type { LuminanceLevel } from '@/types/snap.types';

const GRID_SIZE = 48;
/** Resizing and JPEG compression stay above it. Two drawings on one title block stay below. */
const MIN_CORRELATION = 0.98;
/** In luminance levels, squared. A picture that varies less is blank. */
const MIN_VARIANCE = 0.01;

/** Returns the pixels of one axis around grid point `index`, with the weights of a tent filter. */
function listWeights(index: number, length: number): { pixel: number; weight: number }[] {
  const centre = ((index + 0.5) * length) / GRID_SIZE;
  const radius = Math.max(1, length / GRID_SIZE);
  return Array.from({ length }, (_, pixel) => ({
    pixel,
    weight: 1 - Math.abs(pixel + 0.5 - centre) / radius,
  })).filter(({ weight }) => weight > 0);
}

/** Resamples a picture to a square grid, and subtracts the mean. */
function sampleGrid({ data, width, height }: LuminanceLevel): number[] {
  const [columns, rows] = [width, height].map((length) =>
    Array.from({ length: GRID_SIZE }, (_, index) => listWeights(index, length)),
  );
  const cells = rows.flatMap((row) =>
    columns.map((column) => {
      let sum = 0;
      let totalWeight = 0;
      for (const y of row) {
        for (const x of column) {
          sum += x.weight * y.weight * data[y.pixel * width + x.pixel];
          totalWeight += x.weight * y.weight;
        }
      }
      return sum / totalWeight;
    }),
  );
  const mean = cells.reduce((sum, value) => sum + value) / cells.length;
  return cells.map((value) => value - mean);
}

const getDotProduct = (a: number[], b: number[]): number =>
  a.reduce((sum, value, index) => sum + value * b[index], 0);

/** True if `a` and `b` are copies of one picture, at any size. A blank picture matches none. */
export function isSamePicture(a: LuminanceLevel, b: LuminanceLevel): boolean {
  const [first, second] = [sampleGrid(a), sampleGrid(b)];
  const norm = Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second));
  return (
    norm > MIN_VARIANCE * first.length && getDotProduct(first, second) > MIN_CORRELATION * norm
  );
}
