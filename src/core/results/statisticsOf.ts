import type { Statistics } from '@/types/figures.types';

export const sumOf = <Item>(items: readonly Item[], pick: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + pick(item), 0);

/** Equal shapes in different places differ by rounding, which is no spread. */
const SMALLEST_SPREAD = 1e-9;

export function statisticsOf(values: readonly number[]): Statistics {
  const count = values.length;
  if (count === 0) return { count, mean: null, standardDeviation: null };
  const mean = sumOf(values, (value) => value) / count;
  if (count === 1) return { count, mean, standardDeviation: null };
  const spread = Math.sqrt(sumOf(values, (value) => (value - mean) ** 2) / (count - 1));
  return { count, mean, standardDeviation: spread > mean * SMALLEST_SPREAD ? spread : 0 };
}
