import type { LayerResult, Statistics } from '@/types/figures.types';

export const sumOf = <Item>(items: readonly Item[], pick: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + pick(item), 0);

/** Equal shapes in different places differ by rounding, which is no spread. */
const SMALLEST_SPREAD = 1e-9;

export function getStatistics(countedRows: readonly LayerResult[]): Statistics {
  const count = countedRows.length;
  const sample = countedRows
    .filter(({ layer }) => !layer.detection?.isCutByBorder)
    .map(({ net }) => net)
    .sort((a, b) => a - b);
  const size = sample.length;
  if (size === 0) return { count, sample, mean: null, median: null, standardDeviation: null };
  const mean = sumOf(sample, (value) => value) / size;
  const median = (sample[(size - 1) >> 1] + sample[size >> 1]) / 2;
  if (size === 1) return { count, sample, mean, median, standardDeviation: null };
  const spread = Math.sqrt(sumOf(sample, (value) => (value - mean) ** 2) / (size - 1));
  const standardDeviation = spread > mean * SMALLEST_SPREAD ? spread : 0;
  return { count, sample, mean, median, standardDeviation };
}
