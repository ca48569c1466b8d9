import type { Size } from '@/types/geometry.types';

/** A decoded picture of any bit depth. */
export interface SampleGrid extends Size {
  channelCount: 1 | 3;
  /** The largest value that the bit depth holds, or null for signed and floating-point data. */
  maxValue: number | null;
  /** The smallest value is white. */
  isInverted?: boolean;
  getSample(x: number, y: number, channel: number): number;
  /** From 0 to 1. */
  getAlpha?(x: number, y: number): number;
  /** The samples are already multiplied by alpha. */
  isPremultiplied?: boolean;
}

const MAX_RANGE_PIXELS = 1e6;
/** The share of samples at each end of the range that can be hot or dead pixels. */
const OUTLIER_SHARE = 1e-4;

function getSortedSamples({ width, height, channelCount, getSample }: SampleGrid): Float64Array {
  const step = Math.ceil(Math.sqrt((width * height) / MAX_RANGE_PIXELS));
  const values = new Float64Array(
    Math.ceil(width / step) * Math.ceil(height / step) * channelCount,
  );
  let count = 0;
  for (let y = 0; y < height; y += step) {
    for (let x = 0; x < width; x += step) {
      for (let channel = 0; channel < channelCount; channel++) {
        const value = getSample(x, y, channel);
        if (Number.isFinite(value)) values[count++] = value;
      }
    }
  }
  return values.subarray(0, count).sort();
}

/** The values to show as black and white. A camera fills only part of a 16-bit file's range. */
function findDisplayRange(grid: SampleGrid): [low: number, high: number] {
  const { maxValue } = grid;
  if (maxValue !== null && maxValue <= 255) return [0, maxValue];
  const values = getSortedSamples(grid);
  const outlierCount = Math.floor(values.length * OUTLIER_SHARE);
  const [min, max] = [values[0], values[values.length - 1]];
  const [low, high] = [values[outlierCount], values[values.length - 1 - outlierCount]];
  if (!(max > min)) return [0, maxValue ?? 1];
  if (maxValue !== null && high - low > maxValue / 2) return [0, maxValue];
  // Outliers are clipped only where they would take over half of the range.
  return high > low && max - min > 2 * (high - low) ? [low, high] : [min, max];
}

/** Converts `grid` to RGBA on white. Each pixel of `size` is the mean of those that it covers. */
export function renderSamples(grid: SampleGrid, size: Size): Uint8ClampedArray<ArrayBuffer> {
  const { width, height, channelCount, isInverted, isPremultiplied, getSample, getAlpha } = grid;
  const [low, high] = findDisplayRange(grid);
  const gain = 255 / (high - low);
  const columns = Uint32Array.from({ length: width }, (_, x) => ((x + 0.5) * size.width) / width);
  const getRow = (y: number): number => Math.floor(((y + 0.5) * size.height) / height);
  const rgba = new Uint8ClampedArray(4 * size.width * size.height).fill(255);
  const sums = new Float64Array(channelCount * size.width);
  const counts = new Uint32Array(size.width);

  function writeRow(row: number): void {
    for (let column = 0; column < size.width; column++) {
      for (let channel = 0; channel < 3; channel++) {
        rgba[4 * (row * size.width + column) + channel] =
          sums[channelCount * column + (channel % channelCount)] / counts[column];
      }
    }
    sums.fill(0);
    counts.fill(0);
  }

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const alpha = getAlpha ? getAlpha(x, y) : 1;
      const pixelGain = isPremultiplied ? gain / alpha : gain;
      for (let channel = 0; channel < channelCount; channel++) {
        const level = Math.min(255, Math.max(0, (getSample(x, y, channel) - low) * pixelGain || 0));
        sums[channelCount * columns[x] + channel] +=
          255 - alpha * (isInverted ? level : 255 - level);
      }
      counts[columns[x]]++;
    }
    if (getRow(y + 1) !== getRow(y) || y === height - 1) writeRow(getRow(y));
  }
  return rgba;
}
